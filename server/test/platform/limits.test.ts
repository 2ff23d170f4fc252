import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { MAX_IDS, MAX_PAGE_SIZE } from '@gig/core/fields';
import { sql } from 'kysely';
import { checkIn } from '../support/attendance.ts';
import { clientFor, foundCompany, SITE } from '../support/company.ts';
import { send, tableOf, valueAt, withValue } from '../support/routes/table.ts';
import { foundWorld, furnish } from '../support/routes/world.ts';
import { startStandIn } from '../support/standIn.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const LONGEST_TEXT = 4000;
const server = await serverForFile({ now: NOW });
const { victim: side } = await foundWorld(server);
await furnish(server, side);
const table = tableOf(server).filter(({ request }) => request);

/** Sends what `excess` makes for a field, to each route that has one, and expects a refusal that names the field. */
async function assertEachRefused(excess) {
  let tried = 0;
  for (const { name, route, fields, requestOf, by } of table) {
    for (const field of fields) {
      const request = excess(field, requestOf(side), route);
      if (!request) continue;
      const { status, text } = await send(server, side[by], route, request);
      assert.equal(status, 400, `${name} took too much in ${field.path}`);
      assert.ok(JSON.parse(text).fields[field.path.replace(/^\w+\./, '')], `${name}: ${text}`);
      tried += 1;
    }
  }
  assert.ok(tried > 0);
}

test('a body past 256 KiB is refused as too large', async () => {
  const padded = (kib) => ({ title: 'Lock up', padding: 'x'.repeat(kib * 1024) });
  await side.owner.post('tasks', padded(255));
  await assert.rejects(side.owner.post('tasks', padded(256)), { status: 413, code: 'too_large' });
});

test('every text has a limit', () =>
  assertEachRefused(
    ({ path, types }, request) =>
      types.includes('string') && withValue(request, path, 'x'.repeat(LONGEST_TEXT + 1)),
  ));

test('every list in a body has a limit', () =>
  assertEachRefused(({ path, types }, request) => {
    if (!types.includes('array')) return undefined;
    const item = valueAt(request, path)?.[0] ?? (path.endsWith('times') ? '09:00' : 1);
    return withValue(request, path, Array(MAX_IDS + 1).fill(item));
  }));

test('a page holds at most 1,000 items', () =>
  assertEachRefused(
    ({ path }, request) => path === 'query.limit' && withValue(request, path, MAX_PAGE_SIZE + 1),
  ));

test('a range that is not paged spans at most 5 years, and leave at most 2', () =>
  assertEachRefused(({ path }, request, route) => {
    if (path === 'body.endDate') return withValue(request, path, '2028-07-31');
    return (
      path === 'query.to' &&
      request.query.from &&
      !route.query.shape.limit &&
      withValue(request, path, '2031-06-30')
    );
  }));

test('a stream that nobody reads is cut off before it holds much, and one that is read goes on', async (t) => {
  const { id: orgId, owner } = await foundCompany(server);
  const arrived = once(server.api.app.server, 'request');
  const deaf = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  t.after(() => deaf.destroy());
  deaf.write(
    `GET /events?orgId=${orgId} HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer ${owner.token}\r\n\r\n`,
  );
  const [, unread] = await arrived;
  await once(deaf, 'readable');
  const stream = await listen(server, owner);

  // The system's own buffers take some megabytes before the server has to hold anything.
  const event = { type: 'task.updated', orgId, ids: Array(MAX_IDS).fill(randomUUID()), audience: 'everyone' };
  for (let sent = 0; !unread.destroyed; sent += 1) {
    assert.ok(sent < 2000 && unread.writableLength < 512 * 1024, `It holds ${unread.writableLength} bytes.`);
    await server.services.store.write({ orgId }, async ({ announce }) => announce(event));
    await stream.next('task.updated');
  }
  await owner.patch('', { name: 'Still heard' });
  await stream.next('org.changed');
});

test('a failure is logged with its route, and without the token, password or position that it met', async (t) => {
  const failing = await startStandIn();
  t.after(() => failing.close());
  const { owner, hire } = await foundCompany(failing);
  const worker = await hire('worker');
  await checkIn(failing, owner);
  // PostgreSQL's error for a broken index quotes the row's values.
  await failing.services.store.write({ name: 'test' }, async ({ db }) => {
    await sql`create unique index one_place on attendance ("inLat", "inLng")`.execute(db);
    await sql`create unique index one_session on sessions ("userId")`.execute(db);
  });

  const written = t.mock.method(process.stderr, 'write', () => true);
  await assert.rejects(checkIn(failing, worker), { status: 500 });
  const { email, password, token } = worker;
  await assert.rejects(clientFor(failing).post('/auth/login', { email, password }), { status: 500 });
  const log = written.mock.calls.map((call) => call.arguments[0]).join('');
  assert.match(log, /attendance\/check-in[^]*auth\/login/);
  for (const secret of [token, password, SITE.lat, SITE.lng]) assert.ok(!log.includes(secret), log);
});
