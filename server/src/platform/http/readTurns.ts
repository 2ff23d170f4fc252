import { setImmediate as nextTurn } from 'node:timers/promises';
import { Lanes } from '../db/lanes.ts';

/** A write on SQLite takes about this many turns of the event loop, from its arrival to its commit. */
const TURNS_OF_A_WRITE = 4;
const READS_ON_POSTGRES = 3;

async function letOthersPass(): Promise<void> {
  for (let turn = 0; turn < TURNS_OF_A_WRITE; turn += 1) await nextTurn();
}

/** Reads on the main thread go by organisation, so that a thousand at once delay another's punch as one does. */
export class ReadTurns {
  private readonly lanes: Lanes;

  constructor(isSqlite: boolean) {
    this.lanes = new Lanes(isSqlite ? 1 : READS_ON_POSTGRES);
  }

  take<Result>(key: string, read: (stepAside: () => void) => Promise<Result>): Promise<Result> {
    return this.lanes.run(key, read, letOthersPass);
  }
}
