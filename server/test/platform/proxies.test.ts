import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApi } from '../../src/app.ts';
import { serverForFile } from '../support/suite.ts';

const { services } = await serverForFile({ now: '2026-06-12T09:00:00Z' });

/** Gives a way to learn which address the limits count for a request. */
async function serverWith(t, trustProxy) {
  const { app } = await buildApi({ ...services, settings: { ...services.settings, trustProxy } });
  t.after(() => app.close());
  app.post('/address', async (request) => request.ip);
  return async (remoteAddress, headers) =>
    (await app.inject({ method: 'POST', url: '/address', remoteAddress, headers })).body;
}
const forwarded = (addresses) => ({ 'x-forwarded-for': addresses });

test('behind a proxy on loopback, with no setting, each person has limits of their own', async (t) => {
  const { app } = await buildApi(services);
  t.after(() => app.close());
  const tryLink = async (from) => {
    const payload = { token: 'a-guess' };
    return (
      await app.inject({ method: 'POST', url: '/auth/magic-link/verify', headers: forwarded(from), payload })
    ).statusCode;
  };
  for (let count = 0; count < 20; count += 1)
    assert.equal(await tryLink(`192.0.2.${count}, 198.51.100.7`), 401);
  assert.deepEqual([await tryLink('198.51.100.7'), await tryLink('198.51.100.8')], [429, 401]);
});

test('only the address that a proxy on loopback added is believed, and none with TRUST_PROXY=0', async (t) => {
  const addressOf = await serverWith(t);
  for (const proxy of ['127.0.0.1', '::1', '::ffff:127.0.0.1'])
    assert.equal(await addressOf(proxy, forwarded('192.0.2.1, 198.51.100.7')), '198.51.100.7');
  assert.equal(await addressOf('127.0.0.1', forwarded('192.0.2.1, 127.0.0.1')), '127.0.0.1');
  assert.equal(await addressOf('198.51.100.7', forwarded('192.0.2.1')), '198.51.100.7');
  assert.equal(await (await serverWith(t, 0))('127.0.0.1', forwarded('192.0.2.1')), '127.0.0.1');
});

test('a proxy that is seen to add no address is no longer believed, and nobody else can bring that about', async (t) => {
  const addressOf = await serverWith(t);
  const origin = 'https://work.example.com';
  await addressOf('198.51.100.7', { origin });
  await addressOf('127.0.0.1', { origin: 'http://localhost:8080' });
  assert.equal(await addressOf('127.0.0.1', { origin, ...forwarded('192.0.2.1') }), '192.0.2.1');
  await addressOf('127.0.0.1', { origin });
  assert.equal(await addressOf('127.0.0.1', forwarded('192.0.2.1')), '127.0.0.1');
});
