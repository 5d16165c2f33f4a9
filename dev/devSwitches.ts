export const DEV_SWITCH_NAMES = [
  'billingSlow',
  'billingOffline',
  'billingRefusal',
  'billingCancellation',
  'billingExpiry',
  'billingLifetime',
  'billingNoPlans',
  'notificationsDenied',
  'openFailure',
  'readFailure',
  'writeFailure',
  'slowReads',
] as const;

export type DevSwitchName = (typeof DEV_SWITCH_NAMES)[number];

/** The switches that are on. The fakes read it on every call, so it can change while the app runs. */
export type DevSwitches = Set<DevSwitchName>;

export const SIMULATED_LATENCY_MS = 3000;

export function simulateLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SIMULATED_LATENCY_MS));
}
