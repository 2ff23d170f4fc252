import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit, mergeSets } from '@gig/core/edits';
import { invalidField, notFound, Refusal } from '@gig/core/errors';
import { commonMessages } from '@gig/core/messages';
import { oversees } from '@gig/core/permissions';
import { scheduleMessages } from '@gig/core/schedule/messages';
import type { NewTemplate, ShiftTemplate, TemplateChanges } from '@gig/core/schedule/schemas';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import { clockMinutes } from '@gig/core/schedule/times';
import { countOf } from '../../platform/db/counting.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { readPlaces } from './access.ts';

export const MAX_TEMPLATES = 20;

function toTemplate({ orgId: _, weekdays, ...row }: Tables['shiftTemplates']): ShiftTemplate {
  return { ...row, weekdays: JSON.parse(weekdays) as number[] };
}

/** Without those of deleted branches, and whoever may see them. */
export async function listTemplates(db: Db, orgId: string): Promise<ShiftTemplate[]> {
  const rows = await db
    .selectFrom('shiftTemplates')
    .leftJoin('branches', 'branches.id', 'branchId')
    .selectAll('shiftTemplates')
    .where('shiftTemplates.orgId', '=', orgId)
    .where((eb) => eb('archived', 'is', null).or('archived', '=', 0))
    .orderBy('start')
    .orderBy('shiftTemplates.id')
    .execute();
  return rows.map(toTemplate);
}

export async function listVisibleTemplates({ db, caller }: Reading): Promise<ShiftTemplate[]> {
  const templates = await listTemplates(db, caller.organisation.id);
  return templates.filter(({ branchId }) => oversees(caller, [branchId]));
}

/** A shift keeps its name only at the branch that has it, so a copy or a move never fails over one. */
export async function readTemplateFilter({
  db,
  caller,
}: Reading): Promise<(templateId: string | undefined, branchId: string | null) => string | undefined> {
  const rows = await db
    .selectFrom('shiftTemplates')
    .select(['id', 'branchId'])
    .where('orgId', '=', caller.organisation.id)
    .execute();
  const branchOf = new Map(rows.map(({ id, branchId }) => [id, branchId]));
  return (templateId, branchId) =>
    templateId && branchOf.get(templateId) === branchId ? templateId : undefined;
}

function announceTemplate({ caller, announce }: Writing, { id, branchId }: ShiftTemplate): void {
  const audience = { memberIds: [], overseersOf: [branchId] };
  announce({ type: 'schedule.changed', orgId: caller.organisation.id, ids: [id], audience });
}

export async function addTemplate(writing: Writing, fields: NewTemplate): Promise<ShiftTemplate> {
  const { db, caller } = writing;
  const orgId = caller.organisation.id;
  const { branchId } = (await readPlaces(writing))(fields.branchId, null);
  const others = db.selectFrom('shiftTemplates').where(({ and }) => and({ orgId, branchId }));
  if ((await countOf(others)) >= MAX_TEMPLATES)
    throw new Refusal('limit_reached', scheduleServerMessages.tooManyTemplates({ count: MAX_TEMPLATES }));
  const template = { ...fields, id: fields.id ?? randomUUIDv7(), branchId };
  await db
    .insertInto('shiftTemplates')
    .values({ ...template, orgId, weekdays: JSON.stringify(template.weekdays) })
    .execute();
  announceTemplate(writing, template);
  return template;
}

async function readOwnTemplate({ db, caller }: Reading, id: string): Promise<ShiftTemplate> {
  const row = await db.selectFrom('shiftTemplates').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.orgId !== caller.organisation.id || !oversees(caller, [row.branchId])) throw notFound();
  return toTemplate(row);
}

export async function changeTemplate(
  writing: Writing,
  id: string,
  edit: TemplateChanges,
): Promise<ShiftTemplate> {
  const before = await readOwnTemplate(writing, id);
  const after = { ...before, ...mergeEdit(before, edit, { weekdays: mergeSets }) };
  if (after.weekdays.length === 0) throw invalidField('weekdays', commonMessages.chooseWeekday);
  if (after.breakMin >= clockMinutes(after)) throw invalidField('breakMin', scheduleMessages.breakTooLong);
  await writing.db
    .updateTable('shiftTemplates')
    .set({ ...after, weekdays: JSON.stringify(after.weekdays.sort()) })
    .where('id', '=', id)
    .execute();
  announceTemplate(writing, after);
  return after;
}

export async function removeTemplate(writing: Writing, id: string): Promise<void> {
  const template = await readOwnTemplate(writing, id);
  await writing.db.deleteFrom('shiftTemplates').where('id', '=', id).execute();
  announceTemplate(writing, template);
}
