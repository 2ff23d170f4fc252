import type { Page, PageQuery } from '@gig/core/fields';
import type { Reading } from '../http/context.ts';
import type { Modules } from '../module.ts';

type Reader<Query, Answer> = (reading: Reading, query: Query, modules: Modules) => Promise<Answer>;

/** A read whose work grows with an organisation. It answers with the text to send. */
export type LongRead<Query> = Reader<Query, string>;

/** Answers with a file's bytes, and so runs only in a thread. */
export type FileRead<Query> = Reader<Query, string | Uint8Array>;

export function asJson<Query>(read: Reader<Query, unknown>): LongRead<Query> {
  return async (reading, query, modules) => JSON.stringify(await read(reading, query, modules));
}

const ITEMS_PER_STEP = 50;
const LONG_PAGE_LENGTH = 750_000;

/** For items that can each hold many kilobytes: a page ends early, with its cursor, once it is long. */
export function asShortPage<Query extends PageQuery>(read: Reader<Query, Page<unknown>>): LongRead<Query> {
  return async (reading, query, modules) => {
    const items: string[] = [];
    let cursor: string | null | undefined = query.cursor;
    for (let length = 0; cursor !== null && items.length < query.limit && length < LONG_PAGE_LENGTH;) {
      const limit = Math.min(query.limit - items.length, ITEMS_PER_STEP);
      const page: Page<unknown> = await read(reading, { ...query, limit, cursor }, modules);
      for (const item of page.items.map((each) => JSON.stringify(each))) {
        items.push(item);
        length += item.length;
      }
      cursor = page.nextCursor;
    }
    return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(cursor)}}`;
  };
}

/** A thread is told which read to run by its place in this list. */
export function longReadsOf(modules: Modules): FileRead<never>[] {
  return modules.flatMap(({ longReads = {} }) => Object.values(longReads));
}
