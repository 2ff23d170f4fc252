import { openPieces } from '@gig/core/time/changes';
import { joinPieces } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { NotLoaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { useWeek } from '../../../services/time/queries';
import { useTimesheetPerson } from '../../../services/time/timesheets';
import { useMembership } from '../../../stores/session';
import { useWeekStart } from '../weeks';
import { EntrySheet } from './EntrySheet';

interface Props {
  memberId: string;
  piece: Pick<TimeEntry, 'groupId' | 'day'>;
  onClose: () => void;
}

/** The form of an entry, for a screen that knows only which one it is. */
export function StoredEntrySheet({ memberId, piece, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = useMembership().member.id === memberId;
  const person = useTimesheetPerson(memberId);
  const week = useWeek(useWeekStart(piece.day), memberId);
  const pieces = week.data?.around.filter(({ groupId }) => groupId === piece.groupId) ?? [];
  const found = joinPieces(openPieces(pieces, isOwn));
  // Kept, so that the form stays while its own save changes the entry.
  const [entry, setEntry] = useState<TimeEntry>();
  if (found && !entry) setEntry(found);

  if (person.data && entry)
    return <EntrySheet person={person.data} date={entry.day} entry={entry} onClose={onClose} />;
  return (
    <Sheet title={t('time.title')} onClose={onClose}>
      {person.data && week.data && !week.data.isPartial ? (
        <Text>{t('time.entry.gone')}</Text>
      ) : (
        <NotLoaded {...(person.data ? week : person)} />
      )}
    </Sheet>
  );
}
