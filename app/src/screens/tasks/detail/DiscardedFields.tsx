import { type ReactElement } from 'react';
import type { QueuedWrite } from '../../../services/queue/queuedWrite';
import { isTaskWrite } from '../../../services/tasks/overlay';
import { WrittenFields } from './Conflicts';

export function DiscardedFields({ write }: { write: QueuedWrite }): ReactElement | null {
  return isTaskWrite(write) ? <WrittenFields write={write} /> : null;
}
