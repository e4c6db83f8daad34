import {SECOND_MS, type Timestamp} from '@child-gps-tracker/core';
import {useSyncExternalStore} from 'react';

/** Below this, a difference is more likely the network's delay than a wrong clock. */
const TRUSTED_WITHIN_MS = 5 * SECOND_MS;

let offsetMs = 0;

/** The time by the server's clock. A phone that runs slow would make old fixes look fresh. */
export const now = () => Date.now() + offsetMs;

/**
 * A heartbeat can lie in a buffer and arrive late, which would set us back.
 * So only a stream's opening, which answers a request just made, may do that.
 */
export function syncClock(serverTime: Timestamp, isOpening: boolean): void {
  const difference = Date.parse(serverTime) - Date.now();
  const offset = Math.abs(difference) < TRUSTED_WITHIN_MS ? 0 : difference;
  offsetMs = isOpening ? offset : Math.max(offsetMs, offset);
}

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach(each => each()), SECOND_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(ticker);
      ticker = undefined;
    }
  };
}

/** A value worked out from the time. The component redraws only when it changes. */
export const useTicking = <Value extends string | number | boolean | null>(
  at: (now: number) => Value,
): Value =>
  // Whole seconds, so that two readings within one render agree.
  useSyncExternalStore(subscribe, () =>
    at(Math.floor(now() / SECOND_MS) * SECOND_MS),
  );

/** The time, for a component that redraws every second. A screen out of sight stands still. */
export const useNow = (isShown = true): number =>
  useTicking(time => (isShown ? time : 0)) || now();
