import { shiftRoutes } from '@gig/core/schedule/routes';
import type { Shift } from '@gig/core/schedule/schemas';
import { useMembership } from '../../stores/session';
import { useApiList } from '../api';
import type { Week } from './queries';

/** Somebody's published shifts of a week. None with attendance off, and while they load. */
export function useShiftsOfWeek({ weekStart: from, weekEnd: to }: Week, memberId: string): Shift[] {
  const { member, organisation } = useMembership();
  const options = { all: true, offline: memberId === member.id };
  const { data = [] } = useApiList(shiftRoutes.list, { query: { from, to, memberId } }, options);
  return data.filter(
    (shift) => organisation.modules.attendance && shift.published && shift.memberId === memberId,
  );
}
