import { type Adjustment } from '@gig/core/leave/allowances';
import type { ReactElement } from 'react';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { formatDay, joinFacts } from '../../../locales/format';
import { t as translate } from '../../../locales/i18n';
import { describeDays, lookOfType } from '../describe';

export function describeAdjustment({ type, days }: Adjustment): string {
  return translate(days > 0 ? 'leave.allowances.added' : 'leave.allowances.takenAway', {
    type: translate(`leave.typeNames.${type}`),
    days: describeDays(Math.abs(days)),
  });
}

interface AdjustmentsProps {
  adjustments: readonly Adjustment[];
  onPress?: (adjustment: Adjustment) => void;
}

export function Adjustments({ adjustments, onPress }: AdjustmentsProps): ReactElement {
  return (
    <GroupedList>
      {adjustments.map((adjustment) => (
        <ListRow
          key={adjustment.id}
          icon={adjustment.days > 0 ? 'add-outline' : 'remove-outline'}
          tone={lookOfType[adjustment.type].tone}
          title={describeAdjustment(adjustment)}
          subtitle={joinFacts(formatDay(adjustment.date), adjustment.reason)}
          onPress={onPress && (() => onPress(adjustment))}
        />
      ))}
    </GroupedList>
  );
}
