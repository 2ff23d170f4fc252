import { sql } from 'kysely';
import type { Condition } from '../../platform/personalData/eraser.ts';
import { inPages } from '../../platform/personalData/pages.ts';
import type { PersonalData } from '../../platform/personalData/personalData.ts';
import { filesOf } from './files.ts';
import { isInUse } from './jobs.ts';
import { toPhoto } from './queries.ts';
import { dropPhotos } from './store.ts';

export const photosPersonalData: PersonalData = {
  export: (db, { id }) => ({
    photos: inPages(db.selectFrom('photos').selectAll().where('addedBy', '=', id), ['id'], toPhoto),
  }),

  /** As with the words of instructions, those that colleagues still work from stay. */
  erase(eraser, id) {
    const where: Condition = sql`"addedBy" = ${id} and not (kind = 'instructions' and ${isInUse})`;
    return eraser.change({ table: 'photos', where }, async (db, these) =>
      dropPhotos(db, await db.selectFrom('photos').selectAll().where(these).execute()),
    );
  },

  async listKeptFiles(db, id) {
    return (await db.selectFrom('photos').select('file').where('addedBy', '=', id).execute()).flatMap(
      filesOf,
    );
  },
};
