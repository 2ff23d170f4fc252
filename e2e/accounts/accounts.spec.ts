import { openMailbox } from '../../server/test/support/mailbox.ts';
import {
  button,
  expect,
  field,
  foundCompany,
  PASSWORD,
  sectionTab,
  shown,
  signUp,
  test,
} from '../support/fixtures.ts';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function fillSignUp(page, name, email) {
  await field(page, 'Your name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

const mailing = test.extend({
  mailbox: async ({ server }, use) => {
    const mailbox = await openMailbox();
    server.services.settings.smtpUrl = mailbox.url;
    await use(mailbox);
    await mailbox.close();
  },
});

async function askForLink(page, entry, email) {
  await button(page, entry).click();
  await field(page.getByRole('dialog'), 'E-mail').fill(email);
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
}

test('an invite link is followed through signing up', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  const { code } = await owner.post('invites', { role: 'worker' });
  const page = await open(null, `/join?code=${code}`);
  await button(page, 'Create an account').click();
  await fillSignUp(page, 'Noor Haddad', owner.email);
  await expect(shown(page, 'This address already has an account.')).toBeVisible();
  await fillSignUp(page, 'Noor Haddad', 'noor@example.com');
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await page.reload();
  await button(page, 'Join').click();
  await expect(heading(page, 'Noor Haddad')).toBeVisible();
  expect((await owner.get('members?role=worker')).items).toMatchObject([{ displayName: 'Noor Haddad' }]);
});

test('a member joins a second organisation, creates a third, and switches between them', async ({
  server,
  open,
}) => {
  const worker = await (await foundCompany(server)).hire('worker');
  const other = await foundCompany(server, { name: 'Quay Cleaning' });
  const { code } = await other.owner.post('invites', { role: 'manager' });
  const page = await open(worker, '/join?code=AAAAAAAA', { timezoneId: 'Asia/Kolkata' });
  await button(page, 'Join').click();
  await expect(shown(page, 'This code is wrong, used or expired.')).toBeVisible();
  await field(page, 'Invite code').fill(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await button(page, 'Join').click();

  await button(page, 'Your settings').click();
  await button(page, 'Create organisation').click();
  await field(page, 'Organisation name').fill('Weekend Moves');
  await button(page, 'Time zone: Kolkata, India').click();
  await field(page, 'Search').fill('brazil sao');
  await page.getByRole('radio', { name: 'Sao Paulo, Brazil' }).click();
  await button(page, 'Create organisation').click();

  await button(page, 'Your settings').click();
  await expect(button(page, /^Weekend Moves, Sao Paulo/)).toBeVisible();
  await expect(button(page, 'Quay Cleaning, Manager')).toBeVisible();
  await button(page, 'Harbour Security, Worker').click();
  await expect(heading(page, worker.name)).toBeVisible();
  await page.reload();
  await button(page, 'Your settings').click();
  await button(page, 'Join another organisation').click();
  await button(page, 'Harbour Security, Worker').click();
  await expect(heading(page, worker.name)).toBeVisible();
  await expect(button(page, 'People')).toHaveCount(0);
});

test('when the account cannot be read, the reason shows with Retry', async ({ server, open }) => {
  server.fail({ match: /GET \/me$/ });
  const page = await open(await signUp(server));
  await expect(shown(page, 'The server is having trouble')).toBeVisible();
  server.heal();
  await button(page, 'Retry').click();
  await expect(heading(page, 'Join your crew')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Sign-in links are not set up on this server.')).toBeVisible();
});

mailing(
  'a link for a new address takes one tap, asks for a name, and keeps the invite',
  async ({ server, open, mailbox }) => {
    const { code } = await (await foundCompany(server)).owner.post('invites', { role: 'worker' });
    const asking = await open(null, `/join?code=${code}`);
    await button(asking, 'I already have an account').click();
    await askForLink(asking, 'E-mail me a link', 'Ines@Example.com');
    const link = mailbox.linkFor('ines@example.com');
    const scanner = await open(null, link);
    await expect(heading(scanner, 'Finish signing in')).toBeVisible();

    const page = await asking.context().newPage();
    await page.goto(link);
    await button(page, 'Sign in').click();
    await field(page, 'Your name').fill('Inês Costa');
    await button(page, 'Continue').click();
    await expect(field(page, 'Invite code')).toHaveValue(code);
    await button(page, 'Join').click();
    await expect(heading(page, 'Inês Costa')).toBeVisible();
    expect(page.url()).not.toContain('token');

    await button(scanner, 'Sign in').click();
    await expect(shown(scanner, 'This link has been used or has expired.')).toBeVisible();
    await button(scanner, 'Cancel').click();
    await expect(button(scanner, 'E-mail me a link')).toBeVisible();
  },
);

mailing(
  'a forgotten password is replaced by link, also where somebody else was signed in',
  async ({ server, open, mailbox }) => {
    const company = await foundCompany(server);
    const worker = await company.hire('worker');
    const asking = await open(null);
    await askForLink(asking, 'Forgot your password?', worker.email);
    const page = await open(company.owner, mailbox.linkFor(worker.email));
    await expect(shown(page, `${company.owner.email} is signed in here`)).toBeVisible();
    await button(page, 'Sign in').click();
    await field(page, 'New password').fill('a better passphrase');
    await button(page, 'Save password').click();
    await expect(heading(page, worker.name)).toBeVisible();

    await button(asking, 'Close').click();
    await field(asking, 'E-mail').fill(worker.email);
    await field(asking, 'Password').fill('a better passphrase');
    await button(asking, 'Sign in').click();
    await expect(sectionTab(asking, 'Home')).toBeVisible();
  },
);

mailing(
  'a link that the phone app asked for hands its token back to the app',
  async ({ server, open, mailbox }) => {
    const person = await signUp(server);
    await person.post('/auth/magic-link', { email: person.email, fromApp: true });
    const link = mailbox.linkFor(person.email);
    const page = await open(null, link);
    await page.evaluate(() =>
      navigation.addEventListener('navigate', (event) => {
        if (event.destination.url.startsWith('http')) return;
        event.preventDefault();
        window.handedOver = event.destination.url;
      }),
    );
    await button(page, 'Open the app').click();
    await expect
      .poll(() => page.evaluate(() => window.handedOver))
      .toBe(`gigworkforce://sign-in-link${new URL(link).hash}`);
  },
);

test('a screen that cannot be drawn offers the way back to Home', async ({ server, browser }) => {
  const { owner } = await foundCompany(server);
  // Not `open`, which fails a test on the error that this one causes.
  const page = await browser.newPage();
  await page.addInitScript((token) => localStorage.setItem('session-token', token), owner.token);
  await page.route('**/deletion-requests', (route) => route.fulfill({ json: { items: 7 } }));
  await page.goto(`${server.url}/settings`);
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back to Home').click();
  await expect(heading(page, owner.name)).toBeVisible();
  await page.close();
});

test('an invite waits for no later person on a shared device, and Join says what it is for', async ({
  server,
  open,
}) => {
  const { owner, addBranch } = await foundCompany(server);
  const { code } = await owner.post('invites', { role: 'manager', branchId: (await addBranch()).id });
  const later = await signUp(server);
  const page = await open(null, `/join?code=${code}`);
  await button(page, 'I already have an account').click();
  await page.goto('/');
  await field(page, 'E-mail').fill(later.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Invite code')).toHaveValue('');

  await page.goto(`/join?code=${code}`);
  await expect(shown(page, 'Harbour Security')).toBeVisible();
  await expect(shown(page, 'You join as a manager at Dockside.')).toBeVisible();
  await button(page, 'Sign out').click();
  await field(page, 'E-mail').fill(later.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Invite code')).toHaveValue('');

  await field(page, 'Invite code').fill(`Code: ${code}.`);
  server.loseAnswer({ match: /redeem/ });
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toBeVisible();
  server.heal();
  await button(page, 'Join').click();
  await expect(heading(page, later.name)).toBeVisible();
});

mailing(
  'an invite that is left open is not for whoever comes later, or signs in with another address',
  async ({ server, open, mailbox }) => {
    const { code } = await (await foundCompany(server)).owner.post('invites', { role: 'manager' });
    const later = await signUp(server);
    const waysToLeaveIt = [
      async (page) => {
        // A font that is still on its way would time out.
        await page.evaluate(() => document.fonts.ready.then(() => undefined));
        await page.clock.fastForward('16:00');
        await button(page, 'I already have an account').click();
      },
      async (page) => {
        await button(page, 'I already have an account').click();
        await askForLink(page, 'E-mail me a link', 'ines@example.com');
        expect(mailbox.linkFor('ines@example.com')).toBeTruthy();
        await button(page, 'Close').click();
      },
    ];
    for (const leave of waysToLeaveIt) {
      const page = await open(null, `/join?code=${code}`, { now: Date.now() });
      await expect(heading(page, 'Join your crew')).toBeVisible();
      await leave(page);
      await field(page, 'E-mail').fill(later.email);
      await field(page, 'Password').fill(PASSWORD);
      await button(page, 'Sign in').click();
      await expect(field(page, 'Invite code')).toHaveValue('');
    }
  },
);

test('signing out with no signal ends the sign-in once there is one', async ({ server, open }) => {
  const { owner } = await foundCompany(server);
  const page = await open(owner, '/settings', { installed: true });
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.token);
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.send('GET', '/me')).status).toBe(401);
});
