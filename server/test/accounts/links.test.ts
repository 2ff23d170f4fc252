import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@gig/core/days';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { openMailbox, tokenOf } from '../support/mailbox.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const mailbox = await openMailbox();
after(() => mailbox.close());
const server = await serverForFile({ now: '2026-06-12T09:00:00Z', smtpUrl: mailbox.url });
const withoutSmtp = await serverForFile({ publicUrl: 'https://crew.example.com' });
const anybody = clientFor(server);

async function mailedToken(email) {
  await anybody.post('/auth/magic-link', { email });
  return tokenOf(mailbox.linkFor(email));
}
const verify = (token) => anybody.post('/auth/magic-link/verify', { token });
const useLink = async (email) => verify(await mailedToken(email));

test('a link for a new address creates the account, and works once', async () => {
  const token = await mailedToken('new.starter@example.com');
  const answers = await Promise.all(
    [1, 2, 3].map(() => anybody.send('POST', '/auth/magic-link/verify', { token })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401]);
  const { body } = answers.find(({ status }) => status === 200);
  assert.deepEqual(
    [body.isNew, body.passwordEnded, body.user.email],
    [true, false, 'new.starter@example.com'],
  );
  assert.deepEqual((await clientFor(server, body).get('/me')).user, body.user);
});

test('a link lasts 15 minutes', async () => {
  const [early, late] = [await mailedToken('early@example.com'), await mailedToken('late@example.com')];
  server.advanceClock(15 * MINUTE_MS - 1);
  await verify(early);
  server.advanceClock(1);
  await assert.rejects(verify(late), { status: 401, message: /used or has expired/ });
});

test('the answer is the same for a known, an unknown and an undeliverable address', async () => {
  for (const email of [(await signUp(server)).email, 'stranger@example.com', 'nobody@example.com']) {
    const { status, body } = await anybody.send('POST', '/auth/magic-link', { email });
    assert.deepEqual([status, body], [202, {}]);
  }
});

test('a link is based on the listening address, whatever host the request names', async () => {
  await server.api.app.inject({
    method: 'POST',
    url: '/auth/magic-link',
    headers: { host: 'other.example', 'x-forwarded-host': 'other.example' },
    payload: { email: ' Based@Example.com ', fromApp: true, forgotPassword: true },
  });
  const link = mailbox.linkFor('based@example.com');
  assert.equal(link, `${server.url}/sign-in-link?from=app&then=password#token=${tokenOf(link)}`);
  assert.ok(mailbox.latestTo('based@example.com').html.includes(tokenOf(link)));
  assert.ok(
    !JSON.stringify(await server.db.selectFrom('signInLinks').selectAll().execute()).includes(tokenOf(link)),
  );
});

test('the first proof of an address ends its earlier sign-ins and password, and a later one does not', async () => {
  const { owner } = await foundCompany(server);
  const stream = await listen(server, owner);
  const proven = await useLink(owner.email);
  assert.deepEqual([proven.user.id, proven.isNew, proven.passwordEnded], [owner.user.id, false, true]);
  await stream.ended;
  await assert.rejects(owner.get('/me'), { status: 401 });
  await assert.rejects(anybody.post('/auth/login', { email: owner.email, password: PASSWORD }), {
    status: 401,
  });

  const phone = clientFor(server, proven);
  await phone.put('/me/password', { password: 'a second passphrase' });
  assert.equal((await useLink(owner.email)).passwordEnded, false);
  await phone.get('/me');
  await anybody.post('/auth/login', { email: owner.email, password: 'a second passphrase' });
});

test('a sign-in by link may replace a forgotten password, for 15 minutes', async () => {
  const email = 'forgetful@example.com';
  await clientFor(server, await useLink(email)).put('/me/password', { password: 'soon forgotten' });
  const prompt = clientFor(server, await useLink(email));
  await prompt.put('/me/password', { password: 'remembered now' });

  const slow = clientFor(server, await useLink(email));
  assert.deepEqual(await slow.get('/me/password'), { needsCurrent: false });
  server.advanceClock(15 * MINUTE_MS);
  await assert.rejects(slow.put('/me/password', { password: 'too late for this' }), {
    fields: { currentPassword: 'Enter your current password.' },
  });
});

test('with no SMTP server, Sign in is told so and the mail is a private file, linking to the public address', async () => {
  assert.deepEqual(await anybody.get('/auth/options'), {
    sendsMail: true,
    needsInvite: false,
    mayFound: true,
  });
  const visitor = clientFor(withoutSmtp);
  assert.deepEqual(await visitor.get('/auth/options'), {
    sendsMail: false,
    needsInvite: false,
    mayFound: true,
  });
  await visitor.post('/auth/magic-link', { email: 'ana@example.com' });

  const folder = path.join(withoutSmtp.services.settings.dataDir, 'mail');
  const file = path.join(folder, readdirSync(folder)[0]);
  assert.equal(statSync(file).mode & 0o777, 0o600);
  const [, token] = readFileSync(file, 'utf8').match(
    /^https:\/\/crew\.example\.com\/sign-in-link#token=(\S+)/m,
  );
  assert.equal((await visitor.post('/auth/magic-link/verify', { token })).user.email, 'ana@example.com');
});
