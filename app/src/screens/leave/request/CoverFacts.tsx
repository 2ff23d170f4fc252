import type { Cover } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Section } from '../../../components/layout';
import { Loaded } from '../../../components/states';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../locales/format';
import { useCover } from '../../../services/leave/requests';
import { AbsenceList } from '../calendar/AbsenceList';

function BranchCover({ branchName, thinnest, others, otherCount }: Cover): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={branchName ? t('leave.cover.at', { branch: branchName }) : t('leave.cover.team')}>
      {thinnest && (
        <Callout
          tone={thinnest.left === 0 ? 'warning' : 'info'}
          icon="people-outline"
          title={t('leave.cover.left', {
            left: thinnest.left,
            count: thinnest.due,
            day: formatDay(thinnest.day),
          })}
          message={[
            t('leave.cover.thinnest'),
            thinnest.alsoAsked > 0 ? t('leave.cover.alsoAsked', { count: thinnest.alsoAsked }) : '',
          ]
            .join(' ')
            .trim()}
        />
      )}
      {otherCount === 0 ? (
        <Text variant="secondary">{t('leave.cover.nobodyElse')}</Text>
      ) : (
        <AbsenceList absences={others} />
      )}
      {otherCount > others.length && (
        <Text variant="secondary">{t('leave.calendar.andMore', { count: otherCount - others.length })}</Text>
      )}
    </Section>
  );
}

export function CoverFacts({ requestId }: { requestId: string }): ReactElement {
  return (
    <Loaded from={useCover(requestId)}>
      {({ items }) => items.map((cover) => <BranchCover key={cover.branchId ?? ''} {...cover} />)}
    </Loaded>
  );
}
