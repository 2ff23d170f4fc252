import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { formatDay, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { go } from '../../../navigation/go';
import { useNow, useZone } from '../../../services/clock';
import { useOwnShifts } from '../../../services/schedule/own';
import { formatTimes, timesOf } from '../describe';

/** Somebody who has no shifts is shown nothing of the schedule. */
export function OwnScheduleLink(): ReactElement | null {
  const { t } = useTranslation();
  const [now, zone] = [useNow(), useZone()];
  const { data: shifts = [] } = useOwnShifts();
  if (shifts.length === 0) return null;
  const next = shifts.find(({ start, state }) => start > now && state !== 'on_leave');
  const when = next && `${formatDay(next.day)}, ${formatTimes(timesOf(next))}`;
  return (
    <GroupedList>
      <ListRow
        icon="calendar-outline"
        tone="green"
        title={t('schedule.own.heading')}
        subtitle={
          next && when && joinFacts(t('schedule.own.next', { when }), nameOtherZone(next.timeZone, zone))
        }
        onPress={() => go('attendance.schedule')}
      />
    </GroupedList>
  );
}
