import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const at = (time, day = '08') => new Date(`2026-06-${day}T${time}Z`).toISOString();
const ask = (person, fields) => person.post('attendance-requests', { reason: 'Flat battery', ...fields });
const decide = (person, { id }, status, more) =>
  person.patch(`attendance-requests/${id}`, { status, ...more });
const records = async (person) => (await person.get('attendance?from=2026-06-01&to=2026-06-30')).items;
const kinds = async (person) => (await person.get('notices')).items.map(({ kind }) => kind);
const MISSED = { inAt: at('09:00', '05'), outAt: at('17:00', '05') };

async function workedDay(worker, place) {
  const record = await checkIn(server, worker, place);
  server.setClock(at('17:00'));
  return checkOut(server, worker, record, place);
}

beforeEach(() => server.setClock(at('09:00')));

test('an approved missed shift is an ordinary added record, at the home branch, and is told once', async () => {
  const { worker, manager, branch } = await staffedSite(server);
  const request = await ask(worker, MISSED);
  assert.deepEqual([request.status, request.day, await records(worker)], ['pending', '2026-06-05', []]);
  assert.deepEqual(
    [(await manager.get('home')).corrections, await kinds(manager)],
    [{ toDecide: 1 }, ['correction.requested']],
  );

  const { recordId, reviewerName } = await decide(manager, request, 'approved');
  const record = await worker.get(`attendance/${recordId}`);
  assert.partialDeepStrictEqual(record, { ...MISSED, branchId: branch.id, flags: ['edited'] });
  assert.partialDeepStrictEqual(record.history, [
    { kind: 'added', reason: 'Flat battery', memberId: manager.id },
  ]);
  assert.deepEqual([reviewerName, await kinds(worker)], [manager.name, ['attendance.added']]);
  assert.deepEqual((await manager.get('home')).corrections, { toDecide: 0 });
});

test('of two decisions at once the first wins, and makes one record', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const request = await ask(worker, MISSED);
  const outcomes = await Promise.allSettled(
    [manager, owner].map((each) => decide(each, request, 'approved')),
  );
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['bad_transition', undefined]);
  assert.equal((await records(worker)).length, 1);
  await assert.rejects(decide(worker, request, 'cancelled'), { code: 'bad_transition' });
});

test('a second request about a record replaces the first, and loses neither time', async () => {
  const { worker, manager } = await staffedSite(server);
  const { id: recordId } = await workedDay(worker);
  const first = await ask(worker, { recordId, inAt: at('08:00') });
  const second = await ask(worker, { recordId, outAt: at('16:00') });
  await assert.rejects(decide(manager, first, 'approved'), { code: 'bad_transition' });
  await decide(manager, second, 'approved');
  assert.partialDeepStrictEqual(await records(worker), [{ inAt: at('08:00'), outAt: at('16:00') }]);
});

test('a check-out that syncs after the request stays, unless that time was asked for and the manager has not seen it', async () => {
  const { worker, manager } = await staffedSite(server);
  const open = await checkIn(server, worker);
  server.setClock(at('17:00'));
  const request = await ask(worker, { recordId: open.id, inAt: open.inAt, outAt: at('15:00') });
  assert.equal(request.inAt, null);
  await checkOut(server, worker, open);
  await assert.rejects(decide(manager, request, 'approved', { seen: { outAt: null } }), {
    code: 'version_conflict',
  });
  assert.partialDeepStrictEqual(await manager.get(`attendance-requests/${request.id}`), {
    status: 'pending',
    record: { outAt: at('17:00') },
  });
});

test('a rejection changes no record, and tells the person why', async () => {
  const { worker, manager } = await staffedSite(server);
  const request = await ask(worker, MISSED);
  await decide(manager, request, 'rejected', { comment: 'The site was shut' });
  assert.deepEqual([await records(worker), await kinds(worker)], [[], ['correction.rejected']]);
  assert.equal((await worker.get(`attendance-requests/${request.id}`)).comment, 'The site was shut');
});

test('times that cannot be are refused at their field', async () => {
  const { worker } = await staffedSite(server);
  const record = await workedDay(worker);
  const faults = [
    [{ inAt: MISSED.inAt }, 'outAt'],
    [{ outAt: MISSED.outAt }, 'inAt'],
    [{ inAt: MISSED.outAt, outAt: MISSED.inAt }, 'outAt'],
    [{ inAt: at('18:00'), outAt: at('20:00') }, 'inAt'],
    [{ inAt: at('07:00'), outAt: at('10:00') }, 'inAt'],
    [{ recordId: record.id, inAt: record.inAt }, 'inAt'],
    [{ ...MISSED, reason: ' ' }, 'reason'],
  ];
  for (const [fields, field] of faults)
    await assert.rejects(ask(worker, fields), (error) => field in error.fields, JSON.stringify(fields));
});

test('nobody but an Owner decides their own, and only its author cancels one', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const [workers, managers] = [await ask(worker, MISSED), await ask(manager, MISSED)];
  await assert.rejects(decide(worker, workers, 'approved'), { code: 'forbidden' });
  await assert.rejects(decide(manager, managers, 'approved'), { code: 'forbidden' });
  await assert.rejects(decide(manager, workers, 'cancelled'), { code: 'forbidden' });
  assert.equal((await decide(worker, workers, 'cancelled')).status, 'cancelled');
  assert.equal((await decide(owner, managers, 'approved')).status, 'approved');
});

test('a visited branch’s manager decides on a record made there, and sees no missed shift that merely names it', async () => {
  const { worker, addBranch, hire } = await staffedSite(server);
  const other = await addBranch({ name: 'Old yard', ...north(9000) });
  const host = await hire('manager', { branch: other });
  const record = await workedDay(worker, north(9000));
  const request = await ask(worker, { recordId: record.id, outAt: at('16:00') });
  await ask(worker, { ...MISSED, branchId: other.id });
  assert.deepEqual(
    (await host.get('attendance-requests')).items.map(({ id }) => id),
    [request.id],
  );
  assert.equal((await decide(host, request, 'approved')).status, 'approved');
});

test('a request can still be approved after its person has left and its branch is deleted', async () => {
  const { worker, owner, addBranch } = await staffedSite(server);
  const other = await addBranch({ name: 'Old yard', ...north(9000) });
  const request = await ask(worker, { ...MISSED, branchId: other.id });
  await owner.delete(`branches/${other.id}`);
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await decide(owner, request, 'approved');
  assert.partialDeepStrictEqual(await records(owner), [{ ...MISSED, memberId: worker.id }]);
});

test('a void record’s request cannot be approved', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await workedDay(worker);
  const request = await ask(worker, { recordId: record.id, outAt: at('16:00') });
  await manager.patch(`attendance/${record.id}`, { voided: true, reason: 'Not theirs' });
  await assert.rejects(decide(manager, request, 'approved'), { code: 'bad_transition' });
});
