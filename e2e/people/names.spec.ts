import { button, expect, field, foundCompany, PASSWORD, shown, test } from '../support/fixtures.ts';

test('two people with one name are told apart in a filter and in People, where search folds letters', async ({
  server,
  open,
}) => {
  const { owner, hire, addBranch } = await foundCompany(server, { seats: 20 });
  const [dockside, hilltop] = [await addBranch(), await addBranch({ name: 'Hilltop' })];
  for (const name of ['Zoe', 'Sam Lee', 'Sam Lee', 'Łukasz', 'de Vries'])
    await hire('worker', { name, branch: dockside });
  await hire('worker', { name: 'Sam Lee', branch: hilltop });
  await owner.post('tasks', { title: 'Lock up' });

  const page = await open(owner, '/tasks');
  await button(page, /Anyone/).click();
  const namesakes = ['Dockside, joined first', 'Dockside, joined second', 'Hilltop'].map(
    (told) => `Sam Lee (${told})`,
  );
  const inOrder = ['Anyone', 'Unassigned', 'de Vries', 'Łukasz', 'Olivia Hart', ...namesakes, 'Zoe'];
  const choices = page.getByRole('dialog').getByRole('radio');
  for (const [index, name] of inOrder.entries()) await expect(choices.nth(index)).toHaveAccessibleName(name);

  await page.goto('/people');
  await expect(shown(page, namesakes[1])).toBeVisible();
  await page.getByLabel('Search by name').fill('lukasz');
  await expect(shown(page, 'Zoe')).toBeHidden();
  await expect(shown(page, 'Łukasz')).toBeVisible();
});

test('a server that is closed says so on sign-up, and an invite’s link leads straight in', async ({
  server,
  open,
}) => {
  const { owner } = await foundCompany(server);
  const { code } = await owner.post('invites', { role: 'worker' });
  server.services.settings.signUp = 'invited';

  const page = await open(undefined, `/join?code=${code}`);
  await button(page, /Create an account/).click();
  await expect(shown(page, /for invited people only/)).toBeVisible();
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await field(page, 'Your name').fill('Wes Amari');
  await field(page, 'E-mail').fill('wes@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Invite code').fill('');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter the code from your manager.')).toBeVisible();
  await field(page, 'Invite code').fill(code);
  await button(page, 'Create account').click();
  await expect(button(page, /^Check in/)).toBeVisible();
});
