import { screen } from '@testing-library/react-native';

import { buildStones } from '@tests/support/builders';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('the rune journal', () => {
  it('lists a reading with the rune’s position and orientation', async () => {
    await insertReading(device.executor, {
      question: 'What now?',
      stones: buildStones('isa', 'fehu', 'jera'),
    });
    await launchApp(device, '/runes/fehu');

    await pressButton('My readings with this rune · 1');

    expect(
      screen.getByRole('button', { name: /^What now\?, Challenge · Upright/ }),
    ).toBeOnTheScreen();
  });

  it('omits readings without the rune', async () => {
    await insertReading(device.executor, { stones: buildStones('isa', 'uruz', 'jera') });

    await launchApp(device, '/runes/fehu/journal');

    expect(screen.getByRole('heading', { name: 'Fehu has not come up yet' })).toBeOnTheScreen();
  });

  it('lists the note written under the daily rune', async () => {
    await launchApp(device);
    await enterText('Note on the day', 'A slow start');
    await pressButton('Open rune');
    await pressButton('My readings with this rune');

    await pressControl('radio', 'Daily notes');

    expect(screen.getByText('A slow start')).toBeOnTheScreen();
  });
});
