import { defineMessages } from '../wording.ts';

export const photosServerMessages = defineMessages('photos', {
  notAPicture: 'This is not a picture, or it is damaged. Send a JPEG, PNG or WebP.',
  tooManyPixels: ({ count }: { count: number }) =>
    `This picture is too large. Shrink it to ${count} megapixels or fewer.`,
  tooLong: ({ count }: { count: number }) =>
    `This picture is too long. Shrink it to ${count} pixels a side or fewer.`,
  storeFull: ({ count }: { count: number }) =>
    `Your organisation’s ${count.toLocaleString('en')} MB for photos are full. An Owner can keep photos for less time, or whoever runs this server can raise the limit.`,
  diskFull: 'The server has no room for photos just now. Try again later.',
  managerInstructs: 'Only a manager can add a photo to the instructions.',
  notYourNote: 'A photo can go only on your own note to this task.',
  managerRemoves: 'Only a manager can remove this photo.',
  ofSeries: 'This photo belongs to the repeating task. Remove it there.',
  fileMissing: 'This photo’s file is missing from the server.',
});
