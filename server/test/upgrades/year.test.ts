import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listCountedDates } from '../../../core/src/leave/counting.ts';
import { searchTextOf } from '../../../core/src/tasks/selection.ts';
import { toSeries } from '../../src/modules/tasks/occurrences.ts';
import { weeklyRoundsOf } from '../../src/modules/tasks/roundLimit.ts';
import { clientFor, PASSWORD } from '../support/company.ts';
import { startStandIn } from '../support/standIn.ts';
import { comparable, migrationsUpTo, rowsOf } from '../support/upgrades/databases.ts';
import { firstReleaseData } from '../support/upgrades/firstYear.ts';

const { data, rows: before } = await firstReleaseData({ weeks: 52 });
const server = await startStandIn({ scratch: data, now: '2026-03-07T03:00:00.000Z' });
after(() => server.close());
const upgraded = await rowsOf(server.db);

const isCorrected = new Set(
  before.attendanceEvents.filter(({ reason }) => reason === 'Came early').map(({ recordId }) => recordId),
);
const FOLDED_AGAIN = {
  'Evening round, Øst': 'EVENING ROUND, OST',
  'Call Łukasz': "CALL LUKASZ\nKEYS ARE IN THE OFFICE;\nIT'S THE SECOND DOOR",
  'Færge № ٣': "FAERGE NO 3\nKEYS ARE IN THE OFFICE;\nIT'S THE SECOND DOOR",
};

/** Each value that a migration changes on purpose, and in how many rows. Every other must stay as it was. */
const CHANGED = {
  // 011: an address loses its curly apostrophe, unless that spelling is taken, as O'Hara's is.
  users: { count: 1, to: ({ email }) => email === 'o’brien@example.com' && { email: "o'brien@example.com" } },
  // 012: a record that was corrected, and still has no check-out, goes back to review.
  attendance: { count: 52, to: ({ id }) => isCorrected.has(id) && { needsReview: 1 } },
  // 015: more letters are folded.
  tasks: { count: 9 * 52, to: ({ title }) => FOLDED_AGAIN[title] && { searchText: FOLDED_AGAIN[title] } },
};

/** 014: the rows of `leaveDays` became a request's `counted`. */
const leaveDays = upgraded.leaveRequests.flatMap((request) =>
  listCountedDates(request).map((day) => ({
    orgId: request.orgId,
    requestId: request.id,
    day,
    days: request.halfDay ? 0.5 : 1,
  })),
);

const pick = (row, columns) => Object.fromEntries(columns.map((name) => [name, row[name]]));
const named = (rows, name) => rows.find((row) => (row.displayName ?? row.name) === name);

test('the year is in the first release’s format, with rows in every table', () => {
  assert.deepEqual(before.migrations.map(({ name }) => name).sort(), Object.keys(migrationsUpTo(10)));
  for (const [table, rows] of Object.entries(before)) assert.ok(rows.length > 0, table);
  const days = before.attendance.map(({ day }) => day).sort();
  assert.deepEqual([days[0], days.at(-1), days.length], ['2025-03-10', '2026-03-07', 35 * 52 + 1]);
});

for (const [table, rows] of Object.entries(before).filter(([name]) => name !== 'migrations')) {
  test(`an upgrade keeps every row of ${table}, and adds none`, () => {
    const { count = 0, to = () => false } = CHANGED[table] ?? {};
    assert.equal(rows.filter(to).length, count);
    const columns = Object.keys(rows[0]);
    assert.deepEqual(
      comparable({ [table]: { leaveDays, ...upgraded }[table].map((row) => pick(row, columns)) }),
      comparable({ [table]: rows.map((row) => ({ ...row, ...to(row) })) }),
    );
  });
}

test('everybody’s home is the branch where they checked in most, or else their first', () => {
  const [dock, yard] = [named(before.branches, 'Dockside').id, named(before.branches, 'Yard').id];
  for (const { displayName, role, homeBranchId } of upgraded.members) {
    const home = role === 'owner' ? null : displayName === 'Łukasz Nowak' ? yard : dock;
    assert.equal(homeBranchId, home, displayName);
  }
});

test('an assignment holds its task’s sort key while that is unfinished', () => {
  const keys = new Map(before.tasks.map(({ id, finishedAt, sortKey }) => [id, finishedAt ? null : sortKey]));
  for (const { taskId, unfinishedKey } of upgraded.taskAssignees)
    assert.equal(unfinishedKey, keys.get(taskId));
});

test('a kept answer is dated and names its record, also one that holds half of a surrogate pair', () => {
  assert.ok(before.idempotencyKeys.some(({ answer }) => answer.includes('\\ud83d"')));
  for (const { answer, recordId, answeredAt } of upgraded.idempotencyKeys)
    assert.deepEqual([recordId, typeof answeredAt], [JSON.parse(answer).id, 'string']);
});

test('the zone that an organisation has left is noted', () => {
  const orgId = named(before.organisations, 'Harbour Security').id;
  assert.deepEqual(upgraded.formerZones, [{ orgId, timeZone: 'Asia/Colombo' }]);
});

test('every task is folded as today’s rule folds it, so a change to that rule needs a migration', () => {
  for (const task of upgraded.tasks) assert.equal(task.searchText.trim(), searchTextOf(task).trim());
});

test('every series counts towards the limit on rounds as today’s rule counts it', () => {
  for (const row of upgraded.taskSeries) assert.equal(row.weeklyRounds, weeklyRoundsOf(toSeries(row)));
});

test('the Owner signs in, finds the year’s tasks, and is told the hours that were approved', async () => {
  const orgId = named(before.organisations, 'Harbour Security').id;
  const { userId } = before.members.find((member) => member.orgId === orgId && member.role === 'owner');
  const { email } = before.users.find(({ id }) => id === userId);
  const { token } = await clientFor(server).post('/auth/login', { email, password: PASSWORD });
  const owner = clientFor(server, { token, orgId });

  assert.equal((await owner.get('task-counts?search=lukasz')).done, 52);
  const { time } = await owner.get('reports?from=2025-03-10&to=2026-03-08');
  const approved = before.timeEntries.filter(({ status }) => status === 'approved');
  assert.equal(
    time.approvedMinutes,
    approved.reduce((sum, { minutes }) => sum + minutes, 0),
  );
});
