// Runs the test files that it is given one after another in this process, since loading and warming up the server
// takes longer than most of them. Each is a suite, so that its hooks stay its own.
import { suite } from 'node:test';
import { pathToFileURL } from 'node:url';

const FILE_LIMIT_MS = 15 * 60_000;

for (const file of process.argv.slice(2)) {
  // Otherwise a test that waits for ever would hold up the whole run, and nothing would name it.
  const limit = setTimeout(() => {
    console.error(`${file} has not finished in ${FILE_LIMIT_MS / 60_000} minutes.`);
    process.exit(1);
  }, FILE_LIMIT_MS);
  await suite(file, () => import(pathToFileURL(file).href));
  clearTimeout(limit);
}
