import { mergeEdit } from '@gig/core/edits';
import { mergePay } from '@gig/core/orgs/paySettings';
import { moduleNames, type Organisation, type OrganisationChanges } from '@gig/core/orgs/schemas';
import { dayIn } from '@gig/core/zone';
import { dueChangeInParts } from '../../platform/dueChanges.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { UNFINISHED, type Caller, type NextPart, type Writing } from '../../platform/http/context.ts';
import { zoneChangeInParts, type DueChange, type Modules } from '../../platform/module.ts';
import { changePay } from './paySettings.ts';
import { readOrganisationRow, toOrganisation } from './queries.ts';
import { rememberZone } from './zones.ts';

async function storeChanges(
  writing: Writing,
  edit: OrganisationChanges,
  modules: Modules,
): Promise<Organisation> {
  const { db, caller, now, announce } = writing;
  const row = await readOrganisationRow(db, caller.organisation.id);
  const {
    modules: switches = {},
    pay,
    ...settings
  } = mergeEdit({ ...row, pay: caller.organisation.pay }, edit, { pay: mergePay });
  const offSince = JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'];
  for (const name of moduleNames) {
    if (switches[name] === true) delete offSince[name];
    if (switches[name] === false) offSince[name] ??= now;
  }
  const changes = {
    ...settings,
    ...(pay && (await changePay(writing, pay, modules))),
    modulesOffSince: JSON.stringify(offSince),
  };
  await db.updateTable('organisations').set(changes).where('id', '=', row.id).execute();
  if (settings.timeZone) await rememberZone(db, row.id, row.timeZone);
  announce(orgChanged(row.id));
  return toOrganisation({ ...row, ...changes });
}

/**
 * Shifts count only while attendance is on, and each decides its whole week. A branch's holidays count only while
 * branches are on. The grace and the zone move only the starts.
 */
function listDueChanges(
  { caller: { organisation: before }, now }: Writing,
  after: Organisation,
): DueChange[] {
  const from = dayIn(now, after.timeZone);
  if (before.modules.attendance !== after.modules.attendance) return [{ from }];
  if (before.modules.branches !== after.modules.branches) return [{ from }];
  if (before.pay.weekStartsOn !== after.pay.weekStartsOn) return [{ from }];
  const movesStarts = before.lateGraceMin !== after.lateGraceMin || before.timeZone !== after.timeZone;
  return movesStarts ? [{ from, memberIds: [] }] : [];
}

/**
 * The first part stores the change. Any others close what was under way in a module that it switched off, or follow
 * its zone and who is due.
 */
export function changeOrganisation(edit: OrganisationChanges, modules: Modules): NextPart<Organisation> {
  const switchesOff = Object.values(edit.modules ?? {}).includes(false);
  const followZone = zoneChangeInParts(modules);
  let begun: { changed: Organisation; followDue: NextPart<void> } | undefined;
  return async (writing) => {
    if (!begun) {
      const changed = await storeChanges(writing, edit, modules);
      begun = { changed, followDue: dueChangeInParts(modules, ...listDueChanges(writing, changed)) };
    }
    const { changed, followDue } = begun;
    if (switchesOff)
      for (const module of modules) if (await module.afterSwitchingOff?.(writing, modules)) return UNFINISHED;
    const asChanged = { ...writing, caller: { ...writing.caller, organisation: changed } };
    if (edit.timeZone && (await followZone(asChanged))) return UNFINISHED;
    return (await followDue(asChanged)) === UNFINISHED ? UNFINISHED : changed;
  };
}
