import { defineMessages } from './wording.ts';

const limitUnits = {
  rounds: 'rounds of repeating tasks a day',
  megabytes: 'MB of new records a day',
  punches: 'punches a day for each person',
  photos: 'MB of photos in all',
  seconds: 'seconds of large changes an hour',
};

export function describeLimit(name: keyof typeof limitUnits, limit: number): string {
  return `${limit.toLocaleString('en')} ${limitUnits[name]}`;
}

function pastLimit(name: keyof typeof limitUnits, limit: number): string {
  return `Your organisation’s limit is ${describeLimit(name, limit)}. Whoever runs this server can raise it.`;
}

/** What the server says for every module. The app gets the English with the answer, and so does not carry it. */
export const commonServerMessages = defineMessages('common', {
  accessRemoved: 'Access removed',
  moduleOff: 'This part of the app is switched off for your organisation.',
  foreignCursor: 'This cursor does not belong to this list.',
  idTaken: 'This id is already in use.',
  tooLarge: 'This request is too large.',
  fileTooLarge: ({ count }: { count: number }) => `This file is too large. The most is ${count} MB.`,
  unreadable: 'This request could not be read. Send JSON to a well-formed address.',
  serverFailed: 'The server could not do this. Try again.',
  databaseDamaged: 'The database is damaged. The server’s log says where.',
  restored: 'The server was restored from a backup. Send the earlier writes again first.',
  tooManyUnderWay: 'Your organisation has too many requests under way. Try again shortly.',
  clientGone: 'Nobody waits for this answer any more.',
  databaseSilent: 'The database does not answer.',
  roundsLimit: ({ count }: { count: number }) =>
    `${pastLimit('rounds', count)} A round with a lot of text counts as several.`,
  megabytesLimit: ({ count }: { count: number }) => pastLimit('megabytes', count),
  megabytesLimitToday: ({ count }: { count: number }) =>
    `${pastLimit('megabytes', count)} Or try again tomorrow.`,
  punchesLimit: ({ count }: { count: number }) => pastLimit('punches', count),
  secondsLimit: ({ count }: { count: number }) => pastLimit('seconds', count),
});
