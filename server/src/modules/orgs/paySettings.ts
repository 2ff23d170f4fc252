import { withPayChanges, type PayChanges } from '@gig/core/orgs/paySettings';
import { keepingWeeks, weekEndOf } from '@gig/core/orgs/weeks';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import type { OrganisationRow } from './tables.ts';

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
  const lastKept =
    kept
      .filter((day) => day !== null)
      .sort()
      .at(-1) ?? null;
  const formerWeeks = keepingWeeks(organisation, pay.weekStartsOn, lastKept);
  const changed = { ...writing, caller: { ...caller, organisation: { ...organisation, pay, formerWeeks } } };
  for (const store of stores) await store.recut(changed, lastKept && weekEndOf(organisation, lastKept));
  return { pay: JSON.stringify(pay), formerWeeks: JSON.stringify(formerWeeks) };
}
