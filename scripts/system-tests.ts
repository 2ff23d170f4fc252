import { startCluster } from '../system/support/cluster.ts';
import { step } from './run.ts';
import { install } from './setup.ts';

const test = 'node --test --test-reporter=spec --test-concurrency=2 --test-timeout=1800000';

await install();
step('Two servers, a full disk, the package and the phone projects', `${test} "system/*.test.ts"`);

process.env.TEST_DATABASE_URL = (await startCluster()).url;
step('The API, on PostgreSQL', `${test} "server/test/**/*.test.ts"`);
