import type { ReactElement } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { palettes } from '../../theme/palette';
import { QR_OPTIONS } from './cardsPage';

const WIDTH = 280;

/** Dark on white in either theme, as readers expect. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, QR_OPTIONS);
  const unit = Math.floor(WIDTH / size);
  const { card: ground, text: ink } = palettes.light;
  const runs = data.flatMap((modules, row) =>
    modules.flatMap((isDark, column) =>
      isDark && !modules[column - 1]
        ? { top: row * unit, left: column * unit, width: (modules.indexOf(false, column) - column) * unit }
        : [],
    ),
  );
  const square = { width: size * unit, height: size * unit };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ ...square, alignSelf: 'center', backgroundColor: ground }}
    >
      {runs.map((run, index) => (
        <View key={index} style={{ ...run, position: 'absolute', height: unit, backgroundColor: ink }} />
      ))}
    </View>
  );
}
