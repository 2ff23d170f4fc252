/** The subject of the queued photos that a task's steps need. Its Done lets them go first, and nothing else waits. */
export function proofOf(taskId: string): string {
  return `${taskId} proof`;
}
