import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { mondayOf, plusDays } from '../src/days.ts';
import { dayIn, instantAt, knownZone, scheduledAt, startOfDay, timeIn, toInstant } from '../src/zone.ts';

const zones = [
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'UTC',
];

for (const hostZone of ['UTC', 'Asia/Dubai', 'Europe/Berlin', 'America/Toronto', 'America/Santiago']) {
  describe(`on a device in ${hostZone}`, () => {
    test.beforeEach(() => void (process.env.TZ = hostZone));

    test('03:45Z is 09:15 for an organisation in Kolkata', () => {
      assert.equal(timeIn('2026-06-12T03:45:00.000Z', 'Asia/Kolkata'), '09:15');
    });

    test('a skipped time does not exist, and a schedule moves past the gap', () => {
      assert.equal(instantAt('2026-03-29', '02:30', 'Europe/Berlin'), null);
      assert.equal(scheduledAt('2026-03-29', '02:30', 'Europe/Berlin'), '2026-03-29T01:30:00.000Z');
    });

    test('a repeated time means the first', () => {
      assert.equal(instantAt('2026-10-25', '02:30', 'Europe/Berlin'), '2026-10-25T00:30:00.000Z');
    });

    test('a day with no midnight starts when the clocks jump', () => {
      assert.equal(startOfDay('2026-09-06', 'America/Santiago'), '2026-09-06T04:00:00.000Z');
    });

    test('a week runs from Monday to Sunday', () => {
      assert.deepEqual(['2026-03-29', plusDays('2026-03-29', 1)].map(mondayOf), ['2026-03-23', '2026-03-30']);
    });

    test('wall clocks agree with Intl, and lead back to their instant or an earlier twin', async () => {
      const minute = fc.integer({
        min: Date.parse('2024-01-01') / 60_000,
        max: Date.parse('2030-01-01') / 60_000,
      });
      const agrees = fc.property(minute, fc.constantFrom(...zones), (minutes, timeZone) => {
        const at = toInstant(minutes * 60_000);
        const [day, time] = [dayIn(at, timeZone), timeIn(at, timeZone)];
        assert.equal(`${day} ${time}:00`, new Date(at).toLocaleString('sv-SE', { timeZone }));
        const back = instantAt(day, time, timeZone);
        assert.ok(back <= at && timeIn(back, timeZone) === time);
      });
      await fc.assert(agrees, { seed: hostZone.length, numRuns: 300 });
    });
  });
}

test('an abbreviation is no zone, as most stand for several', () => {
  assert.deepEqual(['BST', 'est', 'IST', 'GMT'].map(knownZone), [null, null, null, 'UTC']);
});

test('a zone is known in any letter case, and with spaces', () => {
  const typed = [' europe/london', 'America/New York', 'Asia/Kolkata', 'utc', 'Mars/Base', '+02:00'];
  assert.deepEqual(typed.map(knownZone), [
    'Europe/London',
    'America/New_York',
    'Asia/Kolkata',
    'UTC',
    null,
    null,
  ]);
});
