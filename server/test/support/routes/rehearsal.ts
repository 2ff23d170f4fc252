/** Every row of every table, as text. */
export async function readEveryRow(db, tables) {
  const rows = new Set();
  for (const name of tables)
    for (const row of await db.selectFrom(name).selectAll().execute())
      rows.add(`${name} ${JSON.stringify(row)}`);
  return rows;
}

class RolledBack extends Error {}

/**
 * From now until `end`, each write runs in full and is then rolled back, so every request meets the same data.
 * `beforeRollback` sees the database as a write that succeeded would have left it.
 */
export function rehearseWrites(server, beforeRollback = async () => {}) {
  const { store } = server.services;
  const { write } = store;
  store.write = async (lock, work) => {
    let result;
    await write(lock, async (transaction) => {
      result = await work(transaction);
      await beforeRollback(transaction.db);
      throw new RolledBack();
    }).catch((error) => {
      if (!(error instanceof RolledBack)) throw error;
    });
    return result;
  };
  return { end: () => void (store.write = write) };
}
