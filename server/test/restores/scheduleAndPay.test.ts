import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { eraseOrganisation, erasePerson } from '../../src/modules/deletion/erasure.ts';
import { punchBody, staffedSite } from '../support/attendance.ts';
import { contentsOf } from '../support/contents.ts';
import { approve, close, NOVEMBER, payrollOf, piecesOf, punch, refsOf, rowOf } from '../support/pay.ts';
import { aClosedOctober, AFTER_OCTOBER, download, OCTOBER } from '../support/payFiles.ts';
import { startRestorable } from '../support/restoring.ts';
import { DAY, givePattern, plan, shiftsOf } from '../support/schedule.ts';
import { at } from '../support/time.ts';

async function start(t) {
  const server = await startRestorable({ now: AFTER_OCTOBER });
  t.after(server.remove);
  return server;
}

/** A closed October, and a November with a schedule, requests, a waiver and an adjustment. */
async function aFirmUsingEverything(server) {
  const firm = await aClosedOctober(server);
  const { owner, zoe, branch } = firm;
  const branchId = branch.id;
  await owner.post('shift-templates', { name: 'Day', branchId, ...DAY, breakMin: 30 });
  await givePattern(owner, zoe, [DAY, null], { branchId, fromDate: '2026-11-12' });
  const [first, second] = await shiftsOf(owner, 'from=2026-11-12&to=2026-11-14');
  await owner.delete(`shifts/${first.id}`);
  await zoe.post('shift-requests', { shiftId: second.id, kind: 'offer' });
  await plan(owner, null, '2026-11-20', '07:00', '19:00', { branchId });
  await zoe.put('notice-mail', { kinds: ['leave.approved'] });
  await owner.patch('payroll/file-settings', { separator: 'semicolon' });
  const missed = { inAt: at('09:00', '2026-11-02'), outAt: at('17:00', '2026-11-02') };
  await zoe.post('attendance-requests', { ...missed, reason: 'My zither broke' });

  await punch(server, zoe, '2026-10-28');
  await approve(owner, zoe, await piecesOf(zoe, { from: '2026-10-28', to: '2026-10-28' }));
  await punch(server, zoe, '2026-11-04');
  const [draft] = await piecesOf(zoe, NOVEMBER);
  await zoe.delete(`time-entries/${draft.id}`, {});
  const unpaid = (await payrollOf(owner, NOVEMBER)).exceptions.filter(({ kind }) => kind === 'no_hours');
  await owner.post('payroll/waive', {
    ...NOVEMBER,
    exceptions: refsOf(unpaid),
    reason: 'At the zither shop',
  });
  return firm;
}

test('a schedule, requests and a closed period with its files come back whole from a backup', async (t) => {
  const server = await start(t);
  const { owner } = await aFirmUsingEverything(server);
  const read = async () => [
    await download(server, owner, 'csv', { ...OCTOBER, layout: 'people' }),
    await download(server, owner, 'csv', { ...OCTOBER, layout: 'days' }),
    await payrollOf(owner, NOVEMBER),
    await shiftsOf(owner, `${new URLSearchParams(NOVEMBER)}`),
  ];
  const [before, backup] = [await read(), await server.backUp()];

  assert.doesNotMatch(await server.restore(backup), /paid twice/);
  assert.deepEqual(contentsOf(await server.backUp()), contentsOf(backup));
  assert.deepEqual(await read(), before);
});

test('an export holds a person’s schedule, requests and pay, and erasures leave nothing of them', async (t) => {
  const server = await start(t);
  const { id, zoe } = await aFirmUsingEverything(server);
  const [exported] = (await zoe.get('/me/export')).organisations;
  const lists = ['shiftPatterns', 'patternGaps', 'shiftRequests', 'attendanceRequests', 'mailedNotices'];
  for (const list of [...lists, 'paidPeriods', 'payAdjustments', 'payWaivers'])
    assert.equal(exported[list].length, 1, list);

  const stored = async () => JSON.stringify(contentsOf(await server.backUp()));
  await erasePerson(server.services, zoe.user.id);
  assert.doesNotMatch(await stored(), /Dijk|zither|"007\\"/);
  await eraseOrganisation(server.services, id);
  assert.doesNotMatch(await stored(), new RegExp(`${id}|${zoe.id}`));
});

test('a restore names a pay period that it opens again, until that is closed in the backup', async (t) => {
  const server = await start(t);
  const { owner } = await aClosedOctober(server);
  const backup = await server.backUp();
  server.advanceClock(25 * DAY_MS);
  await close(owner, NOVEMBER);

  // The second restore replaces a database in which November is open too.
  for (let restores = 0; restores < 2; restores += 1) {
    const said = await server.restore(backup);
    assert.deepEqual(said.match(/.*is open again\./g), [
      'Harbour Security: the pay period 2026-11-01 to 2026-11-30 was closed, and is open again.',
    ]);
    assert.match(said, /could be paid twice/);
  }
  await close(owner, NOVEMBER);
  assert.doesNotMatch(await server.restore(await server.backUp()), /open again/);
});

test('the shifts of people who left or were erased since the backup are open after a restore', async (t) => {
  const server = await start(t);
  const { owner, worker, branch, hire, addBranch } = await staffedSite(server);
  const [erased, branchId] = [await hire('worker', { branch }), branch.id];
  await plan(owner, worker, '2026-11-12', '07:00', '19:00', { branchId });
  await givePattern(owner, erased, [DAY], { branchId, fromDate: '2026-11-13', toDate: '2026-11-14' });
  await owner.patch(`members/${worker.id}`, {
    branchIds: [(await addBranch({ name: 'Hilltop' })).id],
    fromDate: '2026-11-20',
  });
  const backup = await server.backUp();
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await erasePerson(server.services, erased.user.id);
  server.advanceClock(DAY_MS);
  await server.restore(backup);

  const shifts = await shiftsOf(owner, `${new URLSearchParams(NOVEMBER)}`);
  assert.deepEqual(
    shifts.map(({ state }) => state),
    ['open', 'open', 'open'],
  );
  assert.deepEqual(await server.db.selectFrom('plannedMoves').selectAll().execute(), []);
});

test('punches, breaks, an edited draft and a request that are sent again give the same hours', async (t) => {
  const server = await start(t);
  const { owner, worker } = await staffedSite(server);
  const day = '2026-11-06';
  const kept = [];
  const send = (method, address, body) => {
    const write = () => worker[method](address, body(), { 'idempotency-key': key });
    const key = randomUUID();
    kept.push(write);
    return write();
  };
  const id = randomUUID();
  await send('post', 'attendance/check-in', () => punchBody(server, { id, at: at('09:02', day) }));
  const backup = await server.backUp();
  for (const [action, time] of [
    ['start', '12:00'],
    ['end', '12:31'],
  ])
    await send('post', `attendance/${id}/breaks`, () => ({ action, at: at(time, day) }));
  await send('post', `attendance/${id}/check-out`, () => punchBody(server, { at: at('17:33', day) }));
  const [draft] = await piecesOf(worker, NOVEMBER);
  await send('patch', `time-entries/${draft.id}`, () => ({ note: 'Gate' }));
  await send('post', 'attendance-requests', () => ({
    recordId: id,
    inAt: at('08:30', day),
    reason: 'Queue',
  }));
  server.advanceClock(DAY_MS);
  await server.restore(backup);
  await server.runJobs();
  for (const write of kept) await write();

  const pieces = await piecesOf(worker, NOVEMBER);
  assert.deepEqual(
    pieces.map(({ minutes, note }) => [minutes, note]),
    [[480, 'Gate']],
  );
  assert.equal(rowOf(await payrollOf(owner, NOVEMBER), worker).unapprovedMinutes, 480);
  assert.equal((await owner.get('attendance-requests')).items.length, 1);
});
