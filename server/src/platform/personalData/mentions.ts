import { sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../db/schema.ts';
import type { Eraser } from './eraser.ts';

/** A person's name and address, wherever anybody in one organisation typed them. */
export interface Mentions {
  /** Narrows a search to the rows worth reading. The columns may hold JSON. */
  mayBeIn(...columns: string[]): Expression<SqlBool>;
  replaceIn(text: string): string;
}

export function mentionsOf(phrases: readonly string[], replacement: string): Mentions {
  const spellings = phrases.map((phrase) => phrase.split(/\s+/).map(RegExp.escape).join('\\s+'));
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(${spellings.join('|')})(?![\\p{L}\\p{N}])`, 'giu');
  // The two databases agree on letter case within ASCII alone, so any other character is left open.
  const outlines = phrases.map((phrase) => `%${phrase.replace(/[^a-z\d]+/gi, '_%').toLowerCase()}%`);
  return {
    mayBeIn(...columns) {
      const matches = columns.flatMap((column) =>
        outlines.map((outline) => sql`lower(${sql.ref(column)}) like ${outline}`),
      );
      return sql`(${sql.join(matches, sql` or `)})`;
    },
    replaceIn: (text) => text.replace(pattern, replacement),
  };
}

type ColumnOf<Table extends keyof Tables> = keyof Tables[Table] & string;

/** For a column of plain text. `key` names the columns that tell its rows apart. */
export function replaceMentions<Table extends keyof Tables>(
  eraser: Eraser,
  mentions: Mentions,
  table: Table,
  column: ColumnOf<Table>,
  key: readonly string[] = ['id'],
): Promise<void> {
  const [rowsOf, text] = [sql.table(table), sql.ref(column)];
  const keyColumns = sql.join(key.map((name) => sql.ref(name)));
  const where = sql<SqlBool>`${text} != '' and ${mentions.mayBeIn(column)}`;
  return eraser.change({ table, where, key }, async (db, these) => {
    const { rows } = await sql<{ said: string } & Record<string, unknown>>`
      select ${keyColumns}, ${text} as said from ${rowsOf} where ${these}`.execute(db);
    for (const row of rows) {
      const replaced = mentions.replaceIn(row.said);
      if (replaced === row.said) continue;
      await sql`update ${rowsOf} set ${text} = ${replaced}
        where (${keyColumns}) = (${sql.join(key.map((name) => row[name]))})`.execute(db);
    }
  });
}
