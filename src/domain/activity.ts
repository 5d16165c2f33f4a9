import type { LocalDate } from './localDate';

export const ACTIVITY_TYPES = ['cast', 'journal_edit', 'review', 'practice', 'compare'] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export type ActivityEvent = {
  id: string;
  localDate: LocalDate;
  type: ActivityType;
  /** The id of a reading (cast, journal_edit), review session, practice or comparison. */
  refId: string;
  /** The completed step of a practice event. It is null for the other types. */
  stepIndex: number | null;
};
