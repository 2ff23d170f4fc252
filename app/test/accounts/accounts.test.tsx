import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { clientFor } from '../../../server/test/support/company.ts';
import { foundCompany, openApp, press, server, type } from '../support/app';

const heading = (name) => screen.findByRole('heading', { name });

test('a new user signs up, creates an organisation, switches a module off and asks for its deletion', async () => {
  await openApp();
  await press('Create an account');
  await type('Your name', 'Noor Haddad');
  await type('E-mail', 'noor@example.com');
  await type('Password', 'a long passphrase');
  await press('Create account');
  await press('Create organisation');
  await type('Organisation name', 'Quay Cleaning');
  await press('Create organisation');

  await press('Your settings');
  await press('Modules, 5 of 5 on');
  await press('Leave', 'switch');
  await press('Back');
  await screen.findByRole('button', { name: 'Modules, 4 of 5 on' });
  await press('Request data deletion');
  await press('Delete organisation');
  await type('Type “Quay Cleaning” to confirm', 'quay cleaning');
  await press('Request deletion');
  expect(await screen.findByText('Quay Cleaning will be deleted')).toBeOnTheScreen();
});

test('a mailed link opens the app, and its new user joins a crew and is later removed', async () => {
  const { owner } = await foundCompany(server);
  const { code } = await owner.post('invites', { role: 'worker' });
  await clientFor(server).post('/auth/magic-link', { email: 'ines@example.com', fromApp: true });
  const folder = `${server.dataDir}/mail`;
  const [fragment] = readFileSync(`${folder}/${readdirSync(folder)[0]}`, 'utf8').match(/#token=[\w-]+/);
  const url = `gigworkforce://sign-in-link${fragment}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  getLinkingURL.mockReturnValue(url);

  await openApp();
  await heading('Finish signing in');
  await press('Sign in');
  await type('Your name', 'Inês Costa');
  await press('Continue');
  await type('Invite code', code);
  await press('Join');
  await heading('Inês Costa');

  const [member] = (await owner.get('members?role=worker')).items;
  await owner.patch(`members/${member.id}`, { status: 'deactivated' });
  expect(await heading('Access removed')).toBeOnTheScreen();
});
