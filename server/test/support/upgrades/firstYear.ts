import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { plusDays } from '../../../../core/src/days.ts';
import { migrations } from '../../../src/migrations/index.ts';
import { restorePostgres } from '../../../src/platform/db/backups/postgres.ts';
import { databaseFile } from '../../../src/platform/db/sqlite.ts';
import { withKysely } from '../../../src/platform/db/sqliteKysely.ts';
import { createScratchData } from '../standIn.ts';
import { rowsOf } from './databases.ts';

const WEEK_MS = 7 * 86_400_000;

/** The rows that every week adds, each table after those that it refers to. What is still running is left out. */
const WEEKLY = {
  attendance: "status = 'closed'",
  attendanceEvents: 'true',
  tasks: 'true',
  taskAssignees: 'true',
  taskEvents: 'true',
  timeEntries: '"end" is not null',
  timeEvents: 'true',
  leaveRequests: 'true',
  leaveDays: 'true',
  leaveSteps: 'true',
  leaveAdjustments: 'true',
  holidays: 'true',
  notices: 'true',
  idempotencyKeys: 'true',
};
const BEGINNINGS = {
  organisations: 'createdAt',
  users: 'createdAt',
  memberSpells: 'fromDay',
  taskSeries: 'since',
};

/** An id begins with the time of its making. */
function earlierId(id, weeks) {
  const time = (parseInt(id.slice(0, 13).replace('-', ''), 16) - weeks * WEEK_MS)
    .toString(16)
    .padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}${id.slice(13)}`;
}

/** Moves the dates and the week's own ids, also those inside JSON. */
function earlier(value, weeks, ownIds = new Set()) {
  if (typeof value !== 'string') return value;
  return value
    .replace(/\d{4}-\d\d-\d\d/g, (day) => plusDays(day, -7 * weeks))
    .replace(/[\da-f]{8}-[\da-f-]{27}/g, (id) => (ownIds.has(id) ? earlierId(id, weeks) : id));
}

function addEarlierWeeks(file, count) {
  const week = Object.entries(WEEKLY).map(([table, condition]) => {
    const columns = file.prepare('select name from pragma_table_info(?)').pluck().all(table);
    return {
      rows: file.prepare(`select * from "${table}" where ${condition}`).all(),
      insert: file.prepare(`insert into "${table}" values (${columns.map((name) => `:${name}`)})`),
    };
  });
  const ownIds = new Set(week.flatMap(({ rows }) => rows.map(({ id }) => id)));
  for (let weeks = 1; weeks <= count; weeks += 1) {
    for (const { rows, insert } of week) {
      for (const row of rows) {
        const copy = Object.fromEntries(
          Object.entries(row).map(([name, value]) => [name, earlier(value, weeks, ownIds)]),
        );
        copy.storedKey &&= createHash('sha256').update(`${weeks}${row.storedKey}`).digest('base64url');
        insert.run(copy);
      }
    }
  }
  file.function('earlier', (value) => earlier(value, count));
  for (const [table, column] of Object.entries(BEGINNINGS))
    file.exec(`update "${table}" set "${column}" = earlier("${column}")`);
}

/**
 * Throw-away data as the first release left it, not yet upgraded, and its rows. That release wrote the last week itself
 * (`fixtures/makeFirstWeek.ts`), and the weeks before are copies of it.
 */
export async function firstReleaseData({ weeks }) {
  const data = await createScratchData();
  const source = databaseFile(data.dataDir);
  writeFileSync(
    source,
    gunzipSync(readFileSync(new URL('../../fixtures/firstWeek.sqlite.gz', import.meta.url))),
  );
  const file = new Database(source);
  file.transaction(addEarlierWeeks)(file, weeks - 1);
  const rows = await rowsOf(withKysely(file));
  file.close();
  if (data.databaseUrl) await moveToPostgres(source, data, migrations);
  return { data, rows };
}

/** What `move-to-postgres` does. It brings the database to the file's migrations, and no further. */
export function moveToPostgres(source, { dataDir, databaseUrl }, known) {
  const withSource = (_replaced, install) => install(source);
  return restorePostgres(databaseUrl, known, { dataDir, replace: false, progress: () => {}, withSource });
}
