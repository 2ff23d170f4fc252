import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/TimelineStep';
import { formatMoment } from '../../locales/format';
import { useZone } from '../../services/clock';
import { useCardHistory } from '../../services/people/waysIn';

const toneOfState = { open: 'info', used: 'success', expired: 'neutral', revoked: 'neutral' } as const;

export function CardHistory({ memberId }: { memberId: string }): ReactElement | null {
  const { t } = useTranslation();
  const zone = useZone();
  const { data: issues } = useCardHistory(memberId);
  if (!issues?.length) return null;
  return (
    <Section title={t('people.cards.history')}>
      {issues.map(({ id, issuerName, issuedAt, usedAt, state }) => (
        <TimelineStep
          key={id}
          icon="qr-code-outline"
          tone={toneOfState[state]}
          title={t('people.cards.issuedBy', { name: issuerName })}
          when={formatMoment(issuedAt, zone)}
        >
          <Text variant="secondary">
            {t(`people.cards.states.${state}`, { when: usedAt ? formatMoment(usedAt, zone) : '' })}
          </Text>
        </TimelineStep>
      ))}
    </Section>
  );
}
