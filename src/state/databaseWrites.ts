import { updateAppState, type AppStateByName, type AppStateName } from '@/db/appStateRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';
import type { WriteContext } from '@/domain/writeContext';
import { createWriteContext } from '@/services/services';

import type { AppRuntime } from './appRuntime';

export type WriteTask<Result> = (executor: SqlExecutor, context: WriteContext) => Promise<Result>;

/** Runs `task` in a transaction and marks every query stale, without refetching any. */
export async function commitWithoutRefetch<Result>(
  runtime: AppRuntime,
  task: WriteTask<Result>,
): Promise<Result> {
  const context = createWriteContext(runtime.services);
  const result = await runtime.database.runTransaction((executor) => task(executor, context));
  await runtime.queryClient.invalidateQueries({ refetchType: 'none' });
  return result;
}

export function refetchStaleQueries(runtime: AppRuntime): void {
  // The promise never rejects: a failed refetch becomes the error state of its query.
  void runtime.queryClient.refetchQueries({ type: 'active', stale: true });
}

/** Runs `task` in a transaction and refetches the queries of the mounted screens. */
export async function commitWrite<Result>(
  runtime: AppRuntime,
  task: WriteTask<Result>,
): Promise<Result> {
  const result = await commitWithoutRefetch(runtime, task);
  refetchStaleQueries(runtime);
  return result;
}

/** Stores `changes` to the settings, installation state or entitlement, then publishes them. */
export async function commitAppState<Name extends AppStateName>(
  runtime: AppRuntime,
  name: Name,
  changes: Partial<AppStateByName[Name]>,
): Promise<void> {
  const value = await runtime.database.runTransaction((executor) =>
    updateAppState(executor, name, changes),
  );
  runtime.appStateStore.setState({ [name]: value });
}
