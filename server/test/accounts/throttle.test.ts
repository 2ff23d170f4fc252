import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@gig/core/days';
import { buildApi } from '../../src/app.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { clientFor, foundCompany, PASSWORD, signUp, SITE } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';

const now = '2026-06-12T09:00:00Z';
const server = await serverForFile({ now });
const behindProxy = await serverForFile({ now, trustProxy: 1 });
const anybody = clientFor(server);

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const tally = (answers) =>
  answers.reduce((seen, { status }) => ({ ...seen, [status]: (seen[status] ?? 0) + 1 }), {});
const logIn = (at, email, password, from) =>
  clientFor(at).send('POST', '/auth/login', { email, password }, from && { 'x-forwarded-for': from });

test('after ten wrong passwords, also sent together, an account waits 15 minutes and its colleagues do not', async () => {
  const [person, colleague] = [await signUp(server), await signUp(server)];
  assert.deepEqual(tally(await times(14, () => logIn(server, person.email, 'a guess'))), { 401: 10, 429: 4 });
  const refused = await logIn(server, person.email.toUpperCase(), PASSWORD);
  assert.deepEqual(refused.body, {
    code: 'rate_limited',
    message: 'Too many attempts. Try again in 15 minutes.',
    reason: { code: 'accounts.tooManyAttempts', params: { count: 15 } },
  });
  assert.equal(refused.headers.get('retry-after'), '900');
  assert.equal((await logIn(server, colleague.email, PASSWORD)).status, 200);

  server.advanceClock(15 * MINUTE_MS);
  for (let again = 0; again < 12; again += 1)
    assert.equal((await logIn(server, person.email, PASSWORD)).status, 200);
});

test('the count holds on a second server with the same database', async () => {
  await times(10, () => logIn(server, 'shared@example.com', 'a guess'));
  const { app } = await buildApi(server.services);
  const answer = await app.inject({
    method: 'POST',
    url: '/auth/login',
    payload: { email: 'shared@example.com', password: 'a guess' },
  });
  await app.close();
  assert.equal(answer.statusCode, 429);
});

test('behind a named proxy, only the proxy’s own word counts', async () => {
  const { email } = await signUp(behindProxy);
  const proxied = await times(11, (index) =>
    logIn(behindProxy, email, 'a guess', `192.0.2.${index}, 198.51.100.7`),
  );
  assert.deepEqual(tally(proxied), { 401: 10, 429: 1 });
  assert.equal((await logIn(behindProxy, email, PASSWORD, '198.51.100.8')).status, 200);
});

test('guesses at one account from many addresses stop at 50', async () => {
  const answers = await times(52, (index) =>
    logIn(behindProxy, 'wanted@example.com', 'a guess', `192.0.2.${index}`),
  );
  assert.deepEqual(tally(answers), { 401: 50, 429: 2 });
});

test('TRUST_PROXY is a count of proxies or a list of their addresses', () => {
  const read = (TRUST_PROXY) => readSettings({ TRUST_PROXY }).trustProxy;
  assert.deepEqual(['', '2', 'true', 'False', '10.0.0.0/8, ::1'].map(read), [
    undefined,
    2,
    1,
    0,
    ['10.0.0.0/8', '::1'],
  ]);
  assert.throws(() => read('nginx'), /TRUST_PROXY must be the number of proxies/);
});

test('invite codes, links, current passwords and mails are each throttled', async () => {
  const person = await signUp(server);
  const codes = await times(11, () => person.send('POST', '/invites/redeem', { code: 'AAAAAAAA' }));
  assert.deepEqual(tally(codes), { 400: 10, 429: 1 });
  const links = await times(21, () => anybody.send('POST', '/auth/magic-link/verify', { token: 'a-guess' }));
  assert.deepEqual(tally(links), { 401: 20, 429: 1 });
  const changes = await times(11, () =>
    person.send('PUT', '/me/password', { currentPassword: 'a guess', password: PASSWORD }),
  );
  assert.deepEqual(tally(changes), { 400: 10, 429: 1 });
  const mails = await times(6, () => anybody.send('POST', '/auth/magic-link', { email: person.email }));
  assert.deepEqual(tally(mails), { 202: 5, 429: 1 });
});

test('a crew of 200 behind one address signs up, mistypes, signs in, joins and checks in together', async () => {
  const company = await foundCompany(server, { seats: 201 });
  const records = await times(200, async () => {
    const { code } = await company.owner.post('invites', { role: 'worker' });
    const { email } = await signUp(server);
    assert.equal((await logIn(server, email, 'a slip of the thumb')).status, 401);
    const { token } = await anybody.post('/auth/login', { email, password: PASSWORD });
    const phone = clientFor(server, { token, orgId: company.id });
    await phone.post('/invites/redeem', { code });
    const at = server.now();
    return phone.send('POST', 'attendance/check-in', { at, sentAt: at, ...SITE, accuracyM: 10 });
  });
  assert.deepEqual(tally(records), { 201: 200 });
});
