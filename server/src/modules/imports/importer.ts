import type { Findings } from '@gig/core/imports/findings';
import type { Headings } from '@gig/core/imports/headings';
import type { Understood } from '@gig/core/imports/outcome';
import type { Cells } from '@gig/core/imports/table';
import type { NextPart, Reading, Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';

export interface Source {
  /** Null for a workbook. */
  text: string | null;
  /** Cuts it into cells. The headings tell which sheet, or which separator, holds the table. */
  readCells(headings: Headings<string>): Promise<Cells>;
}

export interface Plan<Step, Closing> extends Understood {
  /** Plain JSON. None if nothing changes. */
  steps: Step[];
  closing: Closing;
}

/** One kind of import. */
export interface Importer<Step = unknown, Closing = unknown> {
  /**
   * Runs on a reading thread. It checks all that a write by hand would, the caller's rights too, so that no step can
   * be refused later. From here to the last step, other writes that cause `org.changed` are turned away,
   * and for shifts those that cause `schedule.changed`.
   */
  plan(reading: Reading, source: Source, findings: Findings, modules: Modules): Promise<Plan<Step, Closing>>;
  /** As many as are stored in about 5 ms. */
  stepsPerPart: number;
  /** Each part is stored exactly once, after a restart too, when the caller may be an Owner in the importer's place. */
  store(writing: Writing, steps: Step[], modules: Modules): Promise<void>;
  /** Follows the last step, to announce the change and tell other modules. A restart begins it again. */
  finish(closing: Closing, modules: Modules): NextPart<void>;
}
