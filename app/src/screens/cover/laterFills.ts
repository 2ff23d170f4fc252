import type { SlotFills } from '../../components/Slot';
import { LeaveNeeds } from './LeaveNeeds';
import { AboveShifts, InShift, OfferedMark, OwnRequests } from './scheduleParts';

export const coverFills: SlotFills = {
  // Somebody with no shift has no schedule to open.
  'attendance.overHistory': OwnRequests,
  'leave.cover': LeaveNeeds,
  'schedule.aboveShifts': AboveShifts,
  'schedule.inShift': InShift,
  'schedule.onShift': OfferedMark,
};
