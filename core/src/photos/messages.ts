import { defineMessages } from '../wording.ts';

export const photosMessages = defineMessages('photos', {
  keepRange: ({ min, max }: { min: number; max: number }) => `Enter from ${min} to ${max} days.`,
  notOnDevice: 'This photo is no longer on this device, so it cannot be sent.',
  stillPreparing: 'The photos are still being prepared. Try again in a moment.',
  onePlace: 'A photo belongs to a step, a note or the instructions, and not to several.',
  taskFull: ({ count }: { count: number }) => `A task can have at most ${count} photos. Remove one first.`,
  instructionsFull: ({ count }: { count: number }) =>
    `Instructions can have at most ${count} photos. Remove one first.`,
});
