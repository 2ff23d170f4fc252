import type { Instant } from '@gig/core/zone';

export interface DeletionRequestRow {
  id: string;
  userId: string | null;
  orgId: string | null;
  scope: 'me' | 'organisation';
  requestedAt: Instant;
  status: 'received' | 'done';
}

export interface DeletionTables {
  deletionRequests: DeletionRequestRow;
}
