import { MAX_UNREAD_COUNTED } from '@gig/core/notices/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { formatCount } from '../../locales/counts';
import { go } from '../../navigation/go';
import { useHome } from '../../services/home';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const count = useHome().data?.notices.unread ?? 0;
  const figure = formatCount(count, MAX_UNREAD_COUNTED);
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('notices.bellWithUnread', { figure }) : t('notices.title')}
      count={count}
      onPress={() => go('home.notices')}
    />
  );
}
