import { screen } from '@testing-library/react-native';
import { foundCompany, openApp, openTab, press, server, type } from '../support/app';

test('a worker signs in and moves between their five tabs', async () => {
  const worker = await (await foundCompany(server)).hire('worker');
  await openApp();
  await type('E-mail', worker.email);
  await type('Password', worker.password);
  await press('Sign in');
  expect(await screen.findByRole('heading', { name: worker.name })).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(5);

  await openTab('Time');
  expect(await screen.findByRole('heading', { name: 'Time' })).toBeOnTheScreen();
});

test('a module that is switched off loses its tab at once', async () => {
  const company = await foundCompany(server);
  await openApp(await company.hire('worker'));
  await screen.findByRole('link', { name: 'Tasks' });
  await company.owner.patch('', { modules: { tasks: false } });
  await screen.findByRole('link', { name: 'Settings' });
  expect(screen.queryByRole('link', { name: 'Tasks' })).toBeNull();
});
