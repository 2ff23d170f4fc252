import * as z from 'zod';
import { seen } from '../edits.ts';
import { day, id, instant, requiredText } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { saying } from '../wording.ts';
import { knownZone } from '../zone.ts';
import { orgsMessages } from './messages.ts';
import { payChanges, paySettings } from './paySettings.ts';

export const moduleNames = ['tasks', 'attendance', 'time', 'leave', 'branches'] as const;
export type ModuleName = (typeof moduleNames)[number];

export const FREE_SEATS = 5;
/** Somebody in this many organisations cannot create another. */
export const MAX_ORGANISATIONS = 100;
export const DEFAULT_LATE_GRACE_MIN = 10;

const modules = z.object({
  tasks: z.boolean(),
  attendance: z.boolean(),
  time: z.boolean(),
  leave: z.boolean(),
  branches: z.boolean(),
});
export type Modules = z.output<typeof modules>;

export const formerWeek = z.object({ through: day, startsOn: z.int() });

export const organisation = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  plan: z.enum(['free', 'paid']),
  seatLimit: z.int(),
  modules,
  lateGraceMin: z.int(),
  pay: paySettings,
  formerWeeks: z
    .array(formerWeek)
    .describe('Oldest first: weeks up to `through` began on another weekday, and stay as they were cut'),
  formerDueWeeks: z
    .array(formerWeek)
    .describe('The same for the weeks that decide who is due, which stay once they have begun'),
  closedThrough: day.nullable().describe('The last day of the last pay period that was closed'),
  createdAt: instant,
});
export type Organisation = z.output<typeof organisation>;

const name = requiredText(120, orgsMessages.enterName);

export const timeZone = z
  .string()
  .max(64)
  .overwrite((typed) => knownZone(typed) ?? typed)
  .refine((zone) => knownZone(zone) !== null, saying(orgsMessages.chooseZone));

export const zoneChoice = z.object({
  zone: z.string(),
  /** An older name of the same zone, which devices may still use. */
  formerZone: z.string().optional(),
  /** "Kolkata, India". */
  place: z.string(),
  /** "India Standard Time". */
  clockName: z.string(),
  offsetMin: z.number().describe('How far its clocks are ahead of UTC now'),
});
export type ZoneChoice = z.output<typeof zoneChoice>;

export const lateGraceMin = z
  .int(saying(commonMessages.notWholeMinutes))
  .min(0, saying(orgsMessages.graceRange))
  .max(240, saying(orgsMessages.graceRange));

export const newOrganisation = z.object({ id: id.optional(), name, timeZone });
export type NewOrganisation = z.output<typeof newOrganisation>;

export const organisationChanges = z
  .object({ name, timeZone, modules: modules.partial(), lateGraceMin, pay: payChanges, seen })
  .partial();
export type OrganisationChanges = z.output<typeof organisationChanges>;

/** What switching a module off would end. */
export const running = z.object({ checkedIn: z.int(), timers: z.int() });
export type Running = z.output<typeof running>;
