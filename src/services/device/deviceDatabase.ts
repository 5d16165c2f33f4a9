import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

/** Part of the stored format: with another name, an installed app would open an empty database. */
const DATABASE_FILE_NAME = 'kylver.db';

/** Opens the file in expo-sqlite's default directory, which `plugins/` excludes from cloud backups. */
export function openDeviceDatabase(): Promise<SqlConnection> {
  // Android remounts the app when the font size changes. A shared native connection would then be
  // closed as soon as the JavaScript object of the first mount is garbage-collected.
  return openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
}
