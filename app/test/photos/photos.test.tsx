import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { foundCompany, openApp, openTab, press, server, type } from '../support/app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///library/gate.heic' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const base64 =
    '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCMAMps/9k=';
  const image = { saveAsync: async () => ({ uri: 'file:///shrunk.jpg', base64 }), release() {} };
  const context = { renderAsync: async () => image, release() {} };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

test('the camera is asked for when it is first used, and a step’s photo lets the task be done', async () => {
  const company = await foundCompany(server);
  const wes = await company.hire('worker', { branch: await company.addBranch() });
  const checklist = [{ text: 'Lock the gate', needsPhoto: true }];
  const { id } = await company.owner.post('tasks', { title: 'Patrol', assigneeIds: [wes.id], checklist });
  await openApp(wes);
  await openTab('Tasks');
  await press('Patrol');
  await press('Start');
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Take photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  const original = new File(Paths.cache, 'original.jpg');
  original.create();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: original.uri }] });
  await press('Add a photo to “Lock the gate”');
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Take photo' })).toHaveLength(2));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Take photo' })[0]);
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Photo 1 of 1/ })).toHaveLength(2));
  expect(original.exists).toBe(false);
  await press('Mark done');
  await press('Finish anyway');
  await waitFor(async () => expect((await wes.get(`tasks/${id}`)).status).toBe('done'));
});

test('a task cannot be done once its step’s last photo is removed, also offline', async () => {
  const company = await foundCompany(server);
  const wes = await company.hire('worker', { branch: await company.addBranch() });
  const checklist = [{ text: 'Lock the gate', needsPhoto: true }];
  await company.owner.post('tasks', { title: 'Patrol', assigneeIds: [wes.id], checklist });
  await openApp(wes);
  await openTab('Tasks');
  await press('Patrol');
  await press('Start');
  await press('Add a photo to “Lock the gate”');
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Choose photos' })).toHaveLength(2));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Choose photos' })[0]);
  await press('Photo 1 of 1');

  const offline = jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  await press('Remove');
  await screen.findByText('Remove this photo?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull());
  await press('Mark done');
  await screen.findByText('It cannot be done without this step.');
  offline.mockRestore();
});

test('a full phone says so and keeps the report, which is sent once there is room', async () => {
  const company = await foundCompany(server);
  const wes = await company.hire('worker', { branch: await company.addBranch() });
  await openApp(wes);
  await press('Report a problem');
  await type('What is wrong?', 'A leak in the cellar');
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  const free = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1_000_000);
  await press('Send report');
  await screen.findByText(/the device has no storage left/);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValueOnce(new Error('Failed to write data to a file'));
  await press('Take photo');
  await screen.findByText(/A photo was not added: the device has no storage left/);
  expect((await wes.get('tasks')).items).toEqual([]);

  free.mockRestore();
  await press('Send report');
  await screen.findByText('Problem reported');
  const [problem] = (await wes.get('tasks')).items;
  await waitFor(async () => expect((await wes.get(`tasks/${problem.id}/photos`)).items).toHaveLength(1));
});
