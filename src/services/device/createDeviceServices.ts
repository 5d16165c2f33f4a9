import type { Services } from '../services';
import { deviceClock } from './deviceClock';
import { openDeviceDatabase } from './deviceDatabase';
import { createDeviceFileService } from './deviceFileService';
import { devicePdfService } from './devicePdfService';
import { deviceRandomSource } from './deviceRandomSource';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';
import { unavailableBillingService } from './unavailableBillingService';

export function createDeviceServices(): Services {
  return {
    openDatabase: openDeviceDatabase,
    billingService: unavailableBillingService,
    reminderScheduler: createDeviceReminderScheduler(),
    fileService: createDeviceFileService(),
    pdfService: devicePdfService,
    clock: deviceClock,
    randomSource: deviceRandomSource,
  };
}
