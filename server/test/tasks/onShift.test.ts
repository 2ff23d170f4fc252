import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { north } from '../support/attendance.ts';
import { decide, foundCrew, record } from '../support/leave.ts';
import { DAY, givePattern, NIGHT, shiftsOf } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2027-03-01T06:00:00.000Z';
const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

/** Wes works days, and Cara nights. */
async function guardedSite() {
  const crew = await foundCrew(server);
  const { manager, worker, colleague, branch } = crew;
  await givePattern(manager, worker, [DAY]);
  await givePattern(manager, colleague, [NIGHT]);
  const rounds = async () => (await crew.owner.get('tasks?status=unfinished')).items;
  return {
    ...crew,
    rounds,
    repeat: (fields) =>
      manager.post('task-series', { title: 'Patrol', branchId: branch.id, toOnShift: true, ...fields }),
    people: async () =>
      (await rounds()).map(({ assigneeIds, names }) =>
        assigneeIds
          .map((id) => names[id].split(' ')[0])
          .sort()
          .join(),
      ),
  };
}

test('each round goes to whoever is on shift when it is due, and at a change of shift to the outgoing one', async () => {
  const { repeat, people } = await guardedSite();
  await repeat({ times: ['06:30', '07:00', '12:00', '19:00', '23:00', '02:00+1'] });
  assert.deepEqual(await people(), ['', 'Wes', 'Wes', 'Wes', 'Cara', 'Cara']);
});

test('rounds follow a shift that is given away and leave, but not once they are begun', async () => {
  const { manager, worker, colleague, hire, branch, repeat, rounds, people } = await guardedSite();
  const relief = await hire('worker', { branch, name: 'Rui Costa' });
  await repeat({ times: ['10:00', '12:00', '23:00'] });
  await worker.patch(`tasks/${(await rounds())[0].id}`, { version: 1, status: 'in_progress' });
  await manager.patch(`shifts/${(await shiftsOf(worker))[0].id}`, { memberId: relief.id });
  assert.deepEqual(await people(), ['Wes', 'Rui', 'Cara']);

  const leave = await record(manager, colleague, '2027-03-01');
  assert.deepEqual(await people(), ['Wes', 'Rui', '']);
  await decide(manager, leave, 'rejected', { withdraw: true, comment: 'Wrong week' });
  assert.deepEqual(await people(), ['Wes', 'Rui', 'Cara']);
});

test('somebody whose second half is covered keeps the rounds of the first', async () => {
  const { manager, worker, hire, branch, repeat, people } = await guardedSite();
  const relief = await hire('worker', { branch, name: 'Rui Costa' });
  await repeat({ times: ['10:00', '13:00', '16:00'] });
  await record(manager, worker, '2027-03-01', '2027-03-01', { halfDay: true, halfDayPart: 'second' });
  await manager.post('cover', { shiftId: (await shiftsOf(worker))[0].id, memberId: relief.id });
  assert.deepEqual(await people(), ['Wes', 'Wes', 'Rui']);
});

test('a series’ own people stay on its rounds when it is switched to and from whoever is on shift', async () => {
  const { manager, worker, repeat, people } = await guardedSite();
  const { id } = await repeat({ times: ['12:00', '23:00'], toOnShift: undefined, assigneeIds: [worker.id] });
  await manager.patch(`task-series/${id}`, { toOnShift: true });
  assert.deepEqual(await people(), ['Wes', 'Cara,Wes']);
  await manager.patch(`task-series/${id}`, { toOnShift: false });
  assert.deepEqual(await people(), ['Wes', 'Wes']);
});

test('the picker is told who is on shift at the due time, and nothing where no shift was ever planned', async () => {
  const { manager, colleague, branch } = await guardedSite();
  const hints = `assignee-hints?at=2027-03-02T03:00:00Z`;
  assert.deepEqual((await manager.get(`${hints}&branchId=${branch.id}`)).onShiftIds, [colleague.id]);
  assert.equal((await (await foundCrew(server)).manager.get(hints)).onShiftIds, undefined);
});

test('a series keeps its branch’s time, and its rounds move with it to a branch in another zone', async () => {
  const { owner, addBranch, branch, rounds } = await guardedSite();
  const chicago = await addBranch({ name: 'Loop', timeZone: 'America/Chicago', ...north(9000) });
  const { id } = await owner.post('task-series', {
    title: 'Open up',
    branchId: chicago.id,
    times: ['08:00'],
  });
  const dueTimes = async () => (await rounds()).map(({ dueAt, timeZone }) => [dueAt, timeZone]);
  assert.deepEqual(await dueTimes(), [['2027-03-01T14:00:00.000Z', 'America/Chicago']]);
  await owner.patch(`task-series/${id}`, { branchId: branch.id });
  assert.deepEqual(await dueTimes(), [['2027-03-01T08:00:00.000Z', undefined]]);
});
