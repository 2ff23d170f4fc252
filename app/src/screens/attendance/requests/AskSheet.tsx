import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { checkOutForm, fromTypedTimes, timesForm, toTypedTimes } from '@gig/core/attendance/typedTimes';
import { checkAsked } from '@gig/core/corrections/rules';
import type { Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { formatDay, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { askForCorrection } from '../../../services/attendance/requests';
import { useZoneOfBranch } from '../../../services/branches/branches';
import { now, useToday, useZone } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { formatTimes } from '../describe';
import { TimesFields, useBranchOptions } from '../record/correctionFields';

/** A check-out that was forgotten is no help to whoever types the real one. */
function likelyEnd({ outAt, dueUntil, flags, warnings }: AttendanceRecord): Instant | null {
  return warnings.includes('long_shift') || flags.includes('no_checkout') ? dueUntil : outAt;
}

/** Asks for other times on `record`, or with none for a missed shift. It works offline. */
export function AskSheet({
  record,
  onClose,
}: {
  record?: AttendanceRecord;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const today = useToday();
  const usualZone = useZone();
  const zoneOfBranch = useZoneOfBranch();
  const branches = useBranchOptions();
  const times = record
    ? toTypedTimes({ inAt: record.inAt, outAt: likelyEnd(record) }, record.timeZone)
    : { day: today, inAt: '', outAt: '', endsNextDay: false };
  const initial = { ...times, branchId: record?.branchId ?? member.homeBranchId, reason: '' };

  const form = useForm(
    record?.outAt ? checkOutForm : timesForm,
    initial,
    async ({ branchId, reason, ...typed }) => {
      const zone = record?.timeZone ?? zoneOfBranch(branchId);
      const wanted = fromTypedTimes(typed, zone, record);
      const asked = checkAsked(wanted, record ?? null, now());
      const about = record
        ? { recordId: record.id }
        : { branchId: branches.length > 0 ? branchId : undefined };
      const outcome = await askForCorrection({ ...asked, ...about, reason }, { inAt: wanted.inAt, zone });
      onClose();
      showToast({ title: t(`attendance.requests.${outcome}`) });
    },
  );

  return (
    <FormSheet
      form={form}
      title={t(record ? 'attendance.requests.wrongTitle' : 'attendance.requests.forgotTitle')}
      subtitle={
        record
          ? joinFacts(formatDay(record.day), formatTimes(record), nameOtherZone(record.timeZone, usualZone))
          : t('attendance.requests.forgotHelp')
      }
      submitLabel={t('attendance.requests.send')}
      onClose={onClose}
    >
      <TimesFields
        form={form}
        branches={record ? [] : branches}
        reasonHelp={t('attendance.requests.reasonHelp')}
      />
    </FormSheet>
  );
}
