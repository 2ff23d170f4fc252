import assert from 'node:assert/strict';
import { beforeEach, mock, test } from 'node:test';
import { plannedMinutes } from '@gig/core/calendar/shifts';
import { checkIn, north } from '../support/attendance.ts';
import { foundCrew } from '../support/leave.ts';
import {
  atField,
  datesOf,
  DAY,
  FOUR_ON_FOUR_OFF,
  givePattern,
  MARCH,
  NIGHT,
  NOW,
  plan,
  scheduleNotices,
  shiftsOf,
} from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

const stop = (manager, { id }, fromDate) => manager.post(`shift-patterns/${id}/stop`, { fromDate });
const daysOff = (count) => Array(count).fill(null);

test('4 on and 4 off from 1 March 2027 is 16 shifts that month, runs on for years, and tells its person once', async () => {
  const { manager, worker } = await foundCrew(server);
  await givePattern(manager, worker);
  assert.deepEqual(
    datesOf(await shiftsOf(worker)),
    [1, 2, 3, 4, 9, 10, 11, 12, 17, 18, 19, 20, 25, 26, 27, 28],
  );
  assert.equal((await shiftsOf(worker, 'from=2060-01-01&to=2060-01-16')).length, 8);
  assert.deepEqual(
    (await scheduleNotices(worker)).map(({ kind }) => kind),
    ['schedule.published'],
  );
});

test('19:00 to 07:00 in London from 27 March 2027 is 11 hours', async () => {
  const { manager, worker } = await foundCrew(server, { timeZone: 'Europe/London' });
  await givePattern(manager, worker, [NIGHT], { fromDate: '2027-03-26', toDate: '2027-03-28' });
  assert.deepEqual(
    (await shiftsOf(worker)).map((shift) => plannedMinutes(shift) / 60),
    [12, 11, 12],
  );
});

test('changing, giving away or deleting one of a pattern’s shifts leaves the rest alone', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker);
  const [first, second, third, ...rest] = await shiftsOf(worker);
  const moved = await manager.patch(`shifts/${first.id}`, {
    start: '2027-03-06T08:00:00Z',
    end: '2027-03-06T16:00:00Z',
  });
  await manager.patch(`shifts/${second.id}`, { memberId: colleague.id });
  await manager.delete(`shifts/${third.id}`);
  assert.deepEqual(await shiftsOf(worker), [rest[0], moved, ...rest.slice(1)]);
  assert.deepEqual(datesOf(await shiftsOf(colleague)), [2]);

  await manager.delete(`shifts/${first.id}`);
  assert.deepEqual(await shiftsOf(worker), rest);
  await assert.rejects(manager.delete(`shifts/${third.id}`), { code: 'not_found' });
  await assert.rejects(
    plan(manager, colleague, '2027-04-01', '07:00', '19:00', { id: rest[0].id }),
    atField('id'),
  );
});

test('a cycle that is empty, or runs into itself, is refused at its field', async () => {
  const { manager, worker } = await foundCrew(server);
  await assert.rejects(givePattern(manager, worker, [null]), atField('cycle'));
  await assert.rejects(
    givePattern(manager, worker, [DAY, { ...NIGHT, end: '08:00' }]),
    atField('cycle.0.start'),
  );
  await assert.rejects(
    givePattern(manager, worker, [{ ...DAY, breakMin: 720 }]),
    atField('cycle.0.breakMin'),
  );
  await assert.rejects(givePattern(manager, worker, [DAY], { toDate: '2027-02-28' }), atField('toDate'));
});

test('a pattern may not overlap a shift or another pattern, however far ahead they first meet', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker, [DAY, ...daysOff(55)]);
  const meetsInEightYears = [...daysOff(54), DAY];
  await assert.rejects(givePattern(manager, worker, meetsInEightYears), {
    code: 'overlap',
    message: /11 Jun 2035/,
  });
  await givePattern(manager, worker, meetsInEightYears, { toDate: '2035-06-10' });
  await assert.rejects(plan(manager, worker, '2035-06-11'), atField('start', 'overlap'));

  await plan(manager, colleague, '2031-03-01');
  await assert.rejects(givePattern(manager, colleague, [DAY]), atField('cycle', 'overlap'));
  await givePattern(manager, colleague, [NIGHT]);
});

test('a team gets staggered starts, all or nobody, and a new pattern can replace the old', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const team = {
    memberIds: [worker.id, colleague.id],
    fromDate: '2027-03-01',
    cycle: FOUR_ON_FOUR_OFF,
    staggerDays: 4,
  };
  await givePattern(manager, colleague, [DAY], { fromDate: '2027-02-26' });
  await assert.rejects(manager.post('shift-patterns/team', team), { code: 'overlap', message: /Cara Diaz/ });
  assert.deepEqual(await shiftsOf(worker), []);

  await manager.post('shift-patterns/team', { ...team, replace: true });
  assert.deepEqual(
    datesOf(await shiftsOf(manager)),
    Array.from({ length: 31 }, (_, index) => index + 1),
  );
  assert.deepEqual(
    datesOf(await shiftsOf(colleague, 'from=2027-02-01&to=2027-03-09')),
    [26, 27, 28, 5, 6, 7, 8],
  );
});

test('a stopped pattern keeps its past and the shift under way, and one that was worked cannot be deleted', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const [pattern, mistake] = [await givePattern(manager, worker), await givePattern(manager, colleague)];
  server.setClock('2027-03-03T07:05:00Z');
  await checkIn(server, worker);
  await assert.rejects(stop(manager, pattern, '2027-03-02'), atField('fromDate'));
  await stop(manager, pattern, '2027-03-03');
  await stop(manager, pattern, '2027-03-20');
  assert.deepEqual(datesOf(await shiftsOf(worker)), [1, 2, 3]);

  await assert.rejects(manager.delete(`shift-patterns/${pattern.id}`), { code: 'locked' });
  await manager.delete(`shift-patterns/${mistake.id}`);
  assert.deepEqual(await shiftsOf(colleague), []);
});

test('after a change of zone, shifts to come keep their local times and the past stays put', async () => {
  const { owner, manager, worker, colleague, branch } = await foundCrew(server);
  await givePattern(manager, worker, undefined, { toDate: '2027-03-10' });
  await manager.delete(`shifts/${(await shiftsOf(worker))[3].id}`);
  await plan(manager, colleague, '2027-03-01');
  await plan(manager, colleague, '2027-03-05');
  const startsOf = async (person) => (await shiftsOf(person)).map(({ start }) => start.slice(8, 13));

  server.setClock('2027-03-02T12:00:00Z');
  await owner.patch(`branches/${branch.id}`, { timeZone: 'America/Chicago' });
  assert.deepEqual(await startsOf(worker), ['01T07', '02T07', '03T13', '09T13', '10T13']);
  assert.deepEqual(await startsOf(colleague), ['01T07', '05T13']);

  server.setClock('2027-03-06T12:00:00Z');
  await owner.patch(`branches/${branch.id}`, { timeZone: null });
  await owner.patch('', { timeZone: 'Europe/Paris' });
  assert.deepEqual(await startsOf(worker), ['01T07', '02T07', '03T13', '09T06', '10T06']);
});

test('a leaver’s shifts to come are opened and their pattern stops, until a successor’s pattern fills them', async () => {
  const { owner, manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker);
  await plan(manager, worker, '2027-03-30');
  server.setClock('2027-03-02T12:00:00Z');
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  const openDates = async () => datesOf((await shiftsOf(manager)).filter(({ state }) => state === 'open'));
  assert.deepEqual(datesOf(await shiftsOf(manager, `${MARCH}&memberId=${worker.id}`)), [1, 2]);
  assert.deepEqual(await openDates(), [3, 4, 9, 10, 11, 12, 30]);
  await assert.rejects(plan(manager, worker, '2027-03-07'), atField('memberId'));

  await givePattern(manager, colleague, undefined, { fromDate: '2027-03-09' });
  assert.deepEqual(await openDates(), [3, 4, 30]);
});

test('somebody who moves keeps their shifts, which the old branch can still end, and only then be deleted', async () => {
  const { owner, manager, worker, colleague, branch, addBranch } = await foundCrew(server);
  const yard = await addBranch({ name: 'Yard', ...north(9000) });
  const pattern = await givePattern(manager, worker);
  for (const { id } of [worker, colleague]) await owner.patch(`members/${id}`, { branchIds: [yard.id] });
  const { people } = await manager.get(`schedule?${MARCH}`);
  assert.equal(people.find(({ id }) => id === worker.id).mayPlan, false);
  await assert.rejects(manager.delete(`branches/${branch.id}`), { code: 'branch_in_use', message: /shifts/ });

  await stop(manager, pattern, '2027-03-03');
  server.setClock('2027-03-03T12:00:00Z');
  await manager.delete(`branches/${branch.id}`);
  assert.deepEqual(
    (await shiftsOf(worker)).map(({ branchName }) => branchName),
    ['Dockside', 'Dockside'],
  );
});

test('a team’s pattern that was cut short is completed by sending it again, with nothing doubled', async () => {
  for (const replace of [false, true]) {
    const { manager, worker, colleague } = await foundCrew(server);
    const team = { fromDate: '2027-02-15', cycle: FOUR_ON_FOUR_OFF, staggerDays: 4, replace };
    const send = async (...people) =>
      (await manager.post('shift-patterns/team', { ...team, memberIds: people.map(({ id }) => id) })).items;
    const [first] = await send(worker);
    const given = await send(worker, colleague);
    assert.equal(given[0].id, first.id);
    assert.deepEqual(await send(worker, colleague), given);
    assert.equal((await shiftsOf(manager)).length, 31);
    for (const person of [worker, colleague]) assert.equal((await scheduleNotices(person)).length, 1);
    team.cycle = [...team.cycle, null];
    await assert.rejects(send(worker), { code: 'overlap' });
  }
});

test('a clash that arises while a team gets its pattern names who is left', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const team = { memberIds: [worker.id, colleague.id], fromDate: '2027-03-01', cycle: FOUR_ON_FOUR_OFF };
  const { store } = server.services;
  const write = store.write.bind(store);
  let clash;
  const between = mock.method(store, 'write', async (...given) => {
    const result = await write(...given);
    if ((await shiftsOf(worker)).length === 0) return result;
    between.mock.restore();
    clash = await plan(manager, colleague, '2027-03-02');
    return result;
  });
  await assert.rejects(manager.post('shift-patterns/team', team), {
    code: 'overlap',
    message: /Still without it: Cara Diaz\./,
  });
  await manager.delete(`shifts/${clash.id}`);
  await manager.post('shift-patterns/team', team);
  assert.equal((await shiftsOf(manager)).length, 32);
});
