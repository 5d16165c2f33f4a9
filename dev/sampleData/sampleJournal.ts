import type { JournalData } from '@/domain/backup';
import type { Comparison } from '@/domain/comparison';
import type { DailyRune } from '@/domain/dailyRune';
import { drawRune } from '@/domain/draw';
import type { Language } from '@/domain/language';
import { addToLocalDate, type LocalDate, type Timestamp } from '@/domain/localDate';
import { PRACTICE_STEP_COUNT, type PracticeProgress } from '@/domain/practice';
import type { FollowUp, Reading } from '@/domain/reading';
import type { ReviewItem } from '@/domain/review';
import type { RuneNote } from '@/domain/runeNote';

import { buildEvent, buildJournalEvents, type EventWithoutId } from './activityEvents';
import {
  SAMPLE_LEARNING,
  SAMPLE_NOTES,
  SAMPLE_READINGS,
  type SampleReading,
} from './sampleContent';
import { createSeededUint32Generator } from './seededRandom';

const DEFAULT_UTC_TIME = '19:30';
const DAILY_RUNE_SEED = 1;
const DAILY_RUNE_DAY_COUNT = 60;
const DAYS_AGO_WITHOUT_DAILY_RUNE = [11, 17, 22, 23, 37, 44, 45, 46, 57];

type SampleOptions = {
  language: Language;
  today: LocalDate;
};

/** Builds a fictional journal of 15 months that ends the day before `today`, newest reading first. */
export function buildSampleJournal(options: SampleOptions): JournalData {
  const readings = SAMPLE_READINGS.map((sample) => buildReading(sample, options));
  const followUps = SAMPLE_READINGS.flatMap((sample) => buildFollowUps(sample, options));
  const comparisons = buildComparisons(options);
  const events = [
    ...buildJournalEvents({ readings, followUps, comparisons }),
    ...buildLearningEvents(options),
  ];

  return {
    readings,
    followUps,
    reviewItems: buildReviewItems(options),
    practiceProgress: buildPracticeProgress(options),
    comparisons,
    activity: events.map((event, index) => ({ id: `sample-event-${index + 1}`, ...event })),
    dailyRunes: buildDailyRunes(options),
    runeNotes: buildRuneNotes(options),
    reviewSessions: SAMPLE_LEARNING.reviewSessions.map(({ id, knownCount, totalCount }) => ({
      id,
      knownCount,
      totalCount,
    })),
  };
}

function subtractDays(localDate: LocalDate, dayCount: number): LocalDate {
  return addToLocalDate(localDate, { days: -dayCount });
}

function buildTimestamp(localDate: LocalDate, utcTime: string = DEFAULT_UTC_TIME): Timestamp {
  return `${localDate}T${utcTime}:00.000Z`;
}

function buildReading(sample: SampleReading, { language, today }: SampleOptions): Reading {
  const { revisit } = sample;
  const localDate = addToLocalDate(today, sample.dateOffset);
  const createdAt = buildTimestamp(localDate, sample.utcTime);
  return {
    id: sample.id,
    createdAt,
    updatedAt: buildFollowUps(sample, { language, today }).at(-1)?.createdAt ?? createdAt,
    localDate,
    spreadId: sample.spreadId,
    mode: sample.mode,
    status: 'saved',
    question: sample.question?.[language] ?? null,
    stones: sample.stones.map(({ runeId, reversed, note }, positionIndex) => ({
      positionIndex,
      runeId,
      reversed,
      note: note?.[language] ?? null,
    })),
    reflection: sample.reflection?.[language] ?? null,
    tags: sample.tags.map((tag) => tag[language]),
    revisitOn:
      revisit === undefined ? null : addToLocalDate(localDate, { days: revisit.daysLater }),
    revisitDone: revisit?.done ?? false,
  };
}

function buildFollowUps(sample: SampleReading, { language, today }: SampleOptions): FollowUp[] {
  const readingDate = addToLocalDate(today, sample.dateOffset);
  return sample.followUps.map(({ daysLater, text }, index) => {
    const localDate = addToLocalDate(readingDate, { days: daysLater });
    return {
      id: `${sample.id}-follow-up-${index + 1}`,
      readingId: sample.id,
      createdAt: buildTimestamp(localDate),
      localDate,
      text: text[language],
    };
  });
}

function buildComparisons({ language, today }: SampleOptions): Comparison[] {
  return SAMPLE_NOTES.comparisons.map(({ daysAgo, note, ...ids }) => ({
    ...ids,
    note: note[language],
    createdAt: buildTimestamp(subtractDays(today, daysAgo)),
  }));
}

function buildRuneNotes({ language, today }: SampleOptions): RuneNote[] {
  return SAMPLE_NOTES.runeNotes.map(({ runeId, daysAgo, text }) => ({
    runeId,
    text: text[language],
    updatedAt: buildTimestamp(subtractDays(today, daysAgo)),
  }));
}

/** A day with a note has the rune that the note is about. The other days have a seeded draw. */
function buildDailyRunes({ language, today }: SampleOptions): DailyRune[] {
  const getRandomUint32 = createSeededUint32Generator(DAILY_RUNE_SEED);
  const dailyRunes: DailyRune[] = [];
  for (let daysAgo = DAILY_RUNE_DAY_COUNT; daysAgo >= 1; daysAgo -= 1) {
    if (DAYS_AGO_WITHOUT_DAILY_RUNE.includes(daysAgo)) continue;
    const dailyNote = SAMPLE_NOTES.dailyNotes.find((sample) => sample.daysAgo === daysAgo);
    const { runeId, reversed } =
      dailyNote ?? drawRune(getRandomUint32, { excludedRuneIds: [], reversalsEnabled: true });
    const note = dailyNote?.note[language] ?? null;
    dailyRunes.push({ localDate: subtractDays(today, daysAgo), runeId, reversed, note });
  }
  return dailyRunes;
}

function buildReviewItems({ today }: SampleOptions): ReviewItem[] {
  return SAMPLE_LEARNING.reviewItems.map(({ runeId, facet, addedDaysAgo, lastReview }) => {
    const addedDate = subtractDays(today, addedDaysAgo);
    const item = { runeId, facet, addedAt: buildTimestamp(addedDate) };
    if (lastReview === undefined) {
      return {
        ...item,
        lastResult: null,
        lastReviewedAt: null,
        intervalDays: 0,
        dueDate: addedDate,
      };
    }
    const reviewDate = subtractDays(today, lastReview.daysAgo);
    return {
      ...item,
      lastResult: lastReview.result,
      lastReviewedAt: buildTimestamp(reviewDate),
      intervalDays: lastReview.intervalDays,
      dueDate: addToLocalDate(reviewDate, { days: lastReview.intervalDays }),
    };
  });
}

function buildPracticeProgress({ language, today }: SampleOptions): PracticeProgress[] {
  return SAMPLE_LEARNING.practices.map(({ practiceId, completedSteps }) => {
    const lastStepDaysAgo = Math.min(...completedSteps.map((step) => step.daysAgo));
    return {
      practiceId,
      currentStep: Math.min(completedSteps.length, PRACTICE_STEP_COUNT - 1),
      completed: completedSteps.length === PRACTICE_STEP_COUNT,
      stepAnswers: completedSteps.map((step) => step.answer[language]),
      updatedAt: buildTimestamp(subtractDays(today, lastStepDaysAgo)),
    };
  });
}

function buildLearningEvents({ today }: SampleOptions): EventWithoutId[] {
  const reviewEvents = SAMPLE_LEARNING.reviewSessions.map(({ id, daysAgo }) =>
    buildEvent('review', id, subtractDays(today, daysAgo)),
  );
  const practiceEvents = SAMPLE_LEARNING.practices.flatMap(({ practiceId, completedSteps }) =>
    completedSteps.map(({ daysAgo }, stepIndex) =>
      buildEvent('practice', practiceId, subtractDays(today, daysAgo), stepIndex),
    ),
  );
  return [...reviewEvents, ...practiceEvents];
}
