import { invalidField } from '@gig/core/errors';
import { formatInviteCode } from '@gig/core/people/invites';
import { INVITE_DAYS, type Invite } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import type { FastifyBaseLogger } from 'fastify';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import { linkBase, sendMail } from '../../platform/mail.ts';
import { isMailDue, nextTryAt, outboxJob, tryMailing } from '../../platform/outbox.ts';
import type { Services } from '../../platform/services.ts';
import { countAttempt } from '../accounts/index.ts';
import { revokeInvitesFor } from '../people/index.ts';
import { readInvitable } from './invitable.ts';
import { inviteFor, openInvites } from './invites.ts';

/** An open invite keeps its code, so that an earlier mail still works. */
export async function mailInvites(writing: Writing, memberIds: readonly string[]): Promise<Invite[]> {
  const { db, caller, now, announce } = writing;
  const orgId = caller.organisation.id;
  const people = await readInvitable(writing, memberIds, 'memberIds');
  const unaddressed = people.find(({ email }) => !email);
  if (unaddressed)
    throw invalidField('memberIds', peopleServerMessages.hasNoAddress({ name: unaddressed.displayName }));
  const open = await openInvites(db, now)
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .execute();
  const codeOf = new Map(open.map(({ memberId, id, code }) => [memberId, { id, code }]));
  const invites = people.map((person) => ({ ...inviteFor(writing, person), ...codeOf.get(person.id) }));
  await revokeInvitesFor(db, orgId, memberIds);
  await db
    .insertInto('invites')
    .values(invites.map((invite) => ({ ...invite, mailAt: now })))
    .execute();
  announce({ ...orgChanged(orgId), audience: { memberIds: [], overseersOf: [null] } });
  return invites;
}

function listWaiting({ store, now }: Services): Promise<Pick<Invite, 'id' | 'orgId'>[]> {
  return store.db.selectFrom('invites').select(['id', 'orgId']).where(isMailDue(now())).execute();
}

async function deliver(services: Services, id: string): Promise<void> {
  const { store, settings, now } = services;
  const invite = await store.db
    .selectFrom('invites')
    .innerJoin('members', 'members.id', 'invites.memberId')
    .innerJoin('members as maker', 'maker.id', 'invites.createdBy')
    .innerJoin('organisations', 'organisations.id', 'invites.orgId')
    .select(['code', 'members.email', 'members.displayName', 'organisations.name', 'plan'])
    .select('maker.userId as makerId')
    .where('invites.id', '=', id)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!invite?.email || !settings.smtpUrl) return;
  const { code, email, displayName, name, plan, makerId } = invite;
  // Anybody can found a free organisation, and must not be able to mail the world through it.
  await countAttempt(services, {
    inviteMailsToAccount: email,
    ...(plan === 'free' && { inviteMailsFromFreeAccount: makerId ?? '' }),
  });
  // Plain text alone, so that nothing that people typed can become markup.
  await sendMail(settings, {
    to: email,
    subject: peopleServerMessages.inviteSubject({ organisation: name }).message,
    text: peopleServerMessages.inviteMail({
      name: displayName,
      organisation: name,
      link: `${linkBase(settings)}/join?code=${code}`,
      code: formatInviteCode(code),
      days: INVITE_DAYS,
    }).message,
  });
}

async function mailInvite(
  services: Services,
  log: FastifyBaseLogger,
  { id, orgId }: Pick<Invite, 'id' | 'orgId'>,
): Promise<void> {
  const { store, now } = services;
  const isClaimed = await store.write({ orgId }, ({ db }) =>
    db
      .updateTable('invites')
      .set({ mailAt: nextTryAt(now()) })
      .where('id', '=', id)
      .where(isMailDue(now()))
      .returning('id')
      .executeTakeFirst(),
  );
  if (!isClaimed || !(await tryMailing(log, () => deliver(services, id)))) return;
  await store.write({ orgId }, ({ db }) =>
    db.updateTable('invites').set({ mailAt: null }).where('id', '=', id).execute(),
  );
}

export const inviteMailJob = outboxJob(listWaiting, mailInvite, 'Invites were not mailed');
