import type { ViewStyle } from 'react-native';
import { create } from 'zustand';

/** A little over the longest gap that the platforms count as a double tap. */
const GUARD_MS = 600;
const DEAF: ViewStyle = { pointerEvents: 'none' };

// Shared by the whole app, since the second tap lands on whatever has taken the first one's place.
const useGuard = create(() => ({ isUp: false }));

export function raiseTapGuard(): void {
  if (useGuard.getState().isUp) return;
  useGuard.setState({ isUp: true });
  setTimeout(() => useGuard.setState({ isUp: false }), GUARD_MS);
}

/** Runs the press, unless another guarded one came a moment ago. */
export function guardPress(press: () => void): void {
  if (useGuard.getState().isUp) return;
  raiseTapGuard();
  press();
}

/** A style that lets no tap in for a moment after a guarded press. */
export function useTapGuard(isGuarded = true): ViewStyle | undefined {
  return useGuard(({ isUp }) => isUp && isGuarded) ? DEAF : undefined;
}
