export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** Returns the period of `hour` (0 to 23). The evening lasts until 04:00. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
