import { rangeAround } from '@gig/core/dateSpans';
import { plusDays } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import type { DayRange } from '@gig/core/fields';
import { joinForColleagues, worksBetween, type Approval } from '@gig/core/leave/colleagues';
import { employedParts } from '@gig/core/people/employment';
import { standingStatuses } from '@gig/core/leave/rules';
import type { Absence, CalendarQuery, LeaveRequest, LeaveSpan } from '@gig/core/leave/schemas';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import { asColleague, hasRole } from '@gig/core/permissions';
import { sql } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readDueDays } from '../calendar/index.ts';
import { readEmployments, visiblePerson } from '../people/index.ts';
import { endsBeforeLeaving } from './daysUsed.ts';
import { personName, visibleRequests, type Requests } from './queries.ts';

// Every list of other people's leave comes from here, so this alone decides what a colleague learns.

const MAX_ABSENCES = 20_000;
/** How far beyond a range leave is read, to find what adjoins it. */
const MARGIN_DAYS = 14;

function widen({ from, to }: DayRange): DayRange {
  return { from: plusDays(from, -MARGIN_DAYS), to: plusDays(to, MARGIN_DAYS) };
}

function touches({ from, to }: DayRange): (span: LeaveSpan) => boolean {
  return ({ startDate, endDate }) => startDate <= to && endDate >= from;
}

function soonestFirst(one: Absence, other: Absence): number {
  return one.startDate + one.id < other.startDate + other.id ? -1 : 1;
}

/** Less the days after somebody left. Leave that goes on once they are back comes in two parts. */
async function readAbsences({ db, caller }: Reading, requests: Requests): Promise<(Absence & Approval)[]> {
  const rows = await requests
    .select(['id', 'memberId', personName, 'startDate', 'endDate', 'halfDay', 'halfDayPart'])
    .select(['status', 'type', 'createdAt'])
    .select(sql<number>`case when ${endsBeforeLeaving} then 0 else 1 end`.as('hasLeft'))
    .limit(MAX_ABSENCES + 1)
    .execute();
  if (rows.length > MAX_ABSENCES) throw invalidField('to', leaveServerMessages.tooMuchInRange);
  const ofLeavers = rows.filter(({ hasLeft }) => hasLeft).map(({ memberId }) => memberId);
  const employmentsOf = await readEmployments(db, caller.organisation.id, ofLeavers);
  return rows.flatMap(({ hasLeft, ...row }) => {
    const absence = { ...row, halfDay: row.halfDay === 1 };
    return hasLeft
      ? employedParts(absence, employmentsOf(row.memberId)).map((part) => ({ ...absence, ...part }))
      : absence;
  });
}

/** The approved leave of everybody whose name and dates the caller may see. */
function colleaguesLeave(reading: Reading, filter: Partial<CalendarQuery> & { memberId?: string }): Requests {
  return visibleRequests(
    { ...reading, caller: asColleague(reading.caller) },
    { ...filter, status: 'approved' },
  );
}

/** Names and dates alone. An entry is the same whichever range is asked for, or asking day by day would show its pieces. */
async function listJoined(
  reading: Reading,
  { from, to, branchId }: CalendarQuery,
  narrow: (requests: Requests) => Requests = (requests) => requests,
): Promise<Absence[]> {
  const wider = widen({ from, to });
  const read = async (requests: Requests): Promise<Approval[]> =>
    (await readAbsences(reading, requests)).map(({ type, ...approval }) => approval);
  const near = (await read(narrow(colleaguesLeave(reading, { ...wider, branchId })))).filter(touches(wider));
  if (near.length === 0) return [];
  const memberIds = [...new Set(near.map(({ memberId }) => memberId))];
  const { workingDays } = await readDueDays(reading, wider, memberIds);
  const runs = joinForColleagues(near, workingDays).filter(touches({ from, to }));

  const mayGoOn = ({ memberId, startDate, endDate }: Absence): boolean =>
    !worksBetween(workingDays, memberId, plusDays(wider.from, -1), startDate) ||
    !worksBetween(workingDays, memberId, endDate, plusDays(wider.to, 1));
  const unsure = new Set(runs.filter(mayGoOn).map(({ memberId }) => memberId));
  if (unsure.size === 0) return runs;
  const all = await read(colleaguesLeave(reading, {}).where('memberId', 'in', [...unsure]));
  const overAll = await readDueDays(reading, rangeAround(all), [...unsure]);
  return [
    ...runs.filter(({ memberId }) => !unsure.has(memberId)),
    ...joinForColleagues(all, overAll.workingDays).filter(touches({ from, to })),
  ];
}

/** Each request that the caller may read, and the rest as a colleague sees it. */
export async function listAbsences(reading: Reading, query: CalendarQuery): Promise<Absence[]> {
  const { caller } = reading;
  const { from, to, branchId, pending } = query;
  const statuses = hasRole(caller, 'manager') && pending ? standingStatuses : (['approved'] as const);
  const readable = await readAbsences(
    reading,
    visibleRequests(reading, { from, to, branchId }).where('status', 'in', statuses),
  );
  const others = hasRole(caller, 'owner')
    ? []
    : await listJoined(reading, query, (requests) =>
        requests.where((eb) => eb.not(visiblePerson(caller, 'leaveRequests.memberId'))),
      );
  const own = readable.filter(touches(query)).map(({ createdAt, ...absence }) => absence);
  return [...own, ...others].sort(soonestFirst);
}

/** Everybody's as a colleague sees it, whoever asks. */
export async function listNamesAndDates(reading: Reading, query: CalendarQuery): Promise<Absence[]> {
  return (await listJoined(reading, query)).sort(soonestFirst);
}

/** The id under which colleagues see a request: that of the entry which it is part of. */
export async function idForColleagues(reading: Reading, request: LeaveRequest): Promise<string> {
  const { id, memberId, startDate: from, endDate: to, status } = request;
  if (status !== 'approved') return id;
  const wider = widen({ from, to });
  if ((await countOf(colleaguesLeave(reading, { ...wider, memberId }))) <= 1) return id;
  const [entry] = await listJoined(reading, { from, to }, (all) => all.where('memberId', '=', memberId));
  return entry?.id ?? id;
}
