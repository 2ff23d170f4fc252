import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@gig/core/days';
import { typedConfirmation } from '@gig/core/deletion/schemas';
import { clientFor, foundCompany, PASSWORD, signUp } from '../support/company.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';
import { placesHolding } from '../support/traces.ts';

const MONDAY = '2026-06-08T18:00:00Z';
const WEEK = 'from=2026-06-08&to=2026-06-14';
const server = await serverForFile({ now: MONDAY });

const ask = (person) => person.post('/deletion-requests', { scope: 'me' });
const askForCompany = (owner) =>
  owner.post('/deletion-requests', { scope: 'organisation', orgId: owner.orgId });
const openRequests = async (person) => (await person.get('/deletion-requests')).items;
const statusOf = async ({ id }) =>
  (await server.db.selectFrom('deletionRequests').select('status').where('id', '=', id).executeTakeFirst())
    ?.status;
const hasAccount = async (person) => (await person.send('GET', '/me')).status === 200;

async function wait(ms) {
  server.advanceClock(ms);
  await server.runJobs();
}

/** Every write carries a key, as the app's do, so that its answer is stored too. */
function keyed(person) {
  const withKey =
    (method) =>
    (address, body, key = randomUUID()) =>
      person[method](address, body, { 'idempotency-key': key });
  return { ...person, post: withKey('post'), put: withKey('put'), patch: withKey('patch') };
}

/** A manager with something in every module: their own records, and remarks on a colleague's. `mark` is in all their words. */
async function busyCompany(mark, position) {
  server.setClock(MONDAY);
  const company = await foundCompany(server, { name: `Harbour ${mark.length}` });
  const branch = await company.addBranch();
  const owner = keyed(company.owner);
  const colleague = keyed(await company.hire('worker', { branch }));
  const lapsed = await owner.post('invites', { role: 'manager', branchId: branch.id, name: `nick ${mark}` });
  const { code } = await owner.post('invites', {
    role: 'manager',
    branchId: branch.id,
    name: `Nick ${mark}`,
  });
  await server.services.store.write({ orgId: company.id }, ({ db }) =>
    db.updateTable('invites').set({ expiresAt: server.now() }).where('id', '=', lapsed.id).execute(),
  );

  const email = `${mark.toLowerCase()}@example.com`;
  const { token } = await clientFor(server).post('/auth/signup', {
    email,
    password: PASSWORD,
    displayName: `Maiden ${mark}`,
  });
  const client = clientFor(server, { token, orgId: company.id });
  const person = keyed({
    ...client,
    token,
    orgId: company.id,
    id: (await client.post('/invites/redeem', { code })).id,
  });
  await owner.patch(`members/${person.id}`, { status: 'active' });
  await person.patch('/me', { displayName: `Zora ${mark}` });
  await clientFor(server).post('/auth/magic-link', { email });

  const punch = (at, where) => ({ at: `2026-06-08T${at}:00Z`, sentAt: MONDAY, accuracyM: 9, ...where });
  const shift = await person.post('attendance/check-in', punch('09:00', position));
  await person.post(`attendance/${shift.id}/check-out`, punch('17:00', position));
  const correction = [
    `attendance/${shift.id}`,
    { reason: `About ${mark}`, inAt: '2026-06-08T08:55:00Z' },
    randomUUID(),
  ];
  await owner.patch(...correction);
  const othersShift = await colleague.post('attendance/check-in', punch('09:00', { lat: 51.5, lng: -0.12 }));
  await person.patch(`attendance/${othersShift.id}`, {
    reason: `Fixed, ${mark}`,
    inAt: '2026-06-08T08:50:00Z',
  });
  await colleague.post(`attendance/${othersShift.id}/check-out`, punch('17:00', { lat: 51.5, lng: -0.12 }));

  const task = await owner.post('tasks', {
    title: 'Walk the fence',
    branchId: branch.id,
    assigneeIds: [person.id],
  });
  await person.post(`tasks/${task.id}/notes`, { text: `Note, ${mark}. ${'A long story. '.repeat(120)}` });
  await person.patch(`tasks/${task.id}`, {
    version: task.version,
    status: 'blocked',
    note: `Stuck, ${mark}`,
  });

  const own = await person.post('tasks', {
    title: `Title, ${mark}`,
    description: `Description, ${mark}`,
    checklist: [{ text: `Step, ${mark}`, required: true }],
    assigneeIds: [colleague.id],
  });
  const others = await owner.post('tasks', { title: 'Lock up', assigneeIds: [colleague.id] });
  await person.patch(`tasks/${others.id}`, { version: 1, description: `Edit, ${mark}` });
  await colleague.put(`tasks/${own.id}/checklist/${own.checklist[0].id}`, { done: true });
  await colleague.patch(`tasks/${own.id}`, { version: 1, status: 'cancelled', note: 'Rain' });
  await colleague.patch(`tasks/${others.id}`, { version: 2, status: 'cancelled', note: 'Rain' });
  const series = await person.post('task-series', { title: `Series, ${mark}`, times: ['06:00'] });
  await person.delete(`task-series/${series.id}`);

  const naming = `Ask\nzora  ${mark}, or write to ${email}.`;
  const named = await owner.post('tasks', {
    title: `Meet Zora ${mark}`,
    description: naming,
    checklist: [{ text: naming }],
    assigneeIds: [colleague.id],
  });
  await owner.patch(`tasks/${named.id}`, { version: 1, title: `Relieve Zora ${mark}` });
  await colleague.post(`tasks/${named.id}/notes`, { text: naming });
  await owner.post('task-series', { title: `Round with Zora ${mark}`, times: ['06:00'] });
  await owner.patch(`attendance/${othersShift.id}`, { reason: naming });
  const evening = { start: '2026-06-01T18:00:00Z', end: '2026-06-01T19:00:00Z', taskId: own.id };
  await colleague.post('time-entries', { ...evening, note: naming });
  const dayOff = { type: 'other', startDate: '2026-08-03', endDate: '2026-08-03', reason: naming };
  const { id: dayOffId } = await colleague.post('leave-requests', dayOff);
  await owner.patch(`leave-requests/${dayOffId}`, { status: 'approved', comment: naming });

  const hours = { start: '2026-06-08T09:00:00Z', end: '2026-06-08T17:00:00Z' };
  const decide = async (worker, reviewer, note, comment) => {
    const [{ id }] = (await worker.post('time-entries', { ...hours, note })).items;
    await worker.post('timesheets/submit', { weekStart: '2026-06-08' });
    await reviewer.post('timesheets/review', {
      entryIds: [id],
      status: worker === person ? 'approved' : 'rejected',
      comment,
    });
    const leave = await worker.post('leave-requests', {
      type: 'sick',
      startDate: '2026-07-01',
      endDate: '2026-07-02',
      reason: note,
    });
    await reviewer.patch(`leave-requests/${leave.id}`, { status: 'approved', comment });
    return id;
  };
  await decide(person, owner, `Mine, ${mark}`, `For ${mark}`);
  const rejected = await decide(colleague, person, 'The colleague’s own words', `Said ${mark}`);
  await colleague.patch(`time-entries/${rejected}`, { breakMin: 30 });

  return {
    company,
    owner,
    colleague,
    person,
    shift,
    correction,
    traces: [mark, mark.toLowerCase(), position.lat, position.lng],
  };
}

test('erasing a person leaves their name, address, coordinates and words in no table and no file', async () => {
  const { owner, colleague, person, shift, correction, traces } = await busyCompany('Quillfeather', {
    lat: 51.5073219,
    lng: -0.1276473,
  });
  const exported = JSON.stringify(await person.get('/me/export'));
  for (const said of [
    'quillfeather@example.com',
    '51.5073219',
    'Note, Quill',
    'Stuck, Quill',
    'Title, Quill',
    'Mine, Quill',
    'About Quill',
    'For Quill',
  ]) {
    assert.ok(exported.includes(said), said);
  }
  assert.doesNotMatch(exported, /colleague’s own words|argon2/);
  const before = await placesHolding(server, traces);
  for (const place of [
    'users',
    'invites',
    'idempotencyKeys',
    'attendance',
    'taskEvents',
    'timeEntries',
    'leaveRequests',
    '.eml',
  ]) {
    assert.ok(
      before.some((found) => found.endsWith(place)),
      place,
    );
  }

  const stream = await listen(server, person);
  const request = await ask(person);
  await wait(7 * DAY_MS);
  await stream.ended;
  assert.deepEqual(await placesHolding(server, traces), []);
  assert.equal(await statusOf(request), 'done');
  assert.equal(await hasAccount(person), false);

  const [, entry] = (await owner.get(`time-entries?${WEEK}&memberId=${person.id}`)).items;
  assert.deepEqual([entry.minutes, entry.status, entry.note], [480, 'approved', '']);
  const [record] = (await owner.get(`attendance?${WEEK}&memberId=${person.id}`)).items;
  assert.deepEqual(
    [record.displayName, record.inAt, record.inLat],
    ['Former member 1', '2026-06-08T08:55:00.000Z', null],
  );
  assert.equal((await colleague.get(`time-entries?${WEEK}`)).items[1].note, 'The colleague’s own words');
  assert.equal((await owner.get('seats')).used, 2);

  assert.equal((await owner.patch(...correction)).id, shift.id);
  assert.deepEqual(
    await placesHolding(server, traces),
    [],
    'a repeated write is answered, and not carried out again',
  );
});

test('work under way keeps an erased manager’s instructions, and what others wrote stays', async () => {
  server.setClock(MONDAY);
  const { owner, hire } = await foundCompany(server);
  const manager = await hire('manager', { name: 'Élodie O’Neil' });
  await manager.post('tasks', { title: 'Oil the gate', description: 'Questions to ÉLODIE O’NEIL' });
  await manager.post('task-series', { title: 'Round', weekdays: [2], times: ['06:00'] });
  const [round] = (await owner.get('tasks?search=round')).items;
  await owner.patch(`tasks/${round.id}`, { version: 1, status: 'cancelled' });
  const { id } = await manager.post('tasks', { title: 'Sweep', description: 'The yard' });
  await owner.patch(`tasks/${id}`, { version: 1, description: 'The dock', status: 'cancelled' });
  await ask(manager);
  await wait(7 * DAY_MS);

  const wordsOf = async (query) =>
    (await owner.get(`tasks?${query}`)).items
      .map(({ title, description }) => `${title}: ${description}`)
      .sort();
  assert.deepEqual(await wordsOf('status=open'), ['Oil the gate: Questions to Former member 1', 'Round: ']);
  assert.deepEqual(await wordsOf('status=cancelled'), ['Erased task: The dock', 'Round: ']);
  assert.deepEqual(await wordsOf('search=elodie'), []);
});

test('erasure reaches every stored answer, however many there are, and keeps other people’s keys', async () => {
  const { id: orgId, owner, hire } = await foundCompany(server);
  const person = await hire('worker', { name: 'Odile Marchbanks' });
  await ask(person);
  server.advanceClock(7 * DAY_MS);
  const answer = JSON.stringify({ anyNewField: 'Marchbanks' });
  const keys = Array.from({ length: 1002 }, (_, index) => ({
    orgId,
    storedKey: randomUUID(),
    memberId: index % 2 ? person.id : owner.id,
    answer,
    answeredAt: server.now(),
  }));
  await server.services.store.write({ orgId }, ({ db }) =>
    db.insertInto('idempotencyKeys').values(keys).execute(),
  );
  await wait(0);

  assert.deepEqual(await placesHolding(server, ['Marchbanks']), []);
  const left = await server.db
    .selectFrom('idempotencyKeys')
    .select('memberId')
    .where('orgId', '=', orgId)
    .execute();
  assert.deepEqual(left, Array(501).fill({ memberId: owner.id }));
});

test('an erased task’s words leave the search index, which still finds the others', async () => {
  const { owner, hire } = await foundCompany(server);
  const manager = await hire('manager');
  // The index stores only what differs from the word before, so this one shares no byte with any other.
  const word = '𠀋𠀌𠀍';
  const { id } = await manager.post('tasks', { title: word });
  await manager.patch(`tasks/${id}`, { version: 1, status: 'cancelled' });
  await owner.post('tasks', { title: 'Grease the winch' });
  await ask(manager);
  await wait(7 * DAY_MS);

  assert.deepEqual(await placesHolding(server, [word]), []);
  assert.equal((await owner.get('tasks?search=winch')).items.length, 1);
});

test('a name of one word, or one that a colleague shares, is not taken out of other people’s text', async () => {
  const { owner, hire } = await foundCompany(server);
  const leavers = [await hire('worker', { name: 'May' }), await hire('worker', { name: 'Sam Lee' })];
  await hire('worker', { name: 'Sam Lee' });
  const { id, title } = await owner.post('tasks', { title: 'Sam Lee may start in May' });
  for (const leaver of leavers) await ask(leaver);
  await wait(7 * DAY_MS);
  assert.equal((await owner.get(`tasks/${id}`)).title, title);
});

test('deleting an organisation erases every row of it, and leaves its people and its neighbours', async () => {
  const { company, owner, person } = await busyCompany('Inglenook', { lat: 51.5071117, lng: -0.1275551 });
  const neighbour = await foundCompany(server);
  const request = await askForCompany(owner);
  assert.deepEqual(await openRequests(person), [{ ...request, waitsFor: [] }]);
  await wait(7 * DAY_MS);
  assert.deepEqual(
    await placesHolding(server, [company.id, person.id, 'Harbour 9', 'Mine, Inglenook', 51.5071117]),
    [],
  );
  assert.equal(await statusOf(request), 'done');
  assert.deepEqual((await person.get('/me')).memberships, []);
  assert.equal((await neighbour.owner.get('')).id, neighbour.id);
});

test('writes that arrive while the files are scrubbed are all kept', async () => {
  const { owner } = await foundCompany(server);
  const scrubbing = server.services.store.scrub();
  await Promise.all(['Lock up', 'Sweep', 'Oil the gate'].map((title) => owner.post('tasks', { title })));
  assert.equal(await scrubbing, true);
  assert.equal((await owner.get('tasks')).items.length, 3);
});

test('a request waits 7 days, keeps its date when repeated, and can be withdrawn by its maker alone', async () => {
  const company = await foundCompany(server);
  const [staying, leaving] = [await company.hire('worker'), await company.hire('worker')];
  const [withdrawn, kept] = [await ask(staying), await ask(leaving)];
  await wait(7 * DAY_MS - 1);
  assert.deepEqual(await ask(leaving), kept);
  await assert.rejects(company.owner.delete(`/deletion-requests/${kept.id}`), { status: 404 });
  await staying.delete(`/deletion-requests/${withdrawn.id}`);
  assert.equal(await statusOf(kept), 'received');
  await wait(1);
  assert.deepEqual([await hasAccount(staying), await hasAccount(leaving)], [true, false]);
});

test('each Owner is told, a deactivated person can ask too, and former members are numbered', async () => {
  const company = await foundCompany(server);
  const [worker, leaver] = [await company.hire('worker'), await company.hire('manager')];
  await company.owner.patch(`members/${leaver.id}`, { status: 'deactivated' });
  const requests = [await ask(worker), await ask(leaver)];
  const notices = (await company.owner.get('notices')).items;
  assert.deepEqual(
    notices.map(({ kind, subjectId }) => [kind, subjectId]).sort(),
    requests.map(({ id }) => ['deletion.requested', id]).sort(),
  );
  const listed = (await company.owner.get('deletion-requests')).items;
  assert.deepEqual(listed.map(({ displayName }) => displayName).sort(), [leaver.name, worker.name]);
  await assert.rejects(worker.get('deletion-requests'), { code: 'forbidden' });

  await wait(7 * DAY_MS);
  const names = (await company.owner.get('members')).items.map(({ displayName }) => displayName);
  assert.deepEqual(names, ['Former member 1', 'Former member 2', company.owner.name]);
  await clientFor(server).post('/auth/signup', {
    email: worker.email,
    password: PASSWORD,
    displayName: 'Afresh',
  });
});

test('the last Owner cannot ask until they hand over or delete the organisation', async () => {
  const company = await foundCompany(server);
  await assert.rejects(ask(company.owner), { status: 409, code: 'last_owner' });
  const heir = await company.hire('owner');
  await ask(company.owner);
  await assert.rejects(ask(heir), { code: 'last_owner' });
  await askForCompany(heir);
  await ask(heir);
  await wait(7 * DAY_MS);
  assert.deepEqual([await hasAccount(company.owner), await hasAccount(heir)], [false, false]);
});

test('somebody who has become the last Owner since asking is erased only once there is another', async () => {
  const company = await foundCompany(server);
  const heir = await company.hire('owner');
  await ask(company.owner);
  await company.owner.patch(`members/${heir.id}`, { role: 'manager' });
  await wait(8 * DAY_MS);
  assert.deepEqual((await openRequests(company.owner))[0].waitsFor, ['Harbour Security']);
  await company.owner.patch(`members/${heir.id}`, { role: 'owner' });
  await wait(0);
  assert.equal(await hasAccount(company.owner), false);
});

test('only an Owner asks for or withdraws an organisation’s deletion, and it lapses when they hand over', async () => {
  const company = await foundCompany(server);
  const [heir, manager, stranger] = [
    await company.hire('owner'),
    await company.hire('manager'),
    await signUp(server),
  ];
  await assert.rejects(askForCompany(manager), { code: 'forbidden' });
  await assert.rejects(askForCompany({ ...stranger, orgId: company.id }), { code: 'not_found' });
  await assert.rejects(heir.post('/deletion-requests', { scope: 'organisation' }), { code: 'invalid' });

  const first = await askForCompany(company.owner);
  await assert.rejects(manager.delete(`/deletion-requests/${first.id}`), { code: 'forbidden' });
  await heir.delete(`/deletion-requests/${first.id}`);
  await askForCompany(company.owner);
  await heir.patch(`members/${company.owner.id}`, { role: 'worker' });
  await wait(7 * DAY_MS);
  assert.deepEqual(await openRequests(heir), []);
  assert.equal((await heir.get('')).id, company.id);
});

test('the typed confirmation forgives letter case, spaces and curly apostrophes, and no missing word', () => {
  const passes = (typed) => typedConfirmation("O'Brien Security").safeParse({ typed }).success;
  assert.deepEqual([' o’brien  SECURITY ', "O'Brien", ''].map(passes), [true, false, false]);
});
