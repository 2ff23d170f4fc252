import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@gig/core/days';
import { plusMs } from '@gig/core/zone';
import { checkIn, checkOut, staffedSite } from '../support/attendance.ts';
import { signUp } from '../support/company.ts';
import { ask, decide, record, reread } from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW, weekOf } from '../support/time.ts';

const ROUNDS = 5;
const server = await serverForFile({ now: NOW });
const hoursAgo = (hours) => plusMs(NOW, -hours * HOUR_MS);

/** Starts all the acts at once, in an order that turns with the round. Gives what the winners were answered. */
async function race(round, acts, refusals) {
  const turned = acts.map((_, index) => acts[(index + round) % acts.length]);
  const outcomes = await Promise.allSettled(turned.map((act) => act()));
  for (const { reason } of outcomes) if (reason && !refusals.includes(reason.code)) throw reason;
  return outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
}

function testRounds(name, play) {
  test(name, async () => {
    const site = await staffedSite(server);
    for (let round = 0; round < ROUNDS; round += 1) await play(site, round);
  });
}

const thrice = (...acts) => [...acts, ...acts, ...acts];

test('invites and a reactivation race for the last seat, and one gets it', async () => {
  const { id, owner, manager, worker, branch } = await staffedSite(server);
  await server.setSeats(id, 3);
  const invite = (by) => () => by.post('invites', { role: 'worker', branchId: branch.id });
  const setStatus = (status) => owner.patch(`members/${worker.id}`, { status });
  for (let round = 0; round < ROUNDS; round += 1) {
    await setStatus('deactivated');
    const acts = [() => setStatus('active'), ...thrice(invite(owner), invite(manager))];
    const [winner, ...others] = await race(round, acts, ['seat_limit']);
    assert.deepEqual([others, await owner.get('seats')], [[], { used: 3, limit: 3 }]);
    if (winner.code) await owner.delete(`invites/${winner.id}`);
  }
});

test('a code that is redeemed and revoked at once is one or the other', async () => {
  const { owner, branch } = await staffedSite(server, { seats: 20 });
  for (let round = 0; round < ROUNDS; round += 1) {
    const [newcomer, { id, code }] = await Promise.all([
      signUp(server),
      owner.post('invites', { role: 'worker', branchId: branch.id }),
    ]);
    const acts = [() => newcomer.post('/invites/redeem', { code }), () => owner.delete(`invites/${id}`)];
    const winners = await race(round, acts, ['invite_invalid', 'not_found']);
    assert.equal(winners.length, 1);
    assert.equal((await newcomer.get('/me')).memberships.length, winners[0] ? 1 : 0);
  }
});

testRounds(
  'a worker’s check-ins and a manager’s missed record leave one open record',
  async ({ owner, manager, worker }, round) => {
    const addOpen = (by) => () =>
      by.post('attendance', { memberId: worker.id, inAt: hoursAgo(1), reason: 'Flat battery' });
    const acts = thrice(() => checkIn(server, worker), addOpen(manager), addOpen(owner));
    const winners = await race(round, acts, ['already_checked_in']);
    const open = await worker.get('attendance?from=2026-06-12&to=2026-06-12&only=open');
    assert.deepEqual([winners.length, open.items], [1, winners]);
    await manager.patch(`attendance/${winners[0].id}`, { voided: true, reason: 'Next round' });
  },
);

testRounds(
  'a check-out and a correction of one record both count: the manager’s time stands',
  async ({ manager, worker }, round) => {
    const shift = await checkIn(server, worker, { at: hoursAgo(2) });
    const correct = (changes) =>
      manager.patch(`attendance/${shift.id}`, { ...changes, reason: 'Left early' });
    await race(round, [() => checkOut(server, worker, shift), () => correct({ outAt: hoursAgo(1) })], []);
    const { outAt, outLat, flags, history } = await worker.get(`attendance/${shift.id}`);
    assert.deepEqual([outAt, flags], [hoursAgo(1), ['edited']]);
    assert.notEqual(
      outLat !== null,
      history.some(({ kind }) => kind === 'check_out_kept'),
    );
    await correct({ voided: true });
  },
);

testRounds(
  'of overlapping hours from a worker and their manager, and an edit into them, one is kept',
  async ({ manager, worker }, round) => {
    const day = `2026-06-0${round + 1}`;
    const earlier = await log(worker, '06:00', '07:00', { day });
    const acts = [
      () => worker.patch(`time-entries/${earlier.id}`, { end: at('11:00', day) }),
      ...thrice(
        () => log(worker, '09:00', '12:00', { day }),
        () => log(manager, '10:00', '13:00', { day, memberId: worker.id, reason: 'By phone' }),
      ),
    ];
    assert.equal((await race(round, acts, ['overlap'])).length, 1);
    const { items } = await worker.get(`time-entries?from=${day}&to=${day}`);
    assert.ok(items.length === 1 || items[0].end <= items[1].start);
  },
);

testRounds(
  'an approval that races an amendment covers exactly the hours that were seen',
  async ({ owner, manager, worker }, round) => {
    const { id } = await log(worker, `1${round}:00`, `1${round}:30`);
    await worker.post('timesheets/submit', { weekStart: MONDAY });
    const seen = { status: 'submitted', minutes: 30 };
    const acts = [
      () => manager.post('timesheets/review', { entryIds: [id], status: 'approved', seen }),
      () => owner.patch(`time-entries/${id}`, { end: at(`1${round}:45`), reason: 'Stayed on' }),
    ];
    assert.equal((await race(round, acts, ['locked', 'bad_transition'])).length, 1);
    const { status, minutes } = (await weekOf(worker)).find((entry) => entry.id === id);
    assert.equal(minutes, status === 'approved' ? 30 : 45);
  },
);

testRounds(
  'of edits to one version of a task one wins, and every note beside them is kept',
  async ({ owner, manager, worker }, round) => {
    const { id, version } = await manager.post('tasks', { title: 'Lock up', assigneeIds: [worker.id] });
    const edits = thrice(
      () => worker.patch(`tasks/${id}`, { version, status: 'in_progress' }),
      () => manager.patch(`tasks/${id}`, { version, status: 'cancelled' }),
      () => owner.patch(`tasks/${id}`, { version, title: 'Lock the gate' }),
    );
    const notes = thrice(() => worker.post(`tasks/${id}/notes`, { text: 'On my way' }));
    const [winners] = await Promise.all([race(round, edits, ['version_conflict']), race(round, notes, [])]);
    const { names, ...task } = await owner.get(`tasks/${id}`);
    assert.deepEqual([winners, task.version], [[task], version + 1]);
    assert.equal((await owner.get(`tasks/${id}/events`)).items.length, 1 + 1 + notes.length);
  },
);

testRounds(
  'of leave that is asked for, recorded and moved onto one day, one stands',
  async ({ owner, manager, worker }, round) => {
    const [day, next] = [10, 11].map((date) => `2027-0${round + 1}-${date}`);
    const approved = await record(manager, worker, next);
    const acts = [
      () => owner.put(`leave-requests/${approved.id}/dates`, { startDate: day, endDate: next }),
      ...thrice(
        () => ask(worker, day),
        () => record(manager, worker, day),
      ),
    ];
    assert.equal((await race(round, acts, ['overlap'])).length, 1);
    assert.equal((await worker.get(`leave-requests?from=${day}&to=${day}`)).items.length, 1);
  },
);

testRounds(
  'of approving, rejecting and cancelling one request, the first wins',
  async ({ owner, manager, worker }, round) => {
    const request = await ask(worker, `2027-0${round + 1}-10`);
    const acts = [
      [manager, 'approved'],
      [owner, 'rejected'],
      [worker, 'cancelled'],
    ].map(
      ([person, status]) =>
        () =>
          decide(person, request, status, { version: request.version }),
    );
    const winners = await race(round, thrice(...acts), ['bad_transition', 'version_conflict']);
    const { status, history } = await reread(worker, request);
    assert.deepEqual([winners.map((winner) => winner.status), history.length], [[status], 2]);
  },
);

/** Lets `first` finish after the next write has been admitted, and before that write gets its turn. */
function overtakeNextWrite(first) {
  const { store } = server.services;
  const { write } = store;
  store.write = async (...waiting) => {
    store.write = write;
    await first();
    return write(...waiting);
  };
}

test('a write that waited behind its author’s removal or demotion cannot undo it', async () => {
  const { owner, hire } = await staffedSite(server);
  for (const [change, code] of [
    [{ status: 'deactivated' }, 'access_removed'],
    [{ role: 'worker' }, 'forbidden'],
  ]) {
    const rival = await hire('owner');
    overtakeNextWrite(() => owner.patch(`members/${rival.id}`, change));
    await assert.rejects(rival.patch(`members/${rival.id}`, { status: 'active', role: 'owner' }), { code });
  }
});
