import { useStore } from 'zustand';

import { hasPremiumAccess } from '@/domain/entitlement';

import type { AppRuntime } from './appRuntime';
import { useRuntime } from './runtimeContext';
import { useEntitlement } from './storeHooks';

/** Checks access at the current instant. Every Premium action calls this before it writes. */
export function checkPremiumAccess(runtime: AppRuntime): boolean {
  const { entitlement } = runtime.appStateStore.getState();
  return hasPremiumAccess(entitlement, runtime.services.clock.getCurrentTime());
}

/** Returns the access that a screen renders its locks from. */
export function usePremiumAccess(): boolean {
  const entitlement = useEntitlement();
  return useStore(useRuntime().clockStore, ({ now }) => hasPremiumAccess(entitlement, now));
}
