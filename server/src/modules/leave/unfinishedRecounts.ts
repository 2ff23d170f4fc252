import { MINUTE_MS } from '@gig/core/days';
import { plusMs } from '@gig/core/zone';
import type { MoreToDo } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { findCaller, listOwnerIds } from '../people/index.ts';
import { forgetRecount, recountAfterChange } from './recounting.ts';

/** No recount that is still under way takes this long. */
const ABANDONED_MS = 5 * MINUTE_MS;

/** A recount that a restart cut short is done again, for everybody, in the name of whoever began it or of an Owner. */
export async function finishRecounts({ store, now }: Services): Promise<void> {
  const abandoned = await store.db
    .selectFrom('leaveRecounts')
    .selectAll()
    .where('begunAt', '<', plusMs(now(), -ABANDONED_MS))
    .execute();
  for (const { id, orgId, actorId, fromDate } of abandoned) {
    let next: MoreToDo | void = (writing) => recountAfterChange(writing, { from: fromDate });
    while (next) {
      const part: MoreToDo = next;
      next = await store.write({ orgId }, async (transaction): ReturnType<MoreToDo> => {
        const { db } = transaction;
        const [ownerId = actorId] = await listOwnerIds(db, orgId);
        const caller = (await findCaller(db, orgId, actorId)) ?? (await findCaller(db, orgId, ownerId));
        const more = caller && (await part({ ...transaction, caller, now: now(), madeAt: undefined }));
        return more ?? forgetRecount(db, id);
      });
    }
  }
}
