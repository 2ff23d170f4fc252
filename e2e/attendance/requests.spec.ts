import { checkIn, staffedSite, work } from '../../server/test/support/attendance.ts';
import { audit } from '../support/audit.ts';
import { button, DESKTOP, expect, field, shown, SITE, SMALL_PHONE, test } from '../support/fixtures.ts';

const MORNING = '2026-06-09T08:00:00.000Z';
const atSite = {
  permissions: ['geolocation'],
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 },
};
const hours = async (person) => (await person.get('time-entries?from=2026-06-01&to=2026-06-30')).items;

test('a forgotten check-out is put right offline, approved in one tap, and the hours follow', async ({
  server,
  open,
}) => {
  server.setClock('2026-06-08T17:00:00Z');
  const { worker, manager } = await staffedSite(server);
  await checkIn(server, worker);
  server.setClock(MORNING);
  const phone = await open(worker, '/', { ...SMALL_PHONE, ...atSite, now: MORNING, installed: true });
  await expect(button(phone, 'Check out')).toBeEnabled();
  await phone.context().setOffline(true);
  server.dropStreams();
  await button(phone, 'Check out').click();
  await expect(shown(phone, /You checked in 15\sh.* ago/)).toBeVisible();
  await button(phone, 'I forgot to check out').click();
  await field(phone, 'Check-out time').fill('23:00');
  await field(phone, 'Reason').fill('Left at eleven');
  await button(phone, 'Send request').click();
  await expect(shown(phone, 'Finished at 23:00')).toBeVisible();
  await phone.context().setOffline(false);

  const desk = await open(manager, '/', { ...DESKTOP, now: MORNING });
  await button(desk, 'Attendance requests, 1').click();
  await button(desk, /Wes Amari/).click();
  await expect(shown(desk, 'Left at eleven')).toBeVisible();
  await audit(desk, 'an attendance request');
  await button(desk, 'Approve').click();
  await expect(shown(desk, 'No request is waiting.')).toBeVisible();
  expect(await hours(worker)).toMatchObject([{ minutes: 360 }]);
  expect((await manager.get('home')).attendance.team.toReview).toBe(0);
  await expect(shown(phone, 'Finished at 23:00')).toBeHidden();
});

test('a missed shift that is rejected shows the manager’s comment', async ({ server, open }) => {
  server.setClock(MORNING);
  const { worker, manager } = await staffedSite(server);
  const phone = await open(worker, '/attendance', { now: MORNING });
  await button(phone, 'I forgot').click();
  await field(phone, 'Check-in time').fill('01:00');
  await field(phone, 'Reason').fill('Flat battery');
  await button(phone, 'Send request').click();
  await expect(shown(phone, /Give the time when you finished/)).toBeVisible();
  await field(phone, 'Check-out time').fill('07:00');
  await button(phone, 'Send request').click();
  await expect(shown(phone, 'Waiting')).toBeVisible();

  const other = await open(manager, '/attendance/requests', { now: MORNING });
  await button(other, /Wes Amari/).click();
  await button(other, 'Reject').click();
  await field(other, 'Comment').fill('The site was shut');
  await button(other, 'Reject').click();
  await button(phone, /Tue 9 Jun.*Rejected/).click();
  await expect(shown(phone, /Mina Patel · The site was shut/)).toBeVisible();
});

test('a record opens with no signal to say that it is wrong, and the request reads in its branch’s time', async ({
  server,
  open,
}) => {
  server.setClock('2026-06-08T12:00:00Z');
  const { worker } = await staffedSite(server, { branch: { timeZone: 'America/Chicago' } });
  await work(server, worker, '2026-06-08T20:00:00Z', '2026-06-09T02:00:00Z');
  server.setClock(MORNING);
  const phone = await open(worker, '/attendance', { now: MORNING, installed: true });
  const row = button(phone, /^Mon 8 Jun, 15:00/);
  await expect(row).toBeVisible();
  await phone.context().setOffline(true);
  server.dropStreams();
  await row.click();
  await button(phone, 'This is wrong').click();
  await field(phone, 'Check-out time').fill('22:00');
  await field(phone, 'Reason').fill('Called back to lock up');
  await button(phone, 'Send request').click();
  await expect(shown(phone, /Request saved/)).toBeVisible();
  await button(phone, 'Back').click();
  await expect(shown(phone, 'Finished at 22:00')).toBeVisible();
  await expect(shown(phone, 'Tue 9 Jun', { exact: true })).toHaveCount(0);
});
