import { staffedSite } from '../../server/test/support/attendance.ts';
import { signInByCard } from '../../server/test/support/cards.ts';
import { guardedSite, june } from '../../server/test/support/cover.ts';
import { button, DESKTOP, expect, field, PASSWORD, shown, test } from '../support/fixtures.ts';
import { scan } from '../support/scan.ts';

test('a manager adds somebody, prints cards for all who have not joined, and one scan signs in', async ({
  server,
  open,
}) => {
  const { manager } = await staffedSite(server);
  await manager.post('members', { displayName: 'Zed <b>& Co' });
  const page = await open(manager, '/people', DESKTOP);
  await button(page, 'Add person').click();
  await field(page, 'Name').fill('Noor Haddad');
  await button(page, 'Add').click();
  await expect(button(page, 'Noor Haddad, Worker, Dockside, Not joined')).toBeVisible();
  await button(page, 'Get them in').click();
  await button(page, 'Make 2 cards').click();
  await button(page, 'Print').click();
  await expect(page.frameLocator('[name=printed]').locator('h2')).toHaveText(['Noor Haddad', 'Zed <b>& Co']);

  const paper = await page.context().newPage();
  await paper.setContent(await page.locator('[name=printed]').getAttribute('srcdoc'));
  const link = await scan(paper.locator('svg').first());
  const phone = await open(null, link);
  await expect(button(phone, /^Check in/)).toBeVisible();
  await expect(phone).not.toHaveURL(/token/);
  await page.bringToFront();
  await button(page, 'Close').click();
  await expect(shown(page, 'Card issued')).toHaveCount(1);

  await phone.goto(link);
  await button(phone, 'Go on as Noor Haddad').click();
  await expect(button(phone, /^Check in/)).toBeVisible();
  await expect(shown(await open(null, link), /has been used/)).toBeVisible();
});

test('another card signs the lost phone out, and is scanned off the manager’s screen', async ({
  server,
  open,
}) => {
  const { manager } = await staffedSite(server);
  const guard = await manager.post('members', { displayName: 'Noor Haddad' });
  const lostPhone = await open(await signInByCard(server, manager, guard), '/settings');
  await expect(shown(lostPhone, 'Signed in with a card')).toBeVisible();
  const page = await open(manager, '/people', { colorScheme: 'dark' });
  await button(page, /^Noor Haddad/).click();
  await button(page, /^Signing in/).click();
  await expect(shown(page, 'Mina Patel made a card')).toBeVisible();
  await button(page, 'Make another card').click();
  await button(page, 'Make another card').click();
  await expect(lostPhone.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const link = await scan(page.getByRole('img', { name: 'QR code for Noor Haddad' }));
  await expect(button(await open(null, link), /^Check in/)).toBeVisible();
});

test('a renamed person joins by their invite under the employer’s name', async ({ server, open }) => {
  const { manager } = await staffedSite(server);
  await manager.post('members', { displayName: 'Alex' });
  const page = await open(manager, '/people');
  await button(page, /^Alex/).click();
  await field(page, 'Name').fill('Alexandra Reyes');
  await button(page, 'Save').click();
  await button(page, /^Alexandra Reyes, Worker/).click();
  await button(page, /^Signing in/).click();
  await button(page, 'Show an invite code').click();

  const phone = await open(null, await shown(page, /\/join\?code=/).textContent());
  await button(phone, 'Create an account').click();
  await field(phone, 'Your name').fill('alex');
  await field(phone, 'E-mail').fill('alex@example.com');
  await field(phone, 'Password').fill(PASSWORD);
  await button(phone, 'Create account').click();
  await expect(shown(phone, 'This invite is for Alexandra Reyes.')).toBeVisible();
  await button(phone, 'Join').click();
  await expect(button(phone, /^Check in/)).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Alexandra Reyes');
  await expect(shown(page, /\/join\?code=/)).toBeHidden();
});

test('the cover board offers a call to whoever is missing, and to whoever could stand in', async ({
  server,
  open,
}) => {
  const { manager, guards, plan } = await guardedSite(server, ['Ana Ruiz', 'Ben Cole']);
  for (const [index, { id }] of guards.entries())
    await manager.patch(`members/${id}`, { phone: `07700 90012${index}` });
  await plan(guards[0], june('07:00'), june('19:00'));
  server.setClock(june('07:40'));
  const page = await open(manager, '/', { now: server.now() });
  await expect(button(page, 'Call Ana Ruiz on 07700 900120')).toBeVisible();
  await button(page, 'Find cover: Ana Ruiz').click();
  await expect(button(page, 'Call Ben Cole on 07700 900121')).toBeVisible();
});
