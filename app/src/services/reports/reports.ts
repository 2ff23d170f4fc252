import { reportRoutes } from '@gig/core/reports/routes';
import type { RecordsQuery, Report, ReportQuery } from '@gig/core/reports/schemas';
import { t } from '../../locales/i18n';
import { useApi, type Loadable } from '../api';
import { saveFile } from '../device/saveFile';
import { call } from '../api/http';

export type CsvKind = 'csv' | 'timeEntriesCsv' | 'attendanceCsv';

export function useReport(query: ReportQuery): Loadable<Report> {
  return useApi(reportRoutes.read, { query });
}

/** Shared on a phone, and downloaded in a browser. */
export async function exportCsv(kind: CsvKind, query: RecordsQuery): Promise<void> {
  const route = reportRoutes[kind];
  const name = `${t(`reports.export.${kind}.file`)}-${query.from}-${query.to}.csv`;
  await saveFile(name, route.produces, await call(route, { query }));
}
