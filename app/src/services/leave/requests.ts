import { lastOfMonth, firstOfMonth, type Day } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { leaveRoutes } from '@gig/core/leave/routes';
import { findEarlierSending } from '@gig/core/leave/rules';
import { MAX_DECIDED_AT_ONCE } from '@gig/core/leave/schemas';
import type {
  Absence,
  CalendarQuery,
  Cover,
  DateChange,
  DecisionResults,
  Decisions,
  LeaveDetail,
  LeaveQuery,
  LeaveRequest,
  LeaveStatus,
  NewLeave,
  QueueCounts,
  Sickness,
} from '@gig/core/leave/schemas';
import { useMembership } from '../../stores/session';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';
import { useToday } from '../clock';
import { saveFile } from '../device/saveFile';
import { call } from '../api/http';

export type QueueTab = keyof QueueCounts;

const EXPORTED_MONTHS = 12;

export function useOwnRequests(): LoadableList<LeaveRequest> {
  const memberId = useMembership().member.id;
  return useApiList(leaveRoutes.list, { query: { memberId, order: 'latest' } }, { offline: true });
}

/** All of one person's requests, to check new dates against. */
export function useRequestsOf(memberId: string | undefined): LeaveRequest[] {
  const query = { memberId, limit: MAX_PAGE_SIZE };
  return useApiList(leaveRoutes.list, { query }, { all: true, enabled: !!memberId }).data ?? [];
}

export function useQueue(tab: QueueTab, branchId: string | undefined): LoadableList<LeaveRequest> {
  const today = useToday();
  const filters: Record<QueueTab, Partial<LeaveQuery>> = {
    pending: { status: 'pending' },
    approved: { status: 'approved', from: today },
    taken: { status: 'approved', endedBefore: today, order: 'latest' },
    rejected: { status: 'rejected', order: 'latest' },
    cancelled: { status: 'cancelled', order: 'latest' },
  };
  // A page of the pending holds all that can be decided at once.
  const limit = tab === 'pending' ? MAX_DECIDED_AT_ONCE : undefined;
  return useApiList(leaveRoutes.list, { query: { ...filters[tab], branchId, limit, only: 'decidable' } });
}

export function useQueueCounts(branchId: string | undefined): QueueCounts | undefined {
  return useApi(leaveRoutes.count, { query: { branchId } }, { keepPrevious: true }).data;
}

export function useRequest(id: string): Loadable<LeaveDetail> {
  return useApi(leaveRoutes.read, { params: { id } });
}

export function useCover(id: string): Loadable<{ items: Cover[] }> {
  return useApi(leaveRoutes.cover, { params: { id } });
}

export function useAbsences(query: CalendarQuery): Loadable<{ items: Absence[] }> {
  return useApi(leaveRoutes.calendar, { query });
}

/** Leave that overlaps only its own first sending, whose answer was lost before a restart, is sent under that one's id. */
export async function addLeave(body: NewLeave, senderId: string): Promise<LeaveRequest> {
  try {
    return await perform(leaveRoutes.add, { body });
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'overlap')) throw error;
    const query = { memberId: body.memberId ?? senderId, from: body.startDate, to: body.endDate };
    const earlier = findEarlierSending(body, (await call(leaveRoutes.list, { query })).items, senderId);
    if (!earlier || earlier.id === body.id) throw error;
    return perform(leaveRoutes.add, {
      body: { ...body, id: earlier.id, reason: body.reason || earlier.reason },
    });
  }
}

export function changeStatus(
  { id, version }: LeaveRequest,
  status: LeaveStatus,
  comment?: string,
): Promise<LeaveRequest> {
  return perform(leaveRoutes.changeStatus, { params: { id }, body: { status, comment, version } });
}

export function withdrawApproval({ id, version }: LeaveRequest, comment: string): Promise<LeaveRequest> {
  const body = { status: 'rejected', withdraw: true, comment, version } as const;
  return perform(leaveRoutes.changeStatus, { params: { id }, body });
}

export function decideMany(body: Decisions): Promise<DecisionResults> {
  return perform(leaveRoutes.decideMany, { body });
}

export function changeDates(id: string, body: DateChange): Promise<LeaveRequest> {
  return perform(leaveRoutes.changeDates, { params: { id }, body });
}

export function recordSickness(id: string, body: Sickness): Promise<LeaveRequest> {
  return perform(leaveRoutes.recordSickness, { params: { id }, body });
}

export async function exportCalendar(from: Day, branchId: string | undefined): Promise<void> {
  const to = lastOfMonth(firstOfMonth(from, EXPORTED_MONTHS - 1));
  const text = await call(leaveRoutes.calendarFile, { query: { from, to, branchId } });
  await saveFile(`leave-from-${from}.ics`, 'text/calendar', text);
}
