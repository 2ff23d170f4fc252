import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { go } from '../../../navigation/go';

export function ReportButton({ size }: { size?: 'small' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      size={size}
      icon="warning-outline"
      label={t('tasks.reportProblem')}
      onPress={() => go('tasks.problem')}
    />
  );
}
