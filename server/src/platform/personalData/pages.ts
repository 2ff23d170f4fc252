import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../db/paging.ts';
import type { Pages } from './personalData.ts';

/** Few enough that a page of the largest tasks is read and written in a few milliseconds. */
export const ITEMS_PER_PAGE = 25;

/** `by` is as for `readPage`, and should follow an index: otherwise each page sorts the whole list. */
export async function* inPages<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  by: readonly string[],
  toItem: (row: Row) => unknown = (row) => row,
): Pages {
  for await (const rows of rowsInPages(query, by)) yield rows.map((row) => toItem(row));
}

export async function* rowsInPages<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  by: readonly string[],
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage(query, { limit: ITEMS_PER_PAGE, cursor }, { by });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** For a list that is always short. */
export async function* inOnePage(read: () => Promise<unknown[]>): Pages {
  yield await read();
}
