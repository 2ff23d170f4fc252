import type { DeletionRequest } from '@gig/core/deletion/schemas';

/**
 * Carrying a request out clears both of its ids. It becomes `done` after that, once the database's files have been
 * scrubbed as well.
 */
export type DeletionRequestRow = Omit<DeletionRequest, 'dueAt'>;

export interface DeletionTables {
  deletionRequests: DeletionRequestRow;
}
