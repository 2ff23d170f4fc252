import { readFile } from 'node:fs/promises';
import {
  allow,
  ask,
  decide,
  foundCrew,
  FRIDAY,
  MONDAY,
  NOW,
  record,
  SATURDAY,
  TUESDAY,
} from '../../server/test/support/leave.ts';
import { tapTwice } from '../support/clock.ts';
import { button, DESKTOP, expect, field, sectionTab, shown, test } from '../support/fixtures.ts';

const now = NOW;
const sheet = (page) => page.getByRole('dialog').last();
const day = (scope, name) => scope.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test.beforeEach(({ server }) => server.setClock(NOW));

test('acceptance check 10: Friday to Tuesday is 3 days pending, and on the team calendar once approved', async ({
  server,
  open,
}) => {
  const { worker, manager, colleague } = await foundCrew(server);
  const workers = await open(worker, '/leave', { now, timezoneId: 'America/Toronto' });
  const managers = await open(manager, '/', { now });
  const colleagues = await open(colleague, '/leave/calendar', { now });

  await button(workers, 'Request leave').first().click();
  await day(workers, 'Friday 12 June').click();
  await day(workers, 'Tuesday 16 June').click();
  await expect(shown(sheet(workers), '3 days')).toBeVisible();
  await field(workers, 'Reason (optional)').fill('Family wedding');
  await button(workers, 'Send request').click();
  // The phone is in Toronto, where midnight UTC on 12 June is still the 11th.
  await expect(button(workers, 'Fri 12 Jun – Tue 16 Jun, Annual leave · 3 days, Pending')).toBeVisible();
  await expect(day(colleagues, 'Friday 12 June$')).toBeVisible();

  await expect(sectionTab(managers, 'Leave')).toHaveAccessibleName(/1/);
  await button(managers, 'Leave requests to decide, 1').click();
  await button(managers, /^Wes Amari, Fri 12 Jun/).click();
  await expect(shown(sheet(managers), 'Family wedding')).toBeVisible();
  await button(managers, 'Approve').click();

  await expect(button(workers, /3 days, Approved, Approved by Mina Patel/)).toBeVisible();
  await day(colleagues, 'Friday 12 June, 1 away').click();
  await expect(shown(colleagues, 'Wes Amari')).toBeVisible();
  await expect(shown(colleagues, /Annual|wedding/)).toHaveCount(0);
  await button(managers, 'Team calendar').click();
  await expect(day(managers, 'Tuesday 16 June, 1 away')).toBeVisible();
});

test('a worker sees days off, overlaps and the balance before sending, loses nothing, and can cancel', async ({
  server,
  open,
}) => {
  const { worker, owner } = await foundCrew(server, {
    modules: { tasks: false, attendance: false, time: false },
  });
  await owner.patch('', { modules: { branches: false } });
  await owner.post('holidays', { date: MONDAY, name: 'Harbour Day' });
  await allow(owner, 4);
  await record(owner, worker, '2026-06-22');
  const page = await open(worker, '/leave', { now, installed: true });
  await expect(page.getByTestId('balance:annual')).toContainText('3 days leftAllowed4Taken1Pending0');
  await expect(page.getByTestId('balance:sick')).toContainText('0 days taken');

  await button(page, 'Request leave').click();
  for (const name of ['Saturday 13 June, Day off', 'Monday 15 June, Harbour Day', 'Monday 22 June, Approved'])
    await expect(day(page, name)).toBeVisible();
  await field(page, 'Reason (optional)').fill('Moving house');
  await field(page, 'First day').fill(FRIDAY);
  await field(page, 'Last day').fill('2026-06-10');
  await button(page, 'Send request').click();
  await expect(field(page, 'Last day')).toHaveAttribute('aria-invalid', 'true');
  for (const [lastDay, preview] of [
    ['2026-06-23', 'These dates overlap approved leave on 22 Jun 2026.'],
    [TUESDAY, '1 day left in 2026 after this'],
    ['2026-06-19', '2 days over the 2026 allowance'],
  ]) {
    await field(page, 'Last day').fill(lastDay);
    await expect(shown(sheet(page), preview)).toBeVisible();
  }
  await expect(field(page, 'Last day')).not.toHaveAttribute('aria-invalid', 'true');

  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await expect(shown(sheet(page), 'No connection')).toBeVisible();
  await expect(field(page, 'Reason (optional)')).toHaveValue('Moving house');
  await page.context().setOffline(false);
  await button(page, 'Send request').click();
  await button(page, /5 days, Pending, Over allowance/).click();
  await tapTwice(button(page, 'Cancel request'), 60, { position: { x: 300, y: 20 } });
  await expect(shown(page, 'Cancel your request for Fri 12 Jun – Fri 19 Jun?')).toBeVisible();
  await button(page, 'Cancel request').click();
  await button(page, /5 days, Cancelled/).click();
  await expect(shown(sheet(page), 'Wes Amari cancelled it')).toBeVisible();
});

test('the decision sheet has the balance, the cover and the tasks due, and the worker is told', async ({
  server,
  open,
}) => {
  const { worker, colleague, manager, owner, branch } = await foundCrew(server);
  await allow(owner, 2);
  await record(manager, colleague, MONDAY);
  const task = await manager.post('tasks', {
    title: 'Check the gates',
    branchId: branch.id,
    assigneeIds: [worker.id],
    dueAt: `${TUESDAY}T10:00:00Z`,
  });
  const request = await ask(worker, FRIDAY, TUESDAY);
  const workers = await open(worker, '/', { now });
  await expect(workers.getByTestId('figure:Pending leave')).toContainText('1Pending leaveFri 12 Jun');
  const page = await open(manager, `/leave?request=${request.id}`, { now, ...DESKTOP });
  for (const text of ['1 day over the 2026 allowance', '1 of 3 people left on Mon 15 Jun', 'Cara Diaz'])
    await expect(shown(sheet(page), text)).toBeVisible();

  await button(page, 'Reassign Check the gates').click();
  await page.getByRole('checkbox', { name: /^Cara Diaz/ }).click();
  await button(sheet(page), 'Reassign').click();
  await expect(shown(page, 'No unfinished tasks are due on these days.')).toBeVisible();
  expect((await manager.get(`tasks/${task.id}`)).assigneeIds).toEqual([colleague.id]);

  await field(page, 'Comment (optional)').fill('We are short that week');
  await button(page, 'Reject').click();
  await button(workers, /^Mina Patel.*Fri 12 Jun/).click();
  await expect(shown(sheet(workers), 'Rejected by Mina Patel')).toBeVisible();
  await expect(shown(sheet(workers), 'We are short that week').first()).toBeVisible();
});

test('a manager decides many at once, and is told when somebody else was first', async ({ server, open }) => {
  const { worker, colleague, manager, owner } = await foundCrew(server);
  const page = await open(manager, '/leave', { now });
  await expect(tab(page, 'Pending, 0')).toBeVisible();
  await ask(worker, TUESDAY);
  const contested = await ask(worker, MONDAY);
  await ask(colleague, FRIDAY);
  const dropped = await ask(colleague, '2026-06-17');
  await expect(button(page, /, Pending$/).locator('..')).toHaveText(
    [/Fri 12 Jun/, /Mon 15 Jun/, /Tue 16 Jun/, /Wed 17 Jun/],
    {
      useInnerText: true,
    },
  );

  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await tab(page, 'Rejected, 0').click();
  await tab(page, 'Pending, 4').click();
  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await button(page, 'Approve').click();
  await decide(owner, contested, 'rejected');
  await decide(colleague, dropped, 'cancelled');
  await field(page, 'Comment (optional)').fill('Enjoy');
  await button(sheet(page), 'Approve').click();
  await expect(sheet(page)).toContainText('2 skipped');
  await expect(sheet(page)).toContainText('Mon 15 JunOlivia Hart has already rejected Wes Amari’s request.');
  await expect(sheet(page)).toContainText('Wed 17 JunCara Diaz has already cancelled this request.');
  await button(page, 'Done').click();
  await tab(page, 'Approved, 2').click();
  await expect(button(page, /Approved by Mina Patel · Enjoy/)).toHaveCount(2);
});

test('an approval can be shortened, turned into sickness and withdrawn, with its history kept', async ({
  server,
  open,
}) => {
  const { worker, manager } = await foundCrew(server);
  const request = await decide(manager, await ask(worker, FRIDAY, '2026-06-19'), 'approved');
  const page = await open(manager, `/leave?request=${request.id}`, { now });
  await button(page, 'Change dates').click();
  await field(page, 'Last day').fill(TUESDAY);
  await manager.put(`leave-requests/${request.id}/dates`, { startDate: FRIDAY, endDate: '2026-06-18' });
  await button(page, 'Save new dates').click();
  await expect(page.getByRole('radio', { name: 'Dates, Theirs: Fri 12 Jun – Thu 18 Jun' })).toBeVisible();
  await page.getByRole('radio', { name: /^Dates, Yours/ }).click();
  await button(page, 'Save these choices').click();
  await expect(shown(page, 'Fri 12 Jun – Tue 16 Jun · 3 days')).toBeVisible();

  await button(page, 'Fell sick').click();
  await expect(field(page, 'First day')).toHaveValue('');
  await day(page, 'Monday 15 June').click();
  await day(page, 'Tuesday 16 June').click();
  await expect(sheet(page)).toContainText('2 sick days1 day stays as it was approved.');
  // Its answer is lost, and the second press must not be refused for what the first one did.
  server.loseAnswer({ match: /^POST .*sickness/ });
  await button(page, 'Record sickness').click();
  await expect(shown(page, 'Fri 12 Jun – Sun 14 Jun · 1 day')).toBeVisible();
  await expect(sheet(page)).toContainText('No connection');
  server.heal();
  await button(page, 'Record sickness').click();
  await expect(page.getByRole('dialog')).toHaveCount(1);

  await button(page, 'Withdraw approval').click();
  await expect(field(page, 'Comment')).toBeVisible();
  await button(sheet(page), 'Withdraw approval').click();
  await expect(shown(page, 'Say why the approval is withdrawn.')).toBeVisible();
  await field(page, 'Comment').fill('Worked after all');
  await button(sheet(page), 'Withdraw approval').click();
  for (const step of [
    'Mina Patel withdrew the approval',
    'Mina Patel approved it',
    'Fri 12 Jun – Fri 19 Jun · 6 days',
  ])
    await expect(shown(page, step)).toBeVisible();
  expect((await worker.get('leave-requests?status=approved')).items).toMatchObject([
    { type: 'sick', days: 2 },
  ]);
});

test('leave recorded for somebody who phoned in sick shows on Home and in the attendance log', async ({
  server,
  open,
}) => {
  const { manager } = await foundCrew(server);
  const page = await open(manager, '/leave', { now });
  await button(page, 'Record leave').first().click();
  await button(page, 'Record and approve').click();
  await expect(shown(page, 'Choose a person.')).toBeVisible();
  await button(page, 'Person: Choose').click();
  await page.getByRole('radio', { name: 'Wes Amari' }).click();
  await button(page, 'Record and approve').click();
  await expect(tab(page, 'Approved, 1')).toBeVisible();

  for (const [section, heading] of [
    ['Home', 'On leave today'],
    ['Attendance', 'On leave'],
  ]) {
    await sectionTab(page, section).click();
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await expect(button(page, 'Wes Amari, Mon 8 Jun · Sick, On leave')).toBeVisible();
  }
});

test('the desktop chart shows pending leave apart, filters by branch and exports a calendar file', async ({
  server,
  open,
}) => {
  const { worker, colleague, owner, addBranch, hire } = await foundCrew(server);
  await record(
    owner,
    await hire('worker', { branch: await addBranch({ name: 'Uptown' }), name: 'Uma Rao' }),
    MONDAY,
  );
  await record(owner, worker, '2026-05-28', '2026-06-03');
  await ask(colleague, FRIDAY, TUESDAY);
  const page = await open(owner, '/leave/calendar', { now, ...DESKTOP });
  await expect(page.getByTestId('bar:Cara Diaz')).toHaveCSS('border-style', 'dashed');
  await expect(page.getByTestId('bar:Uma Rao')).toHaveCSS('border-style', 'solid');
  await button(page, 'All branches').click();
  await page.getByRole('radio', { name: 'Dockside' }).click();
  await expect(button(page, /^Wes Amari/)).toBeVisible();
  await expect(button(page, /^Uma Rao/)).toHaveCount(0);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export/).click()]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect((await readFile(await download.path(), 'utf8')).match(/^SUMMARY:.*/gm)).toEqual([
    'SUMMARY:Wes Amari: on leave',
  ]);
});

test('the Owner sets allowances, adjustments, work weeks and holidays', async ({ server, open }) => {
  const { worker, owner } = await foundCrew(server);
  await ask(worker, FRIDAY, TUESDAY);
  const workers = await open(worker, '/leave', { now });
  const balance = workers.getByTestId('balance:annual');
  const page = await open(owner, '/leave', { now, ...DESKTOP });
  async function save() {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await button(page, 'Allowances').click();
  await button(page, 'Annual leave, No allowance').click();
  await field(page, 'Days a year').fill('20');
  await save();
  await expect(balance).toContainText('17 days left');
  await button(page, 'Everybody').click();
  await page.getByRole('radio', { name: 'Wes Amari' }).click();
  await button(page, 'Annual leave, 20 days a year, as for everybody').click();
  await field(page, 'Days a year').fill(' 12,5');
  await save();
  await button(page, 'Add adjustment').click();
  await page.getByRole('radio', { name: 'Take days away' }).click();
  await field(page, 'Days').fill('2');
  await field(page, 'Reason').fill('Started in March');
  // It is stored, but its answer is lost. Saving again must not take the days twice.
  server.loseAnswer({ match: /^POST .*adjustments/ });
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('No connection. Try again when you have signal.');
  server.heal();
  await save();
  await expect(balance).toContainText('7.5 days leftAllowed10.5Taken0Pending3');
  await expect(shown(workers, 'Started in March')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Work week').click();
  await button(page, 'Everybody, Mon, Tue, Wed, Thu, Fri').click();
  await day(page, 'Sat').click();
  await save();
  await expect(balance).toContainText('Pending4');
  await button(page, 'Give somebody their own week').click();
  await page.getByRole('radio', { name: 'Wes Amari' }).click();
  await day(page, 'Sun').click();
  await save();
  await expect(balance).toContainText('Pending5');

  await owner.patch('', { modules: { leave: false } });
  await page.goto('/settings');
  await button(page, /^Work week and holidays/).click();
  await button(page, 'Add holiday').click();
  await field(page, 'Date').fill(SATURDAY);
  await field(page, 'Name').fill('Harbour Day');
  await save();
  await expect(button(page, 'Harbour Day, Saturday 13 June')).toBeVisible();
  await owner.patch('', { modules: { leave: true } });
  await sectionTab(workers, 'Leave').click();
  await expect(balance).toContainText('Pending4');
});

test('a request whose answer was lost never overlaps itself, though it is changed or typed again', async ({
  server,
  open,
}) => {
  const { worker } = await foundCrew(server);
  const page = await open(worker, '/leave', { now });
  async function type(lastDay) {
    await button(page, 'Request leave').first().click();
    await field(page, 'First day').fill(FRIDAY);
    await field(page, 'Last day').fill(lastDay);
  }
  async function sendWithNoOverlap() {
    await expect(sheet(page)).toContainText('This has been sent already.');
    await expect(sheet(page)).not.toContainText('overlap');
    await button(page, 'Send request').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await type(MONDAY);
  server.loseAnswer({ match: /^POST .*leave-requests/ });
  await button(page, 'Send request').click();
  await expect(sheet(page)).toContainText('No connection');
  server.heal();
  await field(page, 'Last day').fill(TUESDAY);
  await sendWithNoOverlap();
  await page.reload();
  await type(TUESDAY);
  await sendWithNoOverlap();
  expect((await worker.get('leave-requests')).items).toMatchObject([{ days: 3, status: 'pending' }]);
});

test('the decision sheet warns of the allowance though the balance fails to load', async ({
  server,
  open,
}) => {
  const { worker, manager, owner } = await foundCrew(server);
  await allow(owner, 2);
  const request = await ask(worker, FRIDAY, TUESDAY);
  server.fail({ match: /leave-balances/ });
  const page = await open(manager, `/leave?request=${request.id}`, { now });
  await expect(sheet(page)).toContainText('that is over the allowance');
  await expect(sheet(page)).toContainText('The balance could not be loaded');
});

test('a weekend worker’s calendar has their own days off, and removing a holiday asks', async ({
  server,
  open,
}) => {
  const { worker, owner } = await foundCrew(server);
  await owner.put('work-weeks', { memberId: worker.id, weekdays: [6, 7] });
  await owner.post('holidays', { date: MONDAY, name: 'Harbour Day' });
  const workers = await open(worker, '/leave/calendar', { now });
  await expect(day(workers, 'Friday 12 June, Day off')).toBeVisible();
  await expect(day(workers, 'Saturday 13 June$')).toBeVisible();

  const page = await open(owner, '/settings', { now });
  await button(page, /^Work week and holidays/).click();
  await button(page, /^Harbour Day/).click();
  await button(page, 'Remove holiday').click();
  await expect(sheet(page)).toContainText('Remove Harbour Day, on Monday 15 June?');
  await button(page, 'Remove').click();
  await expect(day(workers, 'Monday 15 June, Day off')).toBeVisible();
});
