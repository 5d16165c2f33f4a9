import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { getAppState, type AppStateByName } from '@/db/appStateRepository';
import { initializeDatabase, type Database } from '@/db/database';
import { findDraft } from '@/db/draftRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';
import type { Reading, Stone } from '@/domain/reading';
import type { Services } from '@/services/services';

import { createAutosaveQueue, type AutosaveQueue } from './autosaveQueue';
import { readClock, type ClockState } from './clockState';

export type CastState = {
  /** The stored `in_progress` reading. */
  draft: Reading | null;
  /** A drawn stone whose write has not succeeded. The next draw stores it instead of drawing. */
  unsavedStone: Stone | null;
};

export type Snackbar = {
  message: string;
  /** A snackbar with an action stays until the user dismisses it. */
  action?: { label: string; onPress: () => void };
  /** For an action that is valid only on the screen where it failed. */
  isDismissedOnNavigation?: boolean;
};

/** The services, database and in-memory state of one launch of the app. */
export type AppRuntime = {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  autosaveQueue: AutosaveQueue;
  appStateStore: StoreApi<AppStateByName>;
  castStore: StoreApi<CastState>;
  clockStore: StoreApi<ClockState>;
  snackbarStore: StoreApi<{ snackbar: Snackbar | null }>;
};

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A result is current until a write invalidates it. With `gcTime: 0`, a screen never opens
      // on a cached result. The default `networkMode` pauses while the device is offline.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

async function loadStoredState(
  executor: SqlExecutor,
): Promise<{ appState: AppStateByName; castState: CastState }> {
  return {
    appState: {
      settings: await getAppState(executor, 'settings'),
      installation: await getAppState(executor, 'installation'),
      entitlement: await getAppState(executor, 'entitlement'),
    },
    castState: { draft: await findDraft(executor), unsavedStone: null },
  };
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const database = await initializeDatabase(await services.openDatabase());
  try {
    const { appState, castState } = await database.runQuery(loadStoredState);
    return {
      services,
      database,
      queryClient: createQueryClient(),
      autosaveQueue: createAutosaveQueue(),
      appStateStore: createStore(() => appState),
      castStore: createStore(() => castState),
      clockStore: createStore(() => readClock(services.clock)),
      snackbarStore: createStore<{ snackbar: Snackbar | null }>(() => ({ snackbar: null })),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Rereads the stores from the database, after a write that replaced its contents. */
export async function reloadStoredState(runtime: AppRuntime): Promise<void> {
  const { appState, castState } = await runtime.database.runQuery(loadStoredState);
  runtime.appStateStore.setState(appState);
  runtime.castStore.setState(castState);
}
