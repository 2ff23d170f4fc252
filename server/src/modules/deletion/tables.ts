import type { DeletionRequest } from '@gig/core/deletion/schemas';
import type { JsonText } from '../../platform/db/columns.ts';

/**
 * Beginning an erasure clears both of its request's ids. The request becomes `done` once the erasure has ended and the
 * database's files have been scrubbed.
 */
export type DeletionRequestRow = Omit<DeletionRequest, 'dueAt'>;

/** An erasure that has begun and not ended: of one member's traces, or with no member, of the whole organisation. */
export interface ErasureRow {
  id: string;
  requestId: string;
  orgId: string;
  memberId: string | null;
  /** The address and name that are still to be taken out of other people's text. */
  phrases: JsonText;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    deletionRequests: DeletionRequestRow;
    erasures: ErasureRow;
  }
}
