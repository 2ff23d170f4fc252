import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states';
import { go } from '../../navigation/go';
import { sendQueuesNow, useUnsentWrites } from '../../services/queue/writes';
import { UnsentList } from './UnsentList';

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const writes = useUnsentWrites();
  const hasPending = writes.some(({ state }) => state === 'pending');
  return (
    <Screen
      narrow
      title={t('sync.title')}
      subtitle={t('sync.subtitle')}
      action={
        hasPending
          ? { icon: 'cloud-upload-outline', label: t('sync.sendNow'), onPress: sendQueuesNow }
          : undefined
      }
    >
      <UnsentList />
      {writes.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          hint={t('sync.empty')}
          action={{ label: t('sync.goHome'), onPress: () => go('home.main') }}
        />
      )}
    </Screen>
  );
}
