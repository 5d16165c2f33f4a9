import type { SqlConnection } from '@/services/sqlConnection';

import { simulateLatency, type DevSwitches, type DevSwitchName } from './devSwitches';

/** Opens a connection whose statements fail or stall while the database switches are on. */
export async function openFaultyConnection(
  openConnection: () => Promise<SqlConnection>,
  switches: DevSwitches,
): Promise<SqlConnection> {
  function throwIfOn(switchName: DevSwitchName): void {
    if (switches.has(switchName)) throw new Error(`dev switch "${switchName}" is on`);
  }

  async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    if (switches.has('slowReads')) await simulateLatency();
    throwIfOn('readFailure');
    return read();
  }

  throwIfOn('openFailure');
  const connection = await openConnection();
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: async (sql, parameters) => {
      throwIfOn('writeFailure');
      return connection.runAsync(sql, parameters);
    },
    getAllAsync: (sql, parameters) => runRead(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => runRead(() => connection.getFirstAsync(sql, parameters)),
    closeAsync: () => connection.closeAsync(),
  };
}
