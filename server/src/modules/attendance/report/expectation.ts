import { zoneOf } from '@gig/core/branches/zone';
import type { DueDays } from '@gig/core/calendar/dueDays';
import type { Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { PartOff } from '@gig/core/leave/timeOff';
import { dayIn } from '@gig/core/zone';
import type { ReportScope } from '../../../platform/module.ts';
import { readDueDays } from '../../calendar/index.ts';
import { readTimeOff } from '../../leave/index.ts';
import { readReportedPlaces } from '../../people/index.ts';

/** What the report's records are held against. */
export interface Expectation {
  due: DueDays;
  offOn: (memberId: string, day: Day) => PartOff | undefined;
  /** Whether this person's duty at this branch belongs in the report. */
  isCounted: (memberId: string, branchId: string | null) => boolean;
  /** The dates that it is now, from the branch furthest west to that furthest east. */
  today: DayRange;
  branches: { id: string; name: string }[];
}

export async function readExpectation(scope: ReportScope): Promise<Expectation> {
  const { db, caller, now, from, to } = scope;
  const { organisation } = caller;
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'timeZone'])
    .where('orgId', '=', organisation.id)
    .orderBy('id')
    .execute();
  const zones = new Set([null, ...branches].map((branch) => zoneOf(branch, organisation)));
  const dates = [...zones].map((zone) => dayIn(now, zone)).sort();
  return {
    due: await readDueDays(scope, { from, to }),
    offOn: await readTimeOff(scope, { from, to }),
    isCounted: await readReportedPlaces(scope),
    today: { from: dates[0] as Day, to: dates.at(-1) as Day },
    branches,
  };
}
