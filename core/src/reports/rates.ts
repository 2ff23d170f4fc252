export function rateOf(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

/** Rounded, but never up to 100 while something is missing, nor down to 0 once something counts. */
export function wholePercent(rate: number): number {
  return rate === 0 || rate === 1 ? rate * 100 : Math.min(99, Math.max(1, Math.round(rate * 100)));
}
