import type { Day } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Capsule } from '../../../components/Capsules';
import { Row, Section } from '../../../components/layout';
import { useHome } from '../../../services/home';
import { formatWeek } from '../weeks';

const MAX_SHOWN = 12;

interface Props {
  list: 'toMend' | 'toSubmit';
  weekStart: Day;
  onChange: (weekStart: Day) => void;
}

/** The weeks behind a count on Home. Each leaves the list once it is dealt with. */
export function CountedWeeks({ list, weekStart, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const weekStarts = useHome().data?.time?.countedWeeks?.[list] ?? [];
  if (weekStarts.length === 0) return null;
  const title = t(list === 'toMend' ? 'time.home.toCorrect' : 'time.home.toSubmit');
  return (
    <Section title={t('common.withCount', { label: title, figure: weekStarts.length })}>
      <Row wrap role="radiogroup" aria-label={title}>
        {weekStarts.slice(0, MAX_SHOWN).map((week) => (
          <Capsule
            key={week}
            role="radio"
            label={formatWeek(week)}
            selected={week === weekStart}
            onPress={() => onChange(week)}
          />
        ))}
      </Row>
    </Section>
  );
}
