import { DAY_MS } from '../../core/src/days.ts';
import { north, staffedSite } from '../../server/test/support/attendance.ts';
import { givePin, PIN, startKiosk } from '../../server/test/support/kiosks.ts';
import { startRestorable } from '../../server/test/support/restoring.ts';
import { audit } from '../support/audit.ts';
import { button, DESKTOP, expect, field, shown, test, WEB_DIR } from '../support/fixtures.ts';

const { lat, lng } = north(30);
const TABLET = {
  viewport: { width: 1024, height: 768 },
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng, accuracy: 15 },
};

const records = async (owner) => (await owner.get('attendance?from=2000-01-01&to=2099-12-31')).items;
const storage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function typePin(page, pin) {
  for (const digit of pin) await button(page, digit).click();
}

async function punch(page, name, pin, action) {
  await button(page, name).click();
  await typePin(page, pin);
  await button(page, action).click();
  await expect(button(page, 'Next person')).toBeVisible();
}

async function openKiosk(open, { token }, options) {
  const page = await open(undefined, '/', { ...TABLET, ...options });
  await page.evaluate((kioskToken) => localStorage.setItem('kiosk-token', kioskToken), token);
  await page.reload();
  await expect(shown(page, 'Tap your name')).toBeVisible();
  return page;
}

test('a manager gives out PINs and makes a tablet a kiosk, somebody with no account punches, and only a manager leaves', async ({
  server,
  open,
}) => {
  const { owner, manager, branch } = await staffedSite(server);
  await manager.post('members', { displayName: 'Gus Oyelaran', branchIds: [branch.id] });
  const page = await open(manager, '/settings', TABLET);
  await button(page, /^Kiosks/).click();
  await button(page, /^PINs/).click();
  await button(page, 'Give PINs to the 2 who have none').click();
  await expect(shown(page, '2 new PINs')).toBeVisible();
  const pin = await shown(page, /^\d{4}$/)
    .first()
    .innerText();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Make this device a kiosk').first().click();
  await field(page, 'Your own PIN').fill(PIN);
  await audit(page, 'setting up a kiosk', ['light']);
  await button(page, 'Sign out and start').click();

  await expect(shown(page, 'Tap your name')).toBeVisible();
  await expect.poll(async () => (await manager.send('GET', '/me')).status).toBe(401);
  await page.goto('/people');
  await expect(shown(page, 'Tap your name')).toBeVisible();
  expect(await storage(page)).not.toContain(manager.email);
  await audit(page, 'the kiosk’s names');

  await button(page, 'Gus Oyelaran').click();
  await typePin(page, '1111');
  await expect(page.getByRole('alert')).toHaveText('That PIN is wrong.');
  await audit(page, 'the PIN pad');
  await typePin(page, pin);
  await button(page, 'Change PIN').click();
  await typePin(page, '25802580');
  await expect(shown(page, 'PIN saved')).toBeVisible();
  await punch(page, 'Gus Oyelaran', '2580', 'Check in');
  await expect(shown(page, /^Checked in at/)).toBeVisible();
  await expect(shown(page, /^In since/)).toBeVisible();
  await expect.poll(() => records(owner)).toMatchObject([{ inDistanceM: 30, warnings: [] }]);

  await button(page, 'Leave kiosk mode').click();
  await typePin(page, '2580');
  await expect(page.getByRole('alert')).toContainText('not the PIN of a manager');
  await typePin(page, PIN);
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await owner.get('kiosks')).toEqual({ items: [] });
});

test('offline it opens again, stores no PIN, and once revoked still delivers what it had made, for review', async ({
  server,
  open,
}) => {
  const { owner, manager, worker, branch } = await staffedSite(server);
  await givePin(worker);
  const page = await openKiosk(open, await startKiosk(server, manager, branch), { installed: true });
  await page.context().setOffline(true);
  await punch(page, 'Wes Amari', PIN, 'Check in');
  await page.reload();
  await expect(shown(page, /1 waiting/)).toBeVisible();
  await punch(page, 'Wes Amari', PIN, 'Start break');
  await expect(shown(page, 'On a break')).toBeVisible();
  expect(await storage(page)).not.toMatch(new RegExp(`\\\\"(pin\\w*|${PIN})\\\\"`, 'i'));

  const desk = await open(manager, '/settings/kiosks', DESKTOP);
  await button(desk, /^Revoke Front gate/).click();
  await button(desk, 'Revoke').click();
  await expect(shown(desk, /^No kiosks yet/)).toBeVisible();
  await punch(page, 'Wes Amari', PIN, 'Check out');
  await page.context().setOffline(false);

  await expect(shown(page, /^1 punch has not reached the server/)).toBeVisible();
  await expect(shown(page, /^Wes Amari · Check-out/)).toBeVisible();
  const [record] = await records(owner);
  expect(record).toMatchObject({ warnings: ['unchecked'], needsReview: true, breaks: [{ end: null }] });
  await desk.goto(`/attendance/records/${record.id}`);
  await expect(shown(desk, 'PIN unchecked').first()).toBeVisible();
  await expect(shown(desk, 'Kiosk', { exact: true })).toHaveCount(2);
  await button(page, 'Go to sign in').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a kiosk that stays on forgets its sent punches after 14 days', async ({ server, open }) => {
  const { manager, worker, branch } = await staffedSite(server);
  await givePin(worker);
  const page = await openKiosk(open, await startKiosk(server, manager, branch), { now: server.now() });
  // Somebody who forgot to check in can still say when they left.
  await punch(page, 'Wes Amari', PIN, 'Check out');
  await expect.poll(() => storage(page)).toContain('deliveredAt');
  await page.clock.fastForward(14 * DAY_MS + 60_000);
  await expect.poll(() => storage(page)).not.toContain('Check-out');
});

const withRestores = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startRestorable({ webDir: WEB_DIR });
    await use(server);
    await server.remove();
  },
});

withRestores(
  'after a restore it sends its punches again, also if it has to be set up anew',
  async ({ server, open }) => {
    const { owner, manager, worker, branch } = await staffedSite(server);
    await givePin(worker);
    const beforeKiosk = await server.backUp();
    const page = await openKiosk(open, await startKiosk(server, manager, branch));
    const beforePunch = await server.backUp();
    await punch(page, 'Wes Amari', PIN, 'Check in');
    await expect.poll(() => records(owner)).toHaveLength(1);
    const [{ id, inAt }] = await records(owner);

    await server.restore(beforePunch);
    await page.reload();
    await expect.poll(() => records(owner)).toMatchObject([{ id, inAt, warnings: [] }]);

    await server.restore(beforeKiosk);
    await page.reload();
    await button(page, 'Go to sign in').click();
    await field(page, 'E-mail').fill(manager.email);
    await field(page, 'Password').fill(manager.password);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('navigation')).toBeVisible();
    await page.goto('/settings/kiosks');
    await button(page, 'Make this device a kiosk').first().click();
    await field(page, 'Your own PIN').fill(PIN);
    await button(page, 'Sign out and start').click();
    await expect.poll(() => records(owner)).toMatchObject([{ id, inAt, warnings: ['unchecked'] }]);
  },
);
