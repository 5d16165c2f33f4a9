import type { RandomUint32Generator } from '@/domain/draw';
import { toLocalDate } from '@/domain/localDate';
import type { WriteContext } from '@/domain/writeContext';

import type { BillingService } from './billingService';
import type { FileService } from './fileService';
import type { PdfService } from './pdfService';
import type { ReminderScheduler } from './reminderScheduler';
import type { SqlConnection } from './sqlConnection';

export type Clock = {
  getCurrentTime(): Date;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
};

export type RandomSource = {
  getRandomUint32: RandomUint32Generator;
  createUuid: () => string;
};

/** The dependencies that an entry point passes to `AppRoot`. */
export type Services = {
  openDatabase: () => Promise<SqlConnection>;
  billingService: BillingService;
  reminderScheduler: ReminderScheduler;
  fileService: FileService;
  pdfService: PdfService;
  clock: Clock;
  randomSource: RandomSource;
};

export function createWriteContext({ clock, randomSource }: Services): WriteContext {
  const now = clock.getCurrentTime();
  return {
    timestamp: now.toISOString(),
    localDate: toLocalDate(now, clock.getTimeZone()),
    createId: randomSource.createUuid,
  };
}
