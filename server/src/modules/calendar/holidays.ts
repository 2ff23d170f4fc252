import { randomUUIDv7 } from 'node:crypto';
import { holidayMessages } from '@gig/core/calendar/messages';
import {
  MAX_HOLIDAYS,
  type Holiday,
  type HolidayChanges,
  type NewHoliday,
} from '@gig/core/calendar/workSchedule';
import { mergeEdit } from '@gig/core/edits';
import { invalidField, notFound } from '@gig/core/errors';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import type { Changed } from '../../platform/dueChanges.ts';
import { listHolidays } from './workCalendar.ts';

function onItsDate({ date }: Holiday): DueChange {
  return { from: date, to: date };
}

async function deleteHoliday({ db, caller }: Writing, holidayId: string): Promise<Holiday> {
  return db
    .deleteFrom('holidays')
    .where('orgId', '=', caller.organisation.id)
    .where('id', '=', holidayId)
    .returning(['id', 'date', 'name'])
    .executeTakeFirstOrThrow(notFound);
}

export async function addHoliday(
  { db, caller }: Writing,
  { id = randomUUIDv7(), ...fields }: NewHoliday,
): Promise<Changed<Holiday>> {
  const orgId = caller.organisation.id;
  const holidays = await listHolidays(db, orgId);
  const taken = holidays.find(({ date }) => date === fields.date);
  if (taken) throw invalidField('date', holidayMessages.alreadyHoliday({ holiday: taken.name }));
  if (holidays.length >= MAX_HOLIDAYS)
    throw invalidField('date', holidayMessages.tooManyHolidays({ count: MAX_HOLIDAYS }));
  const holiday = { ...fields, id };
  await db
    .insertInto('holidays')
    .values({ ...holiday, orgId })
    .execute();
  return { answer: holiday, change: onItsDate(holiday) };
}

export async function changeHoliday(
  writing: Writing,
  id: string,
  changes: HolidayChanges,
): Promise<Changed<Holiday>> {
  const current = await deleteHoliday(writing, id);
  const { date = current.date, name = current.name } = mergeEdit(current, changes);
  const { answer } = await addHoliday(writing, { id, date, name });
  return { answer, change: [current, answer].map(onItsDate) };
}

export async function removeHoliday(writing: Writing, holidayId: string): Promise<Changed<void>> {
  return { answer: undefined, change: onItsDate(await deleteHoliday(writing, holidayId)) };
}
