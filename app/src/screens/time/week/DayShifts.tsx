import type { Shift } from '@gig/core/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconNote } from '../../../components/Chip';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { formatBreak, formatTimes } from '../describe';
import { usePlaceName } from './usePlaceName';

/** What was planned for a day. */
export function DayShifts({ shifts }: { shifts: readonly Shift[] }): ReactElement {
  const { t } = useTranslation();
  const placeOf = usePlaceName();
  return (
    <Column gap="sm">
      {shifts.map(({ state, ...shift }) => (
        <Column key={shift.id} gap="none" style={{ gap: 2 }}>
          <IconNote
            icon="calendar-outline"
            ink="text"
            label={t('time.shifts.planned', { times: formatTimes(shift) })}
          />
          <Text variant="secondary">{joinFacts(placeOf(shift), formatBreak(shift.breakMin))}</Text>
          {(state === 'missing' || state === 'no_show' || state === 'on_leave') && (
            <Row>
              <Chip
                tone={state === 'on_leave' ? 'info' : 'warning'}
                label={t(state === 'on_leave' ? 'time.shifts.onLeave' : 'time.shifts.missed')}
              />
            </Row>
          )}
        </Column>
      ))}
    </Column>
  );
}
