import { calendarMessages, holidayMessages } from '@gig/core/calendar/messages';
import { weekSetFor } from '@gig/core/calendar/workingDays';
import { MAX_DATED_WEEKS, toWorkCalendar, type WorkWeekChange } from '@gig/core/calendar/workSchedule';
import { plusDays, type Day, type Weekday } from '@gig/core/days';
import { isSame, mergeEdit } from '@gig/core/edits';
import { invalidField } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { dayIn } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import { readMembers, readVisibleMember } from '../people/index.ts';
import type { Changed } from '../../platform/dueChanges.ts';
import { listWeeks } from './workCalendar.ts';

/** Checks a `memberId` that came in an Owner's body. */
export async function readChosenPerson({ db, caller }: Writing, memberId: string): Promise<Member> {
  const [person] = await readMembers(db, caller.organisation.id, [memberId]);
  if (!person) throw invalidField('memberId', holidayMessages.notAMember);
  return person;
}

/** It holds until the next week that was set, which stays. Changing one back to the week before it removes it. */
async function storeWeek(
  { db, caller, now }: Writing,
  {
    memberId = null,
    weekdays,
    seen,
    ...chosen
  }: Omit<WorkWeekChange, 'weekdays'> & { weekdays: Weekday[] | null },
): Promise<Changed<void>> {
  const { id: orgId, timeZone } = caller.organisation;
  const fromDate = chosen.fromDate ?? dayIn(now, timeZone);
  const weeks = await listWeeks(db, orgId, { memberIds: memberId ? [memberId] : [] });
  const calendar = toWorkCalendar({ weeks, holidays: [] });
  const own = calendar.weeks.get(memberId) ?? [];
  const current = weekSetFor(calendar, memberId, fromDate);
  mergeEdit({ weekdays: current }, { weekdays, seen });

  const isReplacing = own.some((week) => week.fromDate === fromDate);
  const changed = {
    answer: undefined,
    change: { memberIds: memberId ? [memberId] : undefined, from: fromDate },
  };
  // A repeat still reports the change, as the first sending may have been cut short while leave was recounted.
  if (isSame(current, weekdays) && (isReplacing || !weekdays)) return changed;
  if (!isReplacing && own.length >= MAX_DATED_WEEKS)
    throw invalidField('fromDate', calendarMessages.tooManyWeeks({ count: MAX_DATED_WEEKS }));
  await db
    .deleteFrom('workWeeks')
    .where('orgId', '=', orgId)
    .where('memberId', memberId ? '=' : 'is', memberId)
    .where('fromDate', '=', fromDate)
    .execute();
  if (!isReplacing || !isSame(weekSetFor(calendar, memberId, plusDays(fromDate, -1)), weekdays)) {
    await db
      .insertInto('workWeeks')
      .values({ orgId, memberId, fromDate, weekdays: weekdays && JSON.stringify(weekdays) })
      .execute();
  }
  return changed;
}

export async function setWorkWeek(writing: Writing, change: WorkWeekChange): Promise<Changed<void>> {
  if (change.memberId) await readChosenPerson(writing, change.memberId);
  return storeWeek(writing, change);
}

export async function clearWorkWeek(
  writing: Writing,
  memberId: string,
  fromDate?: Day,
): Promise<Changed<void>> {
  await readVisibleMember(writing, memberId);
  return storeWeek(writing, { memberId, fromDate, weekdays: null });
}
