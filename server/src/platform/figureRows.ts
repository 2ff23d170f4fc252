import { wholePercent } from '@gig/core/reports/rates';
import type { Cell } from './csv.ts';

// A report's file has one figure on each row: whose it is, what it is called, and its value.

export const NO_BRANCH_NAME = 'No branch';
export const TOTAL = [null, 'Total'];

export type Figures = Record<string, Cell>;

export function figureRows(subject: Cell[], figures: Figures): Cell[][] {
  return Object.entries(figures).map((figure) => [...subject, ...figure]);
}

export function percent(rate: number | null): Cell {
  return rate === null ? null : wholePercent(rate);
}

export function labelled(prefix: string, counts: Record<string, number>): Figures {
  return Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [`${prefix}: ${name.replace('_', ' ')}`, count]),
  );
}
