import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { attendancePersonalData } from '../../src/modules/attendance/personalData.ts';
import { listCheckedIn } from '../../src/modules/attendance/queries.ts';
import { checkIn, checkOut, north, staffedSite } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { eraseFrom, exportOf } from '../support/traces.ts';

const server = await serverForFile();
const at = (time, day = '08') => new Date(`2026-06-${day}T${time}Z`).toISOString();
const LOG = 'attendance?from=2026-06-08&to=2026-06-08';
const SUMMARY = 'attendance/summary?day=2026-06-08';
const idsIn = async (person, more = '') => (await person.get(LOG + more)).items.map(({ id }) => id);
const NINE = { branch: { shiftStart: '09:00' } };

beforeEach(() => server.setClock(at('09:30')));

test('a record and its event reach the person and their managers, and nobody else', async () => {
  const company = await staffedSite(server);
  const { worker, manager, owner, branch } = company;
  const depot = await company.addBranch({ name: 'Depot', ...north(5000) });
  const outsiders = [
    await company.hire('worker', { branch }),
    await company.hire('manager', { branch: depot }),
  ];
  const streams = await Promise.all([manager, ...outsiders].map((person) => listen(server, person)));
  const { id } = await checkIn(server, worker);
  await owner.patch('', { name: 'Renamed' });
  for (const stream of streams) await stream.next('org.changed').finally(stream.close);
  assert.deepEqual(
    streams.map(({ events }) => events.some(({ ids }) => ids.includes(id))),
    [true, false, false],
  );

  for (const person of [worker, manager, owner]) assert.deepEqual(await idsIn(person), [id]);
  for (const person of [...outsiders, (await foundCompany(server)).owner]) {
    assert.deepEqual(await idsIn(person, `&memberId=${worker.id}`), []);
    await assert.rejects(person.get(`attendance/${id}`), { code: 'not_found' });
  }
  await assert.rejects(outsiders[1].patch(`attendance/${id}`, { reason: 'Mine now' }), { code: 'not_found' });
  const missed = {
    memberId: worker.id,
    branchId: depot.id,
    inAt: at('01:00'),
    outAt: at('02:00'),
    reason: 'Covered',
  };
  await assert.rejects(outsiders[1].post('attendance', missed), { code: 'not_found' });
  assert.deepEqual(
    await listCheckedIn(server.db, company.id, server.now()).then((rows) => rows.map((row) => ({ ...row }))),
    [{ memberId: worker.id, branchId: branch.id }],
  );
});

test('the log pages newest first, filters, counts, and names who is missing', async () => {
  const company = await staffedSite(server, NINE);
  const { worker, manager, branch } = company;
  const [far, absent] = [
    await company.hire('worker', { branch }),
    await company.hire('worker', { branch, name: 'Ana' }),
  ];
  const early = await checkIn(server, worker, { at: at('08:00') });
  await checkOut(server, worker, early);
  const outside = await checkIn(server, far, { at: at('08:30'), ...north(600) });
  const late = await checkIn(server, manager);

  const first = await manager.get(`${LOG}&limit=2`);
  assert.deepEqual(
    first.items.map(({ id }) => id),
    [late.id, outside.id],
  );
  assert.deepEqual(await idsIn(manager, `&cursor=${first.nextCursor}`), [early.id]);
  assert.deepEqual(await idsIn(manager, '&only=late'), [late.id]);
  assert.deepEqual(await idsIn(manager, '&only=flagged'), [late.id, outside.id]);
  assert.deepEqual(await idsIn(manager, '&only=review'), [outside.id]);
  assert.deepEqual(await idsIn(manager, `&branchId=${worker.id}`), []);
  assert.deepEqual(await manager.get(`${SUMMARY}&branchId=${branch.id}`), {
    attended: 3,
    open: 2,
    late: 1,
    flagged: 2,
    absentCount: 1,
    absent: [
      {
        id: absent.id,
        displayName: 'Ana',
        branchId: branch.id,
        dueAt: '2026-06-08T09:00:00.000Z',
        timeZone: 'UTC',
      },
    ],
  });
  assert.equal((await manager.get('attendance/summary?day=2026-06-07')).absentCount, 0);
  await assert.rejects(worker.get(SUMMARY), { code: 'forbidden' });
  assert.equal((await worker.get('home')).attendance.team, undefined);
});

test('a correction needs a reason, judges lateness again, keeps the readings and is in the history', async () => {
  const { worker, manager } = await staffedSite(server, NINE);
  const record = await checkIn(server, worker, north(600));
  const path = `attendance/${record.id}`;
  await assert.rejects(
    manager.patch(path, { inAt: at('09:00'), reason: ' ' }),
    (error) => 'reason' in error.fields,
  );
  const corrected = await manager.patch(path, { inAt: at('09:00'), inLat: 0, reason: 'Was at the gate' });
  assert.deepEqual(corrected, {
    ...record,
    inAt: at('09:00'),
    flags: ['outside', 'edited'],
    editReason: 'Was at the gate',
    needsReview: false,
  });

  const { history, mayCorrect } = await worker.get(path);
  assert.equal(mayCorrect, false);
  assert.partialDeepStrictEqual(history, [
    {
      kind: 'corrected',
      memberId: manager.id,
      at: at('09:30'),
      reason: 'Was at the gate',
      before: { inAt: at('09:30') },
      after: { inAt: at('09:00') },
    },
  ]);
  server.setClock(at('17:00'));
  assert.equal((await checkOut(server, worker, record)).outAt, at('17:00'));
});

test('impossible times are refused at their field, and a check-in moved over midnight changes day', async () => {
  const { worker, manager } = await staffedSite(server);
  const path = `attendance/${(await checkIn(server, worker)).id}`;
  const refused = [
    [{ outAt: at('09:00') }, { outAt: 'The check-out must be after the check-in.' }],
    [{ outAt: at('17:00') }, { outAt: 'This time has not come yet.' }],
    [{ inAt: at('09:00', '07'), outAt: at('09:01') }, { outAt: 'A record lasts at most 24 hours.' }],
  ];
  for (const [times, fields] of refused)
    await assert.rejects(manager.patch(path, { ...times, reason: 'Typo' }), { fields });
  assert.equal(
    (await manager.patch(path, { inAt: at('23:00', '07'), reason: 'Night shift' })).day,
    '2026-06-07',
  );
});

test('only an Owner corrects or reviews their own attendance', async () => {
  const { owner, worker, manager } = await staffedSite(server);
  for (const person of [worker, manager]) {
    const { id } = await checkIn(server, person, north(600));
    await assert.rejects(person.patch(`attendance/${id}`, { reason: 'Mine' }), { code: 'forbidden' });
    await assert.rejects(person.post(`attendance/${id}/review`), { code: 'forbidden' });
    await assert.rejects(
      person.post('attendance', { memberId: person.id, inAt: at('01:00'), reason: 'Mine' }),
      { code: 'forbidden' },
    );
  }
  assert.equal((await manager.get('home')).attendance.team.toReview, 1);
  const { id } = await checkIn(server, owner);
  await owner.patch(`attendance/${id}`, { inAt: at('09:00'), reason: 'Mine' });
  assert.equal((await owner.get(`attendance/${id}`)).history[0].memberId, owner.id);
});

test('a missed morning makes the afternoon not late, and voiding it undoes that', async () => {
  const { worker, manager, branch } = await staffedSite(server, NINE);
  server.setClock(at('13:00'));
  const afternoon = await checkIn(server, worker);
  const flagsNow = async () => (await worker.get(`attendance/${afternoon.id}`)).flags;
  const missed = {
    memberId: worker.id,
    branchId: branch.id,
    inAt: at('09:00'),
    outAt: at('12:00'),
    reason: 'Flat battery',
  };
  const morning = await manager.post('attendance', missed);
  assert.deepEqual([morning.flags, morning.inLat, await flagsNow()], [['edited'], null, []]);
  await assert.rejects(manager.post('attendance', missed), { code: 'overlap' });
  await assert.rejects(manager.post('attendance', { ...missed, outAt: null }), {
    code: 'already_checked_in',
  });
  await assert.rejects(manager.post('attendance', { ...missed, branchId: worker.id }), { code: 'invalid' });

  await manager.patch(`attendance/${morning.id}`, { voided: true, reason: 'Wrong person' });
  assert.deepEqual([await idsIn(manager), await flagsNow()], [[afternoon.id], ['late']]);
  assert.deepEqual(await idsIn(manager, '&voided=include'), [afternoon.id, morning.id]);
  await manager.patch(`attendance/${morning.id}`, { voided: false, reason: 'Right after all' });
  assert.deepEqual(
    (await worker.get(`attendance/${morning.id}`)).history.map(({ kind }) => kind),
    ['added', 'voided', 'restored'],
  );
});

test('voiding an open record lets the person check in again', async () => {
  const { worker, manager } = await staffedSite(server);
  await manager.patch(`attendance/${(await checkIn(server, worker)).id}`, {
    voided: true,
    reason: 'By accident',
  });
  assert.partialDeepStrictEqual(await manager.get(SUMMARY), { attended: 0, open: 0, absentCount: 1 });
  assert.equal((await checkIn(server, worker)).status, 'open');
});

test('a reviewed record keeps its flags, and comes back only for something new', async () => {
  const { worker, manager } = await staffedSite(server);
  const record = await checkIn(server, worker, north(600));
  assert.deepEqual(await manager.post(`attendance/${record.id}/review`), { ...record, needsReview: false });
  assert.equal((await manager.get('home')).attendance.team.toReview, 0);
  await checkOut(server, worker, record, { mocked: true });
  assert.equal((await manager.get('home')).attendance.team.toReview, 1);
});

test('erasing a person takes their coordinates and the reasons by or about them, and leaves the times', async () => {
  const { worker, manager, owner } = await staffedSite(server);
  const [theirs, others] = [await checkIn(server, manager), await checkIn(server, worker)];
  await owner.patch(`attendance/${theirs.id}`, { voided: true, reason: 'Private matter' });
  await checkOut(server, manager, theirs);
  await manager.patch(`attendance/${others.id}`, { inAt: at('09:00'), reason: 'Private remark' });
  const exported = await exportOf(server, attendancePersonalData, manager.member);
  assert.deepEqual([exported.attendance.length, exported.attendanceHistory.length], [1, 2]);

  await eraseFrom(server, attendancePersonalData, manager.member);
  const [erased, kept] = [
    await owner.get(`attendance/${theirs.id}`),
    await owner.get(`attendance/${others.id}`),
  ];
  assert.doesNotMatch(JSON.stringify(erased), /Private|51\.5/);
  assert.doesNotMatch(JSON.stringify(kept), /Private/);
  assert.deepEqual([erased.inAt, kept.inLat], [theirs.inAt, others.inLat]);
});
