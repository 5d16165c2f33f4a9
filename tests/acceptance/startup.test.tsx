import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import * as runeCatalog from '@/content/runeCatalog';
import { launchApp, launchOnNewDevice, pressButton } from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

let device;

beforeEach(async () => {
  jest.mocked(hideSplashScreen).mockClear();
  device = await createTestDevice();
});

describe('the splash screen', () => {
  it('stays while the settings load', async () => {
    device.switches.add('slowReads');

    await launchApp(device);

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides without waiting for the store', async () => {
    device.switches.add('billingSlow');

    await launchApp(device);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('hides after a database failure', async () => {
    device.switches.add('openFailure');

    await launchApp(device);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

describe('the welcome screen', () => {
  it('shows only on the first launch', async () => {
    device = await launchOnNewDevice('/', { isFirstLaunch: true });
    await pressButton('See today’s rune');

    await launchApp(device);

    expect(screen.getByRole('button', { name: 'Open rune' })).toBeOnTheScreen();
  });
});

describe('a database that cannot be opened', () => {
  it('opens on Retry once the fault is gone', async () => {
    device.switches.add('openFailure');
    await launchApp(device);
    device.switches.delete('openFailure');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Open rune' })).toBeOnTheScreen();
  });

  it('asks for an update when it is from a newer release', async () => {
    await device.executor.execAsync('PRAGMA user_version = 99');

    await launchApp(device);

    expect(screen.getByRole('heading', { name: 'Kylver needs an update' })).toBeOnTheScreen();
  });
});

describe('an unknown route or id', () => {
  it.each([
    '/nowhere',
    '/runes/wyrd',
    '/runes/wyrd/journal',
    '/readings/deleted',
    '/readings/deleted/edit',
  ])('such as %s leads back to Today', async (path) => {
    await launchApp(device, path);

    await pressButton('Go to Today');

    expect(screen).toHavePathname('/');
  });

  it('is explained in the language of the settings', async () => {
    await launchOnNewDevice('/nowhere', { settings: { language: 'fr' } });

    expect(screen.getByRole('heading', { name: 'Cette page est introuvable' })).toBeOnTheScreen();
  });
});

describe('a screen that throws while rendering', () => {
  beforeEach(async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const getRune = jest.spyOn(runeCatalog, 'getRune').mockImplementation(() => {
      throw new Error('injected failure');
    });
    await launchOnNewDevice('/runes/fehu', { settings: { language: 'fr' } });
    getRune.mockRestore();
    logError.mockClear();
  });

  it('is explained in the language of the settings', () => {
    expect(
      screen.getByRole('heading', { name: 'Impossible d’afficher cet écran' }),
    ).toBeOnTheScreen();
  });

  it('renders again on Retry', async () => {
    await pressButton('Réessayer');

    expect(screen.getByRole('heading', { name: 'Fehu' })).toBeOnTheScreen();
  });

  it('can be left with Back', async () => {
    await pressButton('Retour');

    expect(screen).toHavePathname('/');
  });
});
