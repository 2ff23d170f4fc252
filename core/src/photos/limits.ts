export const MAX_PHOTO_BYTES = 10_000_000;
export const MAX_MEGAPIXELS = 50;
/** The longer side of a stored photo, in pixels. The app shrinks a picture to this before it sends it. */
export const PHOTO_SIDE = 1600;
export const THUMBNAIL_SIDE = 400;
/** Twice the most steps, each of which may need one. */
export const MAX_PHOTOS_PER_TASK = 100;
/** On the instructions of one task or series. */
export const MAX_INSTRUCTION_PHOTOS = 10;
export const MIN_KEEP_DAYS = 7;
export const MAX_KEEP_DAYS = 3650;
export const PHOTOS_PER_EXPORT_PART = 200;
