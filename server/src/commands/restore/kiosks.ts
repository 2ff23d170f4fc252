import type { KioskRow, PinRow } from '../../modules/kiosks/index.ts';
import { withFile } from '../../platform/db/backups/files.ts';
import type { Services } from '../../platform/services.ts';

/** None from a file whose release had no kiosks. */
function readLater(file: string): Promise<{ revoked: KioskRow[]; pins: PinRow[] }> {
  return withFile(file, { readonly: true }, (connection) => {
    if (!connection.prepare("select 1 from sqlite_schema where name = 'kiosks'").get())
      return { revoked: [], pins: [] };
    return {
      revoked: connection.prepare<[], KioskRow>('select * from kiosks where "revokedAt" is not null').all(),
      pins: connection.prepare<[], PinRow>('select * from "kioskPins"').all(),
    };
  });
}

/** From a later state of the database: a revoked tablet stays so, and a PIN that was replaced does not come back. */
export async function carryKiosks({ store }: Services, file: string): Promise<Record<string, number>> {
  const later = await readLater(file);
  return store.write({ name: 'restore' }, async ({ db }) => {
    let [revoked, pins] = [0, 0];
    for (const { id, revokedAt, isLost } of later.revoked) {
      const { numUpdatedRows } = await db
        .updateTable('kiosks')
        .set({ revokedAt, isLost })
        .where('id', '=', id)
        .where((eb) => eb('revokedAt', 'is', null).or('isLost', '!=', isLost))
        .executeTakeFirstOrThrow();
      revoked += Number(numUpdatedRows);
    }

    const members = new Set((await db.selectFrom('members').select('id').execute()).map(({ id }) => id));
    const earlier = await db.selectFrom('kioskPins').select('pinHash').execute();
    const unchanged = new Set(earlier.map(({ pinHash }) => pinHash));
    for (const pin of later.pins) {
      if (unchanged.has(pin.pinHash) || !members.has(pin.memberId)) continue;
      // Whoever set it may have joined after the backup.
      const row = { ...pin, setBy: members.has(pin.setBy) ? pin.setBy : pin.memberId };
      await db
        .insertInto('kioskPins')
        .values(row)
        .onConflict((conflict) => conflict.column('memberId').doUpdateSet(row))
        .execute();
      pins += 1;
    }
    return { 'revoked kiosks': revoked, 'changed PINs': pins };
  });
}
