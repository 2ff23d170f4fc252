import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { serverForFile } from '../support/suite.ts';

const webDir = mkdtempSync(path.join(tmpdir(), 'gig-web-'));
writeFileSync(path.join(webDir, 'index.html'), '<title>App</title>');
after(() => rmSync(webDir, { recursive: true }));

const plain = await serverForFile({ webDir });
const live = await serverForFile({
  webDir,
  publicUrl: 'https://work.example.com',
  googleMapsBrowserKey: 'k',
});

const headersOf = async (server, address) =>
  (await fetch(server.url + address, { headers: { accept: 'text/html' } })).headers;

test('every page runs only its own scripts, cannot be framed, and works over plain HTTP', async () => {
  for (const address of ['/', '/index.html', '/tasks/deep/link']) {
    const headers = await headersOf(plain, address);
    const policy = headers.get('content-security-policy');
    assert.match(policy, /script-src 'self';/);
    assert.match(policy, /frame-ancestors 'none'/);
    assert.doesNotMatch(policy, /google|upgrade-insecure-requests/);
    assert.equal(headers.get('strict-transport-security'), null);
  }
});

test("Google's hosts are allowed once there is a Maps key, and still no inline script", async () => {
  assert.match(
    (await headersOf(live, '/')).get('content-security-policy'),
    /script-src 'self' https:\/\/maps\.googleapis\.com https:\/\/maps\.gstatic\.com;/,
  );
});

test('answers and refusals of the API are never sniffed or stored, and pin HTTPS once it is in use', async () => {
  for (const address of ['/health', '/me']) {
    const headers = await headersOf(live, address);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('strict-transport-security'), 'max-age=31536000');
  }
});
