import { listCountedDates } from '@gig/core/leave/counting';
import { findThinnestDay } from '@gig/core/leave/cover';
import type { Cover } from '@gig/core/leave/schemas';
import { asColleague, oversees } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { listOpenBranchRows, personInBranch, readVisibleMember, visiblePerson } from '../people/index.ts';
import { listAbsences } from './calendar.ts';
import { readCountedLeave, readRequest } from './queries.ts';
import { readWorkCalendar } from './workCalendar.ts';

const MAX_NAMED = 20;

async function listColleagueIds(
  { db, caller }: Reading,
  memberId: string,
  branchId: string | undefined,
): Promise<string[]> {
  let people = db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', caller.organisation.id)
    .where('status', '=', 'active')
    .where('id', '!=', memberId)
    .where(visiblePerson(asColleague(caller), 'members.id'));
  if (branchId) people = people.where(personInBranch('members.id', branchId));
  return (await people.execute()).map(({ id }) => id);
}

export async function readCover(reading: Reading, requestId: string): Promise<Cover[]> {
  const { db, caller } = reading;
  const { orgId, memberId, startDate, endDate } = await readRequest(reading, requestId);
  const person = await readVisibleMember(reading, memberId);
  const dates = listCountedDates(await readCountedLeave(reading, requestId));
  const calendar = await readWorkCalendar(db, orgId);
  const branches = (caller.organisation.modules.branches ? await listOpenBranchRows(db, orgId) : []).filter(
    ({ id }) => person.branchIds.includes(id) && oversees(caller, [id]),
  );

  return Promise.all(
    (branches.length > 0 ? branches : [undefined]).map(async (branch) => {
      const range = { from: startDate, to: endDate, branchId: branch?.id };
      const absences = await listAbsences(reading, { ...range, pending: 'include' });
      const others = absences.filter((absence) => absence.memberId !== memberId);
      const colleagueIds = await listColleagueIds(reading, memberId, branch?.id);
      return {
        branchId: branch?.id ?? null,
        branchName: branch?.name ?? null,
        thinnest: findThinnestDay(dates, colleagueIds, others, calendar),
        others: others.slice(0, MAX_NAMED),
        otherCount: others.length,
      };
    }),
  );
}
