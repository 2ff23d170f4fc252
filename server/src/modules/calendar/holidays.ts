import { randomUUIDv7 } from 'node:crypto';
import { holidaysClash, requireRoomForHolidays } from '@gig/core/calendar/holidays';
import { holidayMessages } from '@gig/core/calendar/messages';
import type { Holiday, HolidayChanges, NewHoliday } from '@gig/core/calendar/workSchedule';
import { mergeEdit } from '@gig/core/edits';
import { invalidField, notFound } from '@gig/core/errors';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import type { Changed } from '../../platform/dueChanges.ts';
import { requireOpenBranches } from '../people/index.ts';
import { listHolidays, toHoliday } from './workCalendar.ts';

function onItsDate({ date }: Holiday): DueChange {
  return { from: date, to: date };
}

async function deleteHoliday({ db, caller }: Writing, holidayId: string): Promise<Holiday> {
  const row = await db
    .deleteFrom('holidays')
    .where('orgId', '=', caller.organisation.id)
    .where('id', '=', holidayId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return toHoliday(row);
}

export async function insertHolidays({ db, caller }: Writing, holidays: readonly Holiday[]): Promise<void> {
  if (holidays.length === 0) return;
  const orgId = caller.organisation.id;
  await db
    .insertInto('holidays')
    .values(holidays.map((holiday) => ({ ...holiday, orgId, branchIds: JSON.stringify(holiday.branchIds) })))
    .execute();
}

/** `before` holds the branches that it had, which may have been deleted since. */
async function storeHoliday(writing: Writing, holiday: Holiday, before: readonly string[]): Promise<void> {
  const { db, caller } = writing;
  const orgId = caller.organisation.id;
  const added = holiday.branchIds.filter((id) => !before.includes(id));
  await requireOpenBranches(db, orgId, added, 'branchIds');
  const holidays = await listHolidays(db, orgId);
  const taken = holidays.find((other) => holidaysClash(holiday, other));
  if (taken) throw invalidField('date', holidayMessages.alreadyHoliday({ holiday: taken.name }));
  requireRoomForHolidays([...holidays, holiday]);
  await insertHolidays(writing, [holiday]);
}

export async function addHoliday(
  writing: Writing,
  { id = randomUUIDv7(), ...fields }: NewHoliday,
): Promise<Changed<Holiday>> {
  const holiday = { ...fields, id };
  await storeHoliday(writing, holiday, []);
  return { answer: holiday, change: onItsDate(holiday) };
}

export async function changeHoliday(
  writing: Writing,
  id: string,
  changes: HolidayChanges,
): Promise<Changed<Holiday>> {
  const current = await deleteHoliday(writing, id);
  const answer = { ...current, ...mergeEdit(current, changes) };
  await storeHoliday(writing, answer, current.branchIds);
  return { answer, change: [current, answer].map(onItsDate) };
}

export async function removeHoliday(writing: Writing, holidayId: string): Promise<Changed<void>> {
  return { answer: undefined, change: onItsDate(await deleteHoliday(writing, holidayId)) };
}
