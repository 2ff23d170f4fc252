import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@gig/core/errors';
import { route } from '@gig/core/route';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Api } from './api.ts';

/** A silent database must not make a monitor wait too. */
const ANSWER_WITHIN_MS = 3_000;

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once the server can serve',
  response: z.object({ ok: z.literal(true) }),
});

async function inTime(check: Promise<unknown>): Promise<void> {
  const checked = new AbortController();
  const late = sleep(ANSWER_WITHIN_MS, undefined, { signal: checked.signal }).then(() => {
    throw new Refusal('server_error', 'The database does not answer.');
  });
  await Promise.race([check, late]).finally(() => checked.abort());
}

export function serveHealth(api: Api): void {
  api.public(health, async () => {
    await inTime(sql`select 1`.execute(api.services.store.db));
    return { ok: true as const };
  });
}
