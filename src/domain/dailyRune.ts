import type { LocalDate } from './localDate';
import type { OrientedRune } from './rune';

export type DailyRune = OrientedRune & {
  localDate: LocalDate;
  note: string | null;
};
