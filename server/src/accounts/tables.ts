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
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
}
