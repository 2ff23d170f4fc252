import * as z from 'zod';
import { id, itemsOf } from '../fields.ts';
import { lostWrites } from '../restores/lostWrites.ts';
import { route } from '../route.ts';
import {
  checkedPin,
  issuedPin,
  kiosk,
  kioskBreak,
  kioskPunch,
  kioskReceipt,
  kioskRevocation,
  kioskRoster,
  kioskWriteNames,
  managersPin,
  newKiosk,
  ownPin,
  pinChange,
  pinChoice,
  pinEntry,
  pinHolder,
  pinOrder,
  startedKiosk,
} from './schemas.ts';

const events = ['org.changed'] as const;

/** What members ask. Listing and revoking work with attendance off too, as a tablet can be lost at any time. */
export const kioskRoutes = {
  list: route({
    id: 'listKiosks',
    method: 'GET',
    path: '/orgs/:org/kiosks',
    summary: 'List the kiosks of the branches that the caller oversees',
    role: 'manager',
    events,
    response: itemsOf(kiosk),
  }),
  add: route({
    id: 'addKiosk',
    method: 'POST',
    path: '/orgs/:org/kiosks',
    summary: 'Make a kiosk for a branch. Its token is given once',
    role: 'manager',
    module: 'attendance',
    secret: true,
    events,
    body: newKiosk,
    response: startedKiosk,
    status: 201,
  }),
  revoke: route({
    id: 'revokeKiosk',
    method: 'POST',
    path: '/orgs/:org/kiosks/:id/revoke',
    summary: 'End a kiosk. It can still deliver the punches that it made before, unless it is lost',
    role: 'manager',
    events,
    body: kioskRevocation,
  }),
  ownPin: route({
    id: 'readOwnPin',
    method: 'GET',
    path: '/orgs/:org/kiosk-pin',
    summary: 'Say whether the caller has a PIN, and a kiosk to use it at',
    events,
    response: ownPin,
  }),
  choosePin: route({
    id: 'chooseOwnPin',
    method: 'PUT',
    path: '/orgs/:org/kiosk-pin',
    summary: 'Set the caller’s PIN',
    body: pinChoice,
  }),
  pinHolders: route({
    id: 'listPinHolders',
    method: 'GET',
    path: '/orgs/:org/kiosk-pins',
    summary: 'List the people whom the caller may give a PIN, and say who has one',
    role: 'manager',
    events,
    query: z.object({ branchId: id.optional() }),
    response: itemsOf(pinHolder),
  }),
  issuePins: route({
    id: 'issuePins',
    method: 'POST',
    path: '/orgs/:org/kiosk-pins',
    summary: 'Give people random PINs, which are shown once',
    role: 'manager',
    secret: true,
    body: pinOrder,
    response: itemsOf(issuedPin),
  }),
};

const queued = { module: 'attendance', queued: true, response: kioskReceipt } as const;

/** All that a kiosk's token opens. */
export const tabletRoutes = {
  roster: route({
    id: 'readKioskRoster',
    method: 'GET',
    path: '/kiosk',
    summary: 'List the people of the kiosk’s branch, and say who is checked in',
    module: 'attendance',
    response: kioskRoster,
  }),
  checkPin: route({
    id: 'checkKioskPin',
    method: 'POST',
    path: '/kiosk/passes',
    summary: 'Check somebody’s PIN, for a punch in the next few minutes',
    module: 'attendance',
    body: pinEntry,
    response: checkedPin,
  }),
  changePin: route({
    id: 'changeKioskPin',
    method: 'PUT',
    path: '/kiosk/pin',
    summary: 'Change the PIN of somebody who gives their present one',
    module: 'attendance',
    body: pinChange,
  }),
  punch: route({
    ...queued,
    id: 'punchAtKiosk',
    method: 'POST',
    path: '/kiosk/punches',
    summary: 'Check somebody in or out. A check-out ends the record that was running, wherever that began',
    body: kioskPunch,
  }),
  break: route({
    ...queued,
    id: 'pressBreakAtKiosk',
    method: 'POST',
    path: '/kiosk/breaks',
    summary: 'Start or end somebody’s break. It takes no position',
    body: kioskBreak,
  }),
  lostWrites: route({
    id: 'findLostKioskWrites',
    method: 'POST',
    path: '/kiosk/lost-writes',
    summary: 'Say which keyed punches of the branch’s kiosks the server does not hold, as after a restore',
    body: kioskWriteNames,
    response: lostWrites.pick({ lost: true }),
  }),
  leave: route({
    id: 'leaveKioskMode',
    method: 'POST',
    path: '/kiosk/leave',
    summary: 'Revoke this kiosk, with the PIN of somebody who oversees its branch',
    body: managersPin,
  }),
};
