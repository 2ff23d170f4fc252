import {
  accessSync,
  closeSync,
  constants,
  existsSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../../settings.ts';
import { readApplied, type Migrations } from '../migrate.ts';
import { withKysely } from '../sqliteKysely.ts';

/** Told what is being done, as it happens. */
export type Progress = (line: string) => void;

/** Sorts by time, and is a valid file name on every system. */
export function timeStamp(): string {
  return new Date().toISOString().replace(/[-:.]/g, '');
}

function flush(fileOrFolder: string): void {
  const descriptor = openSync(fileOrFolder, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** The file appears under its name whole and on disk, or not at all. */
export async function writeWhole(file: string, write: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  closeSync(openSync(draft, 'wx', 0o600));
  try {
    await write(draft);
    flush(draft);
    renameSync(draft, file);
    flush(path.dirname(file));
  } finally {
    rmSync(draft, { force: true });
  }
}

export async function withFile<Result>(
  file: string,
  options: Database.Options,
  work: (connection: Database.Database) => Result | Promise<Result>,
): Promise<Result> {
  const connection = new Database(file, options);
  try {
    return await work(connection);
  } finally {
    connection.close();
  }
}

/** One moment of a database that may be in use, without its free pages. */
export function snapshot(source: string, target: string): Promise<void> {
  return withFile(source, { readonly: true }, (from) => void from.prepare('vacuum into ?').run(target));
}

/** Refuses a file that is damaged, is not ours, or comes from a newer release. */
export async function requireSound(file: string, migrations: Migrations, name = file): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${name}.`);
  if (statSync(file).isDirectory()) throw new OperatorError(`${name} is a folder. Give one of its files.`);
  // SQLite's own refusal names neither the file nor the reason.
  accessSync(file, constants.R_OK);
  const unsound = new OperatorError(`${name} is damaged, or is not a Gig Workforce database.`);
  await withFile(file, { readonly: true }, async (connection) => {
    await readApplied(withKysely(connection), migrations);
    if (connection.pragma('integrity_check', { simple: true }) !== 'ok') throw unsound;
    if (connection.pragma('foreign_key_check', { simple: true }) !== undefined) throw unsound;
  }).catch((error: unknown) => {
    throw error instanceof Database.SqliteError && /NOTADB|CORRUPT|ERROR/.test(error.code) ? unsound : error;
  });
}

/** Every table that holds records, each after those that it refers to. The search tables fill themselves. */
export function tablesOf(connection: Database.Database): string[] {
  const names = connection
    .prepare<[], string>(
      `select name from sqlite_schema
        where type = 'table' and name not like 'sqlite_%' and name not like 'search%' and name != 'migrations'`,
    )
    .pluck();
  const parentsOf = connection
    .prepare<[string], string>('select "table" from pragma_foreign_key_list(?)')
    .pluck();
  const seen = new Set<string>();
  const withParents = (name: string): string[] => {
    if (seen.has(name)) return [];
    seen.add(name);
    return [...parentsOf.all(name).flatMap(withParents), name];
  };
  return names.all().flatMap(withParents);
}
