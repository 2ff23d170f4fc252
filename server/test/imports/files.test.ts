import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_MB, MAX_ROWS, MAX_UNPACKED_MB } from '@gig/core/imports/kinds';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { foundCompany } from '../support/company.ts';
import { manyPeople, previewOf, problemsIn, STAFF, upload } from '../support/imports.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const { owner, addBranch } = await foundCompany(server, { seats: 30 });
await addBranch();
await addBranch({ name: 'Old Mill' });

async function understood(file, choices) {
  const { rows, problems, questions } = await previewOf(owner, 'people', file, choices);
  assert.deepEqual([...problems, ...questions.filter(({ answer }) => !answer)], []);
  return rows.map(({ values }) => values);
}
const namesIn = async (file, choices) => (await understood(file, choices)).map(({ name }) => name);
const separatedBy = (separator) => STAFF.replace(/,(?! Old)/g, separator);

const savings = {
  'with a byte-order mark': `\ufeff${STAFF}`,
  'as UTF-16': Buffer.from(`\ufeff${separatedBy('\t')}`, 'utf16le'),
  'as big-endian UTF-16': Buffer.from(`\ufeff${STAFF}`, 'utf16le').swap16(),
  'as Windows-1252': Buffer.from(STAFF.replace('’', '\x92'), 'latin1'),
  'with accents apart from their letters': STAFF.normalize('NFD'),
  'with mixed line ends': STAFF.replace('\n', '\r').replace('com\n', 'com\r\n'),
  'with semicolons and a line that says so': `sep=;\n${separatedBy(';')}`,
  'with a space after each comma': separatedBy(', '),
  'as pasted cells': separatedBy('\t').replaceAll('"', ''),
  'with a line break in a cell': STAFF.replace(', Old', '\nOld'),
  'with no-break spaces and other headings': STAFF.replaceAll(' ', '\u00a0').replace(
    'Mobile',
    'PHONE (work)',
  ),
  'with zeros kept by a formula': STAFF.replace('00052', '="00052"').replace('00053', "'00053"),
  'with its header again, and a total': `${STAFF.replace('Tom', `${STAFF.split('\n')[2]}\nTom`)}Total,,4,,,\n`,
  'with more empty rows than a file may have': STAFF + ',,,,,\n'.repeat(MAX_ROWS),
};

for (const [how, file] of Object.entries(savings))
  test(`a list saved ${how} reads as the clean one`, async () =>
    assert.deepEqual(await understood(file), await understood(STAFF)));

test('one accent in a file of two lines comes out right in each encoding', async () => {
  const file = 'Name\nZoë';
  for (const bytes of [
    Buffer.from(file),
    Buffer.from(file, 'latin1'),
    Buffer.from(`\ufeff${file}`, 'utf16le'),
  ])
    assert.deepEqual(await namesIn(bytes), ['Zoë']);
});

test('a single pasted column keeps the commas of its names', async () => {
  assert.deepEqual(await namesIn('Name\nJäger, Uta\nGroß, Max'), ['Uta Jäger', 'Max Groß']);
});

test('a workbook is read as it shows: padded numbers, dates and merged cells, from the sheet that holds the list', async () => {
  const day = { value: new Date('2026-03-04'), format: 'dd/mm/yyyy' };
  const staff = [
    ['Site', 'Name', 'Payroll no', 'Start date'],
    [{ value: 'Old Mill', rowSpan: 2 }, 'Ann Ash', { value: 417, format: '00000' }, day],
    [null, 'Bo Birch', 123456789012, null],
  ];
  const file = await writeExcelFile([
    { sheet: 'Read me', data: [['Kept by the office']] },
    { sheet: 'Staff', data: staff },
  ]).toBuffer();
  assert.partialDeepStrictEqual(await understood(file), [
    { name: 'Ann Ash', branch: 'Old Mill', payrollNumber: '00417', firstDay: '2026-03-04' },
    { name: 'Bo Birch', branch: 'Old Mill', payrollNumber: '123456789012' },
  ]);
});

test('of two sheets that could be the list, it asks which', async () => {
  const sheets = ['Ann Ash', 'Bo Birch'].map((name) => ({ sheet: name, data: [['Name'], [name]] }));
  const file = await writeExcelFile(sheets).toBuffer();
  await assert.rejects(upload(owner, 'people', file), { message: /Which sheet/ });
  assert.deepEqual(await namesIn(file, { answers: { sheet: '1' } }), ['Bo Birch']);
  assert.deepEqual(await namesIn(file, { sheet: 0 }), ['Ann Ash']);
});

test('two columns with one heading get a question, and a second table is not read as people', async () => {
  const twice = 'Name,Email,Email\nAnn Ash,a@example.com,b@example.com';
  await assert.rejects(upload(owner, 'people', twice), { message: /More than one column/ });
  assert.equal((await understood(twice, { answers: { 'column:email': 'C' } }))[0].email, 'b@example.com');
  const preview = await previewOf(owner, 'people', 'Name,Site\nAnn Ash,Dockside\n\nLocation,Employee\n');
  assert.deepEqual(problemsIn(preview), [[4, null, 'imports.secondHeader']]);
});

test('what is no table, or is cut short, is refused with its cause', async () => {
  const workbook = await writeExcelFile([['Name'], ['Ann Ash']]).toBuffer();
  const refused = [
    ['', 'noRows'],
    ['Name,Phone\n', 'noRows'],
    ['%PDF-1.7\n1 0 obj', 'unreadable'],
    [Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(40)}`, 'hex'), 'unreadable'],
    [workbook.subarray(0, 300), 'unreadable'],
    [zipSync({ 'letter.txt': strToU8('Hello') }), 'unreadable'],
    ['Name,Site\n"Ann Ash,Dockside\nBo Birch,Dockside', 'brokenQuotes'],
    ['Phone,Site\n07700 900100,Dockside', 'noNameColumn'],
  ];
  for (const [file, cause] of refused)
    await assert.rejects(upload(owner, 'people', file), ({ status, reason }) => {
      assert.deepEqual([status, reason.code], [400, `imports.${cause}`]);
      return true;
    });
});

test('a file past a stated size is refused, also by what it unpacks to', async () => {
  const parts = unzipSync(await writeExcelFile([['Name'], ['Ann Ash']]).toBuffer());
  const swollen = zipSync({ ...parts, 'xl/more.xml': new Uint8Array(MAX_UNPACKED_MB * 1e6) }, { level: 1 });
  const refused = [
    [Buffer.alloc(MAX_FILE_MB * 1e6 + 1, 'a'), MAX_FILE_MB],
    [swollen, MAX_UNPACKED_MB],
    [manyPeople(MAX_ROWS), MAX_ROWS],
  ];
  for (const [file, count] of refused)
    await assert.rejects(upload(owner, 'people', file), ({ status, reason }) => {
      assert.deepEqual([status, reason.params], [413, { count }]);
      return true;
    });
});
