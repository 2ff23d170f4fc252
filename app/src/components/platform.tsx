import { useEffect, useRef, type ComponentRef, type PropsWithChildren, type ReactElement } from 'react';
import {
  Appearance,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import { useAppearance } from '../stores/appearance';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const chosen = useAppearance((state) => state.appearance);
  // The keyboard, the pickers and Android's navigation bar follow this, and not the app's theme.
  useEffect(() => Appearance.setColorScheme(chosen === 'system' ? 'auto' : chosen), [chosen]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Scrolls the focused field clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={space.xxl} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Keeps the focused field in view as the keyboard takes its room, which iOS does not do by itself. */
export function SheetScroll(props: ScrollViewProps): ReactElement {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const content = scroll.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
      const y = top + height + space.xxl - layout.height;
      if (y > offset.current) scroll.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroll}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    />
  );
}

/** Fills its parent, less the keyboard, so that a pinned footer stays in reach. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
