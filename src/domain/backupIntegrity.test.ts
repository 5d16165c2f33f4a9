import {
  buildActivityEvent,
  buildBackup,
  buildComparison,
  buildDailyRune,
  buildPracticeProgress,
  buildReviewItem,
  buildReviewSession,
  buildRuneNote,
} from '@tests/support/backupBuilders';
import { buildFollowUp, buildReading } from '@tests/support/builders';

import { findIntegrityError } from './backupIntegrity';

const READINGS = [
  buildReading({ id: 'reading-1' }),
  buildReading({ id: 'reading-2' }),
  buildReading({ id: 'draft', status: 'in_progress' }),
];

function findErrorWith(collections) {
  return findIntegrityError(buildBackup({ readings: READINGS, ...collections }));
}

describe('uniqueness', () => {
  it.each([
    ['readings', buildReading({ id: 'reading-1' }), 'reading-1'],
    ['followUps', buildFollowUp('reading-1', { id: 'follow-up-1' }), 'follow-up-1'],
    ['reviewItems', buildReviewItem(), 'fehu/name'],
    ['practiceProgress', buildPracticeProgress(), 'rune-study'],
    ['comparisons', buildComparison(), 'comparison-1'],
    ['activity', buildActivityEvent(), 'event-1'],
    ['dailyRunes', buildDailyRune(), '2027-01-09'],
    ['runeNotes', buildRuneNote(), 'fehu'],
    ['reviewSessions', buildReviewSession(), 'session-1'],
  ])('reports a duplicate key in %s', (collection, record, expectedId) => {
    const error = findErrorWith({ [collection]: [record, record] });

    expect(error).toEqual({ kind: 'duplicateId', collection, index: 1, id: expectedId });
  });

  it('accepts both review facets of one rune', () => {
    const reviewItems = [buildReviewItem({ facet: 'name' }), buildReviewItem({ facet: 'theme' })];

    expect(findErrorWith({ reviewItems })).toBeNull();
  });

  it('reports the second in_progress reading', () => {
    const readings = [...READINGS, buildReading({ status: 'in_progress' })];

    expect(findErrorWith({ readings })).toEqual({
      kind: 'invalidRecord',
      collection: 'readings',
      index: 3,
      field: 'status',
    });
  });
});

describe('references', () => {
  it('reports a follow-up of an unknown reading', () => {
    const followUps = [buildFollowUp('reading-1'), buildFollowUp('unknown')];

    expect(findErrorWith({ followUps })).toEqual({
      kind: 'missingReference',
      collection: 'followUps',
      index: 1,
      field: 'readingId',
      id: 'unknown',
    });
  });

  it.each([
    ['readingAId', 'unknown'],
    ['readingBId', 'unknown'],
    ['readingAId', 'draft'],
    ['readingBId', 'draft'],
  ])('reports a comparison whose %s is %p', (field, id) => {
    const error = findErrorWith({ comparisons: [buildComparison({ [field]: id })] });

    expect(error).toEqual({
      kind: 'missingReference',
      collection: 'comparisons',
      index: 0,
      field,
      id,
    });
  });

  it.each([
    ['cast', 'comparison-1'],
    ['journal_edit', 'comparison-1'],
    ['practice', 'reading-1'],
    ['compare', 'reading-1'],
  ])('reports a %s event whose refId is %p', (type, refId) => {
    const error = findErrorWith({
      comparisons: [buildComparison()],
      activity: [buildActivityEvent({ type, refId })],
    });

    expect(error).toEqual({
      kind: 'missingReference',
      collection: 'activity',
      index: 0,
      field: 'refId',
      id: refId,
    });
  });

  it('accepts a review event without its review session', () => {
    const activity = [buildActivityEvent({ type: 'review', refId: 'unknown' })];

    expect(findErrorWith({ activity, reviewSessions: [] })).toBeNull();
  });

  it('accepts a practice event of a practice without progress', () => {
    const activity = [buildActivityEvent({ type: 'practice', refId: 'rune-study' })];

    expect(findErrorWith({ activity, practiceProgress: [] })).toBeNull();
  });
});
