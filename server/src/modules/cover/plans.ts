import { plusDays, type Day } from '@gig/core/days';
import { weekOf } from '@gig/core/orgs/weeks';
import {
  hoursRulesOf,
  warningsFor,
  type PersonPlan,
  type Proposed,
  type ShiftWarning,
} from '@gig/core/schedule/warnings';
import type { Reading } from '../../platform/http/context.ts';
import { readPlans } from '../schedule/index.ts';

export interface Outlook {
  planOf(memberId: string): PersonPlan;
  /** What speaks against this person working this shift. */
  warningsOf(memberId: string, shift: Proposed): ShiftWarning[];
}

/** These people's shifts and leave in the weeks of these dates, and on a day either side. */
export async function readOutlook(
  reading: Reading,
  memberIds: readonly string[],
  days: readonly Day[],
): Promise<Outlook> {
  const { organisation } = reading.caller;
  const sorted = days.toSorted();
  const [first, last] = [sorted[0], sorted.at(-1)];
  const range = first &&
    last && {
      from: plusDays(weekOf(organisation, first).from, -1),
      to: plusDays(weekOf(organisation, last).to, 1),
    };
  const plans = range ? await readPlans(reading, range, [...new Set(memberIds)]) : undefined;
  const planOf = (memberId: string): PersonPlan => plans?.get(memberId) ?? { shifts: [], leave: [] };
  const rules = hoursRulesOf(organisation);
  return { planOf, warningsOf: (memberId, shift) => warningsFor(shift, planOf(memberId), rules) };
}
