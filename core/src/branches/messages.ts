import { defineMessages } from '../wording.ts';

export const branchesMessages = defineMessages('branches', {
  enterName: 'Enter the branch’s name.',
  linkWithoutPosition: 'This link holds no position. Open it, and copy the position from the map.',
  longitudeForLatitude: 'This is a longitude. Latitude is N or S.',
  latitudeForLongitude: 'This is a latitude. Longitude is E or W.',
  latitudeRange: 'Latitude runs from -90 to 90.',
  longitudeRange: 'Longitude runs from -180 to 180.',
  notWholeMetres: 'Enter whole metres.',
  radiusRange: ({ minM, maxM }: { minM: number; maxM: number }) => `Use a radius of ${minM} to ${maxM} m.`,
});
