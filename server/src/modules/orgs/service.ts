import { mergeEdit } from '@gig/core/edits';
import { moduleNames, type Organisation, type OrganisationChanges } from '@gig/core/orgs/schemas';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Caller, Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readOrganisationRow, toOrganisation } from './queries.ts';
import { rememberFormerZone } from './zones.ts';

export async function changeOrganisation(
  writing: Writing,
  edit: OrganisationChanges,
  modules: Modules,
): Promise<Organisation> {
  const { db, caller, now, announce } = writing;
  const row = await readOrganisationRow(db, caller.organisation.id);
  const { modules: switches = {}, ...settings } = mergeEdit(row, edit);
  const offSince = JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'];
  for (const name of moduleNames) {
    if (switches[name] === true) delete offSince[name];
    if (switches[name] === false) offSince[name] ??= now;
  }
  const changes = { ...settings, modulesOffSince: JSON.stringify(offSince) };
  await db.updateTable('organisations').set(changes).where('id', '=', row.id).execute();
  if (settings.timeZone) await rememberFormerZone(db, row.id, row.timeZone);
  if (Object.values(switches).includes(false))
    for (const module of modules) await module.afterSwitchingOff?.(writing, modules);
  announce(orgChanged(row.id));
  return toOrganisation({ ...row, ...changes });
}
