import { enterText, launchApp, pressButton, selectTab } from './testApp';
import { createTestDevice } from './testDevice';

/**
 * Types the daily note "A long day" with `writeFailure` on, so that its save stays pending, then
 * opens the row of the More tab named `rowName`. The switch stays on.
 */
export async function launchWithPendingSave(rowName: RegExp) {
  const device = await createTestDevice();
  await launchApp(device);
  device.switches.add('writeFailure');
  await enterText('Note on the day', 'A long day');
  await selectTab('More');
  await pressButton(rowName);
  return device;
}
