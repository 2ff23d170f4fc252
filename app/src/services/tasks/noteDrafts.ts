import type { NamedTask } from '@gig/core/tasks/schemas';
import { create } from 'zustand';
import { useMembership } from '../../stores/session';
import type { DraftPhoto } from '../photos/uploads';

export interface NoteDraft {
  text: string;
  photos: readonly DraftPhoto[];
  /** Kept, so that the note can still be sent if the task is taken away meanwhile. */
  task: NamedTask;
}

type Change = Pick<NoteDraft, 'task'> & Partial<NoteDraft>;

export function isStarted(draft: NoteDraft | undefined): boolean {
  return !!draft && (!!draft.text.trim() || draft.photos.length > 0);
}

// Outside the screens, since a notice or a tab takes a task out of view with no question.
const useDrafts = create<Record<string, NoteDraft | undefined>>(() => ({}));

/** What the person has typed of a note on this task, until they send or discard it or the app ends. */
export function useNoteDraft(taskId = ''): [NoteDraft | undefined, (change?: Change) => void] {
  const key = `${useMembership().member.id} ${taskId}`;
  const update = (change?: Change): void =>
    useDrafts.setState((drafts) => ({
      [key]: change && { text: '', photos: [], ...drafts[key], ...change },
    }));
  return [useDrafts((drafts) => drafts[key]), update];
}
