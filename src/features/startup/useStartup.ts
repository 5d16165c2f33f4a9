import { useEffect, useState } from 'react';

import { createAppRuntime, type AppRuntime } from '@/state/appRuntime';
import { useServices } from '@/state/runtimeContext';

export type Startup =
  | { kind: 'loading' }
  | { kind: 'ready'; runtime: AppRuntime }
  | { kind: 'failed'; error: unknown; retry: () => void };

/** Opens the database and loads the stored state. */
export function useStartup(): Startup {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ kind: 'loading' });

  useEffect(() => {
    let isStarting = false;

    async function startRuntime(): Promise<void> {
      // A double tap on Retry must not open a second connection.
      if (isStarting) return;
      isStarting = true;
      try {
        setStartup({ kind: 'ready', runtime: await createAppRuntime(services) });
      } catch (error) {
        isStarting = false;
        setStartup({ kind: 'failed', error, retry: () => void startRuntime() });
      }
    }

    void startRuntime();
  }, [services]);

  return startup;
}
