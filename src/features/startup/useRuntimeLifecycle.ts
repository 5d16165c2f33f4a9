import { useEffect } from 'react';

import { MS_PER_MINUTE } from '@/domain/localDate';
import type { AppRuntime } from '@/state/appRuntime';
import { readClock } from '@/state/clockState';
import { useRuntime } from '@/state/runtimeContext';
import { useAppStateListener } from '@/state/useAppStateListener';

function refreshClock(runtime: AppRuntime): void {
  runtime.clockStore.setState(readClock(runtime.services.clock));
}

/** Keeps the clock store current, and saves typed text when the app leaves the foreground. */
export function useRuntimeLifecycle(): void {
  const runtime = useRuntime();

  // Midnight is on a minute boundary in every time zone, whatever its daylight saving rules.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleNextRefresh(): void {
      const elapsedMs = runtime.services.clock.getCurrentTime().getTime() % MS_PER_MINUTE;
      timer = setTimeout(() => {
        refreshClock(runtime);
        scheduleNextRefresh();
      }, MS_PER_MINUTE - elapsedMs);
    }

    scheduleNextRefresh();
    return () => clearTimeout(timer);
  }, [runtime]);

  useAppStateListener((status) => {
    if (status === 'active') refreshClock(runtime);
    // A failed save stays pending, and its field shows the error.
    else void runtime.autosaveQueue.flushAllSaves();
  });
}
