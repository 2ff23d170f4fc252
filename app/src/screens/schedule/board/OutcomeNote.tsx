import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { iconOfMood } from '../../../components/Callout';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import type { Outcome } from './usePlacing';

/** It is there before it has anything to say, so that a screen reader hears each outcome. */
export function OutcomeNote({
  outcome,
  hint,
}: {
  outcome: Outcome | undefined;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row grow>
      {outcome && <Icon name={iconOfMood[outcome.tone]} ink={outcome.tone} size={18} />}
      <Text role="status" aria-live="polite" variant="secondary" ink={outcome?.tone} style={{ flex: 1 }}>
        {outcome?.message ?? hint}
      </Text>
      {outcome?.undo && (
        <Button kind="soft" size="small" label={t('schedule.done.undo')} onPress={outcome.undo} />
      )}
    </Row>
  );
}
