import {
  button,
  DESKTOP,
  expect,
  field,
  foundCompany,
  sectionTab,
  shown,
  test,
} from '../support/fixtures.ts';

test('a link that is opened while signed out is followed after signing in', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  const page = await open(null, '/people', DESKTOP);
  await field(page, 'E-mail').fill(owner.email.toUpperCase());
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That e-mail address and password do not match.')).toBeVisible();
  await field(page, 'Password').fill(owner.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'People', exact: true })).toBeVisible();
  await expect(page).toHaveURL(/\/people$/);
});

test('the tab bar becomes a sidebar, and the screen keeps its place', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  const page = await open(owner);
  await button(page, /^More/).click();
  await button(page.getByRole('dialog'), 'Branches').click();
  await expect(page).toHaveURL(/\/branches$/);
  await page.setViewportSize(DESKTOP.viewport);
  await expect(sectionTab(page, 'Branches')).toHaveAttribute('aria-current', 'page');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Branches', exact: true })).toBeVisible();
});

test('a worker has no manager’s sections, and a link to one leads Home', async ({ server, open }) => {
  const worker = await (await foundCompany(server)).hire('worker');
  const page = await open(worker, '/people', DESKTOP);
  await expect(page.getByRole('heading', { name: worker.name })).toBeVisible();
  await expect(sectionTab(page, 'Tasks')).toBeVisible();
  await expect(sectionTab(page, 'People')).toHaveCount(0);
});

test('an ended sign-in returns to Sign in, and a deactivated person reads "Access removed" until they are back', async ({
  server,
  open,
}) => {
  const company = await foundCompany(server);
  const [leaver, other] = [await company.hire('worker'), await company.hire('worker')];
  const [leavers, others] = [await open(leaver), await open(other)];
  for (const page of [leavers, others]) await expect(sectionTab(page, 'Home')).toBeVisible();

  await company.owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  await expect(leavers.getByRole('heading', { name: 'Access removed' })).toBeVisible();
  await company.owner.patch(`members/${leaver.id}`, { status: 'active' });
  await expect(sectionTab(leavers, 'Home')).toBeVisible();
  await other.post('/auth/logout');
  await expect(button(others, 'Sign in')).toBeVisible();
});

test('a failing server shows a retry banner, which goes once it answers', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  server.fail({ match: /\/home/ });
  const page = await open(owner);
  const banner = page.getByRole('alert').filter({ hasText: 'The server is having trouble' });
  await expect(banner).toBeVisible();
  server.heal();
  await button(banner, 'Retry').click();
  await expect(banner).toBeHidden();
});
