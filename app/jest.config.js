const path = require('node:path');

const transformed = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'eventsource-parser',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  // Those need no phone, and run under `node --test`.
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  testEnvironment: '<rootDir>/test/support/environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformed.join('|')}))`, '/@react-native/babel-preset/'],
  // A phone's own network layer cannot run here, so axios uses Node's.
  moduleNameMapper: {
    '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
};
