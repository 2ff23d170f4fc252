import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { foundCompany, openApp, press, server } from '../support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a manager reads the report and shares it as a file', async () => {
  const { owner, hire } = await foundCompany(server);
  await owner.post('tasks', { title: 'Lock the gate' });
  await openApp(await hire('manager'));
  await press('More');
  await press('Reports');
  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  await press('Export');
  await press(/^Report,/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/report-.*\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
});
