import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconSquare } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Slot } from '../../components/Slot';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { useAttempt } from '../../services/api/useAttempt';
import type { QueuedWrite } from '../../services/queue/queuedWrite';
import { queueOf } from '../../services/queue/writes';
import { useMembership } from '../../stores/session';
import { toneOf } from '../../theme/tones';
import { factsOf, reasonOf } from './describeWrite';
import { WriteButton } from './WriteButton';

declare module '../../components/Slot' {
  interface Slots {
    /** What an unsent write holds that is not text. */
    'sync.content': { write: QueuedWrite };
    /** A `FixButton`, from the module whose failed write this is. */
    'sync.fix': { write: QueuedWrite };
    /** What would be lost, in the question before a failed write is discarded. */
    'sync.discard': { write: QueuedWrite };
  }
}

function FailedWriteActions({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { attempt } = useAttempt(showFailure);
  const [isDiscarding, setDiscarding] = useState(false);
  const { key, label } = write;
  return (
    <Row wrap>
      <Slot name="sync.fix" props={{ write }} />
      <WriteButton
        write={write}
        label={t('common.retry')}
        kind="secondary"
        icon="refresh"
        onPress={() => void attempt(() => queueOf(member).retry(key))}
      />
      <WriteButton
        write={write}
        label={t('common.discard')}
        kind="softDanger"
        onPress={() => setDiscarding(true)}
      />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { label })}
          confirmLabel={t('common.discard')}
          onConfirm={() => queueOf(member).discard(key)}
          onClose={() => setDiscarding(false)}
        >
          <Slot name="sync.discard" props={{ write }} />
        </ConfirmSheet>
      )}
    </Row>
  );
}

export function UnsentCard({ write }: { write: QueuedWrite }): ReactElement {
  const { member, organisation } = useMembership();
  const reason = reasonOf(write);
  const tone = toneOf.sync[reason ? 'failed' : 'pending'];
  return (
    <Card shape="listCard">
      <Row gap="md" align="flex-start">
        <IconSquare name={reason ? 'alert-circle-outline' : 'cloud-upload-outline'} tone={tone} />
        <Column grow gap="xs">
          <Text variant="rowTitle">{write.label}</Text>
          {!!reason && <Text ink={tone}>{reason}</Text>}
          <Text variant="secondary">{factsOf(write, organisation.timeZone).join('\n')}</Text>
          <Slot name="sync.content" props={{ write }} />
        </Column>
      </Row>
      {!!reason && member.status === 'active' && <FailedWriteActions write={write} />}
    </Card>
  );
}
