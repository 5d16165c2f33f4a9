import { toLocalDate, type LocalDate } from '@/domain/localDate';
import type { Clock } from '@/services/services';

export type ClockState = {
  now: Date;
  timeZone: string;
  today: LocalDate;
};

export function readClock(clock: Clock): ClockState {
  const now = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDate(now, timeZone) };
}
