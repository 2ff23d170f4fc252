import type { Photo } from '@gig/core/photos/schemas';
import type { Instant } from '@gig/core/zone';

export interface PhotoRow extends Photo {
  orgId: string;
  /** Its files' path in the files folder, less their ending. It is never used again, so a file never changes. */
  file: string;
  /** Its store's `day` when it was stored. */
  storedOnDay: number;
}

/** One for each organisation that has had a photo, or has set a keeping time. */
export interface PhotoStoreRow {
  orgId: string;
  /** The sum of its photos'. */
  bytes: number;
  keepDays: number | null;
  /** Counts the days that a server has seen pass. Ages go by it and not by dates, so that a wrong clock ages no photo. */
  day: number;
  dayEndsAt: Instant;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    photos: PhotoRow;
    photoStores: PhotoStoreRow;
    /** Photos whose rows have gone, and whose files have yet to. */
    droppedPhotos: Pick<PhotoRow, 'file' | 'orgId'>;
  }
}
