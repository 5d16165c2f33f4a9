import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { drawStones, selectCastMode } from '@tests/support/castFlow';
import { launchApp, pressButton, pressControl, selectTab } from '@tests/support/testApp';
import { createTestDevice, setRandomSample } from '@tests/support/testDevice';

async function launchOffline(path) {
  const device = await createTestDevice();
  device.switches.add('billingOffline');
  // The sample 0 draws Fehu upright.
  setRandomSample(device, 0);
  await launchApp(device, path);
}

async function castSingleStone() {
  await pressButton(/^Single stone/);
  await selectCastMode(/^Digital draw/);
  await drawStones('first');
  await pressButton('Read the stones');
}

beforeAll(() => onlineManager.setOnline(false));
afterAll(() => onlineManager.setOnline(true));

describe('in airplane mode', () => {
  it('the library opens a rune', async () => {
    await launchOffline('/library');

    await pressButton(/^Fehu/);

    expect(screen.getByText(/^This rune opens the row/)).toBeOnTheScreen();
  });

  it('a cast shows its interpretation', async () => {
    await launchOffline('/cast');

    await castSingleStone();

    expect(screen.getByText(/^At dusk the herder stands by the gate/)).toBeOnTheScreen();
  });

  it('the journal lists a new reading', async () => {
    await launchOffline('/cast');
    await castSingleStone();

    await pressButton('Save to journal');
    await pressButton('Back');
    await selectTab('Journal');

    expect(screen.getByText('1 reading')).toBeOnTheScreen();
  });

  it('switching to French shows the rune texts in French', async () => {
    await launchOffline('/settings');

    await pressControl('radio', 'Français');
    await pressButton('Retour');
    await selectTab('Bibliothèque');
    await pressButton(/^Fehu/);

    expect(screen.getByText(/bétail, richesse/)).toBeOnTheScreen();
  });
});
