import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/service-worker.ts';
import { staffedSite } from '../../server/test/support/attendance.ts';
import { startStandIn } from '../../server/test/support/standIn.ts';
import { button, expect, field, sectionTab, shown, SITE, test, WEB_DIR } from '../support/fixtures.ts';

const at = (time) => `2026-06-08T${time}:00.000Z`;
const TODAY = 'from=2026-06-08&to=2026-06-08';
const WRITES = { match: /^(POST|PATCH) \/orgs\/.*(attendance|time-entries)/ };
const ON_SITE = {
  now: at('08:00'),
  installed: true,
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 12 },
};

const minuteOf = (instant) => instant?.slice(11, 16);
const shiftsOf = async (person) =>
  (await person.get(`attendance?${TODAY}`)).items.map(({ inAt, outAt }) => [minuteOf(inAt), minuteOf(outAt)]);
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const waiting = (page, count) => button(page, new RegExp(`^${count} items? waiting`));

async function whenKeptOffline(page, routes) {
  for (const route of routes)
    await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain(`"/orgs/:org/${route}"`);
}

async function goOffline(server, page) {
  await page.context().setOffline(true);
  server.dropStreams();
}

/** Closes the app, and opens it again at a later time. */
async function restart(server, page, time) {
  const context = page.context();
  await page.close();
  server.setClock(at(time));
  await context.clock.setSystemTime(at(time));
  const reopened = await context.newPage();
  await reopened.goto('/');
  return reopened;
}

async function addHours(page, start, end, note = '') {
  await sectionTab(page, 'Time').click();
  await button(page, 'Add hours').first().click();
  await field(page, 'Start').fill(start);
  await field(page, 'End').fill(end);
  await field(page, 'Note (optional)').fill(note);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function signIn(page, person) {
  await field(page, 'E-mail').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Sign in').click();
}

test.beforeEach(({ server }) => server.setClock(at('08:00')));

test('a whole shift is done with no network, across restarts, in tabs that were never visited', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  await manager.post('tasks', {
    title: 'Paint the fence',
    assigneeIds: [worker.id],
    dueAt: '2026-06-12T12:00:00Z',
  });
  await worker.post('time-entries', { start: at('05:00'), end: at('06:00'), note: 'Early delivery' });
  let page = await open(worker, '/', ON_SITE);
  await whenKeptOffline(page, ['home', 'branches', 'tasks', 'time-entries', 'attendance']);
  expect(await stored(page)).toContain('Paint the fence');
  await goOffline(server, page);
  // A page that is closing is let back on the network for a moment.
  server.fail(WRITES);

  page = await restart(server, page, '09:00');
  await expect(shown(page, 'No connection')).toBeVisible();
  await button(page, 'Check in').click();
  await expect(waiting(page, 1)).toBeVisible();

  page = await restart(server, page, '17:00');
  await button(page, 'Check out').click();
  await expect(waiting(page, 2)).toBeVisible();
  await addHours(page, '09:00', '17:00');
  await expect(shown(page, 'Early delivery')).toBeVisible();

  page = await restart(server, page, '18:00');
  await waiting(page, 3).click();
  await expect(shown(page, 'Check-in, Mon 8 Jun, 09:00')).toBeVisible();
  expect(await shiftsOf(manager)).toEqual([]);
  server.heal();
  await page.context().setOffline(false);
  await expect(shown(page, 'Everything you did has been sent.')).toBeVisible();
  expect(await shiftsOf(manager)).toEqual([['09:00', '17:00']]);
  expect((await worker.get(`time-entries?${TODAY}`)).items.map(({ minutes }) => minutes)).toEqual([60, 480]);
});

test('refused hours show their reason, and can be fixed, retried or discarded', async ({ server, open }) => {
  const { worker } = await staffedSite(server);
  const page = await open(worker, '/', ON_SITE);
  await whenKeptOffline(page, ['time-entries']);
  await goOffline(server, page);
  for (const hour of ['01', '03', '05']) await addHours(page, `${hour}:00`, `${hour}:45`, `Gate ${hour}`);
  const { items } = await worker.post('time-entries', { start: at('01:30'), end: at('06:00') });
  await page.context().setOffline(false);
  await button(page, '3 items were not accepted').click();
  await expect(shown(page, /overlap/)).toHaveCount(3);

  await button(page, /^Fix: .*01:00/).click();
  await expect(field(page, 'Note (optional)')).toHaveValue('Gate 01');
  await field(page, 'End').fill('01:30');
  await button(page, 'Save').click();
  await button(page, /^Discard: .*03:00/).click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await worker.delete(`time-entries/${items[0].id}`);
  await button(page, /^Retry: .*05:00/).click();
  await expect(shown(page, 'Everything you did has been sent.')).toBeVisible();
  expect((await worker.get(`time-entries?${TODAY}`)).items).toMatchObject([
    { minutes: 30, note: 'Gate 01' },
    { minutes: 45, note: 'Gate 05' },
  ]);
});

test('a task that was never opened is moved offline, and its conflict is fixed on the task', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  const task = await manager.post('tasks', {
    title: 'Paint the fence',
    assigneeIds: [worker.id],
    dueAt: '2026-06-12T12:00:00Z',
  });
  let page = await open(worker, '/', ON_SITE);
  await whenKeptOffline(page, ['home', 'tasks']);
  await goOffline(server, page);
  page = await restart(server, page, '09:00');
  await sectionTab(page, 'Tasks').click();
  await button(page, /^Start/).click();
  await expect(waiting(page, 1)).toBeVisible();

  await manager.patch(`tasks/${task.id}`, { version: task.version, priority: 'high' });
  await page.context().setOffline(false);
  await button(page, '1 item was not accepted').click();
  await button(page, /^Fix/).click();
  await expect(page).toHaveURL(new RegExp(`/tasks/${task.id}`));
  await expect(shown(page, 'Task changed by someone else')).toBeVisible();
});

test('a Wi-Fi login page and then a lost answer leave one record', async ({ server, open }) => {
  const { worker } = await staffedSite(server);
  const page = await open(worker, '/', ON_SITE);
  server.fail({ ...WRITES, html: '<h1>Accept the terms to use this Wi-Fi</h1>' });
  await button(page, 'Check in').click();
  await waiting(page, 1).click();
  await expect(shown(page, 'Position 51.50740, -0.12780 (±12 m)')).toBeVisible();
  server.heal();
  server.loseAnswer({ ...WRITES, times: 2 });
  await expect(shown(page, 'Everything you did has been sent.')).toBeVisible({ timeout: 60_000 });
  expect(await shiftsOf(worker)).toEqual([['08:00', undefined]]);
});

test('queued items outlast an ended sign-in and another person’s turn, and the cache does not', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  await manager.post('tasks', { title: 'Private errand', assigneeIds: [worker.id] });
  const page = await open(worker, '/', ON_SITE);
  await expect.poll(() => stored(page)).toContain('Private errand');
  server.fail(WRITES);
  await button(page, 'Check in').click();
  await expect(waiting(page, 1)).toBeVisible();
  await worker.post('/auth/logout');
  await expect(button(page, 'Sign in')).toBeVisible();
  for (const secret of ['Private errand', worker.email, worker.token])
    await expect.poll(() => stored(page)).not.toContain(secret);

  server.heal();
  await signIn(page, manager);
  await expect(button(page, 'Check in')).toBeVisible();
  await page.goto('/unsent');
  await expect(shown(page, 'Everything you did has been sent.')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  expect(await shiftsOf(manager)).toEqual([]);

  await signIn(page, worker);
  await expect
    .poll(async () => await server.db.selectFrom('attendance').select('memberId').execute())
    .toEqual([{ memberId: worker.id }]);
});

test('two tabs share the queue, and follow each other out and in', async ({ server, open }) => {
  const { worker, manager } = await staffedSite(server);
  const first = await open(worker, '/', ON_SITE);
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(button(second, 'Check in')).toBeVisible();
  server.fail(WRITES);
  await button(first, 'Check in').click();
  await expect(button(second, 'Check out')).toBeVisible();
  await first.close();
  server.heal();
  await expect.poll(() => shiftsOf(manager)).toEqual([['08:00', undefined]]);

  const third = await second.context().newPage();
  await third.goto('/settings');
  await button(third, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await signIn(third, manager);
  await expect(second.getByRole('heading', { name: manager.name })).toBeVisible();
  await third.reload();
  await expect(sectionTab(third, 'Home')).toBeVisible();
});

test('with storage full the person is told, and nothing is shown as saved', async ({ server, open }) => {
  const { worker } = await staffedSite(server);
  const page = await open(worker, '/', ON_SITE);
  await expect(button(page, 'Check in')).toBeVisible();
  await page.evaluate(() => {
    localStorage.removeItem('cache');
    for (let size = 2 ** 22, part = 0; size >= 1; part += 1) {
      try {
        localStorage.setItem(`filler${part}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await button(page, 'Check in').click();
  await expect(shown(page, 'This was not saved')).toBeVisible();
  await expect(button(page, 'Check out')).toHaveCount(0);
  expect(await shiftsOf(worker)).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('filler0'));
  await button(page, 'Check in').click();
  await expect.poll(() => shiftsOf(worker)).toHaveLength(1);
});

test('"Access removed" shows the unsent items, and shares them with their times and positions', async ({
  server,
  open,
}) => {
  const { worker, owner } = await staffedSite(server);
  const page = await open(worker, '/', ON_SITE);
  server.fail(WRITES);
  await button(page, 'Check in').click();
  await expect(waiting(page, 1)).toBeVisible();
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await expect(page.getByRole('heading', { name: 'Access removed' })).toBeVisible();
  await button(page, 'Share with your manager').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  for (const fact of [worker.name, 'Check-in, Mon 8 Jun, 08:00', '51.50740, -0.12780'])
    expect(text).toContain(fact);
});

const released = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const webDir = mkdtempSync(path.join(tmpdir(), 'gig-web-'));
    cpSync(WEB_DIR, webDir, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    const server = await startStandIn({ webDir });
    await use(server);
    await server.close();
    rmSync(webDir, { recursive: true });
  },
});

released(
  'a new release replaces the cached app, and leaves the queue and the sign-in alone',
  async ({ server, open }) => {
    const { worker } = await staffedSite(server);
    let page = await open(worker, '/', ON_SITE);
    await whenKeptOffline(page, ['home']);
    server.fail(WRITES);
    await button(page, 'Check in').click();
    await expect(waiting(page, 1)).toBeVisible();

    const { webDir } = server.services.settings;
    const index = path.join(webDir, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-release="next">'));
    await writeServiceWorker(webDir);
    await page.evaluate(
      () =>
        new Promise((resolve) => {
          navigator.serviceWorker.addEventListener('controllerchange', () => resolve());
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    );

    await goOffline(server, page);
    page = await restart(server, page, '09:00');
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(button(page, 'Check out')).toBeVisible();
    const kept = await page.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
    });
    expect(kept.filter((file) => !/\.\w+$/.test(file))).toEqual([]);
    server.heal();
    await page.context().setOffline(false);
    await expect.poll(() => shiftsOf(worker)).toEqual([['08:00', undefined]]);
  },
);
