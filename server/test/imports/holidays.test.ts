import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { foundCompany } from '../support/company.ts';
import { counts, previewOf, problemsIn, upload } from '../support/imports.ts';
import { record, reread } from '../support/leave.ts';
import { foundRotaFirm, sheet } from '../support/rotas.ts';
import { atField, NOW } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
beforeEach(() => server.setClock(NOW));

const bring = (person, file, choices) => upload(person, 'holidays', file, choices);
const event = (name, ...lines) => ['BEGIN:VEVENT', `UID:${name}`, `SUMMARY:${name}`, ...lines, 'END:VEVENT'];
const calendar = (...events) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events.flat(), 'END:VCALENDAR', ''].join('\r\n');
const heldBy = async (owner) => (await owner.get('work-calendar')).holidays;
const listOf = async (owner) => (await heldBy(owner)).map(({ date, name }) => `${date} ${name}`);
const datesIn = async (owner, file, choices) =>
  (await previewOf(owner, 'holidays', file, choices)).rows.map(({ values }) => values.date);

test('a calendar’s end dates are the day after, a yearly rule runs to next year, and a second import changes nothing', async () => {
  const { owner } = await foundCompany(server);
  const file = calendar(
    event('May Day', 'DTSTART;VALUE=DATE:19990501', 'RRULE:FREQ=YEARLY'),
    event('Ascension', 'DTEND;VALUE=DATE:20270507', 'DTSTART;VALUE=DATE:20270506'),
    event('Whit Monday', 'DTSTART;VALUE=DATE:20270517'),
    event('Fair\\, both days', 'DTSTART;VALUE=DATE:20270830', 'DTEND;VALUE=DATE:20270901'),
  );
  assert.deepEqual(await bring(owner, file), counts(6));
  assert.deepEqual(await listOf(owner), [
    '2027-05-01 May Day',
    '2027-05-06 Ascension',
    '2027-05-17 Whit Monday',
    '2027-08-30 Fair, both days',
    '2027-08-31 Fair, both days',
    '2028-05-01 May Day',
  ]);
  for (const again of [
    file,
    file.replaceAll('\r\n', '  \n'),
    file.replace('Whit Monday\r\nDT', 'Whit \r\n Monday\r\nDT'),
  ])
    assert.deepEqual(await bring(owner, again), counts(0, 0, 6));
});

test('a calendar’s rules, exceptions, zones, cancellations and observances are followed', async () => {
  const { owner } = await foundCompany(server, { timeZone: 'Europe/Berlin' });
  const file = calendar(
    event(
      'Last Monday',
      'DTSTART;VALUE=DATE:20250526',
      'RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO',
      'EXDATE;VALUE=DATE:20280529',
    ),
    event('Outing', 'DTSTART;VALUE=DATE:20270601', 'RRULE:FREQ=YEARLY;COUNT=2'),
    event('Outing', 'RECURRENCE-ID;VALUE=DATE:20280601', 'DTSTART;VALUE=DATE:20280602'),
    event('In UTC', 'DTSTART:20270701T220000Z', 'DTEND:20270702T220000Z'),
    event('In a zone', 'DTSTART;TZID=Asia/Tokyo:20270705T000000', 'DURATION:P1D'),
    event('Dropped', 'DTSTART;VALUE=DATE:20270708', 'STATUS:CANCELLED'),
    event('Mothers', 'DTSTART;VALUE=DATE:20270509', 'DESCRIPTION:Observance\\nTo hide observances'),
    event('Meeting', 'DTSTART:20270712T090000', 'DTEND:20270712T100000'),
  );
  await assert.rejects(bring(owner, file), { code: 'invalid', message: /“Meeting”/ });
  assert.deepEqual(await datesIn(owner, file, { answers: { partDays: 'leaveOut' } }), [
    '2027-05-31',
    '2027-06-01',
    '2028-06-02',
    '2027-07-02',
    '2027-07-05',
  ]);
});

test('a calendar that is damaged, or that repeats without bound, is refused with its line', async () => {
  const { owner } = await foundCompany(server);
  const file = calendar(
    event('Fridays', 'DTSTART;VALUE=DATE:20270305', 'RRULE:FREQ=WEEKLY'),
    event('No such date', 'DTSTART;VALUE=DATE:20270230'),
    event('No date'),
    event('A year', 'DTSTART;VALUE=DATE:20270101', 'DTEND;VALUE=DATE:20280101'),
    event('Never', 'DTSTART;VALUE=DATE:20270101', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'),
  );
  assert.deepEqual(problemsIn(await previewOf(owner, 'holidays', file)).slice(0, 4), [
    [3, null, 'holidays.notYearly'],
    [9, null, 'holidays.brokenEvent'],
    [14, null, 'holidays.brokenEvent'],
    [18, null, 'holidays.tooLong'],
  ]);
  await assert.rejects(bring(owner, file.slice(0, 120)), atField('file'));
  await assert.rejects(bring(owner, calendar()), atField('file'));
});

test('a table is read with or without a header, asks which comes first, and names what it cannot read', async () => {
  const { owner } = await foundCompany(server);
  const files = [
    sheet('Closures 2027', '', 'Holiday;Day;Date', 'Good Friday;Fri;26.03.2027', 'May Day;Mon;03.05.2027'),
    sheet('Friday,"March 26, 2027",Good Friday', 'Monday,"May 3, 2027",May Day'),
    sheet('2027-03-26', '2027-05-03'),
  ];
  for (const file of files) assert.deepEqual(await datesIn(owner, file), ['2027-03-26', '2027-05-03'], file);
  assert.deepEqual(await datesIn(owner, 'Name,From,To\nShutdown,2027-12-30,2028-01-01'), [
    '2027-12-30',
    '2027-12-31',
    '2028-01-01',
  ]);
  await assert.rejects(bring(owner, 'Date,Name\n03/05/2027,May Day'), atField('answers.dateOrder'));
  const wrong = sheet('Date,Name,Until', '2027-02-30,A', ',B', '2027-03-05,C,2027-03-04', '2027-03-06,D');
  assert.deepEqual(
    problemsIn(await previewOf(owner, 'holidays', wrong)).map(([row]) => row),
    [2, 3, 4],
  );
  await assert.rejects(bring(owner, wrong), { code: 'invalid' });
  assert.deepEqual(await heldBy(owner), []);
});

test('a changed file renames and moves holidays, removes none, and leave is recounted', async () => {
  const { owner, tom } = await foundRotaFirm(server);
  const leave = await record(owner, tom, '2027-07-05', '2027-07-09');
  await bring(owner, sheet('Date,Name', '2027-07-08,Fair', '2027-08-02,Regata', '2027-09-06,Show'));
  assert.equal((await reread(owner, leave)).days, 4);
  assert.deepEqual(
    await bring(owner, sheet('Date,Name', '2027-07-12,Fair', '2027-08-02,Regatta')),
    counts(0, 2),
  );
  assert.deepEqual(await listOf(owner), ['2027-07-12 Fair', '2027-08-02 Regatta', '2027-09-06 Show']);
  assert.equal((await reread(owner, leave)).days, 5);
});

test('holidays go to chosen branches, or to those in their row, and add to what other branches keep', async () => {
  const { owner, branch, mill } = await foundRotaFirm(server);
  const file = sheet('Date,Name', '2027-07-08,Fair');
  const keptAt = async () => (await heldBy(owner)).map(({ name, branchIds }) => [name, branchIds]).sort();
  assert.deepEqual(await bring(owner, file, { branchIds: [branch.id] }), counts(1));
  assert.deepEqual(await bring(owner, file, { branchIds: [mill.id] }), counts(1));
  assert.deepEqual(await keptAt(), [['Fair', [branch.id, mill.id]]]);
  assert.deepEqual(await bring(owner, 'Date,Name,Site\n2027-07-08,Mill day,old mill'), counts(0, 1));
  assert.deepEqual(await keptAt(), [
    ['Fair', [branch.id]],
    ['Mill day', [mill.id]],
  ]);
  assert.deepEqual(await bring(owner, file), counts(0, 1));
  assert.deepEqual(await bring(owner, file, { branchIds: [mill.id] }), counts(0, 0, 1));
  assert.deepEqual(await keptAt(), [['Fair', []]]);
  const foreign = await foundRotaFirm(server);
  await assert.rejects(bring(owner, file, { branchIds: [foreign.mill.id] }), atField('branchIds'));
});
