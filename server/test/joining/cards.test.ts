import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { checkIn, staffedSite } from '../support/attendance.ts';
import { issueCard, signInByCard, useCard } from '../support/cards.ts';
import { foundCompany, signUp } from '../support/company.ts';
import { serverForFile } from '../support/suite.ts';
import { placesHolding } from '../support/traces.ts';

const NOW = '2026-06-10T09:00:00Z';
const server = await serverForFile({ now: NOW });
beforeEach(() =>
  server.services.store.write({ name: 'attempts' }, ({ db }) => db.deleteFrom('attempts').execute()),
);
beforeEach(() => server.setClock(NOW));

const SIGNED_OUT = { status: 401 };

async function crew() {
  const site = await staffedSite(server, { seats: 9 });
  return { ...site, guard: await site.manager.post('members', { displayName: 'Noor Haddad' }) };
}

test('cards for many come in name order, and each signs its own person in, who can check in', async () => {
  const { manager, guard } = await crew();
  const other = await manager.post('members', { displayName: 'Ada Berg' });
  const { items } = await manager.post('sign-in-cards', { memberIds: [guard.id, other.id] });
  assert.deepEqual(
    items.map(({ displayName }) => displayName),
    ['Ada Berg', 'Noor Haddad'],
  );
  const { user } = await useCard(server, items[0].token);
  assert.partialDeepStrictEqual(user, { email: null, displayName: 'Ada Berg' });
  const noor = await signInByCard(server, manager, guard);
  assert.equal((await checkIn(server, noor)).memberId, guard.id);
});

test('a card is long, is stored nowhere, and is good once, also when scanned twice at once', async () => {
  const { manager, guard } = await crew();
  const { items } = await manager.post(
    'sign-in-cards',
    { memberIds: [guard.id] },
    { 'idempotency-key': 'one' },
  );
  const [{ token }] = items;
  assert.match(token, /^[\w-]{43}$/);
  assert.deepEqual(await placesHolding(server, [token]), []);
  const scans = await Promise.allSettled([useCard(server, token), useCard(server, token)]);
  assert.deepEqual(scans.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a card is good for 7 days', async () => {
  const { manager, guard } = await crew();
  const other = await manager.post('members', { displayName: 'Ada Berg' });
  const tokens = [await issueCard(manager, guard), await issueCard(manager, other)];
  server.advanceClock(7 * DAY_MS - 1);
  await useCard(server, tokens[0]);
  server.advanceClock(1);
  await assert.rejects(useCard(server, tokens[1]), SIGNED_OUT);
});

test('another card ends the old sign-in and the old card at once, and each issue is in the history', async () => {
  const { owner, manager, worker, guard } = await crew();
  const lostPhone = await signInByCard(server, manager, guard);
  const record = await checkIn(server, lostPhone);
  const unused = await issueCard(manager, guard);
  await assert.rejects(lostPhone.get('home'), SIGNED_OUT);
  const newPhone = await signInByCard(server, owner, guard);
  await assert.rejects(useCard(server, unused), SIGNED_OUT);
  assert.equal((await newPhone.get(`attendance/${record.id}`)).memberId, guard.id);

  const history = `members/${guard.id}/sign-in-cards`;
  assert.deepEqual(
    (await newPhone.get(history)).items.map(({ issuerName, state }) => `${issuerName}: ${state}`),
    ['Olivia Hart: used', 'Mina Patel: revoked', 'Mina Patel: used'],
  );
  await assert.rejects(worker.get(history), { status: 404 });
});

test('a card opens its one organisation: it founds and joins no other, and takes no password or name', async () => {
  const { manager, guard } = await crew();
  const noor = await signInByCard(server, manager, guard);
  const elsewhere = await foundCompany(server);
  const { code } = await elsewhere.owner.post('invites', { role: 'worker' });
  for (const attempt of [
    () => noor.post('/orgs', { name: 'Mine', timeZone: 'UTC' }),
    () => noor.post('/invites/redeem', { code }),
    () => noor.put('/me/password', { password: 'a long passphrase' }),
    () => noor.patch('/me', { displayName: 'N' }),
  ])
    await assert.rejects(attempt, { status: 403 });
  assert.equal((await noor.get('/me')).memberships.length, 1);
});

test('no card is issued for an e-mail account, an Owner or a leaver, nor by a manager for a manager', async () => {
  const { owner, manager, worker, guard, branch } = await crew();
  const add = (role) => owner.post('members', { displayName: role, role, branchIds: [branch.id] });
  const [deputy, heir, leaver] = [await add('manager'), await add('owner'), await add('worker')];
  const leaversCard = await issueCard(manager, leaver);
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  await assert.rejects(useCard(server, leaversCard), SIGNED_OUT);
  for (const { id } of [worker, heir, leaver])
    await assert.rejects(owner.post('sign-in-cards', { memberIds: [guard.id, id] }), { status: 400 });
  assert.deepEqual((await owner.get(`members/${guard.id}/sign-in-cards`)).items, []);
  await assert.rejects(issueCard(manager, deputy), { status: 403 });
  await assert.rejects(manager.post('invites', { memberId: deputy.id }), { status: 403 });
  await issueCard(owner, deputy);
});

test('a promotion ends the ways in that a manager gave or could read, and keeps an Owner’s card', async () => {
  const { owner, manager, guard } = await crew();
  const promote = (role) => owner.patch(`members/${guard.id}`, { role });
  const byManager = await signInByCard(server, manager, guard);
  const { code } = await manager.post('invites', { memberId: guard.id });
  await promote('manager');
  await assert.rejects(byManager.get('home'), SIGNED_OUT);
  await assert.rejects((await signUp(server)).post('/invites/redeem', { code }), { code: 'invite_invalid' });

  await promote('worker');
  const byOwner = await signInByCard(server, owner, guard);
  await owner.post('invites', { memberId: guard.id });
  const [read] = (await manager.get('invites')).items;
  await promote('manager');
  await byOwner.get('seats');
  await assert.rejects((await signUp(server)).post('/invites/redeem', { code: read.code }), {
    code: 'invite_invalid',
  });
  await assert.rejects(promote('owner'), { status: 400 });
});

test('the unused cards of a manager who leaves stop working', async () => {
  const { owner, manager, guard } = await crew();
  const token = await issueCard(manager, guard);
  await owner.patch(`members/${manager.id}`, { status: 'deactivated' });
  await assert.rejects(useCard(server, token), SIGNED_OUT);
});

test('joining with an address takes the place of the card, and keeps the records', async () => {
  const { manager, guard } = await crew();
  const byCard = await signInByCard(server, manager, guard);
  const record = await checkIn(server, byCard);
  const { code } = await manager.post('invites', { memberId: guard.id });
  const noor = await signUp(server, 'Noor');
  await noor.post('/invites/redeem', { code });
  await assert.rejects(byCard.get('/me'), SIGNED_OUT);
  assert.equal((await noor.get(`/orgs/${guard.orgId}/attendance/${record.id}`)).memberId, guard.id);
  await assert.rejects(issueCard(manager, guard), { status: 400 });
});

test('wrong cards are throttled, and a right one still passes', async () => {
  const { manager, guard } = await crew();
  for (let tries = 0; tries < 20; tries += 1) await assert.rejects(useCard(server, 'wrong'), SIGNED_OUT);
  await assert.rejects(useCard(server, 'wrong'), { status: 429 });
  await signInByCard(server, manager, guard);
});
