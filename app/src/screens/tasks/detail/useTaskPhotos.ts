import { MAX_PHOTOS_PER_TASK } from '@gig/core/photos/limits';
import { mayRemovePhoto } from '@gig/core/photos/rules';
import type { ChecklistItem, NamedTaskEvent, Task } from '@gig/core/tasks/schemas';
import { Unreachable } from '../../../services/api/transport';
import { usePhotos, type ShownPhoto } from '../../../services/photos/album';
import { queueUploads, storePictures } from '../../../services/photos/uploads';
import { useMembership } from '../../../stores/session';
import { useViewed, type Viewed } from '../../photos';

export interface TaskPhotos {
  /** Those of a step or a note, by its id, of the `instructions`, or of the `task` itself. */
  at: (place: string) => Viewed[];
  room: number;
  add: (pictures: string[], step?: ChecklistItem) => Promise<void>;
  /** The list did not come, so only the person's unsent ones are known. */
  isOutOfReach: boolean;
}

export function useTaskPhotos(task: Task, history: NamedTaskEvent[] = []): TaskPhotos {
  const membership = useMembership();
  const album = { id: task.id, title: task.title };
  const { data: photos, error } = usePhotos(album);
  const view = useViewed(album, (photo) => mayRemovePhoto(membership, task, photo));
  const shownIds = [...task.checklist, ...history].map(({ id }) => id);

  // One whose step or note is gone shows with the task's own.
  function placeOf({ kind, stepId, noteId }: ShownPhoto): string {
    const id = stepId ?? noteId ?? '';
    return kind === 'instructions' ? kind : shownIds.includes(id) ? id : 'task';
  }
  return {
    at: (place) => view(photos.filter((photo) => placeOf(photo) === place)),
    room: MAX_PHOTOS_PER_TASK - photos.filter(({ seriesId }) => !seriesId).length,
    add: async (pictures, step) =>
      queueUploads(await storePictures(pictures), {
        ...album,
        place: { stepId: step?.id },
        isProof: step?.needsPhoto,
      }),
    isOutOfReach: error instanceof Unreachable && photos.every(({ write }) => write),
  };
}
