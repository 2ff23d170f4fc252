import { readFile } from 'node:fs/promises';
import { log, NOW } from '../../server/test/support/time.ts';
import { button, DESKTOP, expect, field, foundCompany, shown, test } from '../support/fixtures.ts';

const figure = (page, name) => page.getByTestId(`figure:${name}`).filter({ visible: true });

test('acceptance check 12: the completion rate follows a finished task with no refresh', async ({
  server,
  open,
}) => {
  server.setClock(NOW);
  const { owner, hire } = await foundCompany(server);
  const [manager, worker] = [await hire('manager'), await hire('worker')];
  const task = await owner.post('tasks', { title: 'Lock the gate', assigneeIds: [worker.id] });
  await owner.post('tasks', { title: 'Sweep the yard' });
  const { version } = await worker.patch(`tasks/${task.id}`, {
    version: task.version,
    status: 'in_progress',
  });
  const page = await open(manager, '/reports', { ...DESKTOP, now: NOW });
  await expect(figure(page, 'Completion rate')).toContainText('0 of 2 done');

  await worker.patch(`tasks/${task.id}`, { version, status: 'done' });
  await expect(figure(page, 'Completion rate')).toContainText('50%');
  await expect(figure(page, 'Completion rate')).toContainText('1 of 2 done');
});

test('the range and the branch survive a reload, and the CSVs download with their mark', async ({
  server,
  open,
}) => {
  server.setClock(NOW);
  const { owner, hire, addBranch } = await foundCompany(server);
  const [branch, other] = [await addBranch(), await addBranch({ name: 'Hilltop' })];
  const worker = await hire('worker', { branch, name: 'Zoë Brandt' });
  for (const hour of ['09', '10', '11']) await log(worker, `${hour}:00`, `${hour}:20`);
  await log(await hire('worker', { branch: other }), '09:00', '17:00');
  const page = await open(owner, '/reports', { now: NOW });
  await expect(figure(page, 'Hours logged')).toContainText('9 h');
  await expect(figure(page, 'Completion rate')).toContainText('–');

  await field(page, 'To').fill('2026-05-01');
  await expect(shown(page, 'The end must not be before the start.')).toBeVisible();
  await page.getByRole('radio', { name: 'This week' }).click();
  await button(page, 'All branches').click();
  await page.getByRole('radio', { name: 'Dockside' }).click();
  await expect(page).toHaveURL(/branch=/);
  await page.reload();
  await expect(field(page, 'From')).toHaveValue('2026-06-08');
  await expect(page.getByRole('row', { name: /Zoë Brandt 1 week not submitted 1\sh/ })).toBeVisible();

  await button(page, 'Export').click();
  for (const [name, file, expected] of [
    [/^Report,/, 'report', 'Zoë Brandt,Hours,1.00'],
    [/^Time entries/, 'time-entries', 'Zoë Brandt,2026-06-08,09:00,09:20,0,20,Dockside'],
  ]) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    expect(download.suggestedFilename()).toBe(`${file}-2026-06-08-2026-06-14.csv`);
    const text = await readFile(await download.path(), 'utf8');
    expect(text.lastIndexOf('\uFEFF')).toBe(0);
    expect(text).toContain(expected);
    expect(text).not.toContain('Wes Amari');
  }
});
