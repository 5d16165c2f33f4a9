import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/state/runtimeContext';
import { dismissSnackbar } from '@/state/snackbar';

import { AppText } from '../AppText';
import { EnterTransition } from '../EnterTransition';
import { IconButton } from '../IconButton';
import { CONTENT_COLUMN_CLASS } from '../screen/ScreenFrame';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

const AUTO_DISMISS_DELAY_MS = 4000;

/** Clears the tab bar, and the main button of a screen without one. */
const BOTTOM_OFFSET = 82;

const styles = StyleSheet.create({ container: { position: 'absolute', left: 0, right: 0 } });

export function SnackbarHost(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const { snackbar } = useStore(runtime.snackbarStore);

  useAnnouncement(snackbar?.message ?? null);
  useEffect(() => {
    if (snackbar === null || snackbar.action !== undefined) return undefined;
    const timer = setTimeout(() => dismissSnackbar(runtime), AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, snackbar]);

  useEffect(() => {
    if (runtime.snackbarStore.getState().snackbar?.isDismissedOnNavigation)
      dismissSnackbar(runtime);
  }, [runtime, pathname]);

  if (snackbar === null) return null;
  const { message, action } = snackbar;

  function runAction(): void {
    dismissSnackbar(runtime);
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <EnterTransition slideDistance={12}>
        <View className={CONTENT_COLUMN_CLASS}>
          <View className="min-h-[58px] flex-row items-center rounded-card border border-heroAccent bg-hero pl-4 pr-1">
            <AppText role="alert" color="onHero" className="flex-1 py-3">
              {message}
            </AppText>
            {action !== undefined && (
              <Touchable
                label={action.label}
                onPress={runAction}
                className="min-h-11 min-w-11 justify-center pl-3 pr-1"
              >
                <AppText variant="bodyStrong" color="heroAccent">
                  {action.label}
                </AppText>
              </Touchable>
            )}
            <IconButton
              icon="close"
              iconSize={20}
              color="onHeroMuted"
              label={t('common.dismiss')}
              onPress={() => dismissSnackbar(runtime)}
            />
          </View>
        </View>
      </EnterTransition>
    </KeyboardStickyView>
  );
}
