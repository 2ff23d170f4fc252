import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { File } from 'expo-file-system';
import { App } from '../../src/App';
import { beginSession, refreshAccount, signOut } from '../../src/services/session/session';
import { queryClient } from '../../src/services/api/cache';
import { tokenVault } from '../../src/services/device/tokenVault';
import { exportOwnData } from '../../src/services/deletion/exportOwnData';
import { useSession } from '../../src/stores/session';
import { foundCompany, openApp, openTab, server } from '../support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SECRET = 'Private errand';
const stored = async () => (await AsyncStorage.getItem('cache')) ?? '';
const held = () => JSON.stringify(queryClient.getQueriesData({}));

/** A worker whose task is stored on the phone, in more than one answer. */
async function openWithStoredTask() {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  await owner.post('tasks', { title: SECRET, assigneeIds: [worker.id] });
  await openApp(worker);
  await screen.findByText('Hours this week');
  await openTab('Tasks');
  await waitFor(async () => expect(await stored()).toMatch(new RegExp(`${worker.id}","[^"]*/tasks"`)));
  expect(await stored()).toContain(SECRET);
  return { owner, worker };
}

/** Writes are a second apart. Only after a longer pause does one begin at the first answer that is removed. */
function untilWritesRest() {
  const count = () => AsyncStorage.setItem.mock.calls.length;
  return waitFor(async () => {
    const before = count();
    await sleep(1200);
    expect(count()).toBe(before);
  });
}

async function restart() {
  await screen.unmount();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
}

test.each([
  ['signing out', () => signOut()],
  ['a sign-in that has ended', ({ worker }) => worker.post('/auth/logout').then(refreshAccount)],
  ['another person’s sign-in', async () => beginSession((await foundCompany(server)).owner)],
])('after %s, no late write puts the answers back', async (_, leave) => {
  const people = await openWithStoredTask();
  await untilWritesRest();
  AsyncStorage.setItem.mockClear();
  AsyncStorage.removeItem.mockClear();

  await leave(people);
  await waitFor(async () => expect(await stored()).toMatch(/"queries":\[(?!.*Private errand)/));
  const removal = AsyncStorage.removeItem.mock;
  const removedAt = removal.invocationCallOrder[removal.calls.findIndex(([key]) => key === 'cache')];
  const { calls, invocationCallOrder } = AsyncStorage.setItem.mock;
  const late = calls.filter((_, index) => invocationCallOrder[index] > removedAt);
  expect(late.join()).not.toContain(people.worker.id);
});

test('removed access takes the organisation’s answers off the phone', async () => {
  const { owner, worker } = await openWithStoredTask();
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await screen.findByRole('heading', { name: 'Access removed' });
  expect(await stored()).not.toContain(SECRET);
  expect(held()).not.toContain(SECRET);
});

test('a sign-out that was cut short is finished at the next start', async () => {
  const { worker } = await openWithStoredTask();
  await restart();
  await tokenVault.clear();
  await render(<App />);
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await stored()).not.toContain(SECRET));
  expect(held()).not.toContain(SECRET);
  expect(String(await AsyncStorage.getItem('account'))).not.toContain(worker.email);
});

test('signing out deletes the files that were exported', async () => {
  await openApp((await foundCompany(server)).owner);
  await screen.findByRole('button', { name: 'Your settings' });
  await exportOwnData();
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(file.exists).toBe(true);
  await signOut();
  expect(file.exists).toBe(false);
});
