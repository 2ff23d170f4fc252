import type { AttendanceHome } from '@gig/core/attendance/home';
import { REVIEW_RANGE } from '@gig/core/attendance/review';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { weekStartOf } from '@gig/core/orgs/weeks';
import { plusDays } from '@gig/core/days';
import { hasRole } from '@gig/core/permissions';
import { dayIn, startOfDay } from '@gig/core/zone';
import { countForBadge, countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { listPunchBranches } from './punchBranches.ts';
import { ofKind, recordsOf, stillOpen, visibleRecords, withNames, type Records } from './queries.ts';
import { readRota } from './rota.ts';
import { fromRow } from './rows.ts';

const OWN_RECORDS = 3;
/** How far ahead a phone with no signal can tell which shift a check-in is for. */
const DAYS_OFFLINE = 7;
const PEOPLE_NAMED = 5;
/** Past this, a check-in at somebody else's branch gets its branch only once the server has it. */
const MAX_BRANCHES = 100;

async function readLatest({ now }: Reading, records: Records, limit: number): Promise<AttendanceRecord[]> {
  const rows = await withNames(records).orderBy('inAt', 'desc').limit(limit).execute();
  return rows.map((row) => fromRow(row, now));
}

async function readOwn(reading: Reading): Promise<AttendanceRecord[]> {
  const { db, caller, now } = reading;
  const own = recordsOf(db, caller.member.id).where('voided', '=', 0);
  const recent = await readLatest(reading, own, OWN_RECORDS);
  // Only check-ins that overlapped the open record can be newer than it.
  const mayHideOpen =
    recent.length === OWN_RECORDS && recent.every(({ warnings }) => warnings.includes('overlap'));
  return mayHideOpen && recent.every(({ status }) => status === 'closed')
    ? [...recent, ...(await readLatest(reading, own.where(stillOpen(now)), 1))]
    : recent;
}

async function countDaysThisWeek({ db, caller, now }: Reading): Promise<number> {
  const { timeZone } = caller.organisation;
  const first = weekStartOf(caller.organisation, dayIn(now, timeZone));
  const days = await recordsOf(db, caller.member.id)
    .select('day')
    .distinct()
    .where('inAt', '>=', startOfDay(plusDays(first, -1), timeZone))
    .where('day', '>=', first)
    .where('voided', '=', 0)
    .execute();
  return days.length;
}

async function readTeam(reading: Reading): Promise<AttendanceHome['team']> {
  const { db, now } = reading;
  const open = visibleRecords(reading).where(stillOpen(now));
  const waiting = visibleRecords(reading)
    .where(ofKind(reading, 'review'))
    .where('day', '>=', REVIEW_RANGE.from);
  const [checkedIn, latest, toReview] = await Promise.all([
    countOf(open),
    readLatest(reading, open, PEOPLE_NAMED),
    countForBadge(db, waiting),
  ]);
  return { checkedIn, latest, toReview };
}

export async function readAttendanceHome(reading: Reading): Promise<AttendanceHome> {
  const today = dayIn(reading.now, reading.caller.organisation.timeZone);
  const [recent, sites, rota, daysThisWeek, team] = await Promise.all([
    readOwn(reading),
    listPunchBranches(reading, MAX_BRANCHES),
    readRota(reading, reading.caller.member.id, {
      from: plusDays(today, -1),
      to: plusDays(today, DAYS_OFFLINE),
    }),
    countDaysThisWeek(reading),
    hasRole(reading.caller, 'manager') ? readTeam(reading) : undefined,
  ]);
  return { recent, sites, rota, daysThisWeek, now: reading.now, team };
}
