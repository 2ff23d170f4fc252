import { button, expect, foundCompany, sectionTab, shown, test } from '../support/fixtures.ts';

test('the bell keeps what came while the app was closed, and a tap opens the subject', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const { owner } = company;
  const worker = await company.hire('worker');
  const task = await owner.post('tasks', { title: 'Lock the gates', assigneeIds: [worker.id] });
  const request = await worker.post('leave-requests', {
    type: 'annual',
    startDate: '2030-06-10',
    endDate: '2030-06-11',
  });
  await owner.patch(`leave-requests/${request.id}`, { status: 'approved' });

  const page = await open(worker);
  await button(page, 'Notices, 2 unread').click();
  await button(page, /^Unread, Olivia Hart assigned you a task, Lock the gates/).click();
  await expect(page).toHaveURL(new RegExp(`/tasks/${task.id}`));
  await sectionTab(page, 'Home').click();
  await button(page, 'Notices, 1 unread').click();
  await button(page, 'Mark all as read').click();
  await button(page, /^Olivia Hart approved your leave, Mon 10 Jun/).click();
  await expect(page).toHaveURL(new RegExp(`/leave\\?request=${request.id}`));
});

test('a notice arrives as a toast, unless its kind is switched off', async ({ server, open }) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const page = await open(worker);
  await button(page, 'Notices').click();
  await expect(shown(page, 'No notices yet')).toBeVisible();
  await button(page, 'Notification preferences').first().click();
  const assigned = page.getByRole('switch', { name: 'A task is assigned to me' });
  await assigned.click();
  await expect.poll(async () => (await worker.get('notice-preferences'))['task.assigned']).toBe(false);
  await expect(assigned).not.toBeChecked();

  const task = await company.owner.post('tasks', { title: 'Lock the gates', assigneeIds: [worker.id] });
  await company.owner.post(`tasks/${task.id}/notes`, { text: 'Bring the keys' });
  await button(page, 'Olivia Hart added a note, Lock the gates').click();
  await expect(shown(page, 'Bring the keys')).toBeVisible();
  await expect
    .poll(async () => (await worker.get('notices')).items.map(({ kind, readAt }) => [kind, !!readAt]))
    .toEqual([['task.noted', true]]);
});
