import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from './runtimeContext';
import { dismissSnackbar, showSnackbar } from './snackbar';

export type RetryableAction<Arguments extends unknown[]> = {
  /** Ignores calls while the action is pending, so a double tap runs it once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
};

/**
 * Wraps a user action. When `action` rejects, a snackbar shows `errorMessage` (by default, that
 * saving failed) with a Retry button that calls `action` with the same arguments.
 */
export function useRetryableAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  errorMessage?: string,
): RetryableAction<Arguments> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isPending, setIsPending] = useState(false);
  // `isPending` changes only on the next render, which two quick taps can precede.
  const isLockedRef = useRef(false);

  function run(...args: Arguments): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsPending(true);
    dismissSnackbar(runtime);

    action(...args)
      .catch(() => {
        showSnackbar(runtime, {
          message: errorMessage ?? t('common.saveFailed'),
          action: { label: t('common.retry'), onPress: () => run(...args) },
          isDismissedOnNavigation: true,
        });
      })
      .finally(() => {
        isLockedRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
