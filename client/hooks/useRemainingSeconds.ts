import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deadline`, re-rendering each second. It is 0 after it, or with no deadline. */
export function useRemainingSeconds(deadline: string | number | null | undefined): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    deadline ? Math.max(0, Math.ceil((new Date(deadline).getTime() - Date.now()) / 1000)) : 0,
  );
}
