import * as fc from 'fast-check';

import { insertReading, listReadingIds, openTestExecutor } from '@tests/support/testDatabase';

import { deleteReading } from './readingRepository';

const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem());

describe('the search columns', () => {
  it('match every substring of a reflection', async () => {
    const executor = await openTestExecutor();

    const property = fc.asyncProperty(
      textArbitrary,
      textArbitrary,
      textArbitrary,
      async (prefix, searchQuery, suffix) => {
        const { id } = await insertReading(executor, { reflection: prefix + searchQuery + suffix });
        const readingIds = await listReadingIds(executor, { searchQuery });
        await deleteReading(executor, id);
        expect(readingIds).toHaveLength(1);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('match a pasted query of 2,000 words', async () => {
    const executor = await openTestExecutor();
    const text = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    await insertReading(executor, { reflection: text });

    const readingIds = await listReadingIds(executor, { searchQuery: text });

    expect(readingIds).toHaveLength(1);
  });
});
