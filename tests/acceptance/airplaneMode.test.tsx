import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { STONE_REVEAL_DURATION_MS } from '@/theme/metrics';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  selectTab,
} from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

async function launchOffline(path) {
  const device = await createTestDevice();
  device.switches.add('billingOffline');
  // The sample 0 draws Fehu upright.
  device.services.randomSource.getRandomUint32.mockReturnValue(0);
  await launchApp(device, path);
}

async function castSingleStone() {
  await pressButton(/^Single stone/);
  await pressButton('Continue without a question');
  await pressButton(/^Digital draw/);
  await pressButton('Draw the first stone');
  await advanceTime(STONE_REVEAL_DURATION_MS);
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
