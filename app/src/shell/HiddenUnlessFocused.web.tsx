import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

// The navigators would hide a screen with `display: none`. A long list then measures each of its rows as
// nothing high, and draws them all. So the screens stay laid out, and are hidden here.

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const hidden = { visibility: 'hidden' } as ViewStyle;

export function HiddenUnlessFocused({ children }: PropsWithChildren): ReactNode {
  return <View style={[{ flex: 1 }, !useIsFocused() && hidden]}>{children}</View>;
}
