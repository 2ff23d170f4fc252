import jsQR from 'jsqr';
import sharp from 'sharp';

/** What a camera would read. */
export async function scan(code) {
  const picture = sharp(await code.screenshot({ animations: 'disabled' })).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
