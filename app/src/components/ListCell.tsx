import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A browser reports a layout a moment after measuring it, and FlashList throws if
 * that row has left the list meanwhile. So a late report goes to the row that the cell holds now, or nowhere.
 */
export function ListCell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => listener.current?.(event)} />;
}
