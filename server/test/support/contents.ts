import Database from 'better-sqlite3';

/** Every row in a SQLite file, its search index aside, in an order that does not depend on how it was written. */
export function contentsOf(file) {
  const connection = new Database(file, { readonly: true });
  const tables = connection.prepare(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%' and name not like 'search%'",
  );
  const rowsOf = (table) =>
    connection
      .prepare(`select * from "${table}"`)
      .all()
      .map((row) => JSON.stringify(row))
      .sort();
  const contents = Object.fromEntries(
    tables
      .pluck()
      .all()
      .map((table) => [table, rowsOf(table)]),
  );
  connection.close();
  return contents;
}
