import type { CoverNeed, CoverTarget } from '@gig/core/cover/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Section } from '../../components/layout';
import { joinFacts } from '../../locales/format';
import { describeCause, targetOf, useDescribeTimes } from './describe';

export type OnFind = (target: CoverTarget) => void;

export function FindButton({ what, onPress }: { what: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="soft"
      size="small"
      label={t('cover.find')}
      spokenLabel={t('cover.findFor', { what })}
      onPress={onPress}
    />
  );
}

/** Its children are further rows. */
export function NeedList({
  needs,
  onFind,
  children,
}: PropsWithChildren<{ needs: CoverNeed[]; onFind: OnFind }>): ReactElement | null {
  const { t } = useTranslation();
  const describeTimes = useDescribeTimes();
  if (needs.length === 0) return null;
  return (
    <Section title={t('cover.needs')}>
      <GroupedList>
        {needs.map((need) => {
          const [title, subtitle] = [describeTimes(need), joinFacts(need.branchName, describeCause(need))];
          return (
            <ListRow
              key={need.shiftId ?? `${need.templateId} ${need.day}`}
              title={title}
              subtitle={subtitle}
              trailing={
                <FindButton what={joinFacts(title, subtitle)} onPress={() => onFind(targetOf(need))} />
              }
            />
          );
        })}
        {children}
      </GroupedList>
    </Section>
  );
}
