import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { wordMessage } from '../../locales/messages';
import { useRefusedTaskWrites } from '../../services/tasks/writes';

/** For lists, which may not hold the task any more. */
export function RefusedEdits({
  onOpen,
  exceptId,
}: {
  onOpen: (id: string) => void;
  exceptId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const write = useRefusedTaskWrites().find(({ subject }) => subject !== exceptId);
  if (!write) return null;
  const { subject = '', label, failure } = write;
  return (
    <Callout
      tone="warning"
      title={failure ? wordMessage(failure) : ''}
      message={t('tasks.conflict.yours', { label })}
      action={{ label: t('tasks.open'), onPress: () => onOpen(subject) }}
    />
  );
}
