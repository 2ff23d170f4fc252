import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inListOrder, isSelected } from '@gig/core/tasks/selection';
import { MAX_PARTS } from '../../src/modules/tasks/visibility.ts';
import { staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-12T18:00:00.000Z';
const server = await serverForFile({ now: NOW });

async function idsOverAllPages(person, query) {
  const { items, nextCursor } = await person.get(`tasks?${new URLSearchParams({ ...query, limit: 4 })}`);
  const rest = nextCursor ? await idsOverAllPages(person, { ...query, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...rest];
}

test('a manager of few or many branches gets each task once, in order, over pages and in counts', async () => {
  const { owner, manager, addBranch } = await staffedSite(server);
  const branchIds = [];
  while (branchIds.length <= MAX_PARTS) {
    branchIds.push((await addBranch({ name: `Site ${branchIds.length}` })).id);
  }
  const dueTimes = [null, '2026-06-11T09:00:00Z', '2026-06-13T02:00:00Z', '2026-06-20T09:00:00Z', null];
  const tasks = [];
  for (const branchId of [null, ...branchIds])
    for (const assigneeIds of [[], [manager.id], [owner.id]])
      for (const status of ['open', 'cancelled']) {
        const dueAt = dueTimes[tasks.length % dueTimes.length];
        const task = await owner.post('tasks', {
          title: `Job ${tasks.length}`,
          branchId,
          assigneeIds,
          dueAt,
        });
        tasks.push(status === 'open' ? task : await owner.patch(`tasks/${task.id}`, { version: 1, status }));
      }

  const filters = [
    {},
    { assigneeId: 'none' },
    { due: 'undated' },
    { due: 'today' },
    { from: '2026-06-11', to: '2026-06-13' },
    { search: '1' },
  ];
  for (const count of [1, MAX_PARTS - 1, MAX_PARTS]) {
    const overseen = branchIds.slice(0, count);
    await owner.patch(`members/${manager.id}`, { branchIds: overseen });
    const visible = tasks.filter(
      (task) => !task.branchId || overseen.includes(task.branchId) || task.assigneeIds.includes(manager.id),
    );
    for (const filter of filters) {
      const counts = await manager.get(`task-counts?${new URLSearchParams(filter)}`);
      for (const status of ['unfinished', 'open', 'cancelled']) {
        const selection = { ...filter, status };
        const selected = visible.filter((task) => isSelected(task, selection, NOW, 'UTC'));
        const expected = inListOrder(selected, selection).map(({ id }) => id);
        assert.deepEqual(await idsOverAllPages(manager, selection), expected);
        assert.equal(counts[status] ?? counts.open, expected.length);
      }
    }
  }
});
