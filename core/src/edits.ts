import * as z from 'zod';
import { editClash } from './errors.ts';
import { commonMessages } from './messages.ts';

/** A field of every edit's body. */
export const seen = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    'What each changed field held when it was read. If somebody has changed it since, the answer is 409 version_conflict, with their values in `theirs`.',
  );

export type Values = Record<string, unknown>;

/** The fields that somebody changed, and what they saw in each before. */
export type Edit<Fields> = Partial<Fields> & { seen?: Values };

export type Winner = 'mine' | 'theirs';

/** Joins two people's changes to one field. Where they cannot both hold, it follows `winner` or gives undefined. */
export type Merge<Value> = (seen: unknown, mine: Value, theirs: Value, winner?: Winner) => Value | undefined;
export type Merges<Fields> = { [Name in keyof Fields]?: Merge<NonNullable<Fields[Name]>> };

/** It goes only as deep as `known`, so the other may be anything that a client sent. */
export function isSame(known: unknown, other: unknown): boolean {
  if (typeof known !== 'object' || typeof other !== 'object' || !known || !other)
    return (known ?? null) === (other ?? null);
  const isSameAt = (name: string): boolean => isSame((known as Values)[name], (other as Values)[name]);
  return (
    Object.keys(known).every(isSameAt) && Object.keys(other).every((name) => name in known || isSameAt(name))
  );
}

/** What a form sends: only what differs from the values that it opened with. */
export function editBetween<Fields extends object>(opened: Fields, saved: Partial<Fields>): Edit<Fields> {
  const before = opened as Values;
  const changed = Object.entries(saved).filter(
    ([name, value]) => value !== undefined && !isSame(before[name], value),
  );
  const seenValues = Object.fromEntries(changed.map(([name]) => [name, before[name] ?? null]));
  return { ...(Object.fromEntries(changed) as Partial<Fields>), seen: seenValues };
}

/** For a list in no order, such as of ids: what either person added is added, and what either removed is removed. */
export function mergeSets<Item>(seenItems: unknown, mine: Item[], theirs: Item[]): Item[] | undefined {
  if (!Array.isArray(seenItems)) return undefined;
  const before = new Set(seenItems);
  const kept = theirs.filter((item) => mine.includes(item) || !before.has(item));
  return [...new Set([...kept, ...mine.filter((item) => !before.has(item))])];
}

/**
 * The changes to store, given what the record holds now. A field that somebody else changed meanwhile is merged if
 * `merges` knows how. Otherwise the whole edit is refused, with their values.
 */
export function mergeEdit<Sent extends { seen?: Values }>(
  current: object,
  { seen: seenValues = {}, ...sent }: Sent,
  merges: Merges<Sent> = {},
): Omit<Sent, 'seen'> {
  const changes: Values = { ...sent };
  const theirs: Values = {};
  for (const [name, mine] of Object.entries(changes)) {
    const stored = (current as Values)[name];
    const isChecked = mine !== undefined && name in seenValues && name in current;
    if (!isChecked || isSame(stored, seenValues[name]) || isSame(stored, mine)) continue;
    const merge = (merges as Record<string, Merge<unknown> | undefined>)[name];
    changes[name] = merge?.(seenValues[name], mine, stored);
    if (changes[name] === undefined) theirs[name] = stored ?? null;
  }
  if (Object.keys(theirs).length === 0) return changes as Omit<Sent, 'seen'>;
  throw editClash(commonMessages.changedMeanwhile, theirs);
}

/**
 * The edit to send again after a clash: the fields in `kept` replace theirs, and the other clashing ones are let go.
 * In a field that `merges` knows, the choice decides only the part that clashes.
 */
export function settleClash<Sent extends { seen?: Values }>(
  edit: Sent,
  theirs: Values,
  kept: readonly string[],
  merges: object = {},
): Sent {
  const joined: Values = {};
  for (const [name, merge] of Object.entries(merges as Record<string, Merge<unknown>>)) {
    const winner = kept.includes(name) ? 'mine' : 'theirs';
    const value = name in theirs && merge(edit.seen?.[name], (edit as Values)[name], theirs[name], winner);
    if (value) joined[name] = value;
  }
  const stays = ([name]: [string, unknown]): boolean =>
    !(name in theirs) || name in joined || kept.includes(name);
  const seenNow = Object.entries({ ...edit.seen, ...theirs }).filter(stays);
  return {
    ...Object.fromEntries(Object.entries({ ...edit, ...joined }).filter(stays)),
    seen: Object.fromEntries(seenNow),
  } as Sent;
}
