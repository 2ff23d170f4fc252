import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { isFinished, type FinishedRecord } from '@gig/core/time/partsToLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useMembership } from '../../../stores/session';
import { LogRecordSheet } from './LogRecordSheet';
import { usePartsToLog } from './unloggedRecords';

function Offer({ record }: { record: FinishedRecord }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isLogged = usePartsToLog(record).data?.length === 0;
  return (
    <>
      {isLogged ? (
        <Row role="status" style={{ justifyContent: 'center' }}>
          <Icon name="checkmark-circle-outline" size={16} ink="success" />
          <Text variant="secondary">{t('time.records.logged')}</Text>
        </Row>
      ) : (
        <Button
          kind="soft"
          icon="time-outline"
          label={t('time.records.logThis')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <LogRecordSheet record={record} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Offers to turn a finished record of one's own into hours. Draws nothing for any other, or with time off. */
export function LogRecord({ record }: { record: AttendanceRecord | undefined }): ReactElement | null {
  const { member, organisation } = useMembership();
  const isOffered = organisation.modules.time && record?.memberId === member.id;
  return isOffered && isFinished(record) ? <Offer record={record} /> : null;
}
