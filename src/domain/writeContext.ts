import type { LocalDate, Timestamp } from './localDate';

/** The time of a write, and the source of the ids of the rows that it creates. */
export type WriteContext = {
  timestamp: Timestamp;
  localDate: LocalDate;
  createId: () => string;
};
