import { sync } from '../../app/src/locales/en/sync/later.ts';
import { staffedSite } from '../../server/test/support/attendance.ts';
import { at, weekOf } from '../../server/test/support/time.ts';
import { button, expect, field, shown, test } from '../support/fixtures.ts';

const NOW = at('18:00');
const WRITES = { match: /^(POST|PATCH) \/orgs\/.*(tasks|time-entries)/ };
const MEND = new RegExp(`^${sync.fix}: `);
const ALL_SENT = sync.empty;

async function toggleAssignee(page, person) {
  await button(page, /^Assignees:/).click();
  const picker = page.getByRole('dialog', { name: 'Assignees', exact: true });
  await picker.getByRole('checkbox', { name: person.name, exact: true }).click();
  await button(picker, 'Done').click();
}

async function sendWhatWaits(server, page) {
  await button(page, /^\d items? waiting/).click();
  await expect(button(page, 'Send now')).toBeVisible();
  server.heal();
  await page.reload();
}

test.beforeEach(({ server }) => server.setClock(NOW));

test('a refused new task is fixed in the editor, and its move and note follow it', async ({
  server,
  open,
}) => {
  const { owner, manager, worker } = await staffedSite(server);
  const page = await open(manager, '/tasks', { now: NOW });
  server.fail(WRITES);
  await button(page, 'New task').first().click();
  await field(page, 'Title').fill('Paint the fence');
  await toggleAssignee(page, worker);
  await button(page, 'Add a step').click();
  await field(page, 'Step 1').fill('North side');
  await button(page, 'Create task').click();
  await button(page, 'Paint the fence').click();
  await button(page, 'Start').click();
  await field(page, 'Add a note').pressSequentially('Green, not grey\n');
  await expect(button(page, /^3 items waiting/)).toBeVisible();

  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await sendWhatWaits(server, page);
  await expect(button(page, MEND)).toHaveCount(3);
  await button(page, MEND).last().click();
  await expect(page.getByRole('dialog')).toContainText('Choose among the active people');
  await expect(field(page, 'Step 1')).toHaveValue('North side');
  await toggleAssignee(page, worker);
  await button(page, 'Create task').click();
  await expect(shown(page, ALL_SENT)).toBeVisible();

  const { items } = await owner.get('tasks');
  expect(items).toMatchObject([
    { title: 'Paint the fence', status: 'in_progress', assigneeIds: [], checklist: [{ text: 'North side' }] },
  ]);
  expect((await owner.get(`tasks/${items[0].id}/events`)).items.at(-1).text).toBe('Green, not grey');
});

test('refused hours for somebody else are fixed with their reason, and stay that person’s', async ({
  server,
  open,
}) => {
  const { manager, worker } = await staffedSite(server);
  const page = await open(manager, `/time/review/${worker.id}`, { now: NOW });
  server.fail({ match: /^POST .*time-entries$/ });
  await button(page, 'Add hours').first().click();
  await field(page, 'Start').fill('09:00');
  await field(page, 'End').fill('12:00');
  await field(page, 'Reason').fill('Phone was flat');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // The query takes this request past the failure that holds up the manager's.
  await worker.post('time-entries?direct', { start: at('11:00'), end: at('13:00') });
  await sendWhatWaits(server, page);
  await button(page, MEND).click();
  await expect(page.getByRole('dialog')).toContainText(worker.name);
  await expect(field(page, 'Reason')).toHaveValue('Phone was flat');
  await field(page, 'End').fill('11:00');
  await button(page, 'Save').click();
  await expect(shown(page, ALL_SENT)).toBeVisible();
  expect(await weekOf(worker)).toMatchObject([{ start: at('09:00'), minutes: 120 }, { start: at('11:00') }]);
});

test('a queued change that meets a manager’s amendment is fixed with both values in view', async ({
  server,
  open,
}) => {
  const { manager, worker } = await staffedSite(server);
  const [{ id }] = (await worker.post('time-entries', { start: at('09:00'), end: at('17:00') })).items;
  const page = await open(worker, '/time', { now: NOW });
  await page.getByTestId('time-entry').click();
  server.fail({ match: new RegExp(`^PATCH .*${id}$`) });
  await field(page, 'End').fill('18:00');
  await field(page, 'Note (optional)').fill('Stayed for the lorry');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await manager.patch(`time-entries/${id}?direct`, { end: at('16:00'), breakMin: 30, reason: 'Gate log' });
  await sendWhatWaits(server, page);
  await button(page, MEND).click();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: /^End, Theirs: .*16:00/ }).click();
  await button(page, 'Save these choices').click();
  await expect(shown(page, ALL_SENT)).toBeVisible();
  expect(await weekOf(worker)).toMatchObject([{ minutes: 390, note: 'Stayed for the lorry' }]);
});
