import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/entitlement';
import type { LocalDate } from '@/domain/localDate';
import type { Reading } from '@/domain/reading';
import type { InstallationState, Settings } from '@/domain/settings';

import type { ClockState } from './clockState';
import { useRuntime } from './runtimeContext';

export function useSettings(): Settings {
  return useStore(useRuntime().appStateStore, (state) => state.settings);
}

export function useInstallationState(): InstallationState {
  return useStore(useRuntime().appStateStore, (state) => state.installation);
}

export function useEntitlement(): Entitlement {
  return useStore(useRuntime().appStateStore, (state) => state.entitlement);
}

export function useDraft(): Reading | null {
  return useStore(useRuntime().castStore, (state) => state.draft);
}

/** Re-renders each minute and on each return to the foreground. */
export function useClockState(): ClockState {
  return useStore(useRuntime().clockStore);
}

/** Re-renders when the local date changes. */
export function useToday(): LocalDate {
  return useStore(useRuntime().clockStore, (state) => state.today);
}
