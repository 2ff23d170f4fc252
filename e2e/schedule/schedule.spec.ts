import { readFile } from 'node:fs/promises';
import { foundCrew, record } from '../../server/test/support/leave.ts';
import { DAY, draft, givePattern, NIGHT, NOW, shiftsOf } from '../../server/test/support/schedule.ts';
import { audit } from '../support/audit.ts';
import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  sectionTab,
  shown,
  test,
} from '../support/fixtures.ts';

const now = NOW;
const MARCH_1 = '/schedule?day=2027-03-01';
const sheet = (page) => page.getByRole('dialog').last();
const said = (page, text) => expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();
const brief = ({ displayName, day, published }) => [displayName, Number(day.slice(8)), published];

test.beforeEach(({ server }) => server.setClock(NOW));

test('40 guards at six sites get a month from nothing in 27 taps, and the next month takes none', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server, { seats: 50, timeZone: 'Europe/London' });
  for (const [site, guards] of [8, 8, 8, 8, 4, 4].entries()) {
    const branch = await company.addBranch({ name: `Site ${site + 1}` });
    for (let guard = 1; guard <= guards; guard++)
      await company.hire('worker', { branch, name: `Guard ${site + 1}-${guard}` });
  }
  const page = await open(company.owner, '/', { now, ...DESKTOP });
  let taps = 0;
  const tap = (control) => control.click().then(() => taps++);

  await tap(sectionTab(page, 'Schedule'));
  await tap(button(page, 'Name your shifts'));
  await tap(button(page, 'Save'));
  await expect(button(page, /^Site 6, Day 07:00–19:00, 1 person/)).toBeAttached();
  await tap(button(page, 'Name a shift'));
  await tap(button(page, 'Save'));
  await expect(sheet(page)).toBeHidden();
  await tap(button(page, 'Back'));
  await expect(button(page, 'Site 1, Tue 23 Feb, Day 0 of 1, Night 0 of 1, 2 short')).toBeVisible();

  await tap(button(page, 'Patterns'));
  for (let site = 1; site <= 6; site++) {
    await tap(button(page, 'Add a pattern').first());
    await expect(button(sheet(page), `Branch: Site ${site}`)).toBeVisible();
    await tap(page.getByRole('radio', { name: '2 days, 2 nights, 4 off' }));
    await expect(shown(page, /^Every shift has the people that it needs. Each works 42\sh/)).toBeVisible();
    await tap(button(page, 'Start pattern'));
    await expect(sheet(page)).toBeHidden();
  }
  await tap(button(page, 'Back'));
  await tap(page.getByRole('radio', { name: 'Month' }));
  expect(taps).toBe(27);

  for (const date of ['Wed 31 Mar', 'Fri 30 Apr']) {
    await button(page, 'Next month').click();
    await expect(button(page, `Site 1, ${date}, Day 2 of 1, Night 2 of 1`)).toBeVisible();
    await expect(button(page, / short$/)).toHaveCount(0);
  }
  // The last site's rows are out of view, and so are not drawn.
  await expect(button(page, /^Guard 6-4/)).toHaveCount(0);
  await audit(page, 'A month');
  expect(await shiftsOf(company.owner)).toHaveLength(20 * 31);

  await button(page, 'Patterns').click();
  await button(page, /^2 × Day, 2 × Night, 4 off, 8 people/)
    .first()
    .click();
  await field(page, 'No shifts from').fill('2027-03-01');
  await button(page, 'Stop for 8 people').click();
  await expect(button(page, /until Sun 28 Feb 2027$/)).toHaveCount(1);
  expect(await shiftsOf(company.owner)).toHaveLength(16 * 31);
});

test('a manager places, drags, copies by keyboard, sees the warnings, publishes and copies the week', async ({
  server,
  open,
}) => {
  const { manager, worker, colleague, branch } = await foundCrew(server);
  for (const [name, times] of Object.entries({ Day: DAY, Night: NIGHT }))
    await manager.post('shift-templates', { name, ...times, branchId: branch.id });
  await record(manager, colleague, '2027-03-05');
  const page = await open(manager, MARCH_1, { now, ...DESKTOP });
  const empty = (name, date) => button(page, new RegExp(`^Add a shift: ${name}, ${date}`));
  const shift = (name, date) => button(page, new RegExp(`^${name}, ${date}`));

  await page.getByRole('checkbox', { name: 'Place Night' }).click();
  await empty('Wes Amari', 'Mon 1 Mar').dblclick();
  await page.getByRole('checkbox', { name: 'Place Day' }).click();
  await empty('Wes Amari', 'Tue 2 Mar').click();
  await said(page, /^Added: Wes Amari, Tue 2 Mar · No rest between shifts/);
  await page.keyboard.press('Escape');

  await shift('Wes Amari', 'Tue 2 Mar').dragTo(empty('Cara Diaz', 'Fri 5 Mar'));
  await expect(shift('Cara Diaz', 'Fri 5 Mar')).toHaveAccessibleName(/Draft, On leave, Needs cover$/);
  await button(page, 'Undo').click();
  await shift('Wes Amari', 'Tue 2 Mar').press('Control+x');
  for (const key of ['ArrowRight', 'Control+v']) await page.keyboard.press(key);
  await expect(shift('Wes Amari', 'Wed 3 Mar')).toBeFocused();
  for (const key of ['Control+c', 'ArrowRight', 'Enter', 'Escape']) await page.keyboard.press(key);
  await expect(button(page, 'Dockside, Thu 4 Mar, Day 1 of 1, Night 0 of 1, 1 short')).toBeVisible();
  await page.keyboard.down('Alt');
  await shift('Wes Amari', 'Thu 4 Mar').dragTo(empty('Open shift, Dockside', 'Sat 6 Mar'));
  await page.keyboard.up('Alt');
  await expect(shift('Open shift, Dockside', 'Sat 6 Mar')).toBeVisible();
  await audit(page, 'A week');

  await shift('Wes Amari', 'Wed 3 Mar').click();
  await field(page, 'Date').fill('2027-03-04');
  await field(page, 'Unpaid break (minutes)').fill('30');
  await expect(shown(page, /Overlaps another shift/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(field(page, 'Start')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Date').fill('2027-03-03');
  await button(page, 'Save').click();
  await expect(shown(page, /^35\sh\s30\smin$/)).toHaveCount(2);

  expect(await shiftsOf(worker)).toEqual([]);
  await button(page, 'Publish 4 drafts').click();
  await expect(shown(page, /1 person will be told/)).toBeVisible();
  await button(page, 'Publish').click();
  await button(page, 'Next week').click();
  await button(page, 'Copy last week').click();
  await expect(button(page, 'Publish 4 drafts')).toBeVisible();
  await shift('Wes Amari', 'Thu 11 Mar').press('Delete');
  await said(page, /^Deleted/);
  expect((await shiftsOf(manager)).map(brief)).toEqual([
    ['Wes Amari', 1, true],
    ['Wes Amari', 3, true],
    ['Wes Amari', 4, true],
    [null, 6, true],
    ['Wes Amari', 8, false],
    ['Wes Amari', 10, false],
    [null, 13, false],
  ]);
});

test('a worker has no further tab, and their schedule opens offline unvisited, names its zone and exports', async ({
  server,
  open,
}) => {
  const { owner, manager, worker, branch } = await foundCrew(server, { timeZone: 'America/New_York' });
  await owner.patch(`branches/${branch.id}`, { timeZone: 'America/Chicago' });
  await givePattern(manager, worker);
  await draft(manager, worker, '2027-02-25');
  const page = await open(worker, '/', { now, installed: true });
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(5);
  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain('/schedule/mine');

  await page.context().setOffline(true);
  await page.clock.setSystemTime('2027-03-02T12:00:00Z');
  await page.reload();
  await sectionTab(page, 'Attendance').click();
  await button(page, /^My schedule, Next: Tue 2 Mar, 07:00–19:00 · Chicago time/).click();
  await expect(button(page, /^Wed 3 Mar, 07:00–19:00, Dockside · Chicago time/)).toBeVisible();
  await expect(button(page, /^(Thu 25 Feb|Mon 1 Mar)/)).toHaveCount(0);

  await page.context().setOffline(false);
  const downloading = page.waitForEvent('download');
  await button(page, 'Export (.ics)').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('DTSTART:20270301T130000Z');
});
