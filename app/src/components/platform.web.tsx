import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

// A browser makes room for its own keyboard, so the phone's libraries stay out of the web bundle.

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>;
}

export function FormScroll(props: ScrollViewProps): ReactElement {
  return <ScrollView {...props} />;
}

export const SheetScroll = FormScroll;

export const AboveKeyboard = PlatformRoot;
