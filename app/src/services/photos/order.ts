import type { WriteDetails } from '../queue/queuedWrite.ts';

/** How a photo bears on its task. */
export interface Bearing {
  id: string;
  /** The task cannot be done without it. */
  isProof?: boolean;
  /** The task was made along with it, so they are refused and retried together. */
  isNew?: boolean;
}

/** The subject of the queued photos that a task's steps need. Its Done lets them go first, and nothing else waits. */
export function proofOf(taskId: string): string {
  return `${taskId} proof`;
}

/** A photo waits for its task or its note, if that is still in the queue. */
export function orderOfUpload(photoId: string, { id, isProof, isNew }: Bearing): Omit<WriteDetails, 'label'> {
  return { subject: isProof ? proofOf(id) : photoId, [isNew ? 'dependsOn' : 'after']: [id] };
}
