import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema.ts';

class Slot {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * A query that is built once for each set of names in `values`, since building one costs more than running it.
 * For those that every request or punch runs. `build` gets stand-ins, which it may only hand to the query.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();

  return async (db, values) => {
    const names = Object.keys(values);
    // One process may use both databases, and they number their parameters differently.
    const shape = `${db.getExecutor().adapter.constructor.name} ${names}`;
    let query = queries.get(shape);
    if (!query) {
      query = build(db, Object.fromEntries(names.map((name) => [name, new Slot(name)])) as Values).compile();
      queries.set(shape, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
