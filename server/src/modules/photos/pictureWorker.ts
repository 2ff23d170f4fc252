import { Refusal, type ErrorBody } from '@gig/core/errors';
import { MAX_MEGAPIXELS, PHOTO_SIDE, THUMBNAIL_SIDE } from '@gig/core/photos/limits';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import sharp, { type Metadata } from 'sharp';

// The process that `Pictures` starts. It gets one file at a time: its length as a message, and its bytes as input.

export interface Picture {
  full: Uint8Array;
  thumbnail: Uint8Array;
  width: number;
  height: number;
}

/** With `isLast`, the process is of no more use. */
export type Outcome = { picture: Picture } | { refusal: ErrorBody; isLast?: boolean };

/** A baseline JPEG is shrunk as it is read. Other forms may be unpacked whole, at up to 8 bytes a pixel. */
const limits = {
  baseline: { megapixels: MAX_MEGAPIXELS, side: 20_000 },
  progressive: { megapixels: 12, side: 10_000 },
  other: { megapixels: 8, side: 10_000 },
};
/** Of the processor's time, which a busy machine does not stretch. The largest real photo takes under one. */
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

/** From the header alone. The megapixels are whole ones, as a camera's 12 are a few more. */
function requireSize({ format, isProgressive, width, height }: Metadata): void {
  const { megapixels, side } =
    limits[format !== 'jpeg' ? 'other' : isProgressive ? 'progressive' : 'baseline'];
  if (Math.floor((width * height) / 1e6) > megapixels)
    throw new Refusal('too_large', photosServerMessages.tooManyPixels({ count: megapixels }));
  if (Math.max(width, height) > side)
    throw new Refusal('too_large', photosServerMessages.tooLong({ count: side }));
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

const input = process.stdin.iterator() as AsyncIterator<Buffer, undefined>;

async function readFile(length: number): Promise<Uint8Array> {
  const file = new Uint8Array(length);
  for (let filled = 0; filled < length;) {
    const { value: chunk } = await input.next();
    // The server has gone.
    if (!chunk) process.exit();
    file.set(chunk, filled);
    filled += chunk.length;
  }
  return file;
}

async function serve(length: number): Promise<void> {
  const file = await readFile(length);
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

// Left alone, the collector would let some 100 MB of spent files pile up.
process.on('message', (length: number) => void serve(length).then(() => globalThis.gc?.()));
// A signal to stop reaches the server too, which finishes its requests and then lets go of this process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
