import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moduleNames } from '@gig/core/orgs/schemas';
import { foundCompany, SITE } from '../support/company.ts';
import { everyCombination } from '../support/modules.ts';
import { listen } from '../support/stream.ts';
import { serverForFile } from '../support/suite.ts';

const server = await serverForFile({ now: '2026-06-08T18:00:00Z' });
const RANGE = 'from=2026-01-01&to=2026-12-31';
const listOfModule = {
  tasks: 'tasks',
  attendance: `attendance?${RANGE}`,
  time: `time-entries?${RANGE}`,
  leave: 'leave-requests',
  branches: 'branches',
};

test('all five modules start on, only an Owner switches them, and everybody hears of it', async () => {
  const company = await foundCompany(server);
  const manager = await company.hire('manager');
  assert.deepEqual(Object.values((await manager.get('')).modules), [true, true, true, true, true]);
  await assert.rejects(manager.patch('', { modules: { tasks: false } }), { code: 'forbidden' });
  const stream = await listen(server, manager);
  await company.owner.patch('', { modules: { tasks: false }, seatLimit: 500 });
  await stream.next('org.changed');
  stream.close();
  const { modules, seatLimit } = await manager.get('');
  assert.deepEqual([modules.tasks, modules.time, seatLimit], [false, true, 5]);
});

test('in all 32 combinations a module that is on works, and one that is off refuses, shows nowhere and keeps its data', async () => {
  const company = await foundCompany(server);
  const { owner } = company;
  const branch = await company.addBranch();
  const [manager, worker] = [
    await company.hire('manager', { branch }),
    await company.hire('worker', { branch }),
  ];
  const stored = { tasks: 0, attendance: 0, time: 0, leave: 0, branches: 1 };

  for (const [index, modules] of everyCombination.entries()) {
    server.setClock(new Date(Date.UTC(2026, 5, 8 + index, 18)).toISOString());
    const at = server.now();
    const day = at.slice(0, 10);
    await owner.patch('', { modules });
    const writes = {
      tasks: () => manager.send('POST', 'tasks', { title: 'Sweep', assigneeIds: [worker.id] }),
      attendance: () => worker.send('POST', 'attendance/check-in', { at, sentAt: at, ...SITE, accuracyM: 5 }),
      time: () => worker.send('POST', 'time-entries', { start: `${day}T09:00:00Z`, end: `${day}T10:00:00Z` }),
      leave: () => worker.send('POST', 'leave-requests', { type: 'annual', startDate: day, endDate: day }),
      branches: () =>
        owner.send('POST', 'branches', { name: `Site ${index}`, address: '', lat: index, lng: 0 }),
    };

    for (const name of moduleNames) {
      const about = `${name} in ${JSON.stringify(modules)}`;
      const answers = [await writes[name](), await owner.send('GET', listOfModule[name])];
      if (modules[name]) {
        stored[name] += 1;
        assert.deepEqual([answers[0].status, answers[1].body.items.length], [201, stored[name]], about);
      } else {
        assert.deepEqual(
          answers.map(({ body }) => body.code),
          ['module_off', 'module_off'],
          about,
        );
      }
    }

    const answers = [
      ...(await Promise.all([owner, manager, worker].map((person) => person.get('home')))),
      await manager.get(`reports?${RANGE}`),
    ];
    for (const name of ['tasks', 'attendance', 'time', 'leave']) {
      assert.deepEqual(
        answers.map((answer) => name in answer),
        Array(4).fill(modules[name]),
        name,
      );
    }
  }
});
