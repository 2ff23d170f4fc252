import type { LeaveDetail } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Input } from '../../../components/form/Input';
import { Halves } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useToday } from '../../../services/clock';
import { ChangeDatesSheet, SicknessSheet, WithdrawSheet } from './ApprovalSheets';
import { describeSpan } from '../describe';

export type Verdict = 'approved' | 'rejected';

export function VerdictButtons({
  onPress,
  disabled,
}: {
  onPress: (verdict: Verdict) => void;
  disabled?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Halves>
      <Button
        guarded
        kind="softDanger"
        icon="close"
        label={t('leave.sheet.reject')}
        disabled={disabled}
        onPress={() => onPress('rejected')}
      />
      <Button
        guarded
        icon="checkmark"
        label={t('leave.sheet.approve')}
        disabled={disabled}
        onPress={() => onPress('approved')}
      />
    </Halves>
  );
}

export function CommentInput({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('leave.optionalComment');
  return (
    <Input
      label={label}
      placeholder={label}
      icon="chatbubble-outline"
      value={value}
      onChangeText={onChange}
    />
  );
}

export function CancelAction({
  request,
  busy,
  onCancel,
}: {
  request: LeaveDetail;
  busy: boolean;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const label = t('leave.sheet.cancel');
  if (!isAsking) return <Button guarded kind="secondary" label={label} onPress={() => setAsking(true)} />;
  return (
    <>
      <Text role="alert" variant="rowTitle" center>
        {t('leave.sheet.cancelQuestion', { dates: describeSpan(request, today) })}
      </Text>
      <Halves>
        <Button guarded kind="secondary" label={t('leave.sheet.keep')} onPress={() => setAsking(false)} />
        <Button guarded kind="danger" label={label} busy={busy} onPress={onCancel} />
      </Halves>
    </>
  );
}

export function ApprovalActions({ request }: { request: LeaveDetail }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'dates' | 'sickness' | 'withdrawal'>();
  const sheet = { request, onClose: () => setOpen(undefined) };
  return (
    <>
      <Halves>
        <Button kind="soft" label={t('leave.sheet.changeDates')} onPress={() => setOpen('dates')} />
        {request.type !== 'sick' && (
          <Button kind="soft" label={t('leave.sheet.fellSick')} onPress={() => setOpen('sickness')} />
        )}
      </Halves>
      <Button kind="softDanger" label={t('leave.sheet.withdraw')} onPress={() => setOpen('withdrawal')} />
      {open === 'dates' && <ChangeDatesSheet {...sheet} />}
      {open === 'sickness' && <SicknessSheet {...sheet} />}
      {open === 'withdrawal' && <WithdrawSheet {...sheet} />}
    </>
  );
}
