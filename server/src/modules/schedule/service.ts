import { randomUUIDv7 } from 'node:crypto';
import { toPatternId } from '@gig/core/calendar/patterns';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { isSame, mergeEdit } from '@gig/core/edits';
import { editClash, invalidField, notFound, Refusal } from '@gig/core/errors';
import { commonMessages } from '@gig/core/messages';
import type { NewShift, Shift, ShiftChanges, ShiftRemoval } from '@gig/core/schedule/schemas';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import { requireFitTimes } from '@gig/core/schedule/times';
import { commonServerMessages } from '@gig/core/serverMessages';
import { dayIn } from '@gig/core/zone';
import { countOf } from '../../platform/db/counting.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { findShift, followDueChange } from '../calendar/index.ts';
import { keepReplacedShift } from '../leave/index.ts';
import { readPeopleToPlan, readPlaces, requireNotOwnPast, requirePlannable } from './access.ts';
import { announcePlans, dueChangeOf } from './changes.ts';
import { tellOfShift } from './notices.ts';
import { requireNoOverlap } from './overlaps.ts';
import { toShifts } from './queries.ts';
import { deleteShift, insertShifts, updateShift } from './rows.ts';
import { readTemplateFilter } from './templates.ts';

export const MAX_ON_A_DATE = { person: 8, open: 200 };

interface Options {
  /** The caller sends a notice of its own. */
  quiet?: boolean;
}

async function requireRoom(
  { db, caller }: Writing,
  { id, memberId, branchId, day }: PlannedShift,
): Promise<void> {
  const others = db.selectFrom('shifts').where('day', '=', day).where('id', '!=', id);
  const alike = memberId
    ? others.where('memberId', '=', memberId)
    : others.where(({ and }) => and({ orgId: caller.organisation.id, memberId, branchId }));
  const count = memberId ? MAX_ON_A_DATE.person : MAX_ON_A_DATE.open;
  if ((await countOf(alike)) < count) return;
  const { dayFull, tooManyOpen } = scheduleServerMessages;
  throw new Refusal('limit_reached', (memberId ? dayFull : tooManyOpen)({ count }));
}

/** Gives the shift as it is to be stored. */
async function admit(writing: Writing, shift: Omit<PlannedShift, 'day'>): Promise<PlannedShift> {
  requireFitTimes(shift);
  const templateId =
    shift.templateId && (await readTemplateFilter(writing))(shift.templateId, shift.branchId);
  const admitted = { ...shift, day: dayIn(shift.start, shift.timeZone), templateId: templateId ?? null };
  await requireNoOverlap(writing, admitted);
  await requireRoom(writing, admitted);
  return admitted;
}

async function follow(
  writing: Writing,
  modules: Modules,
  { before, after, quiet }: Options & { before?: PlannedShift; after?: PlannedShift },
): Promise<void> {
  const touched = [before, after].filter((shift) => shift !== undefined);
  await announcePlans(writing, touched);
  if (!quiet) await tellOfShift(writing, before, after);
  // Each on its own, as a shift may be moved by years.
  const changes = before?.day === after?.day ? [touched] : touched.map((shift) => [shift]);
  for (const change of changes.map(dueChangeOf)) if (change) await followDueChange(writing, modules, change);
}

/** The ids of a pattern's shifts are in use, though no row has them. */
async function requireFreeId({ db }: Writing, id: string): Promise<void> {
  const taken = await db
    .selectFrom('shiftPatterns')
    .select('id')
    .where('id', '=', toPatternId(id))
    .unionAll(db.selectFrom('shifts').select('id').where('id', '=', id))
    .executeTakeFirst();
  if (taken) throw invalidField('id', commonServerMessages.idTaken);
}

export async function addShift(
  writing: Writing,
  modules: Modules,
  fields: NewShift & { coversId?: string | null },
  options?: Options,
): Promise<PlannedShift> {
  const { id = randomUUIDv7(), memberId = null, templateId = null, coversId = null } = fields;
  const { start, end, breakMin, published } = fields;
  const [person = null] = await readPeopleToPlan(writing, memberId ? [memberId] : [], 'memberId');
  const place = (await readPlaces(writing))(fields.branchId, person);
  if (!coversId) requireNotOwnPast(writing, memberId, start);
  await requireFreeId(writing, id);
  const origin = { templateId, coversId, patternId: null };
  const shift = await admit(writing, { id, memberId, start, end, breakMin, published, ...place, ...origin });
  await insertShifts(writing, [shift]);
  await follow(writing, modules, { after: shift, ...options });
  return shift;
}

async function readPlannableShift(writing: Writing, id: string): Promise<PlannedShift> {
  const shift = await findShift(writing.db, writing.caller.organisation.id, id);
  if (!shift) throw notFound();
  await requirePlannable(writing, shift);
  if (shift.published) requireNotOwnPast(writing, shift.memberId, shift.start);
  return shift;
}

/** A shift that is moved in time or place is planned anew. One that has passed may stay with a leaver, or a deleted branch. */
async function applyChanges(
  writing: Writing,
  before: PlannedShift,
  edit: ShiftChanges,
): Promise<PlannedShift> {
  const after = { ...before, ...mergeEdit(before, edit) };
  const isMoved = after.start !== before.start;
  const isMovedAhead = isMoved && after.start > writing.now;
  const isGiven = after.memberId !== before.memberId;
  if (after.memberId && isGiven) await readPeopleToPlan(writing, [after.memberId], 'memberId');
  const holder = await requirePlannable(writing, { ...after, branchId: before.branchId });
  if (isMovedAhead && holder?.status === 'deactivated')
    throw invalidField('memberId', scheduleServerMessages.notYourPeople);
  if (isMoved || isGiven) requireNotOwnPast(writing, after.memberId, after.start);

  if (after.branchId !== before.branchId || isMovedAhead)
    Object.assign(after, (await readPlaces(writing))(after.branchId, holder));
  const admitted = await admit(writing, after);
  const standsIn = admitted.day === before.day && admitted.branchId === before.branchId && admitted.memberId;
  return { ...admitted, coversId: standsIn ? before.coversId : null };
}

export async function changeShift(
  writing: Writing,
  modules: Modules,
  id: string,
  edit: ShiftChanges,
  options?: Options,
): Promise<PlannedShift> {
  const before = await readPlannableShift(writing, id);
  const after = await applyChanges(writing, before, edit);
  if (isSame(before, after)) return before;
  await updateShift(writing, after);
  if (before.memberId !== after.memberId) await keepReplacedShift(writing, before, after);
  await follow(writing, modules, { before, after, ...options });
  return after;
}

export async function removeShift(
  writing: Writing,
  modules: Modules,
  id: string,
  { seen = {} }: ShiftRemoval,
): Promise<Shift> {
  const before = await readPlannableShift(writing, id);
  const changed = Object.entries(before).filter(
    ([name, value]) => name in seen && !isSame(value, seen[name]),
  );
  if (changed.length > 0) throw editClash(commonMessages.changedMeanwhile, Object.fromEntries(changed));
  const [shown] = await toShifts(writing, [before]);
  await deleteShift(writing, before);
  await follow(writing, modules, { before });
  return shown as Shift;
}
