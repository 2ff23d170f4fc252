import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { foundCompany, openApp, press, server, type } from '../support/app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { googleMapsApiKey: 'a-key' } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

test('an Owner pins a first site on the map, and shares an invite', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { owner } = await foundCompany(server);
  await openApp(owner);
  await press(/^Add your first site/);
  await type('Name', 'Dockside');
  // The map is covered until it has tiles, so no touch could tell it so.
  await act(screen.getByLabelText('Map of the branch', { includeHiddenElements: true }).props.onMapLoaded);
  await fireEvent.press(await screen.findByLabelText('Map of the branch'), {
    nativeEvent: { coordinate: { latitude: 51.5074, longitude: -0.1278 } },
  });
  await press('Save');
  await screen.findByRole('button', { name: 'Dockside' });
  expect((await owner.get('branches')).items).toMatchObject([{ lat: 51.5074, lng: -0.1278 }]);

  await openApp(owner);
  await press(/^Add your people/);
  await press('Close');
  await press('Invite');
  await screen.findByRole('button', { name: 'Branch: Dockside' });
  await press('Create code');
  await press('Share invite');
  const [{ code }] = (await owner.get('invites')).items;
  expect(share.mock.calls[0][0].message).toContain(`${server.url}/join?code=${code}`);
});

test('a manager deactivates a worker', async () => {
  const { hire } = await foundCompany(server);
  const [manager] = [await hire('manager'), await hire('worker')];
  await openApp(manager);
  await press('More');
  await press('People');
  await press('Wes Amari, Worker');
  await press('Deactivate');
  await press('Deactivate');
  expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
});
