import { HANDOVER_MS } from '@gig/core/attendance/shiftStates';
import { standInStart } from '@gig/core/cover/posts';
import { bestFirst, obstacleAmong } from '@gig/core/cover/ranking';
import { MAX_CANDIDATES, type Candidate, type Candidates, type CoverTarget } from '@gig/core/cover/schemas';
import { MINUTE_MS, plusDays } from '@gig/core/days';
import { inNameOrder } from '@gig/core/names';
import { weekOf } from '@gig/core/orgs/weeks';
import {
  isWholeDayOff,
  REST_MIN,
  shortestRest,
  totalMinutes,
  type Proposed,
} from '@gig/core/schedule/warnings';
import { dayIn, msBetween, plusMs } from '@gig/core/zone';
import type { Reading } from '../../platform/http/context.ts';
import { stillOpen } from '../attendance/index.ts';
import { readDueDays } from '../calendar/index.ts';
import { visiblePerson } from '../people/index.ts';
import { readOutlook } from './plans.ts';
import { pendingRequests } from './queries.ts';
import { readTarget } from './target.ts';

const FAMILIAR_DAYS = 90;

async function listFamiliar({ db, caller, now }: Reading, branchId: string | null): Promise<Set<string>> {
  if (!branchId) return new Set();
  const { id: orgId, timeZone } = caller.organisation;
  const visitors = db
    .selectFrom('attendance')
    .select('memberId')
    .where('orgId', '=', orgId)
    .where('branchId', '=', branchId)
    .where('day', '>=', plusDays(dayIn(now, timeZone), -FAMILIAR_DAYS))
    .where('voided', '=', 0);
  const rows = await db
    .selectFrom('memberBranches')
    .select('memberId')
    .where('branchId', '=', branchId)
    .union(visitors)
    .execute();
  return new Set(rows.map(({ memberId }) => memberId));
}

async function listCheckedIn({ db, caller, now }: Reading): Promise<Set<string>> {
  const open = db
    .selectFrom('attendance')
    .select('memberId')
    .where('orgId', '=', caller.organisation.id)
    .where(stillOpen(now));
  return new Set((await open.execute()).map(({ memberId }) => memberId));
}

/** Those who would lack rest by what they really worked, which may be more than was planned. A short visit is no work. */
async function listTired({ db, caller }: Reading, proposed: Proposed): Promise<Set<string>> {
  const records = await db
    .selectFrom('attendance')
    .select(['id', 'memberId', 'day', 'inAt as start', 'outAt', 'breakMin'])
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', plusDays(proposed.day, -2))
    .where('outAt', '>', plusMs(proposed.start, -REST_MIN * MINUTE_MS))
    .where('voided', '=', 0)
    .execute();
  const tiring = records.filter(
    ({ outAt: end, ...record }) =>
      end &&
      msBetween(record.start, end) >= HANDOVER_MS &&
      shortestRest(proposed, [{ ...record, end }]) < REST_MIN,
  );
  return new Set(tiring.map(({ memberId }) => memberId));
}

export async function findCandidates(reading: Reading, target: CoverTarget): Promise<Candidates> {
  const { db, caller, now } = reading;
  const { organisation } = caller;
  const { need, shift, breakMin } = await readTarget(reading, target);
  const leftOut = { working: 0, resting: 0, onLeave: 0 };
  if (!need) return { need: null, hasBegun: false, items: [], leftOut };

  const hasBegun = need.start <= now;
  const proposed = { id: '', day: need.day, start: standInStart(need, now, 0), end: need.end, breakMin };
  const people = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'role'])
    .where('orgId', '=', organisation.id)
    .where('status', '=', 'active')
    .where(visiblePerson(caller, 'members.id'))
    .execute();
  const memberIds = people.map(({ id }) => id);
  const week = weekOf(organisation, need.day);
  const { planOf, warningsOf } = await readOutlook(reading, memberIds, [need.day]);
  const due = await readDueDays(reading, week, memberIds);
  const familiar = await listFamiliar(reading, need.branchId);
  const checkedIn = hasBegun ? await listCheckedIn(reading) : undefined;
  const tired = await listTired(reading, proposed);
  const asks = await pendingRequests(db, organisation.id)
    .select('memberId')
    .where('shiftId', '=', shift?.id ?? '')
    .execute();

  const items = people.flatMap(({ id: memberId, displayName, role }): Candidate[] => {
    const plan = planOf(memberId);
    // Managers and Owners are offered only if they work shifts themselves.
    if (memberId === shift?.memberId || (role !== 'worker' && plan.shifts.length === 0)) return [];
    const warnings = warningsOf(memberId, proposed);
    const byRecords = checkedIn?.has(memberId) ? 'working' : tired.has(memberId) ? 'resting' : undefined;
    const obstacle = obstacleAmong(warnings) ?? byRecords;
    if (obstacle) {
      leftOut[obstacle] += 1;
      return [];
    }
    const isDueThatWeek = due.marks(memberId, { startDate: week.from, endDate: week.to }).includes('1');
    return [
      {
        memberId,
        displayName,
        knowsBranch: familiar.has(memberId),
        weekMinutes: totalMinutes(
          plan.shifts.filter(
            ({ day }) => week.from <= day && day <= week.to && !isWholeDayOff(plan.leave, day),
          ),
        ),
        overtime: warnings.some(({ kind }) => kind === 'overtime'),
        onWorkWeek: isDueThatWeek && !due.isScheduled(memberId, need.day),
        asked: asks.some((ask) => ask.memberId === memberId),
      },
    ];
  });
  const best = inNameOrder(items, ({ displayName }) => displayName).sort(bestFirst);
  return { need, hasBegun, items: best.slice(0, MAX_CANDIDATES), leftOut };
}
