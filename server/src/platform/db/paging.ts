import { invalidField } from '@gig/core/errors';
import type { Page, PageQuery } from '@gig/core/fields';
import { compareText, orderOfName } from '@gig/core/names';
import { commonServerMessages } from '@gig/core/serverMessages';
import { sql, type SelectQueryBuilder } from 'kysely';

export interface PageOrder {
  /** Selected text columns that are never null. The last one is unique. */
  by: readonly string[];
  direction?: 'asc' | 'desc';
}

export function readCursor(cursor: string, length: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  if (values.length !== length) throw invalidField('cursor', commonServerMessages.foreignCursor);
  return values;
}

export function writeCursor(values: readonly unknown[]): string {
  return Buffer.from(values.join('\0')).toString('base64url');
}

/** The rows of a page, and one more if there is a next. */
export function selectPage<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  { by, direction = 'asc' }: PageOrder,
): SelectQueryBuilder<Schema, Table, Row> {
  const columns = by.map((name) => sql.ref(name));
  const first = columns
    .reduce((ordered, column) => ordered.orderBy(column, direction), query)
    .limit(limit + 1);
  if (!cursor) return first;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return first.where(
    sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`,
  );
}

/** Pages by key rather than by offset, so a page costs the same at any depth and new rows shift nothing. */
export async function readPage<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  page: PageQuery,
  order: PageOrder,
): Promise<Page<Row>> {
  const [{ limit }, { by }] = [page, order];
  const rows = (await selectPage(query, page, order).execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const last = rows[limit - 1] as Record<string, string>;
  const key = by.map((name) => last[name.slice(name.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), nextCursor: writeCursor(key) };
}

/**
 * As `readPage`, in order of a name. No collation gives that order on both databases, so the names alone are read
 * and sorted here. It suits lists that an organisation's limits keep to some thousands.
 */
export async function readPageByName<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  nameColumn: string,
): Promise<Page<Row>> {
  type Place = { id: string; name: string; order: string };
  const placeOf = (name: string, id: string): Place => ({ id, name, order: orderOfName(name) });
  const compare = (one: Place, other: Place): number =>
    compareText(one.order, other.order) || compareText(one.id, other.id);

  const named = query
    .clearSelect()
    .select([sql<string>`id`.as('id'), sql.ref<string>(nameColumn).as('name')]);
  let places = (await named.$castTo<Omit<Place, 'order'>>().execute()).map(({ id, name }) =>
    placeOf(name, id),
  );
  if (cursor) {
    const [name = '', id = ''] = readCursor(cursor, 2);
    const last = placeOf(name, id);
    places = places.filter((place) => compare(place, last) > 0);
  }
  const page = places.sort(compare).slice(0, limit);
  const last = page.at(-1);
  if (!last) return { items: [], nextCursor: null };

  const rows = (await query
    .where(sql<boolean>`id in (${sql.join(page.map(({ id }) => id))})`)
    .execute()) as Row[];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return {
    items: page.flatMap(({ id }) => byId.get(id) ?? []),
    nextCursor: places.length > limit ? writeCursor([last.name, last.id]) : null,
  };
}
