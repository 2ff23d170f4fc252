import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@gig/core/errors';
import { route } from '@gig/core/route';
import { commonServerMessages } from '@gig/core/serverMessages';
import * as z from 'zod';
import { watchForDamage } from '../db/soundness.ts';
import type { Api } from './api.ts';

/** A silent database must not make a monitor wait too. */
const ANSWER_WITHIN_MS = 3_000;

const health = route({
  id: 'checkHealth',
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once the server can serve',
  response: z.object({ ok: z.literal(true) }),
});

async function inTime(check: Promise<unknown>): Promise<void> {
  const checked = new AbortController();
  const late = sleep(ANSWER_WITHIN_MS, undefined, { signal: checked.signal }).then(() => {
    throw new Refusal('server_error', commonServerMessages.databaseSilent);
  });
  await Promise.race([check, late]).finally(() => checked.abort());
}

export function serveHealth(api: Api): void {
  const watch = watchForDamage(api.services);
  api.app.addHook('onClose', watch.close);
  let logged: string | undefined;

  async function requireSound(): Promise<void> {
    const damage = await watch.findDamage();
    if (damage && damage !== logged) api.app.log.error(`${damage}. Restore a backup.`);
    logged = damage;
    if (damage) throw new Refusal('server_error', commonServerMessages.databaseDamaged);
  }

  api.public(health, async () => {
    await inTime(requireSound());
    return { ok: true as const };
  });
}
