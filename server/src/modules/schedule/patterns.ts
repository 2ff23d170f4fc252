import { randomUUID } from 'node:crypto';
import { patternShiftId, patternShifts, toPatternId } from '@gig/core/calendar/patterns';
import type { ShiftPattern } from '@gig/core/calendar/shifts';
import { plusDays, type Day } from '@gig/core/days';
import { isSame } from '@gig/core/edits';
import { forbidden, invalidField, notFound, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { LAST_DAY, lastBegunDay } from '@gig/core/schedule/patterns';
import { mayPlanAt } from '@gig/core/schedule/permissions';
import type { NewPattern, TeamPattern } from '@gig/core/schedule/schemas';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import { turnCycle } from '@gig/core/schedule/times';
import { dayIn, type Instant } from '@gig/core/zone';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { listPatterns, toPattern, toShift, withDueChange, type Changed } from '../calendar/index.ts';
import { readMembers } from '../people/index.ts';
import { readPeopleToPlan, readPlaces, requireNotOwnPast, requirePlannable } from './access.ts';
import { announcePlans, whoAndWhere } from './changes.ts';
import { tell } from './notices.ts';
import { requirePatternFits } from './overlaps.ts';
import { deleteShift, endPattern, insertPatterns } from './rows.ts';
import { readTemplateFilter } from './templates.ts';

export function newPatternId(): string {
  return toPatternId(randomUUID());
}

/** Its last date once it is stopped from this one. A shift that has begun stays. */
function lastDayIfStopped(pattern: ShiftPattern, day: Day, now: Instant): Day {
  const toDate = [plusDays(day, -1), lastBegunDay(pattern, now)].sort()[1] as Day;
  return pattern.toDate !== null && pattern.toDate < toDate ? pattern.toDate : toDate;
}

/** False if that changes nothing. */
async function stopFrom(writing: Writing, pattern: ShiftPattern, day: Day): Promise<boolean> {
  const toDate = lastDayIfStopped(pattern, day, writing.now);
  if (toDate === pattern.toDate) return false;
  await endPattern(writing, pattern, toDate);
  return true;
}

function requireNotOwnPastPattern(writing: Writing, pattern: ShiftPattern): void {
  const range = { from: pattern.fromDate, to: plusDays(pattern.fromDate, pattern.cycle.length) };
  const [first] = patternShifts([pattern], [], range);
  if (first) requireNotOwnPast(writing, pattern.memberId, first.start);
}

/** The patterns that a new one replaces, each with the last date that it will then have. */
async function listReplaced(
  { db, caller, now }: Writing,
  person: Member,
  from: Day,
): Promise<ShiftPattern[]> {
  const { patterns } = await listPatterns(db, person.orgId, { from, to: LAST_DAY, memberIds: [person.id] });
  if (!patterns.every(({ branchId }) => mayPlanAt(caller, branchId, person)))
    throw forbidden(scheduleServerMessages.otherBranchPattern({ name: person.displayName }));
  return patterns.map((pattern) => ({ ...pattern, toDate: lastDayIfStopped(pattern, from, now) }));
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

interface Admitted {
  pattern: ShiftPattern;
  replaced: ShiftPattern[];
  /** They have it already, from an earlier try. */
  isHeld?: boolean;
}

/** The person's pattern that is just like this one, if giving it again would change nothing. */
async function findHeld(
  { db, caller, now }: Writing,
  pattern: ShiftPattern,
  replace: boolean | undefined,
): Promise<ShiftPattern | undefined> {
  const theirs = { from: pattern.fromDate, to: LAST_DAY, memberIds: [pattern.memberId] };
  const { patterns, gaps } = await listPatterns(db, caller.organisation.id, theirs);
  const held = patterns.find(
    (other) => other.cycle.length === pattern.cycle.length && isSame(other, { ...pattern, id: other.id }),
  );
  const isLeftAlone = (other: ShiftPattern): boolean =>
    other === held
      ? gaps.every(({ patternId }) => patternId !== other.id)
      : lastDayIfStopped(other, pattern.fromDate, now) === other.toDate;
  return !replace || patterns.every(isLeftAlone) ? held : undefined;
}

/** Makes and checks the pattern of the team's person at `index`, and stores nothing. */
async function admit(
  writing: Writing,
  team: TeamPattern,
  index: number,
  field: 'memberId' | 'memberIds',
): Promise<Admitted> {
  const { memberIds, staggerDays, fromDate, toDate = null } = team;
  const [person] = (await readPeopleToPlan(writing, memberIds.slice(index, index + 1), field)) as [Member];
  const place = (await readPlaces(writing))(team.branchId, person);
  const templateAt = await readTemplateFilter(writing);
  const cycle = turnCycle(team.cycle, -index * staggerDays).map(
    (times) => times && { ...times, templateId: templateAt(times.templateId, place.branchId) },
  );
  const pattern = { id: newPatternId(), memberId: person.id, ...place, fromDate, toDate, cycle };
  const held = field === 'memberIds' && (await findHeld(writing, pattern, team.replace));
  if (held) return { pattern: held, replaced: [], isHeld: true };
  requireNotOwnPastPattern(writing, pattern);
  const replaced = team.replace ? await listReplaced(writing, person, fromDate) : [];
  await requirePatternFits(writing, pattern, replaced);
  return { pattern, replaced };
}

async function give(
  writing: Writing,
  { pattern, replaced, isHeld }: Admitted,
): Promise<Changed<ShiftPattern>> {
  const { memberId, branchId, fromDate, toDate } = pattern;
  // The earlier try may have ended before leave and records had followed it.
  if (isHeld)
    return { answer: pattern, change: { ...whoAndWhere([pattern]), from: fromDate, to: undefined } };
  for (const former of replaced) await endPattern(writing, former, former.toDate ?? LAST_DAY);
  await insertPatterns(writing, [pattern]);
  await fillOpenShifts(writing, pattern);
  await tell(writing, 'schedule.published', { memberId, branchId, fromDate, toDate });
  await announcePlans(writing, [pattern, ...replaced]);
  const to = replaced.length > 0 ? undefined : (toDate ?? undefined);
  return { answer: pattern, change: { ...whoAndWhere([pattern, ...replaced]), from: fromDate, to } };
}

export function addPattern(modules: Modules, { memberId, ...fields }: NewPattern): NextPart<ShiftPattern> {
  const team = { ...fields, memberIds: [memberId], staggerDays: 0 };
  return withDueChange(modules, async (writing) => give(writing, await admit(writing, team, 0, 'memberId')));
}

/** As `admit`, when those before `index` have been given theirs. A refusal then says who is left. */
async function admitNext(writing: Writing, team: TeamPattern, index: number): Promise<Admitted> {
  try {
    return await admit(writing, team, index, 'memberIds');
  } catch (error) {
    if (index === 0 || !(error instanceof Refusal)) throw error;
    const left = await readMembers(writing.db, writing.caller.organisation.id, team.memberIds.slice(index));
    const names = left.map(({ displayName }) => displayName);
    throw new Refusal(error.code, scheduleServerMessages.teamUnfinished({ names }));
  }
}

/**
 * One person to a part. Everybody is checked before anybody is given theirs, and once more then. If it is cut short,
 * the same request completes it.
 */
export function addTeamPattern(modules: Modules, team: TeamPattern): NextPart<{ items: ShiftPattern[] }> {
  const items: ShiftPattern[] = [];
  let checked = 0;
  let giving: NextPart<ShiftPattern> | undefined;
  return async (writing) => {
    if (checked < team.memberIds.length) {
      await admit(writing, team, checked++, 'memberIds');
      return UNFINISHED;
    }
    giving ??= withDueChange(modules, async (first) =>
      give(first, await admitNext(first, team, items.length)),
    );
    const given = await giving(writing);
    if (given === UNFINISHED) return UNFINISHED;
    giving = undefined;
    return items.push(given) < team.memberIds.length ? UNFINISHED : { items };
  };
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
