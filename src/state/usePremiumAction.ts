import { router } from 'expo-router';

import { checkPremiumAccess } from './premiumAccess';
import { useRuntime } from './runtimeContext';
import { useRetryableAction, type RetryableAction } from './useRetryableAction';

/** A `useRetryableAction` that opens the plans instead of running `action` without Premium. */
export function usePremiumAction(action: () => Promise<void>): RetryableAction<[]> {
  const runtime = useRuntime();
  return useRetryableAction(async () => {
    if (checkPremiumAccess(runtime)) await action();
    else router.navigate('/plans');
  });
}
