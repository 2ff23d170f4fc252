import { screen } from '@testing-library/react-native';
import { foundCompany, openApp, openTab, press, server, type } from '../support/app';

test('with the branches module off, an Owner names a shift, fills it, copies it and publishes on a phone', async () => {
  const company = await foundCompany(server, { modules: { branches: false } });
  const worker = await company.hire('worker');
  await openApp(company.owner);
  await press(/^More/);
  await press('Schedule');
  await press('Name your shifts');
  await type('People needed', 'two');
  await press('Save');
  await screen.findByText('Enter a number.');
  await type('People needed', '2');
  await press('Save');
  await screen.findByText('2 people · Every day');
  await press('Back');

  await press('Next week');
  await press('Add to Day');
  await press('Wes Amari', 'radio');
  await screen.findByText('1 of 2');
  await press(/^Wes Amari, 07:00–19:00/);
  await press('Copy');
  await press('Add the copy');
  await press('Publish 2 drafts');
  await press('Publish');
  await screen.findByText('2 shifts published');

  await openApp(worker);
  await openTab('Attendance');
  await press(/^My schedule/);
  expect(await screen.findAllByRole('button', { name: /^\w+ \d+ \w+, 07:00–19:00, 12/ })).toHaveLength(2);
});
