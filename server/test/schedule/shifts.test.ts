import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { shiftsOf as shiftsOfGrid } from '@gig/core/schedule/grid';
import { checkIn, checkOut, north } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { foundCrew, record } from '../support/leave.ts';
import {
  atField,
  datesOf,
  draft,
  givePattern,
  MARCH,
  NOW,
  plan,
  scheduleNotices,
  shiftsOf,
} from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: NOW });
beforeEach(() => server.setClock(NOW));

const WEEK = { from: '2027-03-01', to: '2027-03-07' };
const kindsOf = async (person) => (await scheduleNotices(person)).map(({ kind }) => kind);

test('a shift is a draft at the person’s home branch unless told otherwise, and a worker sees it once it is published', async () => {
  const { manager, worker, branch } = await foundCrew(server);
  const { id, ...shift } = await draft(manager, worker, '2027-03-01');
  assert.partialDeepStrictEqual(shift, {
    branchId: branch.id,
    day: '2027-03-01',
    published: false,
    state: 'upcoming',
  });
  assert.deepEqual([await shiftsOf(worker), await kindsOf(worker)], [[], []]);

  await manager.patch(`shifts/${id}`, { published: true });
  assert.deepEqual(await shiftsOf(worker), [{ id, ...shift, published: true }]);
  assert.deepEqual((await worker.get('schedule/mine')).items, await shiftsOf(worker));
});

test('a worker sees no colleague’s shift, and only the open ones that they could ask for', async () => {
  const { owner, worker, colleague, branch, addBranch } = await foundCrew(server);
  const elsewhere = await addBranch({ name: 'Yard', ...north(9000) });
  await plan(owner, colleague, '2027-03-01');
  await plan(owner, null, '2027-03-02', '07:00', '19:00', { branchId: branch.id });
  await plan(owner, null, '2027-03-03', '07:00', '19:00', { branchId: elsewhere.id });
  await draft(owner, null, '2027-03-04', '07:00', '19:00', { branchId: branch.id });
  assert.deepEqual(
    (await shiftsOf(worker)).map(({ day, state }) => [day, state]),
    [['2027-03-02', 'open']],
  );
  server.setClock('2027-03-02T19:00:00Z');
  assert.deepEqual(await shiftsOf(worker), []);
});

test('each shift says what became of it, and the missed ones can be listed alone', async () => {
  const { manager, worker } = await foundCrew(server);
  await givePattern(manager, worker);
  await record(manager, worker, '2027-03-04');
  server.setClock('2027-03-01T06:55:00Z');
  const first = await checkIn(server, worker);
  server.setClock('2027-03-01T19:00:00Z');
  await checkOut(server, worker, first);
  server.setClock('2027-03-03T08:00:00Z');
  const states = (await shiftsOf(manager)).map(({ state }) => state);
  assert.deepEqual(states.slice(0, 5), ['worked', 'no_show', 'missing', 'on_leave', 'upcoming']);
  assert.deepEqual(datesOf(await shiftsOf(manager, `${MARCH}&only=missed`)), [2, 3]);
});

test('pages and the grid give the same shifts as one list does', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker);
  await givePattern(manager, colleague);
  await draft(manager, worker, '2027-03-06');
  await manager.delete(`shifts/${(await shiftsOf(manager))[3].id}`);
  await manager.patch(`shifts/${(await shiftsOf(manager))[0].id}`, { memberId: null });
  const all = (await shiftsOf(manager)).map(({ id }) => id);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await manager.get(`shifts?${MARCH}&limit=5&cursor=${cursor}`);
    paged.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  assert.equal(all.length, 32);
  assert.deepEqual(paged, all);
  const planned = (await shiftsOf(manager)).map(({ displayName, branchName, state, ...shift }) => shift);
  assert.deepEqual(shiftsOfGrid(await manager.get(`schedule?${MARCH}`)), planned);
});

test('bad times are refused at their field, and so is an overlap, also with a draft or by a move', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await assert.rejects(plan(manager, worker, '2027-03-01', '09:00', '09:00'), atField('end'));
  await assert.rejects(
    plan(manager, worker, '2027-03-01', '09:00', '10:00', { end: '2027-03-02T09:01:00Z' }),
    atField('end'),
  );
  await assert.rejects(
    plan(manager, worker, '2027-03-01', '09:00', '10:00', { breakMin: 60 }),
    atField('breakMin'),
  );

  await draft(manager, worker, '2027-03-01', '07:00', '15:00');
  await assert.rejects(plan(manager, worker, '2027-03-01', '14:59', '20:00'), atField('start', 'overlap'));
  const next = await plan(manager, worker, '2027-03-01', '15:00', '20:00');
  await assert.rejects(manager.patch(`shifts/${next.id}`, { start: '2027-03-01T14:00:00Z' }), {
    code: 'overlap',
  });
  const theirs = await plan(manager, colleague, '2027-03-01');
  await assert.rejects(manager.patch(`shifts/${theirs.id}`, { memberId: worker.id }), { code: 'overlap' });
});

test('of several shifts for the same hours that are sent at once, one is stored', async () => {
  const { owner, manager, worker } = await foundCrew(server);
  const sent = [owner, manager].flatMap((by) => [plan(by, worker, '2027-03-01'), givePattern(by, worker)]);
  const outcomes = await Promise.allSettled(sent);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), [
    'overlap',
    'overlap',
    'overlap',
    undefined,
  ]);
});

test('two managers’ edits of different fields both stand, and of the same field clash', async () => {
  const { owner, manager, worker, colleague } = await foundCrew(server);
  const { id, end } = await plan(manager, worker, '2027-03-01');
  await owner.patch(`shifts/${id}`, { end: '2027-03-01T18:00:00Z', seen: { end } });
  const merged = await manager.patch(`shifts/${id}`, {
    memberId: colleague.id,
    seen: { memberId: worker.id },
  });
  assert.deepEqual([merged.memberId, merged.end], [colleague.id, '2027-03-01T18:00:00.000Z']);
  const clash = { code: 'version_conflict', theirs: { end: merged.end } };
  await assert.rejects(manager.patch(`shifts/${id}`, { end: '2027-03-01T17:00:00Z', seen: { end } }), clash);
  await assert.rejects(manager.delete(`shifts/${id}`, { seen: { end } }), clash);
});

test('publishing tells each person once, and later changes tell only those whom they touch', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  const first = await draft(manager, worker, '2027-03-01');
  await draft(manager, worker, '2027-03-03');
  await draft(manager, null, '2027-03-04');
  await draft(manager, colleague, '2027-03-08');
  assert.deepEqual(await manager.post('schedule/publish', WEEK), { shifts: 3, people: 1 });
  assert.deepEqual(await manager.post('schedule/publish', WEEK), { shifts: 0, people: 0 });
  const [told, ...more] = await scheduleNotices(worker);
  assert.deepEqual([told.schedule.fromDate, told.schedule.toDate, more], ['2027-03-01', '2027-03-03', []]);
  assert.deepEqual(await kindsOf(colleague), []);

  for (const change of [{ breakMin: 30 }, { breakMin: 30 }, { memberId: colleague.id }]) {
    server.advanceClock(1000);
    await manager.patch(`shifts/${first.id}`, change);
  }
  server.advanceClock(1000);
  await manager.delete(`shifts/${first.id}`);
  assert.deepEqual(await kindsOf(worker), ['schedule.published', 'schedule.changed', 'schedule.removed']);
  assert.deepEqual(await kindsOf(colleague), ['schedule.added', 'schedule.removed']);
  assert.equal((await scheduleNotices(colleague))[1].schedule.start, first.start);
});

test('copying last week makes drafts at the same local times, and a second time changes nothing', async () => {
  const { owner, manager, worker, colleague, hire, branch } = await foundCrew(server, {
    timeZone: 'Europe/London',
  });
  const leaver = await hire('worker', { branch });
  await plan(manager, worker, '2027-03-22');
  await plan(manager, worker, '2027-03-23');
  await plan(manager, leaver, '2027-03-24');
  await plan(manager, worker, '2027-03-30', '08:00', '12:00');
  await givePattern(manager, colleague);
  server.setClock('2027-03-26T12:00:00Z');
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  const [copy, week] = [{ weekStart: '2027-03-29' }, { from: '2027-03-29', to: '2027-04-04' }];
  const drafts = async () =>
    (await shiftsOf(manager, new URLSearchParams(week))).filter(({ published }) => !published);

  assert.deepEqual(await manager.post('schedule/copy-week', copy), { added: 2, skipped: 1 });
  const made = await drafts();
  assert.deepEqual(
    made.map(({ start, memberId }) => [start, memberId]),
    [
      ['2027-03-29T06:00:00.000Z', worker.id],
      ['2027-03-31T06:00:00.000Z', null],
    ],
  );
  await manager.patch(`shifts/${made[0].id}`, { memberId: colleague.id });
  assert.deepEqual(await manager.post('schedule/copy-week', copy), { added: 0, skipped: 3 });
  assert.deepEqual(await manager.post('schedule/discard', week), { shifts: 2, people: 1 });
  assert.deepEqual(await drafts(), []);
});

test('a manager plans their own people and branches, and themselves only ahead of time', async () => {
  const { owner, manager, worker, addBranch, hire } = await foundCrew(server);
  const yard = await addBranch({ name: 'Yard', ...north(9000) });
  const stranger = await hire('worker', { branch: yard });
  await assert.rejects(plan(manager, stranger, '2027-03-01'), atField('memberId'));
  await assert.rejects(plan(manager, owner, '2027-03-01'), atField('memberId'));
  await assert.rejects(plan(manager, worker, '2027-03-01', '07:00', '19:00', { branchId: yard.id }), {
    code: 'forbidden',
  });

  const lent = await draft(owner, worker, '2027-03-01', '07:00', '19:00', { branchId: yard.id });
  assert.deepEqual(datesOf(await shiftsOf(manager)), [1]);
  await assert.rejects(manager.delete(`shifts/${lent.id}`), { code: 'forbidden' });
  assert.equal((await manager.post('schedule/publish', WEEK)).shifts, 0);

  const own = await plan(manager, manager, '2027-03-02');
  server.setClock('2027-03-02T07:30:00Z');
  await assert.rejects(manager.patch(`shifts/${own.id}`, { start: '2027-03-02T08:00:00Z' }), {
    code: 'forbidden',
  });
  await assert.rejects(givePattern(manager, manager), { code: 'forbidden' });
  const past = await plan(manager, worker, '2027-02-26');
  await assert.rejects(manager.patch(`shifts/${past.id}`, { memberId: manager.id }), { code: 'forbidden' });
});

test('with branches off, shifts have none, and with attendance off there is no schedule', async () => {
  const { owner, hire } = await foundCompany(server, { modules: { branches: false } });
  const [manager, worker] = [await hire('manager'), await hire('worker')];
  await manager.post('shift-templates', { name: 'Day', start: '07:00', end: '19:00' });
  await givePattern(manager, worker, undefined, { toDate: '2027-03-02' });
  await plan(manager, null, '2027-03-03');
  assert.deepEqual(
    (await shiftsOf(worker)).map(({ branchId }) => branchId),
    [null, null, null],
  );
  await owner.patch('', { modules: { attendance: false } });
  await assert.rejects(shiftsOf(worker), { code: 'module_off' });
});

test('a named shift is edited like anything else, and its shifts outlive it', async () => {
  const { manager, worker, branch } = await foundCrew(server);
  const night = await manager.post('shift-templates', {
    name: 'Night',
    start: '19:00',
    end: '7:00',
    needed: 2,
  });
  assert.deepEqual([night.branchId, night.end, night.weekdays.length], [branch.id, '07:00', 7]);
  await assert.rejects(
    manager.patch(`shift-templates/${night.id}`, { end: '19:30', breakMin: 30 }),
    atField('breakMin'),
  );
  await manager.patch(`shift-templates/${night.id}`, { needed: 3, seen: { needed: 2 } });
  assert.deepEqual((await manager.get('shift-templates')).items, [{ ...night, needed: 3 }]);

  const named = { templateId: night.id };
  assert.equal((await plan(manager, worker, '2027-03-01', '19:00', '23:00', named)).templateId, night.id);
  await manager.delete(`shift-templates/${night.id}`);
  assert.equal((await plan(manager, worker, '2027-03-02', '19:00', '23:00', named)).templateId, null);
  assert.deepEqual(datesOf(await shiftsOf(worker)), [1, 2]);
});

test('a person’s calendar file and their export hold their published shifts alone', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker, undefined, { toDate: '2027-03-02' });
  await plan(manager, worker, '2027-03-10');
  await draft(manager, worker, '2027-03-11');
  await plan(manager, colleague, '2027-03-12');
  const file = await worker.get('shifts.ics');
  assert.deepEqual(file.match(/(?<=DTSTART:)\w+/g), [
    '20270301T070000Z',
    '20270302T070000Z',
    '20270310T070000Z',
  ]);
  assert.match(file, /SUMMARY:Shift at Dockside/);
  const exported = JSON.stringify(await worker.get('/me/export'));
  assert.deepEqual([...new Set(exported.match(/2027-03-\d\d/g))].sort(), [
    '2027-03-01',
    '2027-03-02',
    '2027-03-10',
  ]);
});

test('the calendar file leaves out the shifts that approved leave replaces', async () => {
  const { manager, worker } = await foundCrew(server);
  await givePattern(manager, worker, undefined, { toDate: '2027-03-03' });
  await record(manager, worker, '2027-03-02');
  assert.deepEqual((await worker.get('shifts.ics')).match(/(?<=DTSTART:)\d+/g), ['20270301', '20270303']);
});

test('a shift that is given to somebody on leave and taken back costs them no day', async () => {
  const { manager, worker, colleague } = await foundCrew(server);
  await givePattern(manager, worker);
  const leave = await record(manager, worker, '2027-03-03', '2027-03-10');
  const daysAfterGiving = async ({ id }, person) => {
    await manager.patch(`shifts/${id}`, { memberId: person.id });
    return (await worker.get(`leave-requests/${leave.id}`)).days;
  };
  const slip = await plan(manager, colleague, '2027-03-06');
  assert.deepEqual([await daysAfterGiving(slip, worker), await daysAfterGiving(slip, colleague)], [5, 4]);

  const replaced = (await shiftsOf(worker)).find(({ day }) => day === '2027-03-03');
  for (const person of [colleague, worker, colleague])
    assert.equal(await daysAfterGiving(replaced, person), 4);
});
