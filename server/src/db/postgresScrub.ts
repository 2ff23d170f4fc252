import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const LOCK_NOT_AVAILABLE = '55P03';
/** Every request for a table queues behind a rewrite that is waiting for it. */
const LOCK_WAIT_MS = 3000;
const SNAPSHOT_WAIT_MS = 10_000;
const POLL_MS = 100;

/** A rewrite keeps each deleted row that a running transaction can still see. False if one runs on, as a backup does. */
async function outlastSnapshots(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ id: string }>('select pg_current_xact_id()::xid as id');
  for (let waitedMs = 0; waitedMs < SNAPSHOT_WAIT_MS; waitedMs += POLL_MS) {
    const older = await client.query(
      'select 1 from pg_stat_activity where datname = current_database() and age(backend_xmin) > age($1::xid)',
      [rows[0]?.id],
    );
    if (older.rowCount === 0) return true;
    await sleep(POLL_MS);
  }
  return false;
}

/** A plain vacuum frees deleted rows and leaves their bytes, so each table is written to a new file. */
export async function scrubPostgres(connection: pg.ClientConfig): Promise<boolean> {
  const client = new pg.Client({ ...connection, lock_timeout: LOCK_WAIT_MS });
  client.on('error', () => undefined);
  try {
    await client.connect();
    if (!(await outlastSnapshots(client))) return false;
    const tables = await client.query<{ name: string }>(
      'select quote_ident(tablename) as name from pg_tables where schemaname = current_schema()',
    );
    // The planner's statistics hold sample values, so they are gathered afresh too.
    for (const { name } of tables.rows) await client.query(`vacuum (full, analyze) ${name}`);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE) return false;
    throw error;
  } finally {
    await client.end();
  }
}
