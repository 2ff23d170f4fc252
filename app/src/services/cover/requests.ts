import type {
  AvailableShift,
  NewShiftRequest,
  ShiftRequest,
  ShiftRequestChange,
  ShiftRequestQuery,
} from '@gig/core/cover/requests';
import { shiftRequestRoutes } from '@gig/core/cover/routes';
import { useMembership } from '../../stores/session';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';

export function useAvailableShifts(): Loadable<{ items: AvailableShift[] }> {
  return useApi(shiftRequestRoutes.available, {});
}

export function useShiftRequests(query: Partial<ShiftRequestQuery>): LoadableList<ShiftRequest> {
  return useApiList(shiftRequestRoutes.list, { query });
}

export function useOwnPendingRequests(): ShiftRequest[] {
  return useShiftRequests({ only: 'pending', memberId: useMembership().member.id }).data ?? [];
}

export function requestShift(body: NewShiftRequest): Promise<ShiftRequest> {
  return perform(shiftRequestRoutes.add, { body });
}

export function settleRequest(
  { id, version }: ShiftRequest,
  status: ShiftRequestChange['status'],
  comment?: string,
): Promise<ShiftRequest> {
  return perform(shiftRequestRoutes.changeStatus, { params: { id }, body: { status, comment, version } });
}
