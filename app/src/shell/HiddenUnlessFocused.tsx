import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';

export const stackOptions: NativeStackNavigationOptions = { headerShown: false };

/** Puts a screen away while another is in view. A phone's navigators do that themselves. */
export function HiddenUnlessFocused({ children }: PropsWithChildren): ReactNode {
  return children;
}
