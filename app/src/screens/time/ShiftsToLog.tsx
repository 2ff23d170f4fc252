import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { Shift } from '@gig/core/time/shifts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDay } from '../../locales/format';
import { formatTimes } from '../attendance/describe';
import { LogShiftSheet } from './LogShiftSheet';

export function ShiftsToLog({ shifts }: { shifts: (AttendanceRecord & Shift)[] }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Shift>();
  return (
    <>
      {shifts.length > 0 && (
        <Section title={t('time.shift.toLog')}>
          <Text variant="secondary">{t('time.shift.toLogHelp')}</Text>
          <GroupedList>
            {shifts.map((shift) => (
              <ListRow
                key={shift.id}
                icon="location-outline"
                tone="warning"
                title={t('time.shift.log', { day: formatDay(shift.day) })}
                subtitle={formatTimes(shift)}
                onPress={() => setChosen(shift)}
              />
            ))}
          </GroupedList>
        </Section>
      )}
      {chosen && <LogShiftSheet shift={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
