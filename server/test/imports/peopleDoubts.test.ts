import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '../support/company.ts';
import { counts, previewOf, problemsIn, upload } from '../support/imports.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

const asked = async (person, file) => (await previewOf(person, 'people', file)).questions.map(({ id }) => id);

test('somebody who is written in another way is asked about, and not added twice', async () => {
  const { owner } = await foundCompany(server, { seats: 30 });
  const ines = await owner.post('members', { displayName: 'Ines Duarte', payrollNumber: '00052' });
  await owner.post('members', { displayName: 'Tom' });
  for (const row of ['DUARTE Ines,', 'Ines M. Duarte,', 'Ines Keller,52', 'Tom Reyes,'])
    assert.deepEqual(await asked(owner, `Name,Payroll number\n${row}`), ['person:2'], row);
  for (const rows of ['Ines Keller,', 'Ines M. Duarte,53', 'Ines Duarte,\nInes M. Duarte,'])
    assert.deepEqual(await asked(owner, `Name,Payroll number\n${rows}`), [], rows);

  const married = 'Name,Payroll number\nInes Keller,52';
  assert.deepEqual(
    await upload(owner, 'people', married, { answers: { 'person:2': ines.id } }),
    counts(0, 1),
  );
  assert.deepEqual(await upload(owner, 'people', married), counts(0, 0, 1));
});

test('a leaver, and a branch’s name over its people, are not added without a question', async () => {
  const { owner, addBranch } = await foundCompany(server, { seats: 30 });
  await addBranch();
  const file = 'Name,Status\nDockside,\nInes Duarte,Active\nTom Reyes,Terminated\nMax Groß,terminated';
  assert.deepEqual(await asked(owner, file), ['marked:TERMINATED', 'isPerson:2']);
  const answers = { 'marked:TERMINATED': 'leaveOut', 'isPerson:2': 'no' };
  assert.deepEqual(await upload(owner, 'people', file, { answers }), counts(1));
});

test('a manager does not add another branch’s person again, under a number that has lost its zeros', async () => {
  const { owner, addBranch, hire } = await foundCompany(server, { seats: 30 });
  const manager = await hire('manager', { branch: await addBranch() });
  const mill = await addBranch({ name: 'Old Mill' });
  await owner.post('members', { displayName: 'Tom Reyes', payrollNumber: '0053', branchIds: [mill.id] });
  const preview = await previewOf(manager, 'people', 'Name,Payroll number\nTom Reyes,53');
  assert.deepEqual(problemsIn(preview), [[2, 'B', 'imports.numberTaken']]);
});
