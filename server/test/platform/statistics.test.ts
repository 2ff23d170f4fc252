import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { migrations } from '../../src/migrations/index.ts';
import { openReader } from '../../src/platform/db/reader.ts';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import shipped from '../../src/platform/db/statistics.json' with { type: 'json' };
import { openStore } from '../../src/platform/db/store.ts';
import { createScratchFolder } from '../support/standIn.ts';

/** With no statistics, SQLite takes the organisation's index for this. */
const ONE_PERSONS = sql`explain query plan
  select * from attendance where "orgId" = 'a' and "memberId" = 'b' and day > 'c' order by day`;

async function rowsOf(db, query) {
  return (await query.execute(db)).rows;
}

async function open(t, folder = createScratchFolder()) {
  const store = await openStore(folder, migrations);
  t.after(() => store.close().finally(folder.remove));
  return { store, folder };
}

async function assertHasStatistics(db) {
  const rows = await rowsOf(db, sql`select idx, stat from sqlite_stat1`);
  const gathered = Object.entries(shipped).filter(([, stat]) => stat !== null);
  assert.deepEqual(rows.map(({ idx, stat }) => [idx, stat]).sort(), gathered.sort());
  assert.match((await rowsOf(db, ONE_PERSONS))[0].detail, /attendance_by_member/);
}

test('the shipped statistics know every index', async (t) => {
  const { store } = await open(t);
  const indexes = await rowsOf(
    store.db,
    sql`select name, (select count(*) from pragma_index_info(own.name)) as columns
      from sqlite_schema as own where type = 'index'`,
  );
  const advice = 'The indexes have changed. Seed any new table in bench/, and run: npm run statistics';
  assert.deepEqual(Object.keys(shipped).sort(), indexes.map(({ name }) => name).sort(), advice);
  for (const { name, columns } of indexes.filter(({ name }) => shipped[name]))
    assert.equal(shipped[name].split(' ').length, columns + 1, advice);
});

test('the writer, the reader and a thread’s reader plan by them from the first start', async (t) => {
  const { store, folder } = await open(t);
  await assertHasStatistics(store.db);
  await store.write({ name: 'test' }, ({ db }) => assertHasStatistics(db));
  await using threadsReader = await openReader(folder);
  await assertHasStatistics(threadsReader);
});

for (const [what, change] of [
  ['has none, as an older release’s', 'drop table sqlite_stat1; drop table sqlite_stat4'],
  ['was analysed by hand, which keeps samples of its values', 'analyze'],
]) {
  test(`a start puts them into a database that ${what}`, async (t) => {
    const folder = createScratchFolder();
    await (await openStore(folder, migrations)).close();
    new Database(databaseFile(folder.dataDir)).exec(change).close();

    const { store } = await open(t, folder);
    await assertHasStatistics(store.db);
    assert.deepEqual(await rowsOf(store.db, sql`select * from sqlite_stat4`), []);
  });
}
