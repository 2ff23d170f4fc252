import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { layOver } from '../../src/services/time/overlay.ts';
import { previewPunches } from '../../../core/src/attendance/preview.ts';
import { attendanceRoutes } from '../../../core/src/attendance/routes.ts';
import { fillPath } from '../../../core/src/route.ts';
import { timeRoutes } from '../../../core/src/time/routes.ts';
import { plusMs } from '../../../core/src/zone.ts';
import { foundCompany, SITE } from '../../../server/test/support/company.ts';
import { serverForFile } from '../../../server/test/support/suite.ts';

const server = await serverForFile({ now: '2026-10-30T12:00:00.000Z' });
const timeZone = 'Europe/Berlin';

// Three days around a Sunday on which the clocks go back.
const hour = (hours) => plusMs('2026-10-24T00:00:00.000Z', hours * 3_600_000);
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'add',
      'add',
      'timer',
      'stop',
      'change',
      'remove',
      'submit',
      'work',
      'work',
      'work',
    ),
    from: fc.nat(60),
    hours: fc.nat(18),
    breakMin: fc.constantFrom(0, 30, 150),
  }),
  { minLength: 6, maxLength: 14 },
);

/** The write that the app would queue for a step, given what it shows. */
function writeFor({ kind, from, hours, breakMin }, shown) {
  const times = { start: hour(from), end: hour(from + hours), breakMin };
  const timer = shown.find(({ end }) => end === null);
  const open = shown.filter(({ status }) => status === 'draft');
  const id = open[from % open.length]?.groupId;
  const seen = { start: open.find(({ groupId }) => groupId === id)?.start };
  if (kind === 'timer' && !timer) return [timeRoutes.add, {}, { id: randomUUID(), start: times.start }];
  if (kind === 'stop' && timer) {
    const end = plusMs(timer.start, hours * 3_600_000);
    return [timeRoutes.change, { id: timer.id }, { end, onlyIfRunning: true }];
  }
  if (kind === 'change' && id) return [timeRoutes.change, { id }, { ...times, seen }];
  if (kind === 'remove' && id) return [timeRoutes.remove, { id }, { seen }];
  if (kind === 'submit')
    return [timeRoutes.submit, {}, { weekStart: from % 2 ? '2026-10-19' : '2026-10-26' }];
  return [timeRoutes.add, {}, { id: randomUUID(), ...times }];
}

/** A shift's punches, after those before it, at one of two branches. */
function punchesFor({ from, hours, breakMin }, number, sites) {
  const [id, start] = [randomUUID(), 14 * number + (from % 2)];
  const { lat, lng } = sites[from % 3 ? 0 : 1];
  const punch = (at) => ({ at, sentAt: at, lat, lng, accuracyM: 10 });
  const presses =
    breakMin > 0 && hours > 2
      ? [
          ['start', start + 1],
          ['end', start + 1 + breakMin / 300],
        ]
      : [];
  return [
    [attendanceRoutes.checkIn, {}, { ...punch(hour(start)), id }],
    ...presses.map(([action, at]) => [attendanceRoutes.break, { id }, { action, at: hour(at) }]),
    [attendanceRoutes.checkOut, { id }, punch(hour(start + Math.min(hours + 5, 13)))],
  ];
}

function toLocalPunches({ path, params, body }) {
  if (path === attendanceRoutes.break.path) return [{ recordId: params.id, press: body }];
  if (path === attendanceRoutes.checkIn.path) return [{ direction: 'in', recordId: body.id, punch: body }];
  return path === attendanceRoutes.checkOut.path
    ? [{ direction: 'out', recordId: params.id, punch: body }]
    : [];
}

// The server names the later pieces of a typed entry, and finds its branch.
const comparable = (entries) =>
  entries.map(({ id, branchId, ...entry }) => JSON.stringify(entry, Object.keys(entry).sort())).sort();

test('what the app shows for queued writes is what the server then stores, also when an answer was lost', async () => {
  const { owner } = await foundCompany(server, { timeZone });
  const holds = fc.asyncProperty(steps, async (sequence) => {
    const { id: org } = await owner.post('/orgs', { name: 'Night Watch', timeZone });
    await owner.patch(`/orgs/${org}`, { pay: { autoBreak: { afterMin: 360, breakMin: 30 } } });
    const branches = [];
    for (const lat of [51, 52])
      branches.push(
        await owner.post(`/orgs/${org}/branches`, { ...SITE, lat, name: `At ${lat}`, address: 'Quay Road' }),
      );
    const membership = (await owner.get('/me')).memberships.find(
      ({ organisation }) => organisation.id === org,
    );
    const { member, organisation } = membership;
    const context = { organisation, memberId: member.id, writerId: member.id, zoneOfBranch: () => timeZone };
    const read = async (list) =>
      (await owner.get(`/orgs/${org}/${list}?from=2026-10-19&to=2026-11-01`)).items;

    const writes = [];
    function shown() {
      const punched = previewPunches([], writes.flatMap(toLocalPunches), {
        membership,
        branches,
        now: server.now(),
      });
      return layOver(
        { entries: [], records: punched.map((record) => ({ ...record, skips: null })) },
        writes,
        context,
      );
    }
    let shifts = 0;
    for (const step of sequence) {
      const made = step.kind === 'work' ? punchesFor(step, shifts++, branches) : [writeFor(step, shown())];
      for (const [{ method, path }, params, body] of made) {
        writes.push({ method, path, params, body, state: 'pending' });
        const sent = body.sentAt ? { ...body, sentAt: server.now() } : body;
        assert.ok((await owner.send(method, fillPath(path, { ...params, org }), sent)).status < 500);
      }
      const stored = { entries: await read('time-entries'), records: await read('timesheets/records') };
      assert.deepEqual(comparable(shown()), comparable(stored.entries));
      assert.deepEqual(comparable(layOver(stored, writes.slice(-1), context)), comparable(stored.entries));
    }
  });
  await fc.assert(holds, { seed: 5, numRuns: 15 });
});
