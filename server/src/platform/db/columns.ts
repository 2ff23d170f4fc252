// Both databases store the same plain values: text (ids, instants, days, JSON) and numbers.

/** A yes or no. */
export type Bit = 0 | 1;

/** JSON, stored as text. */
export type JsonText = string;

export function toBit(value: boolean): Bit {
  return value ? 1 : 0;
}
