import { work } from '../../server/test/support/attendance.ts';
import { guardedSite, june } from '../../server/test/support/cover.ts';
import { addPhoto } from '../../server/test/support/photos.ts';
import { button, expect, shown, test } from '../support/fixtures.ts';

test('a manager makes a statement with a chosen photo, to print and as a spreadsheet', async ({
  server,
  open,
}) => {
  const { manager, guards, plan } = await guardedSite(server, ['Ada']);
  await plan(guards[0], june('08:00'), june('16:00'));
  await work(server, guards[0], june('09:00'), june('16:00'));
  await addPhoto(guards[0], await guards[0].post('tasks/problems', { text: 'The gate is broken' }));
  const page = await open(manager, '/reports?from=2026-06-01&to=2026-06-30');
  await button(page, 'Export').click();
  await button(page, /Statement for a client/).click();
  await expect(shown(page, '7 h of 8 h')).toBeVisible();
  await page.getByRole('checkbox', { name: /The gate is broken/ }).click();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download as a spreadsheet').click();
  expect((await downloading).suggestedFilename()).toBe(
    'statement-2026-06-01-to-2026-06-30-Quay-Offices.xlsx',
  );

  await button(page, 'Print or save as PDF').click();
  const printed = page.frameLocator('[name=printed]');
  await expect(printed.locator('h1')).toHaveText('Quay Offices');
  await expect(printed.locator('img')).toHaveJSProperty('naturalWidth', 64);
});
