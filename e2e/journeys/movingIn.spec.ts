import { scan } from '../support/scan.ts';
import { rotaFile, SHIFT_COUNT, sitesFile, STAFF, staffCells } from '../support/firm.ts';
import { button, DESKTOP, expect, sectionTab, shown, test } from '../support/fixtures.ts';
import { chooseFile, paste } from '../support/imports.ts';
import { createOrganisation, heading, standAt, visible } from '../support/week.ts';

/** The README's "Move a firm in", step by step. */
test('a firm of 40 goes from an empty server to its first check-in, from its own spreadsheets', async ({
  server,
  open,
}) => {
  server.setClock('2027-03-01T06:45:00Z');
  const inLiverpool = { now: server.now(), timezoneId: 'Europe/London' };
  const desk = await open(null, '/', { ...DESKTOP, ...inLiverpool });
  await createOrganisation(desk, 'Olivia Hart', 'Mersey Guarding');

  await button(desk, 'Import branches').click();
  await chooseFile(desk, sitesFile);
  await button(desk, 'Import 6 branches').click();

  await button(desk, 'Import people').click();
  await paste(desk, staffCells);
  await expect(desk.getByRole('alert')).toContainText('35 over');
  const { id } = await server.db.selectFrom('organisations').select('id').executeTakeFirstOrThrow();
  await server.setSeats(id, 40);
  await button(desk, 'Check again').click();
  await button(desk, 'Import 39 people').click();

  await button(desk, 'Import shifts').click();
  await chooseFile(desk, await rotaFile());
  await expect(desk.getByRole('row').nth(1)).toContainText('Question');
  for (const [code, times] of Object.entries({ D: '7-19', N: '19-7' })) {
    const answer = desk.getByRole('textbox', { name: new RegExp(`^What does “${code}” mean`) });
    await answer.fill(times);
    await answer.press('Enter');
  }
  await button(desk, `Import ${SHIFT_COUNT} shifts`).click();

  await button(desk, 'Invite people or print cards').click();
  await button(desk, /^Make \d+ cards/).click();
  await button(desk, 'Print').click();
  const paper = await desk.context().newPage();
  await paper.setContent(await desk.locator('[name=printed]').getAttribute('srcdoc'));
  const guard = STAFF.find(({ isManager, email, codeOn }) => !isManager && !email && codeOn(1) === 'D');
  const link = await scan(paper.locator('article', { hasText: guard.name }).locator('svg'));
  await desk.bringToFront();
  await button(desk, 'Close').click();
  await sectionTab(desk, 'Home').click();
  await expect(shown(desk, '3 of 4 done')).toBeVisible();

  const phone = await open(null, link, inLiverpool);
  await expect(heading(phone, guard.name)).toBeVisible();
  await standAt(phone, guard.site, 20);
  await button(phone, /^Check in/).click();
  await expect(visible(phone, 'punch-state')).toContainText('Checked in');

  await expect(heading(desk, 'First steps')).toBeHidden();
  const records = await server.db.selectFrom('attendance').select(['flags', 'unscheduled']).execute();
  expect(records).toEqual([{ flags: '[]', unscheduled: 0 }]);
});
