import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import ts from 'typescript';

export const APP = path.resolve(import.meta.dirname, '../..');

export const sourceFiles = globSync('src/**/*.{ts,tsx}', { cwd: APP });

export const read = (file) => readFileSync(path.join(APP, file), 'utf8');

/** The app's files that a file imports in any way, with both of a pair of platform twins. */
export function importsOf(file) {
  const endings = ['', '.ts', '.tsx', '.web.ts', '.web.tsx', '/index.ts'];
  return ts
    .preProcessFile(read(file))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .flatMap(({ fileName }) => endings.map((ending) => path.join(path.dirname(file), fileName + ending)))
    .filter((found) => found !== file && sourceFiles.includes(found));
}

/** The app's files that a browser runs before it has the later screens. */
export function firstFiles() {
  const { metafile } = buildSync({
    absWorkingDir: APP,
    entryPoints: ['index.ts'],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    external: ['./laterScreens'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  });
  return Object.keys(metafile.inputs).map(path.normalize);
}

/** A pattern for each string in a file that could be a text's key. A `${…}` stands for anything. */
export function keyPatternsIn(file) {
  const patterns = [];
  function visit(node) {
    const pieces = ts.isTemplateExpression(node)
      ? [node.head.text, ...node.templateSpans.map(({ literal }) => literal.text)]
      : ts.isStringLiteralLike(node) && [node.text];
    if (pieces && /^(?=.*\.)(?=.*\w)[\w.]+$/.test(pieces.join(''))) {
      // At the start, it stands for a module's name.
      const pattern = pieces.map(RegExp.escape).join('.+').replace(/^\.\+/, '\\w+');
      patterns.push(new RegExp(`^${pattern}(_[a-z]+)?$`));
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest));
  return patterns;
}
