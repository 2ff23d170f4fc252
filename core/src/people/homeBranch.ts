/** It stays while it is one of theirs. Otherwise the first of their branches takes over. */
export function homeAmong(branchIds: readonly string[], wanted: string | null): string | null {
  return wanted !== null && branchIds.includes(wanted) ? wanted : (branchIds[0] ?? null);
}
