import { screen } from '@testing-library/react-native';

import { listFollowUps } from '@/db/followUpRepository';
import { findReading } from '@/db/readingRepository';
import { AUTOSAVE_DEBOUNCE_MS } from '@/state/autosaveQueue';
import { deleteOpenReading } from '@tests/support/journalFlow';
import { advanceTime, enterText, launchApp, pressButton } from '@tests/support/testApp';
import { insertFollowUp, insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await insertReading(device.executor, { id: 'other', tags: ['Été'] });
});

async function openReading(overrides = {}) {
  await insertReading(device.executor, { id: 'reading', ...overrides });
  await launchApp(device, '/readings/reading');
}

async function enterTag(text) {
  await pressButton('Add a tag');
  await enterText('New tag', text);
}

async function getStoredTags() {
  return (await findReading(device.executor, 'reading')).tags;
}

describe('a reading with a new tag and follow-up, after a restart', () => {
  beforeEach(async () => {
    await openReading();
    await enterTag(' work ');
    await pressButton('Add');
    await pressButton('Add a follow-up');
    await enterText(/^Follow-up of/, 'It went well.');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);
    await launchApp(device, '/readings/reading');
  });

  it('shows the tag', () => {
    expect(screen.getByRole('button', { name: 'Remove the tag work' })).toBeOnTheScreen();
  });

  it('shows the follow-up', () => {
    expect(screen.getByLabelText(/^Follow-up of/)).toHaveDisplayValue('It went well.');
  });
});

describe('a tag', () => {
  it('takes the spelling that the journal already has', async () => {
    await openReading();

    await enterTag('été');
    await pressButton('Add');

    expect(await getStoredTags()).toEqual(['Été']);
  });

  it('can be added from the suggestions', async () => {
    await openReading();

    await enterTag('et');
    await pressButton('Add the tag Été');

    expect(await getStoredTags()).toEqual(['Été']);
  });

  it('can be removed', async () => {
    await openReading({ tags: ['work', 'home'] });

    await pressButton('Remove the tag work');

    expect(await getStoredTags()).toEqual(['home']);
  });

  it.each([
    ['a duplicate', ['Été'], 'été', 'This reading already has that tag.'],
    ['31 characters', [], 'a'.repeat(31), 'A tag can have 30 characters. This one has 1 too many.'],
    [
      'an eleventh',
      [...'abcdefghij'],
      'k',
      'A reading can have 10 tags. Remove one to add another.',
    ],
  ])('gets a message for %s', async (_case, tags, input, message) => {
    await openReading({ tags });

    await enterTag(input);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });
});

describe('deleting a follow-up', () => {
  it('also cancels its pending save', async () => {
    await openReading();
    await pressButton('Add a follow-up');
    await enterText(/^Follow-up of/, 'Second thoughts');

    await pressButton(/^Delete the follow-up/);
    await pressButton('Delete');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await listFollowUps(device.executor, ['reading'])).toEqual([]);
  });
});

describe('deleting a reading', () => {
  beforeEach(() => openReading());

  it('warns how many follow-ups and comparisons are deleted with it', async () => {
    await insertFollowUp(device.executor, 'reading');
    await insertFollowUp(device.executor, 'reading');
    await device.executor.execAsync(
      `INSERT INTO comparisons VALUES ('comparison', 'other', 'reading', '', '')`,
    );

    await pressButton('Delete this reading');

    expect(
      screen.getByText(
        'Its 2 follow-ups will be deleted with it. The comparison that uses it will also be deleted. This cannot be undone.',
      ),
    ).toBeOnTheScreen();
  });

  it('cannot be retried from another screen after it fails', async () => {
    device.switches.add('writeFailure');
    await deleteOpenReading();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('does nothing when it is cancelled', async () => {
    await pressButton('Delete this reading');

    await pressButton('Cancel');

    expect(await findReading(device.executor, 'reading')).toMatchObject({ id: 'reading' });
  });
});
