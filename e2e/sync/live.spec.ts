import { HEARTBEAT_MS } from '@gig/core/events';
import { passTimeUntil, stopClock } from '../support/clock.ts';
import { DESKTOP, expect, foundCompany, sectionTab, shown, test } from '../support/fixtures.ts';

const STREAM = { match: /^GET \/events/ };
const POLL_MS = 15_000;

/** The API requests of a page from now on, as the last part of each path. */
function watchRequests(page) {
  const seen = [];
  page.on('request', (request) => {
    if (['xhr', 'fetch'].includes(request.resourceType()))
      seen.push(new URL(request.url()).pathname.split('/').pop());
  });
  return Object.assign(seen, { count: (name) => seen.filter((each) => each === name).length });
}

/** Opens Home with the stream live, then stops the page's clock, so that its timers run only when the test says. */
async function openLiveHome(server, open, person) {
  const page = await open(person, '/icon-192.png', { ...DESKTOP, now: server.now() });
  await Promise.all([page.waitForResponse(/\/events/), page.goto('/')]);
  await expect(shown(page, 'At a glance')).toBeVisible();
  await page.clock.runFor(5000);
  await stopClock(page);
  return page;
}

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

/** Logs an hour from another device, which raises the week's total on Home by one. */
function logHour(worker, hour) {
  const at = (each) => new Date(Date.UTC(2026, 5, 8, each)).toISOString();
  return worker.post('time-entries', { start: at(hour), end: at(hour + 1) });
}

const shows = (page, text) => async () => (await shown(page, text).count()) > 0;

test.beforeEach(({ server }) => server.setClock('2026-06-10T09:00:00Z'));

for (const role of ['worker', 'manager']) {
  test(`showing a ${role}’s Home takes two requests, the stream and no more than their board`, async ({
    server,
    open,
  }) => {
    const company = await foundCompany(server);
    const page = await openLiveHome(
      server,
      open,
      await company.hire(role, { branch: await company.addBranch() }),
    );
    await page.evaluate(() => localStorage.removeItem('cache'));
    const requests = watchRequests(page);
    await page.reload();
    await passTimeUntil(page, shows(page, 'At a glance'), 1);
    // The board is read apart, as every screen reads Home for its counts.
    const board = role === 'manager' ? ['cover'] : [];
    await expect.poll(() => [...requests].sort()).toEqual([...board, 'events', 'home', 'me']);
  });
}

test('while the stream is down the app says so, polls every 15 s and backs off, then catches up', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const page = await openLiveHome(server, open, worker);
  const requests = watchRequests(page);
  server.fail(STREAM);
  server.dropStreams();
  await passTimeUntil(page, shows(page, 'Live updates paused'));

  await logHour(worker, 1);
  await passTimeUntil(page, shows(page, '1 h'));
  const [polls, tries] = [requests.count('me'), requests.count('events')];
  const passedMs = await passTimeUntil(page, () => requests.count('me') >= polls + 2, 1000);
  expect(passedMs).toBeGreaterThan(POLL_MS);
  expect(requests.count('events') - tries).toBeLessThan(passedMs / 4000);

  // With the clock still, only the stream's return can bring this.
  await logHour(worker, 2);
  server.heal();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await passTimeUntil(page, shows(page, '2 h'), 20);
  await expect(shown(page, 'Live updates paused')).toHaveCount(0);
});

test('a stream that goes silent is replaced, and what it missed is read', async ({ server, open }) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const page = await openLiveHome(server, open, worker);
  const requests = watchRequests(page);
  server.silenceStreams();
  await logHour(worker, 1);
  await page.clock.runFor(HEARTBEAT_MS);
  expect(requests.count('events')).toBe(0);

  await passTimeUntil(page, () => requests.count('events') > 0, 1000);
  await passTimeUntil(page, shows(page, '1 h'), 20);
});

test('a burst of events causes one refetch', async ({ server, open }) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const page = await openLiveHome(server, open, worker);
  const requests = watchRequests(page);
  for (let round = 1; round <= 20; round += 1) await logHour(worker, round);
  // The account is read at once on this event, which shows that all before it have arrived.
  await company.owner.patch('', { name: 'Harbour Guards' });
  await expect.poll(() => requests.count('me')).toBe(1);

  await passTimeUntil(page, shows(page, '20 h'), 100);
  await page.clock.runFor(3000);
  expect(requests.count('home')).toBe(1);
});

test('the stream rests in the background, and the app catches up when it is back in view', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const page = await openLiveHome(server, open, worker);
  const closed = page.waitForEvent('requestfailed', (request) => request.url().includes('/events'));
  await setVisibility(page, 'hidden');
  await closed;

  const requests = watchRequests(page);
  await logHour(worker, 1);
  await company.owner.patch('', { modules: { leave: false } });
  await page.clock.runFor(10 * POLL_MS);
  expect([...requests]).toEqual([]);

  await setVisibility(page, 'visible');
  await passTimeUntil(page, shows(page, '1 h'), 20);
  await expect(sectionTab(page, 'Leave')).toHaveCount(0);
});
