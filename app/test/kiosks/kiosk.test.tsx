import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { SITE } from '../../../server/test/support/company.ts';
import { staffedSite } from '../../../server/test/support/attendance.ts';
import { givePin, PIN } from '../../../server/test/support/kiosks.ts';
import { tokenVault } from '../../src/services/device/tokenVault';
import { openApp, press, server, type } from '../support/app';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));

async function typePin(pin) {
  for (const digit of pin) await press(digit);
}

test('a tablet becomes a kiosk, reads its position for a check-in and not for a break, and a manager leaves it', async () => {
  const { manager, worker } = await staffedSite(server);
  await givePin(worker, '2580');
  const coords = { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 };
  Location.getCurrentPositionAsync.mockImplementation(async () => ({ coords, timestamp: Date.now() }));
  await openApp(manager);
  await press(/^More/);
  await press(/^Settings/);
  await press(/^Kiosks/);
  await screen.findByText(/^No kiosks yet/);
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Make this device a kiosk' })).toHaveLength(2),
  );
  await fireEvent.press(screen.getAllByRole('button', { name: 'Make this device a kiosk' })[0]);
  await type('Your own PIN', PIN);
  await press('Sign out and start');
  await screen.findByText('Tap your name');
  expect(await tokenVault.read()).toBeNull();

  Location.getCurrentPositionAsync.mockClear();
  for (const action of ['Check in', 'Start break']) {
    await press('Wes Amari');
    await typePin('2580');
    await press(action);
    await press('Next person');
  }
  await screen.findByText('On a break');
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);

  await press('Leave kiosk mode');
  await typePin(PIN);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await tokenVault.read('kiosk-token')).toBeNull();
  expect((await worker.get('home')).attendance.recent).toMatchObject([
    { warnings: [], breaks: [{ end: null }] },
  ]);
});
