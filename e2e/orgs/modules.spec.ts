import { moduleNames } from '@gig/core/orgs/schemas';
import { everyCombination } from '../../server/test/support/modules.ts';
import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  FULL_MATRIX,
  PASSWORD,
  sectionTab,
  shown,
  test,
} from '../support/fixtures.ts';

const titleOf = (name) => name[0].toUpperCase() + name.slice(1);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 1: a new user creates an organisation, Home has its tiles, and every list is empty with its add action', async ({
  open,
}) => {
  const page = await open(null);
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Olivia Hart');
  await field(page, 'E-mail').fill('olivia@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'Create organisation').click();
  await field(page, 'Organisation name').fill('Harbour Security');
  await button(page, 'Create organisation').click();
  await expect(heading(page, 'Olivia Hart')).toBeVisible();

  for (const tile of ['Overdue tasks', 'Checked in', 'Your hours this week', 'Pending leave', 'Branches'])
    await expect(page.getByTestId(`figure:${tile}`)).toBeVisible();
  await page.setViewportSize(DESKTOP.viewport);
  for (const tab of [...moduleNames.map(titleOf), 'People']) {
    await sectionTab(page, tab).click();
    await expect(heading(page, tab)).toBeVisible();
    const emptyList = shown(page, /^No.* – /).locator('..');
    await expect(emptyList.getByRole('button'), tab).toHaveText(/Add|New|Create|Record|Invite/);
  }
});

test('acceptance check 2: with tasks off, no role has a Tasks tab and Reports has no task section', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const owners = await open(company.owner, '/settings/modules', DESKTOP);
  const managers = await open(await company.hire('manager'), '/reports', DESKTOP);
  const workers = await open(await company.hire('worker'), '/tasks');
  await expect(heading(managers, 'Tasks')).toBeVisible();
  await expect(heading(workers, 'Tasks')).toBeVisible();

  await owners.getByRole('switch', { name: 'Tasks' }).click();
  for (const page of [owners, managers, workers]) await expect(sectionTab(page, 'Tasks')).toHaveCount(0);
  await expect(heading(workers, 'Wes Amari')).toBeVisible();
  await expect(heading(managers, 'Attendance')).toBeVisible();
  await expect(shown(managers.getByRole('main'), /task|completion/i)).toHaveCount(0);

  await owners.getByRole('switch', { name: 'Tasks' }).click();
  await expect(sectionTab(workers, 'Tasks')).toBeVisible();
  await expect(heading(managers, 'Tasks')).toBeVisible();
});

const namesOn = (modules) => moduleNames.filter((name) => modules[name]);

/** None, each alone and all: between them, any two modules are on and off in all four ways. */
const isInSample = (modules) => [0, 1, moduleNames.length].includes(namesOn(modules).length);
const combinations = FULL_MATRIX ? everyCombination : everyCombination.filter(isInSample);

/** A browser meets a few in a row, so that it also opens on what it stored under other modules. */
const GROUP_SIZE = 4;
const groups = Object.values(Object.groupBy(combinations, (_, index) => Math.floor(index / GROUP_SIZE)));

for (const role of ['owner', 'worker']) {
  for (const group of groups) {
    const named = group.map((modules) => namesOn(modules).join(' + ') || 'no module').join('; ');
    test(`Home and each tab are drawn for the ${role}, with ${named}`, async ({ server, open }) => {
      const company = await foundCompany(server);
      const branch = await company.addBranch();
      const person = role === 'owner' ? company.owner : await company.hire(role, { branch });
      const page = await open(person, '/', DESKTOP);
      const main = page.getByRole('main');
      // The app would first open on the modules that it remembers, and be refused those that have gone off since.
      await page.addInitScript(() => localStorage.removeItem('account'));
      const refused = [];
      let isSettled = false;
      page.on(
        'response',
        (response) => isSettled && response.status() >= 400 && refused.push(response.url()),
      );

      for (const modules of group) {
        // A read that is on its way when its module goes off is rightly refused.
        isSettled = false;
        await company.owner.patch('', { modules });
        await page.goto('/');
        isSettled = true;
        const offered = moduleNames.filter(
          (name) => modules[name] && (role === 'owner' || name !== 'branches'),
        );
        for (const name of moduleNames)
          await expect(sectionTab(page, titleOf(name))).toHaveCount(Number(offered.includes(name)));

        for (const tab of [
          'Home',
          ...offered.map(titleOf),
          ...(role === 'owner' ? ['Reports', 'People'] : []),
          'Settings',
        ]) {
          await sectionTab(page, tab).click();
          await expect(page.getByRole('heading', { level: 1 })).toHaveText(
            tab === 'Home' ? person.name : tab,
          );
          await expect(main.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
          await expect(button(page, 'Retry')).toHaveCount(0);
        }
      }
      expect(refused).toEqual([]);
    });
  }
}
