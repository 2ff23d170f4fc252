import { sql } from 'kysely';
import { replaceMentions } from '../../platform/personalData/mentions.ts';
import { inOnePage, inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';

export const kiosksPersonalData: PersonalData = {
  export: (db, { id, orgId }) => ({
    // Never the hash, from which the PIN follows.
    kioskPins: inOnePage(() =>
      db.selectFrom('kioskPins').select(['setBy', 'setAt']).where('memberId', '=', id).execute(),
    ),
    kiosks: inPages(
      db
        .selectFrom('kiosks')
        .select(['id', 'branchId', 'name', 'createdAt', 'revokedAt'])
        .where('orgId', '=', orgId)
        .where('createdBy', '=', id),
      ['id'],
    ),
  }),

  erase: (eraser, id) =>
    eraser.delete({ table: 'kioskPins', where: sql`"memberId" = ${id}`, key: ['memberId'] }),

  eraseMentions: (eraser, mentions) => replaceMentions(eraser, mentions, 'kiosks', 'name'),

  stopOrganisation: (db, orgId) => db.deleteFrom('kiosks').where('orgId', '=', orgId).execute(),
};
