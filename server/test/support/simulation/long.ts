import { parseArgs } from 'node:util';
import { simulate } from './simulate.ts';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    actions: { type: 'string', default: '100000' },
    workers: { type: 'string', default: '100' },
  },
});

console.time('took');
console.log(
  await simulate({ seed: values.seed, actions: Number(values.actions), workers: Number(values.workers) }),
);
console.timeEnd('took');
