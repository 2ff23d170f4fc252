import { startRestorable } from '../../server/test/support/restoring.ts';
import {
  button,
  DESKTOP,
  expect,
  foundCompany,
  shown,
  SITE,
  test as base,
  WEB_DIR,
} from '../support/fixtures.ts';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startRestorable({ webDir: WEB_DIR });
    await use(server);
    await server.remove();
  },
});

test('after a restore an open app sends its punches again unasked, and the record that was open goes to review', async ({
  server,
  open,
}) => {
  const { owner, hire } = await foundCompany(server);
  const worker = await hire('worker');
  const stored = () =>
    server.db.selectFrom('attendance').select(['id', 'inAt', 'outAt']).orderBy('inAt').execute();
  const page = await open(worker, '/', {
    geolocation: { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 },
    permissions: ['geolocation'],
  });
  async function press(name, punches) {
    await button(page, name).click();
    await expect
      .poll(async () => (await stored()).flatMap(({ inAt, outAt }) => [inAt, outAt]).filter(Boolean).length)
      .toBe(punches);
  }

  await press('Check in', 1);
  const backup = await server.backUp();
  await press('Check out', 2);
  await press('Check in', 3);
  const before = await stored();

  await server.restore(backup);
  await expect.poll(() => stored(), { timeout: 30_000 }).toEqual(before);
  await press('Check out', 4);
  await expect(shown(page, /not accepted/i)).toHaveCount(0);

  const log = await open(owner, '/attendance', DESKTOP);
  await expect(shown(log, 'Open at a restore').first()).toBeVisible();
});
