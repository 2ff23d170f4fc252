import type { Role } from 'react-native';

// What a browser needs for its keyboard, pointer and screen readers. A phone's system does most of it by itself.

export interface Control {
  role: Role;
  /** What a screen reader says after the label. */
  hint?: string;
  /** Shown under a resting pointer. */
  tooltip?: string;
}

export function controlProps({ hint }: Control): object {
  return { accessibilityHint: hint };
}

export const outOfTabOrder: object = { tabIndex: -1 };

export function useSheetFocus(): void {}

/** Gives the props of the screen's main heading. */
export function usePageTitle(_title: string): object {
  return {};
}
