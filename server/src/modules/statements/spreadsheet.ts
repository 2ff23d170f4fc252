import { statementWords as words } from '@gig/core/statements/serverMessages';
import { toXlsx, type Sheet, type ValueOrCount } from '../../platform/xlsx.ts';
import type { Cell, Statement, Table } from './layout.ts';

/** Hours are not rounded, so that a column adds up to its total. */
function toValue(cell: Cell): ValueOrCount {
  if (cell === null || typeof cell === 'string' || 'count' in cell) return cell;
  if ('message' in cell) return cell.message;
  return 'day' in cell ? new Date(cell.day) : cell.minutes / 60;
}

function toSheet({ columns, rows }: Pick<Table, 'columns' | 'rows'>): Sheet<ValueOrCount> {
  return { titles: columns.map(({ message }) => message), rows: rows.map((row) => row.map(toValue)) };
}

export function toSpreadsheet({ site, heading, totals, tables, photos }: Statement): Promise<Uint8Array> {
  const summary = { columns: [words.title, words.value], rows: [[words.site, site], ...heading, ...totals] };
  const sheets: Record<string, Sheet<ValueOrCount>> = { [words.summary.message]: toSheet(summary) };
  for (const table of tables) if (table.onlyIn !== 'page') sheets[table.title.message] = toSheet(table);
  if (photos.length > 0) {
    const rows = photos.map(({ cells }) => cells);
    const sheet = toSheet({ columns: [words.task, words.date, words.addedAt], rows });
    sheets[words.photos.message] = { ...sheet, pictures: photos };
  }
  return toXlsx(sheets);
}
