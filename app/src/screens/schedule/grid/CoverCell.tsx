import type { Day } from '@gig/core/days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../locales/i18n';
import type { PlanBranch } from '../../../services/schedule/plan';
import { useTheme } from '../../../theme/useTheme';
import type { PlanView } from '../board/view';
import { describeCover } from '../describe';
import { blankShift } from '../shift/shiftForm';
import { Cell, Handle } from './surface';

interface Props extends Pick<PlanView, 'plan' | 'onAdd'> {
  branch: PlanBranch;
  day: Day;
  date: string;
  /** Nothing can be done about a day that is over, so its shortfall is not marked. */
  isPast: boolean;
  isMonth: boolean;
  row: number;
  column: number;
}

/** A branch's day: how many people each named shift has, of those that it needs. A press fills the first gap. */
export function CoverCell({
  plan,
  onAdd,
  branch,
  day,
  date,
  isPast,
  isMonth,
  row,
  column,
}: Props): ReactElement {
  const { colors } = useTheme();
  const covers = plan.coverOf(branch, day).filter(({ needed, planned }) => needed + planned > 0);
  const short = isPast ? 0 : covers.reduce((sum, cover) => sum + cover.short, 0);
  const words = [
    branch.name,
    date,
    ...covers.map(describeCover),
    short > 0 && t('schedule.short', { count: short }),
  ];
  const label = words.filter(Boolean).join(', ');
  const gap = covers.find((cover) => cover.short > 0);

  const inMonth =
    short > 0 ? (
      <Text variant="tiny" ink="warning" center numberOfLines={1} ellipsizeMode="clip">
        −{short}
      </Text>
    ) : (
      covers.length > 0 && !gap && <Icon name="checkmark" size={12} ink="secondary" />
    );
  const inWeek = covers.map(({ template, planned, needed, short: lacking }) => (
    <Text
      key={template.id}
      variant="tiny"
      ink={short > 0 && lacking > 0 ? 'warning' : 'secondary'}
      numberOfLines={1}
    >
      {planned}/{needed} {template.name}
    </Text>
  ));

  return (
    <Cell row={row} column={column}>
      <Handle label={label} onPress={() => onAdd(blankShift({ branch, day, memberId: null }, gap?.template))}>
        {covers.length > 0 && (
          <View
            aria-hidden
            style={[
              styles.cell,
              isMonth && styles.narrow,
              short > 0 && { backgroundColor: colors.tones.warning.wash },
            ]}
          >
            {isMonth ? inMonth : inWeek}
          </View>
        )}
      </Handle>
    </Cell>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', minWidth: 0, paddingLeft: 8, paddingVertical: 4 },
  narrow: { alignItems: 'center', paddingLeft: 0 },
});
