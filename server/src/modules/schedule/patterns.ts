import { randomUUID } from 'node:crypto';
import { patternShiftId, patternShifts, toPatternId } from '@gig/core/calendar/patterns';
import type { ShiftPattern } from '@gig/core/calendar/shifts';
import { plusDays, type Day } from '@gig/core/days';
import { forbidden, invalidField, notFound, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { LAST_DAY, lastBegunDay } from '@gig/core/schedule/patterns';
import { mayPlanAt } from '@gig/core/schedule/permissions';
import type { NewPattern, TeamPattern } from '@gig/core/schedule/schemas';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import { turnCycle } from '@gig/core/schedule/times';
import { dayIn } from '@gig/core/zone';
import type { NextPart, Writing } from '../../platform/http/context.ts';
import type { DueChange, Modules } from '../../platform/module.ts';
import { listPatterns, toPattern, toShift, withDueChange } from '../calendar/index.ts';
import { readPeopleToPlan, readPlaces, requireNotOwnPast, requirePlannable } from './access.ts';
import { announcePlans, whoAndWhere } from './changes.ts';
import { tell } from './notices.ts';
import { requirePatternFits } from './overlaps.ts';
import { deleteShift, endPattern, insertPatterns } from './rows.ts';
import { readTemplateFilter } from './templates.ts';

export function newPatternId(): string {
  return toPatternId(randomUUID());
}

/** Ends it before this date, but keeps a shift that has begun. False if that changes nothing. */
export async function stopFrom(writing: Writing, pattern: ShiftPattern, day: Day): Promise<boolean> {
  const toDate = [plusDays(day, -1), lastBegunDay(pattern, writing.now)].sort()[1] as Day;
  if (pattern.toDate !== null && pattern.toDate <= toDate) return false;
  await endPattern(writing, pattern, toDate);
  return true;
}

function requireNotOwnPastPattern(writing: Writing, pattern: ShiftPattern): void {
  const range = { from: pattern.fromDate, to: plusDays(pattern.fromDate, pattern.cycle.length) };
  const [first] = patternShifts([pattern], [], range);
  if (first) requireNotOwnPast(writing, pattern.memberId, first.start);
}

async function stopOthers(writing: Writing, person: Member, from: Day): Promise<ShiftPattern[]> {
  const { db, caller } = writing;
  const { patterns } = await listPatterns(db, person.orgId, { from, to: LAST_DAY, memberIds: [person.id] });
  for (const pattern of patterns) {
    if (!mayPlanAt(caller, pattern.branchId, person))
      throw forbidden(scheduleServerMessages.otherBranchPattern({ name: person.displayName }));
    await stopFrom(writing, pattern, from);
  }
  return patterns;
}

/** Open shifts that another pattern left behind are filled by this one's at the same place and times. */
async function fillOpenShifts(writing: Writing, pattern: ShiftPattern): Promise<void> {
  const { db, caller, now } = writing;
  const rows = await db
    .selectFrom('shifts')
    .selectAll()
    .where(({ and }) => and({ orgId: caller.organisation.id, memberId: null, branchId: pattern.branchId }))
    .where('day', '>=', plusDays(dayIn(now, pattern.timeZone), -1))
    .where('patternId', 'is not', null)
    .execute();
  for (const [day, open] of Map.groupBy(rows.map(toShift), (shift) => shift.day)) {
    const [made] = patternShifts([pattern], [], { from: day, to: day });
    const filled = open.find(({ start, end }) => start === made?.start && end === made.end);
    if (!filled) continue;
    await deleteShift(writing, filled);
    await announcePlans(writing, [filled]);
  }
}

async function givePatterns(
  writing: Writing,
  { memberIds, staggerDays, replace, fromDate, toDate = null, ...fields }: TeamPattern,
  peopleField: string,
): Promise<{ answer: ShiftPattern[]; change: DueChange }> {
  const people = await readPeopleToPlan(writing, memberIds, peopleField);
  const [placeOf, templateAt] = [await readPlaces(writing), await readTemplateFilter(writing)];
  const added: ShiftPattern[] = [];
  const stopped: ShiftPattern[] = [];
  for (const [index, person] of people.entries()) {
    const place = placeOf(fields.branchId, person);
    const cycle = turnCycle(fields.cycle, -index * staggerDays).map(
      (times) => times && { ...times, templateId: templateAt(times.templateId, place.branchId) },
    );
    const pattern = { id: newPatternId(), memberId: person.id, ...place, fromDate, toDate, cycle };
    requireNotOwnPastPattern(writing, pattern);
    if (replace) stopped.push(...(await stopOthers(writing, person, fromDate)));
    await requirePatternFits(writing, pattern);
    await fillOpenShifts(writing, pattern);
    await tell(writing, 'schedule.published', {
      memberId: person.id,
      branchId: place.branchId,
      fromDate,
      toDate,
    });
    added.push(pattern);
  }
  await insertPatterns(writing, added);
  await announcePlans(writing, [...added, ...stopped]);
  const to = replace ? undefined : (toDate ?? undefined);
  return { answer: added, change: { ...whoAndWhere([...added, ...stopped]), from: fromDate, to } };
}

export function addPattern(modules: Modules, { memberId, ...fields }: NewPattern): NextPart<ShiftPattern> {
  return withDueChange(modules, async (writing) => {
    const team = { ...fields, memberIds: [memberId], staggerDays: 0 };
    const { answer, change } = await givePatterns(writing, team, 'memberId');
    return { answer: answer[0] as ShiftPattern, change };
  });
}

export function addTeamPattern(modules: Modules, team: TeamPattern): NextPart<{ items: ShiftPattern[] }> {
  return withDueChange(modules, async (writing) => {
    const { answer, change } = await givePatterns(writing, team, 'memberIds');
    return { answer: { items: answer }, change };
  });
}

async function readPlannablePattern(writing: Writing, id: string): Promise<ShiftPattern> {
  const row = await writing.db
    .selectFrom('shiftPatterns')
    .selectAll()
    .where('orgId', '=', writing.caller.organisation.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await requirePlannable(writing, { ...row, published: true });
  return toPattern(row);
}

async function tellOfEnd(writing: Writing, pattern: ShiftPattern, fromDate: Day): Promise<void> {
  const { memberId, branchId } = pattern;
  await tell(writing, 'schedule.stopped', { memberId, branchId, fromDate });
  await announcePlans(writing, [pattern]);
}

export function stopPattern(modules: Modules, id: string, from: Day): NextPart<void> {
  return withDueChange(modules, async (writing) => {
    const pattern = await readPlannablePattern(writing, id);
    if (from < dayIn(writing.now, pattern.timeZone))
      throw invalidField('fromDate', scheduleServerMessages.stopInPast);
    if (await stopFrom(writing, pattern, from)) await tellOfEnd(writing, pattern, from);
    return { answer: undefined, change: { ...whoAndWhere([pattern]), from, to: undefined } };
  });
}

export function removePattern(modules: Modules, id: string): NextPart<void> {
  return withDueChange(modules, async (writing) => {
    const pattern = await readPlannablePattern(writing, id);
    const { memberId, fromDate, toDate } = pattern;
    requireNotOwnPastPattern(writing, pattern);
    const worked = await writing.db
      .selectFrom('attendance')
      .select('id')
      .where('memberId', '=', memberId)
      .where('voided', '=', 0)
      .where('shiftId', '>=', patternShiftId(id, fromDate))
      .where('shiftId', '<=', patternShiftId(id, LAST_DAY))
      .limit(1)
      .executeTakeFirst();
    if (worked) throw new Refusal('locked', scheduleServerMessages.patternWorked);
    await endPattern(writing, pattern, plusDays(fromDate, -1));
    await tellOfEnd(writing, pattern, fromDate);
    return {
      answer: undefined,
      change: { ...whoAndWhere([pattern]), from: fromDate, to: toDate ?? undefined },
    };
  });
}
