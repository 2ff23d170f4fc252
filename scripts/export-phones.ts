import { step } from './run.ts';
import { install } from './setup.ts';

// Bundling catches a web-only import, and compiling catches syntax that Hermes lacks. Its compiler has no Arm build for Linux.
const compiles = process.platform !== 'linux' || process.arch === 'x64';

await install();
step(
  'iOS and Android bundles',
  `expo export -p ios -p android --output-dir .expo/bundles${compiles ? '' : ' --no-bytecode'}`,
  'app',
);
