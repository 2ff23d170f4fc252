import { joinPieces } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type { NewTimeEntry } from '@gig/core/time/schemas';
import { dayIn, type Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useZone } from '../../services/clock';
import { isWriteOf, type QueuedWrite } from '../../services/queue/queuedWrite';
import { queueOf } from '../../services/queue/writes';
import { useWeek } from '../../services/time';
import { piecesOf } from '../../services/timeOverlay';
import { useMembership } from '../../stores/session';
import { EntrySheet } from '../time/EntrySheet';
import { useWeekStart } from '../time/weeks';
import { reasonOf } from './describeWrite';

export interface RefusedHours {
  /** The failed writes to one entry, which the mended entry replaces. */
  writes: QueuedWrite[];
  /** What they come to together: a timer's start and its stop, or an entry and a later change to it. */
  typed: NewTimeEntry & { end: Instant };
}

/** The person's own hours that a failed write holds, if it has both a start and an end. */
export function refusedHoursOf(write: QueuedWrite, unsent: readonly QueuedWrite[]): RefusedHours | undefined {
  const writes = unsent.filter(({ subject, state }) => subject === write.subject && state === 'failed');
  if (!writes.every((each) => isWriteOf(each, timeRoutes.add) || isWriteOf(each, timeRoutes.change)))
    return undefined;
  const typed: Partial<NewTimeEntry> = Object.assign({}, ...writes.map(({ body }) => body));
  const { start, end, reason } = typed;
  // Only a write for somebody else has a reason.
  return start && end && !reason ? { writes, typed: { ...typed, start, end } } : undefined;
}

/** The time log's own form, opened with what was typed. */
export function MendHours({
  writes,
  typed,
  onClose,
}: RefusedHours & { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useMembership();
  const date = dayIn(typed.start, useZone());
  const { data: week } = useWeek(useWeekStart(date));
  const [first] = writes;
  if (!week || !first?.subject) return null;

  async function discardReplaced(): Promise<void> {
    for (const { key } of writes) await queueOf(member).discard(key);
  }

  return (
    <EntrySheet
      person={member}
      title={t('sync.mendHours')}
      notice={reasonOf(first)}
      date={date}
      entry={joinPieces(piecesOf(week.around, first.subject))}
      span={{ start: typed.start, end: typed.end, breakMin: typed.breakMin ?? 0 }}
      branchId={typed.branchId}
      taskId={typed.taskId}
      note={typed.note}
      onSaved={() => void discardReplaced().finally(onClose)}
      onClose={onClose}
    />
  );
}
