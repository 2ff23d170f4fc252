import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { noticeMailJob } from '../../src/modules/notices/outbox.ts';
import { staffedSite } from '../support/attendance.ts';
import { openMailbox } from '../support/mailbox.ts';
import { createScratchData, startStandIn } from '../support/standIn.ts';
import { serverForFile } from '../support/suite.ts';

const NOW = '2026-06-08T09:00:00Z';
let isDown = false;
const mailbox = await openMailbox({
  onMailFrom: (_from, _session, done) => done(isDown ? new Error('Full') : null),
});
after(() => mailbox.close());
const server = await serverForFile({ now: NOW, smtpUrl: mailbox.url, publicUrl: 'https://crew.example' });

const logged = [];
const log = { warn: (...said) => logged.push(said), error: (...said) => logged.push(said) };
const sendOutbox = (on = server) => noticeMailJob(on.services, log, new AbortController().signal)();

async function crew(on = server) {
  const site = await staffedSite(on);
  await site.worker.put('notice-mail', { kinds: ['task.assigned'] });
  const assign = (title) =>
    site.manager.post('tasks', { title, branchId: site.branch.id, assigneeIds: [site.worker.id] });
  return { ...site, assign, mails: () => mailbox.allTo(site.worker.email) };
}

beforeEach(() => {
  isDown = false;
  logged.length = 0;
});

test('only the chosen kinds are mailed, once, together, and as the text that people typed', async () => {
  const { worker, manager, assign, mails } = await crew();
  const task = await assign('<b>Lås</b> the gate\r\nBcc: x@example.com');
  await assign('Sweep');
  await manager.post(`tasks/${task.id}/notes`, { text: 'Both gates' });
  await Promise.all([sendOutbox(), sendOutbox()]);
  server.advanceClock(10 * MINUTE_MS);
  await sendOutbox();

  const [mail, ...others] = mails();
  assert.deepEqual([others, mail.recipients, mail.html, logged], [[], [worker.email], false, []]);
  assert.match(mail.subject, /^Harbour Security: Mina Patel assigned you a task: .* \(and 1 more\)$/s);
  assert.match(mail.text, /<b>Lås<\/b> the gate/);
  assert.match(mail.text, /Sweep[^]*https:\/\/crew\.example\/notices\/preferences/);
  assert.doesNotMatch(mail.text, /note/);
  assert.deepEqual(mailbox.allTo(manager.email), []);
});

test('mail that the mail server did not take is sent after a restart', async () => {
  const scratch = await createScratchData();
  const start = (now) =>
    startStandIn({ now, smtpUrl: mailbox.url, scratch: { ...scratch, remove: async () => {} } });
  const first = await start(NOW);
  const { assign, mails } = await crew(first);
  await assign('Sweep');
  isDown = true;
  await sendOutbox(first);
  await first.close();
  assert.deepEqual([mails().length, logged.length], [0, 1]);

  isDown = false;
  const second = await start('2026-06-08T09:06:00Z');
  await sendOutbox(second);
  await second.close();
  await scratch.remove();
  assert.equal(mails().length, 1);
});

test('nothing is mailed to somebody who has left, of a module that is off, or days late', async () => {
  const [left, off] = [await crew(), await crew()];
  for (const { assign } of [left, off]) await assign('Sweep');
  await left.owner.patch(`members/${left.worker.id}`, { status: 'deactivated' });
  await off.owner.patch('', { modules: { tasks: false } });
  await sendOutbox();
  const late = await crew();
  await late.assign('Sweep');
  server.advanceClock(4 * DAY_MS);
  await sendOutbox();

  assert.deepEqual(
    [left, off, late].flatMap(({ mails }) => mails()),
    [],
  );
  assert.deepEqual(
    await server.db.selectFrom('notices').select('id').where('mailAt', 'is not', null).execute(),
    [],
  );
});

test('past ten mails in a quarter of an hour, the rest wait and go as one', async () => {
  const { assign, mails } = await crew();
  for (let count = 0; count < 12; count += 1) {
    await assign(`Round ${count}`);
    await sendOutbox();
  }
  assert.equal(mails().length, 10);
  server.advanceClock(16 * MINUTE_MS);
  await sendOutbox();
  assert.equal(mails().length, 11);
  assert.match(mails().at(-1).subject, /and 1 more/);
});

test('a missed start is mailed to a manager who chose that', async () => {
  server.setClock(NOW);
  const { manager, worker } = await staffedSite(server);
  await manager.put('notice-mail', { kinds: ['cover.missed'] });
  const times = { start: '2026-06-08T10:00:00Z', end: '2026-06-08T18:00:00Z' };
  await manager.post('shifts', { memberId: worker.id, ...times, published: true });
  server.setClock('2026-06-08T10:11:00Z');
  await server.runJobs();
  await sendOutbox();
  assert.deepEqual(
    mailbox.allTo(manager.email).map(({ subject }) => subject),
    ['Harbour Security: No check-in received: Wes Amari, Dockside, Mon 8 Jun, 10:00'],
  );
});

test('with no mail server, notices are not left in the data folder', async (t) => {
  const plain = await startStandIn({ now: NOW });
  t.after(() => plain.close());
  await (await crew(plain)).assign('Sweep');
  await sendOutbox(plain);
  assert.equal(existsSync(path.join(plain.services.settings.dataDir, 'mail')), false);
});
