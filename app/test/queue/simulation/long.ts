import { parseArgs } from 'node:util';
import { simulate } from './simulate.ts';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '100000' },
    workers: { type: 'string', default: '100' },
  },
});

const REPORTS = 20;
const actions = Number(values.actions);
let reported = 0;

function onProgress(done) {
  if (done < reported + actions / REPORTS) return;
  reported = done;
  console.timeLog('took', `${done} of ${actions} actions`);
}

console.time('took');
console.log(await simulate({ seed: values.seed, actions, workers: Number(values.workers), onProgress }));
console.timeEnd('took');
