import { photoRoutes, seriesPhotoRoutes } from '@gig/core/photos/routes';
import { ON_INSTRUCTIONS, type Placement } from '@gig/core/photos/rules';
import type { Photo, PhotoPlace } from '@gig/core/photos/schemas';
import { useMembership } from '../../stores/session';
import { useApi, type Loadable } from '../api';
import { isWriteOf, type QueuedWrite } from '../queue/queuedWrite';
import { useUnsentWrites } from '../queue/writes';

/** The task whose photos these are, or the series. */
export interface Album {
  id: string;
  isSeries?: boolean;
}

export interface ShownPhoto extends Placement, Pick<Photo, 'id' | 'seriesId' | 'addedBy' | 'addedAt'> {
  addedByName: string;
  /** Until the server has it. */
  write?: QueuedWrite;
}

export function routesOf({ isSeries }: Album): typeof photoRoutes | typeof seriesPhotoRoutes {
  return isSeries ? seriesPhotoRoutes : photoRoutes;
}

export function isUpload(write: QueuedWrite): boolean {
  return isWriteOf(write, photoRoutes.add) || isWriteOf(write, seriesPhotoRoutes.add);
}

export function photoOf(write: QueuedWrite, addedBy: string, addedByName: string): ShownPhoto {
  const { stepId = null, noteId = null, instructions } = (write.query ?? {}) as PhotoPlace;
  const seriesId = write.path === seriesPhotoRoutes.add.path ? (write.params.id ?? null) : null;
  const kind = noteId ? 'note' : stepId ? 'step' : 'task';
  return {
    ...(instructions || seriesId ? ON_INSTRUCTIONS : { kind, stepId, noteId }),
    id: write.key,
    seriesId,
    addedBy,
    addedByName,
    addedAt: write.madeAt,
    write: write.state === 'delivered' ? undefined : write,
  };
}

/** The server's photos, then the person's own that are on their way or were refused, less those being removed. */
export function usePhotos(album: Album | undefined): Loadable<ShownPhoto[]> & { data: ShownPhoto[] } {
  const { member } = useMembership();
  const { id = '' } = album ?? {};
  const routes = routesOf({ ...album, id });
  const read = useApi(routes.list, { params: { id } }, { offline: true, enabled: !!album });
  const refused = useUnsentWrites().filter((write) => write.state === 'failed' && isUpload(write));
  const writes = [...read.unseen, ...refused].filter(({ params }) => params.id === id);

  const { items = [], names = {} } = read.data ?? {};
  const listed = items.map((photo) => ({ ...photo, addedByName: names[photo.addedBy] ?? '' }));
  const own = writes
    .filter((write) => isUpload(write) && !items.some((photo) => photo.id === write.key))
    .map((write) => photoOf(write, member.id, member.displayName));
  const removed = writes
    .filter((write) => isWriteOf(write, routes.remove))
    .map(({ params }) => params.photoId);
  return { ...read, data: [...listed, ...own].filter((photo) => !removed.includes(photo.id)) };
}
