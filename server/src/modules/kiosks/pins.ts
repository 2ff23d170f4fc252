import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { forbidden, notFound } from '@gig/core/errors';
import {
  isEasyPin,
  PIN_LENGTH,
  type IssuedPin,
  type OwnPin,
  type PinHolder,
  type PinOrder,
} from '@gig/core/kiosks/schemas';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import { inNameOrder } from '@gig/core/names';
import { hasRole, mayEditPerson, maySee, overseesAll } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { amongOwnBranches, personInBranch, readMembers, visiblePerson } from '../people/index.ts';
import { runningKiosks } from './service.ts';

/** No slow hash would protect ten thousand values. What does is the throttle, and that a PIN opens only a kiosk. */
function hashPin(pin: string, salt = randomBytes(16).toString('base64url')): string {
  return `${salt}$${createHmac('sha256', salt).update(pin).digest('base64url')}`;
}

export function pinMatches(pin: string, pinHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashPin(pin, pinHash.split('$')[0])), Buffer.from(pinHash));
}

function randomPin(): string {
  const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
  return isEasyPin(pin) ? randomPin() : pin;
}

export async function storePins(
  db: Db,
  setter: { id: string; orgId: string },
  pins: readonly Pick<IssuedPin, 'memberId' | 'pin'>[],
  now: Instant,
): Promise<void> {
  if (pins.length === 0) return;
  const stamp = { setBy: setter.id, setAt: now };
  await db
    .insertInto('kioskPins')
    .values(
      pins.map(({ memberId, pin }) => ({ orgId: setter.orgId, memberId, pinHash: hashPin(pin), ...stamp })),
    )
    .onConflict((conflict) =>
      conflict.column('memberId').doUpdateSet((eb) => ({ pinHash: eb.ref('excluded.pinHash'), ...stamp })),
    )
    .execute();
}

export function listPinHashes(
  db: Db,
  memberIds: readonly string[],
): Promise<{ memberId: string; pinHash: string }[]> {
  if (memberIds.length === 0) return Promise.resolve([]);
  return db
    .selectFrom('kioskPins')
    .select(['memberId', 'pinHash'])
    .where('memberId', 'in', memberIds)
    .execute();
}

export async function readOwnPin({ db, caller }: Reading): Promise<OwnPin> {
  const kiosks = runningKiosks(db, caller.organisation.id).select('kiosks.id').limit(1);
  const theirs = overseesAll(caller) ? kiosks : kiosks.where(amongOwnBranches(caller, 'kiosks.branchId'));
  return {
    hasPin: (await listPinHashes(db, [caller.member.id])).length > 0,
    hasKiosk: !!(await theirs.executeTakeFirst()),
  };
}

export function chooseOwnPin({ db, caller: { member }, now }: Writing, pin: string): Promise<void> {
  return storePins(db, member, [{ memberId: member.id, pin }], now);
}

/** Owners are left out, so that giving everybody a PIN puts none of them on a kiosk. Each can choose their own. */
export async function listPinHolders(
  { db, caller }: Reading,
  { branchId }: { branchId?: string },
): Promise<{ items: PinHolder[] }> {
  const people = db
    .selectFrom('members')
    .leftJoin('kioskPins', 'kioskPins.memberId', 'members.id')
    .select(['members.id', 'displayName', 'setAt'])
    .where('members.orgId', '=', caller.organisation.id)
    .where('status', '=', 'active')
    .where('role', 'in', hasRole(caller, 'owner') ? ['worker', 'manager'] : ['worker'])
    .where(visiblePerson(caller, 'members.id'))
    .orderBy('members.id');
  const rows = await (branchId ? people.where(personInBranch('members.id', branchId)) : people).execute();
  const holders = rows.map(({ id, displayName, setAt }) => ({ id, displayName, hasPin: setAt !== null }));
  return { items: inNameOrder(holders, ({ displayName }) => displayName) };
}

/** Leaves out anybody who has left meanwhile. */
export async function issuePins(
  { db, caller, now }: Writing,
  { memberIds, replace }: PinOrder,
): Promise<{ items: IssuedPin[] }> {
  const people = await readMembers(db, caller.organisation.id, memberIds);
  if (people.filter((person) => maySee(caller, person)).length < new Set(memberIds).size) throw notFound();
  if (!people.every((person) => mayEditPerson(caller, person)))
    throw forbidden(kiosksServerMessages.notTheirPin);
  const keeping = new Set(
    replace ? [] : (await listPinHashes(db, memberIds)).map(({ memberId }) => memberId),
  );
  const items = inNameOrder(people, ({ displayName }) => displayName)
    .filter(({ id, status }) => status === 'active' && !keeping.has(id))
    .map(({ id, displayName }) => ({ memberId: id, displayName, pin: randomPin() }));
  await storePins(db, caller.member, items, now);
  return { items };
}
