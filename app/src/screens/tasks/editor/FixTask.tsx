import { typedDue } from '@gig/core/tasks/form';
import { newTask } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { go } from '../../../navigation/go';
import { useZoneOfBranch } from '../../../services/branches/branches';
import type { QueuedWrite } from '../../../services/queue/queuedWrite';
import { isTaskWrite } from '../../../services/tasks/overlay';
import { fixNewTask, useRefusedNewTask, type NewTaskWrite } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { FixButton, reasonOf } from '../../sync';
import { TaskEditor } from './TaskEditor';

/** The task editor, opened with a new task that was not accepted. */
function RefusedTaskEditor({ write, onClose }: { write: NewTaskWrite; onClose: () => void }): ReactElement {
  const { member } = useMembership();
  const { id, dueAt, checklist, ...work } = newTask.parse(write.body);
  const zone = useZoneOfBranch()(work.branchId);
  return (
    <TaskEditor
      defaults={{
        ...work,
        ...typedDue(dueAt, zone),
        checklist: checklist.map(({ id = '', ...step }) => ({ id, ...step })),
      }}
      fixing={{ reason: reasonOf(write), onSave: (fields) => fixNewTask(member, write, fields) }}
      onClose={onClose}
    />
  );
}

/** Opens the editor for a task that was never made, and the task itself for a change to it. */
export function FixTask({ write }: { write: QueuedWrite }): ReactElement | null {
  const { modules } = useMembership().organisation;
  const [isOpen, setOpen] = useState(false);
  const id = modules.tasks && isTaskWrite(write) ? write.subject : undefined;
  const unmade = useRefusedNewTask(id);
  if (!id) return null;
  return (
    <>
      <FixButton write={write} onPress={() => (unmade ? setOpen(true) : go('tasks.detail', { id }))} />
      {isOpen && unmade && <RefusedTaskEditor write={unmade} onClose={() => setOpen(false)} />}
    </>
  );
}
