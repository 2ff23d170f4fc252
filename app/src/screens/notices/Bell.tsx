import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { go } from '../../navigation/go';
import { useHome } from '../../services/home';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const count = useHome().data?.notices.unread ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notices.bellWithUnread', { count }) : t('notices.title')}
      count={count}
      onPress={() => go('home.notices')}
    />
  );
}
