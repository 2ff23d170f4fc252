import { dateChange, sickness, withdrawal, type LeaveDetail } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { useToday } from '../../services/clock';
import { changeDates, changeStatus, recordSickness } from '../../services/leave';
import { DateFields } from './DateFields';
import { describeSpan } from './describe';
import { LeavePreview } from './LeavePreview';
import { PreviewedSheet } from './PreviewedSheet';

interface Props {
  request: LeaveDetail;
  onClose: () => void;
}

export function ChangeDatesSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, memberId, type, startDate, endDate, halfDay, version } = request;
  const form = useForm(dateChange, { startDate, endDate, halfDay, comment: '', version }, (change) =>
    changeDates(id, change).then(onClose),
  );
  const typed = useWatch({ control: form.control });
  return (
    <PreviewedSheet
      form={form}
      title={t('leave.sheet.changeDates')}
      subtitle={request.displayName}
      submitLabel={t('leave.sheet.saveDates')}
      preview={<LeavePreview typed={typed} memberId={memberId} type={type} replacing={request} />}
      onClose={onClose}
    >
      <DateFields form={form} memberId={memberId} ownId={id} />
      <TextField form={form} name="comment" label={t('leave.optionalComment')} multiline />
    </PreviewedSheet>
  );
}

export function SicknessSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, memberId, startDate, endDate, version } = request;
  const form = useForm(sickness, { startDate, endDate, comment: '', version }, (sick) =>
    recordSickness(id, sick).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('leave.sheet.sickTitle')}
      subtitle={t('leave.sheet.sickSubtitle', { dates: describeSpan(request, useToday()) })}
      submitLabel={t('leave.sheet.recordSickness')}
      onClose={onClose}
    >
      <DateFields form={form} memberId={memberId} wholeDays />
      <TextField form={form} name="comment" label={t('leave.optionalComment')} multiline />
    </FormSheet>
  );
}

export function WithdrawSheet({ request, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(withdrawal, { comment: '' }, ({ comment }) =>
    changeStatus(request, 'rejected', comment).then(onClose),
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
