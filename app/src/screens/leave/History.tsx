import type { LeaveStep } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare, type IconName } from '../../components/Icon';
import { Column, Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatMoment } from '../../locales/format';
import { useToday, useZone } from '../../services/clock';
import type { Tone } from '../../theme/palette';
import { describeDays, describeSpan, joinFacts } from './describe';

const lookOfStep: Record<LeaveStep['kind'], { icon: IconName; tone: Tone; setsDates?: true }> = {
  requested: { icon: 'paper-plane-outline', tone: 'accent', setsDates: true },
  recorded: { icon: 'checkmark-outline', tone: 'success', setsDates: true },
  approved: { icon: 'checkmark-outline', tone: 'success' },
  rejected: { icon: 'close-outline', tone: 'danger' },
  cancelled: { icon: 'close-outline', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'danger' },
  changed: { icon: 'calendar-outline', tone: 'info', setsDates: true },
  recounted: { icon: 'calculator-outline', tone: 'info', setsDates: true },
};

export function History({ steps }: { steps: readonly LeaveStep[] }): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const today = useToday();
  return (
    <Section title={t('leave.sheet.history')}>
      {steps.map((step) => {
        const { icon, tone, setsDates } = lookOfStep[step.kind];
        return (
          <Row key={step.version} gap="md" align="flex-start">
            <IconSquare name={icon} tone={tone} size={30} round />
            <Column grow gap="none">
              <Text variant="label">{t(`leave.steps.${step.kind}`, { name: step.actorName })}</Text>
              {setsDates && <Text>{joinFacts(describeSpan(step, today), describeDays(step.days))}</Text>}
              {!!step.comment && <Text>{step.comment}</Text>}
              <Text variant="secondary">{formatMoment(step.at, zone)}</Text>
            </Column>
          </Row>
        );
      })}
    </Section>
  );
}
