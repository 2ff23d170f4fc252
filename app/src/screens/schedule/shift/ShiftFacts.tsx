import { plannedMinutes, type PlannedShift } from '@gig/core/calendar/shifts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/GroupedList';
import { Column } from '../../../components/layout';
import { formatHours, formatMoment, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useZone } from '../../../services/clock';

/** A shift, for somebody who cannot change it. */
export function ShiftFacts({
  shift,
  branchName,
}: {
  shift: PlannedShift;
  branchName?: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const zoneName = nameOtherZone(shift.timeZone, useZone());
  return (
    <Column gap="sm">
      {!!branchName && <Fact label={t('common.branch')} value={branchName} />}
      <Fact
        label={t('schedule.form.start')}
        value={joinFacts(formatMoment(shift.start, shift.timeZone), zoneName)}
      />
      <Fact
        label={t('schedule.form.end')}
        value={joinFacts(formatMoment(shift.end, shift.timeZone), zoneName)}
      />
      {shift.breakMin > 0 && (
        <Fact label={t('schedule.form.unpaidBreak')} value={formatHours(shift.breakMin)} />
      )}
      <Fact label={t('schedule.hours')} value={formatHours(plannedMinutes(shift))} />
    </Column>
  );
}
