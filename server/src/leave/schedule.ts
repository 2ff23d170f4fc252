import { randomUUIDv7 } from 'node:crypto';
import { invalidField, notFound } from '@gig/core/errors';
import { countDays, countingFor } from '@gig/core/leave/counting';
import {
  MAX_HOLIDAYS,
  type Holiday,
  type HolidayFields,
  type NewHoliday,
  type WorkWeekChange,
} from '@gig/core/leave/workSchedule';
import { sql } from 'kysely';
import { orgChanged, personAndOverseers } from '../events/announcements.ts';
import type { Writing } from '../http/context.ts';
import { readVisibleMember } from '../people/queries.ts';
import { readChosenPerson } from './allowances.ts';
import { reviseRequest } from './records.ts';
import { readWorkCalendar, readWorkSchedule } from './workCalendar.ts';

const countedList = sql<string | null>`(select string_agg(day, ',' order by day) from "leaveDays"
  where "requestId" = "leaveRequests".id)`.as('countedList');

/** Pending leave follows a change of the work calendar. Decided leave never does. */
async function applyCalendarChange(writing: Writing): Promise<void> {
  const { db, caller, announce } = writing;
  const orgId = caller.organisation.id;
  const calendar = await readWorkCalendar(db, orgId);
  const pending = await db
    .selectFrom('leaveRequests')
    .selectAll()
    .select(countedList)
    .where('orgId', '=', orgId)
    .where('status', '=', 'pending')
    .execute();
  for (const request of pending) {
    const dates = { ...request, halfDay: request.halfDay === 1 };
    const counted = countDays(dates, countingFor(calendar, request.memberId));
    if (counted.map(({ day }) => day).join() === (request.countedList ?? '')) continue;
    await reviseRequest(writing, request, { kind: 'recounted', counted });
    const audience = personAndOverseers(await readVisibleMember(writing, request.memberId));
    announce({ type: 'leave.changed', orgId, ids: [request.id], audience });
  }
  announce(orgChanged(orgId));
}

async function deleteWeek({ db, caller }: Writing, memberId: string | null): Promise<void> {
  await db
    .deleteFrom('workWeeks')
    .where('orgId', '=', caller.organisation.id)
    .where('memberId', memberId ? '=' : 'is', memberId)
    .execute();
}

export async function setWorkWeek(
  writing: Writing,
  { memberId = null, weekdays }: WorkWeekChange,
): Promise<void> {
  if (memberId) await readChosenPerson(writing, memberId);
  await deleteWeek(writing, memberId);
  await writing.db
    .insertInto('workWeeks')
    .values({ orgId: writing.caller.organisation.id, memberId, weekdays: JSON.stringify(weekdays) })
    .execute();
  await applyCalendarChange(writing);
}

export async function clearWorkWeek(writing: Writing, memberId: string): Promise<void> {
  await readVisibleMember(writing, memberId);
  await deleteWeek(writing, memberId);
  await applyCalendarChange(writing);
}

async function deleteHoliday({ db, caller }: Writing, holidayId: string): Promise<void> {
  await db
    .deleteFrom('holidays')
    .where('orgId', '=', caller.organisation.id)
    .where('id', '=', holidayId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

export async function addHoliday(
  writing: Writing,
  { id = randomUUIDv7(), ...fields }: NewHoliday,
): Promise<Holiday> {
  const orgId = writing.caller.organisation.id;
  const { holidays } = await readWorkSchedule(writing.db, orgId);
  const taken = holidays.find(({ date }) => date === fields.date);
  if (taken) throw invalidField('date', `This date is a holiday already: ${taken.name}.`);
  if (holidays.length >= MAX_HOLIDAYS)
    throw invalidField('date', `There can be at most ${MAX_HOLIDAYS} holidays. Remove an old one first.`);
  await writing.db
    .insertInto('holidays')
    .values({ ...fields, id, orgId })
    .execute();
  await applyCalendarChange(writing);
  return { ...fields, id };
}

export async function changeHoliday(writing: Writing, id: string, fields: HolidayFields): Promise<Holiday> {
  await deleteHoliday(writing, id);
  return addHoliday(writing, { ...fields, id });
}

export async function removeHoliday(writing: Writing, holidayId: string): Promise<void> {
  await deleteHoliday(writing, holidayId);
  await applyCalendarChange(writing);
}
