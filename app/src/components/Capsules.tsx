import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatCount } from '../locales/counts';
import type { Tone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  tone?: Tone;
  count?: number;
  icon?: IconName;
}

interface CapsuleProps extends Omit<Choice<unknown>, 'value'> {
  selected: boolean;
  role: 'tab' | 'radio' | 'checkbox' | 'button';
  /** Says what the list that it opens is of. */
  opens?: string;
  onPress: () => void;
}

export function Capsule({
  label,
  tone = 'accent',
  count,
  icon,
  selected,
  role,
  opens,
  onPress,
}: CapsuleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = tone === 'accent' ? colors.accent : colors.tones[tone].ink;
  return (
    <Touchable
      label={count === undefined ? label : t('common.withCount', { label, figure: formatCount(count) })}
      hint={opens}
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      onPress={onPress}
      style={[
        styles.capsule,
        !!opens && styles.opener,
        { backgroundColor: selected ? fill : colors.card, borderColor: selected ? fill : colors.hairline },
      ]}
    >
      {icon && <Icon name={icon} size={16} ink={selected ? 'onFill' : 'secondary'} />}
      <Text variant="label" ink={selected ? 'onFill' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" ink={selected ? 'onFill' : 'secondary'}>
          {formatCount(count)}
        </Text>
      )}
      {!!opens && <Icon name="chevron-down" size={14} ink={selected ? 'onFill' : 'secondary'} />}
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function capsules<Value>(
  { choices, value, onChange }: ChoicesProps<Value>,
  role: 'tab' | 'radio',
): ReactElement[] {
  return choices.map(({ value: own, ...choice }) => (
    <Capsule
      key={String(own)}
      {...choice}
      role={role}
      selected={own === value}
      onPress={() => onChange(own)}
    />
  ));
}

/** Capsules in one line. On a phone it runs out to the screen's edges, which shows that it scrolls. */
export function ScrollRow({ children }: PropsWithChildren): ReactElement {
  const { isPhone, pagePadding } = useLayout();
  const bleed = isPhone ? pagePadding : 0;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -bleed }]}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: bleed }}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling row that filters a list or switches a view. */
export function StatusTabs<Value>(props: ChoicesProps<Value>): ReactElement {
  return (
    <ScrollRow>
      <Row role="tablist" aria-label={props.label}>
        {capsules(props, 'tab')}
      </Row>
    </ScrollRow>
  );
}

/** One of a few short choices. */
export function ChoiceChips<Value>(props: ChoicesProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={props.label}>
      {capsules(props, 'radio')}
    </Row>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  opener: { maxWidth: 240, paddingHorizontal: space.md },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
