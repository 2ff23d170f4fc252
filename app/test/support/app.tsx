import '../../src/setup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { App } from '../../src/App';
import { clearCache } from '../../src/services/api/cache';
import { tokenVault } from '../../src/services/device/tokenVault';
import { closeQueues } from '../../src/services/queue/writes';
import { useSession } from '../../src/stores/session';

export { foundCompany, signUp, SITE } from '../../../server/test/support/company.ts';

export const server = globalThis.standIn;

configure({ asyncUtilTimeout: 20_000 });
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Answers and events arrive from a real server whenever they do, so React cannot be told of each beforehand.
const complain = console.error;
jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
  if (!/\bact\(/.test(String(message))) complain(message, ...rest);
});

// The cache and the queues hold timers of up to two weeks, which would keep Jest running.
afterAll(() => closeQueues().then(clearCache));

/** Starts the whole app on a clean phone, signed in as `person` if there is one. */
export async function openApp(person) {
  await cleanup();
  await closeQueues();
  await Promise.all([
    AsyncStorage.clear(),
    clearCache(),
    person ? tokenVault.save(person.token) : tokenVault.clear(),
  ]);
  useSession.setState(useSession.getInitialState());
  await render(<App />);
}

function takesTaps(element) {
  return (
    !element ||
    (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && takesTaps(element.parent))
  );
}

/** Waits as a person would for the moment to pass in which a second tap is not taken. */
function whenReady(find) {
  return waitFor(() => {
    const element = find();
    if (!takesTaps(element)) throw new Error('It takes no tap yet.');
    return element;
  });
}

export async function press(name, role = 'button') {
  await fireEvent.press(await whenReady(() => screen.getByRole(role, { name })));
}

export async function type(label, text) {
  await fireEvent.changeText(await whenReady(() => screen.getByLabelText(label)), text);
}

export function openTab(title) {
  return press(new RegExp(`^${title}`), 'link');
}
