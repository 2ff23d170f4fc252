import { screen, waitFor } from '@testing-library/react-native';
import { foundCompany, openApp, press, server } from '../support/app';

test('a worker reads a notice and switches its kind off', async () => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  await company.owner.post('tasks', { title: 'Lock the gates', assigneeIds: [worker.id] });
  await openApp(worker);
  await press('Notices, 1 unread');
  expect(await screen.findByText('Olivia Hart assigned you a task')).toBeOnTheScreen();
  await press('Notification preferences');
  await press('A task is assigned to me', 'switch');
  await waitFor(async () => expect((await worker.get('notice-preferences'))['task.assigned']).toBe(false));
});
