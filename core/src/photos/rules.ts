import { Refusal } from '../errors.ts';
import type { Viewer } from '../permissions.ts';
import { mayManageTask } from '../tasks/rules.ts';
import type { Task } from '../tasks/schemas.ts';
import { MAX_INSTRUCTION_PHOTOS, MAX_PHOTOS_PER_TASK } from './limits.ts';
import { photosMessages } from './messages.ts';
import type { Photo, PhotoPlace } from './schemas.ts';

export type Placement = Pick<Photo, 'kind' | 'stepId' | 'noteId'>;

export const ON_INSTRUCTIONS: Placement = { kind: 'instructions', stepId: null, noteId: null };

/** A step may be taken off while its photo waits on a phone, and the photo is not lost for that. */
export function placePhoto(
  { checklist }: Pick<Task, 'checklist'>,
  { stepId, noteId, instructions }: PhotoPlace,
): Placement {
  if (instructions === 'true') return ON_INSTRUCTIONS;
  if (noteId) return { kind: 'note', stepId: null, noteId };
  const step = checklist.find(({ id }) => id === stepId);
  return { kind: step ? 'step' : 'task', stepId: step?.id ?? null, noteId: null };
}

/** `present` are the task's or the series' own photos. */
export function requireRoomForPhoto(present: readonly Pick<Photo, 'kind'>[], kind: Photo['kind']): void {
  if (present.length >= MAX_PHOTOS_PER_TASK)
    throw new Refusal('limit_reached', photosMessages.taskFull({ count: MAX_PHOTOS_PER_TASK }));
  if (
    kind === 'instructions' &&
    present.filter((each) => each.kind === kind).length >= MAX_INSTRUCTION_PHOTOS
  )
    throw new Refusal('limit_reached', photosMessages.instructionsFull({ count: MAX_INSTRUCTION_PHOTOS }));
}

/** From a task that the viewer sees. A step's photo is what let the task be done, so after that it is a manager's to remove. */
export function mayRemovePhoto(
  viewer: Viewer,
  task: Pick<Task, 'branchId' | 'status'>,
  photo: Pick<Photo, 'kind' | 'addedBy' | 'seriesId'>,
): boolean {
  if (photo.seriesId) return false;
  if (mayManageTask(viewer, task)) return true;
  const isProof = photo.kind === 'step' && task.status === 'done';
  return photo.addedBy === viewer.member.id && photo.kind !== 'instructions' && !isProof;
}
