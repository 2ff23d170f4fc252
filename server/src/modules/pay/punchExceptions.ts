import { staleBefore } from '@gig/core/attendance/standing';
import { plusDays, type Day } from '@gig/core/days';
import { sumMinutes } from '@gig/core/time/entries';
import { stretchOf } from '@gig/core/time/punched';
import { dayIn } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import { unindexed } from '../../platform/db/planning.ts';
import type { Reading } from '../../platform/http/context.ts';
import { earliest } from './closings.ts';
import { compareDays, type ComparedDay } from './comparing.ts';
import { toFinding, type Finding } from './findings.ts';
import { idsOf, type Payee } from './people.ts';
import type { Obstacle } from './weekExceptions.ts';
import type { Window } from './windows.ts';

// Conditions are written out rather than bound, as a partial index serves only a query that repeats its own.

export interface OfPunches {
  findings: Finding[];
  obstacles: Obstacle[];
}

function findingsOf({ memberId, day, records, entries, withNoHours, verdict }: ComparedDay): Finding[] {
  const found = withNoHours.map((record) =>
    toFinding({ kind: 'no_hours', memberId, day, records: [record] }, [record.id, stretchOf(record)]),
  );
  if (verdict !== 'differs') return found;
  const facts = [
    records.map((record) => JSON.stringify(stretchOf(record))).sort(),
    entries.map(({ start, end, breakMin }) => [start, end, breakMin]),
  ];
  return [
    ...found,
    toFinding({ kind: 'differs', memberId, day, records, entries, minutes: sumMinutes(entries) }, facts),
  ];
}

/** A difference that was accepted is still no match. */
function obstaclesOf({ memberId, entries, verdict }: ComparedDay): Obstacle[] {
  if (verdict === 'match' || verdict === 'no_hours') return [];
  const why = verdict === 'differs' ? 'other_exception' : 'no_punches';
  return entries.filter(({ status }) => status !== 'approved').map(({ day }) => ({ memberId, day, why }));
}

async function readWithoutCheckOut(
  { db, caller, now }: Reading,
  memberIds: string[],
  to: Day,
): Promise<OfPunches> {
  const records = db
    .selectFrom('attendance')
    .select(['id', 'memberId', 'day', 'branchId', 'timeZone', 'inAt', 'status'])
    .where('orgId', '=', caller.organisation.id)
    .where(unindexed('memberId'), 'in', memberIds)
    .where(unindexed('day'), '<=', to);
  const rows = [
    ...(await records
      .where(sql<SqlBool>`"outAt" is null and voided = 0 and flags like '%no_checkout%'`)
      .execute()),
    ...(await records.where(sql<SqlBool>`status = 'open' and voided = 0`).execute()),
  ];
  const found: OfPunches = { findings: [], obstacles: [] };
  const stale = staleBefore(now);
  for (const { memberId, day, status, id, branchId, timeZone, inAt } of rows) {
    const records = [{ id, branchId, timeZone, inAt, outAt: null, voided: false }];
    if (status === 'open' && inAt >= stale) found.obstacles.push({ memberId, day, why: 'unfinished' });
    else found.findings.push(toFinding({ kind: 'no_checkout', memberId, day, records }, [id, inAt]));
  }
  return found;
}

/** Records whose flags nobody has reviewed. */
async function readFlagged({ db, caller }: Reading, people: readonly Payee[], to: Day): Promise<Obstacle[]> {
  const from = earliest(people.map(({ firstOpenDay }) => firstOpenDay));
  if (!from) return [];
  const records = await db
    .selectFrom('attendance')
    .select(['memberId', 'timeZone', 'inAt', 'outAt'])
    .where('orgId', '=', caller.organisation.id)
    .where(sql<SqlBool>`"needsReview" = 1`)
    .where((eb) => eb.between('day', plusDays(from, -7), plusDays(to, 1)))
    .where(unindexed('memberId'), 'in', idsOf(people))
    .execute();
  return records.flatMap(({ memberId, timeZone, inAt, outAt }) =>
    [inAt, outAt ?? inAt].map((at) => ({ memberId, day: dayIn(at, timeZone), why: 'flagged' })),
  );
}

/** `no_hours` and `differs` in and around these windows, waived or not. */
export async function comparePunches(reading: Reading, windows: readonly Window[]): Promise<OfPunches> {
  const compared = await compareDays(reading, windows);
  return {
    findings: compared.flatMap(findingsOf),
    obstacles: compared.flatMap(obstaclesOf),
  };
}

/** Those and `no_checkout`, and all in the punches that keeps a week from matching. */
export async function findInPunches(reading: Reading, people: readonly Payee[], to: Day): Promise<OfPunches> {
  if (people.length === 0) return { findings: [], obstacles: [] };
  const unchecked = people.flatMap(({ memberId, lookFrom }) =>
    lookFrom && lookFrom <= to ? { memberId, from: lookFrom, to } : [],
  );
  const compared = await comparePunches(reading, unchecked);
  const unfinished = await readWithoutCheckOut(reading, idsOf(people), to);
  return {
    findings: [...compared.findings.filter(({ day }) => day <= to), ...unfinished.findings],
    obstacles: [...compared.obstacles, ...unfinished.obstacles, ...(await readFlagged(reading, people, to))],
  };
}
