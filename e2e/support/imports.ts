import { button, field } from './fixtures.ts';

export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(file);
}

export const csv = (name, ...lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

/** Through the clipboard, as `fill` would enter the text in another way. */
export async function paste(page, cells) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await field(page, 'Or paste cells').click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);
  await page.keyboard.press('ControlOrMeta+V');
}
