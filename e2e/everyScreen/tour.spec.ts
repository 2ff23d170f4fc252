import { audit, THEMES, walk } from '../support/audit.ts';
import { DEMO_NOW as now, test } from '../support/demo.ts';
import { DESKTOP, expect, foundCompany, FULL_MATRIX, SMALL_PHONE } from '../support/fixtures.ts';
import { inSections, outside, tour } from '../support/tour.ts';

const sizes = { 'a small phone': SMALL_PHONE, 'a desktop': DESKTOP };
const everyLook = Object.keys(sizes).map((size) => ({ size, themes: THEMES }));
/** In the sample, the stops take these in turn. */
const singleLooks = THEMES.flatMap((theme) => Object.keys(sizes).map((size) => ({ size, themes: [theme] })));

async function leaverOf(server) {
  const { owner, hire } = await foundCompany(server);
  const leaver = await hire('worker');
  await owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  return leaver;
}

for (const [index, { role, path: declared, at = () => declared, ways = [] }] of tour.entries()) {
  for (const { size, themes } of FULL_MATRIX ? everyLook : [singleLooks[index % singleLooks.length]]) {
    test(`axe finds nothing at stop ${index + 1}, the ${role}’s /${declared}, on ${size}, ${themes.join(' and ')}`, async ({
      demo,
      open,
    }) => {
      // Sign in offers a link only with a mail server. The tour sends none.
      demo.server.services.settings.smtpUrl = 'smtp://mail.invalid';
      const person = role === 'leaver' ? await leaverOf(demo.server) : demo[role];
      const address = `/${await at(demo)}`;
      const page = await open(person, address, { ...sizes[size], colorScheme: themes[0], now });
      const heading = page.getByRole('heading', { level: 1 });
      await expect(heading).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(async () =>
        expect(await page.title()).toBe(`${await heading.textContent()} · Gig Workforce`),
      ).toPass();
      // A screen that is closed to somebody leads elsewhere, and would pass unseen.
      expect(new URL(page.url()).pathname).toBe(new URL(address, page.url()).pathname);
      await audit(page, `/${declared}`, themes);
      for (const way of ways) await walk(page, way, `/${declared}`, themes);
    });
  }
}

test('the tour leaves out no screen', () => {
  expect(inSections).toContain('tasks/:id');
  expect(outside).toContain('sign-in');
  const toured = tour.map((stop) => stop.path);
  expect([...inSections, ...outside].filter((declared) => !toured.includes(declared))).toEqual([]);
});
