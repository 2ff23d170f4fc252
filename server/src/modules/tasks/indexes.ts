// The conditions that let a query of tasks use the right index. docs/speed.md has what each gains.
import type { Instant } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import { unindexed } from '../../platform/db/planning.ts';

type Condition = Expression<SqlBool>;

/** A task's branch as the indexes hold it, where '' stands for none. */
export const branchKey = sql<string>`coalesce(tasks."branchId", '')`;

/** For tasks that are found by their ids, so that no index of the whole organisation is read for them. */
export const orgIdAsFilter = unindexed('tasks.orgId');

/** For tasks that are found in the list's order, which the index of due times would have to sort. */
export const dueAtAsFilter = unindexed('tasks.dueAt');

/** An unfinished task's sort key starts with its due time, or with this if it has none. */
export const UNDATED_KEY = '9';

export function sortedFrom(key: Instant | typeof UNDATED_KEY): Condition {
  return sql`tasks."sortKey" >= ${key}`;
}

export function sortedBefore(key: Instant): Condition {
  return sql`tasks."sortKey" < ${key}`;
}

/** The lists' indexes hold the start of the text and whether there is more, so few rows have to be opened. */
export function containing(word: string): Condition {
  const like = sql`like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return sql`(substr(tasks."searchText", 1, 200) ${like}
    or ((length(tasks."searchText") > 200) = true and tasks."searchText" ${like}))`;
}
