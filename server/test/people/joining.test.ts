import assert from 'node:assert/strict';
import { test } from 'node:test';
import migration from '../../src/migrations/011-home-branches.ts';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();
const anybody = clientFor(server);

test('a code names its organisation and role, and joining again after a lost answer gives the same member', async () => {
  const { owner, addBranch } = await foundCompany(server);
  const { code } = await owner.post('invites', { role: 'manager', branchId: (await addBranch()).id });
  const [person, other] = [await signUp(server), await signUp(server)];
  const offer = { organisationName: 'Harbour Security', role: 'manager', branchName: 'Dockside' };
  assert.deepEqual(await person.post('/invites/look-up', { code: `Code: ${code}.` }), offer);

  server.loseAnswer({ match: /redeem/, times: 1 });
  await assert.rejects(person.post('/invites/redeem', { code }));
  const member = await person.post('/invites/redeem', { code });
  assert.deepEqual(
    (await person.get('/me')).memberships.map((each) => each.member),
    [member],
  );

  await owner.patch(`members/${member.id}`, { status: 'deactivated' });
  for (const who of [person, other]) {
    for (const address of ['/invites/look-up', '/invites/redeem'])
      await assert.rejects(who.post(address, { code }), { code: 'invite_invalid' });
  }
});

test('looking codes up counts as guessing them', async () => {
  const person = await signUp(server);
  for (let guess = 0; guess < 10; guess += 1)
    await person.send('POST', '/invites/look-up', { code: 'AAAAAAAA' });
  await assert.rejects(person.post('/invites/redeem', { code: 'AAAAAAAA' }), { code: 'rate_limited' });
});

test('a sign-in’s id ends it and its streams, and signs nobody in', async () => {
  const { owner } = await foundCompany(server);
  const elsewhere = clientFor(
    server,
    await anybody.post('/auth/login', { email: owner.email, password: PASSWORD }),
  );
  const { sessionId } = await owner.get('/me');
  await assert.rejects(clientFor(server, { token: sessionId }).get('/me'), { status: 401 });

  const stream = await listen(server, owner);
  for (let times = 0; times < 2; times += 1) await anybody.post('/auth/end-session', { sessionId });
  await stream.ended;
  await assert.rejects(owner.get('/me'), { status: 401 });
  assert.equal((await elsewhere.get('/me')).user.id, owner.user.id);
});

test('an address is stored plain, and accounts from before sign in under either spelling', async () => {
  const signIn = async (email) => (await anybody.post('/auth/login', { email, password: PASSWORD })).user.id;
  const made = await anybody.post('/auth/signup', {
    email: '‘O’Hara@example.com’',
    password: PASSWORD,
    displayName: 'Pat',
  });
  assert.equal(made.user.email, "o'hara@example.com");

  const stored = ['o’brien@example.com', "'sam@example.com'", 'o’hara@example.com'];
  const [curly, quoted, twin] = await Promise.all(stored.map(async () => (await signUp(server)).user.id));
  await server.services.store.write({ name: 'upgrade' }, async ({ db }) => {
    for (const [index, id] of [curly, quoted, twin].entries())
      await db.updateTable('users').set({ email: stored[index] }).where('id', '=', id).execute();
    await migration.at(-1)(db);
  });
  for (const [email, id] of [
    ['o’brien@example.com', curly],
    ["o'brien@example.com", curly],
    ["'sam@example.com'", quoted],
    ['sam@example.com', quoted],
    ['o’hara@example.com', twin],
    ["o'hara@example.com", made.user.id],
  ])
    assert.equal(await signIn(email), id, email);
});

test('a name that was changed on another device meanwhile is not overwritten unseen', async () => {
  const person = await signUp(server, 'Sam');
  const seen = { displayName: 'Sam' };
  await person.patch('/me', { displayName: 'Samuel', seen });
  await assert.rejects(person.patch('/me', { displayName: 'Sammy', seen }), {
    theirs: { displayName: 'Samuel' },
  });
});
