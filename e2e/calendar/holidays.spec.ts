import { foundRotaFirm } from '../../server/test/support/rotas.ts';
import { NOW } from '../../server/test/support/schedule.ts';
import { button, expect, shown, test } from '../support/fixtures.ts';
import { pick, tick } from '../support/week.ts';

test('an Owner adds a region’s public holidays for one branch, less one that the firm works', async ({
  server,
  open,
}) => {
  await server.setClock(NOW);
  const { owner, mill } = await foundRotaFirm(server, { timeZone: 'Europe/London' });
  const page = await open(owner, '/settings/work-week', { now: NOW });
  await button(page, 'Add a country’s holidays').click();
  await expect(button(page, 'Country: United Kingdom')).toBeVisible();
  await pick(page, 'Region', 'Scotland');
  await tick(page, 'Kept at', 'Old Mill');
  await expect(page.getByRole('switch', { name: /^St Andrew/ })).toBeChecked();
  await page.getByRole('switch', { name: /^Good Friday/ }).click();
  await button(page, /^Add \d+ holidays/).click();

  await expect(button(page, /^St Andrew.*30 November.*Old Mill/)).toBeVisible();
  await expect(shown(page, 'Good Friday')).toHaveCount(0);
  const { holidays } = await owner.get('work-calendar');
  expect(holidays.map(({ branchIds }) => branchIds)).toEqual(holidays.map(() => [mill.id]));
});
