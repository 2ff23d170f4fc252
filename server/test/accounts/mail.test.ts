import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setDefaultCACertificates } from 'node:tls';
import { clientFor, signUp } from '../support/company.ts';
import { openMailbox } from '../support/mailbox.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-12T09:00:00Z' });
const MAIL_PASSWORD = 'open/sesame';

function makeCertificate() {
  const folder = mkdtempSync(path.join(tmpdir(), 'gig-mail-'));
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key -out cert -subj /CN=mail';
  execFileSync('openssl', [...request.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    cwd: folder,
    stdio: 'ignore',
  });
  const [key, cert] = ['key', 'cert'].map((name) => readFileSync(path.join(folder, name), 'utf8'));
  rmSync(folder, { recursive: true });
  return { key, cert };
}
const trusted = makeCertificate();
setDefaultCACertificates([trusted.cert]);

/** Points the server at a mail server that wants a password, and gives the passwords that reached it. */
async function mailThrough(t, options, { scheme = 'smtp', password = MAIL_PASSWORD } = {}) {
  const logins = [];
  const mailbox = await openMailbox({
    ...trusted,
    authOptional: false,
    disabledCommands: [],
    onAuth(login, { secure }, done) {
      logins.push({ password: login.password, secure });
      done(login.password === MAIL_PASSWORD ? null : new Error('Wrong password'), { user: login.username });
    },
    ...options,
  });
  t.after(mailbox.close);
  server.services.settings.smtpUrl = mailbox.url.replace(
    'smtp://',
    `${scheme}://gig:${encodeURIComponent(password)}@`,
  );
  return { ...mailbox, logins };
}

/** Gives the answer, and what the server logged meanwhile. */
async function askForLink(t, email) {
  const { mock } = t.mock.method(process.stderr, 'write', () => true);
  const { status, body } = await clientFor(server).send('POST', '/auth/magic-link', { email });
  const log = mock.calls.map((call) => call.arguments[0]).join('');
  mock.restore();
  return { status, body, log };
}

const refusing = (words) => ({
  onRcptTo: ({ address }, _session, done) =>
    done(Object.assign(new Error(`<${address.toUpperCase()}>: ${words}`), { responseCode: 550 })),
});

test('a link is delivered with a password, over TLS from the start or after STARTTLS', async (t) => {
  for (const scheme of ['smtps', 'smtp']) {
    const mailbox = await mailThrough(t, { secure: scheme === 'smtps' }, { scheme });
    assert.partialDeepStrictEqual(await askForLink(t, 'ana@example.com'), { status: 202, log: '' });
    assert.match(mailbox.linkFor('ana@example.com'), /#token=/);
    assert.deepEqual(mailbox.logins, [{ password: MAIL_PASSWORD, secure: true }]);
  }
});

test('the password goes to no server that offers no STARTTLS, or whose certificate is not trusted', async (t) => {
  for (const options of [{ disabledCommands: ['STARTTLS'], allowInsecureAuth: true }, makeCertificate()]) {
    const { logins } = await mailThrough(t, options);
    const { status, log } = await askForLink(t, 'ben@example.com');
    assert.deepEqual([status, logins], [424, []]);
    assert.match(log, /STARTTLS|certificate/);
  }
});

test('a wrong password is shown as a failure, and is not in the log', async (t) => {
  await mailThrough(t, {}, { password: 'mistyped' });
  const { status, log } = await askForLink(t, 'ben@example.com');
  assert.equal(status, 424);
  assert.match(log, /EAUTH/);
  assert.doesNotMatch(log, /mistyped/);
});

test('a refusal is shown and logged, alike with an account and without, and the log names nobody', async (t) => {
  const { email } = await signUp(server);
  for (const words of ['Relaying denied', 'Sender address rejected: User unknown']) {
    await mailThrough(t, refusing(words));
    const [known, stranger] = [await askForLink(t, email), await askForLink(t, 'stranger@example.com')];
    assert.deepEqual([known.status, known.body.code], [424, 'mail_failed']);
    assert.deepEqual([stranger.status, stranger.body], [known.status, known.body]);
    assert.ok(known.log.includes(words));
    assert.doesNotMatch(known.log, /example\.com/i);
  }
});

test('a mailbox that does not exist is logged, and not given away', async (t) => {
  await mailThrough(t, refusing('User unknown in relay recipient table'));
  const { status, log } = await askForLink(t, 'gone@example.com');
  assert.equal(status, 202);
  assert.match(log, /User unknown/);
});

test('failed sends leave the person all five of their links', async (t) => {
  const statuses = [];
  for (const options of [refusing('Relaying denied'), {}]) {
    await mailThrough(t, options);
    for (let count = 0; count < 6; count += 1) statuses.push((await askForLink(t, 'cy@example.com')).status);
  }
  assert.deepEqual(statuses, [...Array(6).fill(424), ...Array(5).fill(202), 429]);
});

test('a mail server that trickles for ever is given up on, and hung up on', async (t) => {
  const trickling = createServer((socket) => {
    socket.write('220 Ready\r\n');
    const drip = setInterval(() => socket.write('250-Still here\r\n'), 200);
    socket
      .on('error', () => undefined)
      .on('close', () => clearInterval(drip))
      .resume();
  });
  await once(trickling.listen(0, '127.0.0.1'), 'listening');
  t.after(() => once(trickling.close(), 'close'));
  server.services.settings.smtpUrl = `smtp://127.0.0.1:${trickling.address().port}`;
  const { status, log } = await askForLink(t, 'dee@example.com');
  assert.equal(status, 424);
  assert.match(log, /over 10 seconds/);
});
