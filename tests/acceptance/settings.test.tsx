import { screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

import { version } from '../../package.json';

async function launchAt(path, options?) {
  const device = await createTestDevice(options);
  await launchApp(device, path);
  return device;
}

describe('More', () => {
  it.each([
    [/^History/, '/history'],
    [/^Insights/, '/insights'],
    [/^Tags/, '/tags'],
    [/^Comparisons/, '/comparisons'],
    [/^Review/, '/review'],
    [/^Guided practices/, '/practices'],
    [/^Plans and status/, '/plans'],
    [/^Settings/, '/settings'],
    [/^Backup/, '/backup'],
    [/^About/, '/about'],
  ])('links %s to %s', async (rowName, expectedPath) => {
    await launchAt('/more');

    await pressButton(rowName);

    expect(screen).toHavePathname(expectedPath);
    expect(screen.queryByText('This page is not here')).toBeNull();
  });

  it('shows the status of the plan', async () => {
    await launchAt('/more', { hasPremium: true });

    expect(
      screen.getByRole('button', { name: /^Plans and status, Premium until/ }),
    ).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['Reversed runes', { reversalsEnabled: false, hapticsEnabled: true }],
    ['Haptics', { reversalsEnabled: true, hapticsEnabled: false }],
  ])('stores the switch "%s"', async (name, expectedSettings) => {
    const device = await launchAt('/settings');

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(await getAppState(device.executor, 'settings')).toMatchObject(expectedSettings);
  });

  it('keeps the stored value and reports a failed write', async () => {
    const device = await launchAt('/settings');
    device.switches.add('writeFailure');

    await pressControl('switch', 'Haptics');

    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/^That could not be saved/);
  });
});

describe('About', () => {
  it('shows the version of package.json', async () => {
    await launchAt('/about');

    expect(screen.getByText(`Rune journal · Version ${version}`)).toBeOnTheScreen();
  });

  it.each([
    ['the disclaimer', /^Kylver predicts nothing/],
    ['the privacy text', /^Your questions and your journal stay on this phone/],
    ['the authorship of the texts', /written in advance by a language model/],
  ])('shows %s', async (_topic, text) => {
    await launchAt('/about');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('leads to the copyright lines and the text of the font licence', async () => {
    await launchAt('/about');

    await pressButton(/^Licences/);
    await pressButton('Read the licence, SIL Open Font License 1.1');

    expect(screen.getByText(/^Copyright 2011 The Lora Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText('PERMISSION & CONDITIONS')).toBeOnTheScreen();
  });
});
