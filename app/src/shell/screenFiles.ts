import type { ComponentType } from 'react';

const files = require.context('../screens', true, /Screen\.tsx$/);

/** What every file named `…Screen.tsx` exports. Metro finds them, so only its section has to name a screen. */
export const screenFiles = files.keys().map((file) => files<Record<string, ComponentType>>(file));
