import { readFile } from 'node:fs/promises';
import { eachDay } from '@gig/core/days';
import { checkIn, checkOut, staffedSite } from '../../server/test/support/attendance.ts';
import { download, OCTOBER } from '../../server/test/support/payFiles.ts';
import { at, log } from '../../server/test/support/time.ts';
import { button, DESKTOP, expect, field, shown, test } from '../support/fixtures.ts';

const PAYDAY = '2026-11-02T10:00:00.000Z';

async function punch(server, person, day, from, to) {
  server.setClock(at(from, day));
  const record = await checkIn(server, person);
  server.setClock(at(to ?? from, day));
  if (to) await checkOut(server, person, record);
}

async function saved(page, press) {
  const [file] = await Promise.all([page.waitForEvent('download'), press.click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

const rowOf = (page, name) => page.getByRole('row').filter({ hasText: name, visible: true });

test('a clean month is paid in five clicks, and the worker then sees what was paid', async ({
  server,
  open,
}) => {
  server.setClock(at('08:00', OCTOBER.from));
  const { owner, worker, manager } = await staffedSite(server);
  await owner.patch('', { pay: { weekStartsOn: 7, overtime: { weeklyMin: 40 * 60 } } });
  for (const day of eachDay('2026-10-11', '2026-10-16')) await punch(server, worker, day, '09:00', '17:00');
  await punch(server, manager, '2026-10-30', '09:00', '16:30');
  server.setClock(PAYDAY);

  const page = await open(owner, '/', { ...DESKTOP, now: PAYDAY });
  await page.getByRole('navigation').getByRole('link', { name: 'Pay' }).click();
  await button(page, 'Approve all that match').click();
  await expect(rowOf(page, 'Wes Amari').getByRole('cell')).toHaveText(['40.00', '8.00', '0.00']);
  await expect(rowOf(page, 'Total').getByRole('cell')).toHaveText(['47.50', '8.00', '0.00']);
  await button(page, 'Close period').click();
  await button(page, 'Close for good').click();
  expect(await saved(page, button(page, 'Download'))).toEqual(await download(server, owner, 'xlsx', OCTOBER));

  await button(page, 'File options').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('radio', { name: 'Semicolon' }).click();
  await button(page, /^Columns/).click();
  await field(page, 'Name').fill('Mitarbeiter');
  await button(page, 'Move Name up').click();
  await button(page, 'Leave out Overtime hours').click();
  const csv = await saved(page, button(page, 'Save and download'));
  expect(csv.bytes.toString()).toMatch(
    /^\uFEFF"Mitarbeiter";"Payroll number";"Regular hours";"Double hours"/,
  );
  await expect(shown(page, 'Your file leaves out: Overtime hours')).toBeVisible();

  const phone = await open(worker, '/time?week=2026-10-11', { now: PAYDAY });
  await button(phone, /^My pay period, October 2026 · 48\sh sent to payroll/).click();
  await expect(shown(phone, /^8\sh overtime$|· 8\sh overtime/)).toBeVisible();
});

test('a manager mends each exception where it is listed, and approves ticked weeks together', async ({
  server,
  open,
}) => {
  server.setClock(at('08:00', OCTOBER.from));
  const { owner, worker, manager, branch, hire, addBranch } = await staffedSite(server);
  const guest = await hire('worker', {
    branch: await addBranch({ name: 'Hilltop', lat: 52 }),
    name: 'Gus Berg',
  });
  await owner.patch('', { pay: { draftFromPunches: false } });
  await punch(server, worker, '2026-10-05', '09:00', '17:00');
  await punch(server, worker, '2026-10-13', '09:00', '13:00');
  await log(worker, '09:00', '19:00', { day: '2026-10-13' });
  await owner.patch('', { pay: { draftFromPunches: true } });
  await punch(server, worker, '2026-10-20', '09:00');
  server.setClock(PAYDAY);
  await log(worker, '09:00', '12:00', { day: '2026-10-27' });
  await log(guest, '09:00', '11:00', { day: '2026-10-26', branchId: branch.id });
  await guest.post('timesheets/submit', { weekStart: '2026-10-26' });

  const page = await open(manager, '/time/review', { now: PAYDAY });
  await button(page, /^Draft hours: Wes Amari/).click();
  await expect(shown(page, '1 record has no hours')).toBeHidden();

  await button(page, /^Add check-out: Wes Amari/).click();
  await field(page, 'Check-out time').fill('15:00');
  await field(page, 'Reason').fill('Forgot');
  await button(page, 'Save correction').click();
  await expect(shown(page, '1 record has no check-out')).toBeHidden();

  await expect(page.getByTestId('exception:differs')).toContainText(/10\sh logged · 4\sh punched/);
  await button(page, /^Correct hours: Wes Amari/).click();
  await field(page, 'End').fill('13:00');
  await field(page, 'Reason').fill('Left at one');
  await button(page.getByRole('dialog'), /^Save/).click();
  await expect(shown(page, 'Exceptions', { exact: true })).toBeHidden();

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Approve selected').click();
  await button(page, 'Approve hours').click();
  await expect(shown(page, '4 weeks approved')).toBeVisible();
  await expect(button(page, /^Gus Berg, 26 Oct/)).toBeVisible();
  const { rows, exceptions } = await manager.get(`payroll?${new URLSearchParams(OCTOBER)}`);
  expect([rows.at(-1).regularMinutes / 60, exceptions]).toEqual([8 + 4 + 6 + 3, []]);
});

test('the Owner sets the rules, says that earlier hours were paid, and carries an exception forward', async ({
  server,
  open,
}) => {
  server.setClock(at('08:00', '2026-09-01'));
  const { owner, worker } = await staffedSite(server);
  await punch(server, worker, '2026-09-30', '09:00', '17:00');
  server.setClock(PAYDAY);
  await log(worker, '07:00', '17:00', { day: '2026-10-20' });

  const page = await open(owner, '/pay', { now: PAYDAY });
  await button(page, 'Pay settings').click();
  await page.getByRole('radio', { name: 'Sun' }).click();
  await field(page, 'Daily overtime after (hours)').fill('7,5');
  await field(page, 'Daily double time after (hours)').fill('7');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/double/i);
  await field(page, 'Daily double time after (hours)').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pay settings saved')).toBeVisible();
  expect((await owner.get('')).pay).toMatchObject({
    weekStartsOn: 7,
    overtime: { dailyMin: 450, doubleMin: null },
  });

  await button(page, 'They were paid').click();
  await button(page, 'Start here').click();
  await button(page, 'Approve all that match').click();
  await button(page, 'Close anyway').click();
  await expect(shown(page, /^Hours of Wes Amari that are not approved/)).toBeVisible();
  await button(page, 'Carry and close').click();
  await expect(button(page, 'Download')).toBeVisible();
  await button(page, 'Next period').click();
  await expect(page.getByTestId('exception:unsubmitted').filter({ visible: true })).toContainText(
    '18 Oct – 24 Oct 2026',
  );
});
