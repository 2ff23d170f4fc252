import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { grantLeave, north, work } from '../support/attendance.ts';
import { SITE } from '../support/company.ts';
import { guardedSite, june } from '../support/cover.ts';
import { addPhoto, download } from '../support/photos.ts';
import { moveThrough, roundsOf } from '../support/rounds.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile();

const WEEK = 'from=2026-06-08&to=2026-06-14';
const address = ({ id }, ending = '', query = WEEK) => `branches/${id}/statement${ending}?${query}`;

async function readPage(person, branch, query) {
  const { status, bytes } = await download(server, person, address(branch, '.html', query));
  assert.equal(status, 200, bytes.toString());
  const html = bytes.toString();
  const cellsOf = (row) => [...row.matchAll(/<td[^>]*>(.*?)<\/td>/g)].map(([, text]) => text).join(' | ');
  const sections = html.split('<h2>').slice(1);
  const tables = sections.map((part) => [
    part.split('</h2>')[0],
    part.split('\n').map(cellsOf).filter(Boolean),
  ]);
  return { html, tables: Object.fromEntries(tables) };
}

async function readSpreadsheet(person, branch, query) {
  const files = unzipSync((await download(server, person, address(branch, '.xlsx', query))).bytes);
  const sheets = [...strFromU8(files['xl/workbook.xml']).matchAll(/<sheet [^>]*name="([^"]+)"/g)];
  const xml = Object.entries(files).filter(([name]) => name.endsWith('.xml'));
  return {
    files,
    sheets: sheets.map(([, name]) => name),
    text: xml.map(([, bytes]) => strFromU8(bytes)).join(),
  };
}

/** Three nights: one begun late, one lost to sickness and partly covered, and one that a manager put right. */
async function threeNights() {
  const site = await guardedSite(server, ['Ada', 'Ben'], { branch: { address: '1 Quay Road' } });
  const { owner, manager, plan, guards } = site;
  const [ada, ben] = guards;
  await owner.patch(`members/${ada.id}`, { phone: '+44 7700 900123', payrollNumber: 'PAY417' });
  for (const date of [9, 10, 11]) await plan(ada, june('19:00', date), june('07:00', date + 1));
  await plan(ben, june('19:00', 20), june('07:00', 21));
  await grantLeave(ada, owner, '2026-06-10', '2026-06-10', { type: 'sick' });
  await work(server, ada, june('19:05'), june('07:00', 10));
  await work(server, ben, june('21:00', 10), june('07:00', 11));
  const forgotten = await work(server, ada, june('18:50', 11));
  server.setClock(june('12:00', 12));
  await manager.patch(`attendance/${forgotten.id}`, { outAt: june('07:00', 12), reason: 'Flat battery' });
  return site;
}

test('three nights are 33 h 55 min of 36 h, with their gaps and what stands behind each visit', async () => {
  const { manager, branch } = await threeNights();
  assert.deepEqual((await manager.get(address(branch))).attendance, {
    plannedMinutes: 36 * 60,
    coveredMinutes: 34 * 60 - 5,
    gaps: 2,
    visits: 3,
    onSiteMinutes: 34 * 60 + 5,
  });
  const { tables } = await readPage(manager, branch);
  assert.deepEqual(tables, {
    'Cover by day': [
      'Tue 9 Jun 2026 | 12 h | 11 h 55 min | 5 min',
      'Wed 10 Jun 2026 | 12 h | 10 h | 2 h',
      'Thu 11 Jun 2026 | 12 h | 12 h | 0 h',
    ],
    Gaps: ['Wed 10 Jun 2026 | 19:00 | 21:00 | 2 h', '1 more of up to 10 min |  |  | 5 min'],
    Visits: [
      'Tue 9 Jun 2026 | 19:05 | Wed 10 Jun, 07:00 | Ada | GPS-verified | 11 h 55 min',
      'Wed 10 Jun 2026 | 21:00 | Thu 11 Jun, 07:00 | Ben | GPS-verified | 10 h',
      'Thu 11 Jun 2026 | 18:50 | Fri 12 Jun, 07:00 | Ada | Corrected by a manager | 12 h 10 min',
    ],
  });
});

test('neither file holds leave, pay, contact details, coordinates or a manager’s reason', async () => {
  const { owner, branch, guards } = await threeNights();
  const [{ html }, { text, sheets }] = [await readPage(owner, branch), await readSpreadsheet(owner, branch)];
  assert.deepEqual(sheets, ['Summary', 'Cover by day', 'Gaps', 'Visits']);
  for (const file of [html, text]) {
    assert.match(file, /1 Quay Road/);
    for (const secret of ['leave', 'sick', '7700', 'pay417', guards[0].email, `${SITE.lat}`, 'battery'])
      assert.ok(!file.toLowerCase().includes(secret), secret);
  }
});

test('a visit from outside is not verified, one with no check-out covers nothing, and a voided one is left out', async () => {
  const { manager, branch, guards, plan } = await guardedSite(server, ['Ada']);
  await plan(guards[0], june('08:00'), june('16:00'));
  await work(server, guards[0], june('08:00'));
  await work(server, guards[0], june('08:00', 11), june('09:00', 11), north(900));
  const mistake = await work(server, guards[0], june('10:00', 11), june('11:00', 11));
  await manager.patch(`attendance/${mistake.id}`, { voided: true, reason: 'A mistake' });
  const { tables } = await readPage(manager, branch);
  assert.deepEqual(tables.Gaps, ['Tue 9 Jun 2026 | 08:00 | 16:00 | 8 h']);
  assert.deepEqual(tables.Visits, [
    'Tue 9 Jun 2026 | 08:00 | No check-out | Ada | Not verified | ',
    'Thu 11 Jun 2026 | 08:00 | 09:00 | Ada | Not verified | 1 h',
  ]);
});

test('a post that an Owner filled is no gap on a manager’s statement, which does not name them', async () => {
  const { owner, manager, branch, plan } = await guardedSite(server, []);
  await plan(null, june('08:00'), june('16:00'));
  await work(server, owner, june('08:00'), june('16:00'));
  const { coveredMinutes, visits } = (await manager.get(address(branch))).attendance;
  assert.deepEqual([coveredMinutes, visits], [480, 0]);
  assert.equal((await owner.get(address(branch))).attendance.visits, 1);
});

test('a pattern’s shifts are planned on the branch’s clocks, and agree with the report', async () => {
  const { owner, branch, guards } = await guardedSite(server, ['Ada'], {
    branch: { timeZone: 'America/Chicago' },
  });
  const cycle = [{ start: '08:00', end: '16:00', breakMin: 30 }];
  await owner.post('shift-patterns', {
    memberId: guards[0].id,
    branchId: branch.id,
    fromDate: '2026-06-09',
    cycle,
  });
  await work(server, guards[0], june('13:00'), june('21:00'));
  server.setClock(june('23:00', 10));
  const { attendance } = await owner.get(address(branch));
  const [reported] = (await owner.get(`reports?${WEEK}&branchId=${branch.id}`)).attendance.byBranch;
  assert.deepEqual(
    [attendance.plannedMinutes, attendance.onSiteMinutes, attendance.coveredMinutes],
    [reported.plannedMinutes, reported.workedMinutes, 450],
  );
  assert.deepEqual((await readPage(owner, branch)).tables.Gaps, [
    'Wed 10 Jun 2026 | 08:00 | 16:00 | 7 h 30 min',
  ]);
});

async function patrolledSite() {
  const site = await guardedSite(server, ['<b>Ada</b>']);
  const { manager, branch, guards } = site;
  const [ada] = guards;
  const patrol = { title: '=Patrol', branchId: branch.id, assigneeIds: [ada.id], windowMin: 30 };
  await manager.post('task-series', {
    ...patrol,
    weekdays: [1],
    times: ['10:00', '12:00', '14:00', '22:00'],
  });
  const [first, second, third] = await roundsOf(ada);
  server.setClock(june('09:45', 8));
  await work(server, ada, june('09:45', 8));
  await moveThrough(ada, first, 'in_progress', 'done');
  await moveThrough(ada, second, 'in_progress', 'done');
  server.setClock(june('15:00', 8));
  await moveThrough(manager, third, 'cancelled');
  const problem = await ada.post('tasks/problems', { text: 'Broken <gate>', priority: 'high' });
  return { ...site, problem, photos: [await addPhoto(ada, first), await addPhoto(ada, problem)] };
}

test('rounds, problems and the chosen photos are in both files, and users’ text stays text', async () => {
  const { manager, branch, photos } = await patrolledSite();
  const summary = await manager.get(address(branch));
  assert.deepEqual(summary.tasks, { roundsDone: 2, roundsMissed: 1, roundsOverdue: 0, problems: 1 });
  assert.deepEqual(
    summary.photos.map(({ title }) => title),
    ['Broken <gate>', '=Patrol'],
  );

  const query = `${WEEK}&photoIds=${photos[1].id}`;
  const { html, tables } = await readPage(manager, branch, query);
  assert.deepEqual(tables.Rounds, ['&#x3D;Patrol | 2 | 1 | 1']);
  assert.deepEqual(tables['Rounds not done as planned'], [
    'Mon 8 Jun 2026 | 12:00 | &#x3D;Patrol | Done early | 09:45 | ',
    'Mon 8 Jun 2026 | 14:00 | &#x3D;Patrol | Missed |  | ',
  ]);
  assert.deepEqual(tables['Problems reported'], [
    'Mon 8 Jun 2026 | 15:00 | Broken &lt;gate&gt; | High | Open | ',
  ]);
  assert.equal(html.match(/<img /g).length, 1);
  assert.doesNotMatch(html, /<b>|<gate>/);

  const { files, sheets, text } = await readSpreadsheet(manager, branch, query);
  assert.deepEqual(sheets, ['Summary', 'Visits', 'Rounds', 'Each round', 'Problems reported', 'Photos']);
  assert.equal(Object.keys(files).filter((name) => /\.jpe?g$/.test(name)).length, 1);
  assert.doesNotMatch(text, /<f>/);
});

test('a photo of another branch or period is refused, and a module that is off has no section', async () => {
  const { owner, branch, photos, addBranch } = await patrolledSite();
  const chosen = `photoIds=${photos[0].id}`;
  const other = await addBranch({ name: 'Hilltop', ...north(9000) });
  for (const refused of [
    address(other, '.html', `${WEEK}&${chosen}`),
    address(branch, '.xlsx', `from=2026-06-09&to=2026-06-14&${chosen}`),
  ])
    await assert.rejects(owner.get(refused), { code: 'invalid' });

  await owner.patch('', { modules: { tasks: false } });
  assert.deepEqual(Object.keys(await owner.get(address(branch))), ['attendance']);
  assert.deepEqual(Object.keys((await readPage(owner, branch)).tables), ['Visits']);
  await assert.rejects(owner.get(address(branch, '.html', `${WEEK}&${chosen}`)), { code: 'module_off' });

  await owner.patch('', { modules: { tasks: true, attendance: false } });
  assert.doesNotMatch((await readPage(owner, branch)).html, /Visits|on site/);
});
