// All that Home and the ways in do not need. A browser fetches it as one file, after its first screen.
import '../locales/laterTexts';
import type { ComponentType, ReactElement } from 'react';
import { fillSlots } from '../components/Slot';
import { attendanceFills } from '../screens/attendance/laterFills';
import { coverFills } from '../screens/cover/laterFills';
import { leaveFills } from '../screens/leave/laterFills';
import { payFills } from '../screens/pay/laterFills';
import { photosFills } from '../screens/photos/laterFills';
import { scheduleFills } from '../screens/schedule/laterFills';
import { tasksFills } from '../screens/tasks/laterFills';
import { timeFills } from '../screens/time/laterFills';
import { startUploads } from '../services/photos/uploads';
import { screenFiles } from './screenFiles';

fillSlots('later', [
  attendanceFills,
  coverFills,
  leaveFills,
  photosFills,
  tasksFills,
  scheduleFills,
  timeFills,
  payFills,
]);
startUploads();

const screens: Record<string, ComponentType> = Object.assign({}, ...screenFiles);

export function NamedScreen({ name }: { name: string }): ReactElement {
  const Shown = screens[name];
  if (!Shown) throw new Error(`No file ${name}.tsx exports ${name}.`);
  return <Shown />;
}
