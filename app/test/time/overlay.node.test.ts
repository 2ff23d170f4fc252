import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { layOver } from '../../src/services/time/overlay.ts';
import { fillPath } from '../../../core/src/route.ts';
import { timeRoutes } from '../../../core/src/time/routes.ts';
import { plusMs } from '../../../core/src/zone.ts';
import { foundCompany } from '../../../server/test/support/company.ts';
import { serverForFile } from '../../../server/test/support/suite.ts';

const server = await serverForFile({ now: '2026-10-30T12:00:00.000Z' });
const timeZone = 'Europe/Berlin';

// Three days around a Sunday on which the clocks go back.
const hour = (hours) => plusMs('2026-10-24T00:00:00.000Z', hours * 3_600_000);
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom('add', 'add', 'timer', 'stop', 'change', 'remove', 'submit'),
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

// The server names the later pieces of an entry.
const comparable = (entries) =>
  entries.map(({ id, ...entry }) => JSON.stringify(entry, Object.keys(entry).sort())).sort();

test('what the app shows for queued writes is what the server then stores, also when an answer was lost', async () => {
  const { owner } = await foundCompany(server, { timeZone });
  const holds = fc.asyncProperty(steps, async (sequence) => {
    const { id: org } = await owner.post('/orgs', { name: 'Night Watch', timeZone });
    const { member } = (await owner.get('/me')).memberships.find(
      ({ organisation }) => organisation.id === org,
    );
    const ledger = { orgId: org, memberId: member.id, writerId: member.id, timeZone };
    const writes = [];
    for (const step of sequence) {
      const [{ method, path }, params, body] = writeFor(step, layOver([], writes, ledger));
      const write = { method, path, params, body, state: 'pending' };
      writes.push(write);
      const { status } = await owner.send(method, fillPath(path, { ...params, org }), body);
      assert.ok(status < 500);
      const { items } = await owner.get(`/orgs/${org}/time-entries?from=2026-10-19&to=2026-11-01`);
      assert.deepEqual(comparable(layOver([], writes, ledger)), comparable(items));
      assert.deepEqual(comparable(layOver(items, [write], ledger)), comparable(items));
    }
  });
  await fc.assert(holds, { seed: 5, numRuns: 15 });
});
