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
}

function useLedger(memberId?: string): OverlayContext {
  const { member, organisation } = useMembership();
  return {
    orgId: organisation.id,
    timeZone: organisation.timeZone,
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
  const ledger = useLedger(memberId);
  const weekEnd = weekEndOf(useMembership().organisation, weekStart);
  const query = {
    from: plusDays(weekStart, -MARGIN_DAYS),
    to: plusDays(weekEnd, MARGIN_DAYS),
    memberId: ledger.memberId,
    limit: MAX_PAGE_SIZE,
  };
  const list = useApiList(
    timeRoutes.list,
    { query },
    { all: true, enabled, offline: ledger.memberId === ledger.writerId },
  );
  const isPartial = useIsCutOff(list);
  if (!list.data && !isPartial) return { ...list, data: undefined };
  const around = layOver(list.data ?? [], list.unseen, ledger);
  const entries = inWeek(around, { from: weekStart, to: weekEnd });
  return { ...list, data: { weekStart, weekEnd, entries, around, isPartial } };
}

/** The person's running timer, however long ago it started. Null if there is none, and undefined until that is known. */
export function useRunningTimer(): TimeEntry | null | undefined {
  const home = useHome();
  const ledger = useLedger();
  const isCutOff = useIsCutOff(home);
  if (!home.data && !isCutOff) return undefined;
  const timer = home.data?.time?.timer;
  return layOver(timer ? [timer] : [], home.unseen, ledger).find(({ end }) => end === null) ?? null;
}

export function useTaskTotals(taskId: string): Loadable<TimeTotals> {
  return useApi(timeRoutes.taskTotals, { query: { taskId } });
}
