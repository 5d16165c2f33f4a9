import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { DependencyProvider, type Dependencies } from '@/features/startup';

// `StartupGate` hides the splash screen. The promise only reports whether it was still visible.
void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot(dependencies: Dependencies): ReactNode {
  return (
    <DependencyProvider {...dependencies}>
      <ExpoRoot context={routeContext} />
    </DependencyProvider>
  );
}
