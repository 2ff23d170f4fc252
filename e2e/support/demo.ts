import { OWNER, SITES } from '../../server/src/demo/company.ts';
import { emailOf } from '../../server/src/demo/people.ts';
import { seedDemo } from '../../server/src/demo/seed.ts';
import { readSettings } from '../../server/src/platform/settings.ts';
import { clientFor, PASSWORD } from '../../server/test/support/company.ts';
import { createScratchData, startStandIn } from '../../server/test/support/standIn.ts';
import { test as base, WEB_DIR } from './fixtures.ts';

/** A Wednesday morning, with two of the three sites at work. */
export const DEMO_NOW = '2026-06-10T09:40:00.000Z';

async function signIn(server, name) {
  const { token } = await clientFor(server).post('/auth/login', { email: emailOf(name), password: PASSWORD });
  const [{ member }] = (await clientFor(server, { token }).get('/me')).memberships;
  return { ...clientFor(server, { token, orgId: member.orgId }), token, name, id: member.id };
}

/** The sample company of `npm run demo`, on a server whose clock stands at `DEMO_NOW`. */
async function startDemo() {
  const scratch = await createScratchData();
  await seedDemo({ ...readSettings({}), ...scratch }, PASSWORD, DEMO_NOW);
  const server = await startStandIn({ scratch, now: DEMO_NOW, webDir: WEB_DIR });
  return {
    server,
    owner: await signIn(server, OWNER),
    manager: await signIn(server, SITES[0].manager),
    worker: await signIn(server, SITES[0].workers[0]),
  };
}

/** Tests that only look. They share one sample company, as making it takes seconds. */
export const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: ({ demo }, use) => use(demo.server),
});
