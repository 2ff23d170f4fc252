import { readFile } from 'node:fs/promises';
import { north } from '../../server/test/support/attendance.ts';
import { button, expect, field, PASSWORD, sectionTab, shown } from './fixtures.ts';

const DATES = { Mon: '08', Tue: '09', Wed: '10', Thu: '11', Fri: '12', Sat: '13', Sun: '14', nextMon: '15' };
/** How often a screen reads the clock. */
const TICK_MS = 15_000;

export const sheet = (page) => page.getByRole('dialog').last();
export const visible = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Everybody's devices and the server, on one clock, in a June week in London. */
export function startWeek(server, open) {
  const pages = [];

  async function turnTo(moment) {
    const [day, time] = moment.split(' ');
    server.setClock(`2026-06-${DATES[day]}T${time}:00+01:00`);
    for (const page of pages) {
      await page.clock.setSystemTime(Date.parse(server.now()) - TICK_MS);
      await page.clock.fastForward(TICK_MS);
    }
  }

  /** Presses a button that notes the time, on the minute however slow the machine is. */
  async function pressAt(moment, page, name) {
    await turnTo(moment);
    await expect(button(page, name)).toBeEnabled();
    await page.clock.setSystemTime(server.now());
    await button(page, name).click();
  }

  async function punch(moment, page, name) {
    await pressAt(moment, page, name);
    await expect(visible(page, 'punch-state')).toContainText(name.replace('Check', 'Checked'));
  }

  async function device(address, options) {
    pages.push(await open(null, address, { now: server.now(), timezoneId: 'Europe/London', ...options }));
    return pages.at(-1);
  }

  return { turnTo, pressAt, punch, device };
}

export async function standAt(page, site, metres, accuracy = 12) {
  const { lat, lng } = north(metres, site);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export async function goTo(page, section) {
  await sectionTab(page, 'Home').waitFor();
  if (await sectionTab(page, section).isVisible()) return sectionTab(page, section).click();
  await button(page.getByRole('navigation'), /^More/).click();
  await button(sheet(page), new RegExp(`^${section}`)).click();
}

export async function type(page, typed) {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

/** Presses a sheet's button, and waits for the sheet to go. */
export async function finish(page, name) {
  await button(sheet(page), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pick(page, label, name) {
  await button(page, new RegExp(`^${label}:`)).click();
  await sheet(page).getByRole('radio', { name }).click();
}

export async function tick(page, label, ...names) {
  await button(page, new RegExp(`^${label}:`)).click();
  for (const name of names) await sheet(page).getByRole('checkbox', { name }).click();
  await button(sheet(page), 'Done').click();
}

export async function createAccount(page, name) {
  await button(page, 'Create an account').click();
  const email = ` ${name.split(' ').at(-1)}@Example.com `;
  await type(page, { 'Your name': `${name} `, 'E-mail': email, Password: PASSWORD });
  await button(page, 'Create account').click();
}

export async function createOrganisation(page, owner, name) {
  await createAccount(page, owner);
  await button(page, 'Create organisation').click();
  await type(page, { 'Organisation name': name });
  await field(page, 'Organisation name').press('Enter');
  await expect(heading(page, owner)).toBeVisible();
}

/** Makes an invite on People, and gives its code. */
export async function invite(page, name, { role, site } = {}) {
  await button(page, 'Invite').first().click();
  if (role) await page.getByRole('radio', { name: role }).click();
  if (site) await pick(page, 'Branch', site.name);
  await type(page, { 'Name (optional)': name });
  await button(page, 'Create code').click();
  const code = await page.getByTestId('invite-code').textContent();
  await finish(page, 'Close');
  return code;
}

export async function join(week, name, code, options) {
  const page = await week.device('/', options);
  await createAccount(page, name);
  await type(page, { 'Invite code': ` ${code.toLowerCase().replace('-', ' ')}` });
  await button(page, 'Join').click();
  await expect(heading(page, name)).toBeVisible();
  return page;
}

export function synced(page) {
  return expect(shown(page, 'Pending sync')).toHaveCount(0, { timeout: 60_000 });
}

/** Types a break into the hours that a check-out drafted. */
export async function addBreak(page, day, breakMin) {
  await button(page, new RegExp(`^Edit ${day}`)).click();
  await type(page, { 'Break (minutes)': breakMin });
  await finish(page, 'Save');
}

/** Decimal hours as a screen shows them. */
export function asLength(hours) {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

export async function submitWeek(page, hours) {
  await expect(visible(page, 'week-total')).toHaveText(hours);
  await button(page, 'Submit week').click();
  await finish(page, 'Submit');
  await expect(visible(page, 'week-summary')).toContainText('Submitted');
  await synced(page);
}

/** Downloads a file of the open Export sheet, as a row of named cells per line. No cell here needs quotes. */
async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(sheet(page), name).click()]);
  const text = await readFile(await file.path(), 'utf8');
  const [header, ...lines] = text
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return lines.map((cells) => Object.fromEntries(header.map((column, index) => [column, cells[index]])));
}

/** Requires the payroll file, the report file and the open report to agree on each person's hours and on the total. */
export async function expectPayroll(page, hoursOf, approver) {
  const asHours = (rows) => (rows.reduce((sum, row) => sum + Number(row.Minutes), 0) / 60).toFixed(2);
  await button(page, 'Export').click();
  const [entries, figures] = [await download(page, /^Time entries/), await download(page, /^Report,/)];
  await finish(page, 'Close');

  expect(new Set(entries.map((row) => `${row.Status} by ${row.Approver}`))).toEqual(
    new Set([`approved by ${approver}`]),
  );
  expect(new Set(entries.map((row) => row.Name))).toEqual(new Set(Object.keys(hoursOf)));
  for (const [name, hours] of Object.entries(hoursOf)) {
    expect(asHours(entries.filter((row) => row.Name === name))).toBe(hours);
    expect(figures.find((row) => row.Name === name && row.Figure === 'Approved hours').Value).toBe(hours);
    await expect(
      page.getByRole('row', { name: `${name} ${asLength(hours)} ${asLength(hours)}` }),
    ).toBeVisible();
  }
  await expect(visible(page, 'figure:Hours logged')).toContainText(`${asLength(asHours(entries))} approved`);
  return entries;
}
