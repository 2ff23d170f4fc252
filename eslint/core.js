import path from 'node:path';
import { moduleOrder } from './server.js';

/** Their schemas name each other. */
const FOUNDATION = ['accounts', 'orgs', 'people', 'branches'];

const zones = moduleOrder.map((name, place) => ({
  target: `core/src/${name}`,
  from: moduleOrder
    .slice(place + 1)
    .filter((higher) => !FOUNDATION.includes(higher))
    .map((higher) => `core/src/${higher}`),
  message: 'A module imports only those before it in server/src/modules/list.ts.',
}));

export const coreRules = {
  files: ['core/src/**'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: path.resolve(import.meta.dirname, '..'),
        zones: zones.filter(({ from }) => from.length > 0),
      },
    ],
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: '^(?!\\.|zod$|date-fns/|moment-timezone$|#)|/(app|server)/',
            message: 'Core is pure: no I/O, app or server.',
          },
        ],
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
        message: 'Core has no clock: take the time as an argument.',
      },
    ],
  },
};
