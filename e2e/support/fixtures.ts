import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/test/support/standIn.ts';

export { expect };
export { foundCompany, PASSWORD, signUp, SITE } from '../../server/test/support/company.ts';

export const WEB_DIR = path.resolve(import.meta.dirname, '../../app/dist');
export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESKTOP = { viewport: { width: 1360, height: 900 } };

// The browser itself reports every refused or failed request, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend({
  /** The real server with the built app, on data of this test's own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startStandIn({ webDir: WEB_DIR });
    await use(server);
    await server.close();
  },

  /**
   * Opens the app in a browser of its own, signed in as `person` if there is one. `now` starts the browser's clock
   * there, and other options go to Playwright's context. A console error or warning fails the test.
   */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person, address = '/', { now, ...options } = {}) => {
      const localStorage = person ? [{ name: 'session-token', value: person.token }] : [];
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        const isComplaint =
          ['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text());
        if (isComplaint) complaints.push(message.text());
      });
      if (now) await context.clock.install({ time: new Date(now) });
      const page = await context.newPage();
      await page.goto(address);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(complaints).toEqual([]);
  },
});

/** Screens that are out of view stay in the page, so text is looked for among what shows. */
export function shown(scope, text, options) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function button(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function field(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function sectionTab(page, name) {
  return page.getByRole('navigation').getByRole('link', { name: new RegExp(`^${name}`) });
}
