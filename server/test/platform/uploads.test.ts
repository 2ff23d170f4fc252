import assert from 'node:assert/strict';
import { request } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { route } from '@gig/core/route';
import * as z from 'zod';
import { MAX_UPLOADS_UNDER_WAY } from '../../src/platform/http/uploads.ts';
import { foundCompany } from '../support/company.ts';
import { startStandIn } from '../support/standIn.ts';

const weigh = route({
  id: 'weighFile',
  method: 'POST',
  path: '/orgs/:org/files',
  summary: 'Weigh a file',
  role: 'manager',
  consumes: { type: 'application/octet-stream', maxBytes: 1e6 },
  response: z.object({ bytes: z.int(), sum: z.int() }),
});

describe('a route whose body is a file', () => {
  let server, owner, worker;
  let received = 0;
  const weighing = {
    routes: (api) =>
      api.upload(weigh, async ({ receive }) => {
        const weight = await receive(async (file) => ({
          bytes: file.length,
          sum: file.reduce((sum, byte) => sum + byte, 0),
        }));
        received += 1;
        return async () => weight;
      }),
  };
  before(async () => {
    server = await startStandIn({ moreModules: [weighing] });
    const company = await foundCompany(server);
    [owner, worker] = [company.owner, await company.hire('worker')];
  });
  after(() => server.close());

  /** Sends the headers, and leaves the body to the test. */
  function begin({ token, orgId }, headers) {
    const sending = request(`${server.url}/orgs/${orgId}/files`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream', ...headers },
    });
    const status = new Promise((resolve) =>
      sending.on('response', ({ statusCode }) => resolve(statusCode)).on('error', resolve),
    );
    sending.flushHeaders();
    return { sending, status };
  }

  it('gets every byte up to its limit, whatever type is named', async () => {
    const file = Buffer.alloc(1e6, 3);
    for (const type of ['application/octet-stream', 'text/plain', 'application/json'])
      assert.deepEqual(await owner.post('files', file, { 'content-type': type }), { bytes: 1e6, sum: 3e6 });
    assert.deepEqual(await owner.post('files'), { bytes: 0, sum: 0 });
  });

  it('refuses the wrong caller, and a length past the limit, before a byte has been sent', async () => {
    for (const [caller, length, expected] of [
      [{ ...owner, token: 'wrong' }, 10, 401],
      [worker, 10, 403],
      [owner, 1e6 + 1, 413],
    ]) {
      const { sending, status } = begin(caller, { 'content-length': length });
      assert.equal(await status, expected);
      sending.destroy();
    }
    await assert.rejects(owner.post('files', Buffer.alloc(5e6)), { code: 'too_large', message: /1 MB/ });
  });

  it('refuses a file of no stated length once it passes the limit', async () => {
    const { sending, status } = begin(owner);
    sending.write(Buffer.alloc(2e6));
    assert.equal(await status, 413);
    sending.destroy();
  });

  it('is described as one in /openapi.json', async () => {
    const { content } = (await owner.get('/openapi.json')).paths['/orgs/{org}/files'].post.requestBody;
    assert.equal(content['application/octet-stream'].schema.format, 'binary');
  });

  it('answers a repeat from its key, without the file', async () => {
    const send = () => owner.post('files', Buffer.of(7), { 'idempotency-key': 'once' });
    const first = await send();
    const before = received;
    assert.deepEqual(await send(), first);
    assert.equal(received, before);
  });

  it('lets an organisation’s stalled uploads stop only its own, and only until they end', async () => {
    const stalled = Array.from({ length: MAX_UPLOADS_UNDER_WAY + 1 }, () =>
      begin(owner, { 'content-length': 1e6 }),
    );
    assert.equal(await Promise.race(stalled.map(({ status }) => status)), 429);
    const other = await foundCompany(server);
    assert.equal((await other.owner.post('files', Buffer.of(1))).bytes, 1);

    for (const { sending } of stalled) sending.destroy();
    while ((await owner.send('POST', 'files', Buffer.of(1))).status === 429);
  });
});
