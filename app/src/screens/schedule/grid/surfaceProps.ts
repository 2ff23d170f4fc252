import type { PropsWithChildren, ReactNode } from 'react';

export type Command = 'cut' | 'copy' | 'paste' | 'delete';

export interface SurfaceProps extends PropsWithChildren {
  /** Stays in place over the rows. */
  head: ReactNode;
  onEscape: () => void;
}

export interface CellProps extends PropsWithChildren {
  row: number;
  column: number;
  /** Left out where nothing can be dropped. */
  onDrop?: (isCopy: boolean) => void;
}

/** One thing to press in a cell. Its children are only its picture, and the label says all. */
export interface HandleProps extends PropsWithChildren {
  label: string;
  onPress?: () => void;
  /** Left out for what cannot be dragged. */
  onDrag?: () => void;
  onCommand?: (command: Command) => void;
}
