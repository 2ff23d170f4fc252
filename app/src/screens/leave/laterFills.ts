import type { SlotFills } from '../../components/Slot';
import { OnLeave } from './calendar/OnLeave';

export const leaveFills: SlotFills = {
  'attendance.teamDay': OnLeave,
};
