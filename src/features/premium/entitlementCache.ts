import { applyBillingStatus, type BillingStatus } from '@/domain/entitlement';
import type { AppRuntime } from '@/state/appRuntime';
import { commitAppState } from '@/state/databaseWrites';

/** The only `getStatus` request whose response may be cached. Any other one is superseded. */
const currentStatusRequests = new WeakMap<AppRuntime, Promise<BillingStatus>>();

/** Caches `status`, and supersedes a refresh that is still waiting for its response. */
export async function cacheBillingStatus(
  runtime: AppRuntime,
  status: BillingStatus,
): Promise<void> {
  currentStatusRequests.delete(runtime);
  const entitlement = applyBillingStatus(
    runtime.appStateStore.getState().entitlement,
    status,
    runtime.services.clock.getCurrentTime().toISOString(),
  );
  try {
    await commitAppState(runtime, 'entitlement', entitlement);
  } catch {
    // A failed write must not withhold a paid purchase. The next refresh repeats the write.
    runtime.appStateStore.setState({ entitlement });
  }
}

/** Caches the store's current status. It never rejects. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<void> {
  const request = runtime.services.billingService.getStatus();
  currentStatusRequests.set(runtime, request);
  // A rejection is expected while offline. The cached entitlement then stays in effect.
  const status = await request.catch(() => null);
  if (status !== null && currentStatusRequests.get(runtime) === request) {
    await cacheBillingStatus(runtime, status);
  }
}
