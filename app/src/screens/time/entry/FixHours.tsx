import type { Values } from '@gig/core/edits';
import { openPieces } from '@gig/core/time/changes';
import { joinPieces } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type { NewTimeEntry, TimeEntryChanges, TimesheetPerson } from '@gig/core/time/schemas';
import { dayIn, type Instant } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { NotLoaded } from '../../../components/states';
import type { Loadable } from '../../../services/api';
import { useZone } from '../../../services/clock';
import { isWriteOf, type QueuedWrite } from '../../../services/queue/queuedWrite';
import { queueOf, useUnsentWrites } from '../../../services/queue/writes';
import { useWeek } from '../../../services/time/queries';
import { fieldsAfter, piecesOf } from '../../../services/time/overlay';
import { useTimesheetPerson } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { FixButton, reasonOf } from '../../sync';
import { EntrySheet } from './EntrySheet';
import { useWeekStart } from '../weeks';

interface RefusedHours {
  /** The failed writes to one entry, which the fixed entry replaces. */
  writes: QueuedWrite[];
  /** What they come to together: a timer's start and its stop, or an entry and a later change to it. */
  typed: NewTimeEntry & { end: Instant };
  /** The entry before the first of them. */
  seen: Values | undefined;
}

/** The hours that a failed write holds, if it has both a start and an end. */
function refusedHoursOf(write: QueuedWrite, unsent: readonly QueuedWrite[]): RefusedHours | undefined {
  const writes = unsent.filter(({ subject, state }) => subject === write.subject && state === 'failed');
  if (!writes.every((each) => isWriteOf(each, timeRoutes.add) || isWriteOf(each, timeRoutes.change)))
    return undefined;
  const bodies = writes.map(({ body }) => body as TimeEntryChanges);
  const typed: Partial<NewTimeEntry> = Object.assign({}, ...bodies.map(fieldsAfter));
  const { start, end } = typed;
  return start && end ? { writes, typed: { ...typed, start, end }, seen: bodies[0]?.seen } : undefined;
}

type Props = RefusedHours & { onClose: () => void };

function Waiting({ from, onClose }: { from: Loadable<unknown>; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (!from.error) return null;
  return (
    <Sheet title={t('sync.fixHours')} onClose={onClose}>
      <NotLoaded error={from.error} retry={from.retry} />
    </Sheet>
  );
}

function HoursOf({
  person,
  writes,
  typed,
  seen,
  onClose,
}: Props & { person: TimesheetPerson }): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const zone = useZone();
  const date = dayIn(typed.start, zone);
  // The entry is still in the week where it was, if the refused change would have moved it.
  const storedOn = typeof seen?.start === 'string' ? dayIn(seen.start, zone) : date;
  const week = useWeek(useWeekStart(storedOn), person.id);
  const [first] = writes;
  if (!week.data || !first?.subject) return <Waiting from={week} onClose={onClose} />;

  const pieces = piecesOf(week.data.around, first.subject);

  async function discardReplaced(): Promise<void> {
    for (const { key } of writes) await queueOf(member).discard(key);
  }

  return (
    <EntrySheet
      person={person}
      title={t('sync.fixHours')}
      notice={reasonOf(first)}
      date={date}
      entry={joinPieces(openPieces(pieces, person.id === member.id)) ?? joinPieces(pieces)}
      seen={seen}
      span={{ start: typed.start, end: typed.end, breakMin: typed.breakMin ?? 0 }}
      branchId={typed.branchId}
      taskId={typed.taskId}
      note={typed.note}
      reason={typed.reason}
      onSaved={() => void discardReplaced().finally(onClose)}
      onClose={onClose}
    />
  );
}

function HoursOfAnother({ memberId, ...props }: Props & { memberId: string }): ReactElement {
  const person = useTimesheetPerson(memberId);
  return person.data ? (
    <HoursOf {...props} person={person.data} />
  ) : (
    <Waiting from={person} onClose={props.onClose} />
  );
}

/** The time log's own form, opened with what was typed. */
function RefusedHoursSheet(props: Props): ReactElement {
  const { member } = useMembership();
  const memberId = props.writes[0]?.forMemberId;
  return memberId ? (
    <HoursOfAnother {...props} memberId={memberId} />
  ) : (
    <HoursOf {...props} person={member} />
  );
}

export function FixHours({ write }: { write: QueuedWrite }): ReactElement | null {
  const { modules } = useMembership().organisation;
  const unsent = useUnsentWrites();
  const [isOpen, setOpen] = useState(false);
  const hours = modules.time && refusedHoursOf(write, unsent);
  if (!hours) return null;
  return (
    <>
      <FixButton write={write} onPress={() => setOpen(true)} />
      {isOpen && <RefusedHoursSheet {...hours} onClose={() => setOpen(false)} />}
    </>
  );
}
