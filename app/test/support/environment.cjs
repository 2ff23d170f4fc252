const { spawn } = require('node:child_process');
const { once } = require('node:events');
const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const SERVER = require.resolve('../../../server/test/support/standAlone.ts');

/** Gives each test file the real server, in a process of its own. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.server = spawn(process.execPath, [SERVER], { stdio: ['pipe', 'pipe', 'inherit'] });
    this.ended = once(this.server, 'exit');
    const [printed] = await Promise.race([once(this.server.stdout, 'data'), this.ended.then(() => [])]);
    if (!printed) throw new Error('The server ended before it was ready.');
    this.global.standIn = { ...JSON.parse(printed), fetch };
  }

  async teardown() {
    this.server.stdin.end();
    await this.ended;
    await super.teardown();
  }
};
