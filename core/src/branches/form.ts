import * as z from 'zod';
import { typedNumber } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { saying, type Message } from '../wording.ts';
import { branchesMessages } from './messages.ts';
import { isLink, readDegrees, splitPoint, type Axis, type TypedPoint } from './position.ts';
import { branchFields, latitude, longitude, radiusM } from './schemas.ts';

/** A whole position in either field fills both. */
function spreadPoint<Typed extends TypedPoint>(typed: Typed): Typed {
  return { ...typed, ...(splitPoint(typed.lat) ?? splitPoint(typed.lng)) };
}

function faultIn(typed: string, axis: Axis): Message {
  if (isLink(typed)) return branchesMessages.linkWithoutPosition;
  if (Number.isNaN(readDegrees(typed, axis === 'lat' ? 'lng' : 'lat'))) return commonMessages.notANumber;
  return axis === 'lat' ? branchesMessages.longitudeForLatitude : branchesMessages.latitudeForLongitude;
}

function typedDegrees(axis: Axis, rule: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .refine(
      (typed) => !Number.isNaN(readDegrees(typed, axis)),
      saying((input) => faultIn(String(input), axis)),
    )
    .transform((typed) => readDegrees(typed, axis))
    .pipe(rule);
}

const point = z.object({ lat: typedDegrees('lat', latitude), lng: typedDegrees('lng', longitude) });
export type Point = z.output<typeof point>;

const typedRadius = z
  .string()
  // No radius has a fraction, so "1,000" is a thousand.
  .overwrite((typed) => typed.replace(/\s|m\s*$/gi, '').replace(/^1[.,]000$/, '1000'))
  .pipe(typedNumber(radiusM));

/** For the preview: null until the position is a valid one. */
export function readPoint(typed: TypedPoint): Point | null {
  return point.safeParse(spreadPoint(typed)).data ?? null;
}

export function readRadius(typed: string): number | null {
  return typedRadius.safeParse(typed).data ?? null;
}

const checkedBranch = branchFields.extend({
  ...point.shape,
  radiusM: typedRadius,
  placeEverybody: z.boolean().optional(),
  shiftStart: z
    .string()
    .transform((typed) => typed || null)
    .pipe(branchFields.shape.shiftStart),
});

export type TypedBranch = z.input<typeof checkedBranch>;

export const branchForm = z.custom<TypedBranch>().overwrite(spreadPoint).pipe(checkedBranch);
