import { ownShiftsRoute, type Shift } from '@gig/core/schedule/own';
import { useApi, type Loadable } from '../api';

/** The person's own published shifts, from yesterday on. */
export function useOwnShifts(): Loadable<Shift[]> {
  const read = useApi(ownShiftsRoute, {}, { offline: true });
  return { ...read, data: read.data?.items };
}
