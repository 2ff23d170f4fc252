import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSignInLink } from '../../src/modules/accounts/links.ts';
import { checkIn } from '../support/attendance.ts';
import { installation } from '../support/command.ts';
import { clientFor, foundCompany, PASSWORD } from '../support/company.ts';
import { startStandIn } from '../support/standIn.ts';

const signUpAs = async (server, name, code) => {
  const body = { email: `${name}@example.com`, password: PASSWORD, displayName: name, code };
  return clientFor(server, await clientFor(server).post('/auth/signup', body));
};

test('the operator lists organisations, and removes one only when sure, with the server stopped', async (t) => {
  const site = await installation(t);
  const first = await site.serve();
  const [gone, twin] = [await foundCompany(first), await foundCompany(first)];
  await checkIn(first, gone.owner);
  await first.stop();

  const listed = (await site.succeed(['organisations'])).split('\n');
  assert.equal(listed.length, 2);
  assert.match(
    listed[0],
    new RegExp(`^${gone.id} .* 1 of \\d+ seats  Harbour Security  \\(${gone.owner.email}\\)$`),
  );
  assert.match((await site.run(['remove-organisation', 'Harbour Security', '--yes'])).err, /^Several/);
  assert.match((await site.run(['remove-organisation', gone.id])).err, /^Nothing was removed/);
  assert.match(await site.succeed(['remove-organisation', gone.owner.email, '--yes']), /Removed\.$/);
  assert.equal(await site.succeed(['organisations']), listed[1]);

  const second = await site.serve();
  assert.deepEqual((await clientFor(second, gone.owner).get('/me')).memberships, []);
  assert.equal((await clientFor(second, twin.owner).get('')).id, twin.id);
});

test('removing an organisation beside a running server shuts it out at once, and ends even if that server stops', async (t) => {
  const site = await installation(t);
  const server = await site.serve();
  const [gone, neighbour] = [await foundCompany(server), await foundCompany(server)];
  const removing = site.succeed(['remove-organisation', gone.id, '--yes']);
  await t.waitFor(() => assert.rejects(gone.owner.get(''), { status: 404 }), { timeout: 30_000 });
  assert.equal((await checkIn(server, neighbour.owner)).status, 'open');
  await server.stop();
  assert.match(await removing, /Removed/);
  assert.doesNotMatch(await site.succeed(['organisations']), new RegExp(gone.id));
});

test('with sign-up closed the first Owner gets in, and after them only the invited, once for each code', async (t) => {
  const server = await startStandIn({ signUp: 'invited' });
  t.after(() => server.close());
  const options = async () => {
    const { needsInvite, mayFound } = await clientFor(server).get('/auth/options');
    return { needsInvite, mayFound };
  };
  assert.deepEqual(await options(), { needsInvite: false, mayFound: true });
  const { id, owner } = await foundCompany(server);
  assert.deepEqual(await options(), { needsInvite: true, mayFound: false });

  await assert.rejects(signUpAs(server, 'stranger'), { status: 403, message: /invited people only/ });
  await assert.rejects(signUpAs(server, 'stranger', 'AAAA-AAAA'), (error) => !!error.fields.code);
  const linkFor = async (email) => ({
    token: (await makeSignInLink(server.services, { email })).split('token=')[1],
  });
  const verify = async (email) => clientFor(server).post('/auth/magic-link/verify', await linkFor(email));
  await assert.rejects(verify('stranger@example.com'), { status: 403 });

  const { code } = await owner.post('invites', { role: 'worker' });
  const tries = await Promise.allSettled(
    ['wes', 'ida'].map((name) => signUpAs(server, name, code.toLowerCase())),
  );
  const [worker, ...others] = tries.flatMap(({ value }) => value ?? []);
  assert.deepEqual(others, []);
  assert.equal((await server.db.selectFrom('users').select('id').execute()).length, 2);
  const { user, memberships } = await worker.get('/me');
  assert.deepEqual([memberships[0].organisation.id, memberships[0].member.role], [id, 'worker']);
  await assert.rejects(worker.post('/orgs', { name: 'Mine', timeZone: 'UTC' }), { status: 403 });
  assert.equal((await verify(user.email)).isNew, false);
});

test('with sign-up closed the operator adds an organisation, and its code makes an Owner', async (t) => {
  const site = await installation(t, { SIGN_UP: 'invited' });
  const server = await site.serve();
  await foundCompany(server);
  assert.equal((await site.run(['add-organisation', 'Dock Crew', 'Mars/Olympus'])).code, 1);
  const code = await site.succeed(['add-organisation', 'Dock Crew', 'Europe/London']);
  const [{ organisation, member }] = (await (await signUpAs(server, 'noor', code)).get('/me')).memberships;
  assert.deepEqual(
    [organisation.name, organisation.timeZone, member.role],
    ['Dock Crew', 'Europe/London', 'owner'],
  );
});
