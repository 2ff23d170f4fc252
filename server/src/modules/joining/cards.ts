import { randomUUIDv7 } from 'node:crypto';
import type { SignedIn } from '@gig/core/accounts/schemas';
import { DAY_MS } from '@gig/core/days';
import { invalidField, Refusal } from '@gig/core/errors';
import type { Page, PageQuery } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { CARD_DAYS, mayIssueCard, type CardIssue, type SignInCard } from '@gig/core/people/waysIn';
import { plusMs } from '@gig/core/zone';
import { sql } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db } from '../../platform/db/schema.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { hashToken, newToken } from '../../platform/http/tokens.ts';
import type { Services } from '../../platform/services.ts';
import { endSessionsOf, insertCardAccount, readUser, startSession } from '../accounts/index.ts';
import { readMember, readVisibleMember, revokeCardsFor } from '../people/index.ts';
import { readInvitable } from './invitable.ts';

/** The old sign-in ends at once, and not when the new card is used: the phone that holds it may be lost. */
export async function issueCards(writing: Writing, memberIds: readonly string[]): Promise<SignInCard[]> {
  const { db, caller, now, announce } = writing;
  const orgId = caller.organisation.id;
  const people = await readInvitable(writing, memberIds, 'memberIds');
  if (!people.every((person) => mayIssueCard(caller, person)))
    throw invalidField('memberIds', peopleServerMessages.ownerNeedsEmail);
  await revokeCardsFor(db, orgId, memberIds);
  await endSessionsOf(
    writing,
    people.flatMap(({ userId }) => userId ?? []),
  );
  const expiresAt = plusMs(now, CARD_DAYS * DAY_MS);
  const cards = inNameOrder(people, ({ displayName }) => displayName).map(({ id, displayName }) => ({
    memberId: id,
    displayName,
    token: newToken(),
    expiresAt,
  }));
  const issue = { orgId, issuedBy: caller.member.id, issuedAt: now, expiresAt };
  await db
    .insertInto('signInCards')
    .values(
      cards.map(({ memberId, token }) => ({
        ...issue,
        id: randomUUIDv7(),
        memberId,
        tokenHash: hashToken(token),
      })),
    )
    .execute();
  announce({ ...orgChanged(orgId), audience: { memberIds: [], overseersOf: [null] } });
  return cards;
}

export async function listCards(
  reading: Reading,
  memberId: string,
  query: PageQuery,
): Promise<Page<CardIssue>> {
  const { orgId } = await readVisibleMember(reading, memberId);
  const cards = reading.db
    .selectFrom('signInCards')
    .select([
      'id',
      'issuedBy',
      'issuedAt',
      'usedAt',
      sql<string>`(select "displayName" from members where members.id = "issuedBy")`.as('issuerName'),
      sql<
        CardIssue['state']
      >`case when "usedAt" is not null then 'used' when "tokenHash" is null then 'revoked'
        when "expiresAt" <= ${reading.now} then 'expired' else 'open' end`.as('state'),
    ])
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId);
  return readPage(cards, query, { by: ['issuedAt', 'id'], direction: 'desc' });
}

export async function signInByCard({ store, now, clock }: Services, token: string): Promise<SignedIn> {
  const findCard = (db: Db): Promise<{ id: string; orgId: string; memberId: string }> =>
    db
      .selectFrom('signInCards')
      .select(['id', 'orgId', 'memberId'])
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now())
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated', peopleServerMessages.cardSpent));

  const { orgId } = await findCard(store.db);
  return store.write({ orgId }, async ({ db, announce }) => {
    const { id, memberId } = await findCard(db);
    await db
      .updateTable('signInCards')
      .set({ tokenHash: null, usedAt: now() })
      .where('id', '=', id)
      .execute();
    const userId = (await readMember(db, memberId)).userId ?? (await insertCardAccount(db, now()));
    await db.updateTable('members').set({ userId }).where('id', '=', memberId).execute();
    announce({ ...orgChanged(orgId), audience: { memberIds: [], overseersOf: [null] } });
    return { token: await startSession(db, userId, clock.latest()), user: await readUser(db, userId) };
  });
}
