import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordsOf } from '@gig/core/notices/words';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { coverNotices, guardedSite, june } from '../support/cover.ts';
import { record } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: june('00:00', 8) });

async function runAt(time, date) {
  server.setClock(june(time, date));
  await server.runJobs();
}
const missed = async (person) => (await coverNotices(person)).map(({ cover }) => cover.displayName);

test('a missed start tells that branch’s managers once, after the grace, however often the job runs', async () => {
  const {
    owner,
    manager,
    guards: [ana, ben],
    plan,
    addBranch,
    hire,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const elsewhere = await hire('manager', { branch: await addBranch({ name: 'Mill', ...north(9000) }) });
  for (const guard of [ana, ben]) await plan(guard, june('07:00'), june('19:00'));
  await runAt('07:10');
  await checkIn(server, ben);
  assert.deepEqual(await missed(manager), []);

  server.setClock(june('07:11'));
  await Promise.all([server.runJobs(), server.runJobs()]);
  await runAt('09:00');
  const [notice, ...more] = await coverNotices(manager);
  assert.deepEqual(
    [notice.kind, notice.cover, more],
    [
      'cover.missed',
      {
        displayName: 'Ana',
        branchName: 'Quay Offices',
        start: june('07:00'),
        timeZone: 'UTC',
        isOtherZone: false,
      },
      [],
    ],
  );
  for (const person of [owner, elsewhere, ana]) assert.deepEqual(await missed(person), []);
});

test('a clock that goes back over a start does not tell it again', async () => {
  const {
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(ana, june('07:00'), june('19:00'));
  await runAt('07:15');
  server.setClock(june('06:00'));
  await plan(null, june('07:00'), june('19:00'));
  await runAt('06:01');
  await runAt('07:15');
  assert.deepEqual(await missed(manager), ['Ana']);
});

test('a start that was missed while the server was down is told when it is back', async () => {
  const {
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(ana, june('23:55'), june('08:00', 10));
  await runAt('12:00');
  await runAt('03:00', 10);
  assert.deepEqual(await missed(manager), ['Ana']);
});

test('approved leave, a draft and a shift entered after the fact tell nobody', async () => {
  const {
    manager,
    guards: [ana, ben, cy],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  await plan(ana, june('07:00'), june('19:00'));
  await record(manager, ana, '2026-06-09', '2026-06-09');
  await plan(ben, june('07:00'), june('19:00'), { published: false });
  await runAt('08:00');
  await plan(cy, june('07:00'), june('19:00'));
  await runAt('08:01');
  await runAt('10:00');
  assert.deepEqual(await missed(manager), []);
});

test('a shift that is added minutes before its start is watched, and Owners hear where there is no manager', async () => {
  const {
    owner,
    guards: [ana],
    plan,
    addBranch,
  } = await guardedSite(server, ['Ana']);
  const mill = await addBranch({ name: 'Mill', ...north(9000) });
  await runAt('07:00');
  await plan(ana, june('07:05'), june('19:00'), { branchId: mill.id });
  await runAt('07:01');
  await runAt('07:16');
  assert.deepEqual(await missed(owner), ['Ana']);
});

test('a work week’s start is watched too, but not one that had passed when it was set, nor with attendance off', async () => {
  server.setClock(june('09:00', 8));
  const { owner, manager } = await staffedSite(server, { branch: { shiftStart: '06:00' } });
  await runAt('09:01', 8);
  assert.deepEqual(await missed(manager), []);
  await runAt('06:11');
  assert.deepEqual(await missed(manager), ['Wes Amari']);

  await owner.patch('', { modules: { attendance: false } });
  await runAt('06:11', 10);
  await owner.patch('', { modules: { attendance: true } });
  await runAt('08:00', 10);
  assert.deepEqual(await missed(manager), ['Wes Amari']);
});

test('a start is told though its person looked in and left before it', async () => {
  const {
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(ana, june('07:00'), june('19:00'));
  server.setClock(june('06:30'));
  const visit = await checkIn(server, ana);
  await runAt('06:40');
  await checkOut(server, ana, visit);
  await runAt('07:11');
  assert.deepEqual(await missed(manager), ['Ana']);
});

test('the watch follows a shorter grace', async () => {
  const {
    owner,
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana']);
  await plan(ana, june('07:00'), june('19:00'));
  await runAt('06:40');
  await owner.patch('', { lateGraceMin: 2 });
  await runAt('07:03');
  assert.deepEqual(await missed(manager), ['Ana']);
});

test('a start in another zone is told on that zone’s clock, and names it', async () => {
  const {
    manager,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana'], { branch: { timeZone: 'Europe/Paris' } });
  await plan(ana, june('05:00'), june('17:00'));
  await runAt('05:11');
  const [notice] = await coverNotices(manager);
  assert.equal(wordsOf(notice).detail, 'Ana, Quay Offices, Tue 9 Jun, 07:00, Europe/Paris');
});

test('a shift that ended while the server was down is told once, if it ended within the last day', async () => {
  const {
    manager,
    guards: [ana, ben, cy],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben', 'Cy']);
  await plan(ana, june('07:00'), june('19:00'));
  await plan(ben, june('19:00'), june('07:00', 10));
  await plan(cy, june('07:00', 10), june('19:00', 10));
  await runAt('06:00');
  await runAt('03:00', 11);
  await runAt('05:00', 11);
  assert.deepEqual((await missed(manager)).sort(), ['Ben', 'Cy']);
});

test('the Owner is told while the branch’s only manager has not joined', async () => {
  const { owner, manager, branch, guards, plan } = await guardedSite(server, ['Ana Ruiz']);
  await owner.patch(`members/${manager.id}`, { status: 'deactivated' });
  await owner.post('members', { displayName: 'Not In Yet', role: 'manager', branchIds: [branch.id] });
  await plan(guards[0], june('07:00'), june('19:00'));
  server.setClock(june('07:40'));
  await server.runJobs();
  assert.equal((await coverNotices(owner)).length, 1);
});
