import { EMPTY_JOURNAL_DATA } from '@/domain/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { generateJournal } from '@dev/sampleData/generateJournal';
import { buildSampleJournal } from '@dev/sampleData/sampleJournal';
import { buildBackup, buildDailyRune } from '@tests/support/backupBuilders';
import { IMPORT_OPTIONS, SAMPLE_JOURNAL } from '@tests/support/backupFixtures';
import {
  buildFollowUp,
  buildReading,
  buildReadings,
  TEST_LOCAL_DATE,
  TEST_TIMESTAMP,
} from '@tests/support/builders';
import { listReadingIds, openTestExecutor } from '@tests/support/testDatabase';

import { getAppState, updateAppState } from './appStateRepository';
import { readBackup } from './backupExport';
import { importBackup, replaceJournalData } from './backupImport';
import { getDigitalDrawCount, incrementDigitalDrawCount } from './drawCounterRepository';
import { listTags } from './tagRepository';

const today = TEST_LOCAL_DATE;

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

function replaceCollections(collections) {
  return replaceJournalData(executor, { ...EMPTY_JOURNAL_DATA, ...collections }, today);
}

async function readCollection(collection) {
  return (await readBackup(executor, TEST_TIMESTAMP))[collection];
}

describe('replaceJournalData', () => {
  it('replaces every stored collection', async () => {
    await replaceCollections(SAMPLE_JOURNAL);
    const journal = generateJournal({ readingCount: 600, seed: 1, today });

    await replaceCollections(journal);

    expect(await readBackup(executor, TEST_TIMESTAMP)).toEqual(buildBackup(journal));
  });

  it('replaces records that have the same ids', async () => {
    await replaceCollections(buildSampleJournal({ language: 'fr', today }));

    await replaceCollections(SAMPLE_JOURNAL);

    expect(await readBackup(executor, TEST_TIMESTAMP)).toEqual(buildBackup(SAMPLE_JOURNAL));
  });

  it('replaces the stored draft', async () => {
    await replaceCollections({ readings: [buildReading({ id: 'old', status: 'in_progress' })] });

    await replaceCollections({ readings: [buildReading({ id: 'new', status: 'in_progress' })] });

    expect(await readCollection('readings')).toMatchObject([{ id: 'new' }]);
  });

  it.each(['dailyRunes', 'runeNotes', 'reviewSessions'])(
    'keeps the stored %s when that collection is absent',
    async (collection) => {
      await replaceCollections(SAMPLE_JOURNAL);

      await replaceCollections({ [collection]: undefined });

      expect(await readCollection(collection)).toEqual(SAMPLE_JOURNAL[collection]);
    },
  );

  it('keeps the daily rune of today when the data has none for today', async () => {
    await replaceCollections({ dailyRunes: [buildDailyRune({ runeId: 'isa', note: 'Quiet.' })] });

    await replaceCollections({ dailyRunes: [buildDailyRune({ localDate: '2027-01-02' })] });

    expect(await readCollection('dailyRunes')).toMatchObject([
      { localDate: '2027-01-02' },
      { localDate: '2027-01-09', runeId: 'isa', note: 'Quiet.' },
    ]);
  });

  it('replaces the daily rune of today and its note when the data has its own', async () => {
    await replaceCollections({ dailyRunes: [buildDailyRune({ runeId: 'isa', note: 'Quiet.' })] });

    await replaceCollections({ dailyRunes: [buildDailyRune({ runeId: 'jera' })] });

    expect(await readCollection('dailyRunes')).toMatchObject([{ runeId: 'jera', note: null }]);
  });

  it('lists only the imported tags, with their first spelling', async () => {
    await replaceCollections({ readings: [buildReading({ tags: ['old', 'ÉTÉ'] })] });

    await replaceCollections({
      readings: [buildReading({ tags: ['Été'] }), buildReading({ tags: ['été'] })],
    });

    expect(await listTags(executor)).toEqual([{ label: 'Été', readingCount: 2 }]);
  });

  it.each([
    ['question', 'equipe'],
    ['reflection', 'coeur'],
    ['stone note', 'graine'],
    ['follow-up', 'dejeuner'],
    ['tag', 'amitie'],
  ])('makes the %s searchable', async (_description, searchQuery) => {
    const reading = buildReading({
      id: 'match',
      spreadId: 'single',
      question: 'Équipe',
      reflection: 'Cœur',
      stones: [{ positionIndex: 0, runeId: 'ingwaz', reversed: false, note: 'Graine' }],
      tags: ['Amitié'],
    });
    await replaceCollections({
      readings: [buildReading(), reading],
      followUps: [buildFollowUp('match', { text: 'Déjeuner' })],
    });

    expect(await listReadingIds(executor, { searchQuery })).toEqual(['match']);
  });

  it('does not change the settings', async () => {
    await updateAppState(executor, 'settings', { theme: 'dark' });

    await replaceCollections(SAMPLE_JOURNAL);

    expect(await getAppState(executor, 'settings')).toMatchObject({ theme: 'dark' });
  });
});

describe('importBackup', () => {
  it('stores the settings of the backup', async () => {
    const settings = {
      language: 'fr',
      theme: 'dark',
      reminderOn: true,
      reminderTime: '21:15',
      reversalsEnabled: false,
      hapticsEnabled: false,
    };

    await importBackup(executor, buildBackup({ settings }), IMPORT_OPTIONS);

    expect(await getAppState(executor, 'settings')).toEqual(settings);
  });

  it.each(['reversalsEnabled', 'hapticsEnabled'])(
    'keeps the stored %s when it is absent',
    async (name) => {
      await updateAppState(executor, 'settings', { [name]: false });
      const backup = buildBackup({ settings: { ...DEFAULT_SETTINGS, [name]: undefined } });

      await importBackup(executor, backup, IMPORT_OPTIONS);

      expect(await getAppState(executor, 'settings')).toMatchObject({ [name]: false });
    },
  );

  it('sets reminderOn to false without the permission', async () => {
    const backup = buildBackup({ settings: { ...DEFAULT_SETTINGS, reminderOn: true } });

    await importBackup(executor, backup, { today, hasReminderPermission: false });

    expect(await getAppState(executor, 'settings')).toMatchObject({ reminderOn: false });
  });

  it.each([
    ['entitlement', { premium: true, plan: 'lifetime' }],
    ['installation', { welcomeCompleted: true }],
  ])('does not change the %s state', async (name, state) => {
    await updateAppState(executor, name, state);

    await importBackup(executor, buildBackup(SAMPLE_JOURNAL), IMPORT_OPTIONS);

    expect(await getAppState(executor, name)).toMatchObject(state);
  });

  it('does not change the draw counter', async () => {
    await incrementDigitalDrawCount(executor, today);

    await importBackup(executor, buildBackup(SAMPLE_JOURNAL), IMPORT_OPTIONS);

    expect(await getDigitalDrawCount(executor, today)).toBe(1);
  });

  it('reports progress after each batch of readings', async () => {
    const backup = buildBackup({ readings: buildReadings(1250) });
    const onProgress = jest.fn();

    await importBackup(executor, backup, { ...IMPORT_OPTIONS, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });
});
