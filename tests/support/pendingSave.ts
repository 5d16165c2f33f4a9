import { enterText, launchOnNewDevice, pressButton, selectTab } from './testApp';

/**
 * Types the daily note "A long day" with `writeFailure` on, so that its save stays pending, then
 * opens the row of the More tab named `rowName`. The switch stays on.
 */
export async function launchWithPendingSave(rowName: RegExp) {
  const device = await launchOnNewDevice('/');
  device.switches.add('writeFailure');
  await enterText('Note on the day', 'A long day');
  await selectTab('More');
  await pressButton(rowName);
  return device;
}
