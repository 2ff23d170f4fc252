import * as z from 'zod';
import { seen } from '../edits.ts';
import { clockTime, day, id, ids, pageQuery, requiredText, text } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { timeZone } from '../orgs/schemas.ts';
import { saying } from '../wording.ts';
import { branchesMessages } from './messages.ts';

export const DEFAULT_RADIUS_M = 150;

/** In a filter, it stands for what counts at no branch. */
export const NO_BRANCH = 'none';
export const branchOrNone = z
  .union([id, z.literal(NO_BRANCH)], saying(commonMessages.notAnId))
  .describe('A branch, or `none` for what counts at no branch.');

const LATITUDE_RANGE = saying(branchesMessages.latitudeRange);
const LONGITUDE_RANGE = saying(branchesMessages.longitudeRange);
const RADIUS_RANGE = saying(branchesMessages.radiusRange({ minM: 50, maxM: 1000 }));

export const latitude = z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const longitude = z.number().min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE);
export const radiusM = z
  .int(saying(branchesMessages.notWholeMetres))
  .min(50, RADIUS_RANGE)
  .max(1000, RADIUS_RANGE);

export const branch = z.object({
  id,
  orgId: id,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  managerIds: z.array(id),
  shiftStart: z.string().nullable(),
  timeZone: z.string().nullable().describe('Null follows the organisation’s'),
  archived: z.boolean(),
  deletedOn: day.nullable().default(null).describe('Null while it is in use, and if the day is not known'),
});
export type Branch = z.output<typeof branch>;

export const branchFields = z.object({
  name: requiredText(120, branchesMessages.enterName),
  address: text(300),
  lat: latitude,
  lng: longitude,
  radiusM,
  managerIds: ids,
  shiftStart: clockTime.nullable(),
  timeZone: timeZone.nullable(),
});

export const newBranch = branchFields.partial({ managerIds: true, shiftStart: true, timeZone: true }).extend({
  id: id.optional(),
  address: branchFields.shape.address.default(''),
  radiusM: radiusM.default(DEFAULT_RADIUS_M),
  placeEverybody: z
    .boolean()
    .optional()
    .describe(
      'Puts in it the people and open invites that have no branch, and in a first branch the Owners.',
    ),
});
export type NewBranch = z.output<typeof newBranch>;

export const branchChanges = branchFields.partial().extend({
  pin: branchFields
    .pick({ lat: true, lng: true })
    .optional()
    .describe('`lat` and `lng` as one field, so that two people’s moves clash and never mix.'),
  seen,
});
export type BranchChanges = z.output<typeof branchChanges>;

export const mapSettings = z.object({ browserKey: z.string().nullable() });

export const branchQuery = pageQuery.extend({ archived: z.enum(['include']).optional() });
export type BranchQuery = z.output<typeof branchQuery>;
