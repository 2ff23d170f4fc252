import type { SlotFills } from '../../components/Slot';
import { OwnScheduleLink } from './own/OwnScheduleLink';

export const scheduleFills: SlotFills = {
  'attendance.overHistory': OwnScheduleLink,
};
