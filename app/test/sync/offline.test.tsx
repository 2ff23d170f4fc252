import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Share } from 'react-native';
import { timeRoutes } from '@gig/core/time/routes';
import { App } from '../../src/App';
import { queryClient } from '../../src/services/api/cache';
import { closeQueues, queueWrite } from '../../src/services/queue/writes';
import { useSession } from '../../src/stores/session';
import { foundCompany, openApp, press, server } from '../support/app';

const hours = { start: '2026-06-08T09:00:00.000Z', end: '2026-06-08T12:00:00.000Z' };

test('a phone restarts with no network, still signed in and holding its queue, and later shows a refusal', async () => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  await worker.post('time-entries', hours);
  await openApp(worker);
  await screen.findByText('Hours this week');
  const ownHome = new RegExp(`${worker.id}","[^"]*/home`);
  await waitFor(async () => expect(await AsyncStorage.getItem('cache')).toMatch(ownHome));

  const network = jest.spyOn(axios, 'request').mockRejectedValue({ code: 'ERR_NETWORK' });
  await queueWrite(timeRoutes.add, { body: hours }, { label: 'Morning hours' });
  await screen.unmount();
  await closeQueues();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  await render(<App />);
  expect(await screen.findByText('Hours this week')).toBeOnTheScreen();
  await press('1 item waiting to be sent');

  network.mockRestore();
  await press('Send now');
  expect(await screen.findByText(/overlap/)).toBeOnTheScreen();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share with your manager');
  expect(share.mock.calls[0][0].message).toContain('Start: Mon 8 Jun, 09:00');
});
