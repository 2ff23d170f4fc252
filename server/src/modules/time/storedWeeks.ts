import { plusDays, type Day } from '@gig/core/days';
import { weekStartOf } from '@gig/core/orgs/weeks';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Reading, Writing } from '../../platform/http/context.ts';
import type { StoredWeeks } from '../../platform/module.ts';

/** More would hold other organisations' punches up, so the weeks of older rows stay as they are. */
const MOST_ROWS_RECUT = 1_000;
const BEFORE_ANY_DAY = '';
/** A line of history has no date of its own, and follows the middle of its week. */
const DAYS_TO_MIDWEEK = 3;

function latest(days: (Day | undefined)[]): Day {
  return days.reduce<Day>((found, day = BEFORE_ANY_DAY) => (day > found ? day : found), BEFORE_ANY_DAY);
}

function linesAfter({ caller }: Reading, day: Day): Expression<SqlBool> {
  return sql`"memberId" in (select id from members where "orgId" = ${caller.organisation.id}) and "weekStart" > ${day}`;
}

async function lastKeptOfEntries({ db, caller }: Reading): Promise<Day> {
  const entries = db.selectFrom('timeEntries').where('orgId', '=', caller.organisation.id).limit(1);
  const found = await Promise.all([
    entries.select('day').orderBy('day', 'desc').offset(MOST_ROWS_RECUT).executeTakeFirst(),
    ...(['submitted', 'approved', 'rejected'] as const).map((status) =>
      entries
        .select('weekStart as day')
        .where('status', '=', status)
        .orderBy('weekStart', 'desc')
        .executeTakeFirst(),
    ),
  ]);
  return latest(found.map((row) => row?.day));
}

async function lastKeptDay(reading: Reading): Promise<Day | null> {
  const ofEntries = await lastKeptOfEntries(reading);
  // Hours that were rejected and then changed are drafts again, and only the history says that they were submitted.
  const lines = await reading.db
    .selectFrom('timeEvents')
    .select(['weekStart', 'kind'])
    .where(linesAfter(reading, ofEntries))
    .orderBy('weekStart', 'desc')
    .limit(MOST_ROWS_RECUT + 1)
    .execute();
  const kept = lines.find(
    ({ kind }, place) =>
      place === MOST_ROWS_RECUT || ['submitted', 'approved', 'rejected', 'withdrawn'].includes(kind),
  );
  return kept?.weekStart ?? (ofEntries || null);
}

function byCases(column: string, days: Day[], weekOf: (day: Day) => Day): Expression<Day> {
  const cases = days.map((day) => sql`when ${day} then ${weekOf(day)}`);
  return sql`case ${sql.ref(column)} ${sql.join(cases, sql` `)} end`;
}

async function recut(writing: Writing, through: Day | null): Promise<void> {
  const { db, caller } = writing;
  const { organisation } = caller;
  const after = through ?? BEFORE_ANY_DAY;

  const entries = sql<SqlBool>`"orgId" = ${organisation.id} and day > ${after}`;
  const days = await db.selectFrom('timeEntries').select('day').distinct().where(entries).execute();
  if (days.length > 0) {
    const weekStart = byCases(
      'day',
      days.map(({ day }) => day),
      (day) => weekStartOf(organisation, day),
    );
    await db.updateTable('timeEntries').set({ weekStart }).where(entries).execute();
  }

  const lines = linesAfter(writing, after);
  const weeks = await db.selectFrom('timeEvents').select('weekStart').distinct().where(lines).execute();
  if (weeks.length > 0) {
    const weekStart = byCases(
      'weekStart',
      weeks.map((week) => week.weekStart),
      (day) => weekStartOf(organisation, plusDays(day, DAYS_TO_MIDWEEK)),
    );
    await db.updateTable('timeEvents').set({ weekStart }).where(lines).execute();
  }
}

export const storedWeeks: StoredWeeks = { lastKeptDay, recut };
