import { typedDue } from '@gig/core/tasks/form';
import { newTask } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useZone } from '../../../services/clock';
import { fixNewTask, type NewTaskWrite } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { TaskEditor } from './TaskEditor';
import { reasonOf } from '../../sync/describeWrite';

/** The task editor, opened with a new task that was not accepted. */
export function FixTask({ write, onClose }: { write: NewTaskWrite; onClose: () => void }): ReactElement {
  const { member } = useMembership();
  const zone = useZone();
  const { id, dueAt, checklist, ...work } = newTask.parse(write.body);
  return (
    <TaskEditor
      defaults={{
        ...work,
        ...typedDue(dueAt, zone),
        checklist: checklist.map(({ id = '', text }) => ({ id, text })),
      }}
      fixing={{ reason: reasonOf(write), onSave: (fields) => fixNewTask(member, write, fields) }}
      onClose={onClose}
    />
  );
}
