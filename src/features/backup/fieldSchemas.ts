import { z } from 'zod';

import { isLocalDate } from '@/domain/calendar';
import { stripNullCharacters, toOptionalText } from '@/domain/text';

// Timestamps sort as strings only while their year has four digits.
const MIN_INSTANT = new Date('1970-01-01T00:00:00Z');
const MAX_INSTANT = new Date('9000-01-01T00:00:00Z');

/** An id becomes a route segment, so it has no character that a URL reserves. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/);

export const localDateSchema = z.string().refine(isLocalDate);

/** Accepts any offset and precision, and outputs the `toISOString` form, which sorts as a string. */
export const timestampSchema = z
  .string()
  .overwrite(normalizeTimestampSeparators)
  .check(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text))
  .pipe(z.date().min(MIN_INSTANT).max(MAX_INSTANT))
  .transform((instant) => instant.toISOString());

export const textSchema = z.string().overwrite(stripNullCharacters);

/** Outputs null for an absent, null or blank text, as the forms store it. */
export const optionalTextSchema = withDefault(textSchema.transform(toOptionalText), null);

/** Outputs `defaultValue` for null as well as for an absent value, unlike `schema.default`. */
export function withDefault<Output, Default>(
  schema: z.ZodType<Output>,
  defaultValue: Default,
): z.ZodType<Output | Default> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** Rewrites `2027-01-09 09:41:00+0100` as `2027-01-09T09:41:00+01:00`. */
function normalizeTimestampSeparators(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d{2})(\d{2})$/, '$1:$2');
}
