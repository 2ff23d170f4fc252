import type { ReactElement } from 'react';
import { isUpload } from '../../services/photos/album';
import type { QueuedWrite } from '../../services/queue/queuedWrite';
import { PhotoStrip } from './PhotoStrip';

/** Among the unsent items, where it can still be seen and saved once its task is out of reach. */
export function UnsentPhoto({ write }: { write: QueuedWrite }): ReactElement | null {
  if (!isUpload(write)) return null;
  return (
    <PhotoStrip photos={[{ id: write.key, album: { id: write.params.id ?? '' }, caption: write.label }]} />
  );
}
