import { button, expect, field, shown, test } from '../support/fixtures.ts';
import { card, checkbox, crew, dialog, NOW } from '../support/tasks.ts';

test('a manager sets up a monthly round with a window and a step that needs a photo', async ({
  server,
  open,
}) => {
  const { manager } = await crew(server);
  const page = await open(manager, '/tasks/repeating', { now: NOW });
  await button(page, 'New repeating task').first().click();
  await field(page, 'Title').fill('Test the alarm');
  const preview = page.getByRole('group', { name: 'Next rounds' });
  await page.getByRole('radio', { name: 'Every few weeks' }).click();
  for (const day of ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) await checkbox(page, day).click();
  await expect(preview).toHaveText(/Mon 15 Jun.*Mon 29 Jun.*Mon 13 Jul/);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await field(page, 'Day of the month').fill('31');
  await expect(preview).toHaveText(/30 Jun.*31 Jul.*31 Aug.*30 Sep/);
  await button(page, /^Window/).click();
  await page.getByRole('radio', { name: 'From 30 min before it is due' }).click();
  await button(page, 'Add a step').click();
  await field(page, 'Step 1').fill('Show the panel');
  await checkbox(page, 'Needs a photo').click();
  await button(page, 'Create task').click();
  await expect(button(page, /^Test the alarm, The last day of each month at 09:00/)).toBeVisible();
  expect((await manager.get('task-series')).items).toMatchObject([
    { monthDay: 31, everyWeeks: 1, windowMin: 30, checklist: [{ needsPhoto: true }] },
  ]);
});

test('a required step stops a worker, and a manager passes it with a reason', async ({ server, open }) => {
  const { manager, wes, assign } = await crew(server);
  const checklist = [{ text: 'Lock the gate', required: true }];
  const { id } = await assign('Patrol', { checklist, dueAt: '2026-06-12T07:30:00Z', windowMin: 30 });
  await wes.patch(`tasks/${id}`, { version: 1, status: 'in_progress' });
  const phone = await open(wes, '/tasks', { now: NOW });
  await button(phone, 'Mark done: Patrol').click();
  await expect(dialog(phone, 'Patrol')).toContainText(/cannot be done without this step.*Lock the gate/);
  await button(phone, 'Go to the steps').click();
  await expect(shown(phone, '1 Quay Road')).toBeVisible();

  const page = await open(manager, `/tasks/${id}`, { now: NOW });
  await button(page, 'Mark done').click();
  await button(dialog(page, 'Mark done'), 'Mark done').click();
  await expect(shown(page, 'Say why it can be done without them.')).toBeVisible();
  await field(page, 'Reason').fill('The gate is being replaced');
  await button(dialog(page, 'Mark done'), 'Mark done').click();
  await expect(shown(phone, 'Passed by a manager')).toBeVisible();
  await expect(shown(phone, 'Late · 08:00')).toBeVisible();
});

test('a worker is warned before finishing early, and gives a reason to cancel', async ({ server, open }) => {
  const { manager, wes, assign } = await crew(server);
  const tonight = { dueAt: '2026-06-12T22:00:00Z', windowMin: 30 };
  const [{ id }, lamp] = [await assign('Patrol', tonight), await assign('Lamp')];
  await wes.patch(`tasks/${id}`, { version: 1, status: 'in_progress' });
  const page = await open(wes, '/tasks', { now: NOW });
  await expect(card(page, 'Patrol')).toContainText('Today, 21:30–22:00');
  await button(page, 'Mark done: Patrol').click();
  await expect(dialog(page, 'Patrol')).toContainText('Its window opens at 21:30');
  await button(page, 'Not yet').click();

  await button(page, 'Lamp').click();
  await button(page, 'Cancel task').click();
  await button(dialog(page, 'Cancel task'), 'Cancel task').click();
  await expect(shown(page, 'Say why you are cancelling it.')).toBeVisible();
  await field(page, 'Reason').fill('No ladder');
  await button(dialog(page, 'Cancel task'), 'Cancel task').click();
  await expect
    .poll(async () => (await manager.get(`tasks/${lamp.id}/events`)).items.at(-1).text)
    .toBe('No ladder');
});

test('a reported problem reaches the manager’s Home at once, and opens among the problems', async ({
  server,
  open,
}) => {
  const { manager, wes, assign } = await crew(server);
  await assign('Lamp', { assigneeIds: [] });
  const page = await open(manager, '/', { now: NOW });
  await wes.post('tasks/problems', { text: 'The gate is off its hinge', priority: 'high' });
  await button(page, /^Problems to assign/).click();
  await expect(card(page, 'The gate is off its hinge')).toContainText('Problem');
  await expect(card(page, 'Lamp')).toBeHidden();
  await checkbox(page, 'Problems').click();
  await expect(card(page, 'Lamp')).toBeVisible();
});
