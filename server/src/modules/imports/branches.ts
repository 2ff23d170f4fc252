import { planBranches, type BranchesPlan } from '@gig/core/imports/branches/plan';
import { branchesLayout } from '@gig/core/imports/branches/positions';
import { dayIn } from '@gig/core/zone';
import { dueChangeInParts } from '../../platform/dueChanges.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { UNFINISHED } from '../../platform/http/context.ts';
import { zoneChangeInParts, type DueChange } from '../../platform/module.ts';
import { insertBranches, updateBranches } from '../branches/index.ts';
import { listOpenBranchRows } from '../people/index.ts';
import type { Importer } from './importer.ts';

type Step = { add: BranchesPlan['added'][number] } | BranchesPlan['changed'][number];

/** Past this many, naming the branches costs more than looking at them all. */
const MAX_NAMED = 200;

export const branchesImporter: Importer<Step, { dueChanges: DueChange[]; hasNewZones: boolean }> = {
  async plan({ db, caller, now }, source, findings) {
    const { id: orgId, timeZone } = caller.organisation;
    const cells = await source.readCells(branchesLayout.headings);
    const branches = await listOpenBranchRows(db, orgId);
    const { added, changed, ...understood } = planBranches(cells, { viewer: caller, branches }, findings);
    const retimed = changed
      .filter(({ changes }) => changes.shiftStart ?? changes.timeZone)
      .map(({ id }) => id);
    const branchIds = retimed.length > MAX_NAMED ? undefined : retimed;
    return {
      ...understood,
      steps: [...changed, ...added.map((add) => ({ add }))],
      closing: {
        // Nobody's days change, only when their start can be missed.
        dueChanges: retimed.length > 0 ? [{ memberIds: [], branchIds, from: dayIn(now, timeZone) }] : [],
        hasNewZones: changed.some(({ changes }) => changes.timeZone),
      },
    };
  },

  stepsPerPart: 50,

  async store(writing, steps) {
    await updateBranches(
      writing,
      steps.flatMap((step) => ('id' in step ? step : [])),
    );
    await insertBranches(
      writing,
      steps.flatMap((step) => ('add' in step ? step.add : [])),
    );
  },

  finish({ dueChanges, hasNewZones }, modules) {
    const followStarts = dueChangeInParts(modules, ...dueChanges);
    const followZones = zoneChangeInParts(hasNewZones ? modules : []);
    return async (writing) => {
      if ((await followStarts(writing)) === UNFINISHED || (await followZones(writing))) return UNFINISHED;
      return writing.announce(orgChanged(writing.caller.organisation.id));
    };
  },
};
