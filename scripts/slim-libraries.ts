import path from 'node:path';
import { root } from './run.ts';

/** Metro bundles all that a package exports, and the app uses little of these. */
const LIBRARIES = [
  '@hookform/resolvers',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@tanstack/query-async-storage-persister',
  '@tanstack/react-query',
  '@tanstack/react-query-persist-client',
  'axios',
  'date-fns/format',
  'react-hook-form',
  'react-i18next',
  'react-native-toast-message',
  'uuid',
  'zod',
  'zustand/middleware',
];
/** Left to Metro, since the app imports them too and there must be one of each. */
const PEERS = ['i18next', 'react', 'react-native', 'react-native-safe-area-context', 'react-native-screens'];

/** What the source takes from a library: by name, as its default or through a namespace. */
function namesUsed(library: string, source: string): string[] {
  const imports = source.matchAll(
    new RegExp(`import (\\w+)?,? ?(?:\\{([^}]+)\\}|\\* as (\\w+))? ?from "${library}"`, 'g'),
  );
  const names = [...imports].flatMap(([, whole, list = '', namespace]) => [
    ...(whole ? ['default'] : []),
    ...(list.match(/(?<=(^|,)\s*)\w+/g) ?? []),
    ...((namespace && source.match(new RegExp(`(?<=\\b${namespace}\\.)\\w+`, 'g'))) || []),
  ]);
  return [...new Set(names)];
}

/** Bundles each library's used exports alone, under the library's name. */
export async function writeSlimLibraries(sources: Map<string, string>, folder: string): Promise<void> {
  // Loaded here, because the scripts that import this file also run before the packages are installed.
  const { build, transform } = await import('esbuild');
  const untyped = await Promise.all(
    [...sources].map(([file, text]) => transform(text, { loader: file.endsWith('x') ? 'tsx' : 'ts' })),
  );
  const source = untyped.map(({ code }) => code).join('');
  await build({
    entryPoints: LIBRARIES.map((library) => ({ in: library, out: library })),
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    external: PEERS,
    // As Metro reads React Native's libraries.
    resolveExtensions: ['.web.js', '.js', '.json'],
    loader: { '.js': 'jsx' },
    jsx: 'automatic',
    define: { 'process.env.NODE_ENV': '"production"' },
    plugins: [
      {
        name: 'used exports',
        setup({ onResolve, onLoad }) {
          onResolve({ filter: /./ }, ({ kind, path }) =>
            kind === 'entry-point' ? { path, namespace: 'used' } : undefined,
          );
          // Metro would not see a `require` that esbuild leaves in a module, so that of a peer becomes an import.
          onResolve({ filter: /./ }, ({ kind, path }) =>
            kind === 'require-call' && PEERS.includes(path) ? { path, namespace: 'peer' } : undefined,
          );
          onLoad({ filter: /./, namespace: 'peer' }, ({ path }) => ({ contents: `export * from '${path}'` }));
          // Metro serves pictures, with their sizes.
          onResolve({ filter: /\.png$/ }, ({ path: picture, resolveDir }) => ({
            path: path.join(resolveDir, picture),
            external: true,
          }));
          onLoad({ filter: /./, namespace: 'used' }, ({ path: library }) => ({
            contents: `export { ${namesUsed(library, source)} } from '${library}'`,
            resolveDir: path.join(root, 'app'),
          }));
        },
      },
    ],
  });
}
