import { readFileSync } from 'node:fs';
import path from 'node:path';

const basePath = path.resolve(import.meta.dirname, '..');
const list = readFileSync(path.join(basePath, 'server/src/modules/list.ts'), 'utf8');

/** Each after those that it may import. */
export const moduleOrder = [...list.matchAll(/^ {2}(\w+)Module,$/gm)].map(([, name]) => name);

const folder = (name) => `server/src/modules/${name}`;

const zones = [
  { target: 'server/src', from: 'app', message: 'The server shares code with the app only through core.' },
  {
    target: 'server/src/platform',
    from: 'server/src',
    except: ['platform'],
    message: 'The platform knows no module. Let modules register what it needs, in platform/module.ts.',
  },
  {
    target: 'server/src/migrations',
    from: 'server/src',
    except: ['migrations', 'platform'],
    message: 'A released migration must not change when a module does.',
  },
  ...moduleOrder.map((name, place) => ({
    target: folder(name),
    from: 'server/src',
    except: [
      'platform',
      `modules/${name}`,
      ...moduleOrder.slice(0, place).map((lower) => `modules/${lower}/index.ts`),
    ],
    message: 'A module imports the platform, and the index.ts of modules before it in modules/list.ts.',
  })),
  {
    target: ['server/src/commands', 'server/src/demo', 'server/src/*.ts'],
    from: 'server/src/modules',
    except: ['list.ts', ...moduleOrder.map((name) => `${name}/index.ts`)],
    message: 'Import a module through its index.ts.',
  },
];

export const serverRules = {
  files: ['server/src/**'],
  rules: { 'import/no-restricted-paths': ['error', { basePath, zones }] },
};
