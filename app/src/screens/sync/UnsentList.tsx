import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Section } from '../../components/layout';
import { showFailure, showToast } from '../../components/Toast';
import { useAttempt } from '../../services/api/useAttempt';
import { shareText } from '../../services/device/shareText';
import { useUnsentWrites } from '../../services/queue/writes';
import { useMembership } from '../../stores/session';
import { reportOf } from './describeWrite';
import { UnsentCard } from './UnsentCard';

const states = ['failed', 'pending'] as const;

/** The person's failed and pending writes, with the way to share them. Draws nothing when there are none. */
export function UnsentList(): ReactElement | null {
  const { t } = useTranslation();
  const membership = useMembership();
  const writes = useUnsentWrites();
  const { attempt } = useAttempt(showFailure);
  if (writes.length === 0) return null;

  async function share(): Promise<void> {
    if ((await shareText(reportOf(writes, membership))) === 'copied') showToast({ title: t('sync.copied') });
  }

  return (
    <Column>
      {states.map((state) => {
        const group = writes.filter((write) => write.state === state);
        return (
          group.length > 0 && (
            <Section key={state} title={t(`sync.${state}Heading`)}>
              {group.map((write) => (
                <UnsentCard key={write.key} write={write} />
              ))}
            </Section>
          )
        );
      })}
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('sync.share')}
        onPress={() => void attempt(share)}
      />
    </Column>
  );
}
