import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { strFromU8, unzipSync } from 'fflate';
import { toXlsx } from '../../src/platform/xlsx.ts';
import { aClosedOctober, AFTER_OCTOBER, approve, download, OCTOBER } from '../support/payFiles.ts';
import { serverForFile } from '../support/suite.ts';
import { log } from '../support/time.ts';

const server = await serverForFile({ now: AFTER_OCTOBER });

const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };

async function linesOf(owner, query) {
  const { bytes } = await download(server, owner, 'csv', { ...OCTOBER, ...query });
  return bytes.toString().trimEnd().split('\r\n');
}

const save = (owner, changes) => owner.patch('payroll/file-settings', changes);

test('the file has a row for each person, and a second sheet by day and branch', async () => {
  const { owner } = await aClosedOctober(server);
  assert.deepEqual(await linesOf(owner), [
    '\uFEFF"Payroll number","Name","Regular hours","Overtime hours","Double hours","Regular adjustment","Overtime adjustment","Double adjustment","Of which on holidays","Annual leave days","Sick leave days","Unpaid leave days","Other leave days","From","To"',
    `,"'=1+1",7.25,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,0.00,2026-10-01,2026-10-31`,
    '"007","Zoë van Dijk",40.00,8.50,0.00,0.00,0.00,0.00,8.00,2.00,0.00,0.00,0.00,2026-10-01,2026-10-31',
  ]);
  const days = await linesOf(owner, { layout: 'days', separator: 'semicolon', decimalMark: 'comma' });
  assert.deepEqual(
    [days.length, days[3], days[7]],
    [
      8,
      '"007";"Zoë van Dijk";2026-10-12;"Köln; Süd";8,00;0,00;0,00;"yes";',
      '"007";"Zoë van Dijk";2026-10-16;"Hilltop";0,00;8,50;0,00;;',
    ],
  );
});

test('a closed period’s files stay the same, byte for byte, and what changes is an adjustment in the next', async () => {
  const { owner, zoe, colleague, branch, entries } = await aClosedOctober(server);
  const readFiles = async () => [
    await download(server, owner, 'xlsx', OCTOBER),
    await download(server, owner, 'csv', { ...OCTOBER, layout: 'days' }),
  ];
  const before = await readFiles();
  await approve(owner, [await log(zoe, '09:00', '11:00', { day: '2026-10-17' })]);
  const withdrawal = { entryIds: [entries[0].id], status: 'rejected', withdraw: true, comment: 'Not there' };
  await owner.post('timesheets/review', withdrawal);
  await owner.patch(`members/${zoe.id}`, { payrollNumber: '8' });
  await zoe.patch('/me', { displayName: 'Zoë Brandt' });
  await owner.patch(`branches/${branch.id}`, { name: 'Bonn' });
  await owner.patch(`members/${colleague.id}`, { status: 'deactivated' });
  await owner.patch('', { pay: { overtime: { weeklyMin: 30 * 60 } }, modules: { leave: false } });
  assert.deepEqual(await readFiles(), before);

  await save(owner, {
    columns: ['regular', 'overtime', 'overtimeAdjustment'].map((key) => ({ key, title: key })),
  });
  assert.deepEqual((await linesOf(owner, NOVEMBER)).slice(1), ['-7.25,0.00,0.00', '0.00,0.00,2.00']);
});

test('a spreadsheet has real numbers and dates, text that stays text, and no trace of when it was made', async (t) => {
  const sheets = {
    People: { titles: ['=A', 'B', 'C', 'D'], rows: [['007', '=1+1', -7.25, new Date('2026-10-01')]] },
  };
  const bytes = await toXlsx(sheets);
  const files = unzipSync(bytes);
  const cells = strFromU8(files['xl/worksheets/sheet1.xml']).match(/<c r="[A-D]2".*?<\/c>/g);
  assert.deepEqual(
    cells.map((cell) => (cell.includes('t="s"') ? 'text' : Number(/<v>(.*)<\/v>/.exec(cell)[1]))),
    ['text', 'text', -7.25, 46296],
  );
  t.mock.timers.enable({ apis: ['Date'], now: new Date('2031-03-04T05:06:08Z') });
  assert.deepEqual(
    await toXlsx({ People: { ...sheets.People, rows: [['007', '=1+1', -7.25, new Date('2026-10-01')]] } }),
    bytes,
  );
});

test('columns are chosen, ordered, renamed and saved, and two Owners’ changes to them clash', async () => {
  const { owner } = await aClosedOctober(server);
  const { columns: standard } = await owner.get('payroll/file-settings');
  const columns = [
    { key: 'total', title: 'Stunden' },
    { key: 'lastName', title: '@Name' },
  ];
  await save(owner, { columns, seen: { columns: standard } });
  await save(owner, { separator: 'tab', decimalMark: 'comma' });
  assert.deepEqual(await linesOf(owner), [`\uFEFF"Stunden"\t"'@Name"`, `7,25\t"'=1+1"`, '48,50\t"Dijk"']);
  await assert.rejects(save(owner, { columns: [columns[0]], seen: { columns: standard } }), {
    code: 'version_conflict',
  });
  for (const faulty of [[], [columns[0], columns[0]], [{ key: 'name', title: ' ' }]])
    await assert.rejects(save(owner, { columns: faulty }), { code: 'invalid' });
});

test('a file’s name holds the period and the branch, and says if the period is not closed', async () => {
  const { owner, branch } = await aClosedOctober(server);
  const nameOf = async (extension, query) => (await download(server, owner, extension, query)).name;
  assert.equal(
    await nameOf('xlsx', { ...OCTOBER, branchId: branch.id }),
    'pay-2026-10-01-to-2026-10-31-Köln-Süd.xlsx',
  );
  assert.equal(
    await nameOf('csv', { ...NOVEMBER, layout: 'days' }),
    'pay-2026-11-01-to-2026-11-30-everybody-days-not-closed.csv',
  );
  assert.equal((await linesOf(owner, { branchId: branch.id })).length, 2);
  await assert.rejects(nameOf('xlsx', { ...OCTOBER, to: NOVEMBER.to }), { code: 'invalid' });
});

test('Gusto’s and ADP’s layouts have no byte-order mark, and ADP’s is refused while somebody would be left out', async () => {
  const { owner, colleague } = await aClosedOctober(server);
  await save(owner, { separator: 'semicolon', decimalMark: 'comma' });
  assert.deepEqual(await linesOf(owner, { layout: 'gusto' }), [
    'last_name,first_name,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
    "'=1+1,,,7.25,0.00,0.00",
    'Dijk,Zoë van,007,40.00,8.50,0.00',
  ]);

  const forAdp = (query) => linesOf(owner, { layout: 'adp', ...query });
  await assert.rejects(forAdp(), { message: /company code/ });
  await save(owner, { adpCompanyCode: 'K7Q' });
  await assert.rejects(forAdp(), { message: /=1\+1 has none/ });
  await owner.patch(`members/${colleague.id}`, { payrollNumber: '12' });
  assert.deepEqual(await forAdp(), [
    'Co Code,Batch ID,File #,Reg Hours,O/T Hours,Hours 3 Code,Hours 3 Amount',
    'K7Q,20261031,12,7.25,0.00,,',
    'K7Q,20261031,007,40.00,8.50,,',
  ]);

  await owner.patch('', { pay: { overtime: { dailyMin: 8 * 60, doubleMin: 12 * 60 } } });
  await approve(owner, [await log(colleague, '06:00', '19:00', { day: '2026-11-03' })]);
  await assert.rejects(forAdp(NOVEMBER), { message: /double time/ });
  await save(owner, { adpDoubleCode: 'DT' });
  assert.deepEqual((await forAdp(NOVEMBER)).slice(1), ['K7Q,20261130,12,8.00,4.00,DT,1.00']);
});

test('a payroll number is in its person’s export, and erasure takes it and their name out of a closed file', async () => {
  const { owner, zoe } = await aClosedOctober(server);
  assert.equal((await zoe.get('/me/export')).organisations[0].member.payrollNumber, '007');
  await zoe.post('/deletion-requests', { scope: 'me' });
  server.advanceClock(7 * DAY_MS);
  await server.runJobs();
  assert.match((await linesOf(owner))[2], /^,"Former member 1",40.00,8.50/);
  assert.ok((await owner.get('members')).items.every(({ payrollNumber }) => payrollNumber === null));
});
