import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { MINUTE_MS } from '@gig/core/days';
import { exchange } from '../../src/services/api/transport.ts';

const route = { method: 'GET', path: '/file', produces: 'text/csv' };

/** Asks for a file whose pieces the test sends, each a minute after the last by the app's clock. */
async function askForFile(t) {
  const server = createServer().listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const timers = t.mock.method(globalThis, 'setTimeout');
  const file = exchange(`http://127.0.0.1:${server.address().port}`, null, { route });
  const [, response] = await once(server, 'request');
  response.setHeader('content-type', route.produces);

  async function sendPiece(text) {
    t.mock.timers.tick(MINUTE_MS);
    const started = timers.mock.callCount();
    response.write(text);
    while (timers.mock.callCount() === started && !response.destroyed) await new Promise(setImmediate);
  }
  return { file, response, sendPiece };
}

test('a file that keeps coming may take any time', async (t) => {
  const { file, response, sendPiece } = await askForFile(t);
  for (const piece of 'abcde') await sendPiece(piece);
  response.end();
  assert.equal(await file, 'abcde');
});

test('a file that stops coming for two minutes is given up', async (t) => {
  const { file, sendPiece } = await askForFile(t);
  await sendPiece('a');
  t.mock.timers.tick(2 * MINUTE_MS);
  await assert.rejects(file, { kind: 'server' });
});
