import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendToActive } from '../../src/modules/notices/index.ts';
import { foundCompany } from '../support/company.ts';
import { bellOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-12T18:00:00.000Z' });

test('many are told before the answer, or by the job if the server stopped first, and each once', async () => {
  const { id: orgId, owner, hire } = await foundCompany(server, { seats: 20 });
  const crew = [];
  while (crew.length < 12) crew.push(await hire('worker'));
  const to = crew.map(({ id }) => id);
  const task = await owner.post('tasks', { title: 'Clear the yard', assigneeIds: to });
  for (const person of crew) assert.deepEqual(await bellOf(person), ['task.assigned']);

  const notice = { orgId, kind: 'task.changed', subjectId: task.id, actorId: owner.id, to };
  await server.services.store.write({ orgId }, (transaction) =>
    sendToActive({ ...transaction, afterCommit: () => undefined, now: server.now() }, notice),
  );
  await server.runJobs();
  await server.runJobs();
  for (const person of crew) assert.deepEqual(await bellOf(person), ['task.assigned', 'task.changed']);
});
