import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkIn, north, work } from '../support/attendance.ts';
import { guardedSite, june } from '../support/cover.ts';
import { record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: june('00:00', 8) });

const shiftsOf = async (manager) => (await manager.get('shifts?from=2026-06-08&to=2026-06-14')).items;

test('those who are free, rested and not on leave are offered, who know the site and have fewest hours first', async () => {
  const site = await guardedSite(server, ['Busy', 'Tired', 'Away', 'Full', 'Light', 'Gone']);
  const {
    owner,
    manager,
    guards: [busy, tired, away, full, light, gone],
    plan,
  } = site;
  await site.hire('worker', {
    name: 'Stranger',
    branch: await site.addBranch({ name: 'Mill', ...north(9000) }),
  });
  const open = await plan(null, june('07:00', 10), june('19:00', 10));
  await plan(busy, june('12:00', 10), june('20:00', 10));
  await plan(tired, june('14:00'), june('22:00'));
  await plan(away, june('07:00', 11), june('19:00', 11));
  await record(manager, away, '2026-06-10', '2026-06-11');
  await plan(full, june('07:00', 12), june('19:00', 12));
  await plan(light, june('07:00', 12), june('11:00', 12));
  await owner.patch(`members/${gone.id}`, { status: 'deactivated' });

  const found = await owner.get(`cover/candidates?shiftId=${open.id}`);
  assert.deepEqual(
    found.items.map(({ displayName, knowsBranch, weekMinutes }) => [displayName, knowsBranch, weekMinutes]),
    [
      ['Light', true, 240],
      ['Full', true, 720],
      ['Stranger', false, 0],
    ],
  );
  assert.deepEqual(found.leftOut, { working: 1, resting: 1, onLeave: 1 });
  assert.equal((await manager.get(`cover/candidates?shiftId=${open.id}`)).items.length, 2);
  for (const [guard, code] of [
    [busy, 'overlap'],
    [away, 'overlap'],
    [gone, 'invalid'],
  ])
    await assert.rejects(manager.post('cover', { shiftId: open.id, memberId: guard.id }), { code });

  const given = await manager.post('cover', { shiftId: open.id, memberId: light.id });
  assert.deepEqual([given.id, given.memberId], [open.id, light.id]);
});

test('covering a missing guard leaves their no-show, and the stand-in is on time', async () => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const shift = await plan(ana, june('07:00'), june('19:00'));
  server.setClock(june('07:42'));
  const cover = await manager.post('cover', { shiftId: shift.id, memberId: ben.id });
  assert.deepEqual([cover.start, cover.end, cover.coversId], [june('08:15'), june('19:00'), shift.id]);
  const standing = async () => (await manager.get('cover')).branches[0];
  const waiting = await standing();
  assert.deepEqual([waiting.in, waiting.due, waiting.absent[0].coverAt], [0, 1, june('08:15')]);

  server.setClock(june('08:10'));
  assert.deepEqual((await checkIn(server, ben)).flags, []);
  const filled = await standing();
  assert.deepEqual([filled.in, filled.due, filled.absentCount], [1, 1, 0]);
  server.setClock(june('19:01'));
  assert.deepEqual(
    (await shiftsOf(manager)).map(({ memberId, state }) => [memberId, state]),
    [
      [ana.id, 'no_show'],
      [ben.id, 'on_site'],
    ],
  );
});

test('covering a sick call leaves the days of leave as they were, also for a pattern', async () => {
  const {
    manager,
    branch,
    guards: [ana, ben],
  } = await guardedSite(server, ['Ana', 'Ben']);
  const cycle = [{ start: '07:00', end: '19:00' }, null];
  await manager.post('shift-patterns', {
    memberId: ana.id,
    branchId: branch.id,
    fromDate: '2026-06-09',
    cycle,
  });
  const leave = await record(manager, ana, '2026-06-09', '2026-06-12', { type: 'sick' });
  const needs = async () =>
    (await manager.get(`cover/needs?memberId=${ana.id}&from=2026-06-09&to=2026-06-12`)).items;
  const [first, second] = await needs();

  await manager.post('cover', { shiftId: first.shiftId, memberId: ben.id });
  assert.deepEqual(await needs(), [second]);
  assert.deepEqual([leave.days, (await manager.get(`leave-requests/${leave.id}`)).days], [2, 2]);
});

test('of two managers who give the same shift at once, the second is refused', async () => {
  const {
    owner,
    manager,
    guards: [ana, ben, cy],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  const { id: shiftId } = await plan(ana, june('07:00'), june('19:00'));
  await assert.rejects(manager.post('cover', { shiftId, memberId: ben.id }), { code: 'bad_transition' });
  server.setClock(june('07:30'));
  const answers = await Promise.all([
    owner.send('POST', 'cover', { shiftId, memberId: ben.id }),
    manager.send('POST', 'cover', { shiftId, memberId: cy.id }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  assert.equal((await manager.get(`cover/candidates?shiftId=${shiftId}`)).need, null);
});

test('a named night that is short is filled, before it and after midnight, and the next night stays short', async () => {
  const {
    manager,
    branch,
    guards: [ana, ben],
  } = await guardedSite(server, ['Ana', 'Ben']);
  const night = {
    branchId: branch.id,
    name: 'Night',
    start: '19:00',
    end: '07:00',
    weekdays: [2, 3],
    needed: 2,
  };
  const target = { templateId: (await manager.post('shift-templates', night)).id, day: '2026-06-09' };
  const lacking = async () => (await manager.get('cover')).needs.map(({ day, people }) => [day, people]);

  await manager.post('cover', { ...target, memberId: ana.id });
  assert.deepEqual(await lacking(), [
    ['2026-06-09', 1],
    ['2026-06-10', 2],
  ]);
  server.setClock(june('06:45', 10));
  await assert.rejects(manager.post('cover', { ...target, memberId: ben.id }), { code: 'invalid' });
  server.setClock(june('01:00', 10));
  await manager.post('cover', { ...target, memberId: ben.id, arrivesInMin: 0 });
  assert.deepEqual(await lacking(), [
    ['2026-06-10', 2],
    ['2026-06-16', 2],
  ]);
});

test('somebody on a work week is marked and comes last, as a shift would replace their week', async () => {
  const {
    owner,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  await owner.put('work-weeks', { memberId: ana.id, weekdays: [1, 2] });
  const open = await plan(null, june('07:00', 13), june('19:00', 13));
  const { items } = await owner.get(`cover/candidates?shiftId=${open.id}`);
  assert.deepEqual(
    items.map(({ displayName, onWorkWeek }) => [displayName, onWorkWeek]),
    [
      ['Ben', false],
      ['Ana', true],
    ],
  );
});

test('somebody who has just worked a night that was not planned is not rested', async () => {
  const {
    manager,
    guards: [tired, visitor],
    plan,
  } = await guardedSite(server, ['Tired', 'Visitor']);
  const open = await plan(null, june('08:00', 10), june('19:00', 10));
  await work(server, visitor, june('22:00'), june('22:10'));
  await work(server, tired, june('22:10'), june('07:00', 10));
  const { items, leftOut } = await manager.get(`cover/candidates?shiftId=${open.id}`);
  assert.deepEqual([items.map(({ displayName }) => displayName), leftOut.resting], [['Visitor'], 1]);
});

test('a stand-in who cannot stay to the end leaves the rest of the shift needing cover', async () => {
  const {
    manager,
    guards: [ana, ben, cy],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  const { id: shiftId } = await plan(ana, june('07:00'), june('19:00'));
  await record(manager, ana, '2026-06-09', '2026-06-09', { type: 'sick' });
  const first = await manager.post('cover', { shiftId, memberId: ben.id });
  await manager.patch(`shifts/${first.id}`, { end: june('13:00') });
  const needs = async () => (await manager.get('cover')).needs.map(({ start, end }) => [start, end]);
  assert.deepEqual(await needs(), [[june('13:00'), june('19:00')]]);
  const second = await manager.post('cover', { shiftId, memberId: cy.id });
  assert.deepEqual([second.start, await needs()], [june('13:00'), []]);
});
