import { useEffect, type ReactElement } from 'react';
import { fetchLaterScreens } from './LaterScreen';
import { Prefetching } from '../services/api';
import { useOwnHistory } from '../services/attendance/punches';
import { useBranches } from '../services/branches/branches';
import { useOwnUnfinishedTasks } from '../services/tasks/queries';
import { useWeek } from '../services/time/queries';
import { useWeekStart } from '../screens/time/weeks';
import { useAfterFirstScreen } from '../services/useAfterFirstScreen';

function Reads(): null {
  useEffect(fetchLaterScreens, []);
  useOwnUnfinishedTasks();
  useBranches();
  useOwnHistory();
  useWeek(useWeekStart());
  return null;
}

/** Draws nothing. It keeps what a shift needs on the device, whether or not those tabs were visited. */
export function OfflinePrefetch(): ReactElement {
  const isDue = useAfterFirstScreen();
  return <Prefetching value>{isDue && <Reads />}</Prefetching>;
}
