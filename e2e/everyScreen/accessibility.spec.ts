import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { staffedSite } from '../../server/test/support/attendance.ts';
import { DEMO_NOW as now, test } from '../support/demo.ts';
import { button, DESKTOP, expect, field, foundCompany, sectionTab } from '../support/fixtures.ts';
import { toursOf } from '../support/tour.ts';

const sizes = { 'a small phone': { viewport: { width: 360, height: 740 } }, 'a desktop': DESKTOP };
const sheets = (page) => page.locator('[aria-modal]');
const focused = (scope) => scope.locator(':focus');

/** Only a row of capsules may scroll sideways. */
function findSidewaysScrollers() {
  return [...document.querySelectorAll('html, div, main')]
    .filter((box) => box.scrollWidth > box.clientWidth + 1 && box.clientHeight > 100)
    .filter((box) => box === document.documentElement || getComputedStyle(box).overflowY === 'auto')
    .map((box) => box.innerText.slice(0, 60));
}

async function audit(page, place) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
    expect.soft(found, `${place}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findSidewaysScrollers), `${place} scrolls sideways`).toEqual([]);
}

/**
 * Opens each sheet by keyboard, and closes it again, which must give the focus back. A question may take the place of
 * the sheet that asks it, and then the focus goes back into that sheet.
 */
async function walk(page, [name, ...deeper], place) {
  const titles = () => sheets(page).evaluateAll((all) => all.map((sheet) => sheet.ariaLabel));
  const before = await titles();
  const opener = await button(before.length > 0 ? sheets(page).last() : page, name)
    .first()
    .elementHandle();
  await opener.press('Enter');
  await expect.poll(titles).not.toEqual(before);
  await expect(focused(sheets(page).last())).toHaveCount(1);
  const isInItsPlace = (await titles()).length === before.length;
  await audit(page, `${place} › ${name}`);
  if (deeper.length > 0) await walk(page, deeper, `${place} › ${name}`);
  await page.keyboard.press('Escape');
  await expect.poll(titles).toEqual(before);
  const hasFocusBack = async () =>
    isInItsPlace
      ? (await focused(sheets(page).last()).count()) === 1
      : opener.evaluate((control) => control === document.activeElement);
  await expect.poll(hasFocusBack, `${place} › ${name} gives the focus back`).toBe(true);
}

async function leaverOf(server) {
  const { owner, hire } = await foundCompany(server);
  const leaver = await hire('worker');
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  return leaver;
}

for (const role of ['visitor', 'leaver', 'worker', 'owner']) {
  for (const [size, options] of Object.entries(sizes)) {
    test(`axe finds nothing on the ${role}’s screens and sheets, on ${size}, light and dark`, async ({
      demo,
      open,
    }) => {
      test.setTimeout(900_000);
      // Sign in offers a link only with a mail server. The tour sends none.
      demo.server.services.settings.smtpUrl = 'smtp://mail.invalid';
      const person = role === 'leaver' ? await leaverOf(demo.server) : demo[role];
      const page = await open(person, '/', { ...options, now });
      for (const { path: declared, at = declared, ways = [] } of (await toursOf(demo))[role]) {
        await page.goto(`/${at}`);
        const heading = page.getByRole('heading', { level: 1 });
        await expect(heading).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expect(async () =>
          expect(await page.title()).toBe(`${await heading.textContent()} · Gig Workforce`),
        ).toPass();
        // A screen that is closed to somebody leads elsewhere, and would pass unseen.
        expect(new URL(page.url()).pathname).toBe(new URL(`/${at}`, page.url()).pathname);
        await audit(page, `/${declared}`);
        for (const way of ways) await walk(page, way, `/${declared}`);
      }
    });
  }
}

test('the tour leaves out no screen', async ({ demo }) => {
  const source = path.resolve(import.meta.dirname, '../../app/src');
  const matches = (files, pattern) =>
    globSync(files, { cwd: source }).flatMap((file) =>
      [...readFileSync(path.join(source, file), 'utf8').matchAll(pattern)].map(([, found]) => found),
    );
  const inSections = matches('screens/*/section.ts', /path: '(.*?)'/g);
  const outside = matches('shell/linking.ts', /^ {6}\w+: '(.*?)',$/gm);
  expect(inSections).toContain('tasks/:id');
  expect(outside).toContain('sign-in');
  const toured = Object.values(await toursOf(demo)).flatMap((tour) => tour.map((stop) => stop.path));
  expect([...inSections, ...outside].filter((declared) => !toured.includes(declared))).toEqual([]);
});

test('links, tabs, switches and checkboxes work by keyboard, with a ring, and a sheet keeps the focus', async ({
  demo,
  open,
}) => {
  const page = await open(demo.owner, '/', { ...DESKTOP, now });
  await sectionTab(page, 'Leave').press('Enter');
  await expect(sectionTab(page, 'Leave')).toHaveCSS('outline-style', 'solid');
  await page.getByRole('tab', { name: /^Pending/ }).press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page.getByRole('tab', { name: /^Approved/, selected: true })).toBeFocused();

  await button(page, 'My leave').press('Space');
  await expect(page.getByRole('heading', { name: 'My leave' })).toBeFocused();
  await button(page, 'Request leave').first().press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(sheet, 'Send request')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();
  await audit(page, 'a focused control');

  for (const [role, name] of [
    ['radio', 'Sick'],
    ['checkbox', 'Friday 12 June'],
    ['switch', 'Half day'],
  ]) {
    await sheet.getByRole(role, { name }).press('Space');
    await expect(sheet.getByRole(role, { name })).toBeChecked();
  }
  await expect(sheet.getByRole('status')).toContainText('0.5 days');
  await field(page, 'Last day').fill('2026-06-01');
  await button(sheet, 'Send request').press('Enter');
  await expect(sheet.getByRole('alert').first()).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet.getByRole('alert').filter({ hasText: 'Discard what you typed?' })).toBeVisible();
  await audit(page, 'a form with errors');
});

test('axe finds nothing while several are selected, under More, or with no connection', async ({
  demo,
  open,
}) => {
  const page = await open(demo.owner, '/tasks', { ...sizes['a small phone'], now });
  await walk(page, [/^More/], '/tasks');
  await button(page, 'Select tasks').click();
  await button(page, /^Select all/).click();
  await audit(page, 'selected tasks');
  for (const name of ['Reassign', 'Set priority', 'Cancel tasks']) await walk(page, [name], '/tasks');

  await sectionTab(page, 'Leave').click();
  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await audit(page, 'selected requests');
  for (const name of ['Approve', 'Reject']) await walk(page, [name], '/leave');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /^Rejected/ }).click();
  await expect(button(page.getByRole('main'), 'Retry')).toBeVisible();
  await audit(page, 'no connection');
});

test('axe finds nothing in the questions about an invite, a leaver and an adjustment', async ({
  demo,
  open,
}) => {
  const { owner, hire } = await foundCompany(demo.server);
  const [worker, leaver] = [await hire('worker'), await hire('worker')];
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  await owner.post('invites', { role: 'worker', name: 'Noor Haddad' });
  await owner.put('leave-allowances', { memberId: null, type: 'annual', fromYear: 2026, days: 20 });
  await owner.post('leave-adjustments', {
    memberId: worker.id,
    type: 'annual',
    date: '2026-06-01',
    days: 2,
    reason: 'Carried over',
  });

  const page = await open(owner, '/people', { ...sizes['a small phone'], now });
  await walk(page, [/^Noor Haddad/, 'Revoke'], '/people');
  await walk(page, [/Deactivated$/, 'Reactivate'], '/people');
  await page.goto(`/leave/allowances?person=${worker.id}`);
  await walk(page, [/Carried over/], '/leave/allowances');
});

test('axe finds nothing in the location help, or in the questions about what is unsent', async ({
  demo,
  open,
}) => {
  const { owner, manager, worker } = await staffedSite(demo.server);
  const task = await manager.post('tasks', { title: 'Fix the gate', assigneeIds: [worker.id], dueAt: now });
  const page = await open(worker, '/', { ...sizes['a small phone'], now, permissions: [] });
  await button(page, 'Check in').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await audit(page, 'location denied');
  await walk(page, ['Open settings'], '/');

  await page.context().setOffline(true);
  await button(page, 'Start: Fix the gate').click();
  await owner.patch(`tasks/${task.id}`, { status: 'cancelled', version: task.version });
  await page.context().setOffline(false);
  await page.goto('/unsent');
  await expect(button(page, /^Discard/)).toBeVisible();
  await audit(page, 'a refused write');
  await walk(page, [/^Discard/], '/unsent');
  await page.goto('/settings');
  await walk(page, ['Sign out'], '/settings');
});

test('no title breaks inside a word on a small phone that is zoomed to 150%', async ({ demo, open }) => {
  const page = await open(demo.owner, '/', { viewport: { width: 240, height: 490 }, now });
  for (const address of ['/tasks', '/tasks/repeating', '/leave/mine', '/time/review']) {
    await page.goto(address);
    const broken = await page.getByRole('heading', { level: 1 }).evaluate(({ firstChild: text }) =>
      [...text.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return range.getClientRects().length > 1 ? [word] : [];
      }),
    );
    expect(broken, address).toEqual([]);
  }
});
