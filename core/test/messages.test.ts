import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { allMessages } from '../src/allMessages.ts';
import { messageOfIssue, Refusal } from '../src/errors.ts';
import { day, pageQuery, text } from '../src/fields.ts';
import { requireNoOverlap } from '../src/leave/rules.ts';
import { taskForm } from '../src/tasks/form.ts';

const reasonFor = (schema, typed) => messageOfIssue(schema.safeParse(typed).error.issues[0]).reason;

test('every message is listed under its own module, and no two share a code', async () => {
  for (const file of globSync(path.join(import.meta.dirname, '../src/**/{messages,serverMessages}.ts'))) {
    const folder = path.basename(path.dirname(file));
    const module = folder === 'src' ? 'common' : folder;
    const [, messages] = Object.entries(await import(file)).find(([name]) => name.endsWith('Messages'));
    assert.ok(readFileSync(file, 'utf8').includes(`defineMessages('${module}'`), file);
    for (const [name, message] of Object.entries(messages))
      assert.equal(allMessages[module]?.[name], message, `${name} in ${file}`);
  }
});

test('a failed check gives its code and parameters, also through a form that checks one field by another rule', () => {
  assert.deepEqual(reasonFor(text(3), 'four'), { code: 'common.tooLong', params: { count: 3 } });
  assert.deepEqual(reasonFor(text(3), undefined), { code: 'common.required' });
  assert.deepEqual(reasonFor(day, ''), { code: 'common.chooseDate' });
  assert.deepEqual(reasonFor(day, '12/06'), { code: 'common.notADate' });
  assert.deepEqual(reasonFor(pageQuery, { limit: 0 }), {
    code: 'common.malformed',
    params: { check: 'too_small' },
  });
  const task = {
    title: 'Gate',
    description: '',
    branchId: null,
    assigneeIds: [],
    priority: 'normal',
    checklist: [],
    dueDay: '2026-06-12',
    dueTime: 'soon',
  };
  assert.deepEqual(
    reasonFor(
      taskForm(() => 'UTC'),
      { ...task, toOnShift: false, repeats: false, weekdays: [], times: [] },
    ),
    {
      code: 'common.chooseTime',
      params: { example: '09:00' },
    },
  );
});

test('a refusal gives dates as dates, and is the same after it was stored', () => {
  const leave = { startDate: '2026-06-12', endDate: '2026-06-15', status: 'approved' };
  const params = { status: 'approved', from: '2026-06-12', to: '2026-06-15' };
  const message = 'These dates overlap approved leave from 12 Jun 2026 to 15 Jun 2026.';
  assert.throws(
    () => requireNoOverlap(leave, [leave]),
    (refusal) => {
      const stored = Refusal.from(JSON.parse(JSON.stringify(refusal.toBody())));
      assert.deepEqual(stored.toBody(), refusal.toBody());
      assert.deepEqual(stored.fieldMessages(), [
        ['startDate', { message, reason: { code: 'leave.overlapsDays', params } }],
      ]);
      return true;
    },
  );
});
