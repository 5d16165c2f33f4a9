import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { RenderErrorBoundary } from './RenderErrorBoundary';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RenderErrorBoundary>{children}</RenderErrorBoundary>}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
