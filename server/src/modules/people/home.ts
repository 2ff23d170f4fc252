import type { SetupHome } from '@gig/core/people/home';
import { hasRole } from '@gig/core/permissions';
import { sql, type SqlBool } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { withoutBranch } from './placement.ts';
import { hasNoBranch } from './visibility.ts';

/** Nothing once the organisation is set up, or for anybody but an Owner. */
export async function readSetupHome(reading: Reading): Promise<SetupHome | undefined> {
  const { db, caller, now } = reading;
  if (!hasRole(caller, 'owner')) return undefined;
  const { id: orgId, modules } = caller.organisation;
  const found = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom('branches').select('id').where('orgId', '=', orgId)).as('branch'),
      sql<SqlBool>`${hasNoBranch(orgId)}`.as('noOpenBranch'),
      exists(
        selectFrom('members').select('id').where('orgId', '=', orgId).where('id', '!=', caller.member.id),
      ).as('colleague'),
      exists(selectFrom('invites').select('id').where('orgId', '=', orgId).where('expiresAt', '>', now)).as(
        'invite',
      ),
    ])
    .executeTakeFirstOrThrow();
  const active = withoutBranch(reading).where('status', '=', 'active');
  const unplaced = modules.branches
    ? await countOf(found.noOpenBranch ? active.where('unplaced', '=', 0) : active)
    : 0;
  const setup = {
    needsBranch: modules.branches && (!found.branch || (!!found.noOpenBranch && unplaced > 0)),
    needsCrew: !found.colleague && !found.invite,
    unplaced,
  };
  return setup.needsBranch || setup.needsCrew || unplaced > 0 ? setup : undefined;
}
