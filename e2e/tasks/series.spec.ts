import { guardedSite } from '../../server/test/support/rounds.ts';
import { DAY, givePattern } from '../../server/test/support/schedule.ts';
import { button, expect, field, shown, test } from '../support/fixtures.ts';

const FRIDAY = '2026-06-12T08:00:00Z';
const checkbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

test('a night’s rounds are previewed, and start at the manager’s one branch', async ({ server, open }) => {
  server.setClock(FRIDAY);
  const { manager, branch } = await guardedSite(server);
  const page = await open(manager, '/tasks/repeating', { now: FRIDAY });
  await button(page, 'New repeating task').first().click();
  await field(page, 'Title').fill('Night round');
  for (const day of ['Tue', 'Thu', 'Sat', 'Sun']) await checkbox(page, day).click();
  await field(page, 'Time 1').fill('22:00');
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('2:00');
  const preview = page.getByRole('group', { name: 'Next rounds' });
  await expect(preview).toHaveText(
    /Fri 12 Jun, 22:00.*Sat 13 Jun, 02:00.*Mon 15 Jun, 22:00.*Tue 16 Jun, 02:00/,
  );
  await checkbox(page, 'Next morning').click();
  await expect(preview).toHaveText(/Fri 12 Jun, 22:00.*Mon 15 Jun, 02:00/);
  await checkbox(page, 'Next morning').click();
  await field(page, 'Time 2').fill('23:30');
  await expect(preview).toHaveText(/Fri 12 Jun, 22:00.*Fri 12 Jun, 23:30/);
  await field(page, 'Time 2').fill('02:00');
  await button(page, 'Create task').click();
  await expect(button(page, 'Night round, Mon, Wed, Fri at 22:00, 02:00 next morning')).toBeVisible();
  expect((await manager.get('task-series')).items[0].branchId).toBe(branch.id);
});

test('two managers’ steps merge, and their times are shown side by side', async ({ server, open }) => {
  server.setClock(FRIDAY);
  const { owner, manager, repeat } = await guardedSite(server);
  const { id } = await repeat({ times: ['22:00'] });
  const page = await open(manager, '/tasks/repeating', { now: FRIDAY });
  await button(page, /^Walk the fence/).click();
  await field(page, 'Time 1').fill('23:00');
  await button(page, 'Add a step').click();
  await field(page, 'Step 1').fill('Roof');
  await owner.patch(`task-series/${id}`, { times: ['22:30'], checklist: [{ text: 'Shed' }] });
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: /^Times.*23:00/ })).toBeVisible();
  await page.getByRole('radio', { name: /^Times.*22:30/ }).click();
  await button(page, /^Save/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const [{ times, checklist }] = (await manager.get('task-series')).items;
  expect([times, checklist.map(({ text }) => text)]).toEqual([['22:30'], ['Shed', 'Roof']]);
});

test('a lapsed round reads as missed, and can still be done', async ({ server, open }) => {
  server.setClock(FRIDAY);
  const { manager, wes, repeat } = await guardedSite(server);
  await repeat({ weekdays: [5], times: ['09:00'] });
  const [{ id }] = (await wes.get('tasks')).items;
  server.setClock('2026-06-13T10:00:00Z');
  await server.runJobs();
  const page = await open(wes, `/tasks/${id}`, { now: server.now() });
  await expect(shown(page, 'Missed')).toBeVisible();
  await button(page, /^Start$/).click();
  await expect.poll(async () => (await manager.get(`tasks/${id}`)).status).toBe('in_progress');
});

test('a round goes to whoever is on shift, on its branch’s clock', async ({ server, open }) => {
  server.setClock(FRIDAY);
  const { owner, manager, branch, ana } = await guardedSite(server);
  await owner.patch(`branches/${branch.id}`, { timeZone: 'America/Chicago' });
  await givePattern(manager, ana, [DAY], { fromDate: '2026-06-12' });
  const page = await open(manager, '/tasks/repeating', { now: FRIDAY });
  await button(page, 'New repeating task').first().click();
  await field(page, 'Title').fill('Open up');
  await expect(shown(page, 'Times · Chicago time')).toBeVisible();
  await page.getByRole('switch', { name: 'Give it to whoever is on shift' }).click();
  await button(page, 'Create task').click();
  await expect(button(page, /^Open up, Every day at 09:00 · Chicago time/)).toBeVisible();

  const phone = await open(ana, '/tasks', { now: FRIDAY });
  await expect(shown(phone, /09:00 · Chicago time/)).toBeVisible();
});
