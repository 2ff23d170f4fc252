import type { Fix } from '@gig/core/attendance/schemas';

export const FIX_TIME_LIMIT_MS = 20_000;

/** `insecure` is a browser's refusal to locate a page that did not come over HTTPS. */
export type LocationProblem = 'denied' | 'off' | 'noFix' | 'insecure';

export type LocationResult = { fix: Fix; isApproximate: boolean } | { problem: LocationProblem };

/** What `location.ts` and its web twin both provide. */
export interface Locator {
  /** One fresh position. It asks for permission if that was never answered, and it never rejects. */
  read(): Promise<LocationResult>;
  /** Null where an app cannot open them. */
  openSettings: ((problem: LocationProblem | 'approximate') => Promise<void>) | null;
}

export function giveUpAfter(ms: number, reading: Promise<LocationResult>): Promise<LocationResult> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve({ problem: 'noFix' });
    const timer = setTimeout(giveUp, ms);
    void reading.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}
