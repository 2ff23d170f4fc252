import assert from 'node:assert/strict';
import { randomUUIDv7 } from 'node:crypto';
import { test } from 'node:test';
import { hasRole } from '@gig/core/permissions';
import { TASKS_ON_HOME } from '@gig/core/tasks/home';
import { applyEdit, maySeeTask, startTask } from '@gig/core/tasks/rules';
import { priorities, taskStatuses } from '@gig/core/tasks/schemas';
import { inListOrder, isMissed, isOverdue, isSelected } from '@gig/core/tasks/selection';
import * as fc from 'fast-check';
import { readTasksHome } from '../../src/modules/tasks/home.ts';
import { countByStatus, listTasks } from '../../src/modules/tasks/queries.ts';
import { taskReport } from '../../src/modules/tasks/report.ts';
import { insertTask, updateTask } from '../../src/modules/tasks/rows.ts';
import { visibleTask } from '../../src/modules/tasks/visibility.ts';
import { serverForFile } from '../support/suite.ts';
import {
  ALL,
  assertSameIds,
  forRandomFirms,
  instantsAround,
  NOW,
  place,
  upTo,
  ZONE,
} from '../support/twins.ts';

const server = await serverForFile({ now: NOW });

const sometimes = (value) => fc.oneof(fc.constant(undefined), fc.constant(undefined), value);
// Today began 23 hours ago and ends in one, and a night's round counts for 12 more.
const dueAt = fc.option(instantsAround(-23, -2, 0, 1, 12), { freq: 4 });
const priority = fc.constantFrom(...priorities);
const plan = fc.record({
  branch: place,
  assignees: upTo(2, place),
  reporter: sometimes(place),
  fields: fc.record({ title: fc.constantFrom('Gate', 'Café gate', '100%'), dueAt, priority }),
  edit: fc.record({
    status: fc.constantFrom(...taskStatuses),
    dueAt: sometimes(dueAt),
    priority: sometimes(priority),
  }),
  editedAt: instantsAround(-2),
});
const tasks = upTo(16, plan);

/** Each is edited once it is stored, since triggers keep a copy of what sorts it. */
async function store(db, { orgId, members, personAt, branchAt }, plans) {
  const act = { memberId: members[0].id, at: '2026-06-01T00:00:00.000Z', newId: randomUUIDv7 };
  const stored = [];
  for (const { branch, assignees, reporter, fields, edit, editedAt } of plans) {
    const assigneeIds = [...new Set(assignees.map((at) => personAt(at).id))];
    const task = startTask(
      orgId,
      { ...fields, description: '', branchId: branchAt(branch), assigneeIds },
      act,
    );
    task.reportedBy = personAt(reporter)?.id ?? null;
    stored.push(applyEdit(task, edit, { ...act, at: editedAt }));
    await insertTask(db, task);
    await updateTask(db, task, stored.at(-1));
  }
  return stored;
}

function listedFor(caller, stored, selection) {
  const isListed = (task) => maySeeTask(caller, task) && isSelected(task, selection, NOW, ZONE);
  return inListOrder(stored.filter(isListed), selection).map(({ id }) => id);
}

// First, as the job goes through every firm.
test('the timed job tells of the tasks that core calls overdue', () =>
  forRandomFirms(server, {
    numRuns: 2,
    plans: fc.array(plan, { minLength: 80, maxLength: 80 }),
    store,
    async check({ db, caller }, { orgId, members }, stored) {
      if (caller.member !== members[0]) return;
      await server.runJobs();
      const told = db
        .selectFrom('tasks')
        .select('id')
        .where('orgId', '=', orgId)
        .where('overdueTold', '=', 1);
      assertSameIds(
        await told.execute(),
        stored.filter((task) => isOverdue(task, NOW)),
      );
    },
  }));

test('a list and its counts hold what core selects of the tasks that the caller may see, in core’s order', () => {
  const day = sometimes(fc.constantFrom('2026-06-09', '2026-06-10', '2026-06-11'));
  const selection = fc.record({
    status: fc.constantFrom(undefined, 'unfinished', 'unfinished', ...taskStatuses),
    due: sometimes(fc.constantFrom('overdue', 'today', 'undated')),
    from: day,
    to: day,
    branch: sometimes(place),
    assignee: sometimes(fc.oneof(fc.constant('none'), place)),
    only: sometimes(fc.constant('problems')),
    search: sometimes(fc.constantFrom('cafe', 'GA', '%')),
  });
  return forRandomFirms(server, {
    plans: fc.tuple(tasks, fc.array(selection, { minLength: 2, maxLength: 2 })),
    store: async (db, firm, [plans, selections]) => [await store(db, firm, plans), selections],
    async check(reading, { personAt, branchAt }, [stored, selections]) {
      for (const { branch, assignee, status, ...filter } of [{}, { due: 'today' }, ...selections]) {
        filter.branchId = branchAt(branch) ?? undefined;
        filter.assigneeId = assignee === 'none' ? assignee : personAt(assignee)?.id;
        const expected = (wanted) => listedFor(reading.caller, stored, { ...filter, status: wanted });
        const { items } = await listTasks(reading, { ...filter, status, ...ALL });
        assert.deepEqual(
          items.map(({ id }) => id),
          expected(status),
        );
        for (const [counted, count] of Object.entries(await countByStatus(reading, filter)))
          assert.equal(count, expected(counted).length, counted);
      }
    },
  });
});

test('notices, Home and the report agree with core on what is visible, due today, overdue and missed', () =>
  forRandomFirms(server, {
    numRuns: 40,
    plans: tasks,
    store,
    async check(reading, { orgId }, stored) {
      const { db, caller } = reading;
      const visible = stored.filter((task) => maySeeTask(caller, task));
      const ofFirm = db.selectFrom('tasks').select('id').where('orgId', '=', orgId);
      assertSameIds(await ofFirm.where(visibleTask(caller)).execute(), visible);

      const home = await readTasksHome(reading);
      const assertFirstFew = ({ items, count }, selection) => {
        const ids = listedFor(caller, stored, selection);
        assert.deepEqual([items.map(({ id }) => id), count], [ids.slice(0, TASKS_ON_HOME), ids.length]);
      };
      assertFirstFew(home.today, { due: 'today', assigneeId: caller.member.id });
      if (!hasRole(caller, 'manager')) return;
      assertFirstFew(home.overdue, { due: 'overdue' });

      const report = await taskReport.read({ ...reading, from: '2026-06-01', to: '2026-06-30' });
      assert.partialDeepStrictEqual(report, {
        overdue: visible.filter((task) => isOverdue(task, NOW)).length,
        byStatus: { missed: visible.filter(isMissed).length },
        total: visible.filter((task) => task.status !== 'cancelled' || isMissed(task)).length,
      });
    },
  }));
