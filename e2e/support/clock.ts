import { expect } from './fixtures.ts';

/** Stops the clock of a page that was opened with `now`, so that its timers run only when the test says. */
export function stopClock(page) {
  // It can only be stopped at a moment ahead, which a busy machine may miss.
  return expect(async () => page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000))).toPass();
}

/** Lets the page's time pass in small steps until the check holds, and gives how much that took. */
export async function passTimeUntil(page, check, stepMs = 250) {
  let passedMs = 0;
  await expect(async () => {
    await page.clock.runFor(stepMs);
    passedMs += stepMs;
    expect(await check()).toBe(true);
  }).toPass({ intervals: [20], timeout: 60_000 });
  return passedMs;
}

/** Two taps on one spot, `gapMs` apart by the page's clock however slow the machine is. `after` runs before it goes on. */
export async function tapTwice(control, gapMs, { position, after } = {}) {
  const page = control.page();
  async function tap(clickCount) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  }
  await expect(control).toBeEnabled();
  await control.hover({ position });
  await stopClock(page);
  await tap(1);
  // The work that the first tap began gets as long as it would have had.
  await page.waitForTimeout(gapMs);
  await page.clock.runFor(gapMs);
  await tap(2);
  await after?.();
  await page.clock.resume();
}
