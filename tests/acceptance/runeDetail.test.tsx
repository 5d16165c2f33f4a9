import { screen } from '@testing-library/react-native';

import { buildStones } from '@tests/support/builders';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('Rune Detail', () => {
  it.each(['Historical context', 'Modern reflection', 'Reversed', 'My meaning', 'Exercises'])(
    'has a "%s" section',
    async (name) => {
      await launchApp(device, '/runes/fehu');

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('says when a rune is not read reversed', async () => {
    await launchApp(device, '/runes/isa');

    expect(screen.getByText('By convention, Isa is not read reversed.')).toBeOnTheScreen();
  });

  it('shows the recorded names on request', async () => {
    await launchApp(device, '/runes/fehu');

    await pressButton('Recorded names and rune poems');

    expect(screen.getByText('feoh')).toBeOnTheScreen();
  });

  it.each([
    ['Next rune: Thurisaz', 'Thurisaz'],
    ['Previous rune: Fehu', 'Fehu'],
  ])('follows "%s"', async (buttonName, name) => {
    await launchApp(device, '/runes/uruz');

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('the user’s own meaning', () => {
  it('shows in a reading with that rune', async () => {
    const { id } = await insertReading(device.executor, {
      spreadId: 'single',
      stones: buildStones('fehu'),
    });
    await launchApp(device, `/readings/${id}`);
    await pressControl('link', 'Position 1, Focus, Fehu');

    await enterText('My meaning', 'Enough to share');
    await pressButton('Back');

    expect(screen.getByText('Enough to share')).toBeOnTheScreen();
  });

  it('does not carry over to the next rune', async () => {
    await launchApp(device, '/runes/fehu');
    await enterText('My meaning', 'Enough to share');

    await pressButton('Next rune: Uruz');

    expect(screen.getByLabelText('My meaning')).toHaveDisplayValue('');
  });

  it('is still there after a visit to the next rune', async () => {
    await launchApp(device, '/runes/fehu');
    await enterText('My meaning', 'Enough to share');

    await pressButton('Next rune: Uruz');
    await pressButton('Previous rune: Fehu');

    expect(screen.getByLabelText('My meaning')).toHaveDisplayValue('Enough to share');
  });
});
