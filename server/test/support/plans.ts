import { mock } from 'node:test';
import Database from 'better-sqlite3';

const statementMethods = Object.getPrototypeOf(new Database(':memory:').prepare('select 1'));

/** A clause to a line, and any list of parameters as one. */
function layOut(sql) {
  return sql
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/\+\?(, \+\?)+/g, '+?, …')
    .replaceAll(/ (from|where|(inner|left) join|group by|order by|union|values|set) /g, '\n$1 ')
    .trim();
}

/** Each different query that SQLite runs on this thread during the work, with the steps of its plan. */
export async function queriesOf(work) {
  const spies = ['all', 'run'].map((method) => mock.method(statementMethods, method));
  await work().finally(() => spies.forEach((spy) => spy.mock.restore()));
  const queries = new Map();
  for (const { this: statement, arguments: parameters } of spies.flatMap((spy) => spy.mock.calls)) {
    const explained = statement.database.prepare(`explain query plan ${statement.source}`);
    const plan = explained.all(...parameters).map(({ detail }) => detail);
    const sql = layOut(statement.source);
    if (plan.length > 0) queries.set(sql, { sql, plan });
  }
  return [...queries.values()];
}

export function indexesIn({ plan }) {
  return plan.flatMap((step) => /INDEX (\w+)/.exec(step)?.[1] ?? []);
}

/** The tables that it reads from end to end, each by the name of the index that it reads, if any. */
export function scansIn({ plan }) {
  const subqueries = plan.flatMap((step) => /^(?:CO-ROUTINE|MATERIALIZE) (.*)/.exec(step)?.[1] ?? []);
  return plan.flatMap((step) => {
    if (
      !/^SCAN |^BLOOM FILTER ON |AUTOMATIC|ANY\(/.test(step) ||
      /CONSTANT ROW|VALUES CLAUSE|VIRTUAL TABLE/.test(step)
    )
      return [];
    const subquery = subqueries.findIndex((name) => step === `SCAN ${name}`);
    if (subquery === -1) return /INDEX (\w+)/.exec(step)?.[1] ?? step.replace('SCAN ', '');
    subqueries.splice(subquery, 1);
    return [];
  });
}

export function describeQueries(queries) {
  return queries.map(({ sql, plan }) => [sql, ...plan].join('\n  -- ')).join('\n\n');
}
