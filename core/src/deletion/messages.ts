import { defineMessages } from '../wording.ts';

export const deletionMessages = defineMessages('deletion', {
  chooseScope: 'Choose "me" or "organisation".',
  nameOrganisation: 'Name the organisation to delete.',
  phraseDiffers: 'This does not match. Type it as shown.',
});
