import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Db } from './schema.ts';
import shipped from './statistics.json' with { type: 'json' };

/**
 * Gives SQLite's planner the statistics that `npm run statistics` gathered, so that every installation has the plans
 * that were tested: sqlite.org/lang_analyze.html, "Fixed Results Of ANALYZE". An installation's own are averages, in
 * which many small organisations hide a large one. Connections that read later load them with the schema.
 */
export async function installStatistics(db: Db): Promise<void> {
  // It makes the tables of statistics if there are none, and loads them into this connection.
  const load = sql`analyze sqlite_schema`;
  const wanted = sql`select tbl_name as tbl, name as idx, value as stat
    from json_each(${JSON.stringify(shipped)}) join sqlite_schema on name = key where value is not null`;
  await load.execute(db);
  const before = await sql`select * from sqlite_stat1 order by idx`.execute(db);
  const after = await sql`${wanted} order by idx`.execute(db);
  if (isDeepStrictEqual(before.rows, after.rows)) return;

  await sql`delete from sqlite_stat1`.execute(db);
  await sql`insert into sqlite_stat1 ${wanted}`.execute(db);
  // An ANALYZE by hand leaves samples of indexed values here, which no erasure would reach.
  await sql`delete from sqlite_stat4`.execute(db);
  await load.execute(db);
}
