import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { checkIn } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { draft, NOW, plan } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });

/** As "✓branch people", or undefined once the list has gone. */
async function stepsOf(person) {
  const { firstSteps } = await person.get('home');
  return firstSteps?.map(({ name, done }) => (done ? `✓${name}` : name)).join(' ');
}

test('a new Owner’s first steps tick themselves off, and go with the crew’s first check-in', async () => {
  const { owner, addBranch, hire } = await foundCompany(server);
  assert.equal(await stepsOf(owner), 'branch people shifts checkIn');
  const branch = await addBranch();
  const worker = await hire('worker', { branch });
  await draft(owner, worker, '2027-03-01');
  await checkIn(server, owner);
  assert.equal(await stepsOf(owner), '✓branch ✓people shifts checkIn');
  await plan(owner, worker, '2027-03-02');
  assert.equal(await stepsOf(owner), '✓branch ✓people ✓shifts checkIn');
  await checkIn(server, worker);
  assert.equal(await stepsOf(owner), undefined);
});

test('the list does not wait for shifts, and is for Owners only', async () => {
  const { owner, hire } = await foundCompany(server, { modules: { branches: false } });
  const manager = await hire('manager');
  assert.equal(await stepsOf(owner), '✓people shifts checkIn');
  assert.equal(await stepsOf(manager), undefined);
  await checkIn(server, manager);
  assert.equal(await stepsOf(owner), undefined);
});

test('it holds only steps that fit the modules that are on', async () => {
  const { owner } = await foundCompany(server, { modules: { branches: false, attendance: false } });
  assert.equal(await stepsOf(owner), 'people task');
  await owner.post('tasks', { title: 'Lock up' });
  assert.equal(await stepsOf(owner), 'people ✓task');
  await owner.patch('', { modules: { tasks: false } });
  assert.equal(await stepsOf(owner), 'people');
  await owner.post('invites', { role: 'worker' });
  assert.equal(await stepsOf(owner), undefined);
});

test('after 30 days only an organisation that is still empty has the list', async () => {
  const [inUse, empty] = [await foundCompany(server), await foundCompany(server)];
  await inUse.hire('worker');
  for (let days = 0; days < 30; days += 10) {
    server.advanceClock(10 * DAY_MS);
    assert.equal(await stepsOf(inUse.owner), 'branch ✓people shifts checkIn');
    await stepsOf(empty.owner);
  }
  server.advanceClock(1000);
  assert.equal(await stepsOf(inUse.owner), undefined);
  assert.equal(await stepsOf(empty.owner), 'branch people shifts checkIn');
});
