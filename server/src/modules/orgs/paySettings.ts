import { plusDays, type Day } from '@gig/core/days';
import { withPayChanges, type PayChanges } from '@gig/core/orgs/paySettings';
import { dueWeeksOf, keepingWeeks, weekEndOf } from '@gig/core/orgs/weeks';
import { dayIn } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import type { OrganisationRow } from './tables.ts';

/** Today, if a shift may have decided who was due in a week that has begun. */
async function findLastDueDay(writing: Writing, modules: Modules): Promise<Day | null> {
  const today = dayIn(writing.now, writing.caller.organisation.timeZone);
  for (const module of modules) if (await module.hasShiftsBy?.(writing, plusDays(today, 6))) return today;
  return null;
}

function latest(days: readonly (Day | null)[]): Day | null {
  return (
    days
      .filter((day) => day !== null)
      .sort()
      .at(-1) ?? null
  );
}

/** Gives the columns to store. A new first day of the week reaches back as far as nothing is submitted or closed. */
export async function changePay(
  writing: Writing,
  changes: PayChanges,
  modules: Modules,
): Promise<Partial<OrganisationRow>> {
  const { caller } = writing;
  const { organisation } = caller;
  const pay = withPayChanges(organisation.pay, changes);
  if (pay.weekStartsOn === organisation.pay.weekStartsOn) return { pay: JSON.stringify(pay) };

  const stores = modules.flatMap(({ storedWeeks }) => storedWeeks ?? []);
  const kept = [organisation.closedThrough];
  for (const store of stores) kept.push(await store.lastKeptDay(writing));
  const lastKept = latest(kept);
  const formerWeeks = keepingWeeks(organisation, pay.weekStartsOn, lastKept);
  const lastDue = latest([lastKept, await findLastDueDay(writing, modules)]);
  const formerDueWeeks = keepingWeeks(dueWeeksOf(organisation), pay.weekStartsOn, lastDue);
  const changed = { ...writing, caller: { ...caller, organisation: { ...organisation, pay, formerWeeks } } };
  for (const store of stores) await store.recut(changed, lastKept && weekEndOf(organisation, lastKept));
  return {
    pay: JSON.stringify(pay),
    formerWeeks: JSON.stringify(formerWeeks),
    formerDueWeeks: JSON.stringify(formerDueWeeks),
  };
}
