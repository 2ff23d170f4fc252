import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import UPNG from 'upng-js';
import { DEMO_NOW as now, test } from '../support/demo.ts';
import { button, expect, PHONE } from '../support/fixtures.ts';

const FOLDER = path.resolve(import.meta.dirname, '../../docs/images');
const PALETTE_SIZE = 256;
const desk = { viewport: { width: 1360, height: 844 }, now, locale: 'en-GB' };
const phone = { ...PHONE, now, locale: 'en-GB', deviceScaleFactor: 2 };

/** The page once it has loaded, and has stopped changing. */
async function picture(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.mouse.move(0, 0);
  let [earlier, latest] = [Buffer.alloc(0), Buffer.alloc(0)];
  await expect(async () => {
    [earlier, latest] = [latest, await page.screenshot()];
    expect(await page.getByRole('progressbar').count()).toBe(0);
    expect(latest.equals(earlier)).toBe(true);
  }).toPass({ intervals: [1000] });
  return latest;
}

/** Lays pictures side by side, each in the frame of its device. */
async function save(browser, name, devices) {
  const frames = Object.entries(devices).flatMap(([kind, pictures]) =>
    pictures.map((png) => `<img class="${kind}" src="data:image/png;base64,${png.toString('base64')}">`),
  );
  const page = await browser.newPage({ viewport: { width: 2000, height: 1000 } });
  await page.setContent(`
    <style>
      div { display: inline-flex; align-items: center; gap: 36px; padding: 36px; background: #eef0ff; }
      img { height: 844px; }
      .phones { border: 10px solid #0f172a; border-radius: 36px; }
      .desks { border: 1px solid #c7cbe8; border-radius: 14px; }
    </style>
    <div>${frames.join('')}</div>`);
  const image = UPNG.decode(await page.locator('div').screenshot());
  await page.close();
  await mkdir(FOLDER, { recursive: true });
  const small = UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_SIZE);
  await writeFile(path.join(FOLDER, `${name}.png`), Buffer.from(small));
}

test('the pictures of the README', async ({ demo: { owner, manager, worker }, open, browser }) => {
  const shoot = async (person, address, device) => picture(await open(person, address, device));
  await save(browser, 'home', {
    phones: [await shoot(worker, '/', phone)],
    desks: [await shoot(owner, '/', desk)],
  });
  await save(browser, 'attendance', { desks: [await shoot(owner, '/attendance?day=2026-06-09', desk)] });
  await save(browser, 'schedule', { desks: [await shoot(owner, '/schedule', desk)] });
  await save(browser, 'pay', { desks: [await shoot(owner, '/pay', desk)] });

  const [task] = (await worker.get('tasks?status=in_progress')).items;
  await save(browser, 'tasks', { desks: [await shoot(owner, `/tasks?task=${task.id}`, desk)] });

  const asking = await open(worker, '/leave', phone);
  await button(asking, 'Request leave').click();
  for (const name of [/^Friday 19 June/, /^Tuesday 23 June/])
    await asking.getByRole('checkbox', { name }).click();
  const [request] = (await worker.get('leave-requests?status=pending')).items;
  await save(browser, 'leave', {
    phones: [
      await picture(asking),
      await shoot(manager, `/leave?request=${request.id}`, phone),
      await shoot(owner, '/leave/calendar', phone),
    ],
  });
  await save(browser, 'reports', {
    desks: [await shoot(owner, '/reports', { ...desk, colorScheme: 'dark' })],
  });
});
