import { button, DESKTOP, expect, field, foundCompany, shown, test } from '../support/fixtures.ts';

test('a branch is edited, and can be deleted only once nobody belongs to it', async ({ server, open }) => {
  const { owner, hire, addBranch } = await foundCompany(server);
  const manager = await hire('manager');
  await addBranch();
  const page = await open(owner, '/branches', DESKTOP);
  await button(page, /^Dockside, 1 Quay/).click();
  await field(page, 'Latitude').fill('');
  await field(page, 'Latitude').pressSequentially('51,4779 0,25');
  await field(page, 'Shift start').fill('09:00');
  await button(page, /^Managers/).click();
  await page.getByRole('checkbox', { name: manager.name }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Starts 09:00')).toBeVisible();
  expect((await owner.get('branches')).items[0]).toMatchObject({
    lat: 51.4779,
    lng: 0.25,
    managerIds: [manager.id],
  });

  await button(page, /^Dockside, 1 Quay/).click();
  await button(page, 'Delete branch').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This branch still has people. Move them first.')).toBeVisible();
  await owner.patch(`members/${manager.id}`, { branchIds: [] });
  await button(page, 'Delete').click();
  await expect(shown(page, 'No branches yet – add your first site')).toBeVisible();
});

test('with a key but no way to Google, the drawing stays and the form still saves', async ({
  server,
  open,
}) => {
  server.services.settings.googleMapsBrowserKey = 'a-key';
  const { owner } = await foundCompany(server);
  // The content policy was set with no key, and would otherwise stop the request before this test does.
  const page = await open(owner, '/health', { bypassCSP: true });
  await page.route(
    (url) => url.origin !== server.url,
    (route) => route.abort(),
  );
  await page.goto('/branches');
  const attempt = page.waitForEvent('requestfailed', (request) => request.url().includes('key=a-key'));
  await button(page, 'Add branch').first().click();
  await attempt;
  await field(page, 'Name').fill('Dockside');
  await field(page, 'Longitude').fill('51.5074° N, 0.1278° W');
  await expect(page.getByRole('img', { name: /^A circle of 150 m radius/ })).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Branch saved')).toBeVisible();
});
