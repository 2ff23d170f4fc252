import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@gig/core/days';
import { north, staffedSite } from '../support/attendance.ts';
import { givePin, PIN, startKiosk } from '../support/kiosks.ts';
import { readEveryRow } from '../support/routes/rehearsal.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });
const WRONG = { status: 400, message: 'That PIN is wrong.' };

async function siteWithKiosk() {
  server.setClock(NOW);
  const site = await staffedSite(server, { seats: 50 });
  return { ...site, kiosk: await startKiosk(server, site.manager, site.branch) };
}

async function guessWrong(kiosk, person, count) {
  for (let guess = 0; guess < count; guess += 1) await assert.rejects(kiosk.enterPin(person, '9090'), WRONG);
}

test('a manager gives 40 people with no account their PINs at once, and each opens only its own name', async () => {
  const { manager, branch, kiosk } = await siteWithKiosk();
  const people = [];
  for (let count = 1; count <= 40; count += 1)
    people.push(await manager.post('members', { displayName: `Guard ${count}`, branchIds: [branch.id] }));
  await assert.rejects(kiosk.enterPin(people[0]), { status: 400, message: /no PIN yet/ });

  const { items } = await manager.post('kiosk-pins', { memberIds: people.map(({ id }) => id) });
  assert.equal(items.length, 40);
  for (const { memberId, pin } of items) await kiosk.enterPin({ id: memberId }, pin);
  const other = items.find(({ pin }) => pin !== items[0].pin);
  await assert.rejects(kiosk.enterPin({ id: items[0].memberId }, other.pin), WRONG);
  const holders = (await manager.get(`kiosk-pins?branchId=${branch.id}`)).items;
  assert.deepEqual(
    holders.filter(({ hasPin }) => !hasPin).map(({ displayName }) => displayName),
    ['Wes Amari'],
  );
});

test('a second manager’s press takes nobody’s PIN away, unless it asks to replace them', async () => {
  const { owner, manager, worker, kiosk } = await siteWithKiosk();
  const memberIds = [worker.id];
  const [first] = (await manager.post('kiosk-pins', { memberIds })).items;
  assert.deepEqual(await owner.post('kiosk-pins', { memberIds }), { items: [] });
  await kiosk.enterPin(worker, first.pin);
  const [second] = (await owner.post('kiosk-pins', { memberIds, replace: true })).items;
  await kiosk.enterPin(worker, second.pin);
});

test('a manager gives no other manager a PIN, as that would let them punch as that manager', async () => {
  const { owner, manager, hire, branch } = await siteWithKiosk();
  const other = await hire('manager', { branch });
  await assert.rejects(manager.post('kiosk-pins', { memberIds: [other.id] }), { status: 403 });
  await assert.rejects(manager.post('kiosk-pins', { memberIds: [owner.id] }), { status: 404 });
  assert.equal((await owner.post('kiosk-pins', { memberIds: [other.id] })).items.length, 1);
});

test('neither a PIN nor a kiosk’s token is stored, not even as the answer to a repeat', async () => {
  const { manager, worker, branch } = await siteWithKiosk();
  const key = { 'idempotency-key': 'once' };
  const order = { memberIds: [worker.id], replace: true };
  const { items } = await manager.post('kiosk-pins', order, key);
  const { token } = await manager.post('kiosks', { branchId: branch.id, name: 'Canteen' }, key);
  assert.deepEqual(await manager.post('kiosk-pins', order, key), { alreadyDone: true });
  const stored = [...(await readEveryRow(server.db, ['idempotencyKeys', 'kiosks', 'kioskPins']))].join();
  assert.ok(!stored.includes(token) && !new RegExp(`"${items[0].pin}\\\\?"`).test(stored));
});

test('a worker changes their PIN at the kiosk with the present one, or in the app, and never to an easy one', async () => {
  const { worker, kiosk } = await siteWithKiosk();
  const change = (pin, newPin) => kiosk.put('/kiosk/pin', { memberId: worker.id, pin, newPin });
  await givePin(worker);
  await assert.rejects(change('9090', '2580'), WRONG);
  for (const easy of ['1111', '1234', '9876']) await assert.rejects(change(PIN, easy), /too easy/);
  await change(PIN, '٢٥٨٠');
  await assert.rejects(kiosk.enterPin(worker), WRONG);
  await kiosk.enterPin(worker, '2580');
});

test('five wrong PINs stop that name for 15 minutes at every kiosk, and nobody else', async () => {
  const { manager, worker, branch, kiosk } = await siteWithKiosk();
  await Promise.all([givePin(worker), givePin(manager)]);
  const guesses = await Promise.allSettled(Array.from({ length: 12 }, () => kiosk.enterPin(worker, '9090')));
  assert.equal(guesses.filter(({ reason }) => reason.status === 400).length, 5);

  const second = await startKiosk(server, manager, branch);
  await assert.rejects(second.enterPin(worker), { status: 429, message: /in 15 min/ });
  await assert.rejects(kiosk.put('/kiosk/pin', { memberId: worker.id, pin: PIN, newPin: PIN }), {
    status: 429,
  });
  await kiosk.enterPin(manager);
  server.advanceClock(15 * MINUTE_MS);
  for (let count = 0; count < 20; count += 1) await kiosk.enterPin(worker);
});

test('fifteen wrong PINs stop that name for the day, until a manager gives a new one', async () => {
  const { manager, worker, kiosk } = await siteWithKiosk();
  await givePin(worker);
  for (let round = 0; round < 3; round += 1) {
    await guessWrong(kiosk, worker, 5);
    server.advanceClock(HOUR_MS);
  }
  await assert.rejects(kiosk.enterPin(worker), { status: 429, message: /in 21 h/ });
  const { items } = await manager.post('kiosk-pins', { memberIds: [worker.id], replace: true });
  await kiosk.enterPin(worker, items[0].pin);
});

test('only the PIN of somebody who oversees the branch leaves kiosk mode, and guesses at it are throttled', async () => {
  const { manager, worker, hire, addBranch, kiosk } = await siteWithKiosk();
  const elsewhere = await hire('manager', { branch: await addBranch({ name: 'Hilltop', ...north(9000) }) });
  await Promise.all([givePin(manager), givePin(worker, '2580'), givePin(elsewhere, '1357')]);
  const leave = (pin) => kiosk.post('/kiosk/leave', { pin });
  for (const pin of ['2580', '1357', '9090', '9091', '9092'])
    await assert.rejects(leave(pin), { status: 400 });
  await assert.rejects(leave(PIN), { status: 429 });
  await kiosk.enterPin(manager);

  server.advanceClock(15 * MINUTE_MS);
  await leave(PIN);
  await assert.rejects(kiosk.people(), { code: 'access_removed' });
  assert.deepEqual(await manager.get('kiosks'), { items: [] });
});

test('people are offered a PIN only once a branch of theirs has a kiosk', async () => {
  const { manager, worker, branch, hire, addBranch } = await staffedSite(server);
  const elsewhere = await hire('worker', { branch: await addBranch({ name: 'Hilltop', ...north(9000) }) });
  assert.deepEqual(await worker.get('kiosk-pin'), { hasPin: false, hasKiosk: false });
  await startKiosk(server, manager, branch);
  await givePin(worker);
  assert.deepEqual(await worker.get('kiosk-pin'), { hasPin: true, hasKiosk: true });
  assert.deepEqual(await elsewhere.get('kiosk-pin'), { hasPin: false, hasKiosk: false });
});
