import { notFound } from '@gig/core/errors';
import { findLostWrites } from '@gig/core/restores/lostWrites';
import type { Api } from '../../platform/http/api.ts';
import { findLost } from '../../platform/http/idempotency.ts';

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
    return { lost: await findLost(db, member, names), isMemberLost: false };
  });
}
