import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWash } from '../theme/useWash';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useWash('accent'),
  };
  return (
    <View aria-hidden style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Text variant={size < 36 ? 'tiny' : 'label'} ink="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
