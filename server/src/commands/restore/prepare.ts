import { globSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Instant } from '@gig/core/zone';
import Database from 'better-sqlite3';
import { migrations } from '../../migrations/index.ts';
import { sendOpenRecordsToReview } from '../../modules/attendance/index.ts';
import { snapshot, type Progress } from '../../platform/db/backups/files.ts';
import { countOf } from '../../platform/db/counting.ts';
import { databaseFile } from '../../platform/db/sqlite.ts';
import { openStore } from '../../platform/db/store.ts';
import type { Services } from '../../platform/services.ts';
import type { Settings } from '../../platform/settings.ts';
import { servicesOf } from '../../services.ts';
import { lacksKeyedWrites, readAccess } from './access.ts';
import { carryEndings, carryStanding, listOwnerless } from './carryOver.ts';
import { findEndings, isSameInstallation, lacksMembers } from './endings.ts';
import { carryKiosks } from './kiosks.ts';
import { describeReopened } from './reopened.ts';

export interface Preparing {
  settings: Settings;
  source: string;
  progress: Progress;
  now?: () => Instant;
}

const REPEAT =
  'Repeat any erasure, deactivation, change of role or password, sign-out and revoked invite or kiosk since';
const MAY_BE_REOPENED =
  'Any pay period that was closed after the backup is open again. Tell the Owners, so that none is paid twice.';

function listSetAside(dataDir: string): string[] {
  const found = globSync(['replaced-*.sqlite', 'replaced-*/workforce.sqlite'], { cwd: dataDir });
  return found
    .sort()
    .reverse()
    .map((file) => path.join(dataDir, file));
}

/** Says whether the file knew of everything since the backup. */
async function carryOverFrom(file: string, services: Services, progress: Progress): Promise<boolean> {
  const draft = databaseFile(services.settings.dataDir);
  const replaced = await readAccess(file).catch((error: unknown) => {
    if (!(error instanceof Database.SqliteError)) throw error;
    progress(`${file} cannot be read: ${error.message}.`);
  });
  const backup = await readAccess(draft);
  if (!replaced || !isSameInstallation(backup, replaced)) return false;
  const isLater = !lacksMembers(backup, replaced) && !(await lacksKeyedWrites(file, draft));

  // First, as the Owner who takes over must be there before the last one leaves.
  const standing = isLater ? await carryStanding(services, backup, replaced) : {};
  const endings = findEndings(backup, replaced, isLater);
  const kiosks = isLater ? await carryKiosks(services, file) : {};
  const counts = { ...(await carryEndings(services, endings, progress)), ...standing, ...kiosks };
  const carried = Object.entries(counts).filter(([, count]) => count > 0);
  for (const [what, count] of carried) progress(`Carried over ${what}: ${count}`);
  if (endings.unexplained > 0)
    progress(
      `Accounts or organisations that had gone with no sign of an erasure, and are back: ${endings.unexplained}`,
    );
  if (!isLater) return false;

  const joined = [...replaced.members.values()].filter(
    ({ id, status, userId }) => status === 'active' && userId && backup.members.get(id)?.userId !== userId,
  );
  if (joined.length > 0)
    progress(`People who joined since the backup, and need a new invite or card: ${joined.length}`);
  return true;
}

/** Gives the warnings about pay. */
async function bringUpToDate(
  services: Services,
  replaced: string | undefined,
  setAside: readonly string[],
  progress: Progress,
): Promise<string[]> {
  const { store } = services;
  progress(`Records that were open, and go to review: ${await sendOpenRecordsToReview(store)}`);
  let isKnown = !!replaced && (await carryOverFrom(replaced, services, progress));
  // After one restore, only the database that it set aside may know what followed the next one's backup.
  for (const file of setAside) {
    if (isKnown) break;
    isKnown = await carryOverFrom(file, services, progress);
    if (isKnown) progress(`${file} knows nothing after the restore that set it aside. ${REPEAT} then.`);
  }
  if (!isKnown) {
    const open = await countOf(store.db.selectFrom('deletionRequests').where('userId', 'is not', null));
    progress(
      `No readable database here knows what happened after the backup. ${REPEAT}.` +
        (open > 0 ? ` Requests for deletion that will be carried out unless withdrawn again: ${open}.` : ''),
    );
  }
  for (const { name, isEmpty } of await listOwnerless(store.db))
    progress(
      isEmpty
        ? `${name} had no Owner yet at the backup, and its code no longer works. Remove it, and add it again.`
        : `${name} is left with no Owner. Restore a newer backup.`,
    );
  const reopened = await describeReopened(store.db, replaced ? [replaced, ...setAside] : setAside);
  return isKnown ? reopened : [...reopened, MAY_BE_REOPENED];
}

/**
 * Hands `install` a copy of the backup that is fit to go live: migrated, and with nobody let back in. It is a SQLite file
 * whichever database it is meant for, so what was erased never reaches that one.
 */
export async function withPrepared(
  { settings, source, progress, now }: Preparing,
  replaced: string | undefined,
  install: (file: string) => Promise<void>,
): Promise<void> {
  const dataDir = path.join(settings.dataDir, 'restoring');
  const workshop = { ...settings, databaseUrl: undefined, filesDir: undefined, dataDir };
  const clear = (): void => rmSync(workshop.dataDir, { recursive: true, force: true });
  clear();
  mkdirSync(workshop.dataDir, { recursive: true, mode: 0o700 });
  try {
    await snapshot(source, databaseFile(workshop.dataDir));
    const store = await openStore(workshop, migrations);
    const setAside = listSetAside(settings.dataDir).filter((file) => file !== replaced);
    const warnings = await bringUpToDate(
      servicesOf(workshop, store, now),
      replaced,
      setAside,
      progress,
    ).finally(() => store.close());
    await install(databaseFile(workshop.dataDir));
    // After the lines of the copy, where they are seen.
    for (const line of warnings) progress(line);
  } finally {
    clear();
  }
}
