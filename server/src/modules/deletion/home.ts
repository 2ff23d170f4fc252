import { deletionDueAt } from '@gig/core/deletion/schemas';
import type { Instant } from '@gig/core/zone';
import type { Reading } from '../../platform/http/context.ts';

export async function readDeletionDue({ db, caller }: Reading): Promise<Instant | undefined> {
  const request = await db
    .selectFrom('deletionRequests')
    .select('requestedAt')
    .where('orgId', '=', caller.organisation.id)
    .executeTakeFirst();
  return request && deletionDueAt(request.requestedAt);
}
