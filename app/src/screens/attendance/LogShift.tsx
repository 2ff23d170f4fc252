import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useMembership } from '../../stores/session';
import { LogShiftSheet } from '../time/LogShiftSheet';

/** Offers to turn a finished record of one's own into hours. Draws nothing for any other, or with time off. */
export function LogShift({ record }: { record: AttendanceRecord | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const [isOpen, setOpen] = useState(false);
  if (!organisation.modules.time || !record?.outAt || record.voided || record.memberId !== member.id)
    return null;
  const { inAt, outAt, branchId } = record;
  return (
    <>
      <Button
        kind="soft"
        icon="time-outline"
        label={t('attendance.logShift')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LogShiftSheet shift={{ inAt, outAt, branchId }} onClose={() => setOpen(false)} />}
    </>
  );
}
