import { findEarlierSending } from '@gig/core/leave/rules';
import { newLeave, recordedLeave, type NewLeave } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Callout } from '../../../components/Callout';
import { ChipsField, PickerField, TextField } from '../../../components/form/fields';
import { useForm, type Form } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { joinFacts } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { newId } from '../../../services/device/newId';
import { addLeave, useRequestsOf } from '../../../services/leave/requests';
import { useMembership } from '../../../stores/session';
import { DateFields } from './DateFields';
import { describeDays, describeSpan, typeChoices } from '../describe';
import { LeavePreview } from './LeavePreview';
import { useActivePeople } from '../../../services/people/useActivePeople';
import { PreviewedSheet } from './PreviewedSheet';

type Typed = z.input<typeof newLeave>;

function PersonField({ form }: { form: Form<Typed> }): ReactElement {
  const { t } = useTranslation();
  const ownId = useMembership().member.id;
  const options = useActivePeople().filter(({ value }) => value !== ownId);
  return <PickerField form={form} name="memberId" label={t('leave.person')} options={options} />;
}

/** One's own request, or with `recording` a manager's record of somebody else's leave. */
export function NewLeaveSheet({
  recording,
  onClose,
}: {
  recording?: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const ownId = useMembership().member.id;
  // Every press of Send names the same request, so one whose answer was lost is replaced and not overlapped.
  const [id] = useState(newId);
  const blank: Typed = {
    type: 'annual',
    startDate: '',
    endDate: '',
    halfDay: false,
    halfDayPart: null,
    reason: '',
    memberId: ownId,
  };
  const phonedInSick: Typed = { ...blank, type: 'sick', startDate: today, endDate: today, memberId: '' };
  const form = useForm<Typed, NewLeave>(
    recording ? recordedLeave : newLeave,
    recording ? phonedInSick : blank,
    async (leave) => {
      const added = await addLeave({ ...leave, id, replace: true }, ownId);
      onClose();
      showToast({
        title: t(recording ? 'leave.form.recorded' : 'leave.form.sent'),
        message: joinFacts(describeSpan(added, today), describeDays(added.days)),
      });
    },
  );
  const { memberId, type, ...typed } = useWatch({ control: form.control });
  const { isSubmitting } = useFormState({ control: form.control });
  const requests = useRequestsOf(memberId || undefined);
  const { startDate = '', endDate = '', halfDay = false, halfDayPart } = typed;
  const earlier =
    type && findEarlierSending({ id, type, startDate, endDate, halfDay, halfDayPart }, requests, ownId);
  const preview = memberId && type && (
    <>
      {earlier && !isSubmitting && <Callout tone="success" message={t('leave.form.arrived')} />}
      <LeavePreview typed={typed} memberId={memberId} type={type} replacing={earlier} />
    </>
  );

  return (
    <PreviewedSheet
      form={form}
      title={t(recording ? 'leave.record' : 'leave.request')}
      subtitle={recording ? t('leave.form.recordSubtitle') : undefined}
      submitLabel={t(recording ? 'leave.form.recordAndApprove' : 'leave.form.send')}
      preview={preview || null}
      onClose={onClose}
    >
      {recording && <PersonField form={form} />}
      <ChipsField form={form} name="type" label={t('leave.type')} choices={typeChoices()} />
      <DateFields form={form} memberId={memberId || undefined} ownId={earlier?.id} />
      <TextField form={form} name="reason" label={t('leave.optionalReason')} multiline />
    </PreviewedSheet>
  );
}
