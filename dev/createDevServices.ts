import { updateAppState } from '@/db/appStateRepository';
import { replaceJournalData } from '@/db/backupImport';
import { initializeDatabase } from '@/db/database';
import type { LocalDate } from '@/domain/localDate';
import type { Clock, Services } from '@/services/services';
import type { SqlConnection } from '@/services/sqlConnection';
import { readClock } from '@/state/clockState';

import { openFaultyConnection } from './databaseFaults';
import type { DevEnvironment } from './devEnvironment';
import type { DevOptions, JournalSource } from './devOptions';
import { createFakeBilling } from './fakeBilling';
import { generateJournal } from './sampleData/generateJournal';
import { buildSampleJournal } from './sampleData/sampleJournal';
import { createSeededUint32Generator } from './sampleData/seededRandom';

async function loadJournal(
  connection: SqlConnection,
  source: JournalSource,
  today: LocalDate,
): Promise<void> {
  const journal =
    source.kind === 'sample'
      ? buildSampleJournal({ language: source.language, today })
      : generateJournal({ readingCount: source.readingCount, seed: 1, today });
  const database = await initializeDatabase(connection);
  await database.runTransaction(async (executor) => {
    await replaceJournalData(executor, journal, today);
    await updateAppState(executor, 'installation', { welcomeCompleted: true });
  });
}

/** Adds the fake store and the dev controls to the services of `environment`. */
export function createDevServices(environment: DevEnvironment, options: DevOptions): Services {
  const { platformServices, purchaseStorage } = environment;
  const { switches, randomSeed } = options;
  const clock: Clock = {
    ...platformServices.clock,
    getCurrentTime: () => new Date(Date.now() + options.clockOffsetMs),
  };
  const getRandomUint32 =
    randomSeed === null
      ? platformServices.randomSource.getRandomUint32
      : createSeededUint32Generator(randomSeed);

  async function openLoadedConnection(): Promise<SqlConnection> {
    const connection = await platformServices.openDatabase();
    if (options.journalToLoad !== null)
      await loadJournal(connection, options.journalToLoad, readClock(clock).today);
    options.journalToLoad = null;
    return connection;
  }

  return {
    ...platformServices,
    clock,
    randomSource: { ...platformServices.randomSource, getRandomUint32 },
    billingService: createFakeBilling({ clock, switches, storage: purchaseStorage }),
    openDatabase: () => openFaultyConnection(openLoadedConnection, switches),
  };
}
