import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Scrubbing } from './engine.ts';

const QUERY_CANCELED = '57014';
const SNAPSHOT_WAIT_MS = 10_000;
const SNAPSHOT_POLL_MS = 100;
const WATCH_MS = 10;
/** How long a request may wait for a table. A small one is rewritten within this, however busy the server is. */
const WAIT_ALLOWED_MS = 25;
/** So that one request does not wait for table after table. */
const REST_MS = 20;
const TRIES = 5;
/** A rewrite that gave way was wasted, and such work gets at most one part in this many of the time. */
const WAIT_PER_MS_WASTED = 20;

/** A rewrite keeps each deleted row that a running transaction can still see. False if one runs on, as a backup does. */
async function outlastSnapshots(client: pg.Client, signal?: AbortSignal): Promise<boolean> {
  const { rows } = await client.query<{ id: string }>('select pg_current_xact_id()::xid as id');
  for (let waitedMs = 0; waitedMs < SNAPSHOT_WAIT_MS; waitedMs += SNAPSHOT_POLL_MS) {
    const older = await client.query(
      'select 1 from pg_stat_activity where datname = current_database() and age(backend_xmin) > age($1::xid)',
      [rows[0]?.id],
    );
    if (older.rowCount === 0) return true;
    await sleep(SNAPSHOT_POLL_MS, undefined, { signal });
  }
  return false;
}

/** Writes a table to a new file. False if it gave way to somebody who needed the table. */
async function rewrite(
  client: pg.Client,
  watcher: pg.Client,
  table: string,
  signal?: AbortSignal,
): Promise<boolean> {
  // The planner's statistics hold sample values, so they are gathered afresh too.
  const statement = `vacuum (full, analyze) ${table}`;
  // It is found by its text, since behind a pooler a connection has no process of its own.
  const running = `from pg_stat_activity where datname = current_database() and state = 'active' and query = $1`;
  const blocking = `select 1 ${running} and pid in (select unnest(pg_blocking_pids(pid)) from pg_locks where not granted)`;
  let hasEnded = false;
  const outcome = client
    .query(statement)
    .then(() => true)
    .finally(() => (hasEnded = true));
  const ended = outcome.catch(() => undefined);

  let blockedSince = Infinity;
  while (!hasEnded) {
    await Promise.race([ended, sleep(WATCH_MS)]);
    const { rowCount } = await watcher.query(blocking, [statement]);
    blockedSince = rowCount ? Math.min(blockedSince, performance.now()) : Infinity;
    if (signal?.aborted || performance.now() - blockedSince >= WAIT_ALLOWED_MS - WATCH_MS)
      await watcher.query(`select pg_cancel_backend(pid) ${running}`, [statement]);
  }
  return outcome.catch((error: unknown) => {
    if (error instanceof pg.DatabaseError && error.code === QUERY_CANCELED) return false;
    throw error;
  });
}

/**
 * A plain vacuum frees deleted rows and leaves their bytes, so each table is written to a new file. That locks it, so
 * a rewrite gives way as soon as somebody waits, and a large table's is tried again until it meets a quiet moment.
 */
export function postgresScrubber(connection: pg.ClientConfig): (scrubbing?: Scrubbing) => Promise<boolean> {
  let progress = { purpose: '', rewritten: new Set<string>() };
  const restsUntil = new Map<string, number>();

  async function rewriteAll(client: pg.Client, watcher: pg.Client, signal?: AbortSignal): Promise<boolean> {
    const { rewritten } = progress;
    const { rows } = await client.query<{ name: string }>(
      'select quote_ident(tablename) as name from pg_tables where schemaname = current_schema()',
    );
    for (let tries = 0; tries < TRIES; tries += 1) {
      for (const { name } of rows) {
        if (rewritten.has(name) || performance.now() < (restsUntil.get(name) ?? 0)) continue;
        await sleep(REST_MS, undefined, { signal });
        const start = performance.now();
        if (await rewrite(client, watcher, name, signal)) rewritten.add(name);
        else restsUntil.set(name, start + (performance.now() - start) * WAIT_PER_MS_WASTED);
      }
      if (rows.every(({ name }) => rewritten.has(name))) return true;
      await sleep(WAIT_ALLOWED_MS * WAIT_PER_MS_WASTED * 2, undefined, { signal });
    }
    return false;
  }

  return async ({ purpose = '', signal } = {}) => {
    if (!purpose || purpose !== progress.purpose) progress = { purpose, rewritten: new Set() };
    const clients = [new pg.Client(connection), new pg.Client(connection)] as const;
    try {
      for (const client of clients) await client.on('error', () => undefined).connect();
      return (await outlastSnapshots(clients[0], signal)) && (await rewriteAll(...clients, signal));
    } finally {
      await Promise.all(clients.map((client) => client.end()));
    }
  };
}
