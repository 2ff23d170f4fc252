import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@gig/core/days';
import { inviteMailJob } from '../../src/modules/joining/inviteMail.ts';
import { north, staffedSite } from '../support/attendance.ts';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { openMailbox } from '../support/mailbox.ts';
import { serverForFile } from '../support/suite.ts';

let isDown = false;
const mailbox = await openMailbox({
  onMailFrom: (_from, _session, done) => done(isDown ? new Error('Full') : null),
});
after(() => mailbox.close());
const server = await serverForFile({
  now: '2026-06-10T09:00:00Z',
  smtpUrl: mailbox.url,
  publicUrl: 'https://crew.example',
});

const sendOutbox = () =>
  inviteMailJob(server.services, { warn() {}, error() {} }, new AbortController().signal)();
const codeSentTo = (email) => mailbox.linkFor(email).replace('https://crew.example/join?code=', '');
const redeem = async (code) => (await signUp(server)).post('/invites/redeem', { code });

test('invites for many are mailed once the mail server is back, and each makes its reader that person', async () => {
  const { owner } = await foundCompany(server);
  const emails = ['ada@example.com', 'bo@example.com'];
  const people = await Promise.all(
    emails.map((email) => owner.post('members', { displayName: email, email })),
  );
  const memberIds = people.map(({ id }) => id);
  assert.equal((await owner.post('invites/mail', { memberIds })).isDelivered, true);
  isDown = true;
  await sendOutbox();
  isDown = false;
  server.advanceClock(5 * MINUTE_MS);
  await Promise.all([sendOutbox(), sendOutbox()]);
  assert.deepEqual(
    emails.map((email) => mailbox.allTo(email).map(({ subject }) => subject)),
    emails.map(() => ['Join Harbour Security on Gig Workforce']),
  );

  const code = codeSentTo(emails[0]);
  await owner.post('invites/mail', { memberIds });
  const account = { email: emails[0], password: PASSWORD, displayName: 'A', code };
  const { token } = await clientFor(server).post('/auth/signup', account);
  assert.equal((await clientFor(server, { token }).get('/me')).memberships[0].member.id, people[0].id);
  await sendOutbox();
  assert.deepEqual(
    emails.map((email) => mailbox.allTo(email).length),
    [1, 2],
  );
});

test('correcting the address, deactivating or inviting again ends the earlier code', async () => {
  const { owner } = await foundCompany(server);
  const { id: memberId } = await owner.post('members', { displayName: 'Cy', email: 'typo@example.com' });
  for (const end of [
    () => owner.patch(`members/${memberId}`, { email: 'cy@example.com' }),
    () => owner.post('invites', { memberId }),
    () => owner.patch(`members/${memberId}`, { status: 'deactivated' }),
  ]) {
    const { code } = await owner.post('invites', { memberId });
    await end();
    await assert.rejects(redeem(code), { code: 'invite_invalid' });
  }
});

test('somebody with no address is named, and nobody is mailed', async () => {
  const { owner } = await foundCompany(server);
  const { id } = await owner.post('members', { displayName: 'Dee' });
  await assert.rejects(owner.post('invites/mail', { memberIds: [id] }), {
    message: 'Dee has no e-mail address.',
  });
  assert.deepEqual((await owner.get('invites')).items, []);
});

test('a free organisation mails ten invites in a quarter of an hour', async () => {
  const { owner } = await foundCompany(server);
  const { id } = await owner.post('members', { displayName: 'Eve' });
  for (let turn = 0; turn <= 10; turn += 1) {
    await owner.patch(`members/${id}`, { email: `eve${turn}@example.com` });
    await owner.post('invites/mail', { memberIds: [id] });
    await sendOutbox();
  }
  assert.deepEqual(
    [mailbox.allTo('eve9@example.com').length, mailbox.allTo('eve10@example.com').length],
    [1, 0],
  );
});

test('a named code is seen only by those who oversee its person', async () => {
  const { owner, manager, addBranch } = await staffedSite(server);
  const yard = await addBranch({ name: 'Yard', ...north(5000) });
  const { id: memberId } = await manager.post('members', { displayName: 'Flo' });
  await owner.post('invites', { memberId });
  assert.equal((await manager.get('invites')).items.length, 1);
  await owner.patch(`members/${memberId}`, { branchIds: [yard.id] });
  assert.deepEqual((await manager.get('invites')).items, []);
});

test('a member, present or former, cannot become a second person', async () => {
  const { owner, worker } = await staffedSite(server);
  const { id: memberId } = await owner.post('members', { displayName: 'Gus' });
  const { code } = await owner.post('invites', { memberId });
  await assert.rejects(worker.post('/invites/redeem', { code }), { message: /already belong/ });
  await owner.patch(`members/${worker.id}`, { status: 'deactivated' });
  await assert.rejects(worker.post('/invites/redeem', { code }), { message: /reactivate you/ });
  assert.equal((await redeem(code)).id, memberId);
});
