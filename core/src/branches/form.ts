import * as z from 'zod';
import { asItLooks, parseTypedNumber, typedNumber } from '../fields.ts';
import { branchFields, latitude, longitude, radiusM } from './schemas.ts';

export interface TypedPoint {
  lat: string;
  lng: string;
}

const DEGREES = String.raw`([+\-−]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?\s*${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\s*\)?$`, 'i');
const MAX_PAIR_LENGTH = 80;

/** Splits a position as map apps copy it: "51.5074, -0.1278", "51,5074 -0,1278" or "51.5074° N, 0.1278° W". */
export function splitPoint(typed: string): TypedPoint | null {
  const isOneNumber = !Number.isNaN(parseTypedNumber(typed));
  const match = isOneNumber || typed.length > MAX_PAIR_LENGTH ? null : PAIR.exec(asItLooks(typed));
  if (!match) return null;
  const [, lat = '', northOrSouth = '', lng = '', eastOrWest = ''] = match;
  const signed = (degrees: string, side: string): string => (/[SW]/i.test(side) ? `-${degrees}` : degrees);
  return { lat: signed(lat, northOrSouth), lng: signed(lng, eastOrWest) };
}

/** A whole position in either field fills both. */
function spreadPoint<Typed extends TypedPoint>(typed: Typed): Typed {
  return { ...typed, ...(splitPoint(typed.lat) ?? splitPoint(typed.lng)) };
}

const point = z.object({ lat: typedNumber(latitude), lng: typedNumber(longitude) });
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
  shiftStart: z
    .string()
    .transform((typed) => typed || null)
    .pipe(branchFields.shape.shiftStart),
});

export type TypedBranch = z.input<typeof checkedBranch>;

export const branchForm = z.custom<TypedBranch>().overwrite(spreadPoint).pipe(checkedBranch);
