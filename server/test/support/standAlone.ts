import { startStandIn } from './standIn.ts';

// The stand-in as a process: it prints its address, and stops when its input closes.
const server = await startStandIn();
console.log(server.url);
process.stdin.resume().on('end', () => server.close());
