import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';

function renderScreen(props = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <Screen {...props}>
        <Text>Content</Text>
      </Screen>
    </SafeAreaInsetsContext>,
  );
}

function setFooterHeight(height) {
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height } } });
}

function getCaretClearance() {
  return screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset;
}

describe('the caret clearance of Screen', () => {
  it('is 96 points', () => {
    renderScreen();

    expect(getCaretClearance()).toBe(96);
  });

  it('includes the height of a footer that avoids the keyboard', () => {
    renderScreen({ footer: <Text>Footer</Text>, footerAvoidsKeyboard: true });

    setFooterHeight(52);

    expect(getCaretClearance()).toBe(148);
  });

  it('excludes the height of a footer that the keyboard covers', () => {
    renderScreen({ footer: <Text>Footer</Text> });

    setFooterHeight(52);

    expect(getCaretClearance()).toBe(96);
  });
});
