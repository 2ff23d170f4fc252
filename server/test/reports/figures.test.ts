import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, plusDays } from '@gig/core/days';
import { decimalHours } from '@gig/core/hours';
import { sumMinutes } from '@gig/core/time/entries';
import { totalsOf } from '@gig/core/time/weeks';
import { plusMs, startOfDay } from '@gig/core/zone';
import * as fc from 'fast-check';
import { north, staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

/** Each Monday starts a week whose Sunday has a change of the clocks. */
const places = [
  ['Europe/Berlin', '2026-03-23'],
  ['Europe/Berlin', '2026-10-19'],
  ['America/Santiago', '2026-08-31'],
  ['Australia/Lord_Howe', '2026-03-30'],
];

const stint = fc.record({
  rest: fc.integer({ min: 0, max: 900 }),
  minutes: fc.integer({ min: 1, max: 960 }),
  breakMin: fc.integer({ min: 0, max: 90 }),
  place: fc.constantFrom('unnamed', 'none', 'dock', 'yard'),
  fate: fc.constantFrom('submitted', 'approved', 'rejected'),
});

/** Logs the stints one after another, submits their weeks, and decides on each. */
async function work(person, decider, stints, { from, weeks, branchIds }) {
  const decided = { approved: [], rejected: [], submitted: [] };
  let end = from;
  for (const { rest, minutes, breakMin, place, fate } of stints) {
    const start = plusMs(end, rest * MINUTE_MS);
    end = plusMs(start, (minutes + breakMin) * MINUTE_MS);
    const { items } = await person.post('time-entries', { start, end, breakMin, branchId: branchIds[place] });
    assert.equal(sumMinutes(items), minutes);
    decided[fate].push(...items.map(({ id }) => id));
  }
  for (const weekStart of weeks) await person.post('timesheets/submit', { weekStart });
  for (const status of ['approved', 'rejected']) {
    if (decided[status].length > 0)
      await decider.post('timesheets/review', { entryIds: decided[status], status });
  }
}

/** The hours of a report, once its two files have been found to agree with it. */
async function reportedHours(viewer, query) {
  const { time } = await viewer.get(`reports?${query}`);
  const rows = (await viewer.get(`time-entries.csv?${query}`)).split('\r\n').slice(1, -1);
  const column = rows.map((row) => ({ minutes: Number(row.split(',')[6]) }));
  assert.equal(sumMinutes(column), time.totalMinutes);
  assert.ok(
    (await viewer.get(`reports.csv?${query}`)).includes(`Total,Hours,${decimalHours(time.totalMinutes)}`),
  );
  return time;
}

for (const [seed, [timeZone, monday]] of places.entries()) {
  test(`hours agree on Home, in the week, in Reports and in both CSVs, in ${timeZone} from ${monday}`, async () => {
    server.setClock(startOfDay(plusDays(monday, 14), timeZone));
    const { owner, manager, worker, branch, addBranch, hire } = await staffedSite(server, { timeZone });
    const yard = await addBranch({ name: 'Yard', ...north(5000) });
    const crew = [worker, await hire('worker', { branch: yard })];
    const weeks = [monday, plusDays(monday, 7)];
    const setting = {
      from: startOfDay(plusDays(monday, 4), timeZone),
      weeks,
      branchIds: { none: null, dock: branch.id, yard: yard.id },
    };
    const plans = await fc.sample(fc.array(stint, { minLength: 7, maxLength: 7 }), {
      seed,
      numRuns: 2,
      unbiased: true,
    });
    for (const [index, person] of crew.entries()) await work(person, owner, plans[index], setting);

    for (const weekStart of weeks) {
      server.setClock(startOfDay(weekStart, timeZone));
      const range = `from=${weekStart}&to=${plusDays(weekStart, 6)}`;
      const listed = async (viewer) => totalsOf((await viewer.get(`time-entries?${range}`)).items);
      const everybody = await reportedHours(owner, range);
      for (const person of crew) {
        const { minutes = 0, approvedMinutes = 0 } =
          everybody.byMember.find(({ memberId }) => memberId === person.id) ?? {};
        assert.deepEqual(await listed(person), { minutes, approvedMinutes });
        assert.partialDeepStrictEqual((await person.get('home')).time, { minutes, approvedMinutes });
      }
      assert.equal((await reportedHours(manager, range)).totalMinutes, (await listed(manager)).minutes);
      const [atDock, atYard] = await Promise.all(
        [branch, yard].map(({ id }) => reportedHours(owner, `${range}&branchId=${id}`)),
      );
      assert.equal(atDock.totalMinutes + atYard.totalMinutes, everybody.totalMinutes);
    }
  });
}
