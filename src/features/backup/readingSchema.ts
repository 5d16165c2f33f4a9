import { z } from 'zod';

import { getSpread } from '@/content/spreadCatalog';
import { toLocalDate } from '@/domain/localDate';
import {
  CAST_MODES,
  findStone,
  MAX_QUESTION_LENGTH,
  READING_STATUSES,
  type Reading,
} from '@/domain/reading';
import { isReversible, RUNE_IDS } from '@/domain/rune';
import { SPREAD_IDS } from '@/domain/spread';
import { normalizeTagLabel, validateNewTag } from '@/domain/tag';
import { countCodePoints } from '@/domain/text';

import {
  idSchema,
  localDateSchema,
  optionalTextSchema,
  timestampSchema,
  withDefault,
} from './fieldSchemas';

export const orientedRuneSchema = z
  .object({ runeId: z.enum(RUNE_IDS), reversed: z.boolean() })
  .refine(({ runeId, reversed }) => !reversed || isReversible(runeId), { path: ['reversed'] });

const stoneSchema = orientedRuneSchema.safeExtend({
  positionIndex: z.int().min(0),
  note: optionalTextSchema,
});

const questionSchema = optionalTextSchema.refine(
  (question) => question === null || countCodePoints(question) <= MAX_QUESTION_LENGTH,
);

const tagsSchema = z.array(z.string().overwrite(normalizeTagLabel)).superRefine(validateTags);

/** An absent `localDate` becomes the date of `createdAt` in `timeZone`. */
export function createReadingSchema(timeZone: string): z.ZodType<Reading> {
  return z
    .object({
      id: idSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      localDate: localDateSchema.nullish(),
      spreadId: z.enum(SPREAD_IDS),
      mode: z.enum(CAST_MODES),
      status: z.enum(READING_STATUSES),
      question: questionSchema,
      stones: z.array(stoneSchema),
      reflection: optionalTextSchema,
      tags: tagsSchema,
      revisitOn: withDefault(localDateSchema, null),
      revisitDone: z.boolean(),
    })
    .superRefine(validateStones)
    .transform((reading) => ({
      ...reading,
      localDate: reading.localDate ?? toLocalDate(new Date(reading.createdAt), timeZone),
      stones: [...reading.stones].sort((left, right) => left.positionIndex - right.positionIndex),
    }));
}

/** Applies the rules of the tag form to each label, as if the user added them in order. */
function validateTags(labels: string[], context: z.RefinementCtx): void {
  const invalidIndex = labels.findIndex(
    (label, index) => validateNewTag(label, labels.slice(0, index)) !== null,
  );
  if (invalidIndex !== -1) context.addIssue({ code: 'custom', path: [invalidIndex] });
}

/** Requires distinct runes at distinct positions of the spread. Only a draft may lack stones. */
function validateStones(
  { spreadId, status, stones }: Pick<Reading, 'spreadId' | 'status' | 'stones'>,
  context: z.RefinementCtx,
): void {
  const { positionCount } = getSpread(spreadId);
  for (const [index, { positionIndex, runeId }] of stones.entries()) {
    const earlierStones = stones.slice(0, index);
    if (positionIndex >= positionCount || findStone(earlierStones, positionIndex) !== undefined) {
      context.addIssue({ code: 'custom', path: ['stones', index, 'positionIndex'] });
      return;
    }
    if (earlierStones.some((stone) => stone.runeId === runeId)) {
      context.addIssue({ code: 'custom', path: ['stones', index, 'runeId'] });
      return;
    }
  }
  if (status === 'saved' && stones.length < positionCount) {
    context.addIssue({ code: 'custom', path: ['stones'] });
  }
}
