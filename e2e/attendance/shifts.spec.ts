import { north, staffedSite, work } from '../../server/test/support/attendance.ts';
import { at, MONDAY } from '../../server/test/support/time.ts';
import { button, DESKTOP, expect, field, shown, test } from '../support/fixtures.ts';

const rows = (page, kind) => page.getByTestId(`${kind}-row`).filter({ visible: true });

async function plannedDay(server) {
  server.setClock(at('05:00'));
  const firm = await staffedSite(server, { branch: { shiftStart: '07:00' } });
  const { owner, worker, addBranch, hire } = firm;
  const guard = await hire('worker', {
    branch: await addBranch({ name: 'Yard', ...north(5000) }),
    name: 'Gus Reyes',
  });
  for (const { id: memberId } of [worker, guard])
    await owner.post('shifts', { memberId, start: at('09:00'), end: at('17:00'), published: true });
  await work(server, worker, at('08:55'), at('15:00'));
  server.setClock(at('18:00'));
  return firm;
}

test('the log sets each shift beside what was worked, by branch, and a no-show leads to its record', async ({
  server,
  open,
}) => {
  const { owner } = await plannedDay(server);
  const page = await open(owner, '/attendance', { ...DESKTOP, now: server.now() });
  await expect(page.getByRole('heading', { level: 2 }).filter({ visible: true })).toHaveText([
    'Dockside',
    'Yard',
  ]);
  await expect(rows(page, 'attendance')).toHaveText([/Shift 09:00 – 17:00.*08:55 – 15:00.*Left early/]);
  await expect(rows(page, 'shift')).toHaveText([/Gus Reyes.*No check-in received.*No-show/]);

  await rows(page, 'shift').click();
  await expect(button(page, 'Branch: Yard')).toBeVisible();
  await field(page, 'Check-in time').fill('09:30');
  await field(page, 'Check-out time').fill('17:00');
  await field(page, 'Reason').fill('Flat battery');
  await button(page, 'Add record').click();
  await expect(rows(page, 'attendance').last()).toHaveText(/Gus Reyes.*09:30 – 17:00.*Late/);
  await expect(rows(page, 'shift')).toHaveCount(0);
});

test('Reports give no-shows, early leaving, and planned against worked hours', async ({ server, open }) => {
  const { owner } = await plannedDay(server);
  const page = await open(owner, `/reports?from=${MONDAY}&to=${MONDAY}`, { ...DESKTOP, now: server.now() });
  await expect(page.getByTestId('figure:No-shows')).toContainText('1');
  await expect(page.getByTestId('figure:Left early')).toContainText('1');
  await expect(page.getByRole('table', { name: 'Planned and worked hours' })).toContainText(
    /Dockside.*8\sh.*6\sh\s5\smin.*−1\sh\s55\smin/,
  );
});

test('with no signal, a check-in for a night shift at a 07:00 branch shows as on time', async ({
  server,
  open,
}) => {
  server.setClock(at('18:00'));
  const { owner, worker } = await staffedSite(server, { branch: { shiftStart: '07:00' } });
  await owner.post('shifts', { memberId: worker.id, start: at('19:00'), end: at('23:00'), published: true });
  const { lat: latitude, lng: longitude } = north(0);
  const place = { permissions: ['geolocation'], geolocation: { latitude, longitude, accuracy: 10 } };
  const page = await open(worker, '/attendance', { ...place, now: server.now() });
  await expect(shown(page, 'Dockside')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Check in').click();
  await expect(rows(page, 'attendance')).toContainText('Pending sync');
  await expect(rows(page, 'attendance')).not.toContainText('Late');
});
