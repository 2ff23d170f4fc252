import { screen } from '@testing-library/react-native';
import { ask, foundCrew } from '../../../server/test/support/leave.ts';
import { openApp, openTab, press, server, type } from '../support/app';

test('a worker taps a day on the calendar and asks for it', async () => {
  const { worker } = await foundCrew(server, { seats: undefined });
  await ask(worker, '2020-01-06');
  await openApp(worker);
  await openTab('Leave');
  await press('Team calendar');
  await screen.findByText('Nobody is on leave on this day.');
  await press('Back');
  await press('Request leave');
  await press('Next month');
  await press(/^\w+ 15 /, 'checkbox');
  await type('Reason (optional)', 'Dentist');
  await press('Send request');
  await press(/^\w+ 15 .*, Pending$/);
  expect(await screen.findByText('Wes Amari asked')).toBeOnTheScreen();
});

test('an Owner approves from Home, and sets an allowance and a work week', async () => {
  const { worker, owner } = await foundCrew(server, { seats: undefined });
  await ask(worker);
  await openApp(owner);
  await press('Leave requests to decide, 1');
  await press(/^Wes Amari.*, Pending$/);
  await press('Approve');
  await screen.findByRole('tab', { name: 'Pending, 0' });

  await press('Allowances');
  await press('Annual leave, No allowance');
  await type('Days a year', '22,5');
  await press('Save');
  await screen.findByText('22.5 days a year');
  await press('Back');
  await press('Work week');
  await press(/^Everybody/);
  await press('Sat', 'checkbox');
  await press('Save');
  expect(await screen.findByText('Mon, Tue, Wed, Thu, Fri, Sat')).toBeOnTheScreen();
});
