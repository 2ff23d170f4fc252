import type { SlotFills } from '../../components/Slot';
import { UnsentPhoto } from './UnsentPhoto';

export const photosFills: SlotFills = { 'sync.content': UnsentPhoto };
