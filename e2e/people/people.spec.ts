import { checkIn, staffedSite } from '../../server/test/support/attendance.ts';
import { button, DESKTOP, expect, field, foundCompany, shown, signUp, test } from '../support/fixtures.ts';

const dialog = (page) => page.getByRole('dialog');

test('acceptance check 3: a sixth invite gets "Seat limit reached" and no code', async ({ server, open }) => {
  const { owner, hire } = await foundCompany(server);
  for (const name of ['Ana', 'Ben', 'Cy', 'Di']) await hire('worker', { name });
  const page = await open(owner, '/people');
  await expect(shown(page, '5 of 5')).toBeVisible();
  await button(page, 'Invite').click();
  await button(page, 'Create code').click();
  await expect(shown(dialog(page), 'Seat limit reached')).toBeVisible();
  await expect(shown(dialog(page), /operator of this server/)).toBeVisible();
  expect((await owner.get('invites')).items).toEqual([]);
});

test('a new Owner is led to a site and an invite, shares the code, and revokes another', async ({
  server,
  open,
}) => {
  const { owner } = await foundCompany(server);
  const page = await open(owner, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, /^Add your first site/).click();
  await field(page, 'Name').fill('Dockside');
  await field(page, 'Latitude').fill('51.5074, -0.1278');
  await expect(field(page, 'Longitude')).toHaveValue('-0.1278');
  await field(page, 'Radius (m)').fill('20');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use a radius of 50 to 1000 m.')).toBeVisible();
  await field(page, 'Radius (m)').fill('200');
  await expect(page.getByRole('img', { name: /^A circle of 200 m radius/ })).toBeVisible();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();

  await page.goto('/');
  await button(page, /^Add your people/).click();
  await expect(button(page, 'Add')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Invite').click();
  await expect(button(page, 'Branch: Dockside')).toBeVisible();
  await button(page, 'Create code').click();
  await button(page, 'Share invite').click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  const [, code] = (await page.evaluate(() => navigator.clipboard.readText())).match(/\/join\?code=(\w{8})/);
  await button(page, 'Close').click();
  await (await signUp(server, 'Zoë Brandt')).post('/invites/redeem', { code });
  await expect(button(page, 'Zoë Brandt, Worker, Dockside')).toBeVisible();

  await button(page, 'Invite').click();
  await field(page, 'Name (optional)').fill('Kofi');
  await button(page, 'Create code').click();
  await expect(page.getByTestId('invite-code')).toHaveText(/^\w{4}-\w{4}$/);
  await button(page, 'Close').click();
  await expect(shown(page, '3 of 5')).toBeVisible();
  await button(page, 'Kofi, Worker, Dockside, Invited').click();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke').click();
  await expect(shown(page, '2 of 5')).toBeVisible();
});

test('an Owner finds, moves, deactivates and reactivates somebody, and hands over', async ({
  server,
  open,
}) => {
  const { owner, hire, addBranch } = await foundCompany(server);
  const [branch] = [await addBranch(), await addBranch({ name: 'Hilltop' })];
  await hire('worker', { branch, name: 'Zoë Brandt' });
  await hire('worker', { branch });
  const page = await open(owner, '/people', DESKTOP);
  await field(page, 'Search by name').fill('zoe');
  await expect(button(page, /^Wes Amari/)).toBeHidden();
  await button(page, /^Zoë Brandt, Worker/).click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Branches: Dockside').click();
  await page.getByRole('checkbox', { name: 'Hilltop' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await field(page, 'Search by name').fill('');
  await button(page, 'All branches').click();
  await page.getByRole('radio', { name: 'Hilltop' }).click();
  await expect(page).toHaveURL(/branch=/);
  await expect(button(page, /^Wes Amari/)).toBeHidden();

  for (const [step, outcome] of [
    ['Deactivate', '2 of 5'],
    ['Reactivate', '3 of 5'],
    ['Hand over ownership', 'Zoë Brandt is now an Owner'],
  ]) {
    await button(page, /^Zoë Brandt, Manager, Dockside, Hilltop/).click();
    await button(page, step).click();
    await button(page, step).click();
    await expect(shown(page, outcome)).toBeVisible();
  }
  const { role, branchIds } = (await owner.get('/me')).memberships[0].member;
  expect([role, branchIds.length]).toEqual(['manager', 2]);
});

test('the first branch takes everybody in, and Home asks for somebody who has lost theirs', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const page = await open(owner, '/branches?edit=new');
  await field(page, 'Name').fill('Dockside');
  await field(page, 'Latitude').fill(`51°30'26.6"N 0°07'40.1"W`);
  await expect(page.getByRole('switch', { name: /^Put everybody/ })).toBeChecked();
  await button(page, 'Save').click();
  await expect(shown(page, '2 people')).toBeVisible();

  await owner.patch(`members/${worker.id}`, { branchIds: [] });
  await page.goto('/');
  await button(page, /^People to put in a branch/).click();
  await expect(button(page, /^Olivia Hart/)).toBeHidden();
  await button(page, 'Wes Amari, Worker, No branch').click();
  await expect(shown(page, /only Owners see them/)).toBeVisible();
});

test('deactivating, and switching a module off, first say what they will end', async ({ server, open }) => {
  const { owner, manager, worker } = await staffedSite(server);
  for (const person of [manager, worker]) await checkIn(server, person);
  const page = await open(owner, '/people');
  await button(page, /^Wes Amari/).click();
  await button(page, 'Deactivate').click();
  await expect(shown(page, /^Checked in since/)).toBeVisible();
  await button(page, 'Deactivate').click();
  await expect(shown(page, 'Wes Amari is deactivated')).toBeVisible();

  await page.goto('/settings/modules');
  for (const [name, effect] of [
    ['Attendance', /^1 person is checked in/],
    ['Branches', /^Every manager will then see/],
  ]) {
    const toggle = page.getByRole('switch', { name });
    await toggle.click();
    await expect(shown(page, effect)).toBeVisible();
    await button(page, 'Switch off').click();
    await expect(toggle).not.toBeChecked();
  }
});
