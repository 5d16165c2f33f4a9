import type { ActivityEvent, ActivityType } from '@/domain/activity';
import type { JournalData } from '@/domain/backup';
import { toLocalDate, type LocalDate } from '@/domain/localDate';

export type EventWithoutId = Omit<ActivityEvent, 'id'>;

export function buildEvent(
  type: ActivityType,
  refId: string,
  localDate: LocalDate,
  stepIndex: number | null = null,
): EventWithoutId {
  return { localDate, type, refId, stepIndex };
}

/** Returns the events that the app records for these records. A follow-up counts as an edit. */
export function buildJournalEvents({
  readings,
  followUps,
  comparisons,
}: Pick<JournalData, 'readings' | 'followUps' | 'comparisons'>): EventWithoutId[] {
  const editedReadings = readings.filter(({ reflection }) => reflection !== null);
  return [
    ...readings.map(({ id, localDate }) => buildEvent('cast', id, localDate)),
    ...editedReadings.map(({ id, localDate }) => buildEvent('journal_edit', id, localDate)),
    ...followUps.map(({ readingId, localDate }) =>
      buildEvent('journal_edit', readingId, localDate),
    ),
    ...comparisons.map(({ id, createdAt }) =>
      buildEvent('compare', id, toLocalDate(new Date(createdAt), 'UTC')),
    ),
  ];
}
