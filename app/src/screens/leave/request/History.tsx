import type { LeaveStep } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TimelineStep } from '../../../components/TimelineStep';
import { formatMoment, joinFacts } from '../../../locales/format';
import { useToday, useZone } from '../../../services/clock';
import type { Tone } from '../../../theme/palette';
import { describeDays, describeSpan } from '../describe';

const lookOfStep: Record<LeaveStep['kind'], { icon: IconName; tone: Tone; setsDates?: true }> = {
  requested: { icon: 'paper-plane-outline', tone: 'accent', setsDates: true },
  recorded: { icon: 'checkmark-outline', tone: 'success', setsDates: true },
  approved: { icon: 'checkmark-outline', tone: 'success' },
  rejected: { icon: 'close-outline', tone: 'danger' },
  cancelled: { icon: 'close-outline', tone: 'neutral' },
  lapsed: { icon: 'close-outline', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'danger' },
  changed: { icon: 'calendar-outline', tone: 'info', setsDates: true },
  turned_sick: { icon: 'medkit-outline', tone: 'info', setsDates: true },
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
          <TimelineStep
            key={step.version}
            icon={icon}
            tone={tone}
            title={t(`leave.steps.${step.kind}`, {
              name: step.actorName,
              type: t(`leave.typeNames.${step.formerType ?? 'other'}`),
            })}
            when={formatMoment(step.at, zone)}
          >
            {setsDates && <Text>{joinFacts(describeSpan(step, today), describeDays(step.days))}</Text>}
            {!!step.comment && <Text>{step.comment}</Text>}
          </TimelineStep>
        );
      })}
    </Section>
  );
}
