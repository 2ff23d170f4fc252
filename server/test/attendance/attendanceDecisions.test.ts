import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { REVIEW_RANGE, sightOf } from '@gig/core/attendance/review';
import { sql } from 'kysely';
import backToReview from '../../src/migrations/012-back-to-review.ts';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const at = (time, day = '08') => new Date(`2026-06-${day}T${time}Z`).toISOString();
const pathOf = ({ id }) => `attendance/${id}`;
const change = (manager, record, fields) => manager.patch(pathOf(record), { reason: 'Checked', ...fields });
const CHANGED = { code: 'version_conflict' };

async function look(manager, record) {
  const detail = await manager.get(pathOf(record));
  return sightOf(detail, detail.history.length);
}

async function toReview(manager) {
  const { items } = await manager.get(`attendance?${new URLSearchParams(REVIEW_RANGE)}&only=review`);
  assert.equal((await manager.get('home')).attendance.team.toReview, items.length);
  return items.map(({ id }) => id);
}

beforeEach(() => server.setClock(at('08:00')));

test('a record with no check-out stays to review until it has one or is accepted', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(at('08:00', '09'));
  for (const fields of [{}, { inAt: at('07:30') }]) {
    await change(manager, record, fields);
    assert.deepEqual(await toReview(manager), [record.id]);
  }
  await change(manager, record, { outAt: at('17:00') });
  assert.deepEqual(await toReview(manager), []);
});

test('the upgrade puts back a record that left review with no check-out, unless it was accepted', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const [lost, accepted] = [await checkIn(server, worker), await checkIn(server, manager)];
  server.setClock(at('08:00', '09'));
  await owner.post(`${pathOf(accepted)}/review`);
  await change(owner, lost);
  await server.services.store.write({ orgId: lost.orgId }, async ({ db }) => {
    await db.updateTable('attendance').set({ needsReview: 0 }).where('id', '=', lost.id).execute();
    await sql.raw(backToReview).execute(db);
  });
  assert.deepEqual(await toReview(owner), [lost.id]);
});

test('a doubtful record is still to review after two months', async () => {
  const { worker, manager } = await staffedSite(server);
  const { id } = await checkIn(server, worker, { at: '2026-04-01T08:00:00Z', ...north(600) });
  assert.deepEqual(await toReview(manager), [id]);
});

test('a correction saved after a new flag arrived is stored, and leaves the record to review', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker, north(600));
  const seen = await look(manager, record);
  server.setClock(at('17:00'));
  await checkOut(server, worker, record, { mocked: true });
  const corrected = await change(manager, record, { inAt: at('07:30'), seen });
  assert.partialDeepStrictEqual(corrected, { inAt: at('07:30'), outAt: at('17:00'), needsReview: true });
  await change(manager, record, { inAt: at('07:45'), seen: await look(manager, record) });
  assert.deepEqual(await toReview(manager), []);
});

test('a record that is to review for a check-out that was not applied stays so after the next one', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(at('10:00'));
  await change(manager, record, { inAt: at('09:00') });
  await checkOut(server, worker, record, { at: at('08:30') });
  await checkOut(server, worker, record);
  assert.deepEqual(await toReview(manager), [record.id]);
});

test('accepting and voiding are refused once a punch has arrived that the manager did not see', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker, north(600));
  // The second check-out is only kept in the history, and changes no time and no flag.
  for (const time of ['17:00', '18:00']) {
    const seen = await look(manager, record);
    server.setClock(at(time));
    await checkOut(server, worker, record, north(900));
    await assert.rejects(manager.post(`${pathOf(record)}/review`, { seen }), CHANGED);
    await assert.rejects(change(manager, record, { voided: true, seen }), CHANGED);
  }
  await manager.post(`${pathOf(record)}/review`, { seen: await look(manager, record) });
  assert.deepEqual(await toReview(manager), []);
});

test('two managers keep each other’s changes, and are shown the other’s value for the same field', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const record = await checkIn(server, worker);
  server.setClock(at('18:00'));
  const seen = await look(manager, record);
  await change(owner, record, { outAt: at('17:00'), seen });
  await assert.rejects(change(manager, record, { outAt: at('16:00'), seen }), {
    ...CHANGED,
    theirs: { outAt: at('17:00') },
  });
  const both = await change(manager, record, { inAt: at('07:30'), seen });
  assert.deepEqual([both.inAt, both.outAt], [at('07:30'), at('17:00')]);

  const beforeVoid = await look(manager, record);
  await change(owner, record, { voided: true });
  await assert.rejects(change(manager, record, { inAt: at('07:00'), seen: beforeVoid }), CHANGED);
});

test('a running shift that is voided and restored runs on, and a doubtful one is to review again', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker, north(600));
  await change(manager, record, { voided: true });
  const restored = await change(manager, record, { voided: false });
  assert.deepEqual(
    [restored.status, restored.flags, restored.needsReview],
    ['open', ['outside', 'edited'], true],
  );
  server.setClock(at('17:00'));
  assert.equal((await checkOut(server, worker, record)).outAt, at('17:00'));
});

test('a restored shift does not run on if the person has checked in again, checked out or left', async () => {
  for (const meanwhile of [
    ({ worker }) => checkIn(server, worker),
    ({ worker }, record) => checkOut(server, worker, record),
    ({ worker, owner }) => owner.patch(`members/${worker.id}`, { status: 'deactivated' }),
  ]) {
    server.setClock(at('08:00'));
    const company = await staffedSite(server);
    const record = await checkIn(server, company.worker);
    await change(company.owner, record, { voided: true });
    server.setClock(at('09:00'));
    await meanwhile(company, record);
    const { status, flags, needsReview } = await change(company.owner, record, { voided: false });
    assert.deepEqual([status, flags, needsReview], ['closed', ['no_checkout', 'edited'], true]);
  }
});

test('a rough reading is booked to one’s own branch, and a correction moves it and judges it again', async () => {
  const company = await staffedSite(server, { branch: { shiftStart: '09:00' } });
  const { worker, manager, branch } = company;
  const depot = await company.addBranch({ name: 'Depot', shiftStart: '07:00', ...north(3000) });
  const record = await checkIn(server, worker, { ...north(2500), accuracyM: 1600 });
  assert.deepEqual([record.branchId, record.flags], [branch.id, ['outside', 'low_accuracy']]);

  const moved = await change(manager, record, { branchId: depot.id });
  assert.partialDeepStrictEqual(moved, {
    branchName: 'Depot',
    inDistanceM: 500,
    inLat: record.inLat,
    shiftStart: '07:00',
  });
  assert.deepEqual([moved.flags, moved.needsReview], [['low_accuracy', 'late', 'edited'], false]);
  const { history, ...stored } = await worker.get(pathOf(record));
  assert.partialDeepStrictEqual(stored, moved);
  assert.partialDeepStrictEqual(history, [
    { before: { branchName: 'Dockside' }, after: { branchName: 'Depot' } },
  ]);

  const foreign = await (await foundCompany(server)).addBranch();
  await assert.rejects(change(manager, record, { branchId: foreign.id }), { code: 'invalid' });
});

test('a person is told of each change to their record, and not of its being accepted', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const times = { inAt: at('01:00'), outAt: at('05:00') };
  const record = await manager.post('attendance', { memberId: worker.id, ...times, reason: 'Flat battery' });
  for (const [minute, fields] of [{ outAt: at('06:00') }, { voided: true }, { voided: false }].entries()) {
    server.setClock(at(`08:0${minute + 1}`));
    await change(manager, record, fields);
  }
  await manager.post(`${pathOf(await checkIn(server, worker, north(600)))}/review`);
  const { items } = await worker.get('notices');
  assert.deepEqual(
    items.map(({ kind, subjectId, actorName, attendance }) => [kind, subjectId, actorName, attendance]),
    ['restored', 'voided', 'corrected', 'added'].map((kind) => [
      `attendance.${kind}`,
      record.id,
      manager.name,
      { day: '2026-06-08' },
    ]),
  );
  await owner.patch('', { modules: { attendance: false } });
  assert.deepEqual((await worker.get('notices')).items, []);
});
