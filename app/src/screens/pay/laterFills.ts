import type { SlotFills } from '../../components/Slot';
import { PeriodLink } from './person/PeriodLink';

export const payFills: SlotFills = {
  'time.period': PeriodLink,
};
