import { at, log, MONDAY, NOW, weekOf } from '../../server/test/support/time.ts';
import { tapTwice } from '../support/clock.ts';
import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  sectionTab,
  shown,
  SITE,
  test,
} from '../support/fixtures.ts';

const ONLY_TIME = { tasks: false, attendance: false, leave: false, branches: false };

const total = (page) => page.getByTestId('week-total').filter({ visible: true });
const entries = (page) => page.getByTestId('time-entry').filter({ visible: true });
const sheet = (page) => page.getByRole('dialog').last();

async function typeHours(page, start, end, { breakMin, date } = {}) {
  await button(page, 'Add hours').first().click();
  if (date) await field(page, 'Date').fill(date);
  await field(page, 'Start').fill(start);
  await field(page, 'End').fill(end);
  if (breakMin) await field(page, 'Break (minutes)').fill(breakMin);
}

async function save(page) {
  await button(sheet(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function pressAt(page, instant, name) {
  await expect(button(page, name)).toBeEnabled();
  await page.clock.setSystemTime(instant);
  await button(page, name).click();
}

test.beforeEach(({ server }) => server.setClock(NOW));

test('acceptance check 8: with only time on, 09:00 to 17:30 less 30 minutes adds 8 h', async ({
  server,
  open,
}) => {
  const worker = await (
    await foundCompany(server, { modules: ONLY_TIME, timeZone: 'Asia/Kolkata' })
  ).hire('worker');
  // The Sunday, as its night cannot be logged more than a day ahead.
  server.setClock('2026-06-14T18:00:00Z');
  const page = await open(worker, '/time', { now: server.now(), timezoneId: 'America/Toronto' });
  await expect(total(page)).toHaveText('0 h');
  await expect(shown(page, 'No hours this week')).toBeVisible();
  await typeHours(page, '09:00', '17:30', { breakMin: '30' });
  await save(page);
  await expect(entries(page)).toContainText([/09:00 – 17:30.*8\sh/]);
  await expect(total(page)).toHaveText('8 h');
  expect((await weekOf(worker))[0].start).toBe('2026-06-14T03:30:00.000Z');

  await typeHours(page, '22:00', '06:00', { date: '2026-06-14' });
  await button(page, 'Save').click();
  await expect(shown(page, /switch on “Ends next day”/)).toBeVisible();
  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await save(page);
  await expect(total(page)).toHaveText('10 h');
  await button(page, 'Next week').click();
  await expect(page).toHaveURL(/week=2026-06-15/);
  await page.reload();
  await expect(total(page)).toHaveText('6 h');

  await entries(page).click();
  await expect(field(page, 'Start')).toHaveValue('22:00');
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(total(page)).toHaveText('0 h');
  await sectionTab(page, 'Home').click();
  await expect(page.getByTestId('figure:Hours this week')).toContainText('8 h');
});

test('acceptance check 9: 11:00 to 13:00 overlaps 09:00 to 12:00', async ({ server, open }) => {
  const worker = await (await foundCompany(server)).hire('worker');
  await log(worker, '09:00', '12:00', { day: '2026-06-12' });
  const page = await open(worker, '/time', { now: NOW });
  await typeHours(page, '11:00', '13:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'This overlaps the entry from 09:00 to 12:00.')).toBeVisible();
  await expect(field(page, 'End')).toHaveValue('13:00');
  expect(await weekOf(worker)).toHaveLength(1);

  await field(page, 'Start').fill('12:00');
  await save(page);
  await expect(total(page)).toHaveText('4 h');
});

test('three 20-minute entries are 1 h on Home and in the week, though an answer is lost', async ({
  server,
  open,
}) => {
  const worker = await (await foundCompany(server)).hire('worker');
  await log(worker, '09:00', '09:20');
  await log(worker, '10:00', '10:20');
  const page = await open(worker, '/time', { now: NOW });
  // Twice, as the browser itself sends a request again when a reused connection is cut.
  server.loseAnswer({ match: /^POST .*time-entries/, times: 2 });
  await typeHours(page, '11:00', '11:20');
  await save(page);
  await expect(entries(page)).toHaveCount(3);
  await expect(shown(page, /Pending sync|Not accepted/)).toHaveCount(0, { timeout: 30_000 });
  await expect(total(page)).toHaveText('1 h');
  await sectionTab(page, 'Home').click();
  await expect(page.getByTestId('figure:Hours this week')).toContainText('1 h');
  expect(await weekOf(worker)).toHaveLength(3);
});

test('a timer survives a restart, and a forgotten one is held until it is fixed', async ({
  server,
  open,
}) => {
  const worker = await (await foundCompany(server)).hire('worker');
  const page = await open(worker, '/time', { now: NOW });
  await pressAt(page, NOW, 'Start timer');
  await expect.poll(() => weekOf(worker)).toMatchObject([{ start: NOW, end: null }]);

  await page.clock.setSystemTime('2026-06-12T19:30:00Z');
  await page.goto('/');
  await expect(page.getByTestId('timer')).toContainText('1 h 30 min');
  await page.clock.setSystemTime('2026-06-12T19:30:00Z');
  await tapTwice(button(page, 'Stop timer'), 0);
  await expect(page.getByTestId('figure:Hours this week')).toContainText('1 h 30 min');

  await sectionTab(page, 'Time').click();
  await pressAt(page, '2026-06-12T19:30:01Z', 'Start timer');
  await pressAt(page, '2026-06-12T19:30:09Z', 'Stop timer');
  await expect(shown(page, /under a minute/)).toBeVisible();

  await pressAt(page, '2026-06-12T19:30:15Z', 'Start timer');
  await pressAt(page, '2026-06-14T08:00:00Z', 'Stop timer');
  await entries(page).filter({ hasText: 'Not counted' }).click();
  await page.getByRole('switch', { name: 'Ends next day' }).click();
  await field(page, 'End').fill('21:30');
  await save(page);
  await expect(total(page)).toHaveText('3 h 30 min');
});

test('a timer, an entry and the submission made offline arrive in order', async ({ server, open }) => {
  const worker = await (await foundCompany(server)).hire('worker');
  await log(worker, '09:00', '10:00');
  const page = await open(worker, '/time', { now: NOW, installed: true });
  await expect(total(page)).toHaveText('1 h');
  await expect(button(page, 'Start timer')).toBeEnabled();
  await page.context().setOffline(true);
  server.dropStreams();

  await pressAt(page, NOW, 'Start timer');
  await expect(page.getByTestId('timer').filter({ visible: true })).toContainText('Pending sync');
  await pressAt(page, '2026-06-13T01:00:00Z', 'Stop timer');
  await expect(total(page)).toHaveText('8 h');
  await typeHours(page, '17:00', '19:00', { date: '2026-06-12' });
  await button(page, 'Save').click();
  await expect(shown(page, 'This overlaps the entry from 18:00 to 00:00.')).toBeVisible();
  await field(page, 'End').fill('18:00');
  await save(page);
  await expect(entries(page).filter({ hasText: 'Pending sync' })).toHaveCount(2);
  await button(page, 'Submit week').click();
  await button(page, 'Submit').click();
  await expect(page.getByTestId('week-summary')).toContainText(/9\sh.*Submitted.*Pending sync/);
  expect(await weekOf(worker)).toHaveLength(1);

  await page.context().setOffline(false);
  await expect(shown(page, 'Pending sync')).toHaveCount(0, { timeout: 30_000 });
  expect((await weekOf(worker)).map(({ minutes, status }) => `${minutes} ${status}`)).toEqual(
    [60, 60, 360, 60].map((minutes) => `${minutes} submitted`),
  );
  await expect(total(page)).toHaveText('9 h');
});

async function workShift(worker, inAt, outAt, server) {
  server.setClock(inAt);
  const punch = (at) => ({ ...SITE, accuracyM: 10, at, sentAt: at });
  const { id } = await worker.post('attendance/check-in', punch(inAt));
  server.setClock(outAt ?? NOW);
  if (outAt) await worker.post(`attendance/${id}/check-out`, punch(outAt));
  server.setClock(NOW);
}

test('a week is submitted, rejected, fixed, approved beside its punches, and reopened', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const [worker, manager] = [await company.hire('worker'), await company.hire('manager')];
  await workShift(worker, `${MONDAY}T09:02:00.000Z`, `${MONDAY}T17:00:00.000Z`, server);
  await log(worker, '09:00', '17:00');
  const [phone, desk] = [
    await open(worker, '/time', { now: NOW }),
    await open(manager, '/', { ...DESKTOP, now: NOW }),
  ];
  const summary = phone.getByTestId('week-summary');
  async function submit() {
    await button(phone, 'Submit week').click();
    await button(phone, 'Submit').click();
    await expect(summary).toContainText('Submitted');
  }
  async function decide(action, comment) {
    await button(desk, action).click();
    if (comment) await sheet(desk).getByRole('textbox').fill(comment);
    await button(sheet(desk), /^(Approve|Reject|Withdraw)/).click();
    await expect(desk.getByRole('dialog')).toHaveCount(0);
  }

  await submit();
  await expect(button(phone, /^Edit /)).toHaveCount(0);
  await expect(sectionTab(desk, 'Time, 1')).toBeVisible();
  await button(desk, 'Weeks to approve, 1').click();
  await button(desk, new RegExp(`^${worker.name}.*8\\sh`)).click();
  await expect(desk.getByTestId(`day:${MONDAY}`)).toContainText(/09:02.*17:00.*09:00 – 17:00/);
  await decide('Reject', 'Your lunch is missing');

  await expect(phone.getByRole('alert').filter({ hasText: 'Your lunch is missing' })).toBeVisible();
  await expect(total(phone)).toHaveText('0 h');
  await entries(phone).click();
  await field(phone, 'Break (minutes)').fill('30');
  await save(phone);
  await submit();

  await typeHours(desk, '09:00', '10:00');
  await button(desk, 'Save').click();
  await expect(shown(desk, /Give a reason/)).toBeVisible();
  await field(desk, 'Reason').fill('Training');
  await save(desk);
  await decide('Approve');
  await expect(summary).toContainText(/8\sh\s30\smin.*7\sh\s30\smin approved/);
  await expect(shown(phone, `${manager.name} added 1 h`)).toBeVisible();

  await decide('Withdraw approval', 'Wrong site');
  await expect(summary).toContainText(/0\sh approved.*Rejected/);
});

test('a timer and an entry are logged against a task', async ({ server, open }) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const task = await company.owner.post('tasks', { title: 'Lock the gate', assigneeIds: [worker.id] });
  const page = await open(worker, '/time', { now: NOW });
  await button(page, 'No task').click();
  await page.getByRole('radio', { name: task.title }).click();
  await pressAt(page, NOW, 'Start timer');
  await expect(page.getByTestId('timer').filter({ visible: true })).toContainText(task.title);

  await typeHours(page, '09:00', '10:00');
  await button(page, /^Task \(optional\)/).click();
  await page.getByRole('radio', { name: task.title }).click();
  await save(page);
  await expect
    .poll(() => weekOf(worker))
    .toMatchObject([{ taskId: task.id }, { taskId: task.id, end: null }]);
});

test('an open form keeps a manager’s amendment, and Submit sends what its dialog showed', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const { id } = await log(worker, '09:00', '17:00');
  const amend = (changes) => owner.patch(`time-entries/${id}`, { ...changes, reason: 'As on the gate log' });
  const page = await open(worker, '/time', { now: NOW });
  await entries(page).click();
  await field(page, 'End').fill('18:00');
  await amend({ start: at('08:00'), end: at('16:00') });
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /^End, Yours: .*18:00/ }).click();
  await button(page, 'Save these choices').click();
  await expect(total(page)).toHaveText('10 h');

  await button(page, 'Submit week').click();
  await amend({ breakMin: 120 });
  await log(owner, '19:00', '22:00', { memberId: worker.id, reason: 'Call-out' });
  await expect(total(page)).toHaveText('11 h');
  await expect(sheet(page)).toContainText('10 h will go');
  await button(page, 'Submit').click();
  await expect(sheet(page)).toContainText('These hours have changed');
  await expect(sheet(page)).toContainText('11 h will go');
  await button(page, 'Submit').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await weekOf(worker)).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }]);
});

test('an open form tells of an amendment, and finds no overlap in times that it will not send', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const { id } = await log(worker, '09:00', '17:00');
  const page = await open(worker, '/time', { now: NOW });
  await entries(page).click();
  await field(page, 'End').fill('18:00');
  await owner.patch(`time-entries/${id}`, { start: at('11:00'), reason: 'Two jobs' });
  await log(owner, '09:00', '10:00', { memberId: worker.id, reason: 'Two jobs' });
  await expect(total(page)).toHaveText('7 h');
  await expect(sheet(page)).toContainText('changed to Mon 8 Jun, 11:00 – 17:00');
  await save(page);
  await expect(total(page)).toHaveText('8 h');
});

test('the form warns of an approved week and a running timer, and opens the unlocked half of a night', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const { items } = await worker.post('time-entries', { start: at('22:00', '2026-06-07'), end: at('06:00') });
  await worker.post('timesheets/submit', { weekStart: '2026-06-01' });
  await owner.post('timesheets/review', { entryIds: [items[0].id], status: 'approved' });
  await worker.post('time-entries', { start: at('15:00', '2026-06-12') });
  const page = await open(worker, '/time', { now: NOW });
  await entries(page).first().click();
  await expect(sheet(page)).toContainText('The other part of this night is locked');
  await field(page, 'End').fill('05:00');
  await save(page);
  await expect(total(page)).toHaveText('5 h');

  await typeHours(page, '14:00', '16:00');
  await expect(sheet(page)).toContainText('A timer has been running since');
  await field(page, 'Date').fill('2026-06-03');
  await expect(sheet(page)).toContainText('This week is approved already.');
  await field(page, 'Date').fill('2026-12-03');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('more than 24 hours from now');
});

test('the counts of weeks on Home and in Reports open the weeks that they counted', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  for (const day of ['2026-04-06', '2026-06-01']) await log(worker, '09:00', '17:00', { day });
  const workers = await open(worker, '/', { now: NOW });
  await button(workers, 'Past weeks to submit, 2').click();
  await expect(workers.getByRole('radio')).toHaveText([/^1 Jun/, /^6 Apr/]);

  const page = await open(owner, '/reports?from=2026-06-01&to=2026-06-12', { now: NOW });
  await page.getByTestId('figure:Weeks not submitted').click();
  await expect(button(page, /^Wes Amari, /)).toHaveAccessibleName(/1 Jun – 7 Jun/);
});
