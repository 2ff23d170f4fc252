import { sql } from 'kysely';
import { migrations } from '../../../src/migrations/index.ts';
import { isSqlite } from '../../../src/platform/db/planning.ts';
import { openPostgres } from '../../../src/platform/db/postgres.ts';
import { openSqlite } from '../../../src/platform/db/sqlite.ts';
import { createScratchData } from '../standIn.ts';

/** Opens throw-away data without migrating it. Both go when the test ends. */
export async function scratchEngine(t, data) {
  const { dataDir, databaseUrl, remove } = data ?? (await createScratchData());
  const engine = databaseUrl ? await openPostgres(databaseUrl) : openSqlite(dataDir);
  t.after(() => engine.close().finally(remove));
  return { engine, dialect: databaseUrl ? 'postgres' : 'sqlite' };
}

/** The migrations up to and including the one of this number, as an earlier release had them. */
export function migrationsUpTo(number) {
  return Object.fromEntries(Object.entries(migrations).slice(0, number));
}

const SQLITE_SCHEMA = `select type || ' ' || name || ': ' || coalesce(sql, '') as line
  from sqlite_schema where name not like 'sqlite_stat%'`;

// Later versions of PostgreSQL list "not null" among the constraints too.
const POSTGRES_SCHEMA = `
  select concat_ws(' ', 'column', table_name, ordinal_position, column_name, data_type, 'nullable', is_nullable,
    column_default, generation_expression) as line from information_schema.columns where table_schema = 'public'
  union all select concat_ws(' ', 'constraint', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype != 'n'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select concat_ws(' ', 'function', proname, prosrc) from pg_proc where pronamespace = 'public'::regnamespace`;

/** Every table, column, constraint, index and trigger, in the database's own words. */
export async function schemaOf(db) {
  const { rows } = await sql.raw(isSqlite(db) ? SQLITE_SCHEMA : POSTGRES_SCHEMA).execute(db);
  return rows.map(({ line }) => line).sort();
}

/** Every row, by table. SQLite's search index is left out. */
export async function rowsOf(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables())
    if (!name.startsWith('search')) tables[name] = await db.selectFrom(name).selectAll().execute();
  return tables;
}

/** Each table's rows as text, so that neither the order of rows nor that of columns matters. */
export function comparable(tables) {
  const asText = (row) => JSON.stringify(row, Object.keys(row).sort());
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.map(asText).sort()]));
}
