import {
  button,
  DESKTOP,
  expect,
  field,
  PHONE,
  sectionTab,
  shown,
  SMALL_PHONE,
  test,
} from '../support/fixtures.ts';
import {
  addBreak,
  asLength,
  createOrganisation,
  expectPayroll,
  finish,
  goTo,
  heading,
  invite,
  join,
  pick,
  sheet,
  standAt,
  startWeek,
  submitWeek,
  synced,
  tick,
  type,
  visible,
} from '../support/week.ts';

const DOCK = { name: 'Dockside Depot', lat: 51.5, lng: -0.02, typed: '51.5, -0.02', start: '2200' };
const MALL = { name: 'Northgate Mall', lat: 51.55, lng: -0.1, typed: '51,55 -0,1', start: '10 pm' };
const HILL = { name: 'Hilltop Data Centre', lat: 51.6, lng: -0.2, typed: '51.6° N, 0.2° W', start: '7' };
const [OWNER, MANAGER] = ['Olivia Hart', 'Mina Patel'];
const [KOFI, ZOE, TOMAS] = ['Kofi Mensah', 'Zoë Brandt', 'Tomás Silva'];
const INSTALLED = { ...SMALL_PHONE, installed: true };

/** 21:55–06:00 and 22:00–06:00, and 22:20–06:05, each less 30 minutes; 06:58–15:00 less 45. */
const HOURS = { [KOFI]: '15.08', [ZOE]: '7.25', [TOMAS]: '7.28' };

test.describe.configure({ timeout: 5 * 60_000 });

test('a security firm lives a week of night shifts, from an empty server to payroll', async ({
  server,
  open,
}) => {
  const week = startWeek(server, open);
  await week.turnTo('Mon 09:00');
  const desk = await week.device('/', DESKTOP);

  await test.step('The Owner sets up three sites and a week of seven days', async () => {
    await createOrganisation(desk, OWNER, 'Harbour Security');
    await button(desk, /^Add your first site/).click();
    for (const site of [DOCK, MALL, HILL]) {
      if (site !== DOCK) await button(desk, 'Add branch').first().click();
      await type(desk, { Name: site.name, Latitude: site.typed, 'Shift start': site.start });
      await finish(desk, 'Save');
    }

    await goTo(desk, 'Settings');
    await button(desk, /^Work week and holidays/).click();
    await button(desk, /^Everybody/).click();
    for (const day of [/^Sat/, /^Sun/]) await sheet(desk).getByRole('checkbox', { name: day }).click();
    await finish(desk, 'Save');
    await expect(button(desk, /^Everybody.*(Sun|Every day)/)).toBeVisible();
  });

  await goTo(desk, 'People');
  const mina = await join(week, MANAGER, await invite(desk, MANAGER, { role: 'Manager', site: DOCK }), PHONE);
  await button(desk, `${MANAGER}, Manager, ${DOCK.name}`).click();
  await tick(desk, 'Branches', MALL.name, HILL.name);
  await finish(desk, 'Save');
  await goTo(mina, 'People');
  const kofi = await join(week, KOFI, await invite(mina, KOFI, { site: DOCK }), SMALL_PHONE);
  const zoe = await join(week, ZOE, await invite(mina, ZOE, { site: MALL }), INSTALLED);
  const tomas = await join(week, TOMAS, await invite(mina, TOMAS, { site: HILL }), SMALL_PHONE);
  await expect(shown(desk, '5 of 5')).toBeVisible();

  const { punch } = week;

  await test.step('Monday: a round is assigned and walked, and one guard has no signal all night', async () => {
    await goTo(mina, 'Tasks');
    await button(mina, 'New task').first().click();
    await type(mina, { Title: 'Walk the perimeter ' });
    await pick(mina, 'Branch', DOCK.name);
    await tick(mina, 'Assignees', KOFI);
    await finish(mina, 'Create task');
    await goTo(mina, 'Home');

    await Promise.all([standAt(kofi, DOCK, 40), standAt(zoe, MALL, 90, 35), standAt(tomas, HILL, 10)]);
    await punch('Mon 21:55', kofi, 'Check in');
    await synced(kofi);
    await button(kofi, 'Start: Walk the perimeter').click();
    await zoe.context().setOffline(true);
    server.dropStreams();
    await punch('Mon 22:20', zoe, 'Check in');
    await expect(visible(zoe, 'punch-state')).toContainText('Pending sync');
    await expect(visible(zoe, 'figure:Days attended')).toContainText('1');

    await week.turnTo('Tue 02:00');
    await button(kofi, /done: Walk the perimeter/i).click();
    await week.pressAt('Tue 02:10', kofi, 'Break');
    await week.pressAt('Tue 02:40', kofi, 'End break');
    await goTo(mina, 'Attendance');
    await expect(shown(mina, '1 person is still in from yesterday')).toBeVisible();
    await button(mina, 'Show who is in').click();
    await expect(visible(mina, 'attendance-row')).toContainText(KOFI);
    await goTo(mina, 'Home');
    await punch('Tue 06:00', kofi, 'Check out');
    await synced(kofi);
    await expect(button(kofi, '7 h 35 min in your hours')).toBeVisible();
    await punch('Tue 06:05', zoe, 'Check out');
    await button(zoe, '7 h 45 min in your hours').click();
    await addBreak(zoe, 'Mon 8 Jun', ' 30');
    await week.turnTo('Tue 06:30');
    await zoe.context().setOffline(false);
    await synced(zoe);
  });

  await test.step('Tuesday: one guard checks in from the bus stop, and one forgets to check out', async () => {
    await standAt(tomas, HILL, 600);
    await punch('Tue 06:58', tomas, 'Check in');
    await synced(tomas);
    await expect(visible(tomas, 'punch-state')).toContainText(`600 m from ${HILL.name}`);
    await standAt(tomas, HILL, 10);
    await punch('Tue 15:00', tomas, 'Check out');
    await synced(tomas);
    await punch('Tue 22:00', kofi, 'Check in');
    await synced(kofi);
    await week.turnTo('Wed 15:00');
    await server.runJobs();
    await expect(visible(kofi, 'punch-state')).toContainText('No check-out');
  });

  await test.step('Wednesday: the manager mends the records, and decides on leave in three taps', async () => {
    await goTo(zoe, 'Leave');
    await button(zoe, 'Request leave').first().click();
    await sheet(zoe)
      .getByRole('checkbox', { name: /^Friday 12 June/ })
      .click();
    await finish(zoe, 'Send request');
    await button(mina, 'Leave requests to decide, 1').click();
    await button(mina, new RegExp(`^${ZOE}, Fri 12 Jun`)).click();
    await finish(mina, 'Approve');
    await expect(button(zoe, /Approved by Mina Patel/)).toBeVisible();

    await goTo(mina, 'Home');
    await button(mina, 'Attendance to review, 2').click();
    await visible(mina, 'attendance-row').filter({ hasText: KOFI }).click();
    await button(mina, 'Add the check-out').click();
    await type(mina, { 'Check-out time': '6', Reason: 'Left at six, says the gate book' });
    await button(mina, 'Save correction').click();
    await expect(shown(mina, /switch on “Ends next day”/)).toBeVisible();
    await mina.getByRole('switch', { name: 'Ends next day' }).click();
    await finish(mina, 'Save correction');
    await button(mina, 'Next to review').click();
    await expect(heading(mina, TOMAS)).toBeVisible();
    await button(mina, 'Accept as it is').click();
    await expect(shown(mina, `${MANAGER} accepted it as it is`)).toBeVisible();
    await goTo(desk, 'Attendance');
    await button(desk, 'Previous day').click();
    await expect(visible(desk, 'attendance-row')).toHaveText([
      /22:00 – 06:00 next day.*Edited/,
      /Outside geofence/,
    ]);
    // The day and the filter outlast a look at a record, and a reload.
    await desk.getByRole('tab', { name: 'Flagged, 2' }).click();
    await button(desk, 'All branches').click();
    await sheet(desk).getByRole('radio', { name: HILL.name }).click();
    await visible(desk, 'attendance-row').filter({ hasText: TOMAS }).click();
    await expect(heading(desk, TOMAS)).toBeVisible();
    await desk.goBack();
    await expect(visible(desk, 'attendance-row')).toHaveText([/Outside geofence/]);
    await desk.reload();
    await expect(desk.getByRole('tab', { name: 'Flagged, 1', selected: true })).toBeVisible();
    await goTo(kofi, 'Time');
    await addBreak(kofi, 'Tue 9 Jun', '30 min');
    await synced(kofi);
  });

  await test.step('The Monday after: the weeks are submitted and approved', async () => {
    await week.turnTo('nextMon 09:00');
    await expect(visible(tomas, 'figure:Days attended')).toContainText('0');
    await tomas.reload();
    await button(tomas, 'Past weeks to submit, 1').click();
    await addBreak(tomas, 'Tue 9 Jun', '45');
    await submitWeek(tomas, asLength(HOURS[TOMAS]));
    for (const [page, name] of [
      [kofi, KOFI],
      [zoe, ZOE],
    ]) {
      await goTo(page, 'Home');
      await button(page, 'Past weeks to submit, 1').click();
      await submitWeek(page, asLength(HOURS[name]));
    }
    await goTo(mina, 'Home');
    await button(mina, 'Weeks to approve, 3').click();
    await button(mina, new RegExp(`^${KOFI}, 8 Jun`)).click();
    await expect(heading(mina, KOFI)).toBeVisible();
    for (let left = 3; left > 0; left -= 1) {
      const name = await mina.getByRole('heading', { level: 1 }).textContent();
      await button(mina, 'Approve').click();
      await expect(heading(mina, `Approve ${asLength(HOURS[name])}?`)).toBeVisible();
      await finish(mina, 'Approve hours');
      await expect(visible(mina, 'week-summary')).toContainText('Approved');
      if (left === 1) break;
      await button(mina, /^Next to approve/).click();
      await expect(visible(mina, 'week-summary')).toContainText('Submitted');
    }
  });

  await goTo(desk, 'Reports');
  await desk.getByRole('radio', { name: 'Last week' }).click();
  for (const [name, figure] of [
    ['Completion rate', '100%'],
    ['Late arrivals', '1'],
    ['Missing check-outs', '0'],
    ['Leave days taken', '1'],
  ])
    await expect(visible(desk, `figure:${name}`).getByText(figure, { exact: true })).toBeVisible();
  const entries = await expectPayroll(desk, HOURS, MANAGER);
  expect(entries.filter((row) => row.Name === ZOE)).toMatchObject([
    { Date: '2026-06-08', Start: '22:20', End: '00:00', Minutes: '100', Branch: MALL.name },
    { Date: '2026-06-09', Start: '00:00', End: '06:05', Minutes: '335', Branch: MALL.name },
  ]);
});

test('a firm with only time logging lives a week, from an empty server to payroll', async ({
  server,
  open,
}) => {
  const week = startWeek(server, open);
  await week.turnTo('Mon 08:00');
  const desk = await week.device('/', DESKTOP);
  await createOrganisation(desk, OWNER, 'Quay Cleaning');
  await button(desk, /^Choose your modules/).click();
  for (const name of ['Tasks', 'Attendance', 'Leave', 'Branches']) {
    await desk.getByRole('switch', { name }).click();
    await expect(sectionTab(desk, name)).toHaveCount(0);
  }
  await goTo(desk, 'People');
  const kofi = await join(week, KOFI, await invite(desk, KOFI), SMALL_PHONE);
  const zoe = await join(week, ZOE, await invite(desk, ZOE), INSTALLED);
  const hoursOnHome = (page) => visible(page, 'figure:Hours this week');

  await test.step('One worker uses the timer on Home, and the other types hours with no signal', async () => {
    await week.pressAt('Mon 09:00', kofi, 'Start timer');
    await expect(visible(kofi, 'timer')).toContainText('since 09:00');
    await week.pressAt('Mon 17:20', kofi, 'Stop timer');
    await expect(hoursOnHome(kofi)).toContainText('8 h 20 min');

    await week.turnTo('Tue 18:00');
    await zoe.context().setOffline(true);
    server.dropStreams();
    await button(zoe, 'Add hours').click();
    await field(zoe, 'Start').pressSequentially('9');
    await field(zoe, 'End').pressSequentially('17.3');
    await button(zoe, 'Save').click();
    await expect(shown(zoe, 'Choose a time, such as 09:00.')).toBeVisible();
    await expect(field(zoe, 'Start')).toHaveValue('09:00');
    await type(zoe, { End: '17.30', 'Break (minutes)': '30' });
    await zoe.setViewportSize({ width: 900, height: 400 });
    await expect(shown(sheet(zoe), 'Comes to 8 h')).toBeVisible();
    await zoe.setViewportSize(SMALL_PHONE.viewport);
    await finish(zoe, 'Save');
    await expect(hoursOnHome(zoe)).toContainText('8 h');
    await zoe.context().setOffline(false);
  });

  await test.step('On Friday one week is approved, and the other only after a correction', async () => {
    await week.turnTo('Fri 17:00');
    for (const page of [kofi, zoe]) await goTo(page, 'Time');
    await submitWeek(kofi, '8 h 20 min');
    await submitWeek(zoe, '8 h');
    await goTo(desk, 'Home');
    await button(desk, 'Weeks to approve, 2').click();
    await button(desk, new RegExp(`^${KOFI}, 8 Jun`)).click();
    await button(desk, 'Reject').click();
    await type(desk, { 'Comment (optional)': 'Your lunch is missing' });
    await finish(desk, 'Reject hours');
    await button(desk, `Next to approve: ${ZOE}`).click();
    await desk.reload();
    await expect(heading(desk, ZOE)).toBeVisible();
    await button(desk, 'Approve').click();
    await finish(desk, 'Approve hours');

    await expect(kofi.getByRole('alert').filter({ hasText: 'Your lunch is missing' })).toBeVisible();
    await visible(kofi, 'time-entry').click();
    await type(kofi, { 'Break (minutes)': '20' });
    await finish(kofi, 'Save');
    await submitWeek(kofi, '8 h');
    await button(desk, `Next to approve: ${KOFI}`).click();
    await button(desk, 'Approve').click();
    await finish(desk, 'Approve hours');
    await expect(visible(kofi, 'week-summary')).toContainText('8 h approved');
  });

  await goTo(desk, 'Reports');
  await desk.getByRole('radio', { name: 'This week' }).click();
  await expect(desk.getByRole('heading', { level: 2 })).toHaveText(['Time']);
  await expectPayroll(desk, { [KOFI]: '8.00', [ZOE]: '8.00' }, OWNER);
});
