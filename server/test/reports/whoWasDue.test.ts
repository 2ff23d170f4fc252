import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween, eachDay, HOUR_MS, mondayOf, plusDays, weekdayOf } from '@gig/core/days';
import { plusMs, scheduledAt } from '@gig/core/zone';
import * as fc from 'fast-check';
import { checkOut, grantLeave, north, staffedSite, work } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

/** Two weeks are cut by them, and London's clocks go forward on the Sunday. */
const DAYS = eachDay('2027-03-25', '2027-03-31');
const ZONE = 'Europe/London';
const [DAY, NIGHT] = [
  { start: '08:00', end: '16:00' },
  { start: '20:00', end: '04:00' },
];
const BRANCH_START = '08:00';

const date = fc.constantFrom(...DAYS);
const times = fc.constantFrom(DAY, NIGHT);
const plan = fc.record({
  weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7])),
  pattern: fc.option(
    fc.record({
      fromDate: date,
      cycle: fc
        .tuple(times, fc.array(fc.option(times, { freq: 2 }), { maxLength: 3 }))
        .map((days) => days.flat()),
    }),
    { freq: 2 },
  ),
  shift: fc.option(fc.record({ day: date, times, published: fc.boolean(), isAway: fc.boolean() }), {
    freq: 3,
  }),
  leave: fc.option(
    fc.tuple(date, date).map((dates) => dates.sort()),
    { freq: 2 },
  ),
  comes: fc.subarray(DAYS),
});
const firms = fc.record({ holiday: date, plans: fc.array(plan, { minLength: 3, maxLength: 3 }) });

/** The rule, written out plainly: the start that somebody is due at on a date, if any. */
function startOn({ weekdays, pattern, shift }, holiday, day) {
  if (pattern && day >= pattern.fromDate)
    return pattern.cycle[daysBetween(pattern.fromDate, day) % pattern.cycle.length]?.start;
  if (shift?.published && shift.day === day) return shift.times.start;
  const hasShift = (other) =>
    (shift?.published && shift.day === other) ||
    (pattern && other >= pattern.fromDate && startOn({ pattern }, holiday, other));
  if (eachDay(mondayOf(day), plusDays(mondayOf(day), 6)).some(hasShift)) return undefined;
  return day !== holiday && (weekdays ?? [1, 2, 3, 4, 5]).includes(weekdayOf(day)) ? BRANCH_START : undefined;
}

async function setUp({ holiday, plans }) {
  server.setClock('2027-03-01T00:00:00Z');
  const { owner, worker, branch, addBranch, hire } = await staffedSite(server, {
    timeZone: ZONE,
    branch: { shiftStart: BRANCH_START },
  });
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  await owner.post('holidays', { date: holiday, name: 'Fair' });
  const people = [];
  for (const drawn of plans) {
    const person = people.length > 0 ? await hire('worker', { branch }) : worker;
    const { weekdays, pattern } = drawn;
    const shift = pattern && drawn.shift?.day >= pattern.fromDate ? null : drawn.shift;
    if (weekdays) await owner.put('work-weeks', { memberId: person.id, weekdays });
    if (pattern) await owner.post('shift-patterns', { memberId: person.id, ...pattern });
    if (shift) {
      const start = scheduledAt(shift.day, shift.times.start, ZONE);
      const fields = { start, end: plusMs(start, 7 * HOUR_MS), published: shift.published };
      await owner.post('shifts', {
        memberId: person.id,
        branchId: (shift.isAway ? yard : branch).id,
        ...fields,
      });
    }
    const startAt = (day) => startOn({ weekdays, pattern, shift }, holiday, day);
    const [from, to] = drawn.leave ?? [];
    const daysOff = DAYS.filter((day) => from <= day && day <= to && startAt(day));
    if (daysOff.length > 0) assert.equal((await grantLeave(person, owner, from, to)).days, daysOff.length);
    const isAway = (day) => shift?.published && shift.isAway && shift.day === day;
    people.push({
      ...person,
      isAway,
      comes: drawn.comes,
      startAt: (day) => !daysOff.includes(day) && startAt(day),
    });
  }
  return { owner, people, branchIds: [branch.id, yard.id] };
}

async function checkAgreement(firm) {
  const { owner, people, branchIds } = await setUp(firm);
  const ids = (rows) => rows.map(({ memberId, id }) => memberId ?? id).sort();
  const isAbsent = (day) => (person) => person.startAt(day) && !person.comes.includes(day);

  async function checkDay(day, absent, due) {
    assert.deepEqual(
      ids((await owner.get(`attendance/summary?day=${day}`)).absent),
      ids(absent),
      `the log of ${day}`,
    );
    const { byMember } = (await owner.get(`reports?from=${day}&to=${day}`)).attendance;
    assert.deepEqual(ids(byMember), ids(due), `due in the report of ${day}`);
    assert.deepEqual(
      ids(byMember.filter(({ attended }) => !attended)),
      ids(absent),
      `absent in the report of ${day}`,
    );
  }

  for (const day of DAYS) {
    for (const { start } of [DAY, NIGHT]) {
      const [begins, isBegun] = [
        scheduledAt(day, start, ZONE),
        (person) => person.startAt(day) && person.startAt(day) <= start,
      ];
      const starting = people.filter((person) => person.startAt(day) === start);
      const records = [];
      for (const person of starting.filter(({ comes }) => comes.includes(day)))
        records.push([
          person,
          await work(server, person, begins, null, north(person.isAway(day) ? 5000 : 0)),
        ]);

      server.setClock(plusMs(begins, HOUR_MS));
      await checkDay(day, people.filter(isBegun).filter(isAbsent(day)), people.filter(isBegun));
      const { branches } = await owner.get('cover');
      assert.deepEqual(
        ids(branches.flatMap(({ absent }) => absent)),
        ids(starting.filter(isAbsent(day))),
        `Home on ${day}`,
      );

      server.setClock(plusMs(begins, 7 * HOUR_MS));
      for (const [person, record] of records) await checkOut(server, person, record);
    }
  }

  server.setClock('2027-04-10T00:00:00Z');
  const range = `from=${DAYS[0]}&to=${DAYS.at(-1)}`;
  const count = (isCounted) => DAYS.flatMap((day) => people.filter(isCounted(day))).length;
  const { attendance } = await owner.get(`reports?${range}`);
  const expected = count((day) => (person) => person.startAt(day));
  assert.partialDeepStrictEqual(attendance, {
    expected,
    attended: expected - count(isAbsent),
    lateArrivals: 0,
  });
  const [atDock, atYard] = await Promise.all(
    branchIds.map((id) => owner.get(`reports?${range}&branchId=${id}`)),
  );
  for (const name of ['expected', 'attended', 'noShows'])
    assert.equal(atDock.attendance[name] + atYard.attendance[name], attendance[name], name);
  const { items } = await owner.get(`shifts?${range}`);
  assert.equal(items.filter(({ state }) => state === 'no_show').length, attendance.noShows);
}

test('the log, Home, Reports and leave agree on who was due', async () => {
  const numRuns = process.env.FULL_MATRIX ? 60 : 4;
  await fc.assert(fc.asyncProperty(firms, checkAgreement), {
    seed: 15,
    numRuns,
    unbiased: true,
    endOnFailure: true,
  });
});
