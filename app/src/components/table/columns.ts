import { inNameOrder } from '@gig/core/names';
import type { ReactNode } from 'react';

export interface TableColumn<Item> {
  key: string;
  title: string;
  text: (item: Item) => string;
  /** Stands in place of the text, such as a chip. */
  draw?: (item: Item) => ReactNode;
  /** Makes it a column of figures: right-aligned, sorted by this, and left off a phone's card where it is 0. */
  figure?: (item: Item) => number;
  /** For text that does not sort as it reads, such as a date. */
  sortText?: (item: Item) => string;
  /** Words the sum of the figures, for the row of totals. */
  total?: (sum: number) => string;
  /** Its part of the width, where a figure has 1 and text 2. */
  share?: number;
}

/** The first column names the row. */
export type TableColumns<Item> = readonly [TableColumn<Item>, ...TableColumn<Item>[]];

export interface Sorting {
  key: string;
  isRising: boolean;
}

export function sortItems<Item>(
  items: readonly Item[],
  columns: TableColumns<Item>,
  sorting: Sorting | undefined,
): readonly Item[] {
  const column = columns.find(({ key }) => key === sorting?.key);
  if (!column || !sorting) return items;
  const { figure, sortText, text } = column;
  if (figure) return [...items].sort((a, b) => (figure(a) - figure(b)) * (sorting.isRising ? 1 : -1));
  const rising = inNameOrder([...items], sortText ?? text);
  return sorting.isRising ? rising : rising.reverse();
}

export function totalOf<Item>(
  { figure, total }: TableColumn<Item>,
  items: readonly Item[],
): string | undefined {
  return figure && total?.(items.reduce((sum, item) => sum + figure(item), 0));
}

export interface Ticks<Item> {
  ids: ReadonlySet<string>;
  onChange: (ids: ReadonlySet<string>) => void;
  /** A row that this denies has no tick. */
  allows?: (item: Item) => boolean;
}

export interface TableProps<Item> {
  label: string;
  columns: TableColumns<Item>;
  items: readonly Item[];
  /** What a screen reader calls a row, where its first column does not tell it from the others. */
  nameOf?: (item: Item) => string;
  onOpen?: (item: Item) => void;
  /** The row whose detail shows. */
  openId?: string;
  ticks?: Ticks<Item>;
  /** For a list that comes in pages. */
  onEndReached?: () => void;
}
