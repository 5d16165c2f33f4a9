import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';

import type { AppRuntime } from './appRuntime';

export const ServicesContext = createContext<Services | null>(null);

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
