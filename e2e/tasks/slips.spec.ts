import { passTimeUntil, tapTwice } from '../support/clock.ts';
import { button, DESKTOP, expect, field, sectionTab, shown, test } from '../support/fixtures.ts';
import { card, checkbox, CONFLICT, crew, dialog, NOW } from '../support/tasks.ts';

test('a double tap moves one task one step, and a worker can undo Mark done', async ({ server, open }) => {
  const { manager, wes, assign } = await crew(server);
  const [gate, lamp] = [await assign('Gate'), await assign('Lamp')];
  await wes.patch(`tasks/${lamp.id}`, { version: 1, status: 'in_progress' });
  const states = async () =>
    (await manager.get('tasks')).items
      .map(({ title, status, version }) => `${title} ${status} ${version}`)
      .sort();
  const page = await open(wes, '/tasks', { now: NOW });
  await tapTwice(button(page, 'Start: Gate'), 80);
  await tapTwice(button(page, 'Mark done: Gate'), 250, {
    async after() {
      await passTimeUntil(page, () => card(page, 'Gate').isHidden(), 1);
      await page.clock.runFor(1000);
      await button(page, 'Undo').click();
    },
  });
  await expect(card(page, 'Gate')).toBeVisible();

  await button(page, 'Mark done: Lamp').click();
  await expect.poll(states, { timeout: 15_000 }).toEqual(['Gate in_progress 2', 'Lamp done 3']);
  await expect(button(page, 'Undo')).toBeHidden();

  await button(page, 'Mark done: Gate').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect.poll(async () => (await manager.get(`tasks/${gate.id}`)).status).toBe('done');
});

test('unticked steps and a half-typed note are asked about, and the note outlives a reassignment', async ({
  server,
  open,
}) => {
  const { manager, wes, ana, assign } = await crew(server);
  const { id } = await assign('Gate', { checklist: [{ text: 'Oil the hinge' }] });
  const page = await open(wes, '/tasks');
  await button(page, 'Gate').click();
  await button(page, 'Start').click();
  await tapTwice(button(page, 'Mark done'), 150);
  await expect(dialog(page, 'Gate')).toContainText(/1 step is not ticked.*Oil the hinge/);
  await button(page, 'Not yet').click();

  await field(page, 'Add a note').fill('Wire is live');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await assign('Lamp');
  await button(page, /assigned you a task/).click();
  await expect(field(page, 'Add a note')).toHaveValue('');
  await button(page, 'Back').click();
  await button(page, 'Gate').click();
  await manager.patch(`tasks/${id}`, { version: 2, assigneeIds: [ana.id] });
  await expect(shown(page, `${manager.name} took you off a task`)).toBeVisible();
  await expect(checkbox(page, 'Oil the hinge')).toBeHidden();
  await button(page, 'Send note').click();
  await expect.poll(async () => (await ana.get(`tasks/${id}/events`)).items.at(-1).text).toBe('Wire is live');
});

test('a browser’s Back asks about a half-typed note beside the board', async ({ server, open }) => {
  const { manager, assign } = await crew(server);
  await assign('Gate');
  const page = await open(manager, '/', DESKTOP);
  await sectionTab(page, 'Tasks').click();
  await button(page, 'Gate').click();
  await field(page, 'Add a note').fill('Wire is');
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await button(page, 'Gate').click();
  await expect(field(page, 'Add a note')).toHaveValue('');
});

test('an offline edit shows both texts after sync, keeps both steps, and is not discarded unasked', async ({
  server,
  open,
}) => {
  const { owner, manager, assign } = await crew(server);
  const { id } = await assign('Gate');
  const page = await open(manager, `/tasks/${id}`, { installed: true });
  await button(page, 'Edit task').click();
  await page.context().setOffline(true);
  server.dropStreams();
  await field(page, 'Description').fill('Use the blue key');
  await button(page, 'Add a step').click();
  await field(page, 'Step 1').fill('Roof');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  const changes = { version: 1, description: 'Use the red key', checklist: [{ text: 'Shed' }] };
  const { checklist } = await owner.patch(`tasks/${id}`, changes);
  await owner.put(`tasks/${id}/checklist/${checklist[0].id}`, { done: true });
  await page.context().setOffline(false);

  await expect(page.getByRole('radio', { name: /Use the red key/ })).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, CONFLICT)).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toContainText(/Use the blue key.*Roof/);
  await button(page.getByRole('dialog'), 'Cancel').click();
  await page.getByRole('radio', { name: /Use the blue key/ }).click();
  await button(page, 'Save these choices').click();
  await expect
    .poll(() => owner.get(`tasks/${id}`))
    .toMatchObject({
      description: 'Use the blue key',
      checklist: [{ text: 'Shed', doneBy: owner.id }, { text: 'Roof' }],
    });
});

test('on the board, a filter empties the selection, all means all, and Reassign names what it left', async ({
  server,
  open,
}) => {
  const { manager, wes, ana, assign } = await crew(server);
  const shared = await assign('Shared', { assigneeIds: [wes.id, manager.id] });
  await assign('Nobody’s', { assigneeIds: [] });
  for (let number = 1; number <= 53; number += 1) await assign(`Door ${number}`);
  const page = await open(manager, '/tasks', DESKTOP);
  await button(page, 'Select tasks').click();
  await button(page, 'Select all 55').click();
  await expect(shown(page, '55 selected')).toBeVisible();
  await field(page, 'Search tasks').fill('Shared');
  await expect(shown(page, '0 selected')).toBeVisible();
  await field(page, 'Search tasks').fill('');
  await button(page, 'Select all 55').click();

  await button(page, 'Reassign').click();
  await checkbox(page, ana.name).click();
  await button(dialog(page, 'Reassign'), 'Reassign').click();
  await expect(shown(page, 'Choose whom to take off.')).toBeVisible();
  await page.getByRole('radio', { name: wes.name }).click();
  await button(dialog(page, 'Reassign'), 'Reassign').click();
  await expect(dialog(page, '1 task was left as it is')).toContainText(/54 tasks changed.*Nobody’s/);
  expect((await manager.get(`tasks/${shared.id}`)).assigneeIds).toEqual([ana.id, manager.id].sort());
});
