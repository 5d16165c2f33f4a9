import type { Timestamp } from './localDate';

export type Comparison = {
  id: string;
  readingAId: string;
  readingBId: string;
  note: string;
  createdAt: Timestamp;
};
