import type { ImportKind } from '@gig/core/imports/kinds';
import { importRoutes } from '@gig/core/imports/routes';
import type { ImportChoices, ImportProgress, ImportResult } from '@gig/core/imports/schemas';
import { useQuery } from '@tanstack/react-query';
import { refreshAll } from '../api/cache';
import { call } from '../api/http';

const PROGRESS_EVERY_MS = 500;

export interface ImportFile {
  /** Empty for pasted cells. */
  name: string;
  bytes: Uint8Array;
}

function sendFile(
  kind: ImportKind,
  file: ImportFile,
  choices: ImportChoices,
  preview: boolean,
): Promise<ImportResult> {
  const query = { fileName: file.name, choices: JSON.stringify(choices), preview: String(preview) };
  return call(importRoutes[kind], { query, body: file.bytes });
}

/** The server keeps nothing between previews, so each sends the file again. */
export function previewImport(
  kind: ImportKind,
  file: ImportFile,
  choices: ImportChoices,
): Promise<ImportResult> {
  return sendFile(kind, file, choices, true);
}

/** It needs no idempotency key, as a second import of one file changes nothing. */
export function runImport(kind: ImportKind, file: ImportFile, choices: ImportChoices): Promise<ImportResult> {
  return sendFile(kind, file, choices, false).finally(refreshAll);
}

export function useImportProgress(): ImportProgress['underWay'] {
  const { data } = useQuery({
    queryKey: [importRoutes.progress.path],
    queryFn: () => call(importRoutes.progress, {}),
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  });
  return data?.underWay ?? null;
}
