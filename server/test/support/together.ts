// Runs the test files that it is given one after another in this process, since loading and warming up the server
// takes longer than most of them. Each is a suite, so that its hooks stay its own.
import { suite } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const file of process.argv.slice(2)) await suite(file, () => import(pathToFileURL(file).href));
