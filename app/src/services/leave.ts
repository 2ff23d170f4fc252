import { lastOfMonth, firstOfMonth, type Day } from '@gig/core/days';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { leaveRoutes } from '@gig/core/leave/routes';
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
import { useMembership } from '../stores/session';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from './api';
import { useToday } from './clock';
import { saveFile } from './device/saveFile';
import { call } from './http';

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
  return useApiList(leaveRoutes.list, { query: { ...filters[tab], branchId, only: 'decidable' } });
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

export function addLeave(body: NewLeave): Promise<LeaveRequest> {
  return perform(leaveRoutes.add, { body });
}

export function changeStatus(
  { id, version }: LeaveRequest,
  status: LeaveStatus,
  comment?: string,
): Promise<LeaveRequest> {
  return perform(leaveRoutes.changeStatus, { params: { id }, body: { status, comment, version } });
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
