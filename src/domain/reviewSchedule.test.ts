import { buildReviewItem } from '@tests/support/backupBuilders';
import { buildWriteContext } from '@tests/support/builders';

import { applyReviewResult, countDaysUntilDue, filterDueItems } from './reviewSchedule';

const TODAY = '2027-01-09';
const context = buildWriteContext({ localDate: TODAY, timestamp: '2027-01-09T10:00:00.000Z' });

describe('applyReviewResult', () => {
  it.each([
    [0, 1, '2027-01-10'],
    [1, 3, '2027-01-12'],
    [3, 7, '2027-01-16'],
    [7, 14, '2027-01-23'],
    [14, 30, '2027-02-08'],
    [30, 30, '2027-02-08'],
  ])('moves a due, known item from %i to %i days', (previousDays, intervalDays, dueDate) => {
    const item = buildReviewItem({ intervalDays: previousDays, dueDate: TODAY });

    expect(applyReviewResult(item, 'knew', context)).toMatchObject({ intervalDays, dueDate });
  });

  it.each([
    [5, 7],
    [365, 30],
  ])('moves an imported interval of %i days to %i', (intervalDays, expectedDays) => {
    const item = buildReviewItem({ intervalDays, dueDate: TODAY });

    expect(applyReviewResult(item, 'knew', context).intervalDays).toBe(expectedDays);
  });

  it('counts the interval of an overdue item from the day of the answer', () => {
    const item = buildReviewItem({ intervalDays: 1, dueDate: '2026-12-01' });

    expect(applyReviewResult(item, 'knew', context).dueDate).toBe('2027-01-12');
  });

  it('keeps the schedule of an item that is known early', () => {
    const item = buildReviewItem({ intervalDays: 7, dueDate: '2027-01-10' });

    expect(applyReviewResult(item, 'knew', context)).toMatchObject({
      intervalDays: 7,
      dueDate: '2027-01-10',
    });
  });

  it('makes an item that is missed early due today', () => {
    const item = buildReviewItem({ intervalDays: 14, dueDate: '2027-01-20' });

    expect(applyReviewResult(item, 'missed', context)).toMatchObject({
      intervalDays: 0,
      dueDate: '2027-01-09',
    });
  });

  it('restarts at 1 day for an item that is missed and then known', () => {
    const item = buildReviewItem({ intervalDays: 30, dueDate: TODAY });
    const missedItem = applyReviewResult(item, 'missed', context);

    expect(applyReviewResult(missedItem, 'knew', context)).toMatchObject({
      intervalDays: 1,
      dueDate: '2027-01-10',
    });
  });

  it('records the result and time of an early answer', () => {
    const item = buildReviewItem({ lastResult: null, lastReviewedAt: null, dueDate: '2027-01-20' });

    expect(applyReviewResult(item, 'knew', context)).toMatchObject({
      lastResult: 'knew',
      lastReviewedAt: '2027-01-09T10:00:00.000Z',
    });
  });
});

describe('filterDueItems', () => {
  it('keeps the due and overdue items', () => {
    const items = ['2027-01-08', '2027-01-09', '2027-01-10'].map((dueDate) =>
      buildReviewItem({ dueDate }),
    );

    expect(filterDueItems(items, TODAY)).toMatchObject([
      { dueDate: '2027-01-08' },
      { dueDate: '2027-01-09' },
    ]);
  });
});

describe('countDaysUntilDue', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-01-09', 0],
    ['2027-01-12', 3],
  ])('for dueDate %s is %i', (dueDate, expectedCount) => {
    expect(countDaysUntilDue(buildReviewItem({ dueDate }), TODAY)).toBe(expectedCount);
  });
});
