import type { DayRange } from '@gig/core/fields';
import { statementFileName } from '@gig/core/statements/fileName';
import { statementRoutes } from '@gig/core/statements/routes';
import type { StatementSummary } from '@gig/core/statements/schemas';
import { useApi, type Loadable } from '../api';
import { call, callForBytes } from '../api/http';
import { printPage } from '../device/printPage';
import { saveFile } from '../device/saveFile';

export function useStatementSummary(
  branchId: string | undefined,
  range: DayRange,
): Loadable<StatementSummary> {
  return useApi(
    statementRoutes.summary,
    { params: { id: branchId ?? '' }, query: range },
    { enabled: !!branchId },
  );
}

export async function exportStatement(
  kind: 'html' | 'xlsx',
  branch: { id: string; name: string },
  range: DayRange,
  photoIds: readonly string[],
): Promise<void> {
  const input = { params: { id: branch.id }, query: { ...range, photoIds: photoIds.join() } };
  if (kind === 'html') return printPage(await call(statementRoutes.html, input));
  const { xlsx } = statementRoutes;
  await saveFile(statementFileName(branch.name, range, kind), xlsx.produces, await callForBytes(xlsx, input));
}
