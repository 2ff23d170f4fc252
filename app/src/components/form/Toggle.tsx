import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../layout';
import { Text } from '../Text';
import { TouchableBlock } from '../Touchable';

interface Props {
  label: string;
  help?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so a gloved thumb cannot miss it. */
export function Toggle({ label, help, leading, value, onChange, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  const track = {
    backgroundColor: value ? colors.accent : colors.inputBorder,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <TouchableBlock
      label={label}
      hint={help}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <Column grow gap="none">
        <Text variant="rowTitle">{label}</Text>
        {!!help && <Text variant="secondary">{help}</Text>}
      </Column>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: colors.card }]} />
      </View>
    </TouchableBlock>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.control },
  track: { width: 48, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
