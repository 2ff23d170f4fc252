import { checkIn, staffedSite } from '../../server/test/support/attendance.ts';
import { button, expect, field, foundCompany, shown, test } from '../support/fixtures.ts';

async function openOrganisationSheet(open, owner) {
  const page = await open(owner, '/');
  await button(page, /^More/).click();
  await button(page.getByRole('dialog'), 'Settings').click();
  await button(page, /^Harbour Security, UTC/).click();
  return page;
}

test('two people edit one record: different fields both stand, and a clash shows both values', async ({
  server,
  open,
}) => {
  const { owner } = await foundCompany(server);
  const page = await openOrganisationSheet(open, owner);
  await field(page, 'Organisation name').fill('Harbour Guard');
  await owner.patch('', { name: 'Harbour Watch', timeZone: 'Europe/Berlin', lateGraceMin: 3 });
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Organisation name, Theirs: Harbour Watch' })).toBeVisible();
  await expect(button(page, 'Save these choices')).toBeDisabled();
  await page.getByRole('radio', { name: 'Organisation name, Yours: Harbour Guard' }).click();
  await button(page, 'Save these choices').click();
  await expect(button(page, 'Harbour Guard, Berlin · 3 min late grace')).toBeVisible();
});

test('the browser’s Back asks before it takes a half-typed form away', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  const page = await openOrganisationSheet(open, owner);
  await field(page, 'Organisation name').fill('Harbour Gu');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Organisation name')).toHaveValue('Harbour Gu');
  await expect(page).toHaveURL(/\/settings$/);
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('heading', { name: owner.name })).toBeVisible();
});

test('a row that arrives at the top of a list does not scroll the page', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  for (let count = 0; count < 12; count += 1) await owner.post('tasks', { title: `Round ${count}` });
  const page = await open(owner, '/tasks');
  await expect(shown(page, 'Round 0')).toBeVisible();
  const title = page.getByRole('heading', { name: 'Tasks', exact: true });
  const before = await title.boundingBox();
  await owner.post('tasks', { title: 'Gas leak', priority: 'high' });
  await expect(shown(page, 'Gas leak')).toBeInViewport();
  expect(await title.boundingBox()).toEqual(before);
});

test('times come from the server’s rules, offline too, on a device that knows no zone', async ({
  server,
  open,
}) => {
  const now = '2027-01-11T15:05:00.000Z';
  server.setClock(now);
  const { worker } = await staffedSite(server, { timeZone: 'America/Vancouver' });
  await checkIn(server, worker);
  const page = await open(worker, '/', { now });
  const state = page.getByTestId('punch-state').filter({ visible: true });
  await expect(state).toContainText('08:05');
  await page.addInitScript(() => {
    Intl.DateTimeFormat = function () {
      throw new RangeError('Invalid time zone');
    };
  });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/home');
  server.fail({ match: /GET \/(me|orgs|events)/ });
  await page.reload();
  await expect(state).toContainText('08:05');
});
