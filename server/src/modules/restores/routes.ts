import { setImmediate as nextTurn } from 'node:timers/promises';
import { notFound } from '@gig/core/errors';
import { findLostWrites } from '@gig/core/restores/lostWrites';
import type { Api } from '../../platform/http/api.ts';
import { holdsWrite } from '../../platform/http/idempotency.ts';

/** SQLite works on this thread, so punches get their turn after this many. */
const NAMES_PER_TURN = 25;

export function serveLostWrites(api: Api): void {
  const { db } = api.services.store;
  // Open to somebody who was deactivated too, so that their phone can show what their manager must enter.
  api.signedIn(findLostWrites, async ({ session }, { body: { memberId, names } }) => {
    const member = await db
      .selectFrom('members')
      .select(['id', 'orgId', 'userId'])
      .where('id', '=', memberId)
      .executeTakeFirst();
    if (!member) return { lost: [], isMemberLost: true };
    if (member.userId !== session.userId) throw notFound();
    const lost: number[] = [];
    for (const [place, name] of names.entries()) {
      if (!(await holdsWrite(db, member, name))) lost.push(place);
      if (place % NAMES_PER_TURN === NAMES_PER_TURN - 1) await nextTurn();
    }
    return { lost, isMemberLost: false };
  });
}
