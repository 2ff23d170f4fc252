import { covers } from '@gig/core/dateSpans';
import { plusDays } from '@gig/core/days';
import { listCountedDates } from '@gig/core/leave/counting';
import { weighCover, type Crew } from '@gig/core/leave/cover';
import type { Cover } from '@gig/core/leave/schemas';
import { asColleague, oversees } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { listScheduledAt, readDue } from '../calendar/index.ts';
import {
  byMemberId,
  listOpenBranchRows,
  personInBranch,
  readVisibleMember,
  visiblePerson,
} from '../people/index.ts';
import { listAbsences } from './calendar.ts';
import { readCountedLeave, readRequest } from './queries.ts';
import { readTimeOff } from './timeOff.ts';

const MAX_NAMED = 20;
/** A shift is weighed against all others of its date, so very long leave is weighed by its first ones. */
const MAX_SHIFTS_WEIGHED = 31;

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
  const own = await readDue(reading, { from: startDate, to: endDate }, [memberId]);
  const all = dates.flatMap((day) => own.dutiesOn(memberId, day));
  const shifts = all.filter(({ shiftId }) => shiftId).slice(0, MAX_SHIFTS_WEIGHED);
  const duties = [...all.filter(({ shiftId }) => !shiftId), ...shifts];
  const weighed = duties.map(({ day }) => day).sort();
  const around = {
    from: plusDays(weighed[0] ?? startDate, -1),
    to: plusDays(weighed.at(-1) ?? startDate, 1),
  };
  const branchIds = new Set([...person.branchIds, ...shifts.map(({ branchId }) => branchId)]);
  const branches = (caller.organisation.modules.branches ? await listOpenBranchRows(db, orgId) : []).filter(
    ({ id }) => branchIds.has(id) && oversees(caller, [id]),
  );

  return Promise.all(
    (branches.length > 0 ? branches : [undefined]).map(async (branch) => {
      const range = { from: startDate, to: endDate, branchId: branch?.id };
      const absences = await listAbsences(reading, { ...range, pending: 'include' });
      const others = absences.filter((absence) => absence.memberId !== memberId);
      const askedBy = byMemberId(others.filter(({ status }) => status === 'pending'));
      const colleagueIds = await listColleagueIds(reading, memberId, branch?.id);
      const crewIds = branch && [
        ...new Set([...colleagueIds, ...(await listScheduledAt(db, orgId, [branch.id], around))]),
      ];
      const offOn = await readTimeOff(reading, around, crewIds);
      const crew: Crew = {
        due: await readDue(reading, around, crewIds),
        askerId: memberId,
        isHere: (branchId) => (branch ? branchId === branch.id : oversees(caller, [branchId])),
        memberIds: new Set(colleagueIds),
        standingOf(id, day) {
          if (offOn(id, day)) return 'approved';
          return askedBy.get(id)?.some((asked) => covers(asked, day)) ? 'pending' : undefined;
        },
      };
      const isTheirs = !branch || person.branchIds.includes(branch.id);
      return {
        branchId: branch?.id ?? null,
        branchName: branch?.name ?? null,
        ...weighCover(crew, isTheirs ? duties : shifts),
        others: others.slice(0, MAX_NAMED),
        otherCount: others.length,
      };
    }),
  );
}
