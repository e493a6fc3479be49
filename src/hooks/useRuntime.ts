import { createContext, useContext } from 'react';
import type { AppDependencies } from '../platform/dependencies';
import type { AppRuntime } from '../services/runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}
