import type { Member } from '@gig/core/people/schemas';
import type { Db } from '../db/schema.ts';
import type { Mentions } from './mentions.ts';

/** What one module holds about a person. */
export interface PersonalData {
  /** Their records, as named lists for "Export my data". */
  export(db: Db, member: Member): Promise<Record<string, unknown[]>>;
  /** Removes their coordinates, and free text by or about them, in histories too. Dates and hours stay. */
  erase(db: Db, member: Member): Promise<void>;
  /** Takes their name and address out of what others wrote. */
  eraseMentions?(db: Db, mentions: Mentions): Promise<void>;
}
