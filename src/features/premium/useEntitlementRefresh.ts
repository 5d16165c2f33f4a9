import { useEffect } from 'react';

import { useRuntime } from '@/state/runtimeContext';
import { useAppStateListener } from '@/state/useAppStateListener';

import { refreshEntitlement } from './entitlementCache';

/** Refreshes the cached entitlement in the background, at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();

  useEffect(() => {
    void refreshEntitlement(runtime);
  }, [runtime]);

  useAppStateListener((status) => {
    if (status === 'active') void refreshEntitlement(runtime);
  });
}
