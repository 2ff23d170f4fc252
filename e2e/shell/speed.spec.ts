import { gzipSync } from 'node:zlib';
import { FIRST_SCREEN_MS } from '../../app/src/services/useAfterFirstScreen.ts';
import { staffedSite } from '../../server/test/support/attendance.ts';
import { button, DESKTOP, expect, field, sectionTab, shown, SITE, test } from '../support/fixtures.ts';

const FIRST_SCREEN_BYTES = 520_000;
const LATER_SCREENS = /laterScreens-\w+\.js$/;
const NOW = '2026-06-08T08:00:00.000Z';
const ON_SITE = {
  now: NOW,
  permissions: ['geolocation'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 12 },
};

/** A browser that has not opened the app yet. */
const openBlank = (open, person) => open(person, '/icon-192.png', ON_SITE);

test.beforeEach(({ server }) => server.setClock(NOW));

test('Sign in and a worker’s Home show from at most 520,000 bytes of gzipped JavaScript', async ({
  server,
  open,
}) => {
  const { worker } = await staffedSite(server);
  for (const [person, action] of [
    [undefined, 'Sign in'],
    [worker, 'Check in'],
  ]) {
    const page = await openBlank(open, person);
    const sizes = [];
    await page.route(/\.js$/, async (route) => {
      if (LATER_SCREENS.test(route.request().url())) return route.abort();
      const response = await route.fetch();
      sizes.push(gzipSync(await response.body(), { level: 9 }).length);
      await route.fulfill({ response });
    });
    await page.goto('/');
    await expect(button(page, action)).toBeVisible();
    expect(sizes.length).toBeGreaterThan(0);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(FIRST_SCREEN_BYTES);
  }
});

test('a check-in and a task’s new status show while no request is answered', async ({ server, open }) => {
  const { worker, manager } = await staffedSite(server);
  const task = await manager.post('tasks', { title: 'Fix the gate', assigneeIds: [worker.id], dueAt: NOW });
  const page = await openBlank(open, worker);
  await page.goto('/');
  await expect(button(page, 'Start: Fix the gate')).toBeVisible();
  const network = Promise.withResolvers();
  await page.route(/\/orgs\//, (route) => network.promise.then(() => route.continue()));

  await button(page, 'Check in').click();
  await expect(button(page, 'Check out')).toBeVisible();
  await button(page, 'Start: Fix the gate').click();
  await expect(button(page, 'Start: Fix the gate')).toHaveCount(0);
  await expect(shown(page.getByTestId('task:Fix the gate'), 'In progress')).toBeVisible();
  // Had they waited, it would have been for the request to time out.
  await expect(button(page, 'Retry')).toHaveCount(0);
  expect((await worker.get('attendance?from=2026-06-08&to=2026-06-08')).items).toEqual([]);

  network.resolve();
  await expect.poll(async () => (await manager.get(`tasks/${task.id}`)).status).toBe('in_progress');
});

test('a screen whose code did not arrive offers Retry, and Home goes on working', async ({
  server,
  open,
}) => {
  const page = await openBlank(open, (await staffedSite(server)).worker);
  await page.route(LATER_SCREENS, (route) => route.abort());
  await page.goto('/');
  await button(page, 'Check in').click();
  await expect(button(page, 'Check out')).toBeVisible();
  await sectionTab(page, 'Time').click();
  await expect(shown(page, 'No connection')).toBeVisible();

  await page.unroute(LATER_SCREENS);
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Time' })).toBeVisible();
});

test('a tab whose release was replaced before it had all its screens opens the new one', async ({
  server,
  open,
}) => {
  const page = await openBlank(open, (await staffedSite(server)).worker);
  await page.route(LATER_SCREENS, (route) => route.fulfill({ status: 404 }));
  await page.goto('/');
  await expect(button(page, 'Check in')).toBeVisible();

  await page.route('/index.html', async (route) => {
    await page.unroute(LATER_SCREENS);
    await route.fulfill({ body: '<script src="/_expo/static/js/web/index-next.js"></script>' });
  });
  const reloaded = page.waitForEvent('load');
  await sectionTab(page, 'Time').click();
  await reloaded;
  await expect(page.getByRole('heading', { name: 'Time' })).toBeVisible();
});

test('the task board asks for no people until its filter is opened, and names the one in its address', async ({
  server,
  open,
}) => {
  const { worker, manager } = await staffedSite(server);
  await manager.post('tasks', { title: 'Fix the gate', assigneeIds: [worker.id] });
  const page = await open(manager, '/icon-192.png', { ...DESKTOP, now: NOW });
  const asked = [];
  page.on('request', (request) => /\/members\?/.test(request.url()) && asked.push(request));
  // The people are also fetched for use offline, after a head start. Here that never ends.
  await page.addInitScript((heldMs) => {
    const start = window.setTimeout;
    window.setTimeout = (work, ms, ...rest) => (ms === heldMs ? 0 : start(work, ms, ...rest));
  }, FIRST_SCREEN_MS);
  await page.goto('/tasks');
  await expect(page.getByTestId('task:Fix the gate')).toContainText(worker.name);
  expect(asked).toEqual([]);

  server.fail({ match: /GET .*\/members/ });
  await button(page, /Anyone/).click();
  const retry = button(page.getByRole('dialog'), 'Retry');
  await expect(retry).toBeVisible();
  server.heal();
  await retry.click();
  await page.getByRole('radio', { name: worker.name }).click();
  await expect(page).toHaveURL(new RegExp(`assignee=${worker.id}`));

  const linked = await open(manager, page.url(), { ...DESKTOP, now: NOW });
  await expect(button(linked, worker.name)).toBeVisible();
});

test('a manager who has seen the tasks can assign one with no connection', async ({ server, open }) => {
  const { worker, manager } = await staffedSite(server);
  const page = await open(manager, '/tasks', { now: NOW, installed: true });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain('/members');
  await page.context().setOffline(true);
  await button(page, 'New task').first().click();
  await field(page, 'Title').fill('Paint the fence');
  await button(page, /^Assignees:/).click();
  await page.getByRole('checkbox', { name: worker.name, exact: true }).click();
  await button(page, 'Done').click();
  await button(page, 'Create task').click();
  await expect(page.getByTestId('task:Paint the fence')).toContainText(worker.name);
});
