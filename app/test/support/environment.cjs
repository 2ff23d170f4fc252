const { spawn } = require('node:child_process');
const { once } = require('node:events');
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const SERVER = require.resolve('../../../server/test/support/standAlone.ts');

/** Gives each test file the real server, in a process of its own. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.server = spawn(process.execPath, [SERVER], { stdio: ['pipe', 'pipe', 'inherit'] });
    const [printed] = await once(this.server.stdout, 'data');
    this.global.standIn = { ...JSON.parse(printed), fetch };
  }

  async teardown() {
    this.server.stdin.end();
    await once(this.server, 'exit');
    await super.teardown();
  }
};
