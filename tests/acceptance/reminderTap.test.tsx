import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, launchApp, launchOnNewDevice, pressButton } from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

describe('a tap on the reminder', () => {
  /** Reports a tap synchronously on subscription, as the phone's scheduler does at a cold start. */
  async function launchFromTap(path, options?) {
    const device = await createTestDevice(options);
    device.services.reminderScheduler.subscribeToTaps = (listener) => {
      listener();
      return () => undefined;
    };
    await launchApp(device, path);
  }

  it.each(['/journal', '/settings'])('opens Today from %s', async (path) => {
    const { services } = await launchOnNewDevice('/more', { settings: { reminderOn: true } });
    act(() => router.navigate(path));
    await advanceTime();

    act(() => services.reminderScheduler.simulateTap());
    await advanceTime();

    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });

  it.each(['/', '/more'])('opens Today when it launches the app at %s', async (path) => {
    await launchFromTap(path);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  });

  it('waits for the end of the welcome screen', async () => {
    await launchFromTap('/', { isFirstLaunch: true });

    await pressButton('See today’s rune');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
