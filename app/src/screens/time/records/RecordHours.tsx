import { breaksOf, minutesOfBreaks } from '@gig/core/attendance/breaks';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { payOf } from '@gig/core/orgs/paySettings';
import { compareWithPunches } from '@gig/core/time/comparison';
import { takesTime } from '@gig/core/time/entries';
import { isFinished, stretchOf } from '@gig/core/time/punched';
import { meet } from '@gig/core/time/spans';
import { totalsOf } from '@gig/core/time/weeks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconNote } from '../../../components/Chip';
import { formatHours } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useWeek } from '../../../services/time/queries';
import { useMembership } from '../../../stores/session';
import { formatTimes } from '../describe';
import { EntrySheet, type EntryStart } from '../entry/EntrySheet';
import { useWeekStart } from '../weeks';
import { BreakButton } from './BreakButton';

/** The entry form, filled in from a finished record that drafted nothing. */
export function startFromRecord(record: AttendanceRecord): EntryStart {
  const span = { ...stretchOf(record), breakMin: minutesOfBreaks(record) };
  return { date: record.day, span, branchId: record.branchId };
}

function OwnHours({ record }: { record: AttendanceRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const week = useWeek(useWeekStart(record.day)).data;
  const [isLogging, setLogging] = useState(false);
  const entries = (week?.around ?? [])
    .filter(takesTime)
    .filter((entry) => entry.recordId === record.id || meet(entry, stretchOf(record)));
  const compared =
    week?.records &&
    compareWithPunches(week.records, week.around, payOf(organisation).travelMin).find(
      ({ day }) => day === record.day,
    );
  const hasNoHours = compared?.withNoHours.some(({ id }) => id === record.id);
  // The record above may read "Verified", which must not be taken to cover hours that differ from it.
  const differs = compared?.verdict === 'differs';
  const logged = entries.some(({ travel }) => travel) ? 'withTravel' : 'logged';
  return (
    <>
      {entries.length > 0 && (
        <Button
          kind={differs ? 'softDanger' : 'plain'}
          size="small"
          icon={differs ? 'alert-circle-outline' : 'time-outline'}
          label={t(`time.records.${differs ? 'differs' : logged}`, {
            hours: formatHours(totalsOf(entries).minutes),
          })}
          onPress={() => go('time.main', { week: record.day })}
        />
      )}
      {hasNoHours && (
        <Button
          kind="soft"
          size="small"
          icon="time-outline"
          label={t('time.records.logThis')}
          onPress={() => setLogging(true)}
        />
      )}
      {isLogging && (
        <EntrySheet {...startFromRecord(record)} person={member} onClose={() => setLogging(false)} />
      )}
    </>
  );
}

/** Under a record: the Break button while it is open, and then its breaks and what it came to. */
export function RecordHours({ record }: { record: AttendanceRecord | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  if (!record || !organisation.modules.time) return null;
  const isOwn = record.memberId === member.id;
  if (!isFinished(record)) return isOwn ? <BreakButton recordId={record.id} /> : null;
  if (isOwn) return <OwnHours record={record} />;
  const breaks = breaksOf(record).map((each) => formatTimes({ ...each, timeZone: record.timeZone }));
  if (breaks.length === 0) return null;
  return (
    <IconNote
      icon="cafe-outline"
      label={t('time.breaks.taken', { count: breaks.length, times: breaks.join(', ') })}
    />
  );
}
