import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@gig/core/photos/schemas';
import { filesFolder, isMissing, type FileSettings } from '../../platform/files.ts';
import type { PhotoRow } from './tables.ts';

type Filed = Pick<PhotoRow, 'file'>;

export function fileOf({ file }: Filed, size: PhotoSize): string {
  return size === 'full' ? `${file}.jpg` : `${file}.thumb.jpg`;
}

export function filesOf(photo: Filed): string[] {
  return [fileOf(photo, 'full'), fileOf(photo, 'thumbnail')];
}

/** Gives nothing for a file that is missing, as after a restore from a backup that was copied without its photos. */
export function readPhotoFile(
  settings: FileSettings,
  photo: Filed,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  return readFile(path.join(filesFolder(settings), fileOf(photo, size))).catch((error: unknown) =>
    isMissing(error) ? undefined : Promise.reject(error),
  );
}
