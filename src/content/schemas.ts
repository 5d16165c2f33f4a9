import { z } from 'zod';

import type { LocalizedText } from '@/domain/language';
import { PRACTICE_IDS, PRACTICE_STEP_COUNT } from '@/domain/practice';
import { AETT_NUMBERS, ORIENTATIONS, RUNE_IDS } from '@/domain/rune';
import { POSITION_THEMES, SPREAD_IDS, type Spread } from '@/domain/spread';

const localizedTextSchema: z.ZodType<LocalizedText> = z.strictObject({
  en: z.string().min(1),
  fr: z.string().min(1),
});

export const runeSchema = z.strictObject({
  id: z.enum(RUNE_IDS),
  order: z.int().min(1).max(RUNE_IDS.length),
  aett: z.literal(AETT_NUMBERS),
  glyph: z.string().length(1),
  names: localizedTextSchema,
  /** Other spellings of the name, in lowercase, for search. */
  aliases: z.array(z.string()),
  transliteration: z.string(),
  sound: localizedTextSchema,
  reconstructedName: z.string().startsWith('*'),
  nameMeaning: localizedTextSchema,
  nameCertainty: z.enum(['secure', 'probable', 'disputed', 'unknown']),
  attestedNames: z.strictObject({
    oldEnglish: z.string(),
    oldNorse: z.string().nullable(),
    gothic: z.string().nullable(),
  }),
  historyText: localizedTextSchema,
  poemSummaries: z.strictObject({
    oldEnglish: localizedTextSchema,
    norwegian: localizedTextSchema.nullable(),
    icelandic: localizedTextSchema.nullable(),
  }),
  /** Non-null for the four runes that extremists use as emblems. */
  misuseNote: localizedTextSchema.nullable(),
  /** The first keyword is the rune's theme, and is unique among the runes. */
  keywords: z.tuple([
    localizedTextSchema,
    localizedTextSchema,
    localizedTextSchema,
    localizedTextSchema,
  ]),
  modernText: localizedTextSchema,
  reversible: z.boolean(),
  reversedText: localizedTextSchema.nullable(),
  dailyReflection: z.strictObject({
    upright: localizedTextSchema,
    reversed: localizedTextSchema.nullable(),
  }),
  exercises: z.array(localizedTextSchema).length(3),
});

export type Rune = z.infer<typeof runeSchema>;

export const interpretationSchema = z.strictObject({
  runeId: z.enum(RUNE_IDS),
  positionTheme: z.enum(POSITION_THEMES),
  orientation: z.enum(ORIENTATIONS),
  text: localizedTextSchema,
  prompt: localizedTextSchema,
});

export type Interpretation = z.infer<typeof interpretationSchema>;

export const spreadSchema: z.ZodType<Spread> = z.strictObject({
  id: z.enum(SPREAD_IDS),
  names: localizedTextSchema,
  summary: localizedTextSchema,
  tier: z.enum(['free', 'premium']),
  positionCount: z.int().min(1).max(9),
  positions: z.array(
    z.strictObject({
      index: z.int().min(0),
      label: localizedTextSchema,
      meaning: localizedTextSchema,
      positionTheme: z.enum(POSITION_THEMES),
      x: z.number().min(0),
      y: z.number().min(0),
    }),
  ),
});

const practiceStepSchema = z.strictObject({
  runeId: z.enum(RUNE_IDS),
  title: localizedTextSchema,
  passage: localizedTextSchema,
  instruction: localizedTextSchema,
  question: localizedTextSchema,
});

export type PracticeStep = z.infer<typeof practiceStepSchema>;

export const practiceSchema = z.strictObject({
  id: z.enum(PRACTICE_IDS),
  names: localizedTextSchema,
  summary: localizedTextSchema,
  introduction: localizedTextSchema,
  steps: z.array(practiceStepSchema).length(PRACTICE_STEP_COUNT),
});

export type Practice = z.infer<typeof practiceSchema>;

export const aboutRunesSchema = z.strictObject({
  introduction: localizedTextSchema,
  sections: z.array(
    z.strictObject({
      id: z.string(),
      kind: z.enum(['historical', 'modern', 'note']),
      title: localizedTextSchema,
      paragraphs: z.array(localizedTextSchema).min(1),
    }),
  ),
  sourcesNote: localizedTextSchema,
  sources: z.array(localizedTextSchema).min(1),
});

export type AboutRunes = z.infer<typeof aboutRunesSchema>;
