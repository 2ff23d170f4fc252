import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'pictures';

/** Opened for each use, since Safari drops the connections of a page that has been in the background. */
async function withDatabase<Result>(work: (db: IDBPDatabase) => Promise<Result>): Promise<Result> {
  const db = await openDB('photos', 1, { upgrade: (created) => void created.createObjectStore(STORE) });
  return work(db).finally(() => db.close());
}

/** A browser says that it is full only when something is stored. */
export function hasRoomFor(): boolean {
  return true;
}

export const pictureStore = {
  save: (id: string, bytes: Uint8Array): Promise<unknown> => withDatabase((db) => db.put(STORE, bytes, id)),
  read: (id: string): Promise<Uint8Array | undefined> => withDatabase((db) => db.get(STORE, id)),
  remove: (id: string): Promise<void> => withDatabase((db) => db.delete(STORE, id)),
  ids: (): Promise<string[]> => withDatabase(async (db) => (await db.getAllKeys(STORE)).map(String)),
};

export function releasePicture(uri: string): void {
  URL.revokeObjectURL(uri);
}
