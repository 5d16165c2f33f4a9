import { buildWriteContext } from '@tests/support/builders';
import { insertReading, listReadingIds, openTestExecutor } from '@tests/support/testDatabase';

import { findReading } from './readingRepository';
import { addReadingTag, deleteTag, listTags, removeReadingTag, renameTag } from './tagRepository';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
  await insertReading(executor, { id: 'both', tags: ['work', 'Été'] });
  await insertReading(executor, { id: 'work-only', tags: ['work'] });
});

async function getReadingTags(readingId) {
  return (await findReading(executor, readingId)).tags;
}

async function getCountsByLabel() {
  const tags = await listTags(executor);
  return Object.fromEntries(tags.map(({ label, readingCount }) => [label, readingCount]));
}

describe('listTags', () => {
  it('sorts by use, then alphabetically without accents', async () => {
    await insertReading(executor, { tags: ['family', 'dreams'] });

    const labels = (await listTags(executor)).map(({ label }) => label);

    expect(labels).toEqual(['work', 'dreams', 'Été', 'family']);
  });
});

describe('addReadingTag', () => {
  function addTag(readingId, label) {
    return addReadingTag(executor, { readingId, label }, buildWriteContext());
  }

  it('appends an existing tag with its first spelling', async () => {
    await addTag('work-only', ' été ');

    expect(await getReadingTags('work-only')).toEqual(['work', 'Été']);
  });

  it('ignores a tag that the reading already has', async () => {
    await addTag('both', 'WORK');

    expect(await getCountsByLabel()).toEqual({ work: 2, Été: 1 });
  });

  it('creates no tag for a deleted reading', async () => {
    await addTag('deleted', 'family');

    expect(await getCountsByLabel()).toEqual({ work: 2, Été: 1 });
  });
});

describe('removeReadingTag', () => {
  it('leaves the tag on the other readings', async () => {
    await removeReadingTag(executor, { readingId: 'both', label: 'work' }, buildWriteContext());

    expect(await getCountsByLabel()).toEqual({ work: 1, Été: 1 });
  });

  it('deletes the tag with its last use', async () => {
    await removeReadingTag(executor, { readingId: 'both', label: 'été' }, buildWriteContext());

    expect(await getCountsByLabel()).toEqual({ work: 2 });
  });
});

describe('renameTag', () => {
  it('moves every reading to the new label', async () => {
    await renameTag(executor, { label: 'work', newLabel: ' career ' });

    expect(await getCountsByLabel()).toEqual({ career: 2, Été: 1 });
  });

  it('keeps the order of the tags of a reading', async () => {
    await renameTag(executor, { label: 'work', newLabel: 'vocation' });

    expect(await getReadingTags('both')).toEqual(['vocation', 'Été']);
  });

  it('only respells the tag on a change of case', async () => {
    await renameTag(executor, { label: 'Été', newLabel: 'été' });

    expect(await getCountsByLabel()).toEqual({ work: 2, été: 1 });
  });

  it('merges into another tag, which keeps its spelling', async () => {
    await renameTag(executor, { label: 'work', newLabel: 'ÉTÉ' });

    expect(await getCountsByLabel()).toEqual({ Été: 2 });
  });

  it('leaves one tag on a reading that had both merged tags', async () => {
    await renameTag(executor, { label: 'work', newLabel: 'Été' });

    expect(await getReadingTags('both')).toEqual(['Été']);
  });

  it.each([
    ['carriere', 2],
    ['work', 0],
  ])('makes a search for %p find %i readings', async (searchQuery, expectedCount) => {
    await renameTag(executor, { label: 'work', newLabel: 'carrière' });

    expect(await listReadingIds(executor, { searchQuery })).toHaveLength(expectedCount);
  });

  it('rejects a label that is not in use', async () => {
    await expect(renameTag(executor, { label: 'absent', newLabel: 'career' })).rejects.toThrow(
      'label "absent" is not a tag in use',
    );
  });
});

describe('deleteTag', () => {
  it('removes only that tag from the journal', async () => {
    await deleteTag(executor, 'work');

    expect(await getCountsByLabel()).toEqual({ Été: 1 });
  });

  it('keeps the readings', async () => {
    await deleteTag(executor, 'work');

    expect(await getReadingTags('work-only')).toEqual([]);
  });
});
