import { invalidField } from '@gig/core/errors';
import type { Page, PageQuery } from '@gig/core/fields';
import { sql, type SelectQueryBuilder } from 'kysely';

export interface PageOrder {
  /** Selected text columns that are never null. The last one is unique. */
  by: readonly string[];
  direction?: 'asc' | 'desc';
}

function readCursor(cursor: string, length: number): string[] {
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  if (values.length !== length) throw invalidField('cursor', 'This cursor does not belong to this list.');
  return values;
}

/** Pages by key rather than by offset, so a page costs the same at any depth and new rows shift nothing. */
export async function readPage<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  { by, direction = 'asc' }: PageOrder,
): Promise<Page<Row>> {
  const columns = by.map((name) => sql.ref(name));
  let paged = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(
      sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, by.length))})`,
    );
  }
  const rows = (await paged.limit(limit + 1).execute()) as Row[];
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const last = rows[limit - 1] as Record<string, string>;
  const key = by.map((name) => last[name.slice(name.indexOf('.') + 1)]).join('\0');
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(key).toString('base64url') };
}
