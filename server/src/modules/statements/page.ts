import { formatDay } from '@gig/core/dayText';
import { statementWords as words } from '@gig/core/statements/serverMessages';
import Mustache from 'mustache';
import type { Cell, Fact, Statement, Table } from './layout.ts';

// It is one file that loads nothing, so it can be mailed as it is.
const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}: {{site}}</title>
<style>
  @page { margin: 16mm 14mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #5b6779 } }
  body { font: 9.5pt/1.4 Inter, system-ui, sans-serif; color: #0f172a; background: #fff; max-width: 182mm; margin: 0 auto; overflow-wrap: anywhere }
  @media screen { body { padding: 24px 16px } }
  header { border-bottom: 2pt solid #4f46e5; padding-bottom: 8pt }
  header p { margin: 0; color: #4f46e5; font-weight: 700 }
  h1 { font-size: 20pt; line-height: 1.2; margin: 2pt 0 6pt }
  h2 { font-size: 12pt; margin: 18pt 0 3pt }
  h2, .note { break-after: avoid }
  .note, dt, th, figcaption { color: #5b6779; font-size: 8.5pt }
  .note { margin: 0 0 3pt }
  dl { display: flex; flex-wrap: wrap; gap: 5pt 18pt; margin: 0 }
  dd { margin: 0 }
  .totals { display: grid; grid-template-columns: repeat(auto-fill, minmax(40mm, 1fr)); gap: 6pt; margin-top: 12pt }
  .totals div { border: 0.75pt solid #d4d4d8; border-radius: 6pt; padding: 6pt 8pt }
  .totals dd { font-size: 13pt; font-weight: 700 }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { text-align: left; vertical-align: top; padding: 2.5pt 10pt 2.5pt 0; border-bottom: 0.5pt solid #e4e4e7 }
  th { border-bottom-color: #808b9d; overflow-wrap: normal }
  td.short { white-space: nowrap }
  .figure { text-align: right; padding: 2.5pt 0 2.5pt 10pt }
  tr, figure { break-inside: avoid }
  figure { display: inline-block; vertical-align: top; width: 48%; margin: 4pt 1% 8pt 0 }
  img { display: block; max-width: 100%; max-height: 72mm; border-radius: 4pt }
</style>
<header>
  <p>{{title}}</p>
  <h1>{{site}}</h1>
  <dl>{{#heading}}<div><dt>{{label}}</dt><dd>{{text}}</dd></div>{{/heading}}</dl>
</header>
<main>
<dl class="totals">{{#totals}}<div><dt>{{label}}</dt><dd>{{text}}</dd></div>{{/totals}}</dl>
{{#tables}}
<h2>{{name}}</h2>
{{#note}}<p class="note">{{note}}</p>{{/note}}
<table>
<thead><tr>{{#columns}}<th class="{{kind}}">{{text}}</th>{{/columns}}</tr></thead>
{{#rows}}
<tr>{{#cells}}<td class="{{kind}}">{{text}}</td>{{/cells}}</tr>
{{/rows}}
</table>
{{/tables}}
{{#photos.length}}<h2>{{photosTitle}}</h2>{{/photos.length}}
{{#photos}}
<figure><img alt="" src="data:image/jpeg;base64,{{{base64}}}"><figcaption>{{caption}}</figcaption></figure>
{{/photos}}
</main>
</html>`;

/** A date or a time is never broken over two lines. */
const LONGEST_UNBROKEN = 'Wed 30 Sep, 07:00'.length;

function writeLength(length: number): string {
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  const parts = [
    (hours > 0 || minutes === 0) && words.hours({ hours }),
    minutes > 0 && words.minutes({ minutes }),
  ];
  return parts.flatMap((part) => (part ? part.message : [])).join(' ');
}

function toText(cell: Cell): string {
  if (cell === null || typeof cell === 'string') return cell ?? '';
  if ('message' in cell) return cell.message;
  if ('day' in cell) return formatDay(cell.day, 'withYear');
  return 'minutes' in cell ? writeLength(cell.minutes) : String(cell.count);
}

function isFigure(cell: Cell | undefined): boolean {
  return !!cell && typeof cell === 'object' && ('minutes' in cell || 'count' in cell);
}

function viewOfCell(cell: Cell): object {
  const text = toText(cell);
  return { text, kind: isFigure(cell) ? 'figure short' : text.length <= LONGEST_UNBROKEN ? 'short' : '' };
}

function viewOfTable({ title, note, columns, rows }: Table): object {
  return {
    name: title.message,
    note: note?.message ?? '',
    columns: columns.map(({ message: text }, place) => ({
      text,
      kind: rows.some((row) => isFigure(row[place])) ? 'figure' : '',
    })),
    rows: rows.map((row) => ({ cells: row.map(viewOfCell) })),
  };
}

function viewOfFact([label, value]: Fact): object {
  return { label: label.message, text: toText(value) };
}

export function toPage({ site, heading, totals, tables, photos }: Statement): string {
  return Mustache.render(PAGE, {
    title: words.title.message,
    site,
    heading: heading.map(viewOfFact),
    totals: totals.map(viewOfFact),
    tables: tables.filter(({ onlyIn }) => onlyIn !== 'spreadsheet').map(viewOfTable),
    photosTitle: words.photos.message,
    photos: photos.map(({ jpeg, cells }) => ({
      base64: Buffer.from(jpeg).toString('base64'),
      caption: cells.map(toText).join(' · '),
    })),
  });
}
