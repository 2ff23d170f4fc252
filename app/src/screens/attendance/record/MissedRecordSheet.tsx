import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { fromTypedTimes, missedForm } from '@gig/core/attendance/typedTimes';
import type { Day } from '@gig/core/days';
import { mayDecideFor } from '@gig/core/permissions';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { addMissedRecord } from '../../../services/attendance/records';
import { useZoneOfBranch } from '../../../services/branches/branches';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useMembership } from '../../../stores/session';
import { TimesFields, useBranchOptions } from './correctionFields';

interface MissedProps {
  day: Day;
  branchId: string | undefined;
  memberId: string | undefined;
  onAdded: (record: AttendanceRecord) => void;
  onClose: () => void;
}

export function MissedRecordSheet({ day, branchId, memberId, onAdded, onClose }: MissedProps): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const zoneAt = useZoneOfBranch();
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const people = members.filter((person) => mayDecideFor(membership, person));
  const branches = useBranchOptions();
  const initial = {
    memberId: memberId ?? '',
    branchId: branchId ?? null,
    day,
    inAt: '',
    outAt: '',
    endsNextDay: false,
    reason: '',
  };
  const form = useForm(missedForm, initial, async (typed) => {
    onAdded(
      await addMissedRecord({
        memberId: typed.memberId,
        branchId: typed.branchId,
        reason: typed.reason,
        ...fromTypedTimes(typed, zoneAt(typed.branchId)),
      }),
    );
    onClose();
    showToast({ title: t('attendance.form.added') });
  });

  const hasBranches = branches.length > 0;
  const chosenId = useWatch({ control: form.control, name: 'memberId' });
  const usualBranchId = people.find(({ id }) => id === chosenId)?.branchIds[0];
  const { setValue } = form;
  useEffect(() => {
    if (hasBranches && !branchId && usualBranchId) setValue('branchId', usualBranchId);
  }, [hasBranches, branchId, usualBranchId, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('attendance.form.addTitle')}
      submitLabel={t('attendance.form.addSubmit')}
      onClose={onClose}
    >
      <PickerField
        form={form}
        name="memberId"
        label={t('attendance.form.person')}
        options={people.map((person) => ({ value: person.id, label: labelOf(person) }))}
      />
      <TimesFields form={form} branches={branches} />
    </FormSheet>
  );
}
