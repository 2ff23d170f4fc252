import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWrites } from '../services/queue/writes';
import { toneOf } from '../theme/tones';
import { Chip } from './Chip';
import { Row } from './layout';

/** Marks a record that has a write waiting in the queue, or one that was refused. */
export function SyncMark({ subject }: { subject: string }): ReactElement | null {
  const { t } = useTranslation();
  const writes = useUnsentWrites().filter((write) => write.subject === subject);
  if (writes.length === 0) return null;
  const state = writes.some((write) => write.state === 'failed') ? 'failed' : 'pending';
  const icon = state === 'failed' ? 'alert-circle-outline' : 'cloud-upload-outline';
  return (
    <Row>
      <Chip label={t(`sync.state.${state}`)} tone={toneOf.sync[state]} icon={icon} />
    </Row>
  );
}
