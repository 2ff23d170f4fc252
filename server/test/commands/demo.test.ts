import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import { plusDays } from '@gig/core/days';
import { OWNER, SITES } from '../../src/demo/company.ts';
import { emailOf } from '../../src/demo/people.ts';
import { seedDemo } from '../../src/demo/seed.ts';
import { readSettings } from '../../src/platform/settings.ts';
import { clientFor, PASSWORD } from '../support/company.ts';
import { createScratchData, startStandIn } from '../support/standIn.ts';

async function signIn(server, email, password) {
  const { token } = await clientFor(server).post('/auth/login', { email, password });
  const [{ member }] = (await clientFor(server, { token }).get('/me')).memberships;
  return { ...clientFor(server, { token, orgId: member.orgId }), role: member.role };
}

test('the demo prints a sign-in for each role, and each one works', async (t) => {
  const demo = spawn(process.execPath, [path.resolve(import.meta.dirname, '../../src/cli.ts'), 'demo'], {
    env: { PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  t.after(() => demo.kill() && exited);
  let printed = '';
  for await (const text of demo.stdout.iterator({ destroyOnReturn: false })) {
    printed += text;
    if (/Password \S+\n/.test(printed)) break;
  }

  const after = (label) => new RegExp(`${label} +(\\S+)`).exec(printed)[1];
  for (const role of ['Owner', 'Manager', 'Worker']) {
    const person = await signIn({ url: after('ready at') }, after(role), after('Password'));
    assert.equal(person.role, role.toLowerCase());
  }
});

for (const [moment, now] of [
  ['the first Monday morning of a year', '2027-01-04T06:05:00.000Z'],
  ['the Sunday night after the clocks go forward', '2026-03-29T22:50:00.000Z'],
]) {
  test(`on ${moment}, the sample company has something in every module`, async (t) => {
    const scratch = await createScratchData();
    await seedDemo({ ...readSettings({}), ...scratch }, PASSWORD, now);
    const server = await startStandIn({ scratch, now });
    t.after(() => server.close());

    const today = now.slice(0, 10);
    const range = `from=${plusDays(today, -90)}&to=${today}`;
    for (const name of [OWNER, SITES[0].manager]) {
      const overseer = await signIn(server, emailOf(name), PASSWORD);
      const { tasks, attendance, time, leave } = await overseer.get(`reports?${range}`);
      assert.ok(tasks.done && attendance.attended && time.approvedMinutes && leave.totalDays, name);
    }
    const manager = await signIn(server, emailOf(SITES[0].manager), PASSWORD);
    const { items } = await manager.get(`shifts?from=${plusDays(today, -1)}&to=${plusDays(today, 7)}`);
    const states = new Set(items.map(({ state }) => state));
    assert.ok(
      states.has('on_site') && states.has('open') && (states.has('missing') || states.has('no_show')),
    );
    const worker = await signIn(server, emailOf(SITES[0].workers[0]), PASSWORD);
    assert.equal((await worker.get('home')).attendance.recent.length, 3);
  });
}
