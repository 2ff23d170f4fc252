import { startStandIn } from './standIn.ts';

// The stand-in as a process: it prints its address and data folder, and stops when its input closes.
const server = await startStandIn();
console.log(JSON.stringify({ url: server.url, dataDir: server.services.settings.dataDir }));
process.stdin.resume().on('end', () => server.close());
