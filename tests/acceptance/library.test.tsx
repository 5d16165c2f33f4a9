import { screen } from '@testing-library/react-native';

import { enterText, launchOnNewDevice, pressButton } from '@tests/support/testApp';

function listRuneTiles() {
  return screen.getAllByRole('button', { name: /^\w+, \w+$/ });
}

describe('the Library', () => {
  beforeEach(() => launchOnNewDevice('/library'));

  it('lists the 24 runes', () => {
    expect(listRuneTiles()).toHaveLength(24);
  });

  it('narrows the list to the runes that match a search', async () => {
    await enterText('Search by name or theme', 'odal');

    expect(listRuneTiles().map((tile) => tile.props.accessibilityLabel)).toEqual(['Othala, Home']);
  });

  it('offers the full list when nothing matches', async () => {
    await enterText('Search by name or theme', 'zzz');

    await pressButton('Show all runes');

    expect(listRuneTiles()).toHaveLength(24);
  });

  it('opens a page that says how the texts were written', async () => {
    await pressButton(/^About the runes/);

    expect(screen.getByText(/written by a language model/)).toBeOnTheScreen();
  });
});
