import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/test/support/standIn.ts';

export { expect };
export { foundCompany, PASSWORD, signUp, SITE } from '../../server/test/support/company.ts';

export const WEB_DIR = path.resolve(import.meta.dirname, '../../app/dist');
export const SMALL_PHONE = { viewport: { width: 360, height: 740 } };
export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESKTOP = { viewport: { width: 1360, height: 900 } };
/** Before a release every combination runs, where CI takes a fixed sample. */
export const FULL_MATRIX = process.env.FULL_MATRIX === '1';

// The browser itself reports every refused or failed request, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource/;

const storeToken = (token) => localStorage.setItem('session-token', token);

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
   *
   * A test that goes offline asks for `installed`, which waits until the service worker holds the app. Other browsers
   * have none, as over plain HTTP: it costs a second each time, and would answer before any `page.route`.
   */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person, address = '/', { now, installed = false, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        const isComplaint =
          ['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text());
        if (isComplaint) complaints.push(message.text());
      });
      if (now) await context.clock.install({ time: new Date(now) });
      if (!installed) await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
      const page = await context.newPage();
      // Playwright's `storageState` would start another page, with a process of its own, just to store this.
      const signIn = person && (await page.addInitScript(storeToken, person.token));
      await page.goto(address);
      await signIn?.dispose();
      if (installed) await page.waitForFunction(() => navigator.serviceWorker.controller);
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
