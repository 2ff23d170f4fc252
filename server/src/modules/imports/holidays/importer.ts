import { randomUUIDv7 } from 'node:crypto';
import { requireRoomForHolidays } from '@gig/core/calendar/holidays';
import type { Holiday } from '@gig/core/calendar/workSchedule';
import type { Day } from '@gig/core/days';
import { compareHolidays } from '@gig/core/imports/holidays/comparing';
import { holidayHeadings, readHolidayTable } from '@gig/core/imports/holidays/table';
import { dayIn } from '@gig/core/zone';
import { dueChangesInTurn } from '../../../platform/dueChanges.ts';
import { orgChanged } from '../../../platform/events/announcements.ts';
import { requireModule } from '../../../platform/http/access.ts';
import { insertHolidays, listHolidays } from '../../calendar/index.ts';
import { listOpenBranchRows, requireOpenBranches } from '../../people/index.ts';
import type { Importer } from '../importer.ts';

/** A date, and all the holidays that it is to have. */
type Step = [Day, Holiday[]];

export const holidaysImporter: Importer<Step, Day[]> = {
  async plan({ db, caller, now }, source, findings) {
    const { id: orgId, timeZone, modules } = caller.organisation;
    const { branchIds = [] } = findings.choices;
    if (branchIds.length > 0) requireModule(caller, 'branches');
    await requireOpenBranches(db, orgId, branchIds, 'branchIds');
    const branches = modules.branches ? await listOpenBranchRows(db, orgId) : [];
    const nameOf = new Map(branches.map(({ id, name }) => [id, name]));

    const { table, listed } =
      source.text && /^\s*BEGIN:VCALENDAR/i.test(source.text)
        ? {
            table: undefined,
            listed: (await import('./calendarFile.ts')).readCalendarFile(
              source.text,
              dayIn(now, timeZone),
              timeZone,
              findings,
            ),
          }
        : readHolidayTable(await source.readCells(holidayHeadings), branches, findings);
    const held = await listHolidays(db, orgId);
    const nameBranches = (ids: readonly string[]): string => ids.map((id) => nameOf.get(id)).join(', ');
    const { rows, changed } = compareHolidays(listed, held, { newId: randomUUIDv7, nameBranches }, findings);
    requireRoomForHolidays([
      ...held.filter(({ date }) => !changed.has(date)),
      ...[...changed.values()].flat(),
    ]);
    const fields = ['date', 'name', ...(rows.some(({ values }) => values.branch) ? ['branch'] : [])];
    return { table, fields, rows, steps: [...changed], closing: [...changed.keys()].sort() };
  },

  stepsPerPart: 100,

  async store(writing, steps) {
    const holidays = steps.flatMap(([, kept]) => kept);
    const [dates, ids] = [steps.map(([date]) => date), holidays.map(({ id }) => id)];
    const all = writing.db.deleteFrom('holidays').where('orgId', '=', writing.caller.organisation.id);
    await all.where('date', 'in', dates).execute();
    // One that moves may still be on its former date.
    if (ids.length > 0) await all.where('id', 'in', ids).execute();
    await insertHolidays(writing, holidays);
  },

  finish(dates, modules) {
    const months = [...Map.groupBy(dates, (date) => date.slice(0, 7)).values()];
    const next = dueChangesInTurn(
      modules,
      months.map(([from = '', ...later]) => ({ from, to: later.at(-1) ?? from })),
    );
    let isAnnounced = false;
    return (writing) => {
      if (!isAnnounced) writing.announce(orgChanged(writing.caller.organisation.id));
      isAnnounced = true;
      return next(writing);
    };
  },
};
