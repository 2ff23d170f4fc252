import { sql, type RawBuilder } from 'kysely';

const ID_LENGTH = 36;
const SHORTEST_ENDING = 6;

/** Many rows' members as one text, which crosses from the database far quicker than a row for each. */
export interface MemberLists {
  /** An aggregate of the `memberId` column. */
  column: RawBuilder<string | null>;
  idsIn(list: string | null): string[];
}

/**
 * A list names each member by the shortest ending that tells their id from the others, as whole ids take several
 * times as long to split and look up. `everybody` must be the whole organisation, read in the same snapshot.
 */
export function memberLists(everybody: readonly string[], length = SHORTEST_ENDING): MemberLists {
  const idOf = new Map(everybody.map((id) => [id.slice(-length), id]));
  if (idOf.size < everybody.length) return memberLists(everybody, length + 1);
  return {
    column: sql`string_agg(substr("memberId", ${sql.lit(ID_LENGTH - length + 1)}), ',')`,
    idsIn: (list) => list?.split(',').map((ending) => idOf.get(ending) as string) ?? [],
  };
}

export function countInto(counts: Map<string, number>, memberIds: readonly string[]): void {
  for (const memberId of memberIds) counts.set(memberId, (counts.get(memberId) ?? 0) + 1);
}
