import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { previewOf } from '../support/imports.ts';
import { foundRotaFirm, ROTA, ROTA_SHIFTS, sheet, understood } from '../support/rotas.ts';
import { NOW } from '../support/schedule.ts';
import { serverForFile } from '../support/suite.ts';

// Previews change nothing, so these share a firm.

const server = await serverForFile();
let firm;
before(async () => {
  server.setClock(NOW);
  firm = await foundRotaFirm(server);
  await firm.owner.patch(`members/${firm.ines.id}`, { payrollNumber: '0052' });
  await firm.owner.patch(`members/${firm.tom.id}`, { payrollNumber: '0053' });
});

const read = (file, choices) => understood(firm.owner, file, choices);
const rowsOf = async (file, choices) => (await previewOf(firm.owner, 'shifts', file, choices)).rows;
const headed = (...heads) => sheet(...heads, ...ROTA.split('\n').slice(1));
const TWO_DAYS = ['Ines 1 06:00-18:00', 'Tom 2 18:00-06:00'];

test('a grid reads the same under any row of dates that is clear', async () => {
  const files = [
    ROTA,
    ROTA.replaceAll(',', ';').toUpperCase(),
    headed('Rota from,1 March 2027,to,4 March 2027', '', ',1 Mar 27,2 Mar 27,3 Mar 27,4 Mar 27'),
    headed('Who,Mon 1 Mar,Tue 2 Mar,Wed 3 Mar,Thu 4 Mar'),
    headed(',Mon,Tue,Wed,Thu', 'Name,01/03/2027,02/03/2027,03/03/2027,04/03/2027'),
    headed('Name,3/1/27,3/2/27,3/3/27,3/4/27', ',Mon,Tue,Wed,Thu'),
    headed('March 2027', ',M,T,W,T', 'Name,1,2,3,4'),
    headed('Week of 1 March 2027', 'Name,Monday,Tuesday,Wednesday,Thursday'),
    headed('Name,46447,46448,46449,46450'),
    `${ROTA}\n,,,,\nOn duty,2,3,2,1\nSwaps go through the office`,
  ];
  for (const file of files) assert.deepEqual(await read(file), ROTA_SHIFTS, file);
});

test('dates that are not clear get a question', async () => {
  const numbered = headed('Name,01/03/2027,02/03/2027,03/03/2027,04/03/2027');
  assert.deepEqual(await read(numbered), ['? dateOrder']);
  assert.deepEqual(await read(numbered, { answers: { dateOrder: 'dayFirst' } }), ROTA_SHIFTS);
  for (const file of [headed('Name,Mon,Tue,Wed,Thu'), headed('Name,1,2,3,4')]) {
    assert.deepEqual(await read(file), ['? firstDate:1']);
    assert.deepEqual(await read(file, { answers: { 'firstDate:1': '2027-03-01' } }), ROTA_SHIFTS);
    assert.deepEqual(await read(file, { answers: { 'firstDate:1': '2027-03-02' } }), [
      'B1 shifts.firstDateUnfit',
    ]);
  }
});

test('a heading that is wrong or missing is a problem at its cell', async () => {
  const faults = {
    'Name,2027-03-01,2027-02-30,2027-03-03,2027-03-04': 'C1 imports.notADate',
    'Name,2027-03-01,2027-03-02,2027-03-03,2027-02-04': 'E1 shifts.datesOutOfOrder',
    'Name,2027-03-01,2027-03-02,,2027-03-04': 'D1 shifts.undatedColumn',
    'Name,2027-03-01,2027-03-02,2027-03-03,4rd Mach': 'E1 shifts.undatedColumn',
    ',Mon,Tue,Wed,Thu\nName,2027-03-01,2027-03-02,2027-03-03,2027-03-05': 'E2 shifts.wrongWeekday',
    'Name,2027-03-01,2027-03-02,2027-03-03,2028-03-04': 'E1 shifts.datesOutOfOrder',
  };
  for (const [head, fault] of Object.entries(faults))
    assert.deepEqual(await read(headed(head)), [fault], head);
});

test('a grid may be turned, stacked by weeks, have two columns a day, or have columns of its own', async () => {
  const files = [
    sheet('Date,Day,Ines Duarte,Tom Reyes', '2027-03-01,Mon,6-18,off', '2027-03-02,Tue,,18-6'),
    sheet(
      'Name,2027-03-01,,2027-03-02,',
      ',Start,End,Start,End',
      'Ines Duarte,06:00,18:00,OFF,',
      'Tom Reyes,,,18:00,6:00',
    ),
    sheet(
      'No.,Surname,First name,Role,2027-03-01,2027-03-02,Hours,Notes',
      '1,Duarte,Ines,Guard,6-18,,12,Keys',
      '2,Reyes,Tom,Guard,,18-6,12:00,',
    ),
    sheet('2027-03-02,2027-03-01,Name', ',6-18,Ines Duarte', '18-6,,Tom Reyes'),
    sheet('Employee no,2027-03-01,2027-03-02', '52,6-18,', '0053,,18-6'),
    sheet(',2027-03-01,2027-03-02', '"DUARTE, Ines",6-18,', 'T. Reyes,,18-6'),
    sheet(
      'Name,2027-02-28,2027-03-01',
      'Ines Duarte,,6-18',
      '',
      'Name,2027-03-02,2027-03-03',
      'Tom Reyes,18-6,',
    ),
    sheet(
      'Name,2027-03-01,2027-03-02',
      'Ines Duarte,D,R',
      'Tom Reyes,R,N',
      '',
      'Key: D = 06:00-18:00; R = off'.replace(';', ' |'),
      'N,Night,18:00,06:00',
    ),
  ];
  for (const file of files) assert.deepEqual(await read(file), TWO_DAYS, file);
});

test('a branch may be named in a column, over its people, in a cell or for the whole file', async () => {
  const head = 'Name,2027-03-01,2027-03-02';
  const branchesIn = async (file, choices) =>
    (await rowsOf(file, choices)).map(({ values }) => values.branch);
  const files = [
    sheet('Name,Site,2027-03-01', 'Ines Duarte,old mill,6-18', 'Tom Reyes,,6-18'),
    sheet(head, 'Old Mill', 'Ines Duarte,6-18', 'Dockside,Dockside,Dockside', 'Tom Reyes,6-18'),
    sheet(head, 'Ines Duarte,6-18 (Old Mill),6-18'),
  ];
  for (const file of files) assert.deepEqual(await branchesIn(file), ['Old Mill', 'Dockside'], file);
  assert.deepEqual(await branchesIn(sheet(head, 'Tom Reyes,6-18'), { branchIds: [firm.mill.id] }), [
    'Old Mill',
  ]);
  assert.deepEqual(await read(sheet('Name,Site,2027-03-01', 'Tom Reyes,Moon,6-18')), ['? branch:MOON']);
});

test('a list has one shift a row, in any of its usual forms', async () => {
  const files = [
    sheet(
      'Name,Date,Start,End',
      'Ines Duarte,2027-03-01,06:00,18:00',
      'Tom Reyes,2027-03-02,6:00 PM,6:00 AM',
    ),
    sheet(
      'Day;Date;Employee;Shift',
      'Mon;1 March 2027;Ines Duarte;6-18',
      'Tue;2 March 2027;Tom Reyes;18-6',
      'Wed;3 March 2027;Tom Reyes;Off',
    ),
    sheet(
      'Employee,Start,End',
      'Ines Duarte,2027-03-01 06:00,2027-03-01 18:00',
      'Tom Reyes,2027-03-02T18:00:00,2027-03-03T06:00:00',
    ),
    sheet(
      'Employee,Start,End',
      'Ines Duarte,2027-03-01T07:00+01:00,2027-03-01T18:00Z',
      'Tom Reyes,2027-03-02T13:00-05:00,2027-03-03T06:00Z',
    ),
    sheet(
      'Name,Start date,Start time,End date,End time,Hours',
      'Ines Duarte,2027-03-01,600,2027-03-01,1800,12',
      'Tom Reyes,2027-03-02,1800,2027-03-03,600,12',
    ),
    sheet('Ines Duarte,2027-03-01,06:00,18:00', 'Tom Reyes,2027-03-02,18:00,06:00'),
  ];
  for (const file of files) assert.deepEqual(await read(file), TWO_DAYS, file);
});

test('a list’s problems name their row and column', async () => {
  const file = sheet(
    'Name,Date,Start,End,Break,End date,Payroll no',
    'Ines Duarte,,06:00,18:00',
    'Ines Duarte,2027-03-02,25:00,18:00',
    'Ines Duarte,2027-03-03,06:00,',
    'Ines Duarte,2027-03-04,06:00,18:00,1',
    'Ines Duarte,2027-03-05,06:00,07:00,90',
    'Ines Duarte,2027-03-06,06:00,18:00,,2027-03-08',
    'Ines Duarte,2027-03-09,06:00,18:00,,,53',
    'Tom Reyes,2027-03-10,18:00,06:00',
    'Tom Reyes,2027-03-11,05:00,13:00',
    'Tom Reyes,2072-03-12,05:00,13:00',
  );
  assert.deepEqual(await read(file), [
    'B2 shifts.noDate',
    'C3 shifts.notATime',
    'D4 shifts.noTimes',
    'E5 shifts.notABreak',
    'C6 schedule.breakTooLong',
    'C7 shifts.otherEndDate',
    'A8 shifts.otherNumber',
    'C10 shifts.overlapsRow',
    'C11 shifts.farDate',
  ]);
  const breaks = sheet(
    'Name,Date,Shift,Break (hours)',
    'Tom Reyes,2027-03-01,6-18,0.5',
    'Tom Reyes,2027-03-02,6-18 (45 min break),',
  );
  assert.deepEqual(
    (await rowsOf(breaks)).map(({ values }) => values.break),
    ['30', '45'],
  );
});

test('a cell that is no shift is a problem, and one that may be several gets a question', async () => {
  const withCell = (cell) => read(sheet('Name,2027-03-01,2027-03-02', `Tom Reyes,${cell},`));
  for (const cell of ['25:00-19:00', '7-', '#REF!'])
    assert.deepEqual(await withCell(cell), ['B2 shifts.notTimes']);
  for (const cell of ['9-5', '8', 'X', '6-18 MAYBE'])
    assert.deepEqual(await withCell(cell), [`? code:${cell}`]);
  assert.deepEqual(await withCell('"7-11, 15-19"'), ['Tom 1 07:00-11:00', 'Tom 1 15:00-19:00']);
  assert.deepEqual(await read('Colour,Size\nRed,4'), [' shifts.noRota', '? firstRow']);
});

test('a name that is unknown or missing gets a question, and open shifts need none', async () => {
  const file = sheet('Name,2027-03-01,2027-03-02', 'Tim Reyes,6-18,', ',,18-6', 'Open,6-18,');
  const inMill = { branchIds: [firm.mill.id] };
  assert.deepEqual(await read(file, inMill), ['? person:TIMREYES', '? nameless']);
  const answers = { 'person:TIMREYES': firm.tom.id, nameless: 'above' };
  assert.deepEqual(await read(file, { ...inMill, answers }), [
    'Open 1 06:00-18:00',
    'Tom 1 06:00-18:00',
    'Tom 2 18:00-06:00',
  ]);
});

test('a workbook’s dates and times are read, and a shift that it turned into a date gets a question', async () => {
  const date = (day) => ({ value: new Date(day), format: 'dd/mm/yy' });
  const time = (hours) => ({ value: hours / 24, format: 'hh:mm' });
  const list = [
    ['Name', 'Date', 'Start', 'End'],
    ['Ines Duarte', date('2027-03-01'), time(6), time(18)],
    ['Tom Reyes', date('2027-03-02'), time(18), time(6)],
  ];
  assert.deepEqual(await read(await writeExcelFile(list).toBuffer()), TWO_DAYS);

  const grid = await writeExcelFile([
    ['Name', date('2027-03-01'), date('2027-03-02')],
    ['Ines Duarte', '06:00-18:00', null],
    ['Tom Reyes', null, date('2027-06-18')],
  ]).toBuffer();
  const { questions } = await previewOf(firm.owner, 'shifts', grid);
  const [{ id, options }] = questions;
  assert.deepEqual(
    options.map(({ value }) => value),
    ['18:00-06:00', '06:00-18:00'],
  );
  assert.deepEqual(await read(grid, { answers: { [id]: '18:00-06:00' } }), TWO_DAYS);
});

test('under a date, a second start and end is a second shift, and a break or the hours is no end', async () => {
  const day = (headings, cells) => {
    const gap = ','.repeat(headings.split(',').length);
    return sheet(`Name,2027-03-01${gap}2027-03-02${gap}`, `,${headings},${headings}`, `Ines Duarte,${cells}`);
  };
  assert.deepEqual(await read(day('In,Out,In,Out', '09:00,12:00,15:00,19:00,10:00,18:00,,')), [
    'Ines 1 09:00-12:00',
    'Ines 1 15:00-19:00',
    'Ines 2 10:00-18:00',
  ]);
  for (const file of [
    day('Start,Break,End', '09:00,0:30,17:00,10:00,1:00,18:00'),
    day('Start,End,Break,Hours', '09:00,17:00,30,7.5,10:00,18:00,1,7'),
  ])
    assert.deepEqual(
      (await rowsOf(file)).map(({ values }) => `${values.times} ${values.break}`),
      ['09:00-17:00 30', '10:00-18:00 60'],
    );
  assert.deepEqual(await read(day('Start,Hours', '14:00,8,,')), ['? code:14:00']);
});

test('a list loses no second shift of a row, takes no duration for an end, and asks about cancelled ones', async () => {
  const lasting = sheet('Name,Date,Begins at,Duration', 'Ines Duarte,2027-03-01,14:00,8:00');
  assert.deepEqual(await read(lasting), ['? code:8:00']);
  const split = sheet(
    'Name,Date,Start 1,End 1,Start 2,End 2',
    'Ines Duarte,2027-03-01,09:00,12:00,15:00,19:00',
  );
  assert.deepEqual(await read(split), ['E1 shifts.secondShift']);
  const marked = sheet(
    'Name,Date,Times,Status',
    'Ines Duarte,2027-03-01,6-18,Confirmed',
    'Tom Reyes,2027-03-01,6-18,Cancelled',
  );
  assert.deepEqual(await read(marked), ['? marked:CANCELLED']);
  assert.deepEqual(await read(marked, { answers: { 'marked:CANCELLED': 'leaveOut' } }), [
    'Ines 1 06:00-18:00',
  ]);
});
