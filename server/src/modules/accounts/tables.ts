import type { Instant } from '@gig/core/zone';
import type { Session } from '../../platform/http/context.ts';

declare module '../../platform/db/schema.ts' {
  interface Tables {
    users: {
      id: string;
      /** Null for an account that a card opens. That has no name either: its member's stands for it. */
      email: string | null;
      displayName: string;
      passwordHash: string | null;
      emailProvenAt: Instant | null;
      createdAt: Instant;
    };
    sessions: Session;
    signInLinks: { tokenHash: string; email: string; expiresAt: Instant };
    /** What the throttle has counted, in the database so that it holds across servers and restarts. */
    attempts: { keyHash: string; count: number; resetAt: Instant };
  }
}
