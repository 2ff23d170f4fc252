import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { radius, space, TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useLayout } from '../theme/useLayout';
import { useWash } from '../theme/useWash';
import { CountDisc } from './Chip';
import { Icon, type IconName } from './Icon';
import { guardPress, useTapGuard } from './tapGuard';
import { Text, useInk, type Ink } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'danger' | 'secondary' | 'soft' | 'softDanger' | 'plain';

function useButtonLook(kind: Kind): { ground: ViewStyle; ink: Ink } {
  const { colors } = useTheme();
  const wash = useWash(kind === 'softDanger' ? 'danger' : 'accent');
  const looks: Record<Kind, { ground: ViewStyle; ink: Ink }> = {
    primary: { ground: { backgroundColor: colors.accent }, ink: 'onFill' },
    danger: { ground: { backgroundColor: colors.tones.danger.ink }, ink: 'onFill' },
    secondary: {
      ground: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
      ink: 'text',
    },
    soft: { ground: { backgroundColor: wash }, ink: 'accent' },
    softDanger: { ground: { backgroundColor: wash }, ink: 'danger' },
    plain: { ground: {}, ink: 'accent' },
  };
  return looks[kind];
}

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  kind?: Kind;
  /** `hero` is for the one big action of a screen. */
  size?: 'small' | 'normal' | 'hero';
  /** Says more to a screen reader, where several buttons read the same. */
  spokenLabel?: string;
  /** For a press that puts something else under the finger. For a moment, no such button and no sheet takes a tap. */
  guarded?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  size = 'normal',
  spokenLabel,
  guarded,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const { ground, ink } = useButtonLook(kind);
  const spinnerColor = useInk(ink);
  const guard = useTapGuard(!!guarded);
  const press = guarded ? () => guardPress(onPress) : onPress;
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={busy ? undefined : press}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles[size], ground, guard]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={size === 'hero' ? 24 : 18} />
      )}
      <Text
        variant={size === 'hero' ? 'heroTitle' : size === 'small' ? 'label' : 'rowTitle'}
        ink={ink}
        center
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  kind?: Kind;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  kind = 'secondary',
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const { ground, ink } = useButtonLook(kind);
  return (
    <Touchable
      label={label}
      tooltip={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles.square, ground]}
    >
      <Icon name={icon} ink={ink} />
      <CountDisc count={count} style={styles.count} />
    </Touchable>
  );
}

/** In a screen's header: a square on a phone, and labelled where there is room. */
export function HeaderButton({
  kind = 'secondary',
  ...action
}: Omit<IconButtonProps, 'count'>): ReactElement {
  const { isPhone } = useLayout();
  return isPhone ? <IconButton {...action} kind={kind} /> : <Button {...action} kind={kind} size="small" />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  small: { paddingHorizontal: space.md, paddingVertical: space.xs },
  normal: { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm },
  hero: { minHeight: 72, padding: space.lg, borderRadius: radius.card },
  square: { width: TARGET, height: TARGET },
  count: { position: 'absolute', top: -4, right: -4 },
});
