import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import {
  DEFAULT_INSTALLATION_STATE,
  DEFAULT_SETTINGS,
  type InstallationState,
  type Settings,
} from '@/domain/settings';

import type { SqlExecutor } from './sqlExecutor';

export type AppStateByName = {
  settings: Settings;
  installation: InstallationState;
  entitlement: Entitlement;
};

export type AppStateName = keyof AppStateByName;

const DEFAULT_APP_STATE: AppStateByName = {
  settings: DEFAULT_SETTINGS,
  installation: DEFAULT_INSTALLATION_STATE,
  entitlement: FREE_ENTITLEMENT,
};

/** Loads the object stored under `name`. A property that was never stored has its default value. */
export async function getAppState<Name extends AppStateName>(
  executor: SqlExecutor,
  name: Name,
): Promise<AppStateByName[Name]> {
  const row = await executor.getFirstAsync<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM app_state WHERE name = ?',
    [name],
  );
  if (row === null) return DEFAULT_APP_STATE[name];
  return { ...DEFAULT_APP_STATE[name], ...JSON.parse(row.valueJson) };
}

/** Merges `changes` into the object stored under `name`, and resolves to the merged object. */
export async function updateAppState<Name extends AppStateName>(
  executor: SqlExecutor,
  name: Name,
  changes: Partial<AppStateByName[Name]>,
): Promise<AppStateByName[Name]> {
  const value = { ...(await getAppState(executor, name)), ...changes };
  await executor.runAsync(
    `INSERT INTO app_state (name, value_json) VALUES (?, ?)
     ON CONFLICT (name) DO UPDATE SET value_json = excluded.value_json`,
    [name, JSON.stringify(value)],
  );
  return value;
}
