import { Refusal } from '@gig/core/errors';
import { datesOf, requireOtherDates } from '@gig/core/leave/rules';
import { dateChange, sickness, withdrawal, type LeaveDates, type LeaveDetail } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { joinFacts } from '../../../locales/format';
import { useToday } from '../../../services/clock';
import { changeDates, recordSickness, withdrawApproval } from '../../../services/leave/requests';
import { DateFields } from '../form/DateFields';
import { describeHalf, describeSpan } from '../describe';
import { LeavePreview, SicknessPreview } from '../form/LeavePreview';
import { PreviewedSheet } from '../form/PreviewedSheet';

interface Props {
  request: LeaveDetail;
  onClose: () => void;
}

export function ChangeDatesSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, memberId, type } = request;
  const show = (dates: LeaveDates): string => joinFacts(describeSpan(dates, today), describeHalf(dates));
  const edit = useEdit({ dates: datesOf(request) }, { dates: { label: t('leave.sheet.dates'), show } });
  const [opened] = useState(request);
  const form = useForm(dateChange, { ...datesOf(request), comment: '' }, async ({ comment, ...typed }) => {
    const dates = datesOf(typed);
    requireOtherDates(opened, dates);
    await edit.save({ dates }, ({ seen }) => changeDates(id, { ...dates, comment, seen }));
    onClose();
  });
  const typed = useWatch({ control: form.control });
  return (
    <PreviewedSheet
      form={form}
      title={t('leave.sheet.changeDates')}
      subtitle={request.displayName}
      submitLabel={t('leave.sheet.saveDates')}
      preview={<LeavePreview typed={typed} memberId={memberId} type={type} replacing={request} />}
      clash={edit.clash}
      onClose={onClose}
    >
      <DateFields form={form} memberId={memberId} ownId={id} />
      <TextField form={form} name="comment" label={t('leave.optionalComment')} multiline />
    </PreviewedSheet>
  );
}

export function SicknessSheet({ request: live, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // It holds still from a press until a refusal, so that a sending whose answer was lost is repeated as it was.
  const [atPress, setAtPress] = useState<LeaveDetail>();
  const request = atPress ?? live;
  const { id, memberId, version } = request;
  const form = useForm(sickness, { startDate: '', endDate: '', comment: '' }, async (sick) => {
    setAtPress(request);
    await recordSickness(id, { ...sick, version }).catch((error: unknown) => {
      if (error instanceof Refusal) setAtPress(undefined);
      throw error;
    });
    onClose();
  });
  const typed = useWatch({ control: form.control });
  return (
    <PreviewedSheet
      form={form}
      title={t('leave.sheet.sickTitle')}
      subtitle={t('leave.sheet.sickSubtitle', { dates: describeSpan(request, useToday()) })}
      submitLabel={t('leave.sheet.recordSickness')}
      preview={<SicknessPreview typed={typed} request={request} />}
      onClose={onClose}
    >
      <DateFields form={form} memberId={memberId} opensOn={request.startDate} wholeDays />
      <TextField form={form} name="comment" label={t('leave.optionalComment')} multiline />
    </PreviewedSheet>
  );
}

export function WithdrawSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(withdrawal, { comment: '' }, ({ comment }) =>
    withdrawApproval(request, comment).then(onClose),
  );
  const title = t('leave.sheet.withdraw');
  return (
    <FormSheet
      form={form}
      danger
      title={title}
      subtitle={t('leave.sheet.withdrawSubtitle')}
      submitLabel={title}
      onClose={onClose}
    >
      <TextField form={form} name="comment" label={t('leave.comment')} multiline />
    </FormSheet>
  );
}
