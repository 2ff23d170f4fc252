import type { ImportKind } from '@gig/core/imports/kinds';
import { branchesImporter } from './branches.ts';
import type { Importer } from './importer.ts';
import { peopleImporter } from './people.ts';

export const importers: Partial<Record<ImportKind, Importer>> = {
  people: peopleImporter,
  branches: branchesImporter,
};
