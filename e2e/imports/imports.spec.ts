import { button, DESKTOP, expect, foundCompany, shown, test } from '../support/fixtures.ts';
import { chooseFile, csv, paste } from '../support/imports.ts';
import { finish, pick } from '../support/week.ts';

const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

test('problems are marked in their cells, a column can be changed, and a second import changes nothing', async ({
  server,
  open,
}) => {
  const { owner, addBranch } = await foundCompany(server);
  await addBranch();
  const page = await open(owner, '/people', DESKTOP);
  await button(page, 'Import').click();
  const file = csv(
    'crew.csv',
    'Name,Site,Email,Tag',
    'Ada Example,Dockside,none yet@,0041',
    'Bo Sample,Dockside,,0042',
  );
  await chooseFile(page, file);
  await expect(page.getByRole('alert')).toContainText('Row 2, column C');
  await expect(rowOf(page, 'Ada Example')).toContainText('Problem');
  await expect(button(page, 'Import')).toBeDisabled();

  await button(page, /^Change columns.*Left out: Tag/).click();
  await pick(page, 'Email', 'Left out');
  await pick(page, 'Tag', 'Payroll number');
  await finish(page, 'Done');
  await expect(rowOf(page, 'Ada Example')).toContainText('0041');
  expect((await owner.get('members')).items).toHaveLength(1);

  // The server stores them, and the answer is lost.
  await expect(button(page, 'Import 2 people')).toBeEnabled();
  server.loseAnswer({ match: /imports\/people.*preview=false/ });
  await button(page, 'Import 2 people').click();
  await expect(shown(page, 'There is nothing new in this file.')).toBeVisible();
  expect((await owner.get('members')).items).toHaveLength(3);
});

test('10,000 pasted rows are all checked, and only a few are drawn', async ({ server, open }) => {
  const { owner } = await foundCompany(server, { modules: { branches: false } });
  const page = await open(owner, '/people/import', DESKTOP);
  await chooseFile(page, csv('huge.csv', 'x'.repeat(6_000_000)));
  await expect(page.getByRole('alert')).toContainText('over 5 MB');

  const rows = Array.from({ length: 10_000 }, (_, place) => `Person ${place}\t${place}`);
  await paste(page, ['Name\tPayroll number', ...rows].join('\n'));
  await expect(page.getByRole('alert')).toContainText(/9,?996/);
  await expect(shown(page, /^The first 200 of 10,?000/)).toBeVisible();
  expect(await page.getByRole('row').count()).toBeLessThan(50);
});
