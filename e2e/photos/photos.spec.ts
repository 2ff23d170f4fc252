import { canvas } from '../../server/test/support/photos.ts';
import { audit } from '../support/audit.ts';
import { button, DESKTOP, expect, field, shown, SITE, test } from '../support/fixtures.ts';
import { card, crew, dialog } from '../support/tasks.ts';

const PICTURE = {
  name: 'gate.jpg',
  mimeType: 'image/jpeg',
  buffer: await canvas(3200, 2400).jpeg().toBuffer(),
};

async function choose(page, control, files = PICTURE) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

test('offline, a photo lets a round be done, survives a restart, and holds no punch up', async ({
  server,
  open,
}) => {
  const { manager, wes, assign } = await crew(server);
  const { id } = await assign('Patrol', { checklist: [{ text: 'Lock the gate', needsPhoto: true }] });
  await wes.patch(`tasks/${id}`, { version: 1, status: 'in_progress' });
  const page = await open(wes, `/tasks/${id}`, {
    now: server.now(),
    installed: true,
    permissions: ['geolocation'],
    geolocation: { latitude: SITE.lat, longitude: SITE.lng },
  });
  await expect(shown(page, 'Needs a photo')).toBeVisible();
  const context = page.context();
  await context.setOffline(true);
  await button(page, 'Add a photo to “Lock the gate”').click();
  await choose(page, button(page.getByRole('dialog'), 'Take photo'));
  await expect(button(page, 'Photo 1 of 1 · Pending sync')).toBeVisible();
  await button(page, 'Mark done').click();
  await button(page, 'Finish anyway').click();
  await expect(button(page, 'Undo')).toBeVisible();

  const release = Promise.withResolvers();
  const sizes = [];
  await context.route('**/photos/*', async (route) => {
    if (route.request().method() === 'PUT') sizes.push(route.request().postDataBuffer().length);
    await release.promise;
    await route.continue();
  });
  await page.goto('/');
  await button(page, /^Check in/).click();
  await expect(shown(page, '3 items waiting to be sent')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await manager.get('attendance?from=2026-06-12&to=2026-06-12')).items.length)
    .toBe(1);
  expect((await manager.get(`tasks/${id}`)).status).toBe('in_progress');

  release.resolve();
  await expect.poll(async () => (await manager.get(`tasks/${id}`)).status, { timeout: 15_000 }).toBe('done');
  expect((await manager.get(`tasks/${id}/photos`)).items).toMatchObject([{ kind: 'step', width: 1600 }]);
  expect(sizes.at(-1)).toBeLessThan(PICTURE.buffer.length);
});

test('a problem with photos reaches the manager live, and a refused photo stays in sight', async ({
  server,
  open,
}) => {
  const { manager, wes } = await crew(server);
  const board = await open(manager, '/tasks', DESKTOP);
  const page = await open(wes, '/');
  await button(page, 'Report a problem').click();
  await field(page, 'What is wrong?').fill('A leak in the cellar');
  const text = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('No picture') };
  await choose(page, button(page, 'Choose photos'), [PICTURE, text]);
  await expect(shown(page, /could not be read as a picture/)).toBeVisible();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await button(page, 'Send report').click();

  await button(card(board, 'A leak in the cellar'), 'A leak in the cellar').click();
  await button(board, 'Photo 1 of 1').click();
  const full = dialog(board, 'Photo 1 of 1').locator('img');
  await expect.poll(() => full.evaluate(({ naturalWidth }) => naturalWidth)).toBe(1600);
  await board.keyboard.press('Escape');

  await page.route('**/photos/*', (route) => route.continue({ postData: 'Damaged' }), { times: 1 });
  await button(page, 'A leak in the cellar').click();
  await button(page, 'Add a photo to the note').click();
  await choose(page, button(page.getByRole('dialog'), 'Choose photos'));
  await field(page, 'Add a note').fill('It is getting worse');
  await button(page, 'Send note').click();
  await button(page, 'Photo 1 of 1 · Not accepted').click();
  await expect(page.getByRole('dialog')).toContainText('This is not a picture');
  await audit(page, 'a refused photo', ['light']);
  await button(page.getByRole('dialog'), 'Retry').click();
  await expect(button(board, 'Photo 1 of 1')).toHaveCount(2);

  await button(page, 'Remove').click();
  await button(dialog(page, 'Remove this photo?'), 'Remove').click();
  await expect(button(board, 'Photo 1 of 1')).toHaveCount(1);
});

test('an Owner puts a photo on a series’ instructions, and sets how long photos are kept', async ({
  server,
  open,
}) => {
  const { owner } = await crew(server);
  const page = await open(owner, '/tasks', { ...DESKTOP, now: server.now() });
  await button(page, 'New task').first().click();
  await field(page, 'Title').fill('Lock up');
  await page.getByRole('switch', { name: /^Repeat/ }).click();
  await choose(page, button(page, 'Choose photos'));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Create task').click();
  await button(page, 'Lock up').first().click();
  await expect(button(page.getByRole('complementary', { name: 'Task' }), 'Photo 1 of 1')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'How long photos are kept').click();
  await expect(shown(page, /^1 of \d+ MB used$/)).toBeVisible();
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(shown(page, /older than 90 days are deleted for good/)).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => (await owner.get('photo-settings')).keepDays).toBe(90);
});
