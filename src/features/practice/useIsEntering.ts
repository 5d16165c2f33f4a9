import { useEffect, useState } from 'react';

import { ENTER_DURATION_MS } from '@/theme/metrics';

/** Returns true for the first `ENTER_DURATION_MS` after the component mounts. */
export function useIsEntering(): boolean {
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ENTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isEntering;
}
