import { Refusal } from '@gig/core/errors';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { Series } from '@gig/core/tasks/series';
import { sql } from 'kysely';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { findPassedLimit } from '../../platform/limits/limits.ts';
import type { Usage } from '../../platform/limits/usage.ts';

/** A round counts once more for each this many bytes that it copies from its series. */
const BYTES_PER_ROUND = 2_000;
const MB_PER_ROUND = 0.003;

/** Anybody can found many free organisations, so those that have an Owner in common share one limit. */
export async function listSharers({ db, caller: { organisation } }: Reading): Promise<string[]> {
  if (organisation.plan !== 'free') return [organisation.id];
  const sharers = await db
    .selectFrom('members as here')
    .innerJoin('members as there', 'there.userId', 'here.userId')
    .innerJoin('organisations', 'organisations.id', 'there.orgId')
    .select('there.orgId')
    .where('here.orgId', '=', organisation.id)
    .where('here.role', '=', 'owner')
    .where('here.status', '=', 'active')
    .where('there.role', '=', 'owner')
    .where('there.status', '=', 'active')
    .where('plan', '=', 'free')
    .execute();
  return [organisation.id, ...sharers.map(({ orgId }) => orgId)];
}

/** On a day on which it runs. */
function dailyRoundsOf({ times, description, checklist, assigneeIds }: Series): number {
  const bytes = Buffer.byteLength(description + JSON.stringify(checklist) + JSON.stringify(assigneeIds));
  return times.length * (1 + Math.floor(bytes / BYTES_PER_ROUND));
}

export function weeklyRoundsOf(series: Series): number {
  const days = series.monthDay ? 1 / 4 : series.weekdays.length / series.everyWeeks;
  return Math.ceil(dailyRoundsOf(series) * days);
}

/** Refuses a series or an edit that adds rounds past the limit. An organisation that is past it can make any other. */
export async function admitRounds(
  usage: Usage,
  writing: Writing,
  after: Series,
  before?: Series,
): Promise<void> {
  const { db, caller } = writing;
  const added = weeklyRoundsOf(after) - (before ? weeklyRoundsOf(before) : 0);
  if (added > 0) {
    const stored = await db
      .selectFrom('taskSeries')
      .select(sql<number>`coalesce(sum("weeklyRounds"), 0)`.as('weekly'))
      .where('orgId', 'in', await listSharers(writing))
      .where('stoppedAt', 'is', null)
      .executeTakeFirstOrThrow();
    const limit = await findPassedLimit(db, caller.organisation, 'rounds', (stored.weekly + added) / 7);
    if (limit) throw new Refusal('limit_reached', commonServerMessages.roundsLimit({ count: limit }));
  }
  // The job makes the coming day's rounds, and would make them afresh for each series or time that is put in.
  usage.addMegabytes(writing, dailyRoundsOf(after) * MB_PER_ROUND);
}
