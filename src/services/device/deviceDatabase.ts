import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

/** Part of the stored format: with another name, an installed app would open an empty database. */
const DATABASE_FILE_NAME = 'kylver.db';

/** Opens the file in expo-sqlite's default directory, which `plugins/` excludes from cloud backups. */
export function openDeviceDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
