import { Findings } from '@gig/core/imports/findings';
import type { ImportKind } from '@gig/core/imports/kinds';
import { countOutcomes, toPreview } from '@gig/core/imports/outcome';
import { toRefusal } from '@gig/core/imports/refusal';
import type { ImportQuery, ImportResult } from '@gig/core/imports/schemas';
import type { JsonText } from '../../platform/db/columns.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { importers } from './kinds.ts';

export interface Upload extends ImportQuery {
  kind: ImportKind;
  bytes: Uint8Array;
}

/** A file that has passed every check. Its parts stay unparsed, as parsing them all at once would hold up punches. */
export interface Checked {
  result: ImportResult;
  stepCount: number;
  closing: JsonText;
  parts: Uint8Array[];
}

const LINE_END = 10;

/** Runs on a reading thread. It answers with lines of JSON, which `toChecked` takes apart. */
export async function checkFile(reading: Reading, upload: Upload, modules: Modules): Promise<string> {
  const importer = importers[upload.kind];
  // Its libraries load in the thread, and leave with it.
  const { FileSource } = await import('./files/source.ts');
  const findings = new Findings(upload.choices);
  const source = new FileSource(upload.bytes, findings);
  const { steps, closing, ...understood } = await importer.plan(reading, source, findings, modules);
  const result = countOutcomes(understood.rows);
  if (upload.preview) result.preview = toPreview(understood, findings, source.workbook);
  else if (!findings.isReady) throw toRefusal(understood, findings);

  const lines = [JSON.stringify({ result, stepCount: steps.length })];
  if (upload.preview || upload.dryRun) return lines.join();
  lines.push(JSON.stringify(closing ?? null));
  for (let from = 0; from < steps.length; from += importer.stepsPerPart)
    lines.push(JSON.stringify(steps.slice(from, from + importer.stepsPerPart)));
  return lines.join('\n');
}

export function toChecked(answer: Uint8Array): Checked {
  const bytes = Buffer.from(answer.buffer, answer.byteOffset, answer.length);
  const lines: Buffer[] = [];
  for (let from = 0, to = 0; to >= 0; from = to + 1) {
    to = bytes.indexOf(LINE_END, from);
    lines.push(bytes.subarray(from, to < 0 ? undefined : to));
  }
  const [summary, closing, ...parts] = lines;
  const { result, stepCount } = JSON.parse(String(summary)) as Pick<Checked, 'result' | 'stepCount'>;
  return { result, stepCount, closing: String(closing ?? null), parts };
}
