import { constants, existsSync, readdirSync, realpathSync, rmdirSync, rmSync, statSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { filesOf } from '../modules/photos/index.ts';
import { withFile, type Progress } from '../platform/db/backups/files.ts';
import { flush, isMissing, makeFolder } from '../platform/files.ts';

// A photo's files never change, so the backups in a folder share one copy of each, and a copy that is there is skipped.

const COPIES_AT_ONCE = 8;
const OUR_NAME = /^[\da-f-]{36}\/[\da-f-]{36}\/[\da-f-]{36}$/;

export interface Copied {
  copied: number;
  present: number;
  missing: number;
}

/** Its name is unlike the backups', which an operator deletes by `workforce-*` when they are old. */
export function copiesBeside(backup: string): string {
  return path.join(path.dirname(path.resolve(backup)), 'gig-workforce-files');
}

/** A database from before there were photos has none. */
function listPhotosIn(database: string): Promise<string[]> {
  return withFile(database, { readonly: true }, (connection) => {
    const hasPhotos = connection
      .prepare("select 1 from pragma_table_info('photos') where name = 'file'")
      .get();
    const files = hasPhotos ? connection.prepare<[], string>('select file from photos').pluck().all() : [];
    // So that no row can name a path outside the folder.
    return files.filter((file) => OUR_NAME.test(file));
  });
}

/** The file appears under its name whole, or not at all. False if there is none to copy. */
async function copyWhole(source: string, target: string): Promise<boolean> {
  if (!existsSync(source)) return false;
  const draft = `${target}.${process.pid}.partial`;
  try {
    await makeFolder(path.dirname(target));
    await copyFile(source, draft, constants.COPYFILE_FICLONE);
    await flush(draft);
    await rename(draft, target);
    return true;
  } catch (error) {
    await rm(draft, { force: true });
    // The running server may just have deleted it.
    if (isMissing(error) && !existsSync(source)) return false;
    throw error;
  }
}

/** Copies the photos that a SQLite file names, from one folder to another that lacks them. */
export async function copyPhotos(database: string, from: string, to: string): Promise<Copied> {
  const counts: Copied = { copied: 0, present: 0, missing: 0 };
  const folders = new Set<string>();
  const waiting = (await listPhotosIn(database)).values();
  async function copyEach(): Promise<void> {
    for (const file of waiting) {
      let outcome: keyof Copied = 'present';
      for (const name of filesOf({ file }).filter((name) => !existsSync(path.join(to, name)))) {
        const isCopied = await copyWhole(path.join(from, name), path.join(to, name));
        if (isCopied) folders.add(path.dirname(path.join(to, name)));
        if (outcome !== 'missing') outcome = isCopied ? 'copied' : 'missing';
      }
      counts[outcome] += 1;
    }
  }
  await Promise.all(Array.from({ length: COPIES_AT_ONCE }, copyEach));
  for (const folder of folders) await flush(folder);
  return counts;
}

export function reportCopied({ copied, present, missing }: Copied, from: string, progress: Progress): void {
  if (copied + present > 0) progress(`Photos copied: ${copied}. Already there: ${present}.`);
  if (missing > 0) progress(`Photos whose files are not in ${from}: ${missing}`);
}

/** A backup may have any name, so every file is tried. Gives nothing if one cannot be read, as it may name photos. */
async function listPhotosInFolder(folder: string, progress: Progress): Promise<Set<string> | undefined> {
  const named = new Set<string>();
  for (const file of readdirSync(folder).map((name) => path.join(folder, name))) {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) continue;
    try {
      for (const photo of await listPhotosIn(file)) named.add(photo);
    } catch (error) {
      if (!(error instanceof Database.SqliteError)) throw error;
      if (error.code === 'SQLITE_NOTADB') continue;
      progress(`${file} cannot be read (${error.message}), so no old photo was deleted.`);
      return undefined;
    }
  }
  return named;
}

function foldersIn(folder: string): string[] {
  const entries = readdirSync(folder, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
}

/** Deletes the copies that no backup beside them names any more, so an erased photo goes with the last backup that had it. */
export async function pruneCopies(copies: string, live: string, progress: Progress): Promise<void> {
  if (!existsSync(copies) || (existsSync(live) && realpathSync(live) === realpathSync(copies))) return;
  // Listed first: a backup that is made meanwhile has its name before it copies a photo.
  const found = foldersIn(copies)
    .flatMap((orgId) => foldersIn(path.join(copies, orgId)).map((memberId) => `${orgId}/${memberId}`))
    .map((folder) => ({ folder, names: readdirSync(path.join(copies, folder)) }));
  const named = await listPhotosInFolder(path.dirname(copies), progress);
  if (!named) return;
  const deleted = new Set<string>();
  for (const { folder, names } of found) {
    for (const name of names) {
      const photo = `${folder}/${name.split('.')[0]}`;
      if (named.has(photo) || !OUR_NAME.test(photo)) continue;
      rmSync(path.join(copies, folder, name), { force: true });
      deleted.add(photo);
    }
    for (const emptied of [folder, path.dirname(folder)].map((each) => path.join(copies, each)))
      if (readdirSync(emptied).length === 0) rmdirSync(emptied);
  }
  if (deleted.size > 0) progress(`Photos deleted, as no backup here has them any more: ${deleted.size}`);
}
