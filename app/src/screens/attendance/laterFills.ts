import type { SlotFills } from '../../components/Slot';
import { RequestSheet } from './requests/RequestSheet';

export const attendanceFills: SlotFills = {
  'attendance.request': RequestSheet,
};
