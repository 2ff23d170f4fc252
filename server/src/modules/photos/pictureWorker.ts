import { Refusal, type ErrorBody } from '@gig/core/errors';
import { MAX_MEGAPIXELS, PHOTO_SIDE, THUMBNAIL_SIDE } from '@gig/core/photos/limits';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import sharp, { type Metadata } from 'sharp';

// The process that `Pictures` starts. It gets one file at a time.

export interface Picture {
  full: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
}

/** With `isLast`, the process is of no more use. */
export type Outcome = { picture: Picture } | { refusal: ErrorBody; isLast?: boolean };

const MAX_SIDE = 20_000;
/** For the forms that cannot be read a few lines at a time. It holds a progressive JPEG of 13 megapixels. */
const MAX_UNPACKED_BYTES = 80e6;
/** Of the processor's time, which a busy machine does not stretch. The largest real photo takes about one. */
const MAX_WORK_SECONDS = 5;

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

const notAPicture = new Refusal('invalid', photosServerMessages.notAPicture, {
  body: photosServerMessages.notAPicture,
});

function mostMegapixels({ format, isProgressive, channels, depth }: Metadata): number {
  if (!isProgressive && format !== 'webp') return MAX_MEGAPIXELS;
  const bytesPerPixel = format === 'webp' ? 8 : channels * (format === 'png' && depth === 'uchar' ? 1 : 2);
  return Math.min(MAX_MEGAPIXELS, Math.floor(MAX_UNPACKED_BYTES / bytesPerPixel / 1e6));
}

/** From the header alone. The megapixels are whole ones, as a camera's 50 are a few more. */
function requireSize(header: Metadata): void {
  const count = mostMegapixels(header);
  if (Math.floor((header.width * header.height) / 1e6) > count)
    throw new Refusal('too_large', photosServerMessages.tooManyPixels({ count }));
  if (Math.max(header.width, header.height) > MAX_SIDE)
    throw new Refusal('too_large', photosServerMessages.tooLong({ count: MAX_SIDE }));
}

/** Only the pixels are carried over, upright and in sRGB, so no position or other metadata is. */
async function reencode(file: Uint8Array): Promise<Picture> {
  // Some cameras write files that are whole, but that draw a warning.
  const original = sharp(file, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  requireSize(await original.metadata());
  const shrinking = { fit: 'inside', withoutEnlargement: true } as const;
  const { data: full, info } = await original
    .resize(PHOTO_SIDE, PHOTO_SIDE, shrinking)
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, shrinking)
    .jpeg({ quality: 70 })
    .toBuffer();
  return { full, thumbnail, width: info.width, height: info.height };
}

function answer(outcome: Outcome): void {
  if (process.connected) process.send?.(outcome);
}

async function serve(file: Uint8Array): Promise<void> {
  const start = process.cpuUsage();
  using _watch = setInterval(() => {
    if (process.cpuUsage(start).user > MAX_WORK_SECONDS * 1e6)
      answer({ refusal: notAPicture.toBody(), isLast: true });
  }, 250);
  try {
    answer({ picture: await reencode(file) });
  } catch (error) {
    answer({ refusal: (error instanceof Refusal ? error : notAPicture).toBody() });
  }
}

process.on('message', (file: Uint8Array) => void serve(file));
// A signal to stop reaches the server too, which finishes its requests and then lets go of this process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
