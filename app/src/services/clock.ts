import type { Day } from '@gig/core/days';
import { dayIn, type Instant } from '@gig/core/zone';
import { useEffect, useState } from 'react';
import { useMembership } from '../stores/session';

export function now(): Instant {
  return new Date().toISOString();
}

/** The time, for what is drawn. A press should call `now`, as this lags by up to `everyMs`. */
export function useNow(everyMs = 15_000): Instant {
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setInstant(now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return instant;
}

export function useZone(): string {
  return useMembership().organisation.timeZone;
}

export function useToday(): Day {
  return dayIn(useNow(), useZone());
}
