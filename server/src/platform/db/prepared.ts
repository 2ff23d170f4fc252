import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema.ts';

class Slot {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/** A way to run SQL at once, for a database that has one. Kysely's own way takes a chain of promises. */
export const directRunners = new WeakMap<Db, (sql: string, parameters: unknown[]) => unknown[]>();

/**
 * A query that is built once, since building one costs more than running it. For those that every request or punch
 * runs. `values` has the same names each time, and `build` gets stand-ins for them, which it may only hand to the query.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  // One process may use both databases, and they number their parameters differently.
  const queries = new Map<unknown, CompiledQuery<Row>>();

  return async (db, values) => {
    const executor = db.getExecutor();
    const dialect = executor.adapter.constructor;
    let compiled = queries.get(dialect);
    if (!compiled) {
      const slots = Object.keys(values).map((name) => [name, new Slot(name)]);
      compiled = build(db, Object.fromEntries(slots) as Values).compile();
      queries.set(dialect, compiled);
    }
    const { query, queryId, sql } = compiled;
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    const run = directRunners.get(db);
    if (run) return run(sql, parameters) as Row[];
    return (await executor.executeQuery<Row>({ query, queryId, sql, parameters })).rows;
  };
}
