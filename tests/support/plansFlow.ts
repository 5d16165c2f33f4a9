import type { DevSwitchName } from '@dev/devSwitches';

import { launchOnNewDevice, pressButton } from './testApp';

export const FREE_STATUS_TEXT = 'You are on the free plan';

export function openPlans(...switchNames: DevSwitchName[]) {
  return launchOnNewDevice('/plans', { switchNames });
}

export async function openPlansFromLockedSpread() {
  const device = await launchOnNewDevice('/cast');
  await pressButton(/^The cross/);
  return device;
}
