import type { ShiftCode } from '@gig/core/imports/shifts/cells';
import type { ShiftChange } from '@gig/core/imports/shifts/comparing';
import type { Writing } from '../../../platform/http/context.ts';
import { followPlanChanges, storeShiftChanges, type PlanChange } from '../../schedule/index.ts';
import type { Importer } from '../importer.ts';
import { planShifts } from './planning.ts';

export type Step = ShiftChange | ShiftCode;

async function rememberCodes({ db, caller }: Writing, codes: readonly ShiftCode[]): Promise<void> {
  const orgId = caller.organisation.id;
  for (const { branchId, code, meaning } of codes) {
    await db
      .deleteFrom('shiftCodes')
      .where(({ and }) => and({ orgId, branchId, code }))
      .execute();
    await db.insertInto('shiftCodes').values({ orgId, branchId, code, meaning }).execute();
  }
}

export const shiftsImporter: Importer<Step, PlanChange[]> = {
  plan: planShifts,
  stepsPerPart: 60,

  async store(writing, steps) {
    await rememberCodes(
      writing,
      steps.filter((step) => 'code' in step),
    );
    await storeShiftChanges(
      writing,
      steps.filter((step): step is ShiftChange => !('code' in step)),
    );
  },

  finish: (changes, modules) => followPlanChanges(changes, modules),
};
