import { defineMessages } from '../wording.ts';

export const deletionMessages = defineMessages('deletion', {
  nameOrganisation: 'Name the organisation to delete.',
  phraseDiffers: 'This does not match. Type it as shown.',
});
