import { button, DESKTOP, expect, field, shown, test } from '../support/fixtures.ts';
import { card, checkbox, CONFLICT, crew, dialog, NOW } from '../support/tasks.ts';

async function choose(page, label, ...names) {
  await button(page, new RegExp(`^${label}:`)).click();
  for (const name of names) await checkbox(dialog(page, label), name).click();
  await button(dialog(page, label), 'Done').click();
}

test('acceptance check 11: the second of two managers to move a task is told, and can apply it again', async ({
  server,
  open,
}) => {
  const { owner, manager, assign } = await crew(server);
  const { id } = await assign('Fix the gate');
  const [first, second] = [await open(owner, `/tasks/${id}`), await open(manager, `/tasks/${id}`)];
  await button(second, 'Mark blocked').click();
  await field(second, 'Reason (optional)').fill('No key');
  await button(first, 'Start').click();
  await expect.poll(async () => (await owner.get(`tasks/${id}`)).version).toBe(2);
  await button(second.getByRole('dialog'), 'Mark blocked').click();

  const conflict = second.getByRole('alert').filter({ hasText: CONFLICT }).first();
  await expect(conflict).toContainText('Olivia Hart changed');
  await expect(conflict).toContainText('Status: Open → In progress');
  await button(conflict, 'Apply again').click();
  await expect(shown(first, 'Status: In progress → Blocked')).toBeVisible();
  await expect(first.getByRole('alert').filter({ hasText: 'No key' })).toBeVisible();
});

test('a manager assigns with hints, and follows the worker on the board without losing a half-typed note', async ({
  server,
  open,
}) => {
  const { owner, branch, manager, wes, ana } = await crew(server);
  await wes.post('attendance/check-in', {
    at: NOW,
    sentAt: NOW,
    lat: branch.lat,
    lng: branch.lng,
    accuracyM: 5,
  });
  const leave = await ana.post('leave-requests', {
    type: 'sick',
    startDate: '2026-06-12',
    endDate: '2026-06-12',
  });
  await owner.patch(`leave-requests/${leave.id}`, { status: 'approved' });
  const [desk, phone] = [
    await open(manager, '/tasks', { ...DESKTOP, now: NOW }),
    await open(wes, '/', { now: NOW }),
  ];

  await expect(button(desk, 'All branches')).toBeVisible();
  await button(desk, 'New task').first().click();
  await button(desk, 'Create task').click();
  await expect(shown(desk, 'Enter a title.')).toBeVisible();
  await field(desk, 'Title').fill('Check the fence');
  await button(desk, 'End of today').click();
  await button(desk, /^Assignees:/).click();
  await expect(checkbox(desk, wes.name)).toHaveAccessibleDescription(/Checked in here/);
  await expect(checkbox(desk, wes.name)).toHaveAccessibleDescription(/No unfinished tasks/);
  await expect(checkbox(desk, ana.name)).toHaveAccessibleDescription(/On leave that day/);
  await checkbox(desk, wes.name).click();
  await button(dialog(desk, 'Assignees'), 'Done').click();
  await button(desk, 'Add a step').click();
  await field(desk, 'Step 1').fill('North side');
  await button(desk, 'Create task').click();

  await button(desk, 'Check the fence').click();
  await field(desk, 'Add a note').fill('Mind the d');
  await button(phone, 'Start: Check the fence').click();
  const inProgress = card(desk.getByRole('group', { name: 'In progress' }), 'Check the fence');
  await button(phone, 'Check the fence').click();
  await checkbox(phone, 'North side').click();
  await expect(inProgress).toContainText('1 of 1');
  await field(desk, 'Add a note').pressSequentially('og\n');
  await expect(shown(phone, 'Mind the dog')).toBeVisible();
  await button(phone, 'Mark done').click();
  await expect(card(desk.getByRole('group', { name: 'Done' }), 'Check the fence')).toBeVisible();

  await button(desk, 'Duplicate task').click();
  await expect(field(desk, 'Step 1')).toHaveValue('North side');
  await button(desk, 'Create task').click();
  // Beside the detail, the board folds the column that is furthest from the open task.
  await button(desk, 'Show the column Open').click();
  await expect(card(desk.getByRole('group', { name: 'Open' }), 'Check the fence')).toContainText('0 of 1');
});

test('an open editor keeps a colleague’s other changes, and shows both titles', async ({ server, open }) => {
  const { owner, manager, assign } = await crew(server);
  const { id } = await assign('Fix the gate');
  const page = await open(manager, `/tasks/${id}`);
  await button(page, 'Edit task').click();
  await field(page, 'Title').fill('Fix the east gate');
  await owner.patch(`tasks/${id}`, { version: 1, priority: 'high', title: 'Fix the west gate' });
  await expect(shown(page, 'Priority: Normal → High')).toBeVisible();
  await button(page, 'Save').click();
  await expect(dialog(page, 'Edit task')).toContainText(CONFLICT);
  await expect(dialog(page, 'Edit task')).toContainText('Fix the west gate');
  await page.getByRole('radio', { name: /Fix the east gate/ }).click();
  await button(page, 'Save these choices').click();
  await expect
    .poll(() => owner.get(`tasks/${id}`))
    .toMatchObject({ title: 'Fix the east gate', priority: 'high' });
});

test('offline, a worker opens tasks never visited, edits chain, and a conflict shows after sync', async ({
  server,
  open,
}) => {
  const { manager, wes, assign } = await crew(server);
  const [gate, lamp] = [await assign('Fix the gate'), await assign('Change the lamp')];
  const page = await open(wes, '/tasks', { installed: true });
  await expect(card(page, gate.title)).toBeVisible();
  await page.context().setOffline(true);
  server.dropStreams();
  await button(page, 'Start: Change the lamp').click();
  await button(page, gate.title).click();
  await button(page, 'Start').click();
  await button(page, 'Mark done').click();
  await field(page, 'Add a note').fill('New hinge');
  await button(page, 'Send note').click();
  await expect(shown(page, 'New hinge')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, lamp.title)).toContainText('Pending sync');

  await manager.patch(`tasks/${lamp.id}`, { version: 1, priority: 'high' });
  await page.context().setOffline(false);
  await expect
    .poll(() => manager.get(`tasks/${gate.id}`), { timeout: 30_000 })
    .toMatchObject({ status: 'done', version: 3 });
  await button(page, lamp.title).click();
  await expect(shown(page, CONFLICT)).toBeVisible();
  await button(page, 'Apply again').click();
  await expect.poll(async () => (await manager.get(`tasks/${lamp.id}`)).status).toBe('in_progress');
});

test('filters live in the URL, and many tasks are reassigned, reprioritised and cancelled at once', async ({
  server,
  open,
}) => {
  const { manager, wes, ana, assign } = await crew(server);
  await assign('Öl prüfen', { dueAt: '2026-06-11T08:00:00Z' });
  await assign('Sweep the yard');
  const [page, phone] = [
    await open(manager, '/tasks', { now: NOW }),
    await open(wes, '/tasks', { now: NOW }),
  ];
  await expect(card(phone, 'Öl prüfen')).toContainText('Overdue');
  await field(page, 'Search tasks').fill('ÖL');
  await button(page, 'Any date').click();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(page).toHaveURL(/search=/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'To do, 1' })).toBeVisible();
  await page.goto('/tasks');

  async function selectAll(action) {
    await expect(card(page, 'Sweep the yard')).toBeVisible();
    await button(page, 'Select tasks').click();
    await button(page, 'Select all 2').click();
    await button(page, action).click();
  }
  await selectAll('Reassign');
  await checkbox(page, ana.name).click();
  await button(dialog(page, 'Reassign'), 'Reassign').click();
  await expect(shown(phone, 'Nothing is waiting on you.')).toBeVisible();
  await expect(card(page, 'Sweep the yard')).toContainText(ana.name);
  await selectAll('Set priority');
  await page.getByRole('radio', { name: 'High' }).click();
  await expect(card(page, 'Sweep the yard')).toContainText('High');
  await selectAll('Cancel tasks');
  await button(page.getByRole('dialog'), 'Cancel tasks').click();
  await expect(page.getByRole('tab', { name: 'Cancelled, 2' })).toBeVisible();
});

test('a repeating task is made, edited and stopped', async ({ server, open }) => {
  const { manager, wes } = await crew(server);
  const [page, phone] = [
    await open(manager, '/tasks/repeating', { now: NOW }),
    await open(wes, '/tasks', { now: NOW }),
  ];
  await button(page, 'New repeating task').first().click();
  await field(page, 'Title').fill('Round');
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('22:00');
  await choose(page, 'Assignees', wes.name);
  await button(page, 'Create task').click();
  await expect(card(phone, 'Round')).toHaveCount(2);

  await button(page, 'Round, Every day at 09:00, 22:00').click();
  await field(page, 'Title').fill('Night round');
  await button(page, 'Remove Time 1').click();
  await button(page, 'Save').click();
  await expect(card(phone, 'Night round')).toContainText('Today, 22:00');
  await button(page, 'Night round, Every day at 22:00').click();
  await button(page, 'Stop repeating').click();
  await button(dialog(page, 'Night round'), 'Stop repeating').click();
  await expect(shown(phone, 'Nothing is waiting on you.')).toBeVisible();
});

test('renaming a series keeps a time that a colleague added meanwhile', async ({ server, open }) => {
  const { manager } = await crew(server);
  const { id } = await manager.post('task-series', { title: 'Round', times: ['09:00'] });
  const page = await open(manager, '/tasks/repeating', { now: NOW });
  await button(page, 'Round, Every day at 09:00').click();
  await field(page, 'Title').fill('Gate round');
  await manager.patch(`task-series/${id}`, { times: ['09:00', '22:00'] });
  await button(page, 'Save').click();
  await expect(button(page, 'Gate round, Every day at 09:00, 22:00')).toBeVisible();
});

test('deactivating somebody offers to hand over their tasks and series', async ({ server, open }) => {
  const { manager, wes, ana, assign } = await crew(server);
  await assign('Fix the gate');
  await manager.post('task-series', { title: 'Round', assigneeIds: [wes.id], times: ['22:00'] });
  const [page, phone] = [await open(manager, '/people'), await open(ana, '/tasks')];
  await button(page, /^Wes Amari/).click();
  await button(page, 'Deactivate').click();
  const offer = shown(page, 'Unfinished tasks: 2. Repeating tasks: 1.');
  await expect(offer).toBeVisible();
  await button(page, 'Hand over').click();
  await checkbox(page, ana.name).click();
  await button(dialog(page, 'Hand over'), 'Hand over').click();
  for (const title of ['Fix the gate', 'Round']) await expect(card(phone, title)).toBeVisible();
  await expect(offer).toBeHidden();
  expect((await manager.get('task-series')).items[0].assigneeIds).toEqual([ana.id]);
});

test('a long list keeps its place while tasks change, and a timer starts from a task', async ({
  server,
  open,
}) => {
  const { manager, wes, assign } = await crew(server);
  const tasks = [];
  for (let number = 1; number <= 14; number += 1)
    tasks.push(await assign(`Door ${number}`, { dueAt: `2026-07-${10 + number}T09:00:00Z` }));
  const page = await open(wes, '/tasks', { now: NOW });
  await card(page, 'Door 1').hover();
  await page.mouse.wheel(0, 700);
  await expect(card(page, 'Door 1')).not.toBeInViewport();
  await manager.patch(`tasks/${tasks[6].id}`, { version: 1, title: 'Back door' });
  await expect(card(page, 'Back door')).toBeInViewport();
  await expect(card(page, 'Door 1')).not.toBeInViewport();

  await button(page, 'Back door').click();
  await button(page, 'Start timer').click();
  const entries = () => wes.get('time-entries?from=2026-06-12&to=2026-06-12');
  await expect.poll(async () => (await entries()).items[0]?.taskId).toBe(tasks[6].id);
});
