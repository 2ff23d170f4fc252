import type { Branch } from '@gig/core/branches/schemas';
import type { Bit } from '../../platform/db/columns.ts';

export interface BranchRow extends Omit<Branch, 'managerIds' | 'archived'> {
  archived: Bit;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    branches: BranchRow;
  }
}
