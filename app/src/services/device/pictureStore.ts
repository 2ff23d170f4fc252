import { Directory, File, Paths } from 'expo-file-system';
import { reportError } from './crashReports';

/** Photos never take the last of the disk, which check-ins need. */
const RESERVED_BYTES = 20_000_000;

// Among the app's documents, since the system empties its cache whenever space runs low.
const folder = (): Directory => new Directory(Paths.document, 'photos');

export function hasRoomFor(bytes: number): boolean {
  return Paths.availableDiskSpace >= RESERVED_BYTES + bytes;
}

/** The photos that were taken on this device, by id. A browser keeps them in IndexedDB. */
export const pictureStore = {
  async save(id: string, bytes: Uint8Array): Promise<void> {
    if (!hasRoomFor(bytes.length)) throw new Error('The disk is nearly full.');
    folder().create({ idempotent: true });
    const file = new File(folder(), id);
    file.create({ overwrite: true });
    await file.write(bytes);
  },

  async read(id: string): Promise<Uint8Array | undefined> {
    const file = new File(folder(), id);
    return file.exists ? file.bytes() : undefined;
  },

  async remove(id: string): Promise<void> {
    const file = new File(folder(), id);
    if (file.exists) file.delete();
  },

  async ids(): Promise<string[]> {
    const all = folder();
    return all.exists ? all.list().map(({ name }) => name) : [];
  },
};

/** For what the picker and the shrinking leave behind, of which the first may hold a position. */
export function releasePicture(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch (error) {
    reportError(error);
  }
}
