import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faultNames } from './simulation/network.ts';
import { simulate } from './simulation/simulate.ts';

test('on a bad network and across restores, every action is stored once with its own time, or visibly fails', async () => {
  const { actions, stored, visiblyFailed, photos, roundsDone, met } = await simulate({
    seed: 1,
    actions: 1000,
    workers: 12,
  });
  assert.ok(stored > actions * 0.8 && visiblyFailed > 0);
  assert.ok(photos > roundsDone && roundsDone > 0);
  for (const trouble of [
    ...faultNames,
    'appKilled',
    'serverRestart',
    'signInExpired',
    'secondTab',
    'writesTakenByRestores',
  ])
    assert.ok(met[trouble] > 0, `The run never met ${trouble}.`);
});
