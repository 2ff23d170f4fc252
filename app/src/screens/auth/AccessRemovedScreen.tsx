import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeCard } from './WelcomeCard';

export function AccessRemovedScreen(): ReactElement {
  const { t } = useTranslation();
  return <WelcomeCard title={t('auth.removed.title')} />;
}
