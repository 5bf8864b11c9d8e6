import type { Network } from '@/services/types';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(initialIsOnline = true): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentIsOnline = initialIsOnline;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (isOnline) => {
      currentIsOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
