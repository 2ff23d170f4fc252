import type { SlotFills } from '../../components/Slot';
import { DiscardedFields } from './detail/DiscardedFields';
import { FixTask } from './editor/FixTask';
import { DueTasks } from './reassign/DueTasks';
import { HandOverOffer } from './reassign/HandOverOffer';

export const tasksFills: SlotFills = {
  'leave.cover': DueTasks,
  'people.deactivation': HandOverOffer,
  'sync.fix': FixTask,
  'sync.discard': DiscardedFields,
};
