import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timePersonalData } from '../../src/modules/time/personalData.ts';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { at, log, MONDAY, NOW, weekOf } from '../support/time.ts';
import { eraseFrom, exportOf } from '../support/traces.ts';

const server = await serverForFile({ now: NOW });

const [WEEK_BEFORE, SUNDAY] = ['2026-06-01', '2026-06-07'];

async function aTeam() {
  const company = await foundCompany(server);
  return { company, worker: await company.hire('worker'), manager: await company.hire('manager') };
}

const submit = async (person, fields) =>
  (await person.post('timesheets/submit', { weekStart: MONDAY, ...fields })).items;
const review = async (manager, entries, status, fields) =>
  (await manager.post('timesheets/review', { entryIds: entries.map(({ id }) => id), status, ...fields }))
    .items;
const historyOf = async (viewer, person) =>
  (await viewer.get(`timesheets/history?weekStart=${MONDAY}&memberId=${person.id}`)).items.reverse();
const statusesOf = async (person) => (await weekOf(person)).map(({ status }) => status);
const homeOf = async (person) => (await person.get('home')).time;

test('submitting locks a week, rejecting opens it, and approving makes it read-only for all', async () => {
  const { worker, manager } = await aTeam();
  const entry = await log(worker, '09:00', '17:00');
  const path = `time-entries/${entry.id}`;
  await assert.rejects(review(manager, [entry], 'approved'), { code: 'bad_transition' });
  await assert.rejects(submit(worker, { weekStart: '2026-06-09' }), {
    fields: { weekStart: 'A week starts on a Monday.' },
  });
  await submit(worker);
  await assert.rejects(worker.patch(path, { breakMin: 30 }), { status: 409, code: 'locked' });
  await assert.rejects(worker.delete(path), { code: 'locked' });
  assert.equal((await homeOf(manager)).weeksToApprove, 1);

  await review(manager, [entry], 'rejected', { comment: 'Add your lunch' });
  assert.partialDeepStrictEqual(await homeOf(worker), { minutes: 0, weeksToMend: { count: 1 } });
  assert.partialDeepStrictEqual((await worker.patch(path, { breakMin: 30 })).items, [
    { status: 'draft', comment: 'Add your lunch' },
  ]);
  assert.partialDeepStrictEqual(await submit(worker), [
    { status: 'submitted', comment: '', reviewedBy: null },
  ]);
  assert.deepEqual(await submit(worker), []);

  assert.deepEqual(await review(manager, [entry], 'approved'), await weekOf(worker));
  assert.partialDeepStrictEqual(await homeOf(worker), { minutes: 450, approvedMinutes: 450 });
  assert.equal((await homeOf(manager)).weeksToApprove, 0);
  for (const person of [worker, manager])
    await assert.rejects(person.patch(path, { breakMin: 0, reason: 'Oops' }), { code: 'locked' });
  assert.deepEqual(
    (await historyOf(worker, worker)).map(({ kind, actorName, minutes }) => [kind, actorName, minutes]),
    [
      ['submitted', worker.name, 480],
      ['rejected', manager.name, 480],
      ['amended', worker.name, 450],
      ['submitted', worker.name, 450],
      ['approved', manager.name, 450],
    ],
  );
});

async function aNightAcrossWeeks(worker, lockedWeek) {
  const night = { start: at('22:00', SUNDAY), end: at('06:00'), breakMin: 30 };
  const { items } = await worker.post('time-entries', night);
  return {
    night,
    paths: items.map(({ id }) => `time-entries/${id}`),
    locked: await submit(worker, { weekStart: lockedWeek }),
  };
}

test('the rejected Monday half of a night can be changed and deleted, and the approved Sunday stays as it is', async () => {
  const { worker, manager } = await aTeam();
  const { night, paths, locked } = await aNightAcrossWeeks(worker, WEEK_BEFORE);
  const [sunday, monday] = paths;
  const approved = await review(manager, locked, 'approved');
  await review(manager, await submit(worker), 'rejected');
  const minutesAfter = async (saving) => (await saving).items.map(({ minutes }) => minutes);

  assert.deepEqual(await minutesAfter(worker.patch(monday, { end: at('05:00') })), [120, 270]);
  assert.deepEqual(
    await minutesAfter(manager.patch(sunday, { ...night, end: at('04:00'), reason: 'Left' })),
    [120, 210],
  );
  assert.deepEqual(await minutesAfter(worker.patch(monday, { start: at('01:00') })), [120, 150]);
  for (const changes of [{ start: at('21:00', SUNDAY) }, { end: at('23:00', SUNDAY) }, { note: 'Mine' }])
    await assert.rejects(worker.patch(sunday, changes), { code: 'locked' });
  await assert.rejects(worker.patch(monday, { start: at('00:00'), end: at('15:00') }), {
    message: /16 hours/,
  });
  await assert.rejects(worker.delete(sunday), { code: 'locked' });
  assert.deepEqual((await worker.delete(monday)).items, approved);
});

test('an open Sunday half can be deleted, and the Monday is still reached by the entry’s id', async () => {
  const { worker, manager } = await aTeam();
  const { paths, locked } = await aNightAcrossWeeks(worker, MONDAY);
  assert.deepEqual((await worker.delete(paths[0])).items, locked);
  await review(manager, locked, 'rejected');
  assert.partialDeepStrictEqual((await worker.patch(paths[0], { breakMin: 0 })).items, [
    { id: locked[0].id, minutes: 360 },
  ]);
});

test('a worker’s edit keeps a manager’s amendment, and clashes only where both changed one field', async () => {
  const { worker, manager } = await aTeam();
  const { id, start, end } = await log(worker, '09:00', '17:00');
  const path = `time-entries/${id}`;
  const seen = { start, end, note: '' };
  await manager.patch(path, { end: at('16:00'), reason: 'Left early' });
  assert.partialDeepStrictEqual((await worker.patch(path, { note: 'Gate', seen })).items, [
    { minutes: 420, note: 'Gate' },
  ]);
  await assert.rejects(worker.patch(path, { end: at('18:00'), seen }), {
    code: 'version_conflict',
    theirs: { end: at('16:00') },
  });
  await assert.rejects(worker.delete(path, { seen: { start, end } }), { code: 'version_conflict' });
});

test('a submission takes only the entries that were shown, and none if their total has changed', async () => {
  const { worker, manager } = await aTeam();
  const { id } = await log(worker, '09:00', '17:00');
  await log(manager, '18:00', '21:00', { memberId: worker.id, reason: 'Call-out' });
  await assert.rejects(submit(worker, { seen: { groupIds: [id], minutes: 420 } }), {
    message: /changed since/,
  });
  await submit(worker, { seen: { groupIds: [id], minutes: 480 } });
  assert.deepEqual(await statusesOf(worker), ['submitted', 'draft']);
});

test('hours that end more than 24 hours ahead are refused, however they are sent', async () => {
  const { worker } = await aTeam();
  const tomorrow = { day: '2026-06-13' };
  const december = { start: at('09:00', '2026-12-07'), end: at('17:00', '2026-12-07') };
  const refusal = { code: 'invalid', message: /24 hours/ };
  await assert.rejects(log(worker, '10:00', '18:01', tomorrow), refusal);
  const { id } = await log(worker, '10:00', '18:00', tomorrow);
  await assert.rejects(worker.patch(`time-entries/${id}`, december), refusal);
  await assert.rejects(worker.post('time-entries', { start: december.start }), refusal);
  const [timer] = (await worker.post('time-entries', { start: NOW })).items;
  await assert.rejects(worker.patch(`time-entries/${timer.id}`, december), refusal);
  assert.equal((await worker.patch(`time-entries/${timer.id}`, { end: december.end })).items[0].held, true);
});

test('the weeks that Reports and Home count are the weeks that they open', async () => {
  const { worker, manager } = await aTeam();
  for (const day of ['2026-05-18', '2026-05-25', WEEK_BEFORE, '2026-06-02'])
    await log(worker, '09:00', '10:00', { day });
  await review(manager, await submit(worker, { weekStart: WEEK_BEFORE }), 'rejected');
  await log(worker, '09:00', '10:00', { day: '2026-06-03' });
  await log(manager, '09:00', '10:00');
  await worker.post('time-entries', { start: at('09:00') });

  const range = 'from=2026-05-26&to=2026-06-12';
  const { items } = await manager.get(`timesheets?status=unsubmitted&${range}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [`${manager.id}/${MONDAY}`, `${worker.id}/${WEEK_BEFORE}`],
  );
  assert.equal((await manager.get(`reports?${range}`)).time.unsubmittedWeeks, 2);
  assert.deepEqual((await homeOf(worker)).countedWeeks.toSubmit, ['2026-05-25', '2026-05-18']);
});

test('a decision covers only the entries that the manager saw, as they saw them', async () => {
  const { company, worker, manager } = await aTeam();
  await log(worker, '09:00', '12:00');
  const shown = await submit(worker);
  const seen = { status: 'submitted', minutes: 180 };
  await log(worker, '13:00', '17:00');
  await submit(worker);

  await company.owner.patch(`time-entries/${shown[0].id}`, { start: at('06:00'), reason: 'Came early' });
  await assert.rejects(review(manager, shown, 'approved', { seen }), { message: /changed since/ });
  await review(manager, shown, 'approved', { seen: { ...seen, minutes: 360 } });
  assert.deepEqual(await statusesOf(worker), ['approved', 'submitted']);
  await assert.rejects(review(company.owner, shown, 'rejected', { comment: 'No', seen }), {
    message: /already been approved/,
  });
});

test('of two decisions at once, the first wins', async () => {
  const { company, worker, manager } = await aTeam();
  await log(worker, '09:00', '12:00');
  const entries = await submit(worker);
  const seen = { status: 'submitted', minutes: 180 };
  const outcomes = await Promise.allSettled([
    review(manager, entries, 'approved', { seen }),
    review(company.owner, entries, 'rejected', { seen, comment: 'No' }),
  ]);
  assert.deepEqual(outcomes.find(({ value }) => value).value, await weekOf(worker));
  assert.equal(outcomes.find(({ reason }) => reason).reason.code, 'bad_transition');
});

test('withdrawing an approval must be asked for, needs a comment, and rejects the entries', async () => {
  const { worker, manager } = await aTeam();
  await log(worker, '09:00', '12:00');
  const entries = await review(manager, await submit(worker), 'approved');
  await assert.rejects(review(manager, entries, 'rejected', { comment: 'No' }), {
    message: /already been approved/,
  });
  await assert.rejects(review(manager, entries, 'rejected', { comment: ' ', withdraw: true }), {
    fields: { comment: 'Say why the approval is withdrawn.' },
  });
  await review(manager, entries, 'rejected', { comment: 'Wrong day', withdraw: true });
  assert.deepEqual(await statusesOf(worker), ['rejected']);
  assert.partialDeepStrictEqual((await historyOf(worker, worker)).at(-1), {
    kind: 'withdrawn',
    reason: 'Wrong day',
  });
});

test('only an Owner decides on their own week, and a decision is all or nothing', async () => {
  const { company, worker, manager } = await aTeam();
  const { owner } = company;
  for (const person of [worker, manager, owner]) await log(person, '09:00', '12:00');
  const [workers, managers, owners] = await Promise.all(
    [worker, manager, owner].map((person) => submit(person)),
  );
  assert.deepEqual([(await homeOf(manager)).weeksToApprove, (await homeOf(owner)).weeksToApprove], [1, 3]);

  await assert.rejects(review(worker, workers, 'approved'), { code: 'forbidden' });
  await assert.rejects(review(manager, [...workers, ...managers], 'approved'), { code: 'forbidden' });
  await assert.rejects(review((await foundCompany(server)).owner, workers, 'approved'), { status: 404 });
  assert.deepEqual(await statusesOf(worker), ['submitted']);
  await review(owner, [...owners, ...managers], 'approved');
  assert.partialDeepStrictEqual((await historyOf(owner, owner)).at(-1), {
    actorId: owner.id,
    memberId: owner.id,
  });
});

test('a manager mends, adds, amends, deletes and submits for a leaver, each with a reason', async () => {
  const { company, worker, manager } = await aTeam();
  const [timer] = (await worker.post('time-entries', { start: at('06:00') })).items;
  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  const memberId = worker.id;
  const needsReason = (error) => 'reason' in error.fields;

  await assert.rejects(manager.patch(`time-entries/${timer.id}`, { end: at('08:00') }), needsReason);
  await manager.patch(`time-entries/${timer.id}`, { end: at('08:00'), reason: 'Left running' });
  await assert.rejects(log(manager, '09:00', '17:00', { memberId }), needsReason);
  await assert.rejects(manager.post('time-entries', { start: at('09:00'), memberId, reason: 'Timer' }), {
    status: 400,
  });
  const added = await log(manager, '09:00', '17:00', { memberId, reason: 'Last day' });
  await assert.rejects(submit(manager, { memberId }), needsReason);
  await submit(manager, { memberId, reason: 'Final pay' });
  await manager.patch(`time-entries/${added.id}`, { breakMin: 45, reason: 'Lunch' });
  await assert.rejects(manager.delete(`time-entries/${timer.id}`), needsReason);
  await manager.delete(`time-entries/${timer.id}`, { reason: 'Not work' });

  assert.partialDeepStrictEqual(await weekOf(manager, MONDAY, worker), [
    { memberId, minutes: 435, status: 'submitted' },
  ]);
  assert.partialDeepStrictEqual(await historyOf(manager, worker), [
    { kind: 'stopped', actorId: company.owner.id, minutes: 0 },
    { kind: 'amended', reason: 'Left running', before: { end: NOW }, after: { end: at('08:00') } },
    { kind: 'added', reason: 'Last day', actorId: manager.id },
    { kind: 'submitted', reason: 'Final pay', minutes: 600 },
    { kind: 'amended', reason: 'Lunch', before: { breakMin: 0 }, after: { breakMin: 45 } },
    { kind: 'deleted', reason: 'Not work', after: null },
  ]);
});

test('the manager of a branch where somebody covered decides on those hours alone', async () => {
  const company = await foundCompany(server);
  const [dock, yard] = [await company.addBranch(), await company.addBranch({ name: 'Yard' })];
  const worker = await company.hire('worker', { branch: dock });
  const host = await company.hire('manager', { branch: yard });
  const atHome = await log(worker, '09:00', '12:00');
  await assert.rejects(host.get(`timesheets/people/${worker.id}`), { status: 404 });
  const covering = await log(worker, '13:00', '15:00', { branchId: yard.id });
  await submit(worker);

  assert.equal((await host.get(`timesheets/people/${worker.id}`)).displayName, worker.name);
  assert.partialDeepStrictEqual((await host.get('timesheets')).items, [{ minutes: 120, days: 1 }]);
  assert.equal((await company.owner.get(`timesheets?branchId=${dock.id}`)).items[0].minutes, 180);
  await assert.rejects(review(host, [atHome], 'approved'), { status: 404 });
  await assert.rejects(
    log(host, '16:00', '17:00', { memberId: worker.id, branchId: yard.id, reason: 'More' }),
    { status: 404 },
  );
  await review(host, [covering], 'approved');
  assert.deepEqual(
    (await historyOf(host, worker)).map(({ kind }) => kind),
    ['approved'],
  );
});

test('weeks to review come oldest first, a page at a time, and only to managers', async () => {
  const { worker, manager } = await aTeam();
  const mondays = ['2026-05-18', '2026-05-25', '2026-06-01'];
  for (const day of [...mondays, '2026-05-19', MONDAY]) await log(worker, '09:00', '10:00', { day });
  assert.deepEqual((await homeOf(worker)).weeksToSubmit, { count: 3, latest: '2026-06-01' });
  for (const weekStart of mondays) await submit(worker, { weekStart });

  const first = await manager.get('timesheets?limit=2');
  const second = await manager.get(`timesheets?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ weekStart, minutes, days }) => [weekStart, minutes, days]),
    [
      [mondays[0], 120, 2],
      [mondays[1], 60, 1],
      [mondays[2], 60, 1],
    ],
  );
  assert.equal(second.nextCursor, null);
  assert.deepEqual(
    (await manager.get('timesheets?status=draft')).items.map(({ weekStart }) => weekStart),
    [MONDAY],
  );
  await assert.rejects(worker.get('timesheets'), { code: 'forbidden' });
  assert.deepEqual(await historyOf(worker, manager), []);
});

test('erasing a person removes the words by and about them, and keeps the hours', async () => {
  const { worker, manager } = await aTeam();
  const entry = await log(worker, '09:00', '12:00', { note: 'Saw the doctor' });
  await review(manager, await submit(worker), 'rejected', { comment: 'I was there too' });
  await worker.patch(`time-entries/${entry.id}`, { breakMin: 10 });
  const erase = ({ member }) => eraseFrom(server, timePersonalData, member);
  const stored = async () => JSON.stringify(await exportOf(server, timePersonalData, worker.member));

  assert.match(await stored(), /doctor.*there too/);
  await erase(manager);
  assert.doesNotMatch(await stored(), /there too/);
  assert.match(await stored(), /doctor/);
  await erase(worker);
  assert.doesNotMatch(await stored(), /doctor/);
  assert.equal((await homeOf(worker)).minutes, 170);
});
