import { globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { root } from './run.ts';
import type { Stage } from './side-by-side.ts';

export const groups = ['checks', 'browser', 'phones', 'system'] as const;
export type Group = (typeof groups)[number];

const API_PARTS = 4;
/** The share of a core that a stage uses when its tests wait for commands, disks and timeouts. */
const WAITS_OFTEN = 0.65;
const NODE_TEST = 'node --test --test-reporter=spec --test-concurrency=1 --test-timeout=1800000';

/** These open SQLite or no database, whatever `TEST_DATABASE_URL` says. */
const NOT_ON_POSTGRES = [
  'app/test/shell/shape.node.test.ts',
  'app/test/sync/files.node.test.ts',
  'server/test/platform/imports.test.ts',
  'server/test/platform/plans.test.ts',
  'server/test/platform/sqliteLog.test.ts',
  'server/test/platform/statistics.test.ts',
].map((file) => path.normalize(file));

/** Deals the test files out among a few processes. */
function apiParts(title: string, postgresUrl?: string): Stage[] {
  const files = globSync(['server/test/**/*.test.ts', 'app/test/**/*.node.test.ts'], { cwd: root })
    .filter((file) => !postgresUrl || !NOT_ON_POSTGRES.includes(file))
    .sort();
  return Array.from({ length: API_PARTS }, (_, part) => ({
    title: `${title}, part ${part + 1} of ${API_PARTS}`,
    command: [
      'node --test-reporter=spec server/test/support/together.ts',
      ...files.filter((_, place) => place % API_PARTS === part),
    ].join(' '),
    cores: WAITS_OFTEN,
    settings: postgresUrl ? { TEST_DATABASE_URL: postgresUrl } : undefined,
  }));
}

function phoneBundle(platform: string): Stage {
  // Bundling catches a web-only import, and compiling catches syntax that Hermes lacks. Its compiler has no Arm build for Linux.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  return {
    title: `Bundle for ${platform}`,
    command: `expo export -p ${platform} --max-workers 1 --output-dir .expo/bundles/${platform}${compiles ? '' : ' --no-bytecode'}`,
    folder: 'app',
  };
}

function screens(platform: string): Stage {
  return {
    title: `Screens on ${platform}`,
    command: `jest --runInBand --selectProjects ${platform}`,
    folder: 'app',
  };
}

/** The stages of the `wanted` groups, the longest first, so that the cores finish together. */
export function stagesOf(wanted: readonly Group[], postgresUrl = ''): Stage[] {
  // The browser takes over the cores that built the app for it.
  const cores = Math.ceil(availableParallelism() / 2);
  const webApp = { title: 'Web app', command: `node scripts/build-web.ts --max-workers ${cores}`, cores };
  const stages: [Group[], ...Stage[]][] = [
    [['browser', 'system'], webApp],
    [['browser'], { title: 'Browser', command: `playwright test --workers ${cores}`, cores, needs: webApp }],
    [['checks'], screens('ios'), screens('android')],
    [['phones'], phoneBundle('ios'), phoneBundle('android')],
    [['system'], ...apiParts('API on PostgreSQL', postgresUrl)],
    [
      ['system'],
      {
        title: 'Two servers, a full disk, package, phones',
        command: `${NODE_TEST} "system/*.test.ts"`,
        cores: WAITS_OFTEN,
        needs: webApp,
      },
    ],
    [
      ['checks'],
      ...apiParts('API'),
      { title: 'Lint', command: 'eslint --max-warnings 0 .' },
      { title: 'Types', command: 'tsc -p . && tsc -p app' },
      { title: 'Rules', command: `${NODE_TEST} "core/test/**/*.test.ts"` },
      { title: 'Format', command: 'prettier --check --log-level warn .' },
    ],
  ];
  return stages.flatMap(([of, ...some]) => (of.some((group) => wanted.includes(group)) ? some : []));
}
