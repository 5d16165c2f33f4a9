import { act, screen, within } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';

import { launchApp, launchOnNewDevice, pressControl } from '@tests/support/testApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));

const ENGLISH_LOCALES = [{ languageCode: 'en', regionCode: 'GB' }];
const FRENCH_LOCALES = [{ languageCode: 'fr', regionCode: 'CA' }];

const useSystemSettings = create(() => ({ locales: ENGLISH_LOCALES, colorScheme: 'light' }));

function useSystemLocales() {
  return useSystemSettings().locales;
}

function useSystemColorScheme() {
  return useSystemSettings().colorScheme;
}

function changeSystemSettings(changes) {
  return act(async () => useSystemSettings.setState(changes));
}

/** Class names have no effect in Jest. The status bar has light content on the dark theme. */
function isDarkThemeApplied() {
  return screen.UNSAFE_getByType(StatusBar).props.style === 'light';
}

function launchSettings(settings = {}) {
  return launchOnNewDevice('/settings', { settings });
}

beforeEach(() => {
  useSystemSettings.setState(useSystemSettings.getInitialState());
  jest.mocked(useLocales).mockImplementation(useSystemLocales);
  jest.mocked(useColorScheme).mockImplementation(useSystemColorScheme);
});

describe('the language', () => {
  it('applies at once', async () => {
    await launchSettings();

    await pressControl('radio', 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('follows the system while the app runs', async () => {
    await launchSettings({ language: 'system' });

    await changeSystemSettings({ locales: FRENCH_LOCALES });

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('ignores the system once it is chosen', async () => {
    await launchSettings({ language: 'en' });

    await changeSystemSettings({ locales: FRENCH_LOCALES });

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('applies at once', async () => {
    await launchSettings();

    await pressControl('radio', 'Dark');

    expect(isDarkThemeApplied()).toBe(true);
  });

  it('follows the system while the app runs', async () => {
    await launchSettings({ theme: 'system' });

    await changeSystemSettings({ colorScheme: 'dark' });

    expect(isDarkThemeApplied()).toBe(true);
  });

  it('ignores the system once it is chosen', async () => {
    await launchSettings({ theme: 'light' });

    await changeSystemSettings({ colorScheme: 'dark' });

    expect(isDarkThemeApplied()).toBe(false);
  });

  it('is kept after a restart', async () => {
    const device = await launchSettings();
    await pressControl('radio', 'Dark');

    await launchApp(device, '/settings');

    expect(
      within(screen.getByLabelText('Theme')).getByRole('radio', { checked: true }),
    ).toHaveTextContent('Dark');
  });
});
