import type { Day } from '../../days.ts';
import type { Instant } from '../../zone.ts';
import type { Place } from '../findings.ts';
import type { Understood } from '../outcome.ts';

/** Whose shifts a row holds, and where, as they are written. */
export interface Line {
  name: string;
  payrollNumber: string;
  namePlace: Place;
  branch: string;
  branchPlace: Place;
}

/** What a file says of one person on one date: a cell of a grid, or a row of a list. */
export interface Entry {
  line: Line;
  place: Place;
  /** Undefined while it is in question, or unreadable. */
  day: Day | undefined;
  /** Times, a code, a word for a day off, or nothing. */
  text: string;
  breakMin?: number;
  endDay?: Day;
  /** In place of a date and times, where the file gives their offset from UTC. */
  instants?: { start: Instant; end: Instant };
}

export interface Sheet {
  isGrid: boolean;
  table: Understood['table'];
  entries: Entry[];
  /** What the file's own key says that its codes mean, by the folded code. */
  key: Map<string, string>;
}

/** What tells names from other text. */
export interface Known {
  today: Day;
  isPerson(text: string): boolean;
  isBranch(text: string): boolean;
}
