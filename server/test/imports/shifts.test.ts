import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { plannedMinutes } from '@gig/core/calendar/shifts';
import { checkIn } from '../support/attendance.ts';
import { foundCompany } from '../support/company.ts';
import { counts, previewOf, upload } from '../support/imports.ts';
import { record, reread } from '../support/leave.ts';
import {
  CODED_ROTA,
  foundRotaFirm,
  plannedFor,
  ROTA,
  ROTA_SHIFTS,
  sheet,
  understood,
} from '../support/rotas.ts';
import { givePattern, NOW, plan, scheduleNotices, shiftsOf } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(NOW));

const bring = (person, file, choices) => upload(person, 'shifts', file, choices);
const grid = (...rows) => sheet('Name,2027-03-01,2027-03-02,2027-03-03,2027-03-04', ...rows);
const notesOn = async (person, file) =>
  (await previewOf(person, 'shifts', file)).notes.map(({ reason }) => reason.code);
const toldTo = async (person) =>
  (await scheduleNotices(person)).map(
    ({ kind, schedule }) => `${kind} ${schedule.fromDate} ${schedule.toDate}`,
  );

test('a rota of 8 shifts is published with one notice each, its night ends the next day, and a second import changes nothing', async () => {
  const { manager, branch, tom } = await foundRotaFirm(server);
  assert.deepEqual(await bring(manager, ROTA, { dryRun: true }), counts(8));
  assert.deepEqual(await shiftsOf(manager), []);
  assert.deepEqual(await bring(manager, ROTA), counts(8));
  assert.deepEqual(await plannedFor(manager), ROTA_SHIFTS);
  const [night] = await shiftsOf(tom);
  assert.deepEqual(
    [night.start, night.end, night.branchId],
    ['2027-03-01T18:00:00.000Z', '2027-03-02T06:00:00.000Z', branch.id],
  );

  const before = await shiftsOf(manager);
  assert.deepEqual(await bring(manager, ROTA), counts(0, 0, 8));
  assert.deepEqual(await shiftsOf(manager), before);
  assert.deepEqual(await toldTo(tom), ['schedule.published 2027-03-01 2027-03-03']);
});

test('a changed rota moves, adds and removes shifts, and tells only those whom it changes', async () => {
  const { manager, ines, tom, zoe } = await foundRotaFirm(server);
  await bring(manager, ROTA);
  const [first] = await shiftsOf(ines);
  await manager.patch(`shifts/${first.id}`, { breakMin: 30 });
  const changed = grid('Ines Duarte,19-23,,6-18,', 'Tom Reyes,18-6,18-6,18-6,');
  const { rows } = await previewOf(manager, 'shifts', changed);
  assert.deepEqual(
    rows.slice(0, 3).map(({ outcome, values }) => [outcome, values.times, values.was]),
    [
      ['updated', '19:00-23:00', '06:00-18:00'],
      ['removed', '06:00-18:00', ''],
      ['created', '06:00-18:00', ''],
    ],
  );
  assert.deepEqual(await notesOn(manager, changed), ['shifts.removes']);
  assert.deepEqual(await bring(manager, changed), counts(1, 2, 3));
  assert.deepEqual(await plannedFor(manager), [
    'Ines 1 19:00-23:00',
    'Ines 3 06:00-18:00',
    ...ROTA_SHIFTS.slice(2),
  ]);
  assert.partialDeepStrictEqual((await shiftsOf(ines))[0], { id: first.id, breakMin: 30 });
  assert.deepEqual((await toldTo(ines)).slice(2).sort(), [
    'schedule.added 2027-03-03 2027-03-03',
    'schedule.changed 2027-03-01 2027-03-01',
    'schedule.removed 2027-03-02 2027-03-02',
  ]);
  assert.deepEqual([(await toldTo(tom)).length, (await toldTo(zoe)).length], [1, 1]);
});

test('a list changes only the dates that it names', async () => {
  const { manager } = await foundRotaFirm(server);
  await bring(manager, ROTA);
  const list = sheet('Name,Date,Shift', 'Tom Reyes,2027-03-01,off', 'Tom Reyes,2027-03-03,20-4');
  assert.deepEqual(await bring(manager, list), counts(0, 2));
  assert.deepEqual((await plannedFor(manager)).slice(2, 4), ['Tom 2 18:00-06:00', 'Tom 3 20:00-04:00']);
});

test('codes are asked about once and remembered, and an answer can be put right', async () => {
  const { owner, manager } = await foundRotaFirm(server);
  await assert.rejects(bring(manager, CODED_ROTA), { code: 'invalid', message: /“E”.*“L”/s });
  assert.deepEqual(await understood(manager, CODED_ROTA), ['? code:E', '? code:L']);
  const answers = { 'code:E': '6am-2pm', 'code:L': '14-22' };
  await bring(manager, CODED_ROTA, { answers, dryRun: true });
  assert.deepEqual(await understood(manager, CODED_ROTA, { answers: { 'code:E': '9-5' } }), [
    'B3 shifts.notTimes',
    '? code:L',
  ]);
  assert.deepEqual(await bring(manager, CODED_ROTA, { answers }), counts(4));

  assert.deepEqual(await understood(owner, grid('Zoë O’Hara,e,l,,')), [
    'Zoë 1 06:00-14:00',
    'Zoë 2 14:00-22:00',
  ]);
  assert.deepEqual(await bring(owner, CODED_ROTA, { answers: { 'code:L': 'off' } }), counts(0, 2, 2));
  assert.deepEqual(await bring(owner, CODED_ROTA), counts(0, 0, 2));
  const other = await foundRotaFirm(server);
  assert.deepEqual(await understood(other.owner, CODED_ROTA), ['? code:E', '? code:L']);
});

test('each branch keeps its own meaning of a code, and its named shifts need no question', async () => {
  const { owner, branch, mill, tom } = await foundRotaFirm(server);
  await bring(owner, grid('Ines Duarte,D,,,'), { answers: { 'code:D': '6-18' } });
  await bring(owner, grid('Ines Duarte,,D,,'), { answers: { 'code:D': '8-20' }, branchIds: [mill.id] });
  const both = sheet('Name,Site,2027-03-09', 'Ines Duarte,Dockside,D', 'Tom Reyes,Old Mill,D');
  assert.deepEqual(await understood(owner, both), ['Ines 9 06:00-18:00', 'Tom 9 08:00-20:00']);

  const night = await owner.post('shift-templates', {
    branchId: branch.id,
    name: 'Night',
    start: '19:00',
    end: '07:00',
    breakMin: 60,
  });
  const { questions } = await previewOf(owner, 'shifts', grid('Tom Reyes,N,,,'));
  assert.deepEqual(
    questions[0].options.map(({ value }) => value),
    ['19:00-07:00', 'off'],
  );
  await bring(owner, grid('Tom Reyes,night,,,'));
  assert.partialDeepStrictEqual(await shiftsOf(tom), [{ templateId: night.id, breakMin: 60 }]);
});

test('times are those of the branch’s zone, so a London night from 27 March 2027 is 11 hours', async () => {
  const { owner, ines, tom } = await foundRotaFirm(server, {
    timeZone: 'Europe/London',
    mill: { timeZone: 'America/Chicago' },
  });
  await bring(owner, sheet('Name,Branch,2027-03-27', 'Ines Duarte,,19-7', 'Tom Reyes,Old Mill,8-16'));
  assert.equal(plannedMinutes((await shiftsOf(ines))[0]), 11 * 60);
  assert.equal((await shiftsOf(tom))[0].start, '2027-03-27T13:00:00.000Z');
  assert.deepEqual(await bring(owner, sheet('Name,2027-03-27', 'Tom Reyes,8-16')), counts(0, 0, 1));
});

test('one overlap refuses the whole file, also with a shift outside its dates', async () => {
  const { manager, tom } = await foundRotaFirm(server);
  await plan(manager, tom, '2027-03-05', '05:00', '13:00');
  const file = grid('Ines Duarte,6-18,,,', 'Tom Reyes,18-6,5-13,,18-6');
  assert.deepEqual(await understood(manager, file), ['C3 schedule.overlap', 'E3 schedule.overlap']);
  await assert.rejects(bring(manager, file), { code: 'invalid', message: /^Row 3, column C/ });
  assert.deepEqual(await plannedFor(manager), ['Tom 5 05:00-13:00']);
});

test('a pattern’s shifts are recognised, changed one at a time, and left alone by empty cells', async () => {
  const { manager, tom } = await foundRotaFirm(server);
  await givePattern(manager, tom);
  const file = grid('Tom Reyes,7-19,8-20,OFF,');
  assert.deepEqual(await bring(manager, file), counts(0, 2, 1));
  assert.deepEqual(await plannedFor(manager, 'from=2027-03-01&to=2027-03-09'), [
    'Tom 1 07:00-19:00',
    'Tom 2 08:00-20:00',
    'Tom 4 07:00-19:00',
    'Tom 9 07:00-19:00',
  ]);
  assert.deepEqual(await bring(manager, file), counts(0, 0, 2));
});

test('drafts are told to nobody, and the same file then publishes them', async () => {
  const { manager, tom } = await foundRotaFirm(server);
  assert.deepEqual(await bring(manager, ROTA, { asDrafts: true }), counts(8));
  assert.deepEqual([await shiftsOf(tom), await toldTo(tom)], [[], []]);
  assert.deepEqual(await bring(manager, ROTA), counts(0, 8));
  assert.deepEqual(await bring(manager, ROTA, { asDrafts: true }), counts(0, 0, 8));
  assert.deepEqual([(await shiftsOf(tom)).length, (await toldTo(tom)).length], [3, 1]);
});

test('leave is recounted by the new shifts, and keeps those that it replaces', async () => {
  const { manager, tom } = await foundRotaFirm(server);
  const leave = await record(manager, tom, '2027-03-01', '2027-03-05');
  assert.deepEqual(await notesOn(manager, ROTA), Array(3).fill('shifts.onLeave'));
  await bring(manager, ROTA);
  assert.deepEqual([leave.days, (await reread(manager, leave)).days], [5, 3]);
  const marked = grid('Tom Reyes,AL,AL,AL,AL');
  assert.deepEqual(await notesOn(manager, marked), [
    'shifts.booksNoLeave',
    ...Array(3).fill('shifts.staysOnLeave'),
  ]);
  assert.deepEqual(await bring(manager, marked), counts(0, 0, 3));
});

test('a check-in is judged by a shift that comes later, which then stays, and the past can be left out', async () => {
  const { manager, ines } = await foundRotaFirm(server);
  server.setClock('2027-03-02T06:40:00Z');
  const { id } = await checkIn(server, ines);
  assert.equal((await understood(manager, ROTA, { answers: { past: 'leaveOut' } })).length, 6);
  await bring(manager, ROTA);
  const [, shift] = await shiftsOf(ines);
  assert.partialDeepStrictEqual(await ines.get(`attendance/${id}`), {
    shiftId: shift.id,
    dueAt: shift.start,
  });
  const file = grid('Ines Duarte,6-18,7-19,,', 'Mina Patel,6-18,,6-18,');
  assert.deepEqual(await notesOn(manager, file), ['shifts.staysWorked', 'shifts.ownBegun']);
  assert.deepEqual(await bring(manager, file), counts(1, 0, 2));
});

test('a manager plans only their own people and branches, and one branch’s rota leaves another’s shifts alone', async () => {
  const { owner, manager, mill, tom, hire } = await foundRotaFirm(server);
  await hire('worker', { branch: mill, name: 'Max Groß' });
  const { questions } = await previewOf(manager, 'shifts', grid('Max Groß,6-18,,,', 'Olivia Hart,6-18,,,'));
  assert.deepEqual(
    questions.map(({ reason }) => reason.code),
    ['shifts.askPerson', 'shifts.askPerson'],
  );
  assert.ok(questions.every(({ options }) => !/Max|Olivia/.test(JSON.stringify(options))));
  assert.deepEqual(await understood(manager, sheet('Name,Site,2027-03-01', 'Tom Reyes,Old Mill,6-18')), [
    'B2 schedule.notYourBranch',
  ]);

  await plan(owner, tom, '2027-03-02', '07:00', '19:00', { branchId: mill.id });
  assert.deepEqual(await understood(manager, grid('Tom Reyes,,6-18,,')), ['C2 schedule.overlap']);
  for (const person of [manager, owner])
    assert.deepEqual(await bring(person, grid('Tom Reyes,,OFF,,')), counts(0));
  assert.deepEqual(await notesOn(owner, sheet('Name,Site,2027-03-02', 'Tom Reyes,Dockside,6-18')), [
    'shifts.changesBranch',
  ]);
});

test('two people of one name get a question, unless a payroll number tells them apart', async () => {
  const { owner, branch, tom, hire } = await foundRotaFirm(server);
  const other = await hire('worker', { branch, name: 'Tom Reyes' });
  const file = grid('Tom Reyes,6-18,,,', 'Tom Reyes,,18-6,,');
  const { questions } = await previewOf(owner, 'shifts', file);
  await bring(owner, file, { answers: { [questions[0].id]: other.id, [questions[1].id]: tom.id } });
  assert.deepEqual(
    [(await shiftsOf(other))[0].day, (await shiftsOf(tom))[0].day],
    ['2027-03-01', '2027-03-02'],
  );
  await owner.patch(`members/${tom.id}`, { payrollNumber: '7' });
  assert.deepEqual(
    await bring(owner, sheet('Name,Staff no,2027-03-02', 'Tom Reyes,007,18-6')),
    counts(0, 0, 1),
  );
});

test('a firm with no branch imports open shifts and those of people who have not joined, and doubles none', async () => {
  const { owner } = await foundCompany(server);
  await owner.post('members', { displayName: 'Tom Reyes' });
  const file = grid('Tom Reyes,6-18,,,', 'Vacant,6-18,,,', 'Vacant,6-18,,,');
  assert.deepEqual([await bring(owner, file), await bring(owner, file)], [counts(3), counts(0, 0, 3)]);
  const nine = Array.from({ length: 9 }, (_, index) => `${10 + index}:00-${10 + index}:30`);
  assert.deepEqual(await understood(owner, grid(`Tom Reyes,,"${nine.join(', ')}",,`)), [
    'C2 schedule.dayFull',
  ]);
});
