import { checkIn } from '../../server/test/support/attendance.ts';
import { guardedSite, june } from '../../server/test/support/cover.ts';
import { button, DESKTOP, expect, shown, SITE, test } from '../support/fixtures.ts';

const onSite = {
  geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 },
  permissions: ['geolocation'],
};

test('a post falls empty on the manager’s Home as time passes, and one tap gives it to a free guard', async ({
  server,
  open,
}) => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana Ruiz', 'Ben Cole']);
  await plan(ana, june('07:00'), june('19:00'));
  server.setClock(june('06:50'));
  const page = await open(manager, '/', { ...DESKTOP, now: server.now() });
  await expect(button(page, 'Quay Offices, Nobody is due until 07:00')).toBeVisible();

  server.setClock(june('07:40'));
  await page.clock.fastForward('50:00');
  await expect(button(page, /^Quay Offices, 0 of 1, Empty for 40\smin/)).toBeVisible();
  await button(page, 'Find cover: Ana Ruiz').click();
  await button(page, 'Give the shift to Ben Cole').click();
  await expect(shown(page, /cover due at 08:10/)).toBeVisible();

  await checkIn(server, ben);
  await expect(button(page, 'Quay Offices, 1 of 1, All in')).toBeVisible();
});

test('a worker’s Home shows the next shift and today’s tasks on a small phone, also offline', async ({
  server,
  open,
}) => {
  const {
    manager,
    branch,
    guards: [ana],
    plan,
  } = await guardedSite(server, ['Ana Ruiz']);
  await plan(ana, june('07:00'), june('19:00'));
  await plan(ana, june('19:00', 12), june('07:00', 13));
  server.setClock(june('07:00'));
  await manager.post('tasks', {
    title: 'Check the gates',
    branchId: branch.id,
    assigneeIds: [ana.id],
    dueAt: june('12:00'),
  });
  const page = await open(ana, '/', {
    viewport: { width: 360, height: 640 },
    now: server.now(),
    installed: true,
    ...onSite,
  });
  await button(page, 'Check in').click();
  const shifts = page.getByTestId('now-and-next');
  await expect(shifts).toContainText('NowToday, 07:00–19:00Quay Offices');
  await expect(shown(page, 'Check the gates')).toBeInViewport({ ratio: 1 });

  await page.context().setOffline(true);
  await page.clock.fastForward('13:00:00');
  await page.reload();
  await expect(shifts).toContainText('NextFri 12 Jun, 19:00–07:00Quay Offices');
});

test('a guard is told that their relief has not checked in, can still check out, and offline is told nothing', async ({
  server,
  open,
}) => {
  const {
    guards: [nia, dev],
    plan,
  } = await guardedSite(server, ['Nia Bell', 'Dev Shah']);
  await plan(nia, june('19:00', 8), june('07:00'));
  await plan(dev, june('07:00'), june('19:00'));
  server.setClock(june('19:00', 8));
  await checkIn(server, nia);
  server.setClock(june('07:02'));
  const page = await open(nia, '/', { now: server.now(), ...onSite });
  const warning = shown(page, 'No check-in received from Dev Shah, due at 07:00.');
  await expect(warning).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Check out').click();
  await expect(page.getByTestId('punch-state')).toContainText('Checked out');
  await expect(warning).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(warning).toBeVisible();
});

test('a guard offers a shift, a colleague asks for it, and the manager approves', async ({
  server,
  open,
}) => {
  const {
    manager,
    guards: [ana, ben],
    plan,
  } = await guardedSite(server, ['Ana Ruiz', 'Ben Cole']);
  await plan(ana, june('07:00', 10), june('19:00', 10));
  const now = server.now();
  const anas = await open(ana, '/', { now });
  await anas.getByTestId('now-and-next').click();
  await button(anas, /07:00–19:00/).click();
  await button(anas, 'Offer to colleagues').click();
  await expect(shown(anas, 'You offered this shift')).toBeVisible();

  const bens = await open(ben, '/attendance', { now });
  await button(bens, '1 shift to ask for').click();
  await button(bens, /^Ask for Wed 10 Jun.*Ana Ruiz offers it/).click();

  const managers = await open(manager, '/', { now });
  await button(managers, 'Shift requests to decide, 1').click();
  await button(managers, /^Approve: Ben Cole asks for Ana Ruiz’s shift/).click();
  await expect(shown(managers, 'No request is waiting.')).toBeVisible();
  await bens.goto('/');
  await expect(bens.getByTestId('now-and-next')).toContainText('Wed 10 Jun, 07:00–19:00');
});
