import { after } from 'node:test';
import { startStandIn } from './standIn.ts';

/** One stand-in for a whole test file. Each test founds its own company on it. */
export async function serverForFile(options) {
  const server = await startStandIn(options);
  after(() => server.close());
  return server;
}
