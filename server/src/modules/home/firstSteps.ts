import { listFirstSteps, type FirstStep } from '@gig/core/home/firstSteps';
import { hasRole } from '@gig/core/permissions';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';

type Evidence = 'branches' | 'members' | 'invites' | 'shifts' | 'shiftPatterns' | 'attendance' | 'tasks';

/** Each step is ticked by what the organisation holds, however that got there, so nothing is stored for the list. */
export async function readFirstSteps({ db, caller, now }: Reading): Promise<FirstStep[] | undefined> {
  if (!hasRole(caller, 'owner')) return undefined;
  const { organisation, member } = caller;
  const rowsOf = (table: Evidence): SelectQueryBuilder<Tables, Evidence, unknown> =>
    db.selectFrom(table).select('orgId').where('orgId', '=', organisation.id);
  const found = await db
    .selectNoFrom(({ exists }) => [
      exists(rowsOf('branches')).as('branch'),
      exists(rowsOf('members').where('id', '!=', member.id)).as('colleague'),
      exists(rowsOf('invites').where('expiresAt', '>', now)).as('invite'),
      exists(rowsOf('shifts').where('published', '=', 1)).as('shift'),
      exists(rowsOf('shiftPatterns')).as('pattern'),
      // An Owner who tries the button has not got the crew going.
      exists(rowsOf('attendance').where('memberId', '!=', member.id)).as('checkIn'),
      exists(rowsOf('tasks')).as('task'),
    ])
    .executeTakeFirstOrThrow();
  const done = {
    branch: !!found.branch,
    people: !!(found.colleague || found.invite),
    shifts: !!(found.shift || found.pattern),
    checkIn: !!found.checkIn,
    task: !!found.task,
  };
  return listFirstSteps(organisation, done, now);
}
