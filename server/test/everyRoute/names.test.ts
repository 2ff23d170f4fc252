import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inNameOrder } from '@gig/core/names';
import { tellApart } from '@gig/core/people/namesakes';
import foldTasksAgain from '../../src/migrations/015-search-folding.ts';
import { checkIn } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T18:00:00Z' });
const TODAY = 'from=2026-06-08&to=2026-06-08';
const IN_ORDER = ['de Vries', 'Émile', 'Łukasz', 'Mina', 'Zoe'];
const shuffled = [4, 0, 3, 2, 1].map((index) => IN_ORDER[index]);
const TYPED = {
  lukasz: 'Łukasz',
  soren: 'Søren',
  dang: 'Đặng',
  oeuvre: 'Œuvre',
  احمد: 'أَحْمَد',
  thor: 'Þór',
  'gate 12': 'Gate ١٢',
};

const found = async (person, search) =>
  (await person.get(`tasks?${new URLSearchParams({ search })}`)).items.map(({ title }) => title);

async function pageByPage(person, address, field) {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`${address}limit=2${cursor && `&cursor=${cursor}`}`);
    names.push(...page.items.map((item) => item[field]));
    cursor = page.nextCursor;
  }
  return names;
}

test('a search finds letters that have no plain base, typed plainly or as they are', async () => {
  const { owner } = await foundCompany(server);
  for (const title of Object.values(TYPED)) await owner.post('tasks', { title });
  for (const [typed, title] of Object.entries(TYPED))
    assert.deepEqual([await found(owner, typed), await found(owner, title)], [[title], [title]]);
});

test('tasks that the first release folded are found after the upgrade', async () => {
  const { id: orgId, owner } = await foundCompany(server);
  const { id } = await owner.post('tasks', { title: 'Call Łukasz' });
  const write = (work) => server.services.store.write({ orgId }, ({ db }) => work(db));
  await write((db) =>
    db.updateTable('tasks').set({ searchText: 'CALL ŁUKASZ\n' }).where('id', '=', id).execute(),
  );
  assert.deepEqual(await found(owner, 'lukasz'), []);
  await write(foldTasksAgain);
  assert.deepEqual(await found(owner, 'lukasz'), ['Call Łukasz']);
});

test('names go in dictionary order, with numbers by their value', () => {
  const names = ['Ann Lee', 'Anna', 'Gate 2', 'Gate 10', 'Oates', 'O’Brien', 'Øvre', 'Paul', 'Иван'];
  assert.deepEqual(inNameOrder(names.toReversed(), String), names);
});

test('people, branches and series come in that order in paged lists, reports and files', async () => {
  const { owner, hire, addBranch } = await foundCompany(server, { seats: 100 });
  const workers = [];
  for (const name of shuffled) {
    const branch = await addBranch({ name });
    workers.push(await hire('worker', { name, branch }));
    await owner.post('task-series', { title: name, times: ['06:00'] });
    await owner.post('tasks', { title: name, branchId: branch.id, dueAt: '2026-06-08T20:00:00Z' });
  }
  assert.deepEqual(await pageByPage(owner, 'members?role=worker&', 'displayName'), IN_ORDER);
  assert.deepEqual(await pageByPage(owner, 'branches?', 'name'), IN_ORDER);
  assert.deepEqual(await pageByPage(owner, 'task-series?', 'title'), IN_ORDER);

  for (const worker of workers) await checkIn(server, worker);
  const { attendance, tasks } = await owner.get(`reports?${TODAY}`);
  assert.deepEqual(
    attendance.byMember.map(({ displayName }) => displayName),
    IN_ORDER,
  );
  assert.deepEqual(
    tasks.byBranch.flatMap(({ name }) => name ?? []),
    IN_ORDER,
  );
  const lines = (await owner.get(`attendance.csv?${TODAY}`)).trim().split('\n').slice(1);
  assert.deepEqual(
    lines.map((line) => line.split(',')[1]),
    IN_ORDER,
  );
});

test('a list pages through people of one name with no gap or repeat', async () => {
  const { owner, hire } = await foundCompany(server, { seats: 100 });
  const ids = [];
  for (const name of ['Sam Lee', 'sam lee', 'Sám Lee', 'Sam Lee', 'Sam Lee'])
    ids.push((await hire('worker', { name })).id);
  assert.deepEqual(await pageByPage(owner, 'members?role=worker&', 'id'), ids);
});

test('people of one name are told apart by the first facts that differ, and at last by who joined first', () => {
  const people = [
    ['4', 'Sam Lee', 'Dockside', 'Worker'],
    ['1', 'Sam Lee', 'Dockside', 'Worker'],
    ['2', 'sam lée', 'Dockside', 'Manager'],
    ['3', 'Sam Lee', 'Hilltop', 'Worker'],
    ['5', 'Mina Patel', 'Hilltop', 'Worker'],
  ].map(([id, displayName, branch, role]) => ({ id, displayName, branch, role }));
  const told = tellApart(people, [({ branch }) => branch, ({ role }) => role], (place) => `no. ${place}`);
  assert.deepEqual(Object.fromEntries(told), {
    1: ['Dockside', 'Worker', 'no. 1'],
    2: ['Dockside', 'Manager'],
    3: ['Hilltop'],
    4: ['Dockside', 'Worker', 'no. 2'],
  });
});
