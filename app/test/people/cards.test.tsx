import { screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { Linking } from 'react-native';
import { issueCard } from '../../../server/test/support/cards.ts';
import { foundCompany, openApp, press, server, type } from '../support/app';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('a manager adds somebody, calls them and prints their card, and closing the dialog is no failure', async () => {
  printAsync.mockRejectedValue(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { hire } = await foundCompany(server);
  await openApp(await hire('manager'));
  await press('More');
  await press('People');
  await press('Add person');
  await type('Name', 'Noor <Haddad>');
  await type('Phone (optional)', '+44 (0)7700 900123');
  await press('Add');
  await press('Noor <Haddad>, Worker, Not joined');
  await press(/^Call Noor/);
  expect(openURL).toHaveBeenCalledWith('tel:+447700900123');

  await press(/^Signing in/);
  await press('Make a card');
  await press('Print');
  await waitFor(() => expect(printAsync.mock.calls[0][0].html).toMatch(/<svg[^]*Noor &lt;Haddad&gt;/));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a card that is passed on to the app signs in with no tap', async () => {
  const { owner } = await foundCompany(server);
  const token = await issueCard(owner, await owner.post('members', { displayName: 'Noor Haddad' }));
  const url = `gigworkforce://card#token=${token}`;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  getLinkingURL.mockReturnValue(url);
  await openApp();
  expect(await screen.findByRole('heading', { name: 'Noor Haddad' })).toBeOnTheScreen();
});
