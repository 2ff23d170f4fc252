import { inPlainDigits } from '../typedText.ts';

export interface TypedPoint {
  lat: string;
  lng: string;
}

export type Axis = keyof TypedPoint;

const MAX_PAIR_LENGTH = 100;
const MAX_LINK_LENGTH = 4000;
const SIDES: Record<Axis, string> = { lat: 'NS', lng: 'EW' };
/** About 1 cm. */
const DECIMALS = 7;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const AFTER = (mark: string): string => `(?: ?${mark} ?| |:)`;
/** Degrees, then perhaps minutes, then perhaps seconds, with the side of the globe before or after. */
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?: ?°|${AFTER('°')}${NUMBER}(?: ?'|${AFTER("'")}${NUMBER}(?: ?")?)?)? ?([NSEW])?$`,
);

interface Angle {
  degrees: number;
  /** The one that its letter names. */
  axis: Axis | undefined;
  /** It has minutes with no mark or letter to say so. */
  isBare: boolean;
}

/** Keyboards and word processors have several signs for each of the minus, the degree, the minute and the second. */
function withPlainMarks(typed: string): string {
  return inPlainDigits(typed.replace(/[º˚]/g, '°').replace(/´/g, "'"))
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .toUpperCase();
}

function parseAngle(plain: string): Angle | undefined {
  const [, before, sign, degrees, minutes, seconds, after] = ANGLE.exec(plain) ?? [];
  const side = before ?? after;
  if (!degrees || (before && after) || (sign === '-' && side && 'NE'.includes(side))) return undefined;
  const parts = [degrees, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);
  const [whole = 0, ...sixtieths] = parts.map(Number);
  if (parts.slice(0, -1).some((part) => part.includes('.')) || sixtieths.some((part) => part >= 60))
    return undefined;
  const sum = sixtieths.reduce((total, part, index) => total + part / 60 ** (index + 1), whole);
  const size = minutes ? Number(sum.toFixed(DECIMALS)) : sum;
  return {
    degrees: size > 0 && (sign === '-' || side === 'S' || side === 'W') ? -size : size,
    axis: side === undefined ? undefined : SIDES.lat.includes(side) ? 'lat' : 'lng',
    isBare: !!minutes && !/[°'":NSEW]/.test(plain),
  };
}

/** One field's degrees: "51.5074", "51.5074° N", "51 30.444" or "51°30'26.6"N". Anything else is NaN. */
export function readDegrees(typed: string, axis: Axis): number {
  const angle = typed.length > MAX_PAIR_LENGTH ? undefined : parseAngle(withPlainMarks(typed));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : NaN;
}

/** Never with an exponent, which no field would read back. */
function inDecimals(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? '0' : String(degrees);
}

function toPoint(first: Angle, second: Angle): TypedPoint | undefined {
  if (first.axis && first.axis === second.axis) return undefined;
  const [lat, lng] = first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
  return { lat: inDecimals(lat.degrees), lng: inDecimals(lng.degrees) };
}

/** It tries each place to cut, and gives a point only if one reading stands out: a guess would put the pin elsewhere. */
function splitPair(typed: string): TypedPoint | null {
  if (typed.length > MAX_PAIR_LENGTH) return null;
  const plain = withPlainMarks(typed).replace(/^\( ?| ?\)$/g, '');
  if (parseAngle(plain)) return null;
  const readings: { point: TypedPoint; rank: number }[] = [];
  for (let cut = 1; cut < plain.length; cut += 1) {
    const [head, tail] = [plain.slice(0, cut), plain.slice(cut)];
    const gap = /^ ?[,;/] ?|^ /.exec(tail)?.[0] ?? '';
    if (!gap && !/[NSEW]$/.test(head)) continue;
    const [first, second] = [parseAngle(head), parseAngle(tail.slice(gap.length))];
    const point = first && second && first.isBare === second.isBare && toPoint(first, second);
    const isCutUnclear = first?.isBare && gap === ' ' && !/[.,]/.test(head) && !/^ [+-]/.test(tail);
    if (!point || isCutUnclear || head.endsWith(',')) continue;
    // A comma with no space by it may be a decimal one, and a letter on one half alone may belong to the other.
    const rank = (gap === ',' ? 0 : 2) + (!first.axis === !second.axis ? 1 : 0);
    readings.push({ point, rank });
  }
  const [best, next] = readings.sort((one, other) => other.rank - one.rank);
  const isTied = next?.rank === best?.rank && JSON.stringify(next?.point) !== JSON.stringify(best?.point);
  return best && !isTied ? best.point : null;
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** Where maps' links hold a position. A pin comes before the middle of the view, which may be streets away. */
const IN_LINKS = [
  new RegExp(`^.*!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(
    String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[ +]*${DECIMAL}(?![\d.]|[ +]+\w)`,
  ),
  new RegExp(String.raw`/(?:place|search)/${DECIMAL},[ +]*${DECIMAL}(?:[/?]|$)`),
  new RegExp(`[?&](?:ll|center|cp)=${DECIMAL}[,~]${DECIMAL}`),
  new RegExp(`/@${DECIMAL},${DECIMAL}`),
  new RegExp(String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`),
  new RegExp(String.raw`^geo:(?!0,0\?)${DECIMAL},${DECIMAL}`),
];

export function isLink(typed: string): boolean {
  return /https?:\/\/|^\s*(geo:|(www|maps)\.)/i.test(typed);
}

function readLink(typed: string): TypedPoint | null {
  if (typed.length > MAX_LINK_LENGTH) return null;
  const link = typed
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/%([2-7][\dA-F])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  // Yandex's have the longitude first, and a route's middle is no place at all.
  if (/yandex\.|\/dir\/[^?]/i.test(link)) return null;
  const [, lat, lng] = IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  return lat && lng ? { lat, lng } : null;
}

/** Splits a whole position, as map apps copy it or in a map's link, into decimal degrees. Null if it is not one. */
export function splitPoint(typed: string): TypedPoint | null {
  return isLink(typed) ? readLink(typed) : splitPair(typed);
}
