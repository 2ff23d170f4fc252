import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

const number = async (actor, person, payrollNumber) =>
  (await actor.patch(`members/${person.id}`, { payrollNumber })).payrollNumber;

test('a payroll number is text, belongs to one person of an organisation, and can be cleared', async () => {
  const { owner, hire } = await foundCompany(server);
  const [worker, colleague] = [await hire('worker'), await hire('worker')];
  assert.equal(await number(owner, worker, ' 007 '), '007');
  assert.equal((await owner.patch(`members/${worker.id}`, { role: 'manager' })).payrollNumber, '007');
  await assert.rejects(number(owner, colleague, '007'), {
    fields: { payrollNumber: 'Somebody else has this payroll number.' },
  });
  await assert.rejects(number(colleague, colleague, '8'), { code: 'forbidden' });
  const stranger = (await foundCompany(server)).owner;
  assert.equal(await number(stranger, stranger, '007'), '007');
  assert.equal(await number(owner, worker, ''), null);
  assert.equal(await number(owner, colleague, '007'), '007');
});
