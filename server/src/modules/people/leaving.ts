import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../../platform/db/store.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Ending, Modules } from '../../platform/module.ts';
import { readOrganisationRow } from '../orgs/index.ts';
import { toCaller } from './caller.ts';
import { recordEmployment } from './employment.ts';
import { cancelPlannedMove } from './moves.ts';
import { revokeCardsFor, revokeInvitesFor, revokeWaysInGivenBy } from './waysIn.ts';

/** A history needs somebody: whoever brought the change about, or failing that the person whom it concerns. */
export async function actingFor(
  { db, announce, afterCommit }: Transaction,
  member: Member,
  now: Instant,
): Promise<Writing> {
  const caller = toCaller(member, await readOrganisationRow(db, member.orgId));
  return { db, announce, afterCommit, now, madeAt: undefined, caller };
}

/** Also in modules that are off, as what is open there would return with them. */
export async function settleLeaver(
  modules: Modules,
  writing: Writing,
  person: Member,
  ending: Ending,
): Promise<void> {
  for (const { openWork } of modules) await openWork?.close(writing, person, ending, modules);
}

/** Every way of leaving ends here. Whoever calls it announces that the organisation changed. */
export async function deactivate(
  modules: Modules,
  transaction: Transaction,
  member: Member,
  now: Instant,
  actor = member,
): Promise<void> {
  if (member.status !== 'active') return;
  const writing = await actingFor(transaction, actor, now);
  const { db, caller } = writing;
  await db.updateTable('members').set({ status: 'deactivated' }).where('id', '=', member.id).execute();
  await recordEmployment(db, caller.organisation, { id: member.id, status: 'deactivated' }, now);
  await cancelPlannedMove(db, member);
  await revokeWaysInGivenBy(db, member);
  await revokeInvitesFor(db, member.orgId, [member.id]);
  await revokeCardsFor(db, member.orgId, [member.id]);
  await settleLeaver(modules, writing, member, { at: now });
}
