import { checkIn, checkOut, north, staffedSite } from '../../server/test/support/attendance.ts';
import { tapTwice } from '../support/clock.ts';
import { button, DESKTOP, expect, field, sectionTab, shown, test } from '../support/fixtures.ts';

const NOW = '2026-06-08T08:00:00.000Z';
const records = async (person) => (await person.get('attendance?from=2026-06-07&to=2026-06-09')).items;
const rows = (page) => page.getByTestId('attendance-row').filter({ visible: true });
const state = (page) => page.getByTestId('punch-state').filter({ visible: true });
const ground = (row) => row.evaluate((element) => getComputedStyle(element).backgroundColor);

function standing(metres, accuracy = 20) {
  const { lat, lng } = north(metres);
  return { now: NOW, permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng, accuracy } };
}

test.beforeEach(({ server }) => server.setClock(NOW));

test('acceptance check 4: 80 m from a 150 m fence is inside, and a double tap never checks out', async ({
  server,
  open,
}) => {
  const { worker } = await staffedSite(server);
  const page = await open(worker, '/attendance', standing(80));
  await expect(shown(page, 'Dockside')).toBeVisible();
  await tapTwice(button(page, 'Check in'), 150);
  await expect(shown(page, '80 m away')).toBeVisible();
  await expect(shown(page, 'GPS ±20 m')).toBeVisible();
  await expect(button(page, 'Check out')).toBeEnabled();
  await expect(rows(page)).toContainText('Verified');
  await expect.poll(() => records(worker)).toMatchObject([{ inDistanceM: 80, flags: [], status: 'open' }]);

  server.setClock('2026-06-08T16:00:30Z');
  await page.clock.setSystemTime(server.now());
  await page.context().setGeolocation(standing(30).geolocation);
  await button(page, 'Check out').click();
  await expect(rows(page)).toContainText('08:00 – 16:00 · 8 h');
  await expect.poll(() => records(worker)).toMatchObject([{ outDistanceM: 30, status: 'closed' }]);
  await expect(button(page, '8 h in your hours')).toBeVisible();
});

test('acceptance check 5: 600 m away is saved as outside, and highlighted live in the manager’s log', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  await checkIn(server, manager);
  const log = await open(manager, '/attendance', { ...DESKTOP, now: NOW });
  await expect(rows(log)).toHaveCount(1);
  await expect(button(log, 'No check-in received, 1')).toBeVisible();

  const phone = await open(worker, '/', standing(600));
  await button(phone, 'Check in').click();
  await expect(state(phone)).toContainText('Outside geofence');
  const flagged = rows(log).filter({ hasText: worker.name });
  await expect(flagged).toContainText('Outside geofence');
  expect(await ground(flagged)).not.toBe(await ground(rows(log).filter({ hasText: manager.name })));
  expect(await records(worker)).toMatchObject([{ inDistanceM: 600, flags: ['outside'] }]);

  await log.getByRole('tab', { name: 'Flagged, 1' }).click();
  await expect(log).toHaveURL(/only=flagged/);
  await log.reload();
  await expect(rows(log)).toHaveText([/Outside geofence/]);
  await sectionTab(log, 'Home').click();
  await button(log, 'Attendance to review, 1').click();
  await rows(log).click();
  await button(log, 'Accept as it is').click();
  await expect(shown(log, 'Mina Patel accepted it as it is')).toBeVisible();
});

test('acceptance check 6: with location denied there is an explanation, a settings link and no record', async ({
  server,
  open,
}) => {
  const { worker } = await staffedSite(server);
  const page = await open(worker, '/attendance', { ...standing(0), permissions: [] });
  await button(page, 'Check in').click();
  const explanation = page.getByRole('alert').filter({ hasText: 'Location is not allowed' });
  await button(explanation, 'Open settings').click();
  await expect(page.getByRole('dialog')).toContainText('set Location to Allow');
  await button(page, 'Close').click();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(null);
  await button(page, 'Check in').click();
  await expect(shown(page, 'Your position was not found')).toBeVisible({ timeout: 30_000 });
  await expect(rows(page)).toHaveCount(0);
  expect(await records(worker)).toEqual([]);
});

test('acceptance check 7: an offline check-in is pending, then reaches the log with its original time', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  const log = await open(manager, '/attendance', { ...DESKTOP, now: NOW });
  const page = await open(worker, '/', { ...standing(80), installed: true });
  await expect(state(page)).toContainText('Not checked in');
  await page.context().setOffline(true);
  server.dropStreams();
  await sectionTab(page, 'Attendance').click();
  await page.clock.setSystemTime(NOW);
  await button(page, 'Check in').click();
  await expect(rows(page)).toContainText('Pending sync');
  await expect(shown(page, '80 m away')).toBeVisible();
  expect(await records(manager)).toEqual([]);

  server.setClock('2026-06-08T10:00:00Z');
  await page.clock.setSystemTime(server.now());
  await page.context().setOffline(false);
  await expect(rows(log)).toContainText('In since 08:00');
  await expect(rows(log)).toContainText('Synced late');
  await expect(rows(page)).not.toContainText('Pending sync');
  await expect(button(page, 'Check out')).toBeVisible();
});

test('a check-in at 03:45Z reads 09:15 on every screen of a Kolkata company, on phones in Dubai', async ({
  server,
  open,
}) => {
  server.setClock('2026-06-08T03:45:00Z');
  const { worker, manager } = await staffedSite(server, { timeZone: 'Asia/Kolkata' });
  await checkIn(server, worker);
  for (const person of [worker, manager]) {
    const page = await open(person, '/', { now: server.now(), timezoneId: 'Asia/Dubai' });
    await expect(shown(page, /since 09:15/i)).toBeVisible();
    await sectionTab(page, 'Attendance').click();
    await expect(rows(page)).toContainText('In since 09:15');
    await rows(page).click();
    await expect(shown(page, 'Mon 8 Jun, 09:15', { exact: true })).toBeVisible();
  }
});

test('a forgotten check-out closes by itself, and a manager corrects it with a reason', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  await checkIn(server, worker);
  const phone = await open(worker, '/', { now: NOW });
  await expect(button(phone, 'Check out')).toBeVisible();
  await phone.context().setOffline(true);
  await phone.clock.fastForward('24:00:00');
  await expect(button(phone, 'Check in')).toBeVisible();

  server.setClock('2026-06-09T08:00:00Z');
  const page = await open(manager, '/attendance', { now: server.now() });
  await button(page, 'Previous day').click();
  await rows(page).filter({ hasText: 'No check-out' }).click();
  await button(page, 'Correct').click();
  await field(page, 'Check-out time').fill('07:00');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason').fill('Left at half past four');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'The check-out must be after the check-in.')).toBeVisible();
  await field(page, 'Check-out time').fill('16:30');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'Check-out: none → Mon 8 Jun, 16:30')).toBeVisible();
  await expect(shown(page, '“Left at half past four”')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/08:00 – 16:30.*Edited/]);
});

test('a manager adds a missed night shift, takes the worker’s own check-out, and voids the record', async ({
  server,
  open,
}) => {
  const { worker, manager, branch } = await staffedSite(server);
  const page = await open(manager, '/attendance', { ...DESKTOP, now: NOW });
  await button(page, 'No check-in received, 1').click();
  await button(page, `Add a record for ${worker.name}`).click();
  await expect(button(page, 'Branch: Dockside')).toBeVisible();
  await field(page, 'Date').fill('2026-06-07');
  await field(page, 'Check-in time').fill('22:00');
  await field(page, 'Check-out time').fill('06:00');
  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await field(page, 'Reason').fill('Flat battery');
  await button(page, 'Add record').click();
  await rows(page).filter({ hasText: '22:00 – 06:00 next day · 8 h' }).click();

  const [record] = await records(worker);
  expect(record.branchId).toBe(branch.id);
  await checkOut(server, worker, record, { at: '2026-06-08T06:20:00Z' });
  await button(page, 'Use this time').click();
  await field(page, 'Reason').fill('Their phone knew better');
  await button(page, 'Save correction').click();
  await expect(shown(page, '22:00 – 06:20 next day')).toBeVisible();

  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Wrong person');
  await button(page, 'Void the record').click();
  await expect(button(page, 'Restore')).toBeVisible();
  expect(await records(worker)).toEqual([]);
});

test('a record leaves review only by a decision on what the manager saw', async ({ server, open }) => {
  const { worker, manager, owner } = await staffedSite(server);
  const record = await checkIn(server, worker, north(600));
  server.setClock('2026-08-08T08:00:00Z');
  const page = await open(manager, '/attendance/review', { now: server.now() });
  await tapTwice(rows(page), 150);
  await button(page, 'Add the check-out').click();
  await field(page, 'Reason').fill('Left at midnight');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'Give the check-out time.')).toBeVisible();

  await field(page, 'Check-out time').fill('24:00');
  await owner.patch(`attendance/${record.id}`, { outAt: '2026-06-08T17:00:00Z', reason: 'Left at five' });
  await checkOut(server, worker, record, { at: '2026-06-08T18:00:00Z' });
  await button(page, 'Save correction').click();
  await expect(page.getByRole('radio', { name: /Mon 8 Jun, 17:00/ })).toBeVisible();
  await page.getByRole('radio', { name: /Tue 9 Jun, 00:00/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(shown(page, 'The record is still to review.')).toBeVisible();
  await expect(shown(page, '08:00 – 00:00 next day')).toBeVisible();

  await tapTwice(button(page, 'Accept as it is'), 200);
  await expect(shown(page, 'Mina Patel accepted it as it is')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('moving a visitor’s record to their own branch leads back to the log', async ({ server, open }) => {
  const { manager, addBranch, hire } = await staffedSite(server);
  const depot = await addBranch({ name: 'Depot', ...north(3000) });
  await checkIn(server, await hire('worker', { branch: depot }));
  const page = await open(manager, '/attendance', { now: NOW });
  await rows(page).click();
  await button(page, 'Correct').click();
  await button(page, 'Branch: Dockside').click();
  await page.getByRole('radio', { name: 'Depot' }).click();
  await field(page, 'Reason').fill('Worked at the depot');
  await button(page, 'Save correction').click();
  await expect(shown(page, 'The record has left your branches')).toBeVisible();
  await expect(shown(page, 'No check-ins yet today')).toBeVisible();
});

test('a phone that is 12 hours fast checks out, and next morning Home has moved on', async ({
  server,
  open,
}) => {
  const { worker } = await staffedSite(server);
  const fast = { ...standing(20), now: '2026-06-08T20:00:00Z' };
  const page = await open(worker, '/', { ...fast, permissions: [] });
  await button(page, 'Check in').click();
  await expect(shown(page, 'Nothing was recorded')).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await sectionTab(page, 'Attendance').click();
  await button(page, 'Check in').click();
  await expect.poll(() => records(worker)).toMatchObject([{ status: 'open' }]);
  await sectionTab(page, 'Home').click();
  await expect(button(page, 'Check out')).toBeEnabled();
  await expect(shown(page, 'Nothing was recorded')).toHaveCount(0);

  server.setClock('2026-06-08T17:00:30Z');
  await page.clock.fastForward('09:00:00');
  await expect(state(page)).toContainText(/· (9\sh|8\sh\s59)/);
  await button(page, 'Check out').click();
  await expect.poll(() => records(worker)).toMatchObject([{ outAt: expect.stringContaining('08T17:00') }]);

  server.setClock('2026-06-09T07:00:30Z');
  await page.clock.fastForward('14:00:00');
  await expect(state(page)).toContainText('Tuesday 9 JuneNot checked in');
});
