import base from '../../playwright.config.ts';

export default {
  ...base,
  testDir: '.',
  testMatch: 'take.ts',
  outputDir: '../../test-results',
  workers: 1,
  timeout: 600_000,
};
