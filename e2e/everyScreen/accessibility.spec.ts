import { staffedSite } from '../../server/test/support/attendance.ts';
import { audit, walk } from '../support/audit.ts';
import { DEMO_NOW as now, test } from '../support/demo.ts';
import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  sectionTab,
  SMALL_PHONE,
} from '../support/fixtures.ts';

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
  const page = await open(demo.owner, '/tasks', { ...SMALL_PHONE, now, installed: true });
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

  const page = await open(owner, '/people', { ...SMALL_PHONE, now });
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
  const page = await open(worker, '/', { ...SMALL_PHONE, now, permissions: [], installed: true });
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
