import { NO_BRANCH } from '@gig/core/branches/schemas';
import type { ReportQuery } from '@gig/core/reports/schemas';
import { toCsv, type Cell } from '../../platform/csv.ts';
import { NO_BRANCH_NAME, figureRows } from '../../platform/figureRows.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readReport, sectionsOf } from './report.ts';

const HEADER = ['Module', 'Id', 'Name', 'Figure', 'Value'];

async function readSubject({ db, caller }: Reading, branchId: string | undefined): Promise<Cell[]> {
  if (branchId === NO_BRANCH) return [null, NO_BRANCH_NAME];
  const { id, name } = branchId
    ? await db
        .selectFrom('branches')
        .select(['id', 'name'])
        .where('id', '=', branchId)
        .executeTakeFirstOrThrow()
    : caller.organisation;
  return [id, name];
}

/** One figure on each row, so that the file is a single table whichever modules are on. */
export async function writeReportCsv(
  reading: Reading,
  query: ReportQuery,
  modules: Modules,
): Promise<string> {
  const { from, to, branchId } = query;
  const figures = await readReport(reading, query, modules);
  const subject = await readSubject(reading, branchId);
  const rows = figureRows(['Report', ...subject], { From: from, To: to });
  const sectionRows = sectionsOf(modules).flatMap(({ name, toRows }) => {
    const section = figures[name];
    const title = name.charAt(0).toUpperCase() + name.slice(1);
    return section ? toRows(section).map((row) => [title, ...row]) : [];
  });
  return toCsv([...rows, ...sectionRows], HEADER);
}
