import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeCard } from './WelcomeCard';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  return <WelcomeCard title={t('auth.join.title')} />;
}
