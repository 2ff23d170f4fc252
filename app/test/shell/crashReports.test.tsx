import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text } from '../../src/components/Text';
import { ErrorBoundary } from '../../src/shell/ErrorBoundary';
import { reportError } from '../../src/services/device/crashReports';
import { foundCompany, openApp, press, server } from '../support/app';

const mockSdk = { getCrashlytics: jest.fn(), setUserId: jest.fn(), log: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

function configure(crashReports) {
  jest.requireMock('expo-constants').default.expoConfig.extra.crashReports = crashReports;
}

beforeEach(() => Object.values(mockSdk).forEach((call) => call.mockReset()));

test('a build with no Firebase files never touches the SDK', () => {
  configure(false);
  reportError(new Error('Unheard'));
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test('reports name the member by id alone, and an SDK that fails changes nothing', async () => {
  configure(true);
  mockSdk.setUserId.mockRejectedValue(new Error('Unreachable'));
  const worker = await (await foundCompany(server)).hire('worker');
  await openApp(worker);
  await press('Your settings');
  await screen.findByRole('heading', { name: 'Settings' });
  expect(mockSdk.setUserId).toHaveBeenLastCalledWith(undefined, worker.id);
  expect(mockSdk.log).toHaveBeenLastCalledWith(undefined, 'Opened settings.main');
});

test('a screen that throws is reported once, and the way back works', async () => {
  configure(true);
  console.error.mockImplementation(() => undefined);
  const fault = new Error('Broken screen');
  function Broken() {
    throw fault;
  }
  await render(
    <SafeAreaProvider>
      <ErrorBoundary>{(hasCrashed) => (hasCrashed ? <Text>Home again</Text> : <Broken />)}</ErrorBoundary>
    </SafeAreaProvider>,
  );
  await press('Back to Home');
  expect(await screen.findByText('Home again')).toBeOnTheScreen();
  reportError(fault);
  expect(mockSdk.recordError.mock.calls).toEqual([[undefined, fault]]);
});
