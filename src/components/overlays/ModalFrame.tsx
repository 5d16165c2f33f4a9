import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/metrics';
import { ThemeVariables } from '@/theme/ThemeVariables';

type Props = {
  /** The accessible name. */
  label: string;
  placement: 'center' | 'bottom';
  onClose: () => void;
  children: ReactNode;
};

/** A modal over a scrim. The scrim, Android's Back and VoiceOver's escape gesture close it. */
export function ModalFrame({ label, placement, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';

  // A field behind the modal can have focus, and its keyboard would cover the modal's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeVariables>
        <View
          onAccessibilityEscape={onClose}
          className={`flex-1 items-center bg-scrim ${isCentered ? 'justify-center px-6' : 'justify-end'}`}
          style={{
            paddingTop: insets.top + GUTTER,
            paddingBottom: isCentered ? insets.bottom + GUTTER : 0,
          }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          {children}
        </View>
      </ThemeVariables>
    </Modal>
  );
}
