import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isSqlite } from '../db/planning.ts';
import type { Db, Tables } from '../db/schema.ts';
import type { Store } from '../db/store.ts';

export type Condition = Expression<SqlBool>;

/** Some of one organisation's rows in one table. */
export interface Rows<Table extends keyof Tables = keyof Tables> {
  table: Table;
  /** It is tested row by row, so a subquery should be one that looks up this row. */
  where?: Condition;
  /** The columns of the primary key, if that is not `id`. */
  key?: readonly string[];
}

type Change = (db: Db, these: Condition) => Promise<unknown>;

const ROWS_READ_AT_ONCE = 250;
const MAX_ROWS_PER_WRITE = 250;
const WRITE_MS = { sqlite: 3, postgres: 25 };
const REST_PER_MS_WORKED = 2;

/** Changes any number of an organisation's rows, in reads and writes so short that nobody waits for one. */
export class Eraser {
  private readonly store: Store;
  private readonly orgId: string;
  readonly signal: AbortSignal | undefined;

  constructor(store: Store, orgId: string, signal?: AbortSignal) {
    this.store = store;
    this.orgId = orgId;
    this.signal = signal;
  }

  set<Table extends keyof Tables>(rows: Rows<Table>, values: Partial<Tables[Table]>): Promise<void> {
    const settings = Object.entries(values).map(([column, value]) => sql`${sql.id(column)} = ${value}`);
    return this.change(rows, (db, these) =>
      sql`update ${sql.table(rows.table)} set ${sql.join(settings)} where ${these}`.execute(db),
    );
  }

  delete(rows: Rows): Promise<void> {
    return this.change(rows, (db, these) =>
      sql`delete from ${sql.table(rows.table)} where ${these}`.execute(db),
    );
  }

  /** Calls `change` in a write of its own for each few rows. How few follows from how long the last write took. */
  async change({ table, where = sql`true`, key = ['id'] }: Rows, change: Change): Promise<void> {
    const engine = isSqlite(this.store.db) ? 'sqlite' : 'postgres';
    const wanted = sql<SqlBool>`${sql.ref(`${table}.orgId`)} = ${this.orgId} and (${where})`;
    // In this form no index serves it, so the database goes by the keys.
    const stillWanted = sql<SqlBool>`case when ${wanted} then 1 else 0 end = 1`;
    const columns = sql.join((engine === 'sqlite' ? ['rowid'] : key).map((name) => sql.ref(name)));
    const found =
      engine === 'sqlite' ? this.findByRowid(table, stillWanted) : this.findByKey(table, wanted, key);

    let size = 1;
    for await (const keys of found) {
      while (keys.length > 0) {
        this.signal?.throwIfAborted();
        const taken = keys.splice(0, size);
        const list = sql.join(taken.map((values) => sql`(${sql.join(values)})`));
        const workedMs = await this.store.write({ name: 'erasure', orgIds: [this.orgId] }, async ({ db }) => {
          const start = performance.now();
          await change(db, sql`(${columns}) in (${list}) and ${stillWanted}`);
          return performance.now() - start;
        });
        const fitting = Math.ceil((taken.length * WRITE_MS[engine]) / workedMs);
        if (taken.length === size || workedMs > WRITE_MS[engine])
          size = Math.min(fitting, size * 2, MAX_ROWS_PER_WRITE);
        await sleep(workedMs * REST_PER_MS_WORKED);
      }
    }
  }

  /** SQLite reads on this thread, so each read covers a stretch of the table, however few of its rows match. */
  private async *findByRowid(name: string, wanted: Condition): AsyncGenerator<unknown[][]> {
    const table = sql.table(name);
    let keys: unknown[][] = [];
    for (let next = 0; ; await setImmediate()) {
      this.signal?.throwIfAborted();
      const rest = sql<{
        first: number | null;
      }>`select min(rowid) as first from ${table} where rowid >= ${next}`;
      const first = (await rest.execute(this.store.db)).rows[0]?.first ?? null;
      if (first === null) return yield keys;
      next = first + ROWS_READ_AT_ONCE;
      const { rows } = await sql<{ position: number }>`select rowid as position from ${table}
        where rowid >= ${first} and rowid < ${next} and ${wanted}`.execute(this.store.db);
      if (keys.push(...rows.map(({ position }) => [position])) < MAX_ROWS_PER_WRITE) continue;
      yield keys;
      keys = [];
    }
  }

  private async *findByKey(
    table: string,
    wanted: Condition,
    key: readonly string[],
  ): AsyncGenerator<unknown[][]> {
    const columns = sql.join(key.map((name) => sql.ref(name)));
    const limit = 20 * MAX_ROWS_PER_WRITE;
    for (let rest: Condition = sql`true`; ;) {
      const { rows } = await sql<Record<string, unknown>>`select ${columns} from ${sql.table(table)}
        where ${wanted} and ${rest} order by ${columns} limit ${limit}`.execute(this.store.db);
      const keys = rows.map((row) => key.map((name) => row[name]));
      const last = keys[limit - 1];
      yield keys;
      if (!last) return;
      rest = sql`(${columns}) > (${sql.join(last)})`;
    }
  }
}
