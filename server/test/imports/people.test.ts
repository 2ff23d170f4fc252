import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '../support/company.ts';
import { counts, manyPeople, previewOf, problemsIn, STAFF, upload } from '../support/imports.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T09:00:00.000Z' });

async function firm(options) {
  const company = await foundCompany(server, { seats: 30, ...options });
  const dockside = await company.addBranch();
  const mill = await company.addBranch({ name: 'Old Mill' });
  const staff = async () => (await company.owner.get('members')).items.filter(({ role }) => role !== 'owner');
  return {
    ...company,
    dockside,
    mill,
    staff,
    send: (file, choices) => upload(company.owner, 'people', file, choices),
  };
}

test('a staff list is imported as it is, and a dry run of it changes nothing', async () => {
  const { send, staff, dockside, mill } = await firm();
  assert.deepEqual(await send(STAFF, { dryRun: true }), counts(4));
  assert.deepEqual(await staff(), []);
  assert.deepEqual(await send(STAFF), counts(4));
  assert.deepEqual(
    (await staff()).map((each) => [
      each.displayName,
      each.payrollNumber,
      each.role,
      each.email,
      each.phone,
      each.branchIds,
      each.homeBranchId,
    ]),
    [
      ['Ines Duarte', '00052', 'worker', 'ines@example.com', '07700 900201', [dockside.id], dockside.id],
      ['Max Groß', '00071', 'worker', 'max@example.com', null, [dockside.id, mill.id].sort(), dockside.id],
      ['Tom Reyes', '00053', 'worker', null, '+44 7700 900202', [dockside.id], dockside.id],
      ['Zoë O’Hara', '00060', 'worker', 'zoe@example.com', '07700900203', [mill.id], mill.id],
    ],
  );
});

test('a second import changes nothing, also once a spreadsheet has dropped the zeros, and a changed file updates', async () => {
  const { owner, send, staff, mill } = await firm();
  await send(STAFF);
  assert.deepEqual(await send(STAFF), counts(0, 0, 4));
  assert.deepEqual(
    await send(STAFF.replaceAll(',000', ',').replace('07700900203', '7700900203')),
    counts(0, 0, 4),
  );
  const changed =
    STAFF.replace('Ines,Duarte,00052,Dockside,07700 900201', 'Ines,Costa,00052,Old Mill,') +
    'Ola,Berg,,Dockside,,';
  const { rows } = await previewOf(owner, 'people', changed);
  assert.deepEqual(rows[0].changed, ['name', 'branch']);
  assert.deepEqual(await send(changed), counts(1, 1, 3));
  assert.partialDeepStrictEqual((await staff())[0], {
    displayName: 'Ines Costa',
    phone: '07700 900201',
    branchIds: [mill.id],
    homeBranchId: mill.id,
  });
  assert.deepEqual(await send(changed), counts(0, 0, 5));
});

test('“Surname, First name” is turned round, and a role is read in any case', async () => {
  const { send, staff } = await firm();
  await send(
    'Name;Personalnummer;Site;Role\r\nJäger, Uta;7;Dockside;MANAGER\r\nKing, Jr.;8;Dockside;\r\n;;;\r\n',
  );
  assert.deepEqual(
    (await staff()).map(({ displayName, role }) => [displayName, role]),
    [
      ['King, Jr.', 'worker'],
      ['Uta Jäger', 'manager'],
    ],
  );
});

test('one bad row stops all, and each problem names its row, column and cause', async () => {
  const { owner, send, staff } = await firm();
  const file = `Name,Email,Payroll no,Phone,Start date
Ann Good,ann@example.com,1,,
Bob Bad,bob.example.com,2,4.47701E+11,31/31/2026
,,1,,
?ukasz Nowak,,#REF!,,
Lee, Sam,,5,,2026-01-05`;
  await assert.rejects(send(file), { status: 400, code: 'invalid', message: /^Row 3, column B \(Email\): / });
  assert.deepEqual(await staff(), []);
  const preview = await previewOf(owner, 'people', file);
  assert.deepEqual(problemsIn(preview).slice(0, 8), [
    [3, 'B', 'accounts.notAnEmail'],
    [3, 'D', 'imports.digitsLost'],
    [3, 'E', 'imports.notADate'],
    [4, 'A', 'people.enterTheirName'],
    [4, 'C', 'imports.repeats'],
    [5, 'C', 'imports.spreadsheetError'],
    [5, 'A', 'imports.lettersLost'],
    [6, 'F', 'imports.tooManyCells'],
  ]);
  assert.deepEqual(
    [preview.isReady, preview.rows.at(-1).row, preview.rows[0].values.email],
    [false, 2, 'bob.example.com'],
  );
});

test('whether the day or the month comes first is asked, unless another row shows it', async () => {
  const { send, staff } = await firm();
  const file = 'Name,Start date\nAnn Day,03/07/2026\n';
  await assert.rejects(send(file), { code: 'invalid', message: /^Row 2, column B .*day or the month/ });
  await send(file, { answers: { dateOrder: 'monthFirst' } });
  assert.equal((await staff())[0].firstDay, '2026-03-07');
  assert.deepEqual(await send(`${file}Bo Day,25/12/1998`), counts(1, 1));
  assert.deepEqual(
    (await staff()).map(({ firstDay }) => firstDay),
    ['2026-07-03', '2000-01-01'],
  );
});

test('two people of one name get a question, unless their numbers tell them apart', async () => {
  const { owner, send, staff } = await firm();
  const twice = 'Name,Site\nSam Lee,Dockside\nSam Lee,Old Mill';
  await assert.rejects(send(twice), { message: /one person, or two/ });
  assert.deepEqual(await send(twice, { dryRun: true, answers: { 'twoPeople:3': 'one' } }), counts(1));
  assert.deepEqual(await send(twice, { answers: { 'twoPeople:3': 'two' } }), counts(2));
  assert.deepEqual(await send(twice), counts(0, 0, 2));

  const once = 'Name,Phone\nsam lee,07700 900400';
  const [{ id, options }] = (await previewOf(owner, 'people', once)).questions;
  assert.deepEqual(
    options.map(({ message }) => message),
    ['Sam Lee · Dockside', 'Sam Lee · Old Mill', 'Somebody new'],
  );
  await send(once, { answers: { [id]: options[1].value } });
  assert.equal((await staff()).find(({ phone }) => phone).id, options[1].value);
  assert.deepEqual(await send('Name,Payroll\nJo Fox,1\nJo Fox,2'), counts(2));
});

test('a payroll number beside somebody else’s name renames nobody unasked', async () => {
  const { send } = await firm();
  await send(STAFF);
  await assert.rejects(send('Name,Payroll\nTom Reyes,00052'), { message: /belongs to Ines Duarte/ });
  await assert.rejects(send('Name,Payroll\nPat Quinn,00052'), { message: /Who is Pat Quinn/ });
});

test('an unknown branch, a job title and a remark below the list are each asked about once', async () => {
  const { owner, send, staff, mill } = await firm();
  const file =
    'Name,Role,Site\nAnn Ash,Guard,The Mill\nBo Birch,guard,the mill\nTotal,,2\n\nPrinted by the office';
  const { questions, notes } = await previewOf(owner, 'people', file);
  assert.deepEqual(
    questions.map(({ id }) => id),
    ['isPerson:6', 'role:GUARD', 'branch:THEMILL'],
  );
  assert.deepEqual(
    notes.map(({ message }) => message),
    ['Row 4 (“Total”) is left out.'],
  );
  await send(file, { answers: { 'isPerson:6': 'no', 'role:GUARD': 'worker', 'branch:THEMILL': mill.id } });
  assert.deepEqual(
    (await staff()).map(({ branchIds }) => branchIds),
    [[mill.id], [mill.id]],
  );
});

test('with no header it asks before it takes the first row, and a column can be chosen', async () => {
  const { send, staff } = await firm();
  const pasted = 'Ann\tAsh\tann@example.com\t17\nBo\tBirch\t\t18';
  await assert.rejects(send(pasted), { message: /No header was found/ });
  await send(pasted, { answers: { firstRow: 'data' }, columns: { D: 'payrollNumber' } });
  assert.partialDeepStrictEqual(await staff(), [
    { displayName: 'Ann Ash', email: 'ann@example.com', payrollNumber: '17' },
    { displayName: 'Bo Birch', email: null, payrollNumber: '18' },
  ]);
});

test('going past the seat limit says by how many, and adds nobody', async () => {
  const { send, staff } = await firm({ seats: 5 });
  const reason = { code: 'imports.seatLimit', params: { count: 3, needed: 7, free: 4 } };
  await assert.rejects(send(manyPeople(7)), { status: 409, code: 'seat_limit', reason });
  assert.deepEqual(await staff(), []);
  await assert.rejects(send(`${manyPeople(6)}Bad Phone,,soon`), { code: 'invalid', message: /goes 3 over/ });
  assert.deepEqual(await send(manyPeople(4)), counts(4));
});

test('a manager imports only what they could do by hand, and learns nothing of other branches’ people', async () => {
  const { owner, hire, send, staff, dockside, mill } = await firm();
  await send(STAFF);
  const manager = await hire('manager', { branch: dockside });
  const file = `Name,Payroll,Role,Site,Phone
New Boss,,manager,,
Far Away,,,Old Mill,
Zoë O’Hara,00060,,,
Mina Patel,,,,07700 900500`;
  const preview = await previewOf(manager, 'people', file, { branchIds: [dockside.id] });
  assert.deepEqual(problemsIn(preview), [
    [2, 'C', 'imports.workersOnly'],
    [3, 'D', 'imports.notYourBranch'],
    [4, 'B', 'imports.numberTaken'],
    [5, 'A', 'imports.ownerChangesManagers'],
  ]);
  assert.doesNotMatch(JSON.stringify(preview), /zoe@/);
  await assert.rejects(upload(manager, 'people', 'Name\nAl Far', { branchIds: [mill.id] }), {
    code: 'invalid',
  });
  assert.deepEqual(
    await upload(manager, 'people', 'Name,Site\nAl Near,\nMax Groß,Dockside'),
    counts(1, 0, 1),
  );
  assert.deepEqual((await staff())[0].branchIds, [dockside.id]);
  assert.equal((await owner.get('members')).items.length, 7);
});

test('a list neither brings back somebody who has left nor demotes an Owner', async () => {
  const { owner, send, staff } = await firm();
  await send(STAFF);
  await owner.patch(`members/${(await staff())[0].id}`, { status: 'deactivated' });
  const file = 'Name,Payroll,Role\nInes Duarte,00052,worker\nOlivia Hart,,worker';
  const { notes } = await previewOf(owner, 'people', file);
  assert.deepEqual(
    notes.map(({ reason }) => reason.code),
    ['imports.hasLeft', 'imports.staysOwner'],
  );
  assert.deepEqual(await send(file), counts(0, 0, 2));
});

test('with branches switched off, their column is left out', async () => {
  const { owner } = await foundCompany(server, { seats: 30, modules: { branches: false } });
  assert.deepEqual(await upload(owner, 'people', STAFF), counts(4));
});

test('a payroll number that a spreadsheet has reformatted is put right, asked about or refused', async () => {
  const { send, staff } = await firm();
  const file = 'Name;Payroll\nAl Ash;1.001E+03\nBo Birch;1002.0\nCy Cole;1 003';
  await assert.rejects(send(file), { message: /^Row 4, column B .*How is it written/ });
  await send(file, { answers: { thousands: 'plain' } });
  assert.deepEqual(
    (await staff()).map(({ payrollNumber }) => payrollNumber),
    ['1001', '1002', '1003'],
  );
  await assert.rejects(send('Name,Payroll,Notes\nLee, Sam,5,\nJo Fox,6,'), { message: /“Sam” has no digit/ });
});

test('a person is taken neither for the header nor for a total, and half a name is not taken for the whole', async () => {
  const { send } = await firm();
  await assert.rejects(send('Ann Ash,Worker,Office\nBo Birch,Worker,Dockside'), {
    message: /No header was found/,
  });
  await assert.rejects(send('Known as,Surname\nAnn,Ash'), { message: /from “Surname” alone/ });
  assert.deepEqual(
    await send('First name,Last name,Notes\nKevin,Sum,\n,,Checked in May\nTotal,1,'),
    counts(1),
  );
  assert.deepEqual(await send('Name\nSum Yee'), counts(1));
});

test('hire dates make nobody absent before they were added or joined', async () => {
  server.setClock('2026-06-01T09:00:00.000Z');
  const { owner, send, hire, dockside } = await firm();
  server.setClock('2026-06-04T09:00:00.000Z');
  const { id } = await hire('worker', { branch: dockside });
  await owner.patch(`members/${id}`, { displayName: 'Bo Birch' });
  server.setClock('2026-06-08T09:00:00.000Z');
  assert.deepEqual(await send('Name,Hire date\nAl Ash,2019-05-20\nBo Birch,2021-01-18'), counts(1, 1));
  assert.equal((await owner.get('reports?from=2026-05-01&to=2026-06-05')).attendance.expected, 2);
});
