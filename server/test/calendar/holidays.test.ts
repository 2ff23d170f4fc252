import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { foundCrew, record, reread } from '../support/leave.ts';
import { atField } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock('2026-06-01T07:00:00Z'));

const FAIR = { date: '2026-07-08', name: 'Town fair' };

async function twoBranches() {
  const crew = await foundCrew(server);
  const south = await crew.addBranch({ name: 'South' });
  return { ...crew, south, southerner: await crew.hire('worker', { branch: south }) };
}

async function weekOf(person) {
  const { items } = await person.get(`working-days?memberId=${person.id}&from=2026-07-06&to=2026-07-10`);
  return items[0].marks;
}

test('a holiday at one branch frees its people alone, and recounts their leave', async () => {
  const { owner, branch, worker, southerner } = await twoBranches();
  const leave = [worker, southerner].map((person) => record(owner, person, '2026-07-06', '2026-07-10'));
  const requests = await Promise.all(leave);
  const days = () => Promise.all(requests.map(async (request) => (await reread(owner, request)).days));
  const holiday = await owner.post('holidays', { ...FAIR, branchIds: [branch.id] });
  assert.deepEqual([await weekOf(worker), await weekOf(southerner)], ['11011', '11111']);
  assert.deepEqual(await days(), [4, 5]);

  await owner.patch('', { modules: { branches: false } });
  assert.deepEqual(await days(), [5, 5]);
  await owner.patch('', { modules: { branches: true } });
  await owner.put(`holidays/${holiday.id}`, { branchIds: [] });
  assert.deepEqual(await days(), [4, 4]);
});

test('somebody who moves has each branch’s holidays for their time there, and their leave follows', async () => {
  const { owner, branch, south, worker, colleague } = await twoBranches();
  await owner.post('holidays', { date: '2026-07-06', name: 'Regatta', branchIds: [branch.id] });
  await owner.post('holidays', { date: '2026-07-10', name: 'Show', branchIds: [branch.id] });
  await owner.post('holidays', { ...FAIR, branchIds: [south.id] });
  const leave = await record(owner, worker, '2026-07-06', '2026-07-10');
  assert.equal(leave.days, 3);

  await owner.patch(`members/${worker.id}`, { branchIds: [south.id], fromDate: '2026-07-09' });
  assert.deepEqual([await weekOf(worker), await weekOf(colleague)], ['01111', '01110']);
  assert.equal((await reread(owner, leave)).days, 4);
  await owner.patch(`members/${worker.id}`, { plannedMove: null });
  assert.equal((await reread(owner, leave)).days, 3);
});

test('a deleted branch’s holidays do not become everybody’s', async () => {
  const { owner, south, worker, southerner } = await twoBranches();
  const holiday = await owner.post('holidays', { ...FAIR, branchIds: [south.id] });
  await owner.patch(`members/${southerner.id}`, { branchIds: [] });
  await owner.delete(`branches/${south.id}`);
  assert.deepEqual([await weekOf(southerner), await weekOf(worker)], ['11111', '11111']);
  assert.deepEqual((await owner.put(`holidays/${holiday.id}`, { name: 'Fair' })).branchIds, [south.id]);
  const again = { date: '2026-08-03', name: 'Fair', branchIds: [south.id] };
  await assert.rejects(owner.post('holidays', again), atField('branchIds'));
});

test('a date is a holiday once at each branch', async () => {
  const { owner, branch, south } = await twoBranches();
  await owner.post('holidays', { ...FAIR, branchIds: [branch.id] });
  await owner.post('holidays', { ...FAIR, name: 'Harbour day', branchIds: [south.id] });
  for (const branchIds of [[], [south.id]])
    await assert.rejects(owner.post('holidays', { ...FAIR, branchIds }), atField('date'));
});

test('a country’s and a region’s public holidays are offered by the date, with part days and long feasts', async () => {
  const { owner } = await foundCrew(server);
  const { items: countries } = await owner.get('holiday-countries');
  const britain = countries.find(
    ({ timeZones, code }) => code === 'GB' && timeZones.includes('Europe/London'),
  );
  assert.ok(britain.regions.some(({ code, name }) => code === 'GB.SCT' && name === 'Scotland'));

  const offered = async (place) => {
    const { items } = await owner.get(`public-holidays?place=${place}&year=2027`);
    return Object.fromEntries(items.map(({ date, isGeneral }) => [date.slice(5), isGeneral]));
  };
  const [england, scotland] = [await offered('GB.ENG'), await offered('GB.SCT')];
  assert.deepEqual([england['03-29'], england['11-30'], scotland['11-30']], [true, undefined, true]);
  assert.equal((await offered('DE.BY'))['12-24'], false);
  const turkey = await offered('TR');
  assert.deepEqual(
    ['08', '09', '11', '12'].map((day) => turkey[`03-${day}`]),
    [undefined, true, true, undefined],
  );
  for (const place of ['XX', 'GB.XX', 'constructor', ''])
    await assert.rejects(offered(place), atField('place'));
});
