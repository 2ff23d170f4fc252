import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../db/schema.ts';
import type { Eraser } from './eraser.ts';
import type { Mentions } from './mentions.ts';

/** A list that is read a few items at a time, and only as it is written out. */
export type Pages = AsyncIterable<readonly unknown[]>;

/** What one module holds about a person. An erasure that was cut short starts again, so each step must bear repeating. */
export interface PersonalData {
  /** Their records, as named lists for "Export my data". */
  export(db: Db, member: Member): Record<string, Pages>;
  /** Removes their coordinates, and free text by or about them, in histories too. Dates and hours stay. */
  erase(eraser: Eraser, memberId: string): Promise<void>;
  /** After `erase`: the files of theirs that stay. All others in their folder go, also those that no row names. */
  listKeptFiles?(db: Db, memberId: string): Promise<string[]>;
  /** Takes their name and address out of what others wrote. */
  eraseMentions?(eraser: Eraser, mentions: Mentions): Promise<void>;
  /** In the first write of an organisation's erasure: stops whatever would add rows meanwhile. */
  stopOrganisation?(db: Db, orgId: string, now: Instant): Promise<unknown>;
  /** Runs each write that deletes some of an organisation's rows from the module's main tables. */
  whileDeleting?(db: Db, deleteRows: () => Promise<unknown>): Promise<unknown>;
}
