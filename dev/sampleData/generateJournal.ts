import type { JournalData } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import { drawRune, pickRandomItem, type RandomUint32Generator } from '@/domain/draw';
import { LANGUAGES } from '@/domain/language';
import { addToLocalDate, toUtcNoon, type LocalDate } from '@/domain/localDate';
import type { Reading } from '@/domain/reading';
import type { ReviewItem, ReviewSession } from '@/domain/review';
import { RUNE_IDS } from '@/domain/rune';
import type { RuneNote } from '@/domain/runeNote';

import { buildEvent, buildJournalEvents, type EventWithoutId } from './activityEvents';
import { generateReading } from './generateReading';
import { generateParagraph, generateSentence } from './generateText';
import {
  createSeededUint32Generator,
  generateUuid,
  pickBoolean,
  pickInteger,
} from './seededRandom';

const READINGS_PER_COMPARISON = 50;
const DAYS_PER_REVIEW_SESSION = 4;
const ITEMS_PER_REVIEW_SESSION = 8;
const REVIEW_INTERVAL_IN_DAYS = 14;
const DAILY_NOTE_PROBABILITY = 0.25;

type GeneratorOptions = {
  readingCount: number;
  seed: number;
  today: LocalDate;
};

/**
 * Generates `readingCount` saved readings, oldest first, three a day up to the day before `today`.
 * For one `seed` and `today`, the newest readings are the same at every `readingCount`.
 */
export function generateJournal({ readingCount, seed, today }: GeneratorOptions): JournalData {
  const getRandomUint32 = createSeededUint32Generator(seed);
  const entries = Array.from({ length: readingCount }, (_, readingIndex) =>
    generateReading(readingIndex, today, getRandomUint32),
  ).reverse();
  const readings = entries.map((entry) => entry.reading);
  const followUps = entries.flatMap((entry) => entry.followUps);
  const comparisons = generateComparisons(readings, getRandomUint32);

  const localDates = [...new Set(readings.map((reading) => reading.localDate))];
  const reviews = localDates
    .filter((_, dayIndex) => dayIndex % DAYS_PER_REVIEW_SESSION === 0)
    .map((localDate) => generateReview(localDate, getRandomUint32));
  const events = [
    ...buildJournalEvents({ readings, followUps, comparisons }),
    ...reviews.map((review) => review.event),
  ];

  return {
    readings,
    followUps,
    reviewItems: buildReviewItems(today),
    practiceProgress: [],
    comparisons,
    activity: events.map((event) => ({ id: generateUuid(getRandomUint32), ...event })),
    dailyRunes: localDates.map((localDate) => generateDailyRune(localDate, getRandomUint32)),
    runeNotes: generateRuneNotes(today, getRandomUint32),
    reviewSessions: reviews.map((review) => review.session),
  };
}

function generateComparisons(
  readings: readonly Reading[],
  getRandomUint32: RandomUint32Generator,
): Comparison[] {
  return readings.flatMap((reading, index) => {
    const earlierReading = readings[index - READINGS_PER_COMPARISON];
    if (index % READINGS_PER_COMPARISON !== 0 || earlierReading === undefined) return [];
    return {
      id: generateUuid(getRandomUint32),
      readingAId: earlierReading.id,
      readingBId: reading.id,
      note: generateParagraph(pickRandomItem(LANGUAGES, getRandomUint32), getRandomUint32),
      createdAt: reading.createdAt,
    };
  });
}

function generateReview(
  localDate: LocalDate,
  getRandomUint32: RandomUint32Generator,
): { session: ReviewSession; event: EventWithoutId } {
  const session = {
    id: generateUuid(getRandomUint32),
    knownCount: pickInteger(1, ITEMS_PER_REVIEW_SESSION, getRandomUint32),
    totalCount: ITEMS_PER_REVIEW_SESSION,
  };
  return { session, event: buildEvent('review', session.id, localDate) };
}

/** Returns an item for each rune, last reviewed on consecutive days, so that some are due. */
function buildReviewItems(today: LocalDate): ReviewItem[] {
  return RUNE_IDS.map((runeId, runeIndex) => {
    const reviewDate = addToLocalDate(today, { days: -1 - runeIndex });
    const reviewedAt = toUtcNoon(reviewDate).toISOString();
    return {
      runeId,
      facet: 'name',
      addedAt: reviewedAt,
      lastResult: 'knew',
      lastReviewedAt: reviewedAt,
      intervalDays: REVIEW_INTERVAL_IN_DAYS,
      dueDate: addToLocalDate(reviewDate, { days: REVIEW_INTERVAL_IN_DAYS }),
    };
  });
}

function generateDailyRune(
  localDate: LocalDate,
  getRandomUint32: RandomUint32Generator,
): DailyRune {
  const language = pickRandomItem(LANGUAGES, getRandomUint32);
  const hasNote = pickBoolean(DAILY_NOTE_PROBABILITY, getRandomUint32);
  return {
    localDate,
    ...drawRune(getRandomUint32, { excludedRuneIds: [], reversalsEnabled: true }),
    note: hasNote ? generateSentence(language, getRandomUint32) : null,
  };
}

function generateRuneNotes(today: LocalDate, getRandomUint32: RandomUint32Generator): RuneNote[] {
  const updatedAt = toUtcNoon(addToLocalDate(today, { days: -1 })).toISOString();
  return RUNE_IDS.map((runeId) => ({
    runeId,
    text: generateParagraph(pickRandomItem(LANGUAGES, getRandomUint32), getRandomUint32),
    updatedAt,
  }));
}
