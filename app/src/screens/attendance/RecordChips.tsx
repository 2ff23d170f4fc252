import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { SyncMark } from '../../components/SyncMark';
import { useUnsentWrites } from '../../services/queue/writes';
import { chipsOf } from './describe';

export function RecordChips({
  record,
  children,
}: PropsWithChildren<{ record: AttendanceRecord }>): ReactElement {
  const isUnsent = useUnsentWrites().some(({ subject }) => subject === record.id);
  return (
    <Row wrap gap="xs">
      {chipsOf(record, isUnsent).map(({ label, tone }) => (
        <Chip
          key={label}
          label={label}
          tone={tone}
          icon={tone === 'success' ? 'shield-checkmark-outline' : undefined}
        />
      ))}
      {children}
      <SyncMark subject={record.id} />
    </Row>
  );
}
