import { mayStartBreak, runningBreak } from '@gig/core/attendance/breaks';
import { timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { SyncMark } from '../../../components/SyncMark';
import { Text } from '../../../components/Text';
import { showFailure } from '../../../components/Toast';
import { useAttempt } from '../../../services/api/useAttempt';
import { breakSubject, toggleBreak } from '../../../services/attendance/breaks';
import { useOwnAttendance } from '../../../services/attendance/punches';

/** Draws nothing unless this is the record that the person is checked in to. */
export function BreakButton({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { open, skewMs } = useOwnAttendance();
  const { attempt, busy } = useAttempt(showFailure);
  if (open?.id !== recordId) return null;
  const running = runningBreak(open);
  if (!running && !mayStartBreak(open)) return null;
  return (
    <Row>
      <Column grow gap="xs">
        <Text variant={running ? 'label' : 'secondary'} ink={running && 'warning'} aria-live="polite">
          {running
            ? t('time.breaks.since', { time: timeIn(running.start, open.timeZone) })
            : t('time.breaks.unpaid')}
        </Text>
        <SyncMark subject={breakSubject(open.id)} />
      </Column>
      <Button
        guarded
        size="small"
        kind={running ? 'primary' : 'soft'}
        icon={running ? 'play-outline' : 'cafe-outline'}
        label={t(running ? 'time.breaks.end' : 'time.breaks.start')}
        disabled={busy}
        onPress={() => void attempt(() => toggleBreak(open, skewMs))}
      />
    </Row>
  );
}
