import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween, eachDay, plusDays } from '@gig/core/days';
import { checkIn, checkOut, grantLeave, north, staffedSite, work } from '../support/attendance.ts';
import { guardedSite, june } from '../support/cover.ts';
import { serverForFile } from '../support/suite.ts';
import { at } from '../support/time.ts';

const server = await serverForFile();

const march = (date) => `2027-03-${String(date).padStart(2, '0')}`;
const MARCH = `from=${march(1)}&to=${march(31)}`;
const [DAYS, NIGHTS] = [
  { start: '07:00', end: '19:00' },
  { start: '19:00', end: '07:00' },
];

test('a security firm’s month of days and nights, 4 on and 4 off, gives true figures', async () => {
  server.setClock(at('12:00', '2027-02-20'));
  const firm = await staffedSite(server, { branch: { name: 'Quay', shiftStart: '07:00' }, seats: 10 });
  const { owner, branch, hire } = firm;
  await owner.patch(`members/${firm.worker.id}`, { status: 'deactivated' });
  await owner.post('holidays', { date: march(4), name: 'Harbour Day' });
  const guards = {};
  for (const [name, times, first] of [
    ['Ada', DAYS, 1],
    ['Ben', DAYS, 5],
    ['Cy', NIGHTS, 1],
    ['Di', NIGHTS, 5],
  ]) {
    const person = await hire('worker', { branch, name });
    const cycle = [...Array(4).fill(times), ...Array(4).fill(null)];
    await owner.post('shift-patterns', { memberId: person.id, fromDate: plusDays(march(first), -8), cycle });
    guards[name] = { person, times, first };
  }
  const sickness = await grantLeave(guards.Cy.person, owner, march(3), march(10), { type: 'sick' });
  assert.equal(sickness.days, 4);

  const missed = ['Ada 2027-03-18', ...[3, 4, 9, 10].map((date) => `Cy ${march(date)}`)];
  const arrivals = { 'Di 2027-03-13': '21:00', 'Ben 2027-03-06': '07:10' };
  const departures = { 'Ben 2027-03-22': '15:00' };
  for (const day of eachDay(march(1), march(31))) {
    for (const [name, { person, times, first }] of Object.entries(guards)) {
      const key = `${name} ${day}`;
      if ((daysBetween(march(first), day) + 8) % 8 >= 4 || missed.includes(key)) continue;
      const outAt = at(departures[key] ?? times.end, times === NIGHTS ? plusDays(day, 1) : day);
      await work(server, person, at(arrivals[key] ?? times.start, day), outAt);
    }
  }

  const { attendance, leave } = await owner.get(`reports?${MARCH}`);
  assert.deepEqual(
    attendance.byMember.map((row) => [
      row.displayName,
      row.attended,
      row.expected,
      row.lateArrivals,
      row.noShows,
      row.leftEarly,
    ]),
    [
      ['Ada', 15, 16, 0, 1, 0],
      ['Ben', 15, 15, 0, 0, 1],
      ['Cy', 12, 12, 0, 0, 0],
      ['Di', 15, 15, 1, 0, 0],
    ],
  );
  assert.deepEqual([attendance.attendanceRate, leave.totalDays], [57 / 58, 4]);
  const hours = { plannedMinutes: 58 * 720, workedMinutes: 57 * 720 - 120 - 10 - 240 };
  assert.deepEqual(attendance.byBranch, [
    { branchId: branch.id, name: 'Quay', ...hours, noShows: 1, leftEarly: 1 },
  ]);
  const csv = await owner.get(`reports.csv?${MARCH}`);
  for (const row of [
    'Total,No-shows,1',
    'Total,Left early,1',
    'Quay,Planned hours,696.00',
    'Quay,Worked hours,677.83',
  ])
    assert.ok(csv.includes(`${row}\r\n`), row);

  const absentOn = async (date) =>
    (await owner.get(`attendance/summary?day=${march(date)}`)).absent.map(({ displayName }) => displayName);
  assert.deepEqual([await absentOn(18), await absentOn(3), await absentOn(7)], [['Ada'], [], []]);
  const flagged = (await owner.get(`attendance?${MARCH}&only=flagged`)).items;
  assert.deepEqual(
    flagged.map(({ displayName, day, flags }) => [displayName, day, flags]),
    [['Di', march(13), ['late']]],
  );
});

test('a post is planned once, whether its stand-in covers a missed night or leave', async () => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana', 'Ben']);
  const night = await plan(ana, june('19:00'), june('07:00', 10));
  const day = await plan(ana, june('07:00', 12), june('19:00', 12));
  await grantLeave(ana, manager, '2026-06-12');
  server.setClock(june('00:30', 10));
  for (const { id: shiftId } of [night, day]) await manager.post('cover', { shiftId, memberId: ben.id });
  await work(server, ben, june('01:00', 10), june('07:00', 10));
  await work(server, ben, june('07:00', 12), june('19:00', 12));
  const minutesFrom = async (from) => {
    const [site] = (await manager.get(`reports?from=${from}&to=2026-06-12`)).attendance.byBranch;
    return [site.plannedMinutes, site.workedMinutes];
  };
  assert.deepEqual(await minutesFrom('2026-06-09'), [24 * 60, 18 * 60]);
  assert.deepEqual(await minutesFrom('2026-06-10'), [12 * 60, 18 * 60]);
});

test('with no schedule, the report’s file has no figure of shifts', async () => {
  server.setClock(at('08:00', march(1)));
  const { owner, worker } = await staffedSite(server);
  await checkOut(server, worker, await checkIn(server, worker));
  assert.doesNotMatch(await owner.get(`reports.csv?${MARCH}`), /No-shows|Left early|Planned|Worked/);
});

test('9 days at one branch and 13 at another are 9 and 13, on screen and in the files', async () => {
  server.setClock(at('00:00', '2026-06-01'));
  const { owner, worker, branch, addBranch } = await staffedSite(server);
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  const weekdays = eachDay('2026-06-01', '2026-06-30').filter((_, index) => index % 7 < 5);
  for (const [index, day] of weekdays.entries())
    await work(server, worker, at('09:00', day), at('17:00', day), north(index < 9 ? 0 : 5000));
  for (const [{ id }, days] of [
    [branch, 9],
    [yard, 13],
  ]) {
    const query = `from=2026-06-01&to=2026-06-30&branchId=${id}`;
    assert.partialDeepStrictEqual((await owner.get(`reports?${query}`)).attendance, {
      attended: days,
      expected: days,
    });
    assert.match(await owner.get(`reports.csv?${query}`), new RegExp(`Total,Days attended,${days}\r`));
    assert.equal((await owner.get(`attendance.csv?${query}`)).trim().split('\n').length, 1 + days);
  }
});
