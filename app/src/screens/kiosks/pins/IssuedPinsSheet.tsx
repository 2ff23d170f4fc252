import type { IssuedPin } from '@gig/core/kiosks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Halves } from '../../../components/layout';
import { useUnloadQuestion } from '../../../components/leavingPage';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAttempt } from '../../../services/api/useAttempt';
import { printPins } from '../../../services/kiosks/pinSlips';
import { useMembership } from '../../../stores/session';

/** A stray tap must not close it: what it shows cannot be read again. */
export function IssuedPinsSheet({ pins, onClose }: { pins: IssuedPin[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useMembership().organisation;
  const { attempt, error } = useAttempt();
  const [isWarned, setWarned] = useState(false);
  useUnloadQuestion(true);
  const footer = (
    <>
      {!!error && <Callout tone="danger" message={error} />}
      {isWarned && <Callout tone="warning" message={t('kiosks.issued.closing')} />}
      <Halves>
        <Button kind="secondary" label={t('common.done')} onPress={onClose} />
        <Button
          icon="print-outline"
          label={t('kiosks.issued.print')}
          onPress={() => void attempt(() => printPins(pins, name))}
        />
      </Halves>
    </>
  );
  return (
    <Sheet
      title={t('kiosks.issued.title', { count: pins.length })}
      subtitle={t('kiosks.issued.once')}
      footer={footer}
      onClose={isWarned ? onClose : () => setWarned(true)}
    >
      <GroupedList>
        {pins.map(({ memberId, displayName, pin }) => (
          <ListRow
            key={memberId}
            title={displayName}
            trailing={
              <Text variant="figure" style={{ fontVariant: ['tabular-nums'], letterSpacing: 2 }}>
                {pin}
              </Text>
            }
          />
        ))}
      </GroupedList>
    </Sheet>
  );
}
