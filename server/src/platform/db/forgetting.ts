import { sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from './schema.ts';
import type { Store } from './store.ts';

/** Keeps each write short, as punches wait for the same writer. */
export const ROWS_PER_WRITE = 100;
/** What is left waits for the next run, so that a backlog does not hold up the other timed jobs. */
const WRITES_PER_RUN = 100;

/** Deletes rows that have had their time, under the lock that is named after their table. An index should serve `isOld`. */
export async function forgetRows<Table extends keyof Tables>(
  store: Store,
  table: Table,
  key: keyof Tables[Table] & string,
  isOld: Expression<SqlBool>,
): Promise<void> {
  const old = sql`select ${sql.id(key)} from ${sql.id(table)} where ${isOld} limit ${ROWS_PER_WRITE}`;
  // PostgreSQL tests a row again if another write renews it meanwhile, but only by the outer condition.
  const statement = sql`delete from ${sql.id(table)} where ${sql.id(key)} in (${old}) and ${isOld}`;
  for (let writes = 0; writes < WRITES_PER_RUN; writes += 1) {
    const { numAffectedRows = 0 } = await store.write({ name: table }, ({ db }) => statement.execute(db));
    if (numAffectedRows < ROWS_PER_WRITE) return;
  }
}
