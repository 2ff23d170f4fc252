import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { root } from './run.ts';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
/** Latin letters, punctuation, currencies, arrows and signs. A browser draws other scripts in its own font. */
const LETTERS = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
  [0x2248, 0x2265],
] as const;

const packaged = createRequire(path.join(root, 'app/index.ts')).resolve;

async function writeSubset(font: string, codePoints: number[], folder: string): Promise<void> {
  // Loaded here, because the scripts that import this file also run before the packages are installed.
  const { default: subsetFont } = await import('subset-font');
  const subset = await subsetFont(readFileSync(font), String.fromCodePoint(...codePoints));
  writeFileSync(path.join(folder, path.basename(font)), subset);
}

/** Cuts the web app's fonts down to Latin text, and to the icons whose names stand in quotes in its source. */
export async function writeSlimFonts(sources: Map<string, string>, folder: string): Promise<void> {
  const source = [...sources.values()].join('');

  const letters = LETTERS.flatMap(([from, to]) => Array.from({ length: to - from + 1 }, (_, n) => from + n));
  for (const [face, weight] of source.matchAll(/@expo-google-fonts\/inter\/(\w+)/g))
    await writeSubset(packaged(`${face}/Inter_${weight}.ttf`), letters, folder);

  const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const all = JSON.parse(readFileSync(packaged(`${ICONS}/glyphmaps/Ionicons.json`), 'utf8'));
  const used = Object.fromEntries(Object.entries<number>(all).filter(([name]) => quoted.has(name)));
  writeFileSync(path.join(folder, 'Ionicons.json'), JSON.stringify(used));
  await writeSubset(packaged(`${ICONS}/Fonts/Ionicons.ttf`), Object.values(used), folder);
}
