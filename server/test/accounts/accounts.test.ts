import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { knownZone } from '@gig/core/zone';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const anybody = clientFor(server);

test('an address matches whatever its letter case or surrounding spaces', async () => {
  const { user } = await anybody.post('/auth/signup', {
    email: ' Ana@Example.COM ',
    password: PASSWORD,
    displayName: ' Ana ',
  });
  assert.deepEqual([user.email, user.displayName], ['ana@example.com', 'Ana']);
  assert.equal(
    (await anybody.post('/auth/login', { email: 'ANA@example.com  ', password: PASSWORD })).user.id,
    user.id,
  );
  await assert.rejects(
    anybody.post('/auth/signup', { email: 'ana@EXAMPLE.com', password: PASSWORD, displayName: 'Ana' }),
    {
      code: 'invalid',
      fields: { email: 'This address already has an account. Sign in instead.' },
    },
  );
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server);
  const wrong = await anybody.send('POST', '/auth/login', { email, password: 'not the password' });
  const unknown = await anybody.send('POST', '/auth/login', {
    email: 'nobody@example.com',
    password: PASSWORD,
  });
  assert.equal(wrong.status, 401);
  assert.deepEqual(unknown.body, wrong.body);
});

test('bad input is named field by field, in words', async () => {
  await assert.rejects(anybody.post('/auth/signup', { email: 'ana', password: 'short' }), {
    status: 400,
    fields: {
      displayName: 'Fill this in.',
      email: 'Enter an e-mail address, such as name@example.com.',
      password: 'Use at least 8 characters.',
    },
  });
});

test('neither a password nor a token is stored as it was given', async () => {
  const { token, user } = await signUp(server);
  const stored = await server.db
    .selectFrom('users')
    .innerJoin('sessions', 'userId', 'id')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  assert.match(stored.passwordHash, /^argon2id\$/);
  assert.ok(![token, PASSWORD].some((secret) => JSON.stringify(stored).includes(secret)));
});

test('signing out ends that sign-in and no other', async () => {
  const person = await signUp(server);
  const otherPhone = clientFor(
    server,
    await anybody.post('/auth/login', { email: person.email, password: PASSWORD }),
  );
  assert.equal((await person.send('POST', '/auth/logout')).status, 204);
  await assert.rejects(person.get('/me'), { status: 401, code: 'unauthenticated' });
  const { sessionId, ...account } = await otherPhone.get('/me');
  assert.deepEqual(account, { user: person.user, memberships: [], clockRules: {} });
});

test('a sign-in lasts while it is used, and ends after 90 idle days', async () => {
  const [busy, idle] = [await signUp(server), await signUp(server)];
  server.advanceClock(60 * DAY_MS);
  await busy.get('/me');
  server.advanceClock(31 * DAY_MS);
  assert.equal((await busy.send('GET', '/me')).status, 200);
  assert.equal((await idle.send('GET', '/me')).status, 401);
});

test('a new password needs the current one, and ends every other sign-in', async () => {
  const person = await signUp(server);
  const signIn = (password) => anybody.post('/auth/login', { email: person.email, password });
  const otherPhone = clientFor(server, await signIn(PASSWORD));
  await assert.rejects(
    person.put('/me/password', { currentPassword: 'a guess', password: 'a new passphrase' }),
    {
      fields: { currentPassword: 'This is not your current password.' },
    },
  );
  await person.put('/me/password', { currentPassword: PASSWORD, password: 'a new passphrase' });
  await person.get('/me');
  await assert.rejects(otherPhone.get('/me'), { status: 401 });
  await assert.rejects(signIn(PASSWORD), { status: 401 });
  await signIn('a new passphrase');
});

test('a new name shows in each of the person’s organisations, and colleagues hear of it', async () => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  await worker.post('/orgs', { name: 'Side job', timeZone: 'UTC' });
  const stream = await listen(server, company.owner);
  await worker.patch('/me', { displayName: ' Wesley Amari ' });
  await stream.next('org.changed');
  stream.close();
  const { user, memberships } = await worker.get('/me');
  const names = [user, ...memberships.map(({ member }) => member)].map(({ displayName }) => displayName);
  assert.deepEqual(names, ['Wesley Amari', 'Wesley Amari', 'Wesley Amari']);
});

test('creating an organisation again with its id makes no second one, and gives a stranger nothing', async () => {
  const [person, stranger] = [await signUp(server), await signUp(server)];
  const wanted = { id: randomUUID(), name: 'Harbour', timeZone: 'europe/london' };
  assert.deepEqual(await person.post('/orgs', wanted), await person.post('/orgs', wanted));
  assert.equal((await person.get('/me')).memberships.length, 1);
  await assert.rejects(stranger.post('/orgs', wanted), { code: 'invalid' });
});

test('time zones are listed by their present city and country, and each is accepted as it is', async () => {
  const { items } = await (await signUp(server)).get('/time-zones');
  assert.deepEqual(
    items.find(({ zone }) => zone === 'Asia/Kolkata'),
    {
      zone: 'Asia/Kolkata',
      formerZone: 'Asia/Calcutta',
      offsetMin: 330,
      place: 'Kolkata, India',
      clockName: 'India Standard Time',
    },
  );
  assert.equal(items.find(({ zone }) => zone === 'Europe/Berlin').place, 'Berlin, Germany');
  assert.deepEqual(
    items.filter(({ zone }) => knownZone(zone) !== zone),
    [],
  );
});
