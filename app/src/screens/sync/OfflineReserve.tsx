import { useEffect, useState, type ReactElement } from 'react';
import { fetchLaterScreens } from '../../navigation/LaterScreen';
import { InReserve } from '../../services/api';
import { useOwnHistory } from '../../services/attendancePunches';
import { useBranches } from '../../services/branches';
import { useOwnUnfinishedTasks } from '../../services/tasks';
import { useWeek } from '../../services/time';
import { useWeekStart } from '../time/weeks';

/** The screen that the person opened comes first. */
const HEAD_START_MS = 3000;

function Reads(): null {
  useEffect(fetchLaterScreens, []);
  useOwnUnfinishedTasks();
  useBranches();
  useOwnHistory();
  useWeek(useWeekStart());
  return null;
}

/** Draws nothing. It keeps what a shift needs on the device, whether or not those tabs were visited. */
export function OfflineReserve(): ReactElement {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return <InReserve value>{isDue && <Reads />}</InReserve>;
}
