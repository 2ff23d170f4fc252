import { attendanceMessages } from '@gig/core/attendance/messages';
import type { RecordDetail, RecordTimes } from '@gig/core/attendance/schemas';
import {
  checkOutForm,
  fromTypedTimes,
  reasonForm,
  timesForm,
  toTypedTimes,
} from '@gig/core/attendance/typedTimes';
import { Refusal } from '@gig/core/errors';
import type { Instant } from '@gig/core/zone';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { Column } from '../../../components/layout';
import { guardPress } from '../../../components/tapGuard';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatDay, formatMoment, joinFacts } from '../../../locales/format';
import { saveCorrection } from '../../../services/attendance/records';
import { formatTimes } from '../describe';
import { RecordChips } from '../RecordChips';
import { ReasonField, TimesFields, useBranchOptions, useIsOutOfSight } from './correctionFields';

interface RecordSheetProps {
  record: RecordDetail;
  onClose: () => void;
}

interface CorrectionProps extends RecordSheetProps {
  /** The time of a punch that was kept in the history. */
  suggested?: Partial<RecordTimes>;
  addsCheckOut?: boolean;
}

export function CorrectionSheet({ record, suggested, addsCheckOut, onClose }: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(record);
  const { timeZone, branchId } = opened;
  const branches = useBranchOptions(record);
  const navigation = useNavigation();
  const isOutOfSight = useIsOutOfSight(record);
  const show = (at: Instant | null): string => (at ? formatMoment(at, timeZone) : '');
  const { save, clash } = useEdit(opened, {
    inAt: { label: t('attendance.form.inAt'), show },
    outAt: { label: t('attendance.form.outAt'), show },
    branchId: {
      label: t('attendance.form.branchId'),
      show: (id) => branches.find(({ value }) => value === id)?.label ?? '',
    },
  });
  const shown = { inAt: opened.inAt, outAt: opened.outAt, ...suggested };
  const initial = { ...toTypedTimes(shown, timeZone), branchId, reason: '' };

  const form = useForm(addsCheckOut ? checkOutForm : timesForm, initial, async (typed) => {
    const { inAt, outAt } = fromTypedTimes(typed, timeZone, shown);
    if (inAt === opened.inAt && outAt === opened.outAt && typed.branchId === branchId)
      throw new Refusal('invalid', attendanceMessages.unchanged);
    await save({ inAt, outAt: outAt ?? undefined, branchId: typed.branchId }, async (edit) => {
      const saved = await saveCorrection(opened, { ...edit, reason: typed.reason });
      const isGone = isOutOfSight(saved.branchId);
      const note = isGone ? 'handedOver' : saved.needsReview && 'stillToReview';
      showToast({
        title: t('attendance.form.corrected'),
        message: note ? t(`attendance.form.${note}`) : undefined,
      });
      if (isGone) navigation.goBack();
    });
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(addsCheckOut ? 'attendance.form.addCheckOut' : 'attendance.form.correctTitle')}
      subtitle={record.displayName}
      submitLabel={t('attendance.form.correctSubmit')}
      clash={clash}
      onClose={onClose}
    >
      <TimesFields form={form} branches={branches} />
    </FormSheet>
  );
}

/** Voids a record, or restores one that is void. */
export function VoidSheet({ record, onClose }: RecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(record);
  const [isWarned, setWarned] = useState(false);
  const voided = !opened.voided;
  const verb = voided ? 'void' : 'restore';
  const form = useForm(reasonForm, { reason: '' }, async ({ reason }) => {
    // The first press after a change is refused. The next, unless it is half of a double tap, decides on what the sheet now shows.
    if (record.voided !== voided) {
      await saveCorrection(isWarned ? record : opened, { reason, voided }).catch((error: unknown) => {
        if (error instanceof Refusal && error.code === 'version_conflict') guardPress(() => setWarned(true));
        throw error;
      });
    }
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(`attendance.form.${verb}Title`)}
      subtitle={record.displayName}
      submitLabel={t(`attendance.form.${verb}Title`)}
      danger={voided}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="rowTitle">{joinFacts(formatDay(record.day), formatTimes(record))}</Text>
        <RecordChips record={record} />
      </Column>
      <Text>{t(`attendance.form.${verb}Help`)}</Text>
      <ReasonField form={form} />
    </FormSheet>
  );
}
