import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props extends PropsWithChildren {
  label: string;
  /** Android's back button, or Escape in a browser. */
  onRequestClose: () => void;
}

function ModalWindow({ label, onRequestClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
      aria-label={label}
    >
      {children}
    </Modal>
  );
}

/** Time for iOS to take down a modal that has just been unmounted. */
const DISMISSAL_MS = 50;
let isModalTaken = false;

/**
 * iOS presents no modal beside another or while one is closing, and when two nested ones close together it can leave
 * the outer one up, empty and swallowing every touch. So one sheet at a time is a modal, and those over it are
 * overlays. The first is no overlay because an overlay would also cover the system's share sheet.
 */
function IosWindow(props: Props): ReactElement | null {
  const [kind, setKind] = useState<'modal' | 'overlay'>();
  useEffect(() => {
    let hasModal = false;
    Keyboard.dismiss();
    const opening = setTimeout(() => {
      hasModal = !isModalTaken;
      isModalTaken = true;
      setKind(hasModal ? 'modal' : 'overlay');
    }, DISMISSAL_MS);
    return () => {
      clearTimeout(opening);
      if (hasModal) setTimeout(() => (isModalTaken = false), DISMISSAL_MS);
    };
  }, []);

  if (!kind) return null;
  return kind === 'modal' ? (
    <ModalWindow {...props} />
  ) : (
    <FullWindowOverlay>{props.children}</FullWindowOverlay>
  );
}

/** Shows its children over the whole app, for as long as it is mounted. */
export const SheetWindow = Platform.OS === 'ios' ? IosWindow : ModalWindow;
