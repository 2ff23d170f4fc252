import { kioskRoutes } from '@gig/core/kiosks/routes';
import {
  MAX_PINS_AT_ONCE,
  type IssuedPin,
  type Kiosk,
  type NewKiosk,
  type OwnPin,
  type PinHolder,
  type PinOrder,
} from '@gig/core/kiosks/schemas';
import { perform, useApi, type Loadable } from '../api';
import { refreshAll } from '../api/cache';
import { callOnce } from '../api/http';
import { beginTablet } from './tablet';

export function useKiosks(enabled = true): Loadable<{ items: Kiosk[] }> {
  return useApi(kioskRoutes.list, {}, { enabled });
}

export function useOwnPin(enabled = true): Loadable<OwnPin> {
  return useApi(kioskRoutes.ownPin, {}, { enabled });
}

export function usePinHolders(branchId: string | undefined): Loadable<{ items: PinHolder[] }> {
  return useApi(kioskRoutes.pinHolders, { query: { branchId } }, { keepPrevious: true });
}

export function chooseOwnPin(pin: string): Promise<void> {
  return callOnce(kioskRoutes.choosePin, { body: { pin } }).finally(refreshAll);
}

/** Turns this device into the kiosk, which signs the manager out of it. */
export async function startKiosk(body: NewKiosk): Promise<void> {
  await beginTablet((await callOnce(kioskRoutes.add, { body })).token);
}

export function revokeKiosk(id: string, isLost: boolean): Promise<void> {
  return perform(kioskRoutes.revoke, { params: { id }, body: { isLost } });
}

/** `onIssued` gets all that were issued, also if a later part of a long list fails: they cannot be read again. */
export async function issuePins(
  { memberIds, replace }: PinOrder,
  onIssued: (pins: IssuedPin[]) => void,
): Promise<void> {
  const issued: IssuedPin[] = [];
  try {
    for (let start = 0; start < memberIds.length; start += MAX_PINS_AT_ONCE) {
      const body = { memberIds: memberIds.slice(start, start + MAX_PINS_AT_ONCE), replace };
      issued.push(...(await callOnce(kioskRoutes.issuePins, { body })).items);
    }
  } finally {
    if (issued.length > 0) onIssued(issued);
    refreshAll();
  }
}
