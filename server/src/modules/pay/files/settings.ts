import { mergeEdit } from '@gig/core/edits';
import { DEFAULT_FILE_SETTINGS, type PayFileChanges, type PayFileSettings } from '@gig/core/pay/fileSchemas';
import type { JsonText } from '../../../platform/db/columns.ts';
import type { Reading, Writing } from '../../../platform/http/context.ts';

declare module '../../../platform/db/schema.ts' {
  interface Tables {
    payFileSettings: { orgId: string; settings: JsonText };
  }
}

export async function readFileSettings({ db, caller }: Reading): Promise<PayFileSettings> {
  const row = await db
    .selectFrom('payFileSettings')
    .select('settings')
    .where('orgId', '=', caller.organisation.id)
    .executeTakeFirst();
  return { ...DEFAULT_FILE_SETTINGS, ...(JSON.parse(row?.settings ?? '{}') as Partial<PayFileSettings>) };
}

export async function changeFileSettings(writing: Writing, edit: PayFileChanges): Promise<PayFileSettings> {
  const before = await readFileSettings(writing);
  const after = { ...before, ...mergeEdit(before, edit) };
  const settings = JSON.stringify(after);
  await writing.db
    .insertInto('payFileSettings')
    .values({ orgId: writing.caller.organisation.id, settings })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ settings }))
    .execute();
  return after;
}
