import type { Absence } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GroupedList } from '../../../components/GroupedList';
import { AbsenceRow } from './AbsenceRow';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** Starts short, as a hundred people may be away on one day. */
export function AbsenceList({
  absences,
  onOpen,
}: {
  absences: readonly Absence[];
  onOpen?: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, absences.length - limit);
  return (
    <GroupedList>
      {absences.slice(0, limit).map((absence) => (
        <AbsenceRow key={absence.id + absence.startDate} absence={absence} onOpen={onOpen} />
      ))}
      {more > 0 && (
        <Button
          kind="plain"
          label={t('leave.calendar.showMore', { count: more })}
          onPress={() => setLimit(limit + more)}
        />
      )}
    </GroupedList>
  );
}
