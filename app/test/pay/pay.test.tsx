import { firstOfMonth } from '@gig/core/days';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { log } from '../../../server/test/support/time.ts';
import { foundCompany, openApp, press, server } from '../support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('with Time alone, an Owner approves what was submitted, closes the period and shares its spreadsheet', async () => {
  const modules = { attendance: false, tasks: false, leave: false, branches: false };
  const { owner, hire } = await foundCompany(server, { modules });
  const worker = await hire('worker');
  const from = firstOfMonth(new Date().toISOString().slice(0, 10), -1);
  await log(worker, '09:00', '16:30', { day: from });
  const [{ weekStart }] = (await owner.get('timesheets?status=draft')).items;
  await worker.post('timesheets/submit', { weekStart });

  await openApp(owner);
  await press(/^Pay/, 'link');
  await press('Approve submitted weeks');
  await press('Close period');
  expect(await screen.findByText('7.50 h')).toBeOnTheScreen();
  await press('Close for good');
  await press('Download');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/pay-.*-everybody\.xlsx$/),
    expect.stringMatching(/spreadsheetml/),
  ]);
  // How every zip file begins.
  expect([...(await new File(uri).bytes()).slice(0, 4)]).toEqual([0x50, 0x4b, 3, 4]);
});
