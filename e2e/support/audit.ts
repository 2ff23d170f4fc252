import { readFileSync } from 'node:fs';
import { button, expect } from './fixtures.ts';

export const THEMES = ['dark', 'light'];
const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

const sheets = (page) => page.locator('[aria-modal]');
const focused = (scope) => scope.locator(':focus');

/** Only a row of capsules may scroll sideways. */
function findSidewaysScrollers() {
  return [...document.querySelectorAll('html, div, main')]
    .filter((box) => box.scrollWidth > box.clientWidth + 1 && box.clientHeight > 100)
    .filter((box) => box === document.documentElement || getComputedStyle(box).overflowY === 'auto')
    .map((box) => box.innerText.slice(0, 60));
}

/** A text that has not loaded shows as its key, such as "tasks.board.title". */
function findKeys() {
  const texts = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
    element.ariaLabel,
    element.placeholder,
  ]);
  const words = [document.title, document.body.innerText, ...texts].join(' ').split(/[\s,]+/);
  return words.filter((word) => /^[a-z]\w+(\.[a-z]\w+)+$/i.test(word));
}

async function findViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Requires what shows now to pass axe's default rules, to fit the width, and to have all its texts. */
export async function audit(page, place, themes = THEMES) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // Once for a page: compiling axe costs more than running it.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  for (const colorScheme of themes) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect.soft(await page.evaluate(findViolations), `${place}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findSidewaysScrollers), `${place} scrolls sideways`).toEqual([]);
  expect.soft(await page.evaluate(findKeys), `${place} shows the key of a text`).toEqual([]);
}

/**
 * Opens each sheet by keyboard, and closes it again, which must give the focus back. A question may take the place of
 * the sheet that asks it, and then the focus goes back into that sheet.
 */
export async function walk(page, [name, ...deeper], place, themes = THEMES) {
  const titles = () => sheets(page).evaluateAll((all) => all.map((sheet) => sheet.ariaLabel));
  const before = await titles();
  const opener = await button(before.length > 0 ? sheets(page).last() : page, name)
    .first()
    .elementHandle();
  // For a moment after a guarded press, the next is taken for the second tap of a double one.
  await expect
    .poll(() => opener.evaluate((control) => getComputedStyle(control).pointerEvents))
    .not.toBe('none');
  await opener.press('Enter');
  await expect.poll(titles).not.toEqual(before);
  await expect(focused(sheets(page).last())).toHaveCount(1);
  const isInItsPlace = (await titles()).length === before.length;
  await audit(page, `${place} › ${name}`, themes);
  if (deeper.length > 0) await walk(page, deeper, `${place} › ${name}`, themes);
  await page.keyboard.press('Escape');
  await expect.poll(titles).toEqual(before);
  const hasFocusBack = async () =>
    isInItsPlace
      ? (await focused(sheets(page).last()).count()) === 1
      : opener.evaluate((control) => control === document.activeElement);
  await expect.poll(hasFocusBack, `${place} › ${name} gives the focus back`).toBe(true);
}
