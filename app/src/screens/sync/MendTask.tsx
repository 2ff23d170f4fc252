import { typedDue } from '@gig/core/tasks/form';
import { newTask } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useZone } from '../../services/clock';
import { mendNewTask, type NewTaskWrite } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { TaskEditor } from '../tasks/TaskEditor';
import { reasonOf } from './describeWrite';

/** The task editor, opened with a new task that was not accepted. */
export function MendTask({ write, onClose }: { write: NewTaskWrite; onClose: () => void }): ReactElement {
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
      mending={{ reason: reasonOf(write), onSave: (fields) => mendNewTask(member, write, fields) }}
      onClose={onClose}
    />
  );
}
