import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany, SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

test('an error names the code and parameters of each field at fault, beside its English', async () => {
  const { owner } = await foundCompany(server);
  const { body } = await owner.send('POST', 'branches', { ...SITE, name: 'x'.repeat(121), address: 5 });
  const tooLong = { code: 'common.tooLong', params: { count: 120 } };
  assert.deepEqual(body, {
    code: 'invalid',
    message: 'name: Use at most 120 characters. address: Invalid input: expected string, received number',
    reason: tooLong,
    fields: {
      name: 'Use at most 120 characters.',
      address: 'Invalid input: expected string, received number',
    },
    fieldReasons: { name: tooLong, address: { code: 'common.malformed', params: { check: 'invalid_type' } } },
  });
});

test('a refusal lists things by their codes', async () => {
  const { owner } = await foundCompany(server);
  const { id: branchId } = await owner.post('branches', { name: 'Depot', ...SITE });
  await owner.post('invites', { role: 'worker', branchId });
  await owner.post('tasks', { title: 'Lock the gates', branchId });
  const { body } = await owner.send('DELETE', `branches/${branchId}`);
  assert.deepEqual(body.reason, { code: 'branches.inUse', params: { belongings: ['invites', 'tasks'] } });
});
