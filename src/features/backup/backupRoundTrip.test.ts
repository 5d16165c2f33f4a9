import * as fc from 'fast-check';

import { readBackup } from '@/db/backupExport';
import { importBackup } from '@/db/backupImport';
import { backupArbitrary } from '@tests/support/backupArbitrary';
import { IMPORT_OPTIONS } from '@tests/support/backupFixtures';
import { getValidBackup } from '@tests/support/backupParsing';
import { TEST_LOCAL_DATE } from '@tests/support/builders';
import { openTestExecutor } from '@tests/support/testDatabase';

import { buildBackupFile } from './backupFile';
import { parseBackupFile } from './parseBackupFile';

async function openDatabaseWith(backup) {
  const executor = await openTestExecutor();
  await importBackup(executor, backup, IMPORT_OPTIONS);
  return executor;
}

it('restores every generated journal unchanged from its exported file', async () => {
  const property = fc.asyncProperty(backupArbitrary, async (original) => {
    const source = await openDatabaseWith(original);
    const file = buildBackupFile(await readBackup(source, original.exportedAt), TEST_LOCAL_DATE);

    const parsed = getValidBackup(parseBackupFile(Buffer.from(file.text), 'Pacific/Auckland'));
    const destination = await openDatabaseWith(parsed);

    expect(await readBackup(destination, original.exportedAt)).toEqual(original);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
