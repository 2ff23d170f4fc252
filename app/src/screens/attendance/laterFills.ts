import type { SlotFills } from '../../components/Slot';
import { CheckOutSheet } from './record/CheckOutSheet';
import { RequestSheet } from './requests/RequestSheet';

export const attendanceFills: SlotFills = {
  'attendance.addCheckOut': CheckOutSheet,
  'attendance.request': RequestSheet,
};
