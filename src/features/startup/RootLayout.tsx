import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SnackbarHost } from '@/components/overlays/SnackbarHost';

import { RenderErrorBoundary } from './RenderErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StartupGate } from './StartupGate';

/** A link opens its screen above the tabs, so that Back always has a destination. */
export const rootRouteSettings = { anchor: '(tabs)' };

export function RootLayout(): ReactNode {
  return (
    <KeyboardProvider>
      <StartupGate>
        <RenderErrorBoundary>
          <RootNavigator />
          <SnackbarHost />
        </RenderErrorBoundary>
      </StartupGate>
    </KeyboardProvider>
  );
}
