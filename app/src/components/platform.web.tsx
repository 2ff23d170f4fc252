import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useTheme } from '../theme/useTheme';

// A browser makes room for its own keyboard, so the phone's libraries stay out of the web bundle.

/** The ring is drawn inside a control, where no card or scroller can cut it off. */
function BrowserStyles(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <style>{`
      html { color-scheme: ${isDark ? 'dark' : 'light'}; background: ${colors.page}; }
      * { scrollbar-width: thin; }
      h1 { outline: none; }
      [tabindex='0']:focus-visible:not(input, textarea) {
        outline: 2px solid ${colors.accent};
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px ${colors.card};
      }
      @media (hover: hover) {
        :is(button, [role=link], [role=tab], [role=radio], [role=checkbox])[tabindex='0']:hover {
          background-image: linear-gradient(${colors.hover}, ${colors.hover});
        }
      }
    `}</style>
  );
}

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <BrowserStyles />
      {children}
    </View>
  );
}

export function FormScroll(props: ScrollViewProps): ReactElement {
  return <ScrollView {...props} />;
}

export const SheetScroll = FormScroll;

export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>;
}
