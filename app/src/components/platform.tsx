import type { PropsWithChildren, ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import { space } from '../theme/tokens';

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={space.xxl} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Fills its parent, less the keyboard, so that a pinned footer stays in reach. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
