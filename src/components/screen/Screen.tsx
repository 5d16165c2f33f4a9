import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/theme/metrics';

import { CONTENT_COLUMN_CLASS, ScreenFrame, useBottomInset } from './ScreenFrame';

/** The distance kept between the caret and the keyboard. It fits the status line of a field. */
const CARET_CLEARANCE = 96;

type Props = {
  header?: ReactNode;
  /** The main actions. They stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  footerAvoidsKeyboard?: boolean;
  children: ReactNode;
};

/** A scrolling screen. It owns the safe areas and keeps the caret above the keyboard. */
export function Screen({
  header,
  footer,
  footerAvoidsKeyboard = false,
  children,
}: Props): ReactNode {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE + (footerAvoidsKeyboard ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className={`grow gap-3 ${CONTENT_COLUMN_CLASS}`}
          style={{ paddingBottom: GUTTER + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView enabled={footerAvoidsKeyboard} offset={{ opened: bottomInset }}>
          <View className="bg-background pt-2" style={{ paddingBottom: bottomInset + GUTTER }}>
            <View
              className={`gap-2 ${CONTENT_COLUMN_CLASS}`}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}
