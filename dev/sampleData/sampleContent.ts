import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import { PRACTICE_IDS } from '@/domain/practice';
import { CAST_MODES } from '@/domain/reading';
import { REVIEW_FACETS, REVIEW_RESULTS } from '@/domain/review';
import { RUNE_IDS } from '@/domain/rune';
import { SPREAD_IDS } from '@/domain/spread';

import sampleLearningJson from './sampleLearning.json';
import sampleNotesJson from './sampleNotes.json';
import sampleReadingsJson from './sampleReadings.json';

// The JSON files hold a fictional, model-written journal. Its dates are relative to today.

const localizedTextSchema = z.record(z.enum(LANGUAGES), z.string());
const runeIdSchema = z.enum(RUNE_IDS);
const daysAgoSchema = z.int().positive();

const readingSchema = z.strictObject({
  id: z.string(),
  dateOffset: z.strictObject({ years: z.int().optional(), days: z.int().optional() }),
  utcTime: z.iso.time(),
  spreadId: z.enum(SPREAD_IDS),
  mode: z.enum(CAST_MODES),
  question: localizedTextSchema.optional(),
  stones: z.array(
    z.strictObject({
      runeId: runeIdSchema,
      reversed: z.boolean().default(false),
      note: localizedTextSchema.optional(),
    }),
  ),
  reflection: localizedTextSchema.optional(),
  tags: z.array(localizedTextSchema).default([]),
  revisit: z.strictObject({ daysLater: z.int(), done: z.boolean() }).optional(),
  followUps: z.array(z.strictObject({ daysLater: z.int(), text: localizedTextSchema })).default([]),
});

const notesSchema = z.strictObject({
  comparisons: z.array(
    z.strictObject({
      id: z.string(),
      readingAId: z.string(),
      readingBId: z.string(),
      daysAgo: daysAgoSchema,
      note: localizedTextSchema,
    }),
  ),
  runeNotes: z.array(
    z.strictObject({ runeId: runeIdSchema, daysAgo: daysAgoSchema, text: localizedTextSchema }),
  ),
  dailyNotes: z.array(
    z.strictObject({
      daysAgo: daysAgoSchema,
      runeId: runeIdSchema,
      reversed: z.boolean().default(false),
      note: localizedTextSchema,
    }),
  ),
});

const learningSchema = z.strictObject({
  reviewItems: z.array(
    z.strictObject({
      runeId: runeIdSchema,
      facet: z.enum(REVIEW_FACETS),
      addedDaysAgo: daysAgoSchema,
      lastReview: z
        .strictObject({
          daysAgo: daysAgoSchema,
          result: z.enum(REVIEW_RESULTS),
          intervalDays: z.int(),
        })
        .optional(),
    }),
  ),
  reviewSessions: z.array(
    z.strictObject({
      id: z.string(),
      daysAgo: daysAgoSchema,
      knownCount: z.int(),
      totalCount: z.int(),
    }),
  ),
  practices: z.array(
    z.strictObject({
      practiceId: z.enum(PRACTICE_IDS),
      completedSteps: z.array(
        z.strictObject({ daysAgo: daysAgoSchema, answer: localizedTextSchema }),
      ),
    }),
  ),
});

export type SampleReading = z.infer<typeof readingSchema>;

/** Newest first. */
export const SAMPLE_READINGS = readingSchema.array().parse(sampleReadingsJson);
export const SAMPLE_NOTES = notesSchema.parse(sampleNotesJson);
export const SAMPLE_LEARNING = learningSchema.parse(sampleLearningJson);
