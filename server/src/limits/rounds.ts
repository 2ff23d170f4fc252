import { Refusal } from '@gig/core/errors';
import type { Series } from '@gig/core/tasks/series';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/schema.ts';
import type { Writing } from '../http/context.ts';
import { explainExcess } from './limits.ts';
import type { Usage } from './usage.ts';

/** A round counts once more for each this many bytes that it copies from its series. */
const BYTES_PER_ROUND = sql.lit(2_000);
const MB_PER_ROUND = 0.003;

/** In a day. */
interface Rounds {
  atMost: number;
  onAverage: number;
}

/** Anybody can found many free organisations, so those that have an Owner in common share one limit. */
async function listSharers({ db, caller: { organisation } }: Writing): Promise<string[]> {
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

function itemsIn(list: string): RawBuilder<number> {
  return sql`(1 + length(${sql.ref(list)}) - length(replace(${sql.ref(list)}, ',', '')))`;
}

/** Of one series, on a day on which it runs. */
const dailyRounds = sql<number>`${itemsIn('times')} * (1 +
  (octet_length(description) + octet_length(checklist) + octet_length("assigneeIds")) / ${BYTES_PER_ROUND})`;

async function countRounds(db: Db, column: 'id' | 'orgId', ids: string[]): Promise<Rounds> {
  return db
    .selectFrom('taskSeries')
    .select(sql<number>`coalesce(sum(${dailyRounds}), 0)`.as('atMost'))
    .select(sql<number>`coalesce(sum(${dailyRounds} * ${itemsIn('weekdays')}), 0) / 7.0`.as('onAverage'))
    .where(column, 'in', ids)
    .where('stoppedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Undoes a change to a series that adds rounds past the limit. An organisation that is past it can make any other. */
export async function withinRoundLimit(
  usage: Usage,
  writing: Writing,
  change: () => Promise<Series>,
  seriesId = '',
): Promise<Series> {
  const { db, caller } = writing;
  const before = await countRounds(db, 'id', [seriesId]);
  const series = await change();
  const after = await countRounds(db, 'id', [series.id]);
  if (after.onAverage > before.onAverage) {
    const all = await countRounds(db, 'orgId', await listSharers(writing));
    const excess = await explainExcess(db, caller.organisation, 'rounds', all.onAverage);
    if (excess) throw new Refusal('limit_reached', `${excess} A round with a lot of text counts as several.`);
  }
  // The job makes the coming day's rounds, and would make them afresh for each series or time that is put in.
  usage.addMegabytes(writing, after.atMost * MB_PER_ROUND);
  return series;
}
