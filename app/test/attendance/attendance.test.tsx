import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { checkIn, north, staffedSite } from '../../../server/test/support/attendance.ts';
import { locator } from '../../src/services/device/location';
import { openApp, openTab, press, server, type } from '../support/app';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const clockedServer = { ...server, now: () => new Date().toISOString() };

function position(metres, accuracy, more) {
  const { lat, lng } = north(metres);
  return { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now(), ...more };
}

/** A press that comes right after another is taken for half of a double tap, and does nothing. */
function pressUntil(name, findOutcome) {
  return waitFor(async () => {
    const button = screen.queryByRole('button', { name });
    if (button) await fireEvent.press(button);
    expect(findOutcome()).toBeOnTheScreen();
  });
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReset();
});

test('a worker is asked for location on the first press, is told of each problem, and checks in', async () => {
  const { worker } = await staffedSite(server);
  const openSettings = jest.spyOn(jest.requireMock('expo-linking'), 'openSettings').mockResolvedValue();
  await openApp(worker);
  await screen.findByText('Not checked in');
  await openTab('Attendance');
  await screen.findByText('Dockside');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await press('Check in');
  await screen.findByText('Location is switched off');
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Check in');
  await screen.findByText('Location is not allowed');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  const approximate = Platform.select({
    ios: { ios: { accuracy: 'reduced' } },
    android: { android: { accuracy: 'coarse' } },
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, ...approximate });
  Location.getCurrentPositionAsync.mockResolvedValueOnce(position(900, 3000, { mocked: true }));
  await press('Check in');
  await screen.findByText('Your location is only approximate');
  await screen.findByText('Weak GPS ±3.0 km');
  await waitFor(async () =>
    expect((await worker.get('home')).attendance.recent).toMatchObject([
      { flags: ['low_accuracy'], warnings: ['mock_location'] },
    ]),
  );
});

test('a manager reviews a flagged record and voids it', async () => {
  const { worker, manager } = await staffedSite(server);
  await checkIn(clockedServer, worker, north(600));
  await openApp(manager);
  await openTab('Attendance');
  await press('To review, 1');
  await screen.findByRole('heading', { name: 'Attendance to review' });
  await press(/^Wes Amari.*Outside geofence/);
  await screen.findByText('600 m');
  await pressUntil('Void', () => screen.getByLabelText('Reason'));
  await type('Reason', 'Checked in from home');
  await pressUntil('Void the record', () => screen.getByText('Mina Patel voided it'));
});

test('permission is asked for again only while it is missing or approximate', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(position(80, 20));
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, android: { accuracy: 'fine' } });
  expect(await locator.read()).toMatchObject({ isApproximate: false });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  const approximate = { granted: true, android: { accuracy: 'coarse' } };
  Location.getForegroundPermissionsAsync.mockResolvedValue(approximate);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(approximate);
  expect(await locator.read()).toMatchObject({ isApproximate: true });
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a fix that never comes is given up, and one that iOS had stored is not taken', async () => {
  Location.getCurrentPositionAsync
    .mockResolvedValueOnce(position(0, -1, { timestamp: 0 }))
    .mockResolvedValueOnce(position(80, -1));
  expect((await locator.read()).fix).toMatchObject({
    ...north(Platform.OS === 'ios' ? 80 : 0),
    accuracyM: null,
  });

  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReset().mockReturnValue(new Promise(() => undefined));
  const reading = locator.read();
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(await reading).toEqual({ problem: 'noFix' });
});
