import { foldText } from './search.ts';

const NUMBER_WIDTH = 10;

/**
 * Compares as a dictionary does: de Vries, Émile, Gate 2, Gate 10, O'Brien, Zoe. No locale has a say, so the order is
 * the same on every device and database.
 */
export function orderOfName(name: string): string {
  return foldText(name)
    .replace(/['".,()]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim()
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareText(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}

/** Those with one name keep the order that they came in. */
export function inNameOrder<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  return items
    .map((item, index) => ({ item, index, order: orderOfName(nameOf(item)) }))
    .sort((one, other) => compareText(one.order, other.order) || one.index - other.index)
    .map(({ item }) => item);
}
