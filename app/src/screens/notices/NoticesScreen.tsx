import { MAX_UNREAD_COUNTED } from '@gig/core/notices/home';
import type { Notice } from '@gig/core/notices/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { formatCount } from '../../locales/counts';
import { formatMoment } from '../../locales/format';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { useZone } from '../../services/clock';
import { useHome } from '../../services/home';
import { markNoticesRead, useNotices } from '../../services/notices/notices';
import { space } from '../../theme/tokens';
import { openNotice, describeNotice } from './describe';
import { lookOfKind } from './lookOfKind';

function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const when = formatMoment(notice.createdAt, useZone());
  const { title, message } = describeNotice(notice);
  const isUnread = notice.readAt === null;
  const label = [isUnread && t('notices.unread'), title, message, when].filter(Boolean).join(', ');
  return (
    <Card
      shape="listCard"
      press={{ label, onPress: () => openNotice(notice) }}
      style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: space.md }}
    >
      <IconSquare {...lookOfKind[notice.kind]} />
      <Column grow gap="none">
        <Text variant={isUnread ? 'rowTitle' : 'body'}>{title}</Text>
        {!!message && (
          <Text ink={isUnread ? 'text' : 'secondary'} numberOfLines={2}>
            {message}
          </Text>
        )}
        <Text variant="secondary">{when}</Text>
      </Column>
      {isUnread && <Icon name="ellipse" size={12} ink="accent" />}
    </Card>
  );
}

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices();
  const unread = useHome().data?.notices.unread ?? 0;
  const { attempt, busy } = useAttempt(showFailure);
  const through = notices.data?.[0]?.createdAt;
  const preferences = { label: t('notices.preferences.title'), onPress: () => go('home.noticePreferences') };
  return (
    <ListScreen
      narrow
      title={t('notices.title')}
      trailing={<IconButton icon="options-outline" {...preferences} />}
      list={notices}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      empty={<EmptyState icon="notifications-outline" hint={t('notices.empty')} action={preferences} />}
    >
      {!!through && (
        <Row style={{ justifyContent: 'space-between' }}>
          <Text variant="label" ink="secondary" aria-live="polite">
            {t('notices.unreadCount', { count: unread, figure: formatCount(unread, MAX_UNREAD_COUNTED) })}
          </Text>
          <Button
            kind="soft"
            size="small"
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            disabled={unread === 0}
            busy={busy}
            onPress={() => void attempt(() => markNoticesRead({ through }))}
          />
        </Row>
      )}
    </ListScreen>
  );
}
