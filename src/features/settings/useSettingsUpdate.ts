import type { Settings } from '@/domain/settings';
import { commitAppState } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const runtime = useRuntime();
  const updateSettings = useRetryableAction((changes: Partial<Settings>) =>
    commitAppState(runtime, 'settings', changes),
  );
  return updateSettings.run;
}
