import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ask,
  balanceOf,
  decide,
  foundCrew,
  FRIDAY,
  JUNE,
  MONDAY,
  NOW,
  record,
  reread,
  SATURDAY,
  SUNDAY,
  TUESDAY,
} from '../support/leave.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });

const faultAt =
  (field, code = 'invalid') =>
  (error) =>
    error.code === code && field in error.fields;
const stepsOf = async (person, request) => (await reread(person, request)).history.map(({ kind }) => kind);

test('Friday to Tuesday is 3 days pending, and is on the calendar once approved', async () => {
  const { worker, manager } = await foundCrew(server);
  const request = await ask(worker, FRIDAY, TUESDAY, { days: 1, status: 'approved' });
  assert.deepEqual([request.days, request.status], [3, 'pending']);
  assert.deepEqual((await manager.get(`leave-calendar?${JUNE}`)).items, []);

  const approved = await decide(manager, request, 'approved', { comment: ' Enjoy ' });
  assert.deepEqual(
    [approved.reviewerId, approved.reviewerName, approved.comment],
    [manager.id, manager.name, 'Enjoy'],
  );
  const { items } = await manager.get(`leave-calendar?from=${SUNDAY}&to=${SUNDAY}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [request.id],
  );
});

test('a half day on a Friday is 0.5; from Friday to Tuesday, or on a Saturday, it is refused', async () => {
  const { worker } = await foundCrew(server);
  await assert.rejects(ask(worker, FRIDAY, TUESDAY, { halfDay: true }), faultAt('halfDay'));
  await assert.rejects(ask(worker, SATURDAY, SATURDAY, { halfDay: true }), faultAt('halfDay'));
  assert.equal((await ask(worker, FRIDAY, FRIDAY, { halfDay: true })).days, 0.5);
  await assert.rejects(ask(worker, FRIDAY, FRIDAY, { halfDay: true }), faultAt('startDate', 'overlap'));
});

test('weekend-only leave is accepted as 0 days, and past dates are allowed', async () => {
  const { worker } = await foundCrew(server);
  assert.equal((await ask(worker, SATURDAY, SUNDAY)).days, 0);
  assert.equal((await ask(worker, '2026-05-04', '2026-05-05')).days, 2);
});

test('a request is at most 2 years, and does not end before it starts', async () => {
  const { worker } = await foundCrew(server);
  await assert.rejects(ask(worker, TUESDAY, FRIDAY), faultAt('endDate'));
  await assert.rejects(ask(worker, '2027-01-01', '2029-01-01'), faultAt('endDate'));
  assert.equal((await ask(worker, '2027-01-01', '2028-12-31')).days, 521);
});

test('only pending and approved leave holds its dates, also against ten requests at once', async () => {
  const { worker, manager } = await foundCrew(server);
  await decide(worker, await ask(worker), 'cancelled');
  await decide(manager, await ask(worker), 'rejected');
  const tries = await Promise.allSettled(Array.from({ length: 10 }, () => ask(worker, FRIDAY, MONDAY)));
  assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
  await assert.rejects(record(manager, worker, MONDAY, TUESDAY), {
    status: 409,
    message: 'These dates overlap pending leave from 12 Jun 2026 to 15 Jun 2026.',
  });
  assert.equal((await ask(worker, TUESDAY)).days, 1);
});

test('2026-12-21 to 2027-01-08 is 15 days: 9 in December’s balance and 6 in January’s', async () => {
  const { worker, manager } = await foundCrew(server);
  const request = await record(manager, worker, '2026-12-21', '2027-01-08');
  assert.equal(request.days, 15);
  assert.deepEqual(request.daysByYear, [
    { year: 2026, days: 9 },
    { year: 2027, days: 6 },
  ]);
  assert.equal((await balanceOf(worker, 'annual', 2026)).taken, 9);
  assert.equal((await balanceOf(worker, 'annual', 2027)).taken, 6);
});

test('in a race between approving, rejecting and cancelling, the first wins and the others are told', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  const moves = [
    [manager, 'approved'],
    [owner, 'rejected'],
    [worker, 'cancelled'],
  ];
  for (const [index, day] of [FRIDAY, MONDAY, TUESDAY].entries()) {
    const request = await ask(worker, day);
    const results = await Promise.allSettled(
      [...moves.slice(index), ...moves.slice(0, index)].map(([person, status]) =>
        decide(person, request, status, { comment: 'Mine', version: request.version }),
      ),
    );
    const { status, history } = await reread(worker, request);
    const losers = results.filter((result) => result.status === 'rejected');
    assert.deepEqual([losers.length, history.length], [2, 2]);
    for (const { reason } of losers) {
      assert.equal(reason.code, 'bad_transition');
      assert.match(reason.message, new RegExp(`has already ${status}`));
    }
  }
});

test('withdrawing an approval needs a comment, and the history keeps both', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  const request = await decide(manager, await ask(worker), 'approved', { comment: 'Fine' });
  await assert.rejects(decide(worker, request, 'cancelled'), { code: 'bad_transition' });
  await assert.rejects(decide(owner, request, 'rejected', { comment: ' ', withdraw: true }), {
    code: 'bad_transition',
  });
  await assert.rejects(decide(owner, request, 'pending'), { code: 'bad_transition' });
  assert.equal(
    (await decide(owner, request, 'rejected', { comment: 'Short of people', withdraw: true })).status,
    'rejected',
  );
  assert.deepEqual(
    (await reread(worker, request)).history.map(({ kind, actorName, comment }) => [kind, actorName, comment]),
    [
      ['requested', worker.name, null],
      ['approved', manager.name, 'Fine'],
      ['withdrawn', owner.name, 'Short of people'],
    ],
  );
  assert.equal((await balanceOf(worker)).taken, 0);
});

test('nobody decides their own leave but an Owner, and a manager only within their branches', async () => {
  const { worker, colleague, manager, owner, addBranch, hire } = await foundCrew(server);
  const stranger = await hire('manager', { branch: await addBranch({ name: 'Uptown' }) });
  const [workers, managers] = [await ask(worker), await ask(manager)];
  await assert.rejects(decide(worker, workers, 'approved'), { code: 'forbidden' });
  await assert.rejects(decide(manager, managers, 'approved'), { code: 'forbidden' });
  await assert.rejects(decide(manager, workers, 'cancelled'), { code: 'forbidden' });
  await assert.rejects(decide(stranger, workers, 'approved'), { code: 'not_found' });
  await assert.rejects(record(stranger, worker, MONDAY), faultAt('memberId'));
  await assert.rejects(record(colleague, worker, MONDAY), { code: 'forbidden' });
  await assert.rejects(record((await foundCrew(server)).owner, worker, MONDAY), faultAt('memberId'));
  assert.equal((await record(manager, manager, MONDAY)).status, 'pending');
  assert.equal((await manager.get('home')).leave.team.toDecide, 1);
  assert.equal((await decide(owner, await ask(owner), 'approved')).reviewerId, owner.id);
});

test('deciding many skips what cannot be decided, and never withdraws an approval', async () => {
  const { worker, colleague, manager } = await foundCrew(server);
  const requests = [
    await ask(worker),
    await record(manager, worker, MONDAY),
    await ask(manager),
    await ask(colleague),
  ];
  const ids = requests.map(({ id }) => id);
  const { items, skipped } = await manager.post('leave-decisions', {
    requests: requests.map(({ id, version }) => ({ id, version })),
    status: 'rejected',
    comment: 'No',
  });
  assert.deepEqual(
    items.map(({ id, status }) => [id, status]),
    [
      [ids[0], 'rejected'],
      [ids[3], 'rejected'],
    ],
  );
  assert.deepEqual(skipped, [
    {
      id: ids[1],
      message: 'Mina Patel has already approved Wes Amari’s request.',
      reason: { code: 'leave.alreadyApproved', params: { reviewer: 'Mina Patel', name: 'Wes Amari' } },
    },
    {
      id: ids[2],
      message: 'Another manager or an Owner must decide your own leave.',
      reason: { code: 'leave.ownLeave' },
    },
  ]);
});

test('deciding many skips a request that was recounted after the manager saw it', async () => {
  const { worker, manager, owner } = await foundCrew(server);
  const { id, version } = await ask(worker, FRIDAY, TUESDAY);
  await owner.put('work-weeks', { weekdays: [1, 2, 3, 4, 5, 6, 7] });
  assert.deepEqual(
    await manager.post('leave-decisions', { requests: [{ id, version }], status: 'approved' }),
    {
      items: [],
      skipped: [
        {
          id,
          message: 'This request has just changed. Look at it again.',
          reason: { code: 'leave.changedMeanwhile' },
        },
      ],
    },
  );
});

test('changing dates keeps the approval and the history, and the days that were counted then', async (t) => {
  const { worker, manager, owner } = await foundCrew(server);
  const request = await record(manager, worker, FRIDAY, TUESDAY);
  await ask(worker, '2026-06-19');
  server.setClock('2026-06-17T09:00:00Z');
  t.after(() => server.setClock(NOW));
  for (const date of [MONDAY, '2026-06-17']) await owner.post('holidays', { date, name: 'Fair' });
  const move = (endDate, fields) =>
    manager.put(`leave-requests/${request.id}/dates`, { startDate: FRIDAY, endDate, ...fields });

  await assert.rejects(move('2026-06-19'), { code: 'overlap' });
  assert.equal((await move('2026-06-18')).days, 4);
  await assert.rejects(move(MONDAY, { version: request.version }), { code: 'version_conflict' });
  const { days, status } = await move(MONDAY, { comment: 'Back early' });
  assert.deepEqual([days, status, (await balanceOf(worker)).taken], [2, 'approved', 2]);
  assert.deepEqual(
    (await reread(worker, request)).history.map(({ kind, endDate }) => [kind, endDate]),
    [
      ['recorded', TUESDAY],
      ['changed', '2026-06-18'],
      ['changed', MONDAY],
    ],
  );
});

test('sickness during a holiday gives those days back in one step', async () => {
  const { worker, colleague, manager } = await foundCrew(server);
  const fallSick = ({ id }, startDate, endDate) =>
    manager.post(`leave-requests/${id}/sickness`, { startDate, endDate });
  const holiday = await record(manager, worker, FRIDAY, '2026-06-19');
  await assert.rejects(fallSick(holiday, MONDAY, '2026-06-22'), faultAt('endDate'));
  await fallSick(holiday, MONDAY, TUESDAY);
  assert.deepEqual(
    (await worker.get('leave-requests?status=approved')).items.map(({ type, startDate, days }) => [
      type,
      startDate,
      days,
    ]),
    [
      ['annual', FRIDAY, 1],
      ['sick', MONDAY, 2],
      ['annual', '2026-06-17', 3],
    ],
  );

  const half = await record(manager, colleague, FRIDAY, FRIDAY, { halfDay: true });
  assert.equal((await fallSick(half, FRIDAY, FRIDAY)).days, 0.5);
  assert.deepEqual(await stepsOf(colleague, half), ['recorded', 'turned_sick']);
  assert.equal((await balanceOf(colleague)).taken, 0);
});

test('each side gets a notice of what the other did', async () => {
  const { id, worker, manager, owner } = await foundCrew(server);
  await decide(manager, await ask(worker), 'approved');
  await decide(worker, await ask(worker, MONDAY), 'cancelled');
  const notices = await server.db.selectFrom('notices').selectAll().where('orgId', '=', id).execute();
  const kindsFor = (person) =>
    notices
      .filter(({ memberId }) => memberId === person.id)
      .map(({ kind }) => kind)
      .sort();
  assert.deepEqual(kindsFor(worker), ['leave.approved']);
  for (const person of [manager, owner])
    assert.deepEqual(kindsFor(person), ['leave.cancelled', 'leave.requested', 'leave.requested']);
});

test('the queue is paged soonest first, and counted by status', async () => {
  const { worker, colleague, manager } = await foundCrew(server);
  for (const day of [TUESDAY, FRIDAY, MONDAY]) await ask(worker, day);
  await record(manager, colleague, '2026-06-05');
  await record(manager, colleague, '2026-06-08');
  const first = await manager.get('leave-requests?status=pending&limit=2');
  const second = await manager.get(`leave-requests?status=pending&limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ startDate }) => startDate),
    [FRIDAY, MONDAY, TUESDAY],
  );
  assert.deepEqual(await manager.get('leave-counts'), {
    pending: 3,
    approved: 1,
    taken: 1,
    rejected: 0,
    cancelled: 0,
  });
});

test('the cover names who else is away at the branch, and the thinnest day', async () => {
  const { worker, colleague, manager, owner, addBranch, hire } = await foundCrew(server);
  await record(owner, await hire('worker', { branch: await addBranch({ name: 'Uptown' }) }), FRIDAY, TUESDAY);
  await record(manager, colleague, MONDAY);
  await ask(manager, MONDAY, TUESDAY);
  const request = await ask(worker, FRIDAY, TUESDAY);
  const [cover, ...rest] = (await owner.get(`leave-requests/${request.id}/cover`)).items;
  assert.deepEqual([cover.branchName, cover.otherCount, rest], ['Dockside', 2, []]);
  assert.deepEqual(cover.thinnest, { day: MONDAY, shift: null, due: 3, left: 1, alsoAsked: 1 });

  await owner.patch('', { modules: { branches: false } });
  const [whole] = (await manager.get(`leave-requests/${request.id}/cover`)).items;
  assert.deepEqual(
    [whole.branchName, whole.thinnest],
    [null, { day: MONDAY, shift: null, due: 5, left: 2, alsoAsked: 1 }],
  );
});

test('Home counts who is away by the organisation’s day, and leaves out people who have left', async () => {
  const { worker, colleague, manager } = await foundCrew(server, { timeZone: 'Pacific/Honolulu' });
  await record(manager, worker, '2026-06-07');
  await record(manager, colleague, '2026-06-08', FRIDAY);
  const { team } = (await manager.get('home')).leave;
  assert.deepEqual(
    team.away.map(({ memberId }) => memberId),
    [worker.id],
  );
  assert.deepEqual((await colleague.get('home')).leave, {
    pending: 0,
    next: { startDate: '2026-06-08', endDate: FRIDAY, status: 'approved' },
  });
  await manager.patch(`members/${colleague.id}`, { status: 'deactivated' });
  assert.equal((await manager.get(`leave-calendar?${JUNE}`)).items.length, 1);
});
