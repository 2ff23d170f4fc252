import { sql } from 'kysely';
import type { Migration } from './migrate.ts';
import type { Db } from './schema.ts';

interface SchemaEntry {
  type: 'table' | 'index' | 'trigger' | 'view';
  name: string;
  table: string;
  statement: string;
}

/** In the order of their making. An index that a constraint made has no statement, and comes back with its table. */
async function readSchema(db: Db): Promise<SchemaEntry[]> {
  const { rows } = await sql<SchemaEntry>`select type, name, tbl_name as "table", sql as statement
    from sqlite_schema where sql is not null order by rowid`.execute(db);
  return rows;
}

/** All but the generated ones. */
async function listColumns(db: Db, table: string): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from pragma_table_info(${table})`.execute(db);
  return rows.map(({ name }) => name);
}

async function requireKeysOff(db: Db): Promise<void> {
  const { rows } = await sql`select 1 from pragma_foreign_keys where foreign_keys = 1`.execute(db);
  if (rows.length > 0) throw new Error('A table can be rebuilt only in a migration.');
}

/**
 * A migration for SQLite, for what its `alter table` cannot change: a key, a reference, a type or a default.
 * It makes the table again with `from` in its definition replaced by `to`, and keeps its rows, indexes and triggers.
 * See https://sqlite.org/lang_altertable.html#otheralter.
 */
export function rebuildTable(table: string, { from, to }: Record<'from' | 'to', string>): Migration {
  return async (db) => {
    await requireKeysOff(db);
    const schema = await readSchema(db);
    const statement = schema.find(({ type, name }) => type === 'table' && name === table)?.statement ?? '';
    const parts = statement.slice(statement.indexOf('(')).split(from);
    if (parts.length !== 2) throw new Error(`The definition of ${table} must hold this once: ${from}`);

    // Any trigger or view may name the table, and SQLite refuses the renaming while one names a table that is missing.
    const attached = schema.filter(
      (entry) => entry.type !== 'table' && (entry.type !== 'index' || entry.table === table),
    );
    for (const { type, name } of attached.toReversed())
      await sql`drop ${sql.raw(type)} ${sql.id(name)}`.execute(db);

    const [old, rebuilt] = [sql.id(table), sql.id(`${table}Rebuilt`)];
    const columns = sql.join((await listColumns(db, table)).map((name) => sql.id(name)));
    await sql`create table ${rebuilt} ${sql.raw(parts.join(to))}`.execute(db);
    await sql`insert into ${rebuilt} (${columns}) select ${columns} from ${old} order by rowid`.execute(db);
    await sql`drop table ${old}`.execute(db);
    await sql`alter table ${rebuilt} rename to ${old}`.execute(db);

    for (const entry of attached) await sql.raw(entry.statement).execute(db);
  };
}
