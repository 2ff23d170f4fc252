import type { ImportKind } from '@gig/core/imports/kinds';
import type { Instant } from '@gig/core/zone';
import type { JsonText } from '../../platform/db/columns.ts';

/** An organisation's one import that is under way. The row goes when it ends. */
export interface ImportRow {
  orgId: string;
  id: string;
  kind: ImportKind;
  actorId: string;
  /** Null until the whole plan is stored. From then on, the import is carried out whatever happens. */
  closing: JsonText | null;
  done: number;
  total: number;
  /** When it last moved on. */
  touchedAt: Instant;
  /** How often it has been taken up again and has failed. */
  failures: number;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    imports: ImportRow;
    importParts: { orgId: string; number: number; steps: JsonText };
  }
}
