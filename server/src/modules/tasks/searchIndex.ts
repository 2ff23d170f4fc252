import { searchWords } from '@gig/core/search';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isSqlite } from '../../platform/db/planning.ts';
import type { Db } from '../../platform/db/schema.ts';

/** Past this many, reading the tasks in the list's order is quicker than opening each. */
export const MAX_LIKELY_TASKS = 500;
const PAGES_PER_SMALL_MERGE = 2;
/** The merges must keep up with what is added, which is merged again at each level of the index. */
const CHARACTERS_PER_MERGED_PAGE = 250;
const USUAL_AUTOMERGE = 4;

/** The index holds runs of three characters. These few cover the word, and are quicker to intersect than all of them. */
function trigramsOf(word: string): string[] {
  const characters = [...word];
  if (characters.length < 3) return [];
  return [...(word.match(/.{3}/gsu) ?? []), characters.slice(-3).join('')];
}

/**
 * Every task that holds the words, and a few that only hold their pieces, in any organisation. Nothing where the index
 * does not help: for common or short words, and on PostgreSQL.
 */
export async function findLikelyTasks(db: Db, search = ''): Promise<Expression<SqlBool> | undefined> {
  const trigrams = [...new Set(searchWords(search).flatMap(trigramsOf))];
  if (trigrams.length === 0 || !isSqlite(db)) return undefined;
  const phrases = trigrams.map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(' ');
  const { rows } = await sql<{ rowid: number }>`
    select rowid from "searchIndex" where "searchIndex" match ${phrases} limit ${MAX_LIKELY_TASKS + 1}`.execute(
    db,
  );
  if (rows.length > MAX_LIKELY_TASKS) return undefined;
  const numbers = JSON.stringify(rows.map(({ rowid }) => rowid));
  return sql`tasks.id in (select "taskId" from "searchNumbers" where number in (select value from json_each(${numbers})))`;
}

/**
 * For work that deletes tasks, or gives one the `added` text. Left to itself, the index would now and then merge
 * hundreds of pages with everybody waiting, so here it merges a few each time instead.
 */
export async function withSmallMerge(db: Db, work: () => Promise<unknown>, added = ''): Promise<void> {
  if (!isSqlite(db)) return void (await work());
  const tell = (command: string, value: number): Promise<unknown> =>
    sql`insert into "searchIndex" ("searchIndex", rank) values (${sql.lit(command)}, ${sql.lit(value)})`.execute(
      db,
    );
  await tell('automerge', 0);
  await work();
  await tell('merge', PAGES_PER_SMALL_MERGE + Math.ceil(added.length / CHARACTERS_PER_MERGED_PAGE));
  await tell('automerge', USUAL_AUTOMERGE);
}
