import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clientFor, foundCompany, SITE } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const depot = { name: 'Depot', ...SITE };

test('repeats of a keyed write, also ones that arrive together, get the first answer and change nothing', async () => {
  const { owner } = await foundCompany(server);
  const answers = await Promise.all(
    [1, 2, 3].map(() => owner.send('POST', 'branches', depot, { 'idempotency-key': 'k' })),
  );
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 201, 201],
  );
  assert.deepEqual((await owner.get('branches')).items, [answers[0].body]);
  assert.deepEqual(answers[2].body, answers[0].body);
});

test('an answer is kept for a day and its key for ever, so a repeat weeks later is answered as done', async () => {
  const { id: orgId, owner } = await foundCompany(server);
  const hours = { start: '2026-06-08T09:00:00Z', end: '2026-06-08T17:00:00Z', note: 'Gate' };
  const send = () =>
    Promise.all([
      owner.send('POST', 'branches', depot, { 'idempotency-key': 'k' }),
      owner.post('time-entries', hours, { 'idempotency-key': 'k' }),
    ]);
  const after = async (hoursLater) => {
    server.advanceClock(hoursLater * 3_600_000);
    await server.runJobs();
    const [{ status, body }, entries] = await send();
    return [status, body, entries];
  };
  const first = await after(0);
  assert.deepEqual(await after(23), first);
  const done = [201, { alreadyDone: true, id: first[1].id }, { alreadyDone: true }];
  assert.deepEqual(await after(1), done);
  assert.deepEqual(await after(21 * 24), done);

  assert.equal((await owner.get('branches')).items.length, 1);
  assert.equal((await owner.get('time-entries?from=2026-06-08&to=2026-06-08')).items.length, 1);
  const kept = server.db.selectFrom('idempotencyKeys').select('answer').where('orgId', '=', orgId);
  assert.deepEqual(await kept.execute(), [{ answer: '' }, { answer: '' }]);
});

test('a key belongs to one member, and a refused write does not use it up', async () => {
  const company = await foundCompany(server);
  const manager = await company.hire('manager');
  const key = { 'idempotency-key': 'shared' };
  await assert.rejects(company.owner.post('branches', { ...depot, managerIds: [randomUUID()] }, key), {
    code: 'invalid',
  });
  await company.owner.post('branches', depot, key);
  await manager.post('branches', depot, key);
  assert.equal((await manager.get('branches')).items.length, 2);
});

test('a write that fails takes nothing else in its commit with it', async () => {
  const { owner } = await foundCompany(server);
  const bodies = [depot, { ...depot, managerIds: [randomUUID()] }, depot];
  const answers = await Promise.all(bodies.map((body) => owner.send('POST', 'branches', body)));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 400, 201],
  );
  assert.equal((await owner.get('branches')).items.length, 2);
});

test('an id chosen by the client is kept, and cannot be taken twice', async () => {
  const [first, second] = [await foundCompany(server), await foundCompany(server)];
  const id = randomUUID();
  assert.equal((await first.addBranch({ id: id.toUpperCase() })).id, id);
  await assert.rejects(second.addBranch({ id }), {
    status: 400,
    fields: { id: 'This id is already in use.' },
  });
});

test('a list is read page by page with no gap or repeat', async () => {
  const company = await foundCompany(server);
  for (const name of ['C', 'A', 'B', 'B', 'D']) await company.addBranch({ name });
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await company.owner.get(`branches?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  }
  assert.deepEqual(seen, ['A', 'B', 'B', 'C', 'D']);
  await assert.rejects(company.owner.get('branches?cursor=nonsense'), { code: 'invalid' });
});

test('another organisation is not found, and a module that is off says so', async () => {
  const ours = await foundCompany(server, { modules: { branches: false } });
  const theirs = await foundCompany(server);
  await assert.rejects(ours.owner.get(`/orgs/${theirs.id}`), { status: 404, code: 'not_found' });
  await assert.rejects(ours.owner.get('branches'), { status: 403, code: 'module_off' });
});

test('a stream tells of a change, and ends on deactivation and on signing out', async () => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const [workers, owners] = [await listen(server, worker), await listen(server, company.owner)];
  assert.equal(workers.response.headers.get('x-accel-buffering'), 'no');
  await company.owner.patch('', { modules: { tasks: false } });
  assert.deepEqual(await workers.next('org.changed'), {
    type: 'org.changed',
    orgId: company.id,
    ids: [company.id],
  });

  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await workers.ended;
  assert.equal(workers.events.length, 1);
  await company.owner.post('/auth/logout');
  await owners.ended;
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await clientFor(server).get('/openapi.json');
  for (const { route } of server.api.routes) {
    assert.equal(
      paths[route.path.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()]?.summary,
      route.summary,
    );
  }
});

test('the stand-in fails, delays and loses answers on request', async () => {
  const { owner } = await foundCompany(server);
  server.fail({ match: /^POST .*branches/, times: 1 });
  await assert.rejects(owner.post('branches', depot), { status: 503 });

  server.loseAnswer({ times: 1 });
  await assert.rejects(owner.post('branches', depot), TypeError);
  assert.equal((await owner.get('branches')).items.length, 1);

  server.delay(1000, { match: /seats/, times: 1 });
  const arrivals = [];
  await Promise.all(['seats', 'members'].map((path) => owner.get(path).then(() => arrivals.push(path))));
  assert.deepEqual(arrivals, ['members', 'seats']);
});
