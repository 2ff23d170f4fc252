import { readdirSync } from 'node:fs';
import path from 'node:path';

const basePath = path.resolve(import.meta.dirname, '../app/src');

/** Lowest first. A module imports only from earlier rows. To draw in any other, it fills a slot. */
const MODULE_LAYERS = [
  ['sync', 'notices', 'deletion'],
  ['accounts'],
  ['people', 'branches'],
  ['calendar', 'photos'],
  ['attendance', 'leave', 'tasks'],
  ['schedule'],
  ['cover', 'time'],
  ['pay', 'kiosks'],
  ['reports', 'imports'],
  ['home', 'settings'],
];
/** A member has branches and a branch has managers, so each reads the other's services. Of screens, people is higher. */
const SHARE_SERVICES = ['people', 'branches'];
const SHARED_SERVICES = ['api', 'device', 'queue', 'session', 'stream'];

const modules = MODULE_LAYERS.flat();
const entriesOf = (folder) => readdirSync(path.join(basePath, folder));
const sharedServices = entriesOf('services')
  .filter((name) => SHARED_SERVICES.includes(name) || name.endsWith('.ts'))
  .map((name) => `services/${name}`);

const unplaced = [...entriesOf('screens'), ...entriesOf('services')].find(
  (name) => !name.includes('.') && !modules.includes(name) && !SHARED_SERVICES.includes(name),
);
if (unplaced) throw new Error(`Give "${unplaced}" its place among the layers in eslint/app.js.`);

/** Files in `target` may import, of all the app, only `allowed`. */
const only = (target, allowed, message) => ({ target, from: '.', except: allowed, message });

const BASE = ['locales', 'stores', ...sharedServices];
const DRAWING = [...BASE, 'theme', 'components'];

function zonesOf(name, lower) {
  const readable = [...lower, ...(SHARE_SERVICES.includes(name) ? SHARE_SERVICES : [name])];
  const services = readable.map((each) => `services/${each}`);
  const offered = [...lower, ...(name === 'people' ? ['branches'] : [])].map(
    (each) => `screens/${each}/index.ts`,
  );
  return [
    only(`services/${name}`, [...BASE, ...services], 'A service knows no screen, and only lower modules.'),
    only(
      `screens/${name}`,
      [...DRAWING, 'navigation', ...services, `screens/${name}`, ...offered],
      'Of other modules, import only lower ones (see eslint/app.js), and their screens through index.ts.',
    ),
  ];
}

const zones = [
  { target: '.', from: '../../server', message: 'The app shares code with the server only through core.' },
  only('locales', ['locales'], 'Texts depend on nothing.'),
  only('stores', ['stores'], 'Stores depend on nothing.'),
  only(sharedServices, BASE, 'Shared services know no module and no screen.'),
  only('theme', ['theme', 'stores'], 'The theme knows no module.'),
  only('components', DRAWING, 'Shared components know no module and no route.'),
  only('navigation', [...DRAWING, 'navigation'], 'Navigation knows no screen. The shell does.'),
  ...MODULE_LAYERS.flatMap((layer, place) =>
    layer.flatMap((name) => zonesOf(name, MODULE_LAYERS.slice(0, place).flat())),
  ),
];

export const appRules = {
  files: ['app/src/**'],
  rules: { 'import/no-restricted-paths': ['error', { basePath, zones }] },
};
