import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchWords } from '@gig/core/search';
import { searchTextOf } from '@gig/core/tasks/selection';
import * as fc from 'fast-check';
import { MAX_LIKELY_TASKS } from '../../src/modules/tasks/searchIndex.ts';
import { staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

const ask = (person, path, search) => person.get(`${path}?${new URLSearchParams({ search })}`);
const titlesOf = async (person, search) =>
  (await ask(person, 'tasks', search)).items.map(({ title }) => title).sort();

test('a search finds and counts exactly the tasks that hold its words, whatever their characters', async () => {
  const { owner } = await staffedSite(server);
  const unit = fc.constantFrom(...'aAbéß字🔧"*%_-: ');
  const texts = (minLength, maxLength) => fc.string({ unit, minLength, maxLength, size: 'max' });
  const tasks = [];
  for (const description of await fc.sample(texts(10, 40), { seed: 1, numRuns: 30 })) {
    tasks.push(await owner.post('tasks', { title: `Job ${tasks.length}`, description }));
  }
  const pieces = fc
    .tuple(fc.constantFrom(...tasks), fc.nat(8), fc.integer({ min: 1, max: 9 }))
    .map(([{ description }, start, length]) => [...description].slice(start, start + length).join(''));

  const findsExactly = async (search) => {
    const expected = tasks.filter((task) =>
      searchWords(search).every((word) => searchTextOf(task).includes(word)),
    );
    assert.deepEqual(await titlesOf(owner, search), expected.map(({ title }) => title).sort());
    assert.equal((await ask(owner, 'task-counts', search)).open, expected.length);
  };
  await fc.assert(fc.asyncProperty(fc.oneof(pieces, texts(1, 6)), findsExactly), { seed: 1, numRuns: 150 });
});

test('a search follows an edit, and stays within what the person may see', async () => {
  const { owner, manager, worker, addBranch } = await staffedSite(server);
  const stranger = (await staffedSite(server)).owner;
  await stranger.post('tasks', { title: 'Their boiler' });
  await owner.post('tasks', { title: 'Hilltop boiler', branchId: (await addBranch({ name: 'Hilltop' })).id });
  const { id } = await owner.post('tasks', { title: 'Flush the radiator', assigneeIds: [worker.id] });
  await owner.patch(`tasks/${id}`, { version: 1, title: 'Flush the boiler' });
  await owner.patch(`tasks/${id}`, { version: 2, status: 'cancelled' });

  assert.deepEqual(await titlesOf(owner, 'radiator'), []);
  assert.deepEqual(await titlesOf(owner, 'boiler'), ['Flush the boiler', 'Hilltop boiler']);
  for (const person of [manager, worker]) {
    assert.deepEqual(await titlesOf(person, 'boiler'), ['Flush the boiler']);
    const { open, cancelled } = await ask(person, 'task-counts', 'boiler');
    assert.deepEqual({ open, cancelled }, { open: 0, cancelled: 1 });
  }
});

test('a word is counted in full on both sides of what the index hands over', async () => {
  const { id: orgId, owner } = await staffedSite(server);
  const { assigneeIds, checklist, lapsed, passed, ...row } = await owner.post('tasks', {
    title: 'Perimeter',
  });
  const copies = Array.from({ length: MAX_LIKELY_TASKS - 2 }, () => ({
    ...row,
    id: crypto.randomUUID(),
    searchText: searchTextOf(row),
  }));
  await server.services.store.write({ orgId }, ({ db }) => db.insertInto('tasks').values(copies).execute());
  for (const expected of [0, 1, 2].map((more) => MAX_LIKELY_TASKS + more)) {
    await owner.post('tasks', { title: 'Perimeter' });
    assert.equal((await ask(owner, 'task-counts', 'perimeter')).open, expected);
  }
});
