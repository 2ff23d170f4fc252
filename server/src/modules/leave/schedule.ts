import { randomUUIDv7 } from 'node:crypto';
import { mergeEdit } from '@gig/core/edits';
import { invalidField, notFound } from '@gig/core/errors';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import {
  MAX_HOLIDAYS,
  type Holiday,
  type HolidayChanges,
  type NewHoliday,
  type WorkWeekChange,
} from '@gig/core/leave/workSchedule';
import type { Writing } from '../../platform/http/context.ts';
import { readVisibleMember } from '../people/index.ts';
import { readChosenPerson } from './allowances.ts';
import { readWorkSchedule } from './workCalendar.ts';

async function deleteWeek({ db, caller }: Writing, memberId: string | null): Promise<void> {
  await db
    .deleteFrom('workWeeks')
    .where('orgId', '=', caller.organisation.id)
    .where('memberId', memberId ? '=' : 'is', memberId)
    .execute();
}

export async function setWorkWeek(
  writing: Writing,
  { memberId = null, weekdays, seen }: WorkWeekChange,
): Promise<void> {
  if (memberId) await readChosenPerson(writing, memberId);
  const schedule = await readWorkSchedule(writing.db, writing.caller.organisation.id);
  const current = memberId ? schedule.personalWeeks.find((week) => week.memberId === memberId) : schedule;
  mergeEdit({ weekdays: current?.weekdays }, { weekdays, seen });
  await deleteWeek(writing, memberId);
  await writing.db
    .insertInto('workWeeks')
    .values({ orgId: writing.caller.organisation.id, memberId, weekdays: JSON.stringify(weekdays) })
    .execute();
}

export async function clearWorkWeek(writing: Writing, memberId: string): Promise<void> {
  await readVisibleMember(writing, memberId);
  await deleteWeek(writing, memberId);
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
  writing: Writing,
  { id = randomUUIDv7(), ...fields }: NewHoliday,
): Promise<Holiday> {
  const orgId = writing.caller.organisation.id;
  const { holidays } = await readWorkSchedule(writing.db, orgId);
  const taken = holidays.find(({ date }) => date === fields.date);
  if (taken) throw invalidField('date', leaveServerMessages.alreadyHoliday({ holiday: taken.name }));
  if (holidays.length >= MAX_HOLIDAYS)
    throw invalidField('date', leaveServerMessages.tooManyHolidays({ count: MAX_HOLIDAYS }));
  await writing.db
    .insertInto('holidays')
    .values({ ...fields, id, orgId })
    .execute();
  return { ...fields, id };
}

export async function changeHoliday(writing: Writing, id: string, changes: HolidayChanges): Promise<Holiday> {
  const current = await deleteHoliday(writing, id);
  const { date = current.date, name = current.name } = mergeEdit(current, changes);
  return addHoliday(writing, { id, date, name });
}

export async function removeHoliday(writing: Writing, holidayId: string): Promise<void> {
  await deleteHoliday(writing, holidayId);
}
