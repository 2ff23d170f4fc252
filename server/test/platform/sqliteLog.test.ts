import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { databaseFile, openSqlite } from '../../src/platform/db/sqlite.ts';
import { LONGEST_LOG_PAGES } from '../../src/platform/db/sqliteLog.ts';
import { until } from '../support/crew.ts';

const PAGE_BYTES = 4096;
const PAGES_PER_WRITE = 300;

async function openScratch(t) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'gig-log-'));
  const engine = openSqlite(dataDir);
  t.after(() => engine.close().then(() => rmSync(dataDir, { recursive: true })));
  const run = (statement) => engine.transact({ orgId: 'one' }, (db) => statement.execute(db));
  await run(sql`create table blobs (id integer primary key, bytes blob)`);
  const file = databaseFile(dataDir);
  return {
    file,
    engine,
    pagesOf: (end) => statSync(file + end).size / PAGE_BYTES,
    write: (id) => run(sql`replace into blobs values (${id}, randomblob(${PAGES_PER_WRITE * PAGE_BYTES}))`),
  };
}

test('the log stays bounded while writes never pause', async (t) => {
  const { write, pagesOf } = await openScratch(t);
  for (let pages = 0; pages < 1.5 * LONGEST_LOG_PAGES; pages += PAGES_PER_WRITE) await write(1);
  assert.ok(pagesOf('-wal') < 1.1 * LONGEST_LOG_PAGES, `It has ${pagesOf('-wal')} pages.`);
});

test('the log stays bounded while writes never pause and short reads come and go', async (t) => {
  const { file, write, pagesOf } = await openScratch(t);
  const reader = new Database(file, { readonly: true });
  for (let pages = 0; pages < 1.5 * LONGEST_LOG_PAGES; pages += 6 * PAGES_PER_WRITE) {
    reader.exec('begin; select count(*) from blobs');
    for (const id of [1, 1, 1]) await write(id);
    reader.exec('commit');
    for (const id of [1, 1, 1]) await write(id);
  }
  reader.close();
  assert.ok(pagesOf('-wal') < 1.2 * LONGEST_LOG_PAGES, `It has ${pagesOf('-wal')} pages.`);
});

test('the log starts again while writes never pause and long reads follow each other with no gap', async (t) => {
  const { file, engine, write, pagesOf } = await openScratch(t);
  const reader = new Database(file, { readonly: true });
  // However slow the machine, no pause runs out.
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let isAsked = false;
  for (let writes = 0; writes * PAGES_PER_WRITE < 5 * LONGEST_LOG_PAGES; writes += 1) {
    if (writes % 20 === 0 && !isAsked) {
      if (reader.inTransaction) reader.exec('commit');
      isAsked = true;
      void engine.readyForLongRead().then(() => {
        isAsked = false;
        if (reader.open) reader.exec('begin; select count(*) from blobs');
      });
    }
    await write(1);
  }
  reader.close();
  assert.ok(pagesOf('-wal') < 4.5 * LONGEST_LOG_PAGES, `It has ${pagesOf('-wal')} pages.`);
});

test('the log is copied after the commits, and not past a reader, who keeps their view', async (t) => {
  const { file, write, pagesOf } = await openScratch(t);
  const reader = new Database(file, { readonly: true });
  const count = reader.prepare('select count(*) from blobs').pluck();
  await write(1);
  reader.exec('begin');
  assert.equal(count.get(), 1);

  for (const id of [2, 3, 4]) await write(id);
  await until(() => pagesOf('') > PAGES_PER_WRITE);
  assert.deepEqual([count.get(), pagesOf('') < 2 * PAGES_PER_WRITE], [1, true]);

  reader.exec('commit');
  await until(() => write(5).then(() => pagesOf('') > 4 * PAGES_PER_WRITE));
  assert.deepEqual([count.get(), reader.pragma('integrity_check', { simple: true })], [5, 'ok']);
  reader.close();
});
