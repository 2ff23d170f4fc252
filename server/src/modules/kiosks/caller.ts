import { DAY_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import { msBetween, type Instant } from '@gig/core/zone';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Caller } from '../../platform/http/context.ts';
import { signInNeeded } from '../../platform/http/tokens.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import type { KioskRow } from './tables.ts';

/** How long a revoked kiosk has to deliver what it holds. */
const DELIVERS_FOR_MS = 14 * DAY_MS;

export type KioskCaller = KioskRow & Omit<Caller, 'member'>;

const selectKiosk = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('kiosks').selectAll().where('tokenHash', '=', tokenHash),
);

/** Finds a revoked one too. It is read afresh for each request, so that revoking works at the next one. */
export async function identifyKiosk(db: Db, tokenHash: string): Promise<KioskCaller> {
  const [kiosk] = await selectKiosk(db, { tokenHash });
  if (!kiosk) throw signInNeeded();
  const row = await readOrganisationRow(db, kiosk.orgId);
  const modulesOffSince = JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'];
  return { ...kiosk, organisation: toOrganisation(row), modulesOffSince };
}

function revoked(): Refusal {
  return new Refusal('access_removed', kiosksServerMessages.revoked);
}

export function requireRunning({ revokedAt }: KioskRow): void {
  if (revokedAt) throw revoked();
}

/** For a punch that was made at `at`. */
export function requireRunningThen({ revokedAt, isLost }: KioskRow, at: Instant, now: Instant): void {
  if (revokedAt && (isLost || at > revokedAt || msBetween(revokedAt, now) > DELIVERS_FOR_MS)) throw revoked();
}
