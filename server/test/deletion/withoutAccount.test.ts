import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { issueCard, signInByCard, useCard } from '../support/cards.ts';
import { foundCompany, signUp } from '../support/company.ts';
import { startRestorable } from '../support/restoring.ts';
import { serverForFile } from '../support/suite.ts';
import { placesHolding } from '../support/traces.ts';

const NOW = '2026-06-10T09:00:00Z';
const server = await serverForFile({ now: NOW });

const detailsOf = (name, number) => ({
  displayName: `${name} Quixley`,
  email: `${name.toLowerCase()}@quixley.example`,
  phone: `07700 9001${number}`,
  payrollNumber: `PN-77${number}`,
});
const find = async (owner, { id }) => (await owner.get('members')).items.find((each) => each.id === id);

async function erase(owner, { id }) {
  await owner.patch(`members/${id}`, { status: 'deactivated' });
  await owner.delete(`members/${id}`);
}

test('a card’s holder exports their details and cards, and their erasure leaves none of them', async () => {
  const { owner } = await foundCompany(server);
  const details = detailsOf('Ysolde', 41);
  await owner.post('members', { displayName: 'Has Not Joined' });
  const added = await owner.post('members', { ...details, firstDay: '2026-06-01' });
  const holder = await signInByCard(server, owner, added);
  await owner.post('tasks', { title: `Ring ${details.phone} or ${details.email}` });
  const [{ member, signInCards }] = (await holder.get('/me/export')).organisations;
  assert.partialDeepStrictEqual(member, { ...details, firstDay: '2026-06-01' });
  assert.partialDeepStrictEqual(signInCards, [{ issuedBy: owner.id }]);

  await holder.post('/deletion-requests', { scope: 'me' });
  server.advanceClock(7 * DAY_MS);
  await server.runJobs();
  assert.deepEqual(await placesHolding(server, Object.values(details)), []);
  assert.partialDeepStrictEqual(await find(owner, added), {
    account: 'erased',
    displayName: 'Former member 1',
  });
  await assert.rejects(holder.get('/me'), { status: 401 });
});

test('an Owner erases a leaver who has no e-mail account, and nobody else', async () => {
  const { owner, hire } = await foundCompany(server);
  const details = detailsOf('Zoltan', 42);
  const added = await owner.post('members', details);
  await assert.rejects(owner.delete(`members/${added.id}`), { status: 403 });
  await assert.rejects(erase(owner, await hire('worker')), { status: 403 });
  await erase(owner, added);
  await owner.delete(`members/${added.id}`);
  const { id: taskId } = await owner.post('tasks', { title: 'Lock up' });
  await erase(owner, await owner.post('members', { displayName: 'Bo' }));
  await server.runJobs();
  assert.deepEqual(await placesHolding(server, Object.values(details)), []);
  assert.equal((await owner.get(`tasks/${taskId}`)).title, 'Lock up');
  await assert.rejects(owner.patch(`members/${added.id}`, { status: 'active' }), { status: 403 });
});

test('an organisation’s erasure takes its cards and their accounts', async () => {
  const { id: orgId, owner } = await foundCompany(server);
  const holder = await signInByCard(server, owner, await owner.post('members', detailsOf('Xanthe', 43)));
  await owner.post('/deletion-requests', { scope: 'organisation', orgId });
  server.advanceClock(7 * DAY_MS);
  await server.runJobs();
  assert.deepEqual(await placesHolding(server, ['Xanthe', holder.user.id]), []);
});

test('a restore brings back no used card, ended sign-in or erased person, and erases nobody else', async (t) => {
  const restorable = await startRestorable({ now: NOW });
  t.after(restorable.remove);
  const { owner } = await foundCompany(restorable, { seats: 9 });
  const add = (name, number) => owner.post('members', detailsOf(name, number));
  const [used, erased, upgraded, kept] = await Promise.all(
    ['Una', 'Erin', 'Ulf', 'Kim'].map((name, index) => add(name, 50 + index)),
  );
  const [usedCard, keptCard] = [await issueCard(owner, used), await issueCard(owner, kept)];
  const oldPhone = await signInByCard(restorable, owner, upgraded);
  const backup = await restorable.backUp();

  await useCard(restorable, usedCard);
  await erase(owner, erased);
  const { code } = await owner.post('invites', { memberId: upgraded.id });
  await (await signUp(restorable)).post('/invites/redeem', { code });
  const said = await restorable.restore(backup);

  assert.match(said, /need a new invite or card: 2/);
  assert.doesNotMatch(said, /no sign of an erasure/);
  await assert.rejects(useCard(restorable, usedCard), { status: 401 });
  await assert.rejects(oldPhone.get('/me'), { status: 401 });
  await useCard(restorable, keptCard);
  assert.partialDeepStrictEqual(await find(owner, erased), { account: 'erased', phone: null });
  assert.equal((await find(owner, upgraded)).displayName, 'Ulf Quixley');
});

test('a restore keeps the Owner who handed over to somebody who had only a card at the backup', async (t) => {
  const restorable = await startRestorable({ now: NOW });
  t.after(restorable.remove);
  const { owner } = await foundCompany(restorable);
  const heir = await owner.post('members', { displayName: 'Una' });
  await signInByCard(restorable, owner, heir);
  const backup = await restorable.backUp();

  const { code } = await owner.post('invites', { memberId: heir.id });
  await (await signUp(restorable)).post('/invites/redeem', { code });
  await owner.patch(`members/${heir.id}`, { role: 'owner' });
  await owner.patch(`members/${owner.id}`, { role: 'manager' });
  await restorable.restore(backup);
  await owner.post('invites', { memberId: heir.id });
});
