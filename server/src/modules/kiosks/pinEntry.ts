import { MINUTE_MS } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import type { CheckedPin, PinChange, PinEntry } from '@gig/core/kiosks/schemas';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import type { Message } from '@gig/core/wording';
import { RateLimited } from '../../platform/http/errors.ts';
import type { Services } from '../../platform/services.ts';
import { limitGuesses } from '../accounts/index.ts';
import { listOverseers } from '../people/index.ts';
import { identifyKiosk, requireRunning, type KioskCaller } from './caller.ts';
import { makePass } from './passes.ts';
import { listPinHashes, pinMatches, storePins } from './pins.ts';
import { readStandings, requireListed } from './roster.ts';
import { endKiosk } from './service.ts';

// All that takes a PIN which was typed at a kiosk.

/** Wrong ones are counted against `guarded`. Past the limit, a right one is refused too. */
function guessPin(services: Services, guarded: string, isRight: boolean, whenWrong: Message): Promise<void> {
  return limitGuesses(services, { pins: guarded, pinsInADay: guarded }, async () => {
    if (!isRight) throw invalidField('pin', whenWrong);
  }).catch((error: unknown) => {
    if (!(error instanceof RateLimited)) throw error;
    const minutes = Math.ceil(error.waitMs / MINUTE_MS);
    throw new RateLimited(kiosksServerMessages.tooManyPins({ count: minutes }), error.waitMs);
  });
}

/** Gives the hash that it matched. */
async function requirePin(
  services: Services,
  kiosk: KioskCaller,
  { memberId, pin }: PinEntry,
): Promise<string> {
  const { db } = services.store;
  requireRunning(kiosk);
  await requireListed(db, kiosk, memberId, services.now());
  const [stored] = await listPinHashes(db, [memberId]);
  if (!stored) throw invalidField('pin', kiosksServerMessages.noPin);
  // Counted by the hash, so all kiosks share one count, and a new PIN ends the wait.
  await guessPin(services, stored.pinHash, pinMatches(pin, stored.pinHash), kiosksServerMessages.wrongPin);
  return stored.pinHash;
}

export async function checkPin(services: Services, kiosk: KioskCaller, entry: PinEntry): Promise<CheckedPin> {
  await requirePin(services, kiosk, entry);
  const [{ memberId }, now] = [entry, services.now()];
  const standingOf = await readStandings(services.store.db, kiosk.orgId, now, memberId);
  return { ...standingOf(memberId), pass: makePass(kiosk, memberId, 'checked', now) };
}

export async function changePin(services: Services, kiosk: KioskCaller, change: PinChange): Promise<void> {
  const [{ orgId }, { memberId, newPin }] = [kiosk, change];
  const matched = await requirePin(services, kiosk, change);
  await services.store.write({ orgId, memberId }, async ({ db }) => {
    // A manager may have replaced it while it was being checked.
    const [stored] = await listPinHashes(db, [memberId]);
    if (stored?.pinHash !== matched) throw invalidField('pin', kiosksServerMessages.wrongPin);
    await storePins(db, { id: memberId, orgId }, [{ memberId, pin: newPin }], services.now());
  });
}

/** No name is asked for, so the kiosk learns of nobody outside its branch, and guesses lock no manager out. */
export async function leaveKioskMode(services: Services, kiosk: KioskCaller, pin: string): Promise<void> {
  const { store, now } = services;
  requireRunning(kiosk);
  const managers = await listOverseers(store.db, kiosk.organisation, [kiosk.branchId]);
  const hashes = await listPinHashes(
    store.db,
    managers.map(({ id }) => id),
  );
  const isRight = hashes.some(({ pinHash }) => pinMatches(pin, pinHash));
  await guessPin(services, kiosk.id, isRight, kiosksServerMessages.notAManagersPin);
  await store.write({ orgId: kiosk.orgId }, async (transaction) =>
    endKiosk(transaction, await identifyKiosk(transaction.db, kiosk.tokenHash), now()),
  );
}
