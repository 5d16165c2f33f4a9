import { randomUUID } from 'node:crypto';

import { updateAppState } from '@/db/appStateRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';
import type { Settings } from '@/domain/settings';
import { openFaultyConnection } from '@dev/databaseFaults';
import type { DevSwitches, DevSwitchName } from '@dev/devSwitches';
import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeReminderScheduler } from '@dev/fakeReminderScheduler';
import { createSeededUint32Generator } from '@dev/sampleData/seededRandom';

import { TEST_TIMESTAMP } from './builders';
import { openTestExecutor } from './testDatabase';

/** Later than the grace period of the plan that `hasPremium` buys at `TEST_TIMESTAMP`. */
export const TIME_AFTER_GRACE_PERIOD = '2027-03-01T08:00:00Z';

export type TestDeviceOptions = {
  time?: string;
  timeZone?: string;
  /** Buys the monthly plan at `time`, so that it expires 30 days later. */
  hasPremium?: boolean;
  settings?: Partial<Settings>;
  isFirstLaunch?: boolean;
  /** The switches to turn on, after the purchase of `hasPremium`. */
  switchNames?: DevSwitchName[];
};

function createTestServices(
  executor: SqlExecutor,
  switches: DevSwitches,
  clockSettings: { time: string; timeZone: string },
) {
  const storedItems = new Map<string, string>();
  const clock = {
    getCurrentTime: () => new Date(clockSettings.time),
    getTimeZone: () => clockSettings.timeZone,
  };
  // The in-memory database stays open, so that it outlives a launch as a file does.
  const connection = { ...executor, closeAsync: async () => undefined };

  return {
    clock,
    openDatabase: () => openFaultyConnection(async () => connection, switches),
    randomSource: {
      getRandomUint32: jest.fn(createSeededUint32Generator(1)),
      createUuid: randomUUID,
    },
    billingService: createFakeBilling({
      clock,
      switches,
      storage: {
        getItem: (key) => storedItems.get(key) ?? null,
        setItem: (key, value) => storedItems.set(key, value),
      },
    }),
    reminderScheduler: createFakeReminderScheduler(switches),
    fileService: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      saveFileToDirectory: jest.fn().mockResolvedValue('saved'),
      pickFile: jest.fn().mockResolvedValue(null),
      deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    pdfService: { sharePdf: jest.fn().mockResolvedValue(undefined) },
  };
}

/** Creates the state that survives a restart of the app: database, clock and store account. */
export async function createTestDevice({
  time = TEST_TIMESTAMP,
  timeZone = 'Europe/Paris',
  hasPremium = false,
  settings = {},
  isFirstLaunch = false,
  switchNames = [],
}: TestDeviceOptions = {}) {
  const executor = await openTestExecutor();
  const switches: DevSwitches = new Set();
  const clock = { time, timeZone };
  const services = createTestServices(executor, switches, clock);

  await updateAppState(executor, 'settings', settings);
  await updateAppState(executor, 'installation', { welcomeCompleted: !isFirstLaunch });
  if (hasPremium) {
    const status = await services.billingService.purchase('monthly');
    await updateAppState(executor, 'entitlement', { ...status, checkedAt: time });
  }
  switchNames.forEach((switchName) => switches.add(switchName));
  return { executor, switches, clock, services };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/**
 * Makes the random source return `sample` on every call. A draw then takes the remaining rune at
 * that index, reversed when `sample` is odd.
 */
export function setRandomSample({ services }: TestDevice, sample: number) {
  services.randomSource.getRandomUint32.mockReturnValue(sample);
}
