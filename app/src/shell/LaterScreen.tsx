import type { ReactElement } from 'react';
import * as screens from './laterScreens';

/** A screen that is not needed to open the app. A phone has its code with it all the same. */
export function LaterScreen({ name }: { name: keyof typeof screens }): ReactElement {
  const Shown = screens[name];
  return <Shown />;
}

export function fetchLaterScreens(): void {}
