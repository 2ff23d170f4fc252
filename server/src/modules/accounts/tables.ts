import type { Instant } from '@gig/core/zone';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    emailProvenAt: Instant | null;
    createdAt: Instant;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    expiresAt: Instant;
    /** Set on a sign-in by link, which may replace a forgotten password for a short while. */
    linkUsedAt: Instant | null;
  };
  signInLinks: { tokenHash: string; email: string; expiresAt: Instant };
  /** What the throttle has counted, in the database so that it holds across servers and restarts. */
  attempts: { keyHash: string; count: number; resetAt: Instant };
}
