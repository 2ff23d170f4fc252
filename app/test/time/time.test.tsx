import { screen } from '@testing-library/react-native';
import { foundCompany, openApp, openTab, press, server, type } from '../support/app';

async function aWorkerWithHours() {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const { weekStart } = (await worker.get('home')).time;
  await worker.post('time-entries', { start: `${weekStart}T09:00:00Z`, end: `${weekStart}T17:30:00Z` });
  return { company, worker, weekStart };
}

test('a worker adds a break, submits the week and starts a timer', async () => {
  const { worker } = await aWorkerWithHours();
  await openApp(worker);
  await openTab('Time');
  await press(/^Edit .*8\sh\s30\smin/);
  await type('Break (minutes)', '30');
  await press('Save');
  await screen.findByRole('button', { name: /^Edit .*8\sh/ });
  await press('Submit week');
  await press('Submit');
  expect(await screen.findByText(`${worker.name} submitted 8 h`)).toBeOnTheScreen();
  await press('Start timer');
  expect(await screen.findByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
});

test('an Owner approves a submitted week', async () => {
  const { company, worker, weekStart } = await aWorkerWithHours();
  await worker.post('timesheets/submit', { weekStart });
  await openApp(company.owner);
  await press('Weeks to approve, 1');
  await press(new RegExp(`^${worker.name}`));
  await press('Approve');
  await type('Comment (optional)', 'Thank you');
  await press('Approve hours');
  expect(await screen.findByText(`${company.owner.name} approved 8 h 30 min`)).toBeOnTheScreen();
});
