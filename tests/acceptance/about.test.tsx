import { screen } from '@testing-library/react-native';

import { launchOnNewDevice, pressButton } from '@tests/support/testApp';

import { version } from '../../package.json';

describe('About', () => {
  it('shows the version of package.json', async () => {
    await launchOnNewDevice('/about');

    expect(screen.getByText(`Rune journal · Version ${version}`)).toBeOnTheScreen();
  });

  it.each([
    ['the disclaimer', /^Kylver predicts nothing/],
    ['the privacy text', /^Your questions and your journal stay on this phone/],
    ['the authorship of the texts', /written in advance by a language model/],
  ])('shows %s', async (_topic, text) => {
    await launchOnNewDevice('/about');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('leads to the copyright lines and the text of the font licence', async () => {
    await launchOnNewDevice('/about');

    await pressButton(/^Licences/);
    await pressButton('Read the licence, SIL Open Font License 1.1');

    expect(screen.getByText(/^Copyright 2011 The Lora Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText('PERMISSION & CONDITIONS')).toBeOnTheScreen();
  });
});
