import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@gig/core/days';
import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  PASSWORD,
  sectionTab,
  shown,
  SITE,
  test,
} from '../support/fixtures.ts';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path(), 'utf8');
}

test('an Owner changes their name, password and appearance, and the organisation’s settings', async ({
  server,
  open,
}) => {
  const { owner } = await foundCompany(server);
  const page = await open(owner, '/settings');
  await button(page, /^Profile/).click();
  await field(page, 'Your name').fill('Olivia Stone');
  await button(page, 'Save').click();
  await expect(button(page, 'Profile, Olivia Stone')).toBeVisible();

  await button(page, /^Harbour Security, UTC/).click();
  await field(page, 'Organisation name').fill('Harbour Guard');
  await button(page, 'Time zone: UTC').click();
  await field(page, 'Search').fill('germany');
  await page.getByRole('radio', { name: 'Berlin, Germany' }).click();
  await field(page, 'Late grace (minutes)').fill('soon');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter whole minutes, such as 30')).toBeVisible();
  await field(page, 'Late grace (minutes)').fill(' 5 ');
  await button(page, 'Save').click();
  await expect(button(page, 'Harbour Guard, Berlin · 5 min late grace')).toBeVisible();

  await button(page, 'Password').click();
  await field(page, 'Current password').fill('not this one');
  await field(page, 'New password').fill('a better passphrase');
  await button(page, 'Save password').click();
  await expect(shown(page, 'This is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 13, 18)');
  expect(JSON.parse(await download(page, button(page, /^Export my data/)))).toMatchObject({
    user: { email: owner.email, displayName: 'Olivia Stone' },
    organisations: [{ name: 'Harbour Guard', timeZone: 'Europe/Berlin' }],
  });
});

test('signing out warns of unsent items, which "Access removed" still shows beside the way to ask for deletion', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const geolocation = { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 };
  server.fail({ match: /check-in/ });
  const page = await open(worker, '/attendance', { ...DESKTOP, geolocation, permissions: ['geolocation'] });
  await button(page, 'Check in').click();
  await expect(button(page, 'Check out')).toBeVisible();
  await sectionTab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 item has not reached the server')).toBeVisible();
  await button(page, 'Cancel').click();

  await company.owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await expect(heading(page, 'Access removed')).toBeVisible();
  await expect(shown(page, /^Check-in/)).toBeVisible();
  await button(page, 'Request data deletion').click();
  await field(page, 'Type “delete” to confirm').fill('Delete ');
  await button(page, 'Request deletion').click();
  await expect(shown(page, 'Your data will be deleted')).toBeVisible();
  await button(page, 'Withdraw request').click();
  await expect(shown(page, 'Your data will be deleted')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a worker asks for deletion, the Owner is told and takes their hours, and 7 days later it is done', async ({
  server,
  open,
}) => {
  const now = '2026-06-08T18:00:00Z';
  server.setClock(now);
  const company = await foundCompany(server);
  const worker = await company.hire('worker');
  const hours = { start: '2026-06-08T09:00:00Z', end: '2026-06-08T17:00:00Z' };
  for (const person of [worker, company.owner]) await person.post('time-entries', hours);
  const [workers, owners] = [
    await open(worker, '/settings', { now }),
    await open(company.owner, '/notices', { ...DESKTOP, now }),
  ];

  await button(workers, 'Request data deletion').click();
  await button(workers, 'Delete my data').click();
  expect(await download(workers, button(workers.getByRole('dialog'), 'Export my data'))).toContain(
    worker.email,
  );
  await button(workers, 'Request deletion').click();
  await expect(shown(workers, 'This does not match.')).toBeVisible();
  await field(workers, 'Type “delete” to confirm').fill('delete');
  await button(workers, 'Request deletion').click();
  await expect(shown(workers, 'Due on Mon 15 Jun, 18:00.')).toBeVisible();

  await button(owners.getByRole('main'), new RegExp(worker.name)).click();
  const csv = await download(owners, button(owners, `Export hours, ${worker.name}`));
  expect(csv).toContain(worker.name);
  expect(csv).not.toContain(company.owner.name);

  server.advanceClock(7 * DAY_MS);
  await server.runJobs();
  await expect(button(workers, 'Sign in')).toBeVisible();
  await expect(shown(owners, 'Nobody has asked')).toBeVisible();
  expect((await company.owner.get('members?status=deactivated')).items[0].displayName).toBe(
    'Former member 1',
  );
});

test('the last Owner is told to hand over, and deletes the organisation instead', async ({
  server,
  open,
}) => {
  const { owner } = await foundCompany(server);
  const page = await open(owner, '/settings/deletion');
  await button(page, 'Delete my data').click();
  await field(page, 'Type “delete” to confirm').fill('delete');
  await button(page, 'Request deletion').click();
  await expect(shown(page, 'You are the last Owner of Harbour Security.')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Delete organisation').click();
  await field(page, 'Type “Harbour Security” to confirm').fill('harbour security');
  await button(page, 'Request deletion').click();
  await expect(shown(page, 'Harbour Security will be deleted')).toBeVisible();
  server.advanceClock(7 * DAY_MS);
  await server.runJobs();
  await expect(heading(page, 'Join your crew')).toBeVisible();
});
