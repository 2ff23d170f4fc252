import { useEffect, type ReactElement } from 'react';
import { fetchLaterScreens } from '../../navigation/LaterScreen';
import { Prefetching } from '../../services/api';
import { useOwnHistory } from '../../services/attendancePunches';
import { useBranches } from '../../services/branches';
import { useOwnUnfinishedTasks } from '../../services/tasks';
import { useWeek } from '../../services/time';
import { useWeekStart } from '../time/weeks';
import { useAfterFirstScreen } from './useAfterFirstScreen';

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
