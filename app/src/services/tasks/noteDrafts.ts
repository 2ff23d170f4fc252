import type { NamedTask } from '@gig/core/tasks/schemas';
import { create } from 'zustand';
import { useMembership } from '../../stores/session';

export interface NoteDraft {
  text: string;
  /** Kept, so that the note can still be sent if the task is taken away meanwhile. */
  task: NamedTask;
}

// Outside the screens, since a notice or a tab takes a task out of view with no question.
const useDrafts = create<Record<string, NoteDraft | undefined>>(() => ({}));

/** What the person has typed of a note on this task, until they send or discard it or the app ends. */
export function useNoteDraft(taskId = ''): [NoteDraft | undefined, (draft?: NoteDraft) => void] {
  const key = `${useMembership().member.id} ${taskId}`;
  return [useDrafts((drafts) => drafts[key]), (draft) => useDrafts.setState({ [key]: draft })];
}
