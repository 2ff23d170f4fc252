import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { FinishedRecord } from '@gig/core/time/partsToLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../locales/format';
import { formatTimes } from '../../attendance';
import { LogRecordSheet } from './LogRecordSheet';

export function RecordsToLog({ records }: { records: (AttendanceRecord & FinishedRecord)[] }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<FinishedRecord>();
  return (
    <>
      {records.length > 0 && (
        <Section title={t('time.records.toLog')}>
          <Text variant="secondary">{t('time.records.toLogHelp')}</Text>
          <GroupedList>
            {records.map((record) => (
              <ListRow
                key={record.id}
                icon="location-outline"
                tone="warning"
                title={t('time.records.log', { day: formatDay(record.day) })}
                subtitle={formatTimes(record)}
                onPress={() => setChosen(record)}
              />
            ))}
          </GroupedList>
        </Section>
      )}
      {chosen && <LogRecordSheet record={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
