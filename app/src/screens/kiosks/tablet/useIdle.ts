import { useEffect, useEffectEvent } from 'react';

/** How long somebody may do nothing before the kiosk goes back to the names, so that the next person starts afresh. */
export const IDLE_MS = 15_000;

/** Calls `onIdle` once `activity` has stayed the same for `ms`. With no `ms` it waits for ever. */
export function useIdle(ms: number | null, activity: unknown, onIdle: () => void): void {
  const giveUp = useEffectEvent(onIdle);
  useEffect(() => {
    if (ms === null) return undefined;
    const timer = setTimeout(giveUp, ms);
    return () => clearTimeout(timer);
  }, [ms, activity]);
}
