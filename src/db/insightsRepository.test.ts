import { RUNE_IDS } from '@/domain/rune';
import { insertInsightsJournal } from '@tests/support/insightsJournal';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { deleteDraft } from './draftRepository';
import { loadInsights } from './insightsRepository';

const TODAY = '2027-01-09';

describe('loadInsights', () => {
  let executor;

  beforeEach(async () => {
    executor = await openTestExecutor();
    await insertInsightsJournal(executor);
  });

  it.each([
    ['thirtyDays', { readingCount: 3, stoneCount: 7 }],
    ['year', { readingCount: 5, stoneCount: 9 }],
    ['allTime', { readingCount: 7, stoneCount: 13 }],
  ])('totals the readings and stones of %s', async (period, expectedTotals) => {
    expect(await loadInsights(executor, period, TODAY)).toMatchObject(expectedTotals);
  });

  it.each([
    ['thirtyDays', { fehu: 3, isa: 1, jera: 2, laguz: 1 }],
    ['year', { fehu: 3, gebo: 1, isa: 2, jera: 2, laguz: 1 }],
    ['allTime', { fehu: 5, uruz: 1, gebo: 2, isa: 2, jera: 2, laguz: 1 }],
  ])('counts the runes of %s', async (period, expectedCounts) => {
    const { runes } = await loadInsights(executor, period, TODAY);

    const entries = runes
      .filter(({ readingCount }) => readingCount > 0)
      .map(({ runeId, readingCount }) => [runeId, readingCount]);
    expect(Object.fromEntries(entries)).toEqual(expectedCounts);
  });

  it('lists all 24 runes in row order', async () => {
    const { runes } = await loadInsights(executor, 'thirtyDays', TODAY);

    expect(runes.map(({ runeId }) => runeId)).toEqual(RUNE_IDS);
  });

  it.each([
    ['thirtyDays', ['work 2', 'family 1']],
    ['year', ['family 3', 'work 2']],
    ['allTime', ['family 3', 'work 2', 'rest 1']],
  ])('ranks the tags of %s', async (period, expectedRanking) => {
    const { topTags } = await loadInsights(executor, period, TODAY);

    expect(topTags.map((tag) => `${tag.label} ${tag.readingCount}`)).toEqual(expectedRanking);
  });

  it.each([
    ['thirtyDays', ['three-stones 2', 'single 1']],
    ['year', ['single 3', 'three-stones 2']],
    ['allTime', ['single 4', 'three-stones 2', 'timeline 1']],
  ])('ranks the spreads of %s', async (period, expectedRanking) => {
    const { topSpreads } = await loadInsights(executor, period, TODAY);

    const ranking = topSpreads.map((spread) => `${spread.spreadId} ${spread.readingCount}`);
    expect(ranking).toEqual(expectedRanking);
  });

  it('ranks at most five tags', async () => {
    await deleteDraft(executor);
    await insertReading(executor, { tags: ['d', 'c', 'b', 'a'] });

    const { topTags } = await loadInsights(executor, 'year', TODAY);

    expect(topTags.map(({ label }) => label)).toEqual(['family', 'work', 'a', 'b', 'c']);
  });

  it('counts the readings of 30 days by day', async () => {
    expect((await loadInsights(executor, 'thirtyDays', TODAY)).timeSeries).toEqual({
      unit: 'day',
      dateRange: { startDate: '2026-12-11', endDate: '2027-01-09' },
      buckets: [
        { startDate: '2026-12-11', readingCount: 1 },
        { startDate: '2027-01-09', readingCount: 2 },
      ],
    });
  });

  it('counts the readings of all time by month', async () => {
    expect((await loadInsights(executor, 'allTime', TODAY)).timeSeries).toEqual({
      unit: 'month',
      dateRange: { startDate: '2009-03-01', endDate: '2027-01-09' },
      buckets: [
        { startDate: '2009-03-01', readingCount: 1 },
        { startDate: '2026-01-01', readingCount: 2 },
        { startDate: '2026-12-01', readingCount: 2 },
        { startDate: '2027-01-01', readingCount: 2 },
      ],
    });
  });

  it('derives the chance frequency from the sizes of the spreads', async () => {
    expect((await loadInsights(executor, 'year', TODAY)).chanceFrequency).toEqual({
      meanCount: 0.375,
      minUsualCount: 0,
      maxUsualCount: 2,
    });
  });

  it('distinguishes an empty period from an empty journal', async () => {
    expect(await loadInsights(executor, 'year', '2030-01-01')).toMatchObject({
      readingCount: 0,
      isJournalEmpty: false,
    });
  });

  it('reports a journal with only a draft as empty', async () => {
    const emptyExecutor = await openTestExecutor();
    await insertReading(emptyExecutor, { status: 'in_progress' });

    expect((await loadInsights(emptyExecutor, 'allTime', TODAY)).isJournalEmpty).toBe(true);
  });
});
