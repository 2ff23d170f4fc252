import type { SetupHome } from '@gig/core/people/home';
import { hasRole } from '@gig/core/permissions';
import type { Reading } from '../http/context.ts';

/** Nothing once the organisation is set up, or for anybody but an Owner. */
export async function readSetupHome({ db, caller, now }: Reading): Promise<SetupHome | undefined> {
  if (!hasRole(caller, 'owner')) return undefined;
  const { id: orgId, modules } = caller.organisation;
  const found = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom('branches').select('id').where('orgId', '=', orgId)).as('branch'),
      exists(
        selectFrom('members').select('id').where('orgId', '=', orgId).where('id', '!=', caller.member.id),
      ).as('colleague'),
      exists(selectFrom('invites').select('id').where('orgId', '=', orgId).where('expiresAt', '>', now)).as(
        'invite',
      ),
    ])
    .executeTakeFirstOrThrow();
  const setup = {
    needsBranch: modules.branches && !found.branch,
    needsCrew: !found.colleague && !found.invite,
  };
  return setup.needsBranch || setup.needsCrew ? setup : undefined;
}
