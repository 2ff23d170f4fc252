import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mondayOf } from '@gig/core/days';
import { shiftsOf as shiftsOfGrid, storedShiftsOf } from '@gig/core/schedule/grid';
import { foundCrew, record } from '../../../server/test/support/leave.ts';
import {
  DAY,
  givePattern,
  MARCH,
  NIGHT,
  NOW,
  plan as addShift,
  shiftsOf,
} from '../../../server/test/support/schedule.ts';
import { serverForFile } from '../../../server/test/support/suite.ts';
import { evenestStagger, readyCycles, teamsOf } from '../../src/services/schedule/cycles.ts';
import { toPlan } from '../../src/services/schedule/plan.ts';
import { withPattern } from '../../src/services/schedule/preview.ts';
import { dayItemsOf, rowsOf } from '../../src/services/schedule/rows.ts';

const server = await serverForFile({ now: NOW });
const WEEK = { from: '2027-03-01', to: '2027-03-07' };
const rules = { weekStartOf: mondayOf, overtime: { weeklyMin: 40 * 60, dailyMin: null, doubleMin: null } };
const DAYS_AND_NIGHTS = [DAY, DAY, NIGHT, NIGHT, null, null, null, null].map(
  (times) => times && { ...times, breakMin: 0 },
);

async function readPlan(viewer) {
  const grid = await viewer.get(`schedule?${MARCH}`);
  const people = grid.people.map((person) => ({ ...person, branchIds: [] }));
  const storedIds = new Set(storedShiftsOf(grid).map(({ id }) => id));
  return toPlan({ ...grid, people, storedIds, shifts: shiftsOfGrid(grid), rules, hasBranches: true });
}

const toPlanBranch = ({ id, name }, templates = []) => ({ id, name, zone: 'UTC', templates });

test('a team is staggered so that its shifts are covered evenly', () => {
  assert.equal(evenestStagger(readyCycles.fourOnFourOff, 2), 4);
  assert.equal(evenestStagger(readyCycles.fourOnFourOff, 8), 4);
  assert.equal(evenestStagger(readyCycles.daysAndNights, 4), 2);
  assert.equal(evenestStagger([0], 5), 0);
});

test('the preview of a pattern holds the shifts that the server then makes, also in place of another', async () => {
  const { manager, worker, colleague, branch } = await foundCrew(server);
  await givePattern(manager, worker);
  const [changed] = await shiftsOf(manager, 'from=2027-03-10&to=2027-03-10');
  await manager.patch(`shifts/${changed.id}`, { breakMin: 30 });
  const team = {
    memberIds: [colleague.id, worker.id],
    branchId: branch.id,
    fromDate: '2027-03-10',
    cycle: DAYS_AND_NIGHTS,
    staggerDays: 3,
    replace: true,
  };
  const { after } = withPattern(await readPlan(manager), team, 'UTC');
  await manager.post('shift-patterns/team', team);
  const lines = ({ shifts }) => shifts.map(({ memberId, start, end }) => memberId + start + end).sort();
  assert.deepEqual(lines(after), lines(await readPlan(manager)));

  const teams = teamsOf((await manager.get('shift-patterns')).items);
  assert.deepEqual(teams.map(({ patterns }) => patterns.length).sort(), [1, 2]);
  assert.deepEqual(teams.find(({ patterns }) => patterns.length === 2).cycle, DAYS_AND_NIGHTS);
});

test('open shifts and people on leave do not cover a named shift, and leave is not counted as hours', async () => {
  const { manager, worker, colleague, branch } = await foundCrew(server);
  const day = await manager.post('shift-templates', { name: 'Day', ...DAY, needed: 2, branchId: branch.id });
  await givePattern(manager, worker);
  await givePattern(manager, colleague);
  await addShift(manager, null, '2027-03-02');
  await record(manager, colleague, '2027-03-02');
  const plan = await readPlan(manager);
  const place = toPlanBranch(branch, [day]);

  const shortOn = (date) => plan.coverOf(place, date)[0].short;
  assert.deepEqual(['2027-03-01', '2027-03-02', '2027-03-05'].map(shortOn), [0, 1, 2]);
  assert.deepEqual(plan.hoursOf(worker.id, WEEK), { minutes: 48 * 60, overtimeMin: 8 * 60 });
  assert.deepEqual(plan.hoursOf(colleague.id, WEEK), { minutes: 36 * 60, overtimeMin: 0 });
  assert.deepEqual(
    dayItemsOf(plan, [place], '2027-03-02').map(({ kind, shift }) => (shift ? shift.memberId : kind)),
    ['heading', 'cover', null, colleague.id, worker.id],
  );
});

test('the shift of somebody on leave is covered once another stands in for them', async () => {
  const { manager, worker, colleague, branch } = await foundCrew(server);
  const day = await manager.post('shift-templates', { name: 'Day', ...DAY, branchId: branch.id });
  const shift = await addShift(manager, worker, '2027-03-02');
  await record(manager, worker, '2027-03-02');
  assert.equal((await readPlan(manager)).isCovered(shift), false);
  await manager.post('cover', { shiftId: shift.id, memberId: colleague.id });
  const plan = await readPlan(manager);
  assert.equal(plan.isCovered(shift), true);
  assert.equal(plan.coverOf(toPlanBranch(branch, [day]), shift.day)[0].planned, 1);
});

test('a person has a row at home and wherever they work in the range, under the open shifts', async () => {
  const { owner, worker, branch, addBranch } = await foundCrew(server);
  const quay = await addBranch({ name: 'Quay' });
  await addShift(owner, worker, '2027-03-02', '07:00', '19:00', { branchId: quay.id });
  const plan = await readPlan(owner);
  const rowsIn = (range, search) =>
    rowsOf(plan, [toPlanBranch(branch), toPlanBranch(quay)], range, search).map(
      ({ kind, branch: { name }, person }) => person?.displayName ?? `${name} ${kind}`,
    );
  assert.deepEqual(rowsIn(WEEK, 'wes'), [
    'Dockside heading',
    'Dockside open',
    'Wes Amari',
    'Quay heading',
    'Quay open',
    'Wes Amari',
  ]);
  assert.deepEqual(rowsIn({ from: '2027-03-08', to: '2027-03-14' }).slice(-2), ['Quay heading', 'Quay open']);
});

test('an Owner’s shift counts for a manager’s named shift, unless they are on leave', async () => {
  const { owner, manager, branch } = await foundCrew(server);
  const fields = { name: 'Day', ...DAY, branchId: branch.id, needed: 1 };
  const place = toPlanBranch(branch, [await manager.post('shift-templates', fields)]);
  await givePattern(owner, owner, [DAY, DAY, null], { branchId: branch.id });
  const leave = await record(owner, owner, '2027-03-02', '2027-03-02');
  await owner.patch(`leave-requests/${leave.id}`, { status: 'approved' });
  for (const viewer of [manager, owner]) {
    const plan = await readPlan(viewer);
    const planned = ['01', '02', '03'].map((date) => plan.coverOf(place, `2027-03-${date}`)[0].planned);
    assert.deepEqual(planned, [1, 0, 0]);
    assert.equal(plan.shifts.length > 0, viewer === owner);
  }
});
