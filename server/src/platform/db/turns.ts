import { setTimeout as sleep } from 'node:timers/promises';
import { laneOf, type Engine } from './engine.ts';
import { Lanes } from './lanes.ts';

type Transact = Engine['transact'];

/** A write that holds SQLite's one writer for longer than this is felt by everybody. */
export const LONG_WRITE_MS = 5;
const REST_PER_MS_HELD = 3;
const LONGEST_REST_MS = 2_000;
/** Enough of one organisation's punches to share a flush, and few enough that the commit stays short. */
const PUNCHES_PER_COMMIT = 16;
/** Under half of a server's connections for writing. */
const PUNCHES_ON_POSTGRES = 6;
/** A write on a dead connection must not keep the rest of its lane waiting. */
const STUCK_MS = 60_000;

/** The time that this thread has worked, which a busy machine does not stretch. */
export function workedMs(): number {
  const { user, system } = process.threadCpuUsage();
  return (user + system) / 1000;
}

/**
 * Makes writes wait here, by organisation, and not in the database. There they would each hold a PostgreSQL
 * connection, or stand in SQLite's one queue ahead of another organisation's punch.
 */
export function inTurns(engine: Engine, hasOneWriter: boolean): Transact {
  const ofMembers = new Lanes(hasOneWriter ? PUNCHES_PER_COMMIT : PUNCHES_ON_POSTGRES);
  const exclusive = new Lanes(1);

  return (lock, work) => {
    if ('orgId' in lock && lock.memberId) return ofMembers.run(lock.orgId, () => engine.transact(lock, work));
    let heldMs = 0;
    const timed: typeof work = (db) => {
      const start = workedMs();
      return work(db).finally(() => (heldMs = workedMs() - start));
    };
    return exclusive.run(
      laneOf(lock),
      (leave) => {
        const stuck = setTimeout(leave, STUCK_MS).unref();
        return engine.transact(lock, timed).finally(() => clearTimeout(stuck));
      },
      () =>
        hasOneWriter && heldMs > LONG_WRITE_MS
          ? sleep(Math.min(heldMs * REST_PER_MS_HELD, LONGEST_REST_MS))
          : undefined,
    );
  };
}
