/** Hours to two places. Sum whole minutes first: this is the only rounding. */
export function decimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}
