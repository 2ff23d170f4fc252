import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button, type Action } from './Button';
import { iconOfMood, type Mood } from './Callout';
import { Card } from './Card';
import { IconSquare } from './Icon';
import { Column } from './layout';
import { useUnloadQuestion } from './leavingPage';
import { raiseTapGuard } from './tapGuard';
import { Text } from './Text';

interface ToastContent {
  title: string;
  message?: string;
  tone?: Mood;
  onPress?: () => void;
  /** A toast with a button stays until `hideToast`, and mere news does not take its place. */
  action?: Action;
}

/** Clears the tab bar, and a field that is pinned above it. */
const ABOVE_FOOTER = 168;

let shown: ToastContent | undefined;

/** For news that needs no answer. A sheet covers it on a phone, so a sheet shows its errors inside. */
export function showToast(content: ToastContent): void {
  if (shown?.action && content.tone === 'info') return;
  shown = content;
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
  Toast.show({
    type: 'card',
    props: content,
    autoHide: !content.action,
    // Within the thumb's reach, and off the Back button, since a tap does not dismiss it.
    position: content.action ? 'bottom' : 'top',
    visibilityTime: content.tone === 'danger' ? 7000 : 4000,
  });
}

export function hideToast(content: ToastContent): void {
  if (shown !== content) return;
  shown = undefined;
  // A tap that comes just too late for its button must not press what lay beneath.
  raiseTapGuard();
  Toast.hide();
}

export function showFailure(title: string): void {
  showToast({ title, tone: 'danger' });
}

function ToastCard({ title, message, tone = 'success', onPress, action }: ToastContent): ReactElement {
  const { colors } = useTheme();
  // What it offers to undo has not been sent yet, and a closed tab sends nothing.
  useUnloadQuestion(!!action);
  function open(): void {
    Toast.hide();
    onPress?.();
  }
  return (
    <Card
      shape="listCard"
      press={action ? undefined : { label: [title, message].filter(Boolean).join(', '), onPress: open }}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        padding: space.md,
        boxShadow: colors.raisedShadow,
        // It lies over a list, and must not pass for the top of the card beneath it.
        ...(action && { borderWidth: 2, borderColor: colors.tones[tone].ink }),
      }}
    >
      <IconSquare name={iconOfMood[tone]} tone={tone} size={36} round />
      <Column grow gap="none">
        <Text variant="rowTitle">{title}</Text>
        {!!message && <Text variant="secondary">{message}</Text>}
      </Column>
      {action && <Button {...action} guarded kind="soft" size="small" />}
    </Card>
  );
}

const config = {
  card: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <Column role="status" style={{ width: '92%', maxWidth: 440 }}>
      {isVisible && <ToastCard {...props} />}
    </Column>
  ),
};

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast type="card" config={config} topOffset={top + space.md} bottomOffset={bottom + ABOVE_FOOTER} />
  );
}
