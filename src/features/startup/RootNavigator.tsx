import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useTemporaryFileCleanup } from '@/features/backup';
import { useEntitlementRefresh } from '@/features/premium';
import { useReminderSync } from '@/features/reminders';
import { useInstallationState } from '@/state/storeHooks';

import { RenderErrorBoundary } from './RenderErrorBoundary';
import { useRuntimeLifecycle } from './useRuntimeLifecycle';
import { WelcomeScreen } from './WelcomeScreen';

// These screens slide up as cards. A native modal would cover the snackbar on iOS.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootNavigator(): ReactNode {
  const { welcomeCompleted } = useInstallationState();
  useRuntimeLifecycle();
  useEntitlementRefresh();
  useReminderSync();
  useTemporaryFileCleanup();

  if (!welcomeCompleted) return <WelcomeScreen />;
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <RenderErrorBoundary header={<ScreenHeader />}>{children}</RenderErrorBoundary>
      )}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="casting" options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="review/session" options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="plans" options={SLIDE_UP_OPTIONS} />
    </Stack>
  );
}
