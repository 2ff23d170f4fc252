import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Card } from './Card';
import { IconSquare, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

const GUTTER = space.md / 2;

export function Grid({ children }: PropsWithChildren): ReactElement {
  return <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER }}>{children}</View>;
}

/** Two across on a phone and four on anything wider, unless told otherwise. */
export function GridCell({ across, children }: PropsWithChildren<{ across?: number }>): ReactElement {
  const { isPhone } = useLayout();
  return (
    <View style={{ width: `${100 / (across ?? (isPhone ? 2 : 4))}%`, padding: GUTTER }}>{children}</View>
  );
}

const SmallAcross = createContext<number | undefined>(undefined);

/** A `Grid` whose figures are drawn small, where they are not what the screen is for. */
export function SmallFigures({ across, children }: PropsWithChildren<{ across: number }>): ReactElement {
  return (
    <SmallAcross value={across}>
      <Grid>{children}</Grid>
    </SmallAcross>
  );
}

interface Props {
  icon: IconName;
  tone: Tone;
  figure: string;
  name: string;
  period?: string;
  across?: number;
  onPress?: () => void;
}

/** Goes in a `Grid`. */
export function KeyFigure({ icon, tone, figure, name, period, across, onPress }: Props): ReactElement {
  const label = [name, figure, period].filter(Boolean).join(', ');
  const smallAcross = use(SmallAcross);
  const look = smallAcross ? styles.small : styles.large;
  return (
    <GridCell across={across ?? smallAcross}>
      <Card press={onPress && { label, onPress }} style={look} testID={`figure:${name}`}>
        <IconSquare name={icon} tone={tone} size={smallAcross ? 28 : 34} />
        <Column gap="none" grow={!!smallAcross}>
          <Text variant={smallAcross ? 'rowTitle' : 'figure'}>{figure}</Text>
          <Text variant={smallAcross ? 'chip' : 'label'}>{name}</Text>
          {!!period && <Text variant="secondary">{period}</Text>}
        </Column>
      </Card>
    </GridCell>
  );
}

const styles = StyleSheet.create({
  large: { flexGrow: 1 },
  small: { flexGrow: 1, flexDirection: 'row', gap: space.sm, padding: space.md },
});
