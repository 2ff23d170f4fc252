import { requireReason } from '@gig/core/time/entries';
import { reason, type TimesheetPerson } from '@gig/core/time/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import type { SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { OnBehalf } from '../../../services/time/writes';

const words = z.object({ reason, comment: reason });

export function onBehalfOf(person: TimesheetPerson, isOwn: boolean, reason: string): OnBehalf | undefined {
  return isOwn ? undefined : { memberId: person.id, name: person.displayName, reason };
}

interface Props extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  danger?: boolean;
  asks?: 'reason' | 'comment' | 'optionalComment';
  /** Gets the reason or comment. The sheet closes if this succeeds. */
  onConfirm: (words: string) => Promise<unknown>;
}

/** Confirms a step that goes into a week's history, with the words that go with it. */
export function WeekStepSheet({
  message,
  confirmLabel,
  asks,
  onConfirm,
  children,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = asks === 'reason' ? 'reason' : 'comment';
  const form = useForm(words, { reason: '', comment: '' }, async (typed) => {
    requireReason(typed.reason, asks !== 'reason');
    await onConfirm(typed[name]);
    sheet.onClose();
  });
  return (
    <FormSheet {...sheet} guarded form={form} submitLabel={confirmLabel}>
      <Text>{message}</Text>
      {children}
      {asks && (
        <TextField
          form={form}
          name={name}
          label={t(asks === 'reason' ? 'time.form.reason' : `time.step.${asks}`)}
          help={t('time.form.reasonHelp')}
          multiline
        />
      )}
    </FormSheet>
  );
}
