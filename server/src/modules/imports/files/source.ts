import { invalidField } from '@gig/core/errors';
import { option, type Findings } from '@gig/core/imports/findings';
import type { Headings } from '@gig/core/imports/headings';
import { importsMessages as say } from '@gig/core/imports/messages';
import { findHeader, type Cells } from '@gig/core/imports/table';
import { ensureString } from 'ensure-string';
import type { Source } from '../importer.ts';
import { readCsv } from './csv.ts';
import { requireExtent } from './limits.ts';

const ZIP = 'PK\x03\x04';
/** A PDF, a web page, or anything with control characters all over its start. */
const NO_TABLE = /^\s*(%PDF|<[!?]?[a-z]|\{\\rtf)|^([^\0-\x08]{0,100}[\0-\x08]){5}/i;
const UNSEEN = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/** The same however it was typed or copied. Line breaks stay, as they may part the items of a list. */
function tidy(cell: string): string {
  if (!cell) return cell;
  const lines = cell
    .replace(UNSEEN, '')
    .normalize('NFC')
    .split(/[\r\n]/);
  const text = lines
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
  // The apostrophe that keeps a spreadsheet from taking a value for a number or a formula.
  return text.replace(/^'(?=[-+=@\d])/, '');
}

/** A file's bytes, which are judged by what they are and never by the file's name. */
export class FileSource implements Source {
  readonly text: string | null;
  /** The names of a workbook's sheets, and which was read. */
  workbook = { sheets: [] as string[], sheet: 0 };
  private readonly bytes: Uint8Array;
  private readonly findings: Findings;

  constructor(bytes: Uint8Array, findings: Findings) {
    this.bytes = bytes;
    this.findings = findings;
    this.text = String.fromCharCode(...bytes.subarray(0, ZIP.length)) === ZIP ? null : ensureString(bytes);
  }

  async readCells(headings: Headings<string>): Promise<Cells> {
    if (NO_TABLE.test(this.text?.slice(0, 1000) ?? '')) throw invalidField('file', say.unreadable);
    const cells = this.text === null ? await this.readSheet(headings) : readCsv(this.text, headings);
    requireExtent(cells.length, Math.max(0, ...cells.map(({ length }) => length)));
    return cells.map((row) => row.map(tidy));
  }

  /** The sheet whose header names the most fields. */
  private async readSheet(headings: Headings<string>): Promise<Cells> {
    const { readWorkbook } = await import('./workbook.ts');
    const all = (await readWorkbook(this.bytes)).filter(({ cells }) => cells.length > 0);
    const scores = all.map(({ cells }) => findHeader(cells, headings).fields);
    const best = all.flatMap(({ name }, index) =>
      scores[index] === Math.max(...scores) ? option(String(index), say.named({ name, facts: [] })) : [],
    );
    const chosen = all[this.findings.choices.sheet ?? -1] && this.findings.choices.sheet;
    const answer =
      chosen ??
      (best.length > 1 ? this.findings.ask({ id: 'sheet', said: say.askSheet, options: best }) : null);
    const sheet = Number(answer ?? best[0]?.value ?? 0);
    this.workbook = { sheets: all.map(({ name }) => name), sheet };
    if (all.length > 1) this.findings.note(say.oneSheet({ name: all[sheet]?.name ?? '' }));
    return all[sheet]?.cells ?? [];
  }
}
