import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment-timezone';
import { deviceOffsetMs } from '../src/clockRules/device.ts';
import { instantAt, knownZone, offsetMs, timeIn } from '../src/zone.ts';

test('every zone agrees with the package on both sides of each change from 2000 to 2099', () => {
  const [from, to] = [Date.UTC(2000, 0), Date.UTC(2100, 0)];
  const wrong = moment.tz.names().flatMap((name) => {
    const zone = moment.tz.zone(name);
    const moments = [from, to, ...zone.untils.filter((at) => at > from && at < to)];
    return moments
      .flatMap((at) => [at - 1, at])
      .filter((at) => offsetMs(at, name) !== -zone.utcOffset(at) * 60_000)
      .map((at) => `${name} ${new Date(at).toISOString()}`);
  });
  assert.deepEqual(wrong, []);
  assert.ok(moment.tz.names().length > 500);
});

test('Vancouver stays on summer time and Casablanca on UTC in January 2027', () => {
  assert.equal(instantAt('2027-01-11', '08:00', 'America/Vancouver'), '2027-01-11T15:00:00.000Z');
  assert.equal(timeIn('2027-01-11T08:00:00.000Z', 'Africa/Casablanca'), '08:00');
});

test('a zone that the device has never heard of reads as the device’s own', () => {
  process.env.TZ = 'Europe/Helsinki';
  assert.equal(deviceOffsetMs(Date.UTC(2027, 0, 11), 'Europe/Nowhere'), 2 * 3_600_000);
});

test('a word that every object answers to is no zone', () => {
  assert.deepEqual(['constructor', 'toString', 'valueOf'].map(knownZone), [null, null, null]);
});
