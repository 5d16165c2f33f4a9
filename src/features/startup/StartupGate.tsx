import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ICON_FONT_ASSETS } from '@/components/Icon';
import { UnsupportedSchemaVersionError } from '@/db/database';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { AppRuntime } from '@/state/appRuntime';
import { RuntimeContext } from '@/state/runtimeContext';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';
import { useStartup } from './useStartup';

type Props = {
  children: ReactNode;
};

/** Keeps the splash screen up until the fonts, the database and the settings are ready. */
export function StartupGate({ children }: Props): ReactNode {
  const startup = useStartup();
  // When a font fails to load, the app still starts, in the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isLoading = startup.kind === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.kind === 'failed') {
    const cause =
      startup.error instanceof UnsupportedSchemaVersionError ? 'newerDatabase' : 'database';
    return (
      <AppearanceProvider settings={DEFAULT_SETTINGS}>
        <FailureScreen cause={cause} onRetry={startup.retry} />
      </AppearanceProvider>
    );
  }
  return <RuntimeProvider runtime={startup.runtime}>{children}</RuntimeProvider>;
}

function RuntimeProvider({ runtime, children }: Props & { runtime: AppRuntime }): ReactNode {
  const settings = useStore(runtime.appStateStore, (state) => state.settings);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppearanceProvider settings={settings}>{children}</AppearanceProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
