import type { Fix, Flag, PunchBranch, StoredRecord } from './schemas.ts';

const EARTH_RADIUS_M = 6_371_000;
const WORST_GOOD_ACCURACY_M = 100;
/** A rough reading can be several times further off than it claims, but hardly this many. */
const WORST_MISS = 10;

interface Point {
  lat: number;
  lng: number;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Along the great circle, in whole metres, so that the figure on screen is the one that was judged. */
export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

export function isLowAccuracy(accuracyM: Fix['accuracyM']): boolean {
  return (accuracyM ?? Infinity) > WORST_GOOD_ACCURACY_M;
}

function isInside(branch: PunchBranch, fix: Fix): boolean {
  return distanceM(branch, fix) <= branch.radiusM + (fix.accuracyM ?? 0);
}

function nearest(branches: readonly PunchBranch[], fix: Fix): PunchBranch | undefined {
  return [...branches].sort((a, b) => distanceM(a, fix) - distanceM(b, fix) || (a.id < b.id ? -1 : 1))[0];
}

/** A rough reading fits many fences, so it shows that somebody is covering only if their own branch is far off. */
function mayBeAt(branch: PunchBranch, fix: Fix): boolean {
  const { accuracyM } = fix;
  return isLowAccuracy(accuracyM) && distanceM(branch, fix) <= branch.radiusM + WORST_MISS * (accuracyM ?? 0);
}

/**
 * One of the person's own that holds them, else one that they are covering at, else the nearest of their own.
 * The branch of their shift counts as the first of their own.
 */
export function chooseBranch(
  branches: readonly PunchBranch[],
  ownIds: readonly string[],
  fix: Fix,
  dueId?: string | null,
): PunchBranch | undefined {
  const own = branches.filter(({ id }) => id === dueId || ownIds.includes(id));
  const holds = (branch: PunchBranch): boolean => isInside(branch, fix);
  const choices = [
    own.filter((branch) => branch.id === dueId && holds(branch) && !isLowAccuracy(fix.accuracyM)),
    own.filter(holds),
    own.filter((branch) => mayBeAt(branch, fix)),
    branches.filter(holds),
    own,
  ];
  return nearest(choices.find(({ length }) => length > 0) ?? [], fix);
}

export function fixAt(record: StoredRecord, end: 'in' | 'out'): Fix | undefined {
  const [lat, lng] = [record[`${end}Lat`], record[`${end}Lng`]];
  return lat === null || lng === null ? undefined : { lat, lng, accuracyM: record[`${end}AccuracyM`] };
}

export function flagsOfFix(branch: PunchBranch | undefined, fix: Fix): Flag[] {
  const flags: Flag[] = [];
  if (branch && !isInside(branch, fix)) flags.push('outside');
  if (isLowAccuracy(fix.accuracyM)) flags.push('low_accuracy');
  return flags;
}
