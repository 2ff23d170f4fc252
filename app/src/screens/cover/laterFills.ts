import type { SlotFills } from '../../components/Slot';
import { LeaveNeeds } from './LeaveNeeds';
import { AboveShifts, InShift, OfferedMark } from './scheduleParts';

export const coverFills: SlotFills = {
  'leave.cover': LeaveNeeds,
  'schedule.aboveShifts': AboveShifts,
  'schedule.inShift': InShift,
  'schedule.onShift': OfferedMark,
};
