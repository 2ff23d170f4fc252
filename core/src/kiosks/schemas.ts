import * as z from 'zod';
import { breakPress, punch } from '../attendance/schemas.ts';
import { id, instant, requiredText } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { writeNames } from '../restores/lostWrites.ts';
import { inPlainDigits } from '../typedText.ts';
import { saying } from '../wording.ts';
import { kiosksMessages } from './messages.ts';

export const PIN_LENGTH = 4;
/** In one request, which keeps its write short. The app sends as many as it needs. */
export const MAX_PINS_AT_ONCE = 50;
export const MAX_KIOSKS_OF_A_BRANCH = 10;

/** One digit repeated, or a run up or down. These are tried first. */
export function isEasyPin(digits: string): boolean {
  return /^(\d)\1+$/.test(digits) || '01234567890 09876543210'.includes(digits);
}

const pin = z
  .string()
  .overwrite(inPlainDigits)
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), {
    abort: true,
    ...saying(kiosksMessages.pinLength({ count: PIN_LENGTH })),
  });

export const newPin = pin.refine((digits) => !isEasyPin(digits), saying(kiosksMessages.pinTooEasy));

export const kiosk = z.object({
  id,
  branchId: id,
  branchName: z.string(),
  name: z.string(),
  createdAt: instant,
  heardAt: instant.describe('When it last reached the server, to a quarter of an hour'),
});
export type Kiosk = z.output<typeof kiosk>;

export const newKiosk = z.object({
  branchId: z.guid(saying(kiosksMessages.chooseBranch)).toLowerCase(),
  name: requiredText(60, kiosksMessages.enterName),
});
export type NewKiosk = z.output<typeof newKiosk>;

export const startedKiosk = kiosk.extend({
  token: z.string().describe('The bearer token for the routes under `/kiosk`. No other route takes it'),
});
export type StartedKiosk = z.output<typeof startedKiosk>;

export const kioskRevocation = z.object({
  isLost: z
    .boolean()
    .default(false)
    .describe('Refuse even the punches that it made before, and has not sent'),
});

export const ownPin = z.object({
  hasPin: z.boolean(),
  hasKiosk: z.boolean().describe('Whether any branch that the caller belongs to or oversees has one'),
});
export type OwnPin = z.output<typeof ownPin>;

export const pinChoice = z.object({ pin: newPin });

export const pinHolder = z.object({ id, displayName: z.string(), hasPin: z.boolean() });
export type PinHolder = z.output<typeof pinHolder>;

export const pinOrder = z.object({
  memberIds: z
    .array(id)
    .max(MAX_PINS_AT_ONCE, saying(commonMessages.tooManyChosen({ count: MAX_PINS_AT_ONCE }))),
  replace: z.boolean().default(false).describe('Without it, those who have a PIN keep it and are left out'),
});
export type PinOrder = z.output<typeof pinOrder>;

export const issuedPin = z.object({ memberId: id, displayName: z.string(), pin: z.string() });
export type IssuedPin = z.output<typeof issuedPin>;

export const kioskStanding = z.object({
  inAt: z.iso.datetime().nullable().describe('Null unless they are checked in'),
  isOnBreak: z.boolean(),
  dueUntil: z.iso.datetime().nullable().describe('The end of the shift that they checked in for, if any'),
});
export type KioskStanding = z.output<typeof kioskStanding>;

export const kioskPerson = kioskStanding.extend({
  id,
  displayName: z.string(),
  note: z.string().optional().describe('Tells two people of one name apart'),
  pass: z
    .string()
    .describe('Shows that the kiosk listed them, so that a punch which syncs after a move is taken'),
});
export type KioskPerson = z.output<typeof kioskPerson>;

export const kioskRoster = z.object({
  name: z.string(),
  branchId: id,
  branchName: z.string(),
  timeZone: z.string(),
  now: instant,
  people: z.array(kioskPerson),
});
export type KioskRoster = z.output<typeof kioskRoster>;

export const pinEntry = z.object({ memberId: id, pin });
export type PinEntry = z.output<typeof pinEntry>;

export const pinChange = pinEntry.extend({ newPin });
export type PinChange = z.output<typeof pinChange>;

export const managersPin = z.object({ pin: pin.describe('That of anybody who oversees the branch') });

export const checkedPin = kioskStanding.extend({
  pass: z.string().describe('Shows that the PIN was right just now. It is not made from the PIN'),
});
export type CheckedPin = z.output<typeof checkedPin>;

const forPerson = {
  memberId: id,
  pass: z
    .string()
    .max(200)
    .optional()
    .describe('From the check of their PIN, or else from the roster. Only the first avoids `unchecked`'),
};

export const kioskPunch = punch.extend({
  ...forPerson,
  id: id.optional().describe('For the record, if this makes one'),
  action: z.enum(['in', 'out']),
});
export type KioskPunch = z.output<typeof kioskPunch>;

export const kioskBreak = punch
  .pick({ at: true, sentAt: true, earlierSkewMs: true, resent: true })
  .extend({ ...forPerson, action: breakPress.shape.action });
export type KioskBreak = z.output<typeof kioskBreak>;

export const kioskReceipt = z
  .object({ countedAt: z.iso.datetime(), clockSkew: z.boolean() })
  .describe('How a press was counted. After a restore, send these as its `resent`');
export type KioskReceipt = z.output<typeof kioskReceipt>;

export const kioskWriteNames = writeNames.pick({ names: true });
