import { step } from './run.ts';
import { install } from './setup.ts';

await install();
step('Format', 'prettier --check --log-level warn .');
step('Lint', 'eslint --max-warnings 0 .');
step('Types', 'tsc -p . && tsc -p app');
step('Rules and API', 'node --test --test-reporter=spec "core/test/**/*.test.ts" "server/test/**/*.test.ts"');
step('Screens, as iOS and Android', 'jest', 'app');
