import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { plusDays, type Day } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { weekEndOf } from '@gig/core/orgs/weeks';
import { timeRoutes } from '@gig/core/time/routes';
import type { TimeEntry, TimeTotals } from '@gig/core/time/schemas';
import { inWeek } from '@gig/core/time/weeks';
import { useConnection } from '../../stores/connection';
import { useMembership } from '../../stores/session';
import { useApi, useApiList, type Loadable } from '../api';
import { useWithQueuedPunches } from '../attendance/punches';
import { useZoneOfBranch } from '../branches/branches';
import { useHome } from '../home';
import { layOver, type OverlayContext } from './overlay';

/** An entry reaches at most this far into the weeks beside it. */
const MARGIN_DAYS = 2;

export interface Week {
  weekStart: Day;
  weekEnd: Day;
  entries: TimeEntry[];
  /** The same with the days on either side, which hold the other pieces of a night's entry. */
  around: TimeEntry[];
  /** The server could not be asked, so these are only the entries made on this device. */
  isPartial: boolean;
  /** The records of the same days. Undefined with attendance off, and until they are known. */
  records: AttendanceRecord[] | undefined;
  /** Set while the records could not be read. */
  retryRecords?: () => void;
}

function useOverlayContext(readsBranches: boolean, memberId?: string): OverlayContext {
  const { member, organisation } = useMembership();
  return {
    organisation,
    zoneOfBranch: useZoneOfBranch(readsBranches),
    memberId: memberId ?? member.id,
    writerId: member.id,
  };
}

/** Logging goes on with no answer from the server, though not against its refusal. */
function useIsCutOff({ data, error }: Loadable<unknown>): boolean {
  const hasTrouble = useConnection(({ trouble }) => trouble !== null);
  return data === undefined && !(error instanceof Refusal) && (!!error || hasTrouble);
}

/** A week of the person's own hours, or of somebody else's, with queued writes laid over it. */
export function useWeek(weekStart: Day, memberId?: string, enabled = true): Loadable<Week> {
  const context = useOverlayContext(enabled, memberId);
  const { organisation } = context;
  const isOwn = context.memberId === context.writerId;
  const weekEnd = weekEndOf(organisation, weekStart);
  const query = {
    from: plusDays(weekStart, -MARGIN_DAYS),
    to: plusDays(weekEnd, MARGIN_DAYS),
    memberId: context.memberId,
    limit: MAX_PAGE_SIZE,
  };
  const options = { all: true, enabled, offline: isOwn };
  const hasRecords = organisation.modules.attendance;
  const list = useApiList(timeRoutes.list, { query }, options);
  const stored = useApiList(timeRoutes.records, { query }, { ...options, enabled: enabled && hasRecords });
  const own = useWithQueuedPunches(stored);
  const isPartial = useIsCutOff(list);
  if (!list.data && !isPartial) return { ...list, data: undefined };

  const records = (isOwn ? own : stored.data) ?? [];
  const skipsOf = new Map(stored.data?.map(({ id, skips }) => [id, skips]));
  const sources = records.map((record) => ({ ...record, skips: skipsOf.get(record.id) ?? null }));
  const around = layOver({ entries: list.data ?? [], records: sources }, list.unseen, context);
  const entries = inWeek(around, { from: weekStart, to: weekEnd });
  const week = { weekStart, weekEnd, entries, around, isPartial };
  const retryRecords = !stored.data && stored.error ? stored.retry : undefined;
  const inOrder = hasRecords && !isPartial && stored.data && [...records].reverse();
  return { ...list, data: { ...week, records: inOrder || undefined, retryRecords } };
}

/** The person's running timer, however long ago it started. Null if there is none, and undefined until that is known. */
export function useRunningTimer(): TimeEntry | null | undefined {
  const home = useHome();
  const context = useOverlayContext(false);
  const isCutOff = useIsCutOff(home);
  if (!home.data && !isCutOff) return undefined;
  const timer = home.data?.time?.timer;
  const ledger = { entries: timer ? [timer] : [], records: [] };
  return layOver(ledger, home.unseen, context).find(({ end }) => end === null) ?? null;
}

export function useTaskTotals(taskId: string): Loadable<TimeTotals> {
  return useApi(timeRoutes.taskTotals, { query: { taskId } });
}
