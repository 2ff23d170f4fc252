import { messageOfIssue } from '@gig/core/errors';
import { dayRange, type DayRange } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/Capsules';
import { Card } from '../../components/Card';
import { ClockInput } from '../../components/form/ClockInput';
import { Field, FieldError } from '../../components/form/Field';
import { Column, Halves, Row } from '../../components/layout';
import { wordMessage } from '../../locales/messages';
import { useToday } from '../../services/clock';
import { useMembership } from '../../stores/session';
import { useLayout } from '../../theme/useLayout';
import { BranchFilter } from '../branches';
import { PeriodPicker } from '../pay';
import { periodNames, periodsAround } from './periods';

interface Props {
  range: DayRange;
  onRange: (range: DayRange) => void;
  branchId: string | undefined;
  onBranch: (branchId: string | undefined) => void;
}

export function RangeCard({ range, onRange, branchId, onBranch }: Props): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { organisation } = membership;
  const isOwner = hasRole(membership, 'owner');
  // A phone has no width to spare for a card's padding.
  const Frame = useLayout().isPhone ? Column : Card;
  const periods = periodsAround(organisation, useToday());
  // Dates that make no range yet stay in their fields, and the report keeps the last range that did.
  const [unfinished, setUnfinished] = useState<DayRange>();
  const typed = unfinished ?? range;
  const issue = dayRange.safeParse(typed).error?.issues[0];

  function choose(chosen: DayRange): void {
    const isRange = dayRange.safeParse(chosen).success;
    setUnfinished(isRange ? undefined : chosen);
    if (isRange) onRange(chosen);
  }

  return (
    <Frame>
      <ChoiceChips
        label={t('reports.period')}
        choices={periodNames.map((name) => ({ value: name, label: t(`reports.periods.${name}`) }))}
        value={periodNames.find((name) => periods[name].from === typed.from && periods[name].to === typed.to)}
        onChange={(name) => name && choose(periods[name])}
      />
      <Row wrap gap="md" align="flex-end">
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280, maxWidth: 440 }}>
          <Halves>
            {(['from', 'to'] as const).map((end) => (
              <Field key={end} label={t(`reports.${end}`)}>
                <ClockInput
                  mode="date"
                  label={t(`reports.${end}`)}
                  value={typed[end]}
                  invalid={issue?.path[0] === end}
                  onChange={(day) => choose({ ...typed, [end]: day })}
                />
              </Field>
            ))}
          </Halves>
        </Column>
        {organisation.modules.time && (
          <PeriodPicker label={t('pay.period')} value={typed} onChange={choose} />
        )}
        <BranchFilter offersNone={isOwner} since={range.from} value={branchId} onChange={onBranch} />
      </Row>
      <FieldError message={issue && wordMessage(messageOfIssue(issue))} />
    </Frame>
  );
}
