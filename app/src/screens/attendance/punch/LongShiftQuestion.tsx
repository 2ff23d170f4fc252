import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatElapsed } from '../../../locales/format';

export interface Question {
  checkedInMs: number;
  onAnswer: (forgot: boolean) => void;
  onClose: () => void;
}

/** Asked before a check-out that is so late that it may have been forgotten. */
export function LongShiftQuestion({ checkedInMs, onAnswer, onClose }: Question): ReactElement {
  const { t } = useTranslation();
  const answers = (
    <>
      <Button guarded label={t('attendance.long.forgot')} onPress={() => onAnswer(true)} />
      <Button guarded kind="soft" label={t('attendance.long.worked')} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Sheet title={t('attendance.long.title')} footer={answers} onClose={onClose}>
      <Text>{t('attendance.long.message', { length: formatElapsed(checkedInMs) })}</Text>
    </Sheet>
  );
}
