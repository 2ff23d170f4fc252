import { sql } from 'kysely';
import type { Db } from '../platform/db/schema.ts';

const TASKS_AT_ONCE = 500;

const PAIRS =
  'Æ:AE Œ:OE Þ:TH Ł:L Ø:O Đ:D Ð:D Ħ:H Ŧ:T Ŋ:N Ə:E Ɓ:B Ɗ:D Ɖ:D Ɛ:E Ƙ:K Ɔ:O Ƴ:Y ' +
  '\u0671:\u0627 \u0629:\u0647 \u0649:\u064a \u06cc:\u064a \u06a9:\u0643';
const TYPED_FOR: Record<string, string> = Object.fromEntries(PAIRS.split(' ').map((pair) => pair.split(':')));

/** The rule of core's `search.ts`, as it was released with this migration. */
function foldText(text: string): string {
  if (!/[^ -~\n]/.test(text)) return text.toUpperCase();
  return text
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u00ad\u200b-\u200f\u061c\u202a-\u202e\u2060-\u2069]/g, '')
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .normalize('NFKD')
    .replace(
      /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff]/g,
      '',
    )
    .replace(/[‘’ʻʼ]/g, "'")
    .replace(/[‐-―−]/g, '-')
    .toUpperCase()
    .replace(/[^ -~]/g, (letter) => TYPED_FOR[letter] ?? letter);
}

type Task = Record<'id' | 'title' | 'description', string>;

async function readAfter(db: Db, id: string): Promise<Task[]> {
  const { rows } = await sql<Task>`select id, title, description from tasks
    where length("searchText") != octet_length("searchText") and id > ${id}
    order by id limit ${TASKS_AT_ONCE}`.execute(db);
  return rows;
}

/** More letters are folded now. Text that is all ASCII stays as it is. */
export default async function foldTasksAgain(db: Db): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const tasks = await readAfter(db, after);
    for (const { id, title, description } of tasks) {
      const folded = foldText(`${title}\n${description}`);
      await sql`update tasks set "searchText" = ${folded} where id = ${id}`.execute(db);
    }
    after = tasks.at(-1)?.id;
  }
}
