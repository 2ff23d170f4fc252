import type { Kysely } from 'kysely';

/** Whoever owns a table adds its row type to this, as a module does in its `tables.ts`. */
export interface Tables {
  migrations: { name: string };
}

export type Db = Kysely<Tables>;
