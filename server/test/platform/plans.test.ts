// SQLite plans by the shipped statistics and never by a parameter's value, so this small company has the plans of any.
// plans.sql keeps the SQL and its plans for review. After a change that is meant, run:
//   node --test --test-update-snapshots server/test/platform/plans.test.ts
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { REVIEW_RANGE } from '@gig/core/attendance/review';
import { DAY_MS } from '@gig/core/days';
import { seedCompany } from '../../../bench/seed.ts';
import { forgetAnswersOf } from '../../src/platform/http/idempotency.ts';
import { jobsOf } from '../../src/platform/jobs.ts';
import { clientFor } from '../support/company.ts';
import { describeQueries, indexesIn, queriesOf, scansIn } from '../support/plans.ts';
import { createScratchFolder } from '../support/standIn.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-10T12:00:00.000Z';
const TODAY = 'from=2026-06-10&to=2026-06-10';
const WEEK = 'from=2026-06-01&to=2026-06-07';
const MAY = 'from=2026-05-01&to=2026-05-31';
const TO_REVIEW = `only=review&${new URLSearchParams(REVIEW_RANGE)}`;

const scratch = createScratchFolder();
const company = await seedCompany({ dataDir: scratch.dataDir, workers: 5, isUnderWay: true, now: NOW });
const server = await serverForFile({ scratch, now: NOW });
// Keeps long reads on this thread, where their queries can be seen.
mock.method(server.api.longReads.costs, 'areHigh', async () => false);

const { orgId } = company;
const [owner, manager, worker] = [company.owner, company.managers[0], company.workers[0]].map(({ token }) =>
  clientFor(server, { token, orgId }),
);
const { memberId, branchId } = company.workers[0];
/** Each query once, under the first request that runs it. */
const forReview = new Set();

/** `scans` names what it may read whole. Nothing that grows with the years belongs there. */
function testPlans(name, work, indexes, { scans = [] } = {}) {
  test(`the plans of ${name}`, async () => {
    const queries = await queriesOf(work);
    forReview.add(`-- ${name.toUpperCase()}`);
    for (const query of queries) forReview.add(describeQueries([query]));
    const scanning = queries.filter((query) => scansIn(query).some((scanned) => !scans.includes(scanned)));
    assert.ok(scanning.length === 0, `These read a whole table:\n\n${describeQueries(scanning)}`);
    const used = queries.flatMap(indexesIn);
    const unused = indexes.filter((index) => !used.includes(index));
    assert.ok(
      unused.length === 0,
      `None of these uses ${unused.join(' or ')}:\n\n${describeQueries(queries)}`,
    );
  });
}

function testRead(name, person, path, ...indexes) {
  testPlans(name, () => person.get(path), indexes);
}

testRead(
  'a sign-in',
  worker,
  'notice-preferences',
  'sqlite_autoindex_sessions_1',
  'sqlite_autoindex_members_3',
);

const OWN_HOME = [
  'attendance_by_member',
  'unfinished_by_assignee',
  'time_by_week',
  'time_unsubmitted',
  'one_running_timer',
  'leave_by_member',
  'notices_unread',
];
const TEAM_HOME = ['open_records', 'attendance_to_review'];
testRead('a worker’s Home', worker, 'home', ...OWN_HOME);
testRead(
  'a manager’s Home',
  manager,
  'home',
  ...TEAM_HOME,
  'unfinished_by_branch',
  'time_to_approve_by_branch',
);
testRead(
  'an Owner’s Home',
  owner,
  'home',
  ...TEAM_HOME,
  'unfinished_tasks',
  'leave_by_end',
  'members_by_home',
);

testRead('a day’s log', owner, `attendance?${TODAY}`, 'attendance_by_day');
testRead(
  'a day’s summary',
  manager,
  'attendance/summary?day=2026-06-10',
  'attendance_by_day',
  'open_records',
);
testRead('a person’s records', owner, `attendance?${WEEK}&memberId=${memberId}`, 'attendance_by_member');
testRead('who is checked in', manager, 'attendance?only=open&from=2026-01-01&to=2026-06-10', 'open_records');
testRead(
  'an Owner’s records to review',
  owner,
  `attendance?${TO_REVIEW}`,
  'attendance_to_review',
  'open_records',
);
testRead(
  'a manager’s records to review',
  manager,
  `attendance?${TO_REVIEW}`,
  'attendance_to_review',
  'open_records',
);

testRead('an Owner’s unfinished tasks', owner, 'tasks?status=unfinished', 'unfinished_tasks');
testRead('a manager’s unfinished tasks', manager, 'tasks?status=unfinished', 'unfinished_by_branch');
testRead('a worker’s unfinished tasks', worker, 'tasks?status=unfinished', 'unfinished_by_assignee');
testRead('a branch’s tasks of any status', owner, `tasks?branchId=${branchId}`, 'branch_tasks_in_order');
testRead('unassigned tasks', owner, 'tasks?status=unfinished&assigneeId=none', 'unassigned_unfinished_tasks');
testRead('done tasks that were due in a month', owner, `tasks?status=done&${MAY}`, 'tasks_by_status');
testRead(
  'a search for rare words',
  owner,
  'tasks?status=done&search=roof%20lifts',
  'sqlite_autoindex_tasks_1',
);
testRead(
  'an Owner’s task counts for a month',
  owner,
  `task-counts?${MAY}`,
  'tasks_by_status',
  'tasks_by_due',
);
testRead('a manager’s task counts', manager, 'task-counts', 'tasks_by_branch_and_due', 'tasks_by_assignee');

testRead('an Owner’s leave queue', owner, 'leave-requests?status=pending&only=decidable', 'leave_by_status');
testRead(
  'a manager’s leave queue',
  manager,
  'leave-requests?status=pending&only=decidable',
  'leave_by_member',
);
testRead('coming leave', owner, 'leave-requests?status=approved&from=2026-06-10', 'leave_by_end');
testRead('leave in a month', owner, `leave-requests?status=approved&${MAY}`, 'leave_by_end');
testRead('an Owner’s leave counts', owner, 'leave-counts', 'leave_by_status', 'leave_by_end');
testRead('a worker’s leave calendar', worker, `leave-calendar?${MAY}`, 'leave_by_member');
testRead('leave balances', worker, 'leave-balances', 'leave_by_member');

testRead('a worker’s week', worker, `time-entries?${WEEK}`, 'time_by_member');
testRead('everybody’s week', owner, `time-entries?${WEEK}`, 'time_by_day');
testRead('weeks to approve', manager, 'timesheets?status=submitted', 'time_by_status');
testRead('a month’s approved weeks', owner, `timesheets?status=approved&${MAY}`, 'time_by_status');

testRead('a worker’s shifts', worker, `shifts?${WEEK}&memberId=${memberId}`, 'shifts_by_member');
testRead('the cover board', manager, 'cover', 'shifts_by_day');
testRead('a month’s pay', owner, `payroll?${MAY}`);
testRead(
  'attendance requests to decide',
  manager,
  'attendance-requests?status=pending',
  'requests_by_status',
);

testRead('notices', manager, 'notices', 'notices_by_member');
testRead('branches', manager, 'branches');

testPlans(
  'a check-in and its check-out',
  async () => {
    const id = randomUUID();
    const { lat, lng } = company.branches[0];
    for (const path of ['attendance/check-in', `attendance/${id}/check-out`]) {
      server.advanceClock(60_000);
      const punch = { id, at: server.now(), sentAt: server.now(), lat, lng, accuracyM: 10 };
      await worker.post(path, punch, { 'idempotency-key': randomUUID() });
    }
  },
  ['one_open_record', 'attendance_by_member', 'sqlite_autoindex_idempotencyKeys_1'],
);

testPlans('forgetting an organisation’s answers', () => forgetAnswersOf(server.services.store, orgId), [
  'kept_answers',
]);

const JOBS = {
  forgetOldAnswers: { indexes: ['kept_answers'] },
  forgetExpiredSessions: { indexes: ['sessions_by_expiry'] },
  forgetOldNotices: { indexes: ['notices_by_age'] },
  settleWhatWasLeftRunning: { indexes: ['one_open_record'], scans: ['members', 'organisations'] },
  closeStaleRecords: { scans: ['open_records'] },
  makeRepeatingTasks: { indexes: ['one_task_per_slot'], scans: ['series_by_next'] },
  lapseRounds: { indexes: ['open_rounds'], scans: ['sqlite_autoindex_organisations_1'] },
  tellOfOverdueTasks: { indexes: ['tasks_falling_due'], scans: ['sqlite_autoindex_organisations_1'] },
  carryOutPlannedMoves: { scans: ['organisations'] },
  finishRecounts: { scans: ['leaveRecounts'] },
  tellOfMissedStarts: { indexes: ['start_watches_due'], scans: ['sqlite_autoindex_branches_2'] },
  lapseBegunRequests: { scans: ['shift_requests_by_status', 'shift_requests_waiting'] },
  deleteDroppedPhotos: { scans: ['sqlite_autoindex_droppedPhotos_1'] },
  settleAbandonedImports: { scans: ['imports'] },
  finishClosings: { scans: ['closings_to_store'] },
  checkPunches: { scans: ['sqlite_autoindex_organisations_1'] },
  beginDueErasures: { scans: ['deletionRequests'] },
};
for (const job of jobsOf(server.services.modules)) {
  const { indexes = [], scans } = JOBS[job.name] ?? {};
  const runLater = () => {
    server.setClock(new Date(Date.parse(NOW) + 2 * DAY_MS).toISOString());
    return job(server.services);
  };
  testPlans(`the timed job ${job.name}`, runLater, indexes, { scans });
}

testPlans(
  'stopping a series',
  async () => manager.delete(`task-series/${(await manager.get('task-series')).items[0].id}`),
  ['one_task_per_slot', 'rounds_by_due'],
);

test('plans.sql holds the SQL and the plans of all the above', (t) => {
  const path = fileURLToPath(new URL('plans.sql', import.meta.url));
  t.assert.fileSnapshot(`${[...forReview].join('\n\n')}\n`, path, { serializers: [String] });
});
