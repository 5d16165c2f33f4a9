import { useEffect, useState } from 'react';

import { goBack } from '../navigation';

type GuardedExit = {
  /** The screen must unmount its `LeaveGuard` when this is true. */
  isExiting: boolean;
  exitScreen: () => void;
};

/** Goes back after the next render, so that a `LeaveGuard` that unmounts in it does not ask. */
export function useGuardedExit(): GuardedExit {
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting) goBack();
  }, [isExiting]);

  return { isExiting, exitScreen: () => setIsExiting(true) };
}
