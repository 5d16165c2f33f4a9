import { deviceClock } from '@/services/device/deviceClock';
import { openDeviceDatabase } from '@/services/device/deviceDatabase';
import { deviceRandomSource } from '@/services/device/deviceRandomSource';

import type { DevEnvironment } from '../devEnvironment';
import type { DevOptions } from '../devOptions';
import { createFakeReminderScheduler } from '../fakeReminderScheduler';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFileService } from './browserFileService';
import { browserPdfService } from './browserPdfService';

// On a phone, a multiline input grows with its text and no input has a focus outline.
const PHONE_INPUT_CSS = 'textarea { field-sizing: content; } input, textarea { outline: none; }';

export function createBrowserEnvironment({ switches }: DevOptions): DevEnvironment {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_INPUT_CSS;
  document.head.append(styleElement);

  return {
    platformServices: {
      openDatabase: openDeviceDatabase,
      clock: deviceClock,
      randomSource: deviceRandomSource,
      reminderScheduler: createFakeReminderScheduler(switches),
      fileService: browserFileService,
      pdfService: browserPdfService,
    },
    purchaseStorage: window.localStorage,
    dateTimeInput: BrowserDateTimeInput,
  };
}
