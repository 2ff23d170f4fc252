import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseOrganisation, erasePerson } from '../../src/modules/deletion/index.ts';
import { staffedSite } from '../support/attendance.ts';
import { givePin, PIN, startKiosk } from '../support/kiosks.ts';
import { startRestorable } from '../support/restoring.ts';
import { serverForFile } from '../support/suite.ts';
import { NOW } from '../support/time.ts';

const server = await serverForFile({ now: NOW });

test('an export has the kiosks that somebody set up and when their PIN was set, and no hash or key', async () => {
  const { manager, branch } = await staffedSite(server);
  const kiosk = await startKiosk(server, manager, branch);
  await givePin(manager);
  await kiosk.punch(manager, 'in');
  const exported = await manager.get('/me/export');
  assert.partialDeepStrictEqual(exported.organisations[0], {
    kioskPins: [{ setBy: manager.id, setAt: NOW }],
    kiosks: [{ id: kiosk.id, name: 'Front gate' }],
    attendance: [{ inKioskId: kiosk.id }],
  });
  assert.doesNotMatch(JSON.stringify(exported), /pinHash|passKey|tokenHash/);
});

test('an erasure takes the PIN and the name, and no waiting punch brings a position back', async () => {
  const { manager, worker, branch } = await staffedSite(server);
  const kiosk = await startKiosk(server, manager, branch, 'Wes Amari’s hut');
  await givePin(worker);
  const { pass } = await kiosk.enterPin(worker);
  await kiosk.press(worker, 'in', { pass }, { 'idempotency-key': 'first' });
  await erasePerson(server.services, worker.user.id);

  const pins = server.db.selectFrom('kioskPins').selectAll().where('memberId', '=', worker.id);
  assert.deepEqual(await pins.execute(), []);
  assert.doesNotMatch(JSON.stringify(await kiosk.get('/kiosk')), /Wes/);
  await assert.rejects(kiosk.press(worker, 'out', { pass }), { status: 404 });
  // The queue's next punch names theirs, and must not take the erasure for a restore.
  await kiosk.press(manager, 'in', {}, { follows: 'POST /kiosk/punches  first' });
});

test('erasing an organisation ends its kiosks', async () => {
  const { id, manager, branch } = await staffedSite(server);
  const kiosk = await startKiosk(server, manager, branch);
  await givePin(manager);
  await eraseOrganisation(server.services, id);
  await assert.rejects(kiosk.people(), { status: 401 });
});

test('a restore brings back no revoked kiosk or replaced PIN, and a kiosk learns which punches it took', async (t) => {
  const restorable = await startRestorable({ now: NOW });
  t.after(() => restorable.remove());
  const { manager, worker, branch } = await staffedSite(restorable);
  const [kept, lost] = [
    await startKiosk(restorable, manager, branch),
    await startKiosk(restorable, manager, branch),
  ];
  await givePin(worker);
  const backup = await restorable.backUp();
  const { pass } = await kept.enterPin(worker);
  const send = () => kept.press(worker, 'in', { pass }, { 'idempotency-key': 'first' });
  await send();
  await manager.post(`kiosks/${lost.id}/revoke`, { isLost: true });
  await givePin(worker, '2580');

  assert.match(await restorable.restore(backup), /revoked kiosks: 1\n.*changed PINs: 1/);
  await assert.rejects(lost.people(), { code: 'access_removed' });
  await assert.rejects(kept.enterPin(worker, PIN), { status: 400 });
  const name = 'POST /kiosk/punches  first';
  await assert.rejects(kept.press(worker, 'out', {}, { follows: name }), { code: 'restored' });
  assert.deepEqual(await kept.post('/kiosk/lost-writes', { names: [name] }), { lost: [0] });
  await send();
  assert.deepEqual((await worker.get('home')).attendance.recent[0].warnings, []);
});
