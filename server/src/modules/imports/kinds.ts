import type { ImportKind } from '@gig/core/imports/kinds';
import { branchesImporter } from './branches.ts';
import { holidaysImporter } from './holidays/importer.ts';
import type { Importer } from './importer.ts';
import { peopleImporter } from './people.ts';
import { shiftsImporter } from './shifts/importer.ts';

export const importers: Record<ImportKind, Importer> = {
  people: peopleImporter,
  branches: branchesImporter,
  holidays: holidaysImporter,
  shifts: shiftsImporter,
};
