import type { SlotFills } from '../../components/Slot';
import { FixHours } from './entry/FixHours';
import { TaskTime } from './timer/TaskTime';

export const timeFills: SlotFills = {
  'sync.fix': FixHours,
  'tasks.aboveHistory': TaskTime,
};
