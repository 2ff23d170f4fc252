import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

export function BrandMark({ size = 40 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const square = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.accent };
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name="location" size={size * 0.55} ink="onFill" />
    </View>
  );
}
