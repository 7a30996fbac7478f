import { useSyncExternalStore } from 'react';

import type { Timestamp } from '@api/types.gen';
import { getServerTime } from '@/api/server-time';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** A `Timestamp` comes from the server's clock, and a number from the phone's `Date.now()`. */
type Deadline = Timestamp | number;

function getRemainingMs(deadline: Deadline): number {
  return typeof deadline === 'number'
    ? deadline - Date.now()
    : Date.parse(deadline) - getServerTime();
}

/** Counts down to `deadline`, re-rendering each second. It is 0 after it, or with no deadline. */
export function useRemainingSeconds(deadline: Deadline | null | undefined): number {
  return useSyncExternalStore(deadline ? subscribeToTicks : subscribeToNothing, () =>
    deadline ? Math.max(0, Math.ceil(getRemainingMs(deadline) / 1000)) : 0,
  );
}

/** Re-renders only when `deadline` passes. */
export function useHasPassed(deadline: Timestamp | undefined): boolean {
  return useSyncExternalStore(
    deadline ? subscribeToTicks : subscribeToNothing,
    () => deadline !== undefined && getRemainingMs(deadline) <= 0,
  );
}

/** Counts the whole minutes since `instant`, re-rendering at each. */
export function useElapsedMinutes(instant: Timestamp): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.floor(-getRemainingMs(instant) / 60_000)),
  );
}
