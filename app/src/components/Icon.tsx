import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palette';
import { radius } from '../theme/tokens';
import { useWash } from '../theme/useWash';
import { useInk, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  ink = 'text',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}): ReactElement {
  const color = useInk(ink);
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

interface SquareProps {
  name: IconName;
  tone: Tone;
  size?: number;
  round?: boolean;
}

export function IconSquare({ name, tone, size = 40, round }: SquareProps): ReactElement {
  const backgroundColor = useWash(tone);
  const shape = { width: size, height: size, borderRadius: round ? radius.round : size * 0.3 };
  return (
    <View style={[shape, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} ink={tone} />
    </View>
  );
}
