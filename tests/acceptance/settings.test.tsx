import { screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { launchOnNewDevice, pressControl } from '@tests/support/testApp';

describe('Settings', () => {
  it.each([
    ['Reversed runes', { reversalsEnabled: false, hapticsEnabled: true }],
    ['Haptics', { reversalsEnabled: true, hapticsEnabled: false }],
  ])('stores the switch "%s"', async (name, expectedSettings) => {
    const device = await launchOnNewDevice('/settings');

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(await getAppState(device.executor, 'settings')).toMatchObject(expectedSettings);
  });

  it('keeps the stored value and reports a failed write', async () => {
    const device = await launchOnNewDevice('/settings');
    device.switches.add('writeFailure');

    await pressControl('switch', 'Haptics');

    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/^That could not be saved/);
  });
});
