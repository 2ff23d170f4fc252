import { existsSync } from 'node:fs';
import { access, mkdir, open, readdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError, type Settings } from './settings.ts';

// What is too large for the database lies in the files folder, as ORGANISATION/MEMBER/NAME. A file never changes.

export type FileSettings = Pick<Settings, 'dataDir' | 'filesDir'>;

/** Left free for the database, which may be on the same disk. */
const RESERVE_BYTES = 1e9;
const RESERVE_SHARE = 0.05;

export function filesFolder({ dataDir, filesDir }: FileSettings): string {
  return filesDir ?? path.join(dataDir, 'files');
}

/** A named folder is never made, as it may be a shared one that is not mounted. */
export function requireFilesFolder({ filesDir }: FileSettings): void {
  if (filesDir && !existsSync(filesDir))
    throw new OperatorError(`There is no folder ${filesDir}. Mount or make it, or change FILES_DIR.`);
}

/** The same for a running server, which must not wait for a network's disk on its main thread. */
async function reachFolder(settings: FileSettings): Promise<string> {
  if (settings.filesDir) await access(settings.filesDir);
  return filesFolder(settings);
}

export function isMissing(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

export async function flush(fileOrFolder: string): Promise<void> {
  await using handle = await open(fileOrFolder, 'r');
  await handle.sync();
}

/** With any folders above it, and on disk. */
export async function makeFolder(folder: string): Promise<void> {
  const first = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (let made = folder; first && made.startsWith(first); made = path.dirname(made))
    await flush(path.dirname(made));
}

export async function isDiskNearlyFull(settings: FileSettings): Promise<boolean> {
  const folder = await reachFolder(settings);
  await makeFolder(folder);
  const { bavail, blocks, bsize } = await statfs(folder);
  return bavail * bsize < Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE);
}

/** Once it resolves, the file would outlast a power cut. */
export async function storeFile(settings: FileSettings, name: string, bytes: Uint8Array): Promise<void> {
  const file = path.join(await reachFolder(settings), name);
  await makeFolder(path.dirname(file));
  await writeFile(file, bytes, { flag: 'wx', mode: 0o600, flush: true });
  await flush(path.dirname(file));
}

/** One at a time, as passwords are checked on the same few threads. Those that are gone already are no error. */
export async function removeFiles(settings: FileSettings, names: readonly string[]): Promise<void> {
  const folder = await reachFolder(settings);
  for (const name of names) await rm(path.join(folder, name), { force: true });
}

async function listFolder(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: unknown) => (isMissing(error) ? [] : Promise.reject(error)));
}

/** Removes a member's files other than those named in `kept`. */
export async function eraseFilesOfMember(
  settings: FileSettings,
  orgId: string,
  memberId: string,
  kept: ReadonlySet<string>,
  signal?: AbortSignal,
): Promise<void> {
  const root = await reachFolder(settings);
  const folder = path.join(root, orgId, memberId);
  const erased = (await listFolder(folder)).filter((name) => !kept.has(`${orgId}/${memberId}/${name}`));
  for (const name of erased) {
    signal?.throwIfAborted();
    await rm(path.join(folder, name), { force: true });
  }
  if (erased.length > 0) await flush(folder);
}

export async function eraseFilesOfOrganisation(
  settings: FileSettings,
  orgId: string,
  signal?: AbortSignal,
): Promise<void> {
  const folder = path.join(await reachFolder(settings), orgId);
  for (const memberId of await listFolder(folder))
    await eraseFilesOfMember(settings, orgId, memberId, new Set(), signal);
  await rm(folder, { recursive: true, force: true });
}
