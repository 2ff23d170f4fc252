import { ask, foundCrew, FRIDAY, NOW, record, reread, TUESDAY } from '../../server/test/support/leave.ts';
import { button, expect, field, shown, test } from '../support/fixtures.ts';

const now = NOW;
const sheet = (page) => page.getByRole('dialog').last();

test.beforeEach(({ server }) => server.setClock(NOW));

test('a work week from a later day recounts approved leave, and the change can be removed', async ({
  server,
  open,
}) => {
  const { owner, manager, worker } = await foundCrew(server);
  const leave = await record(manager, worker, '2026-08-03', '2026-08-09');
  const page = await open(owner, '/settings/work-week', { now });
  await button(page, /^Everybody/).click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await field(page, 'First day').fill('2026-07-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'From Wed 1 Jul 2026: Mon, Tue, Wed, Thu, Fri, Sat')).toBeVisible();
  expect((await reread(worker, leave)).days).toBe(6);

  await button(page, /^Everybody/).click();
  await button(page, /^Remove this change/).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, /^From Wed/)).toHaveCount(0);
  expect((await reread(worker, leave)).days).toBe(5);
});

test('the form counts a guard’s leave by shifts, and the manager sees the night that it leaves empty', async ({
  server,
  open,
}) => {
  const { manager, worker, branch } = await foundCrew(server);
  const night = { start: '19:00', end: '07:00' };
  const cycle = [null, night, null, null, null, night, null];
  await manager.post('shift-patterns', {
    memberId: worker.id,
    branchId: branch.id,
    fromDate: '2026-06-08',
    cycle,
  });
  const page = await open(worker, '/leave', { now });
  await button(page, 'Request leave').first().click();
  await field(page, 'First day').fill('2026-06-15');
  await field(page, 'Last day').fill('2026-06-21');
  await expect(shown(sheet(page), '2 days')).toBeVisible();
  await button(page, 'Send request').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const [{ id }] = (await worker.get('leave-requests')).items;
  const managers = await open(manager, `/leave?request=${id}`, { now });
  await expect(sheet(managers)).toContainText('Leaves Tuesday night empty');
  await expect(sheet(managers)).toContainText('1 more shift would be empty too.');
});

test('the other half of a date can still be asked for', async ({ server, open }) => {
  const { worker } = await foundCrew(server);
  await ask(worker, FRIDAY, FRIDAY, { halfDay: true, halfDayPart: 'first', type: 'unpaid' });
  const page = await open(worker, '/leave', { now });
  await button(page, 'Request leave').first().click();
  await field(page, 'First day').fill(FRIDAY);
  await field(page, 'Last day').fill(FRIDAY);
  await page.getByRole('switch', { name: 'Half day' }).click();
  await expect(sheet(page)).toContainText('overlap');
  await page.getByRole('radio', { name: 'Second half' }).click();
  await button(page, 'Send request').click();
  await expect(button(page, /0.5 days · Second half, Pending/)).toBeVisible();
});

test('a move has a first day, and the old branch stays in Reports once it is deleted', async ({
  server,
  open,
}) => {
  const { owner, manager, worker, colleague, branch, addBranch } = await foundCrew(server);
  const yard = await addBranch({ name: 'Yard' });
  await record(manager, worker, FRIDAY, TUESDAY);
  const later = '2026-06-20T09:00:00Z';
  server.setClock(later);
  for (const { id } of [manager, colleague]) await owner.patch(`members/${id}`, { branchIds: [yard.id] });
  const page = await open(owner, '/people', { now: later });
  await button(page, /^Wes Amari/).click();
  await button(page, /^Branches/).click();
  for (const name of ['Yard', 'Dockside']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await field(page, 'First day there').fill(TUESDAY);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await owner.delete(`branches/${branch.id}`);
  await page.goto('/reports');
  await button(page, /All branches/).click();
  const answer = page.waitForResponse(new RegExp(`/reports\\?.*${branch.id}`));
  await page.getByRole('radio', { name: 'Dockside (deleted)' }).click();
  expect((await (await answer).json()).leave.totalDays).toBe(2);
});
