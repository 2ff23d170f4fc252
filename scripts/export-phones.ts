import { step } from './run.ts';
import { install } from './setup.ts';

await install();
// Hermes's compiler does not run on every processor, and bundling is what catches a web-only import.
step(
  'iOS and Android bundles',
  'expo export -p ios -p android --no-bytecode --output-dir .expo/bundles',
  'app',
);
