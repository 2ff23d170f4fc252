import { useEffect } from 'react';
import { showToast } from '../../components/Toast';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { pushGateway, type PushMessage } from '../../services/notices/pushGateway';
import { useMembership } from '../../stores/session';
import { openNotice, describeNotice } from './describe';

function toast({ notices }: PushMessage): void {
  const [newest] = notices;
  const words = describeNotice(newest);
  if (notices.length === 1) showToast({ ...words, tone: 'info', onPress: () => openNotice(newest) });
  else
    showToast({
      title: t('notices.several', { count: notices.length }),
      message: words.title,
      tone: 'info',
      onPress: () => go('home.notices'),
    });
}

export function useNoticeToasts(): void {
  const memberId = useMembership().member.id;
  useEffect(() => {
    void pushGateway.register(memberId);
    return pushGateway.onMessage(toast);
  }, [memberId]);
}
