import * as fc from 'fast-check';

import { EMPTY_JOURNAL_FILTER } from '@/domain/reading';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { listJournalPage } from './journalRepository';
import { deleteReading } from './readingRepository';
import { listSignatureBits } from './trigramSignature';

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
        const { items } = await listJournalPage(
          executor,
          { ...EMPTY_JOURNAL_FILTER, searchQuery },
          null,
        );
        await deleteReading(executor, id);
        expect(items).toHaveLength(1);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('match a pasted query of 2,000 words', async () => {
    const executor = await openTestExecutor();
    const text = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    await insertReading(executor, { reflection: text });

    const { items } = await listJournalPage(
      executor,
      { ...EMPTY_JOURNAL_FILTER, searchQuery: text },
      null,
    );

    expect(items).toHaveLength(1);
  });

  it('keep the hash that stored signatures were built with', () => {
    expect(listSignatureBits('abc')).toEqual([{ characterIndex: 162, mask: 1 }]);
  });
});
