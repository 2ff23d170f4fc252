import { kioskRoutes, tabletRoutes } from '@gig/core/kiosks/routes';
import type { Api } from '../../platform/http/api.ts';
import { findLost } from '../../platform/http/idempotency.ts';
import { authorOfKeys, KioskApi } from '../../platform/http/kiosks.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { identifyKiosk, requireRunning } from './caller.ts';
import { changePin, checkPin, leaveKioskMode } from './pinEntry.ts';
import { chooseOwnPin, issuePins, listPinHolders, readOwnPin } from './pins.ts';
import { punchFor } from './punches.ts';
import { noteHeard, readRoster } from './roster.ts';
import { addKiosk, listKiosks, revokeKiosk } from './service.ts';

export const longReads = { pinHolders: asJson(listPinHolders) };

function serveTablets(api: Api): void {
  const { services } = api;
  const { store, modules } = services;
  const tablets = new KioskApi(api, identifyKiosk);
  tablets.ask(tabletRoutes.roster, async ({ kiosk, now }) => {
    requireRunning(kiosk);
    await noteHeard(store, kiosk, now);
    return readRoster(store.db, kiosk, now);
  });
  tablets.ask(tabletRoutes.checkPin, ({ kiosk }, { body }) => checkPin(services, kiosk, body));
  tablets.ask(tabletRoutes.changePin, ({ kiosk }, { body }) => changePin(services, kiosk, body));
  tablets.ask(tabletRoutes.leave, ({ kiosk }, { body }) => leaveKioskMode(services, kiosk, body.pin));
  tablets.ask(tabletRoutes.lostWrites, async ({ kiosk }, { body }) => ({
    lost: await findLost(store.db, authorOfKeys(kiosk), body.names),
  }));
  tablets.write(tabletRoutes.punch, (writing, { body }) => punchFor(writing, body, modules));
  tablets.write(tabletRoutes.break, (writing, { body }) => punchFor(writing, body, modules));
}

export function serveKiosks(api: Api): void {
  api.read(kioskRoutes.list, listKiosks);
  api.write(kioskRoutes.add, (writing, { body }) => addKiosk(writing, body));
  api.write(kioskRoutes.revoke, (writing, { params, body }) => revokeKiosk(writing, params.id, body.isLost));
  api.read(kioskRoutes.ownPin, readOwnPin);
  api.write(kioskRoutes.choosePin, (writing, { body }) => chooseOwnPin(writing, body.pin));
  api.read(kioskRoutes.pinHolders, (reading, { query }) =>
    api.longReads.byCost(longReads.pinHolders, reading, query),
  );
  api.write(kioskRoutes.issuePins, (writing, { body }) => issuePins(writing, body));
  serveTablets(api);
}
