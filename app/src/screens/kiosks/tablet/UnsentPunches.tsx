import { msBetween } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useAttempt } from '../../../services/api/useAttempt';
import { useNow } from '../../../services/clock';
import { useTablet } from '../../../services/kiosks/connection';
import { kioskQueue } from '../../../services/kiosks/tablet';
import { KEPT_MS } from '../../../services/queue/archive';
import type { QueuedWrite } from '../../../services/queue/queuedWrite';
import { reasonOf } from '../../sync';
import { IDLE_MS, useIdle } from './useIdle';

export function PunchList({ writes }: { writes: readonly QueuedWrite[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupedList>
      {writes.map((write) => (
        <ListRow key={write.key} title={write.label} subtitle={reasonOf(write) ?? t('sync.state.pending')} />
      ))}
    </GroupedList>
  );
}

function RefusedSheet({ writes, onClose }: { writes: QueuedWrite[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt();
  // Time enough for a manager to copy a few lines.
  useIdle(8 * IDLE_MS, null, onClose);

  async function retry(): Promise<void> {
    for (const { key } of writes) await kioskQueue()?.retry(key);
    onClose();
  }

  const footer = <Button label={t('common.retry')} onPress={() => void attempt(retry)} busy={busy} />;
  return (
    <Sheet title={t('sync.failedHeading')} footer={footer} onClose={onClose}>
      <Text>{t('kiosks.unsent.addByHand')}</Text>
      <PunchList writes={writes} />
    </Sheet>
  );
}

/** Says nothing while all is well. Nobody can discard a punch here, so a refused one stops asking after two weeks. */
export function SyncLine(): ReactElement {
  const { t } = useTranslation();
  const [{ writes, isOffline }, now] = [useTablet(), useNow()];
  const [isOpen, setOpen] = useState(false);
  const waiting = writes.filter(({ state }) => state === 'pending').length;
  const refused = writes.filter(
    ({ state, madeAt }) => state === 'failed' && msBetween(madeAt, now) < KEPT_MS,
  );
  return (
    <>
      {isOffline && (
        <Callout
          tone="info"
          icon="cloud-offline-outline"
          message={joinFacts(
            t('kiosks.unsent.offline'),
            waiting > 0 && t('kiosks.unsent.waiting', { count: waiting }),
          )}
        />
      )}
      {refused.length > 0 && (
        <Callout
          tone="warning"
          message={t('kiosks.unsent.refused', { count: refused.length })}
          action={{ label: t('kiosks.unsent.show'), onPress: () => setOpen(true) }}
        />
      )}
      {isOpen && <RefusedSheet writes={refused} onClose={() => setOpen(false)} />}
    </>
  );
}
