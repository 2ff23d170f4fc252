const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

/** Jittered, so that a crew whose signal returns together does not retry together. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
}
