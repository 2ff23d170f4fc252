import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { migrations } from '../../src/migrations/index.ts';
import { backUpSqlite, restoreSqlite } from '../../src/platform/db/backups/embedded.ts';
import { backUpPostgres } from '../../src/platform/db/backups/postgres.ts';
import { migrateSqlite } from '../../src/platform/db/migrate.ts';
import { rebuildTable } from '../../src/platform/db/rebuildTable.ts';
import { databaseFile } from '../../src/platform/db/sqlite.ts';
import { withKysely } from '../../src/platform/db/sqliteKysely.ts';
import { createScratchData } from '../support/standIn.ts';
import { comparable, rowsOf, schemaOf, scratchEngine } from '../support/upgrades/databases.ts';
import { firstReleaseData, moveToPostgres } from '../support/upgrades/firstYear.ts';

/** Nearly every table refers to members. */
const membersWithNoName = {
  sqlite: rebuildTable('members', { from: '"displayName" text not null', to: '"displayName" text' }),
  postgres: 'alter table members alter column "displayName" drop not null',
};
/** Tasks have a generated column, indexes on expressions, and triggers that keep the search index and assignments. */
const tasksWithNoDescription = {
  sqlite: rebuildTable('tasks', { from: 'description text not null', to: 'description text' }),
  postgres: 'alter table tasks alter column description drop not null',
};
const rebuilds = [membersWithNoName, tasksWithNoDescription];
const withNext = (migration) => ({ ...migrations, '999-next': migration });

async function contentOf(db) {
  const { migrations: _applied, ...tables } = await rowsOf(db);
  return comparable(tables);
}

/** A firm's database, brought up to this release. */
async function filledDatabase(t) {
  const { data } = await firstReleaseData({ weeks: 2 });
  const { engine, dialect } = await scratchEngine(t, data);
  await engine.migrate(migrations);
  const db = engine.reader;
  const write = (query) => engine.transact({ name: 'test' }, (locked) => query.execute(locked));
  return { data, engine, dialect, db, write, content: await contentOf(db), schema: await schemaOf(db) };
}

async function assertKeysAreOn({ db, write }) {
  await assert.rejects(write(sql`update attendance set "branchId" = 'none'`), /foreign key/i);
  await write(sql`delete from tasks`);
  assert.deepEqual(await db.selectFrom('taskEvents').selectAll().execute(), []);
}

test('a script goes to the database whole, whatever its semicolons stand in', async (t) => {
  const { engine } = await scratchEngine(t);
  await engine.migrate({
    notes: `
      create table notes (text text); -- Not the end;
      insert into notes values ('one;\ntwo');
    `,
  });
  assert.deepEqual((await rowsOf(engine.reader)).notes, [{ text: 'one;\ntwo' }]);
});

test('one line lets an account have no address, and loses nothing', async (t) => {
  const { engine, db, write, content } = await filledDatabase(t);
  await engine.migrate(withNext('alter table users alter column email drop not null'));
  assert.deepEqual(await contentOf(db), content);
  await write(sql`update users set email = null`);
  await write(sql`update members set "userId" = null`);
  await assert.rejects(write(sql`update users set email = 'same@example.com'`), /unique/i);
});

test('a rebuild changes the one definition, and keeps every row, index, trigger and foreign key', async (t) => {
  const database = await filledDatabase(t);
  const { engine, db, write, content, schema } = database;
  await engine.migrate(withNext(rebuilds));

  assert.deepEqual(await contentOf(db), content);
  const rebuilt = await schemaOf(db);
  const changed = schema.filter((line) => !rebuilt.includes(line)).map((line) => /\w+ (\w+)/.exec(line)[1]);
  assert.deepEqual([changed, rebuilt.length], [['members', 'tasks'], schema.length]);
  await write(sql`update members set "displayName" = null`);
  await write(sql`update tasks set description = null, "finishedAt" = '2026-03-08T00:00:00.000Z'`);
  const keys = await db.selectFrom('taskAssignees').select('unfinishedKey').distinct().execute();
  assert.deepEqual(keys, [{ unfinishedKey: null }]);
  await assertKeysAreOn(database);
});

for (const [how, failing, error] of [
  ['in a script', 'drop table holidays; select * from missing', /missing/],
  ['in code', () => Promise.reject(new Error('Out of luck')), /Out of luck/],
  ['by breaking a foreign key', `update notices set "memberId" = 'nobody'`, /notices/],
]) {
  test(`an upgrade that fails ${how} is undone whole, and leaves foreign keys on`, async (t) => {
    const database = await filledDatabase(t);
    const { engine, db, content, schema } = database;
    await assert.rejects(
      engine.migrate({ ...migrations, '998-sound': rebuilds, '999-next': failing }),
      error,
    );
    assert.deepEqual([await contentOf(db), await schemaOf(db)], [content, schema]);
    // It would refuse a database that had noted either of the two.
    await engine.migrate(migrations);
    await assertKeysAreOn(database);
  });
}

test('a database that has had a rebuild is backed up and put back whole', async (t) => {
  const { data, engine, db, content } = await filledDatabase(t);
  const next = withNext(rebuilds);
  await engine.migrate(next);
  const backup = path.join(data.dataDir, 'backup.sqlite');
  const progress = () => {};
  if (data.databaseUrl) await backUpPostgres(data.databaseUrl, backup, next, progress);
  else await backUpSqlite(databaseFile(data.dataDir), backup, next, progress);

  const target = await createScratchData();
  if (target.databaseUrl) await moveToPostgres(backup, target, next);
  else await restoreSqlite({ ...target, progress, withSource: (_replaced, install) => install(backup) });
  const { engine: restored } = await scratchEngine(t, target);
  await restored.migrate(next);
  assert.deepEqual(await contentOf(restored.reader), content);
  assert.deepEqual(await schemaOf(restored.reader), await schemaOf(db));
});

/** SQLite alone rebuilds tables, so these run on it whichever database the others use. */
async function embeddedDatabase() {
  const connection = new Database(':memory:');
  await migrateSqlite(connection, migrations);
  connection.exec(`
    insert into organisations (id, name, "timeZone", plan, "seatLimit", "modulesOffSince", "lateGraceMin", "createdAt")
      values ('org', '', '', '', 0, '', 0, '');
    insert into members (id, "orgId", "displayName", role, status) values ('member', 'org', '', '', '');
    insert into tasks (id, "orgId", title, "searchText", priority, status, "createdBy", "createdAt", "updatedAt", version, description)
      values ('task', 'org', '', 'GATE', '', '', 'member', '', '', 1, '')`);
  return connection;
}

test('the search index finds a task after a rebuild, and follows its changes', async () => {
  const connection = await embeddedDatabase();
  await migrateSqlite(connection, withNext(rebuilds));
  const search = connection
    .prepare('select "taskId" from "searchNumbers" where number in (select rowid from "searchIndex"(?))')
    .pluck();
  assert.deepEqual(search.all('GAT'), ['task']);
  connection.exec(`update tasks set "searchText" = 'DOOR'`);
  assert.deepEqual([search.all('GAT'), search.all('DOO')], [[], ['task']]);
});

test('a rebuild refuses to guess what to change, to drop a column, and to run with foreign keys on', async () => {
  const connection = await embeddedDatabase();
  const rebuild = (from, to) => migrateSqlite(connection, withNext(rebuildTable('members', { from, to })));
  await assert.rejects(rebuild('no such text', ''), /must hold this once/);
  await assert.rejects(rebuild('text not null', 'text'), /must hold this once/);
  await assert.rejects(rebuild('status text not null,', ''), /no column named status/);
  await assert.rejects(membersWithNoName.sqlite(withKysely(connection)), /only in a migration/);
});

test('a row that was left referring to nothing before does not stop an upgrade', async () => {
  const connection = await embeddedDatabase();
  connection.exec('pragma foreign_keys = off; delete from members');
  await migrateSqlite(connection, withNext(rebuilds));
  assert.deepEqual(connection.prepare('select id from tasks').pluck().all(), ['task']);
});
