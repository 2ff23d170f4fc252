import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import type { CellProps, HandleProps, SurfaceProps } from './surfaceProps';

// Dragging and keys are a browser's. On a tablet, a shift is moved and copied from its sheet.

export const HAS_POINTER: boolean = false;

export function Surface({ head, children }: SurfaceProps): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      {head}
      {children}
    </View>
  );
}

export function Cell({ children }: CellProps): ReactElement {
  return <View style={{ flexGrow: 1 }}>{children}</View>;
}

export function Handle({ label, onPress, children }: HandleProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={{ flexGrow: 1, minWidth: 0 }}>
      {children}
    </Touchable>
  );
}
