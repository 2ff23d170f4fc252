import { Children, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TouchableBlock } from './Touchable';

/** One card of rows with hairlines between them. */
export function GroupedList({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.hairline }}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

export interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon square. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says, where the title and subtitle are not all. */
  spokenLabel?: string;
}

/** Its children go under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
  spokenLabel,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconSquare name={icon} tone={tone} /> : leading}
      <Column grow gap="none" style={{ gap: 2 }}>
        <Text variant="rowTitle">{title}</Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TouchableBlock
      label={spokenLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </TouchableBlock>
  );
}

/** A named value, for a card or sheet of facts. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="lg" align="flex-start" style={styles.fact}>
      <Text variant="secondary" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant="label" style={styles.factValue}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fact: { justifyContent: 'space-between' },
  factLabel: { flexShrink: 0, maxWidth: '50%' },
  factValue: { textAlign: 'right' },
});
