/** What differs from the values that a form opened with, so that saving does not undo somebody else's edit. */
export function changedFields<Values extends object>(opened: Values, saved: Values): Partial<Values> {
  const changed = Object.entries(saved).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
