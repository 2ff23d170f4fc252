import { screen } from '@testing-library/react-native';
import { foundCompany, openApp, openTab, press, server, type } from '../support/app';

test('an Owner creates a task, opens it, starts it and adds a note', async () => {
  const { owner } = await foundCompany(server);
  await owner.post('tasks', { title: 'Sweep the yard' });
  await openApp(owner);
  await openTab('Tasks');
  await screen.findByRole('button', { name: 'Sweep the yard' });
  await press('New task');
  await type('Title', 'Fix the gate');
  await press('Create task');
  await press('Fix the gate');
  await press('Start');
  expect(await screen.findByText('Status: Open → In progress')).toBeOnTheScreen();
  await type('Add a note', 'New hinge');
  await press('Send note');
  expect(await screen.findByText('New hinge')).toBeOnTheScreen();

  await press('Back');
  await press('Repeating tasks');
  expect(await screen.findByText('No repeating tasks yet – set up a round.')).toBeOnTheScreen();
});
