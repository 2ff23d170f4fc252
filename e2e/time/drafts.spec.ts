import { north, staffedSite, work } from '../../server/test/support/attendance.ts';
import { at, log, MONDAY, NOW, weekOf } from '../../server/test/support/time.ts';
import { button, DESKTOP, expect, field, sectionTab, shown, SITE, test } from '../support/fixtures.ts';

const TUESDAY = '2026-06-09';
const dayOf = (page, day) => page.getByTestId(`day:${day}`).filter({ visible: true });

test('a day with a break becomes hours with no signal, and they are edited and submitted there', async ({
  server,
  open,
}) => {
  server.setClock(at('09:00'));
  const { worker, addBranch } = await staffedSite(server);
  const chicago = await addBranch({ name: 'Lakeside', timeZone: 'America/Chicago', ...north(9000) });
  const geolocation = { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 };
  const page = await open(worker, '/time', {
    now: server.now(),
    installed: true,
    geolocation,
    permissions: ['geolocation'],
  });
  await expect(shown(page, 'they appear when you check out')).toBeVisible();
  await sectionTab(page, 'Home').click();
  await expect(button(page, 'Check in')).toBeEnabled();
  await page.context().setOffline(true);
  server.dropStreams();
  async function pressAt(time, name) {
    await expect(button(page, name)).toBeEnabled();
    server.setClock(at(time));
    await page.clock.setSystemTime(at(time));
    await button(page, name).click();
  }

  await pressAt('09:02', 'Check in');
  await pressAt('12:10', 'Break');
  await expect(shown(page, 'On a break since 12:10')).toBeVisible();
  await pressAt('12:41', 'End break');
  await pressAt('17:33', 'Check out');
  await expect(page.getByTestId('figure:Hours this week')).toContainText('8 h');
  await button(page, '8 h in your hours').click();
  await expect(page.getByTestId('time-entry')).toContainText(
    /09:02 – 17:33.*Dockside · 31 min break.*Pending sync.*8\sh/,
  );

  await page.getByTestId('time-entry').click();
  await field(page, 'Note (optional)').fill('Gate and yard');
  await button(page, 'Save').click();
  await button(page, 'Add hours').first().click();
  await button(page, /^Branch/).click();
  await page.getByRole('radio', { name: chicago.name }).click();
  await expect(shown(page, 'Chicago time')).toBeVisible();
  await field(page, 'Start').fill('14:00');
  await field(page, 'End').fill('15:05');
  await button(page, 'Save').click();
  await expect(page.getByTestId('week-total')).toHaveText('9 h 5 min');
  await button(page, 'Submit week').click();
  await button(page, 'Submit').click();

  await page.context().setOffline(false);
  await expect
    .poll(() => weekOf(worker), { timeout: 30_000 })
    .toMatchObject([
      { minutes: 480, note: 'Gate and yard', status: 'submitted' },
      { start: at('19:00'), branchId: chicago.id, status: 'submitted' },
    ]);
});

test('a manager sees shift, punches and hours on one line, and 10 hours on 4 of punches is marked', async ({
  server,
  open,
}) => {
  server.setClock(at('07:00'));
  const { owner, worker, manager, branch } = await staffedSite(server);
  await manager.post('shifts', {
    memberId: worker.id,
    branchId: branch.id,
    start: at('08:00'),
    end: at('16:00'),
    published: true,
  });
  await work(server, worker, at('08:00'), at('12:00'));
  await log(worker, '08:00', '18:00');
  await work(server, worker, at('22:00', TUESDAY), at('06:00', '2026-06-10'));
  await owner.patch('', { pay: { draftFromPunches: false } });
  await work(server, worker, at('09:00', '2026-06-11'), at('11:00', '2026-06-11'));
  server.setClock(NOW);

  const page = await open(manager, `/time/review/${worker.id}`, { ...DESKTOP, now: NOW });
  await expect(dayOf(page, MONDAY)).toContainText(
    /Shift 08:00 – 16:00.*08:00 – 12:00.*6\sh outside the check-ins.*08:00 – 18:00.*Dockside.*10\sh/,
  );
  await expect(shown(page, 'Verified')).toHaveCount(0);
  await expect(dayOf(page, TUESDAY).getByTestId('time-entry')).toContainText(/22:00 – .*06:00.*8\sh/);

  await button(page, /^Log this shift, Thu 11 Jun/).click();
  await field(page, 'Reason').fill('From the check-in');
  await button(page, 'Save').click();
  await expect(page.getByTestId('week-total').filter({ visible: true })).toHaveText('20 h');
  await expect(shown(page, 'No hours logged')).toHaveCount(0);
});

test('hours are not said to differ from check-ins that the phone could not load', async ({
  server,
  open,
}) => {
  server.setClock(at('07:00'));
  const { worker } = await staffedSite(server);
  await work(server, worker, at('09:00'), at('17:00'));
  server.fail({ match: /timesheets\/records/ });
  const page = await open(worker, '/', { now: server.now() });
  await expect(button(page, '8 h in your hours')).toBeVisible();
});
