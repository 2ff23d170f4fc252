import type { Point } from '@gig/core/branches/form';

export const PREVIEW_HEIGHT = 220;

export interface Fence {
  /** Null until a valid position is given. */
  point: Point | null;
  radiusM: number;
}

export interface FenceMapProps extends Fence {
  onPin: (point: Point) => void;
  onTilesLoaded: () => void;
}

export const CIRCLE_OPACITY = 0.16;

/** At zoom 0 a map of 256 points spans the equator. */
const EQUATOR_METRES_PER_POINT = 156_543;
const WHOLE_WORLD = { centre: { lat: 20, lng: 0 }, zoom: 1 };

/** The closest view of a Google map that holds the whole circle. */
export function viewOf({ point, radiusM }: Fence): { centre: Point; zoom: number } {
  if (!point) return WHOLE_WORLD;
  const metresPerPoint = EQUATOR_METRES_PER_POINT * Math.cos((point.lat * Math.PI) / 180);
  const zoom = Math.floor(Math.log2((metresPerPoint * PREVIEW_HEIGHT) / (2 * radiusM)));
  return { centre: point, zoom: Math.max(WHOLE_WORLD.zoom, zoom) };
}
