import { z } from 'zod';

import { ACTIVITY_TYPES } from '@/domain/activity';
import { BACKUP_VERSION, type Backup } from '@/domain/backup';
import { toLocalDate } from '@/domain/localDate';
import { PRACTICE_IDS, PRACTICE_STEP_COUNT } from '@/domain/practice';
import type { FollowUp } from '@/domain/reading';
import { REVIEW_FACETS, REVIEW_RESULTS, type ReviewItem } from '@/domain/review';
import { RUNE_IDS } from '@/domain/rune';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/settings';

import {
  idSchema,
  localDateSchema,
  optionalTextSchema,
  textSchema,
  timestampSchema,
  withDefault,
} from './fieldSchemas';
import { createReadingSchema, orientedRuneSchema } from './readingSchema';

const LAST_STEP_INDEX = PRACTICE_STEP_COUNT - 1;
const MAX_INTERVAL_DAYS = 3650;

const settingsSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  theme: z.enum(THEME_PREFERENCES),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  reversalsEnabled: withDefault(z.boolean(), undefined),
  hapticsEnabled: withDefault(z.boolean(), undefined),
});

// A completed practice may point one past its last step. It is stored at its last step.
const practiceProgressSchema = z
  .object({
    practiceId: z.enum(PRACTICE_IDS),
    currentStep: z.int().min(0).max(PRACTICE_STEP_COUNT),
    completed: z.boolean(),
    stepAnswers: withDefault(z.array(withDefault(textSchema, '')).max(PRACTICE_STEP_COUNT), []),
    updatedAt: timestampSchema,
  })
  .refine(({ completed, currentStep }) => completed || currentStep <= LAST_STEP_INDEX, {
    path: ['currentStep'],
  })
  .transform((progress) => ({
    ...progress,
    currentStep: Math.min(progress.currentStep, LAST_STEP_INDEX),
  }));

const comparisonSchema = z
  .object({
    id: idSchema,
    readingAId: idSchema,
    readingBId: idSchema,
    note: withDefault(textSchema, ''),
    createdAt: timestampSchema,
  })
  .refine(({ readingAId, readingBId }) => readingAId !== readingBId, { path: ['readingBId'] });

const activityEventSchema = z
  .object({
    id: idSchema,
    localDate: localDateSchema,
    type: z.enum(ACTIVITY_TYPES),
    refId: textSchema,
    stepIndex: withDefault(z.int().min(0).max(LAST_STEP_INDEX), null),
  })
  .refine(({ type, stepIndex }) => type === 'practice' || stepIndex === null, {
    path: ['stepIndex'],
  });

const dailyRuneSchema = orientedRuneSchema.safeExtend({
  localDate: localDateSchema,
  note: optionalTextSchema,
});

const runeNoteSchema = z.object({
  runeId: z.enum(RUNE_IDS),
  text: textSchema,
  updatedAt: timestampSchema,
});

const reviewSessionSchema = z
  .object({ id: idSchema, knownCount: z.int().min(0), totalCount: z.int().min(0) })
  .refine(({ knownCount, totalCount }) => knownCount <= totalCount, { path: ['knownCount'] });

function createFollowUpSchema(timeZone: string): z.ZodType<FollowUp> {
  return z
    .object({
      id: idSchema,
      readingId: idSchema,
      createdAt: timestampSchema,
      localDate: localDateSchema.nullish(),
      text: textSchema,
    })
    .transform((followUp) => ({
      ...followUp,
      localDate: followUp.localDate ?? toLocalDate(new Date(followUp.createdAt), timeZone),
    }));
}

function createReviewItemSchema(timeZone: string): z.ZodType<ReviewItem> {
  return z
    .object({
      runeId: z.enum(RUNE_IDS),
      facet: z.enum(REVIEW_FACETS),
      addedAt: timestampSchema,
      lastResult: withDefault(z.enum(REVIEW_RESULTS), null),
      lastReviewedAt: withDefault(timestampSchema, null),
      intervalDays: withDefault(z.int().min(0).max(MAX_INTERVAL_DAYS), 0),
      dueDate: localDateSchema.nullish(),
    })
    .transform((item) => ({
      ...item,
      dueDate: item.dueDate ?? toLocalDate(new Date(item.addedAt), timeZone),
    }));
}

/**
 * Validates each record on its own, drops unknown keys and fills in defaults. `timeZone` gives
 * the calendar date of a record that has only a timestamp.
 */
export function createBackupSchema(timeZone: string): z.ZodType<Backup> {
  return z.object({
    version: z.literal(BACKUP_VERSION),
    exportedAt: timestampSchema,
    settings: settingsSchema,
    readings: z.array(createReadingSchema(timeZone)),
    followUps: z.array(createFollowUpSchema(timeZone)),
    reviewItems: z.array(createReviewItemSchema(timeZone)),
    practiceProgress: z.array(practiceProgressSchema),
    comparisons: z.array(comparisonSchema),
    activity: z.array(activityEventSchema),
    dailyRunes: withDefault(z.array(dailyRuneSchema), undefined),
    runeNotes: withDefault(z.array(runeNoteSchema), undefined),
    reviewSessions: withDefault(z.array(reviewSessionSchema), undefined),
  });
}
