import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Section } from '../../../components/layout';
import { formatHours, joinFacts } from '../../../locales/format';
import { go } from '../../../navigation/go';
import { useNearOvertime } from '../../../services/pay/payroll';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

export function NearOvertime(): ReactElement | null {
  const { t } = useTranslation();
  const warnings = useNearOvertime().data?.items ?? [];
  const [shown, setShown] = useState(FIRST_ROWS);
  if (warnings.length === 0) return null;
  return (
    <Section title={t('pay.nearOvertime')}>
      <GroupedList>
        {warnings
          .slice(0, shown)
          .map(({ memberId, displayName, limit, limitMinutes, workedMinutes, plannedMinutes }) => (
            <ListRow
              key={memberId + limit}
              icon="trending-up-outline"
              tone="warning"
              title={displayName}
              subtitle={joinFacts(
                t(`pay.overtime.${limit}`, {
                  worked: formatHours(workedMinutes),
                  limit: formatHours(limitMinutes),
                }),
                plannedMinutes > 0 && t('pay.overtime.planned', { hours: formatHours(plannedMinutes) }),
              )}
              onPress={() => go('time.person', { memberId })}
            />
          ))}
        {warnings.length > shown && (
          <Button
            kind="plain"
            size="small"
            label={t('common.table.showMore')}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
      </GroupedList>
    </Section>
  );
}
