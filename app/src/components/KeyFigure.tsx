import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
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
  return (
    <GridCell across={across}>
      <Card press={onPress && { label, onPress }} style={{ flexGrow: 1 }} testID={`figure:${name}`}>
        <IconSquare name={icon} tone={tone} size={34} />
        <Column gap="none">
          <Text variant="figure">{figure}</Text>
          <Text variant="label">{name}</Text>
          {!!period && <Text variant="secondary">{period}</Text>}
        </Column>
      </Card>
    </GridCell>
  );
}
