import type { Day } from '@gig/core/days';
import { isSame, type Values } from '@gig/core/edits';
import { openPieces } from '@gig/core/time/changes';
import { joinPieces } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import { useWeek } from '../../../services/time/queries';
import { useMembership } from '../../../stores/session';
import { useWeekStart } from '../weeks';

const TIMES = ['start', 'end', 'breakMin'] as const;

/** The entry as it is now, if its times are no longer those that a form began from. */
export function useAmendment(
  memberId: string,
  { date, entry, seen }: { date: Day; entry?: TimeEntry; seen?: Values },
): TimeEntry | undefined {
  const isOwn = useMembership().member.id === memberId;
  const around = useWeek(useWeekStart(date), memberId).data?.around ?? [];
  const pieces = around.filter(({ groupId }) => groupId === entry?.groupId);
  const current = joinPieces(openPieces(pieces, isOwn));
  const opened = { ...entry, ...seen };
  return current && TIMES.some((name) => !isSame(current[name], opened[name])) ? current : undefined;
}
