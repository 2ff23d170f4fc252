import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useMembership } from '../../stores/session';

export function useRecountNote(): string | undefined {
  const { t } = useTranslation();
  return useMembership().organisation.modules.leave ? t('calendar.recounts') : undefined;
}

interface RemoveProps {
  label: string;
  question: string;
  onRemove: () => Promise<unknown>;
}

export function RemoveButton({ label, question, onRemove }: RemoveProps): ReactElement {
  const { t } = useTranslation();
  const note = useRecountNote();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button guarded kind="softDanger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={label}
          message={[question, note].filter(Boolean).join(' ')}
          confirmLabel={t('calendar.remove')}
          onConfirm={onRemove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
