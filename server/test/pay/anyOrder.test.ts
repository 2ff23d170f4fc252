import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, plusDays } from '@gig/core/days';
import { weekStartOf } from '@gig/core/orgs/weeks';
import { judgeMinutes, rulesFrom, sumPayMinutes } from '@gig/core/pay/overtime';
import { compareWithPunches } from '@gig/core/time/comparison';
import { plusMs } from '@gig/core/zone';
import * as fc from 'fast-check';
import { north, punchBody, staffedSite } from '../support/attendance.ts';
import { checkNow, close, NOW, payrollOf, piecesOf, refsOf, rowOf, withdraw } from '../support/pay.ts';
import { serverForFile } from '../support/suite.ts';
import { at } from '../support/time.ts';

const seed = Number(process.env.PAY_SEED ?? 16);
const numRuns = Number(process.env.PAY_RUNS ?? 12);

const server = await serverForFile({ now: NOW });
/** The periods end on a Thursday, so that they cut weeks. */
const PAY = {
  period: { kind: 'week', firstDay: '2026-10-02' },
  overtime: { weeklyMin: 20 * 60, dailyMin: 6 * 60, doubleMin: 10 * 60 },
};
const ALL = { from: '2026-09-25', to: '2026-12-10' };
const { to } = ALL;

const pick = fc.nat(100);
const times = fc.record({
  day: fc.nat(15),
  hour: fc.constantFrom(6, 9, 14, 15, 21),
  minutes: fc.constantFrom(3, 240, 300, 490, 720),
});
const kind = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const action = fc.oneof(
  kind('punch', 7, {
    times,
    isAtYard: fc.boolean(),
    outcome: fc.constantFrom('whole', 'whole', 'whole', 'later'),
  }),
  kind('syncCheckOut', 2),
  kind('correct', 2, { pick, times }),
  kind('stretch', 2, { pick, minutes: fc.constantFrom(-60, 10, 90) }),
  kind('toggleVoid', 1, { pick }),
  kind('type', 2, { times, breakMin: fc.constantFrom(0, 30) }),
  kind('edit', 2, { pick, minutes: fc.constantFrom(-60, 10, 90) }),
  kind('remove', 1, { pick }),
  kind('submitAndApprove', 3, { pick }),
  kind('withdraw', 2, { pick }),
  kind('approveMatching', 3),
  kind('dailyCheck', 4),
  kind('fix', 3, { pick }),
  kind('close', 3, { carry: fc.constantFrom(true, true, false) }),
);

const chosen = (list, { pick: index }) => list[index % list.length];

function spanOf({ day, hour, minutes }) {
  const start = plusMs(at('00:00', plusDays('2026-10-01', day)), hour * 60 * MINUTE_MS);
  return { start, end: plusMs(start, minutes * MINUTE_MS) };
}

/** A firm with one worker, and all that can happen to that worker's hours. */
async function foundFirm() {
  const { owner, manager, worker, addBranch } = await staffedSite(server);
  await addBranch({ name: 'Yard', ...north(9000) });
  const organisation = await owner.patch('', { pay: PAY });
  const readRecords = async () =>
    (await manager.get(`attendance?from=${ALL.from}&to=${to}&voided=include&limit=1000`)).items;
  const readPieces = () => piecesOf(worker, ALL);
  const firm = {
    owner,
    worker,
    organisation,
    readRecords,
    readPieces,
    closed: [],
    waived: new Set(),
    next: { from: '2026-10-02', to: '2026-10-08' },
  };
  const unsynced = [];
  const reason = 'Checked';

  async function withOne(list, step, use) {
    const one = chosen(list, step);
    if (one) await use(one);
  }
  const correct = async (step, changes) =>
    withOne(await readRecords(), step, (record) =>
      manager.patch(`attendance/${record.id}`, { reason, ...changes(record) }),
    );

  firm.actions = {
    async punch({ times: span, isAtYard, outcome }) {
      const [{ start, end }, place] = [spanOf(span), north(isAtYard ? 9000 : 0)];
      const { id } = await worker.post('attendance/check-in', punchBody(server, { at: start, ...place }));
      const checkOut = () =>
        worker.post(`attendance/${id}/check-out`, punchBody(server, { at: end, ...place }));
      await (outcome === 'whole' ? checkOut() : unsynced.push(checkOut));
    },
    syncCheckOut: () => unsynced.shift()?.(),
    correct: (step) =>
      correct(step, () => ({ inAt: spanOf(step.times).start, outAt: spanOf(step.times).end })),
    stretch: (step) =>
      correct(step, ({ inAt, outAt }) => ({ outAt: plusMs(outAt ?? inAt, step.minutes * MINUTE_MS) })),
    toggleVoid: (step) => correct(step, ({ voided }) => ({ voided: !voided })),
    type: ({ times: span, breakMin }) => worker.post('time-entries', { ...spanOf(span), breakMin }),
    edit: async (step) =>
      withOne(await readPieces(), step, ({ id, end }) =>
        worker.patch(`time-entries/${id}`, { end: plusMs(end, step.minutes * MINUTE_MS) }),
      ),
    remove: async (step) =>
      withOne(await readPieces(), step, ({ id }) => worker.delete(`time-entries/${id}`, {})),
    submitAndApprove: async (step) =>
      withOne(await readPieces(), step, async ({ id, day }) => {
        await worker.post('timesheets/submit', { weekStart: weekStartOf(organisation, day) });
        await manager.post('timesheets/review', { entryIds: [id], status: 'approved' });
      }),
    withdraw: async (step) =>
      withOne(
        (await readPieces()).filter(({ status }) => status === 'approved'),
        step,
        (piece) => withdraw(manager, [piece]),
      ),
    dailyCheck: () => checkNow(server, organisation.id),
    approveMatching: () => manager.post('payroll/approve', { to }),
    fix: async (step) =>
      withOne((await payrollOf(manager, ALL)).exceptions, step, async (exception) => {
        const isWeek = exception.entries.length > 0 && exception.kind !== 'differs';
        const fix = isWeek ? 'approve' : exception.kind === 'no_hours' && step.pick % 2 ? 'draft' : 'waive';
        const { settled } = await manager.post(`payroll/${fix}`, {
          to,
          exceptions: refsOf([exception]),
          reason,
        });
        assert.equal(settled, 1);
        if (fix === 'waive')
          firm.waived.add(
            exception.kind + (exception.kind === 'differs' ? exception.day : exception.records[0].id),
          );
      }),
    async close({ carry }) {
      if (firm.closed.length === 6) return;
      const shown = await payrollOf(owner, firm.next);
      const closed = await close(owner, firm.next, { carry });
      assert.ok(carry || shown.exceptions.length === 0);
      assert.deepEqual(closed.rows, shown.rows);
      firm.closed.push(closed);
      firm.next = { from: plusDays(closed.to, 1), to: plusDays(closed.to, 7) };
    },
  };
  return firm;
}

/** The periods together hold each approved minute once, in the same class as one count from the start gives it. */
async function assertPaidOnce({ owner, worker, organisation, closed, next }, pieces) {
  const periods = [
    await payrollOf(owner, { from: ALL.from, to: '2026-10-01' }),
    ...closed,
    await payrollOf(owner, { from: next.from, to }),
  ];
  for (const period of closed)
    assert.deepEqual(await payrollOf(owner, { from: period.from, to: period.to }), period);
  const rows = periods.flatMap((period) => rowOf(period, worker) ?? []);
  const approved = pieces.filter(({ status }) => status === 'approved');
  assert.deepEqual(
    sumPayMinutes(rows.flatMap((row) => [row, row.adjustments])),
    sumPayMinutes(
      judgeMinutes(
        approved,
        rulesFrom(organisation, () => PAY.overtime),
      ),
    ),
  );
  const inOrder = pieces.toSorted((a, b) => a.start.localeCompare(b.start));
  for (const [index, piece] of inOrder.slice(1).entries())
    assert.ok(inOrder[index].end <= piece.start, 'a minute is logged twice');
  return periods.at(-1).exceptions;
}

/** Against the rule applied to everything, with none of the server's short cuts. */
function assertRestIsShown({ waived }, records, pieces, exceptions) {
  const unapproved = pieces.filter(({ status }) => status !== 'approved').map(({ id }) => id);
  const inWeeks = exceptions
    .filter(({ kind: name }) => name !== 'differs')
    .flatMap(({ entries }) => entries.map(({ id }) => id));
  assert.deepEqual(inWeeks.toSorted(), unapproved.toSorted());

  const days = compareWithPunches(records, pieces, 90);
  const due = [
    ...days.flatMap(({ withNoHours }) => withNoHours.map(({ id }) => `no_hours${id}`)),
    ...days.filter(({ verdict }) => verdict === 'differs').map(({ day }) => `differs${day}`),
    ...records.filter(({ outAt, voided }) => !outAt && !voided).map(({ id }) => `no_checkout${id}`),
  ];
  const shown = exceptions
    .filter(({ kind: name }) => ['no_hours', 'no_checkout', 'differs'].includes(name))
    .map((each) => each.kind + (each.kind === 'differs' ? each.day : each.records[0].id));
  assert.deepEqual(
    due.filter((name) => !shown.includes(name) && !waived.has(name)),
    [],
  );
  assert.deepEqual(
    shown.filter((name) => !due.includes(name)),
    [],
  );
}

test('whatever is punched, synced, corrected, edited, approved and closed, each minute is paid once or shown', async () => {
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 15, maxLength: 45, size: 'max' }),
    async (steps) => {
      const firm = await foundFirm();
      for (const step of steps) {
        // A rule may refuse a step, as it would a person.
        await Promise.try(firm.actions[step.name], step).catch((error) => {
          if (!(error.status < 500)) throw error;
        });
      }
      const pieces = await firm.readPieces();
      assertRestIsShown(firm, await firm.readRecords(), pieces, await assertPaidOnce(firm, pieces));
    },
  );
  await fc.assert(property, { seed, numRuns, endOnFailure: !process.env.PAY_SHRINK });
});
