import type { ImportKind } from '@gig/core/imports/kinds';
import type { Importer } from './importer.ts';

export const importers: Partial<Record<ImportKind, Importer>> = {};
