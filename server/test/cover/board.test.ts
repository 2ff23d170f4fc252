import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { guardedSite, june } from '../support/cover.ts';
import { record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: june('00:00', 8) });

async function standingAt(person, time, date) {
  server.setClock(june(time, date));
  return (await person.get('cover')).branches[0];
}
const figures = ({ in: present, due, emptySince }) => [present, due, emptySince];

test('a site is empty once the grace is over, with no event, and a punch that syncs later clears it', async () => {
  const { manager, guards, plan } = await guardedSite(server, ['Ana']);
  const shift = await plan(guards[0], june('07:00'), june('19:00'));

  const before = await standingAt(manager, '06:00');
  assert.deepEqual([...figures(before), before.nextStart], [0, 0, null, june('07:00')]);
  assert.deepEqual(figures(await standingAt(manager, '07:10')), [0, 1, null]);
  const late = await standingAt(manager, '07:40');
  assert.deepEqual(figures(late), [0, 1, june('07:00')]);
  assert.deepEqual(late.absent, [
    {
      memberId: guards[0].id,
      displayName: 'Ana',
      shiftId: shift.id,
      cause: 'missing',
      since: june('07:00'),
      coverAt: null,
    },
  ]);

  await checkIn(server, guards[0], { at: june('06:58') });
  assert.deepEqual(figures(await standingAt(manager, '07:41')), [1, 1, null]);
});

test('a guard who waits for their relief is named, and the site is empty only from when they leave', async () => {
  const {
    manager,
    guards: [night, day],
    plan,
  } = await guardedSite(server, ['Nia', 'Dev']);
  await plan(night, june('19:00', 8), june('07:00'));
  await plan(day, june('07:00'), june('19:00'));
  server.setClock(june('18:55', 8));
  const open = await checkIn(server, night);

  const waiting = await standingAt(manager, '07:25');
  assert.deepEqual([...figures(waiting), waiting.others], [0, 1, null, 1]);
  assert.deepEqual(waiting.overstaying, [
    { memberId: night.id, displayName: 'Nia', recordId: open.id, since: june('07:00') },
  ]);
  await checkOut(server, night, open);
  assert.deepEqual(figures(await standingAt(manager, '08:05')), [0, 1, june('07:25')]);
});

test('a missed night and a missed morning are one stretch of standing empty', async () => {
  const {
    manager,
    guards: [night, day],
    plan,
  } = await guardedSite(server, ['Nia', 'Dev']);
  await plan(night, june('19:00', 8), june('07:00'));
  await plan(day, june('07:00'), june('19:00'));
  assert.deepEqual(figures(await standingAt(manager, '08:00')), [0, 1, june('19:00', 8)]);
});

test('leaving early, or checking in at another site, leaves the post empty', async () => {
  const {
    manager,
    guards: [ana, ben],
    plan,
    addBranch,
  } = await guardedSite(server, ['Ana', 'Ben']);
  await addBranch({ name: 'Mill', ...north(9000) });
  await Promise.all([ana, ben].map((guard) => plan(guard, june('07:00'), june('19:00'))));
  server.setClock(june('07:00'));
  const open = await checkIn(server, ana);
  await checkIn(server, ben, north(9000));
  server.setClock(june('11:00'));
  await checkOut(server, ana, open);

  const standing = await standingAt(manager, '11:30');
  assert.deepEqual(figures(standing), [0, 2, june('11:00')]);
  assert.deepEqual(
    standing.absent.map(({ cause }) => cause),
    ['elsewhere', 'left'],
  );
});

test('sites come worst first, and a manager sees only their own', async () => {
  const { owner, manager, guards, plan, addBranch, hire } = await guardedSite(server, ['Ana']);
  const [yard, mill] = [
    await addBranch({ name: 'Yard', ...north(9000) }),
    await addBranch({ name: 'Mill', ...north(-9000) }),
  ];
  await addBranch({ name: 'Annex', ...north(20_000) });
  const [present, absent] = [await hire('worker', { branch: mill }), await hire('worker', { branch: mill })];
  await plan(guards[0], june('07:00'), june('19:00'));
  await plan(null, june('06:00'), june('19:00'), { branchId: yard.id });
  for (const guard of [present, absent])
    await plan(guard, june('07:00'), june('19:00'), { branchId: mill.id });
  server.setClock(june('07:30'));
  await checkIn(server, present, mill);

  const names = async (person) => (await person.get('cover')).branches.map(({ name }) => name);
  assert.deepEqual(await names(owner), ['Yard', 'Quay Offices', 'Mill', 'Annex']);
  assert.deepEqual(await names(manager), ['Quay Offices']);
  assert.equal((await manager.get('cover')).needCount, 0);
});

test('open shifts, approved leave, a half day and a named shift that is short need cover, and drafts do not', async () => {
  const {
    manager,
    branch,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(null, june('07:00'), june('19:00'));
  await plan(null, june('07:00', 10), june('19:00', 10), { published: false });
  await plan(ana, june('07:00', 11), june('19:00', 11));
  await plan(ana, june('09:00', 12), june('17:00', 12));
  await plan(ana, june('19:00', 13), june('07:00', 14));
  await record(manager, ana, '2026-06-11', '2026-06-11');
  await record(manager, ana, '2026-06-12', '2026-06-12', { halfDay: true, halfDayPart: 'second' });
  await manager.post('shift-templates', {
    branchId: branch.id,
    name: 'Night',
    start: '19:00',
    end: '07:00',
    weekdays: [6],
    needed: 3,
  });

  const { needs } = await manager.get('cover');
  assert.deepEqual(
    needs.map(({ cause, name, start, people }) => [cause, name, start, people]),
    [
      ['open', null, june('07:00'), 1],
      ['on_leave', 'Ana', june('07:00', 11), 1],
      ['on_leave', 'Ana', june('13:00', 12), 1],
      ['short', 'Night', june('19:00', 13), 2],
    ],
  );
  const night = await standingAt(manager, '20:00', 13);
  assert.deepEqual([night.due, night.absentCount, night.unfilled], [3, 1, 2]);
});

test('a firm with only work weeks and a branch start has a board, and nobody is missing on a Sunday', async () => {
  server.setClock(june('00:00', 8));
  const { manager, worker, hire, branch } = await staffedSite(server, { branch: { shiftStart: '06:00' } });
  const away = await hire('worker', { branch });
  await record(manager, away, '2026-06-09', '2026-06-09');

  const standing = await standingAt(manager, '06:40');
  assert.deepEqual(figures(standing), [0, 1, june('06:00')]);
  assert.deepEqual(
    standing.absent.map(({ memberId }) => memberId),
    (await manager.get('attendance/summary?day=2026-06-09')).absent.map(({ id }) => id),
  );
  const open = await checkIn(server, worker);
  server.setClock(june('12:00'));
  await checkOut(server, worker, open);
  assert.deepEqual(figures(await standingAt(manager, '12:30')), [0, 0, null]);
  assert.deepEqual(figures(await standingAt(manager, '09:00', 14)), [0, 0, null]);
});

test('Home holds the shifts to come, without drafts and leave', async () => {
  const {
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(ana, june('19:00', 8), june('07:00'));
  await plan(ana, june('07:00', 10), june('19:00', 10), { published: false });
  await plan(ana, june('07:00', 11), june('19:00', 11));
  await plan(ana, june('07:00', 30), june('19:00', 30));
  await record(manager, ana, '2026-06-11', '2026-06-11');
  server.setClock(june('02:00'));

  const { coming } = (await ana.get('home')).cover;
  assert.deepEqual(
    coming.map(({ start, branchName }) => [start, branchName]),
    [
      [june('19:00', 8), 'Quay Offices'],
      [june('07:00', 30), 'Quay Offices'],
    ],
  );
});

test('around their end a guard learns that their relief has not checked in, and not why', async () => {
  const {
    manager,
    guards: [night, day, other],
    plan,
  } = await guardedSite(server, ['Nia', 'Dev', 'Omar']);
  const own = await plan(night, june('19:00', 8), june('07:00'));
  await plan(day, june('07:00'), june('19:00'));
  await plan(other, june('07:30'), june('19:00'));
  await record(manager, other, '2026-06-09', '2026-06-09', { type: 'sick' });
  const awaitedAt = async (time) => {
    server.setClock(june(time));
    return (await night.get(`shifts/${own.id}/relief`)).awaited;
  };

  assert.deepEqual(await awaitedAt('03:00'), []);
  const uncovered = { displayName: null, dueAt: june('07:30') };
  assert.deepEqual(await awaitedAt('06:55'), [{ displayName: 'Dev', dueAt: june('07:00') }, uncovered]);
  await checkIn(server, day);
  assert.deepEqual(await awaitedAt('07:00'), [uncovered]);
  await assert.rejects(day.get(`shifts/${own.id}/relief`), { status: 404 });
});

test('a manager sees that an Owner fills a post, and nothing else of them', async () => {
  const { owner, manager, guards, plan } = await guardedSite(server, ['Ana']);
  await plan(guards[0], june('07:00'), june('19:00'));
  await plan(owner, june('07:00'), june('19:00'));
  const missing = await standingAt(manager, '07:30');
  assert.deepEqual([...figures(missing), missing.absentCount], [0, 1, june('07:00'), 1]);

  await checkIn(server, owner);
  assert.deepEqual(figures(await standingAt(manager, '07:40')), [1, 2, null]);
  server.setClock(june('20:00'));
  for (const path of ['cover', 'schedule?from=2026-06-08&to=2026-06-14'])
    assert.ok(!JSON.stringify(await manager.get(path)).includes(owner.id));
});
