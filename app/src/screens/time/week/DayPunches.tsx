import { minutesOfBreaks } from '@gig/core/attendance/breaks';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { isFlagged } from '@gig/core/attendance/standing';
import type { Day } from '@gig/core/days';
import { TOLERANCE_MINUTES } from '@gig/core/time/comparison';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, IconNote } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TouchableBlock } from '../../../components/Touchable';
import { formatDay, formatHours, joinFacts } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { TARGET } from '../../../theme/tokens';
import { formatTimes, RecordChips } from '../../attendance';
import { formatBreak } from '../describe';
import type { EntryStart } from '../entry/EntrySheet';
import { startFromRecord } from '../records/RecordHours';
import type { DayComparison } from './dayLines';
import { usePlaceName } from './usePlaceName';

/** It never says "Verified": that is about where the person stood, and here would be read as being about the hours. */
function Punches({ record, day }: { record: AttendanceRecord; day: Day }): ReactElement {
  const { t } = useTranslation();
  const place = usePlaceName()(record);
  const times = joinFacts(record.day !== day && formatDay(record.day), formatTimes(record));
  const aside = joinFacts(place, formatBreak(minutesOfBreaks(record)));
  return (
    <TouchableBlock
      label={t('time.punches.open', { times })}
      onPress={() => go('attendance.record', { id: record.id })}
      style={{ minHeight: TARGET, justifyContent: 'center', gap: 2 }}
    >
      <IconNote icon="location-outline" label={times} ink="text" />
      {!!aside && <Text variant="secondary">{aside}</Text>}
      {isFlagged(record) && <RecordChips record={record} />}
    </TouchableBlock>
  );
}

interface Props {
  day: Day;
  compared: DayComparison;
  /** Left out for somebody who may add no hours. */
  onOpen: ((start: EntryStart) => void) | undefined;
}

/** A day's records, and how its hours differ from them. */
export function DayPunches({ day, compared, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { records, withNoHours, verdict } = compared;
  const differences = (['extraMinutes', 'missingMinutes'] as const).filter(
    (name) => verdict === 'differs' && compared[name] > TOLERANCE_MINUTES,
  );
  return (
    <Column gap="xs">
      {records.map((record) => (
        <Column key={record.id} gap="xs">
          <Punches record={record} day={day} />
          {withNoHours.includes(record) && (
            <Row wrap>
              <Chip tone="warning" icon="alert-circle-outline" label={t('time.punches.noHours')} />
              {onOpen && (
                <Button
                  kind="soft"
                  size="small"
                  label={t('time.records.logThis')}
                  spokenLabel={t('time.punches.log', {
                    day: formatDay(record.day),
                    times: formatTimes(record),
                  })}
                  onPress={() => onOpen(startFromRecord(record))}
                />
              )}
            </Row>
          )}
        </Column>
      ))}
      {records.length === 0 && (
        <IconNote icon="location-outline" ink="warning" label={t('time.punches.none')} />
      )}
      {differences.map((name) => (
        <Row key={name}>
          <Chip
            tone="warning"
            icon="alert-circle-outline"
            label={t(`time.punches.${name}`, { hours: formatHours(compared[name]) })}
          />
        </Row>
      ))}
    </Column>
  );
}
