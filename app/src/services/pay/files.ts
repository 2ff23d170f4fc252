import { NO_BRANCH } from '@gig/core/branches/schemas';
import { payFileName } from '@gig/core/pay/fileName';
import { payFileRoutes } from '@gig/core/pay/fileRoutes';
import type {
  CsvLayout,
  FileFormat,
  PayFileChanges,
  PayFileQuery,
  PayFileSettings,
} from '@gig/core/pay/fileSchemas';
import { useMembership } from '../../stores/session';
import { perform, useApi, type Loadable } from '../api';
import { callForBytes } from '../api/http';
import { useBranches } from '../branches/branches';
import { saveFile } from '../device/saveFile';

export function useFileSettings(): Loadable<PayFileSettings> {
  return useApi(payFileRoutes.settings, {});
}

export function changeFileSettings(body: PayFileChanges): Promise<PayFileSettings> {
  return perform(payFileRoutes.changeSettings, { body });
}

const layoutOfFormat: Record<FileFormat | 'days', CsvLayout | undefined> = {
  xlsx: undefined,
  csv: 'people',
  days: 'days',
  gusto: 'gusto',
  adp: 'adp',
};

/** Shares the file on a phone, and downloads it in a browser. */
export function useDownload(query: PayFileQuery): (format: FileFormat | 'days') => Promise<void> {
  const { organisation } = useMembership();
  const { data: branches } = useBranches();
  const { branchId } = query;
  const branchName =
    branchId === NO_BRANCH ? null : branchId && (branches?.find(({ id }) => id === branchId)?.name ?? '');
  return async (format) => {
    const layout = layoutOfFormat[format];
    const bytes = layout
      ? await callForBytes(payFileRoutes.csv, { query: { ...query, layout } })
      : await callForBytes(payFileRoutes.xlsx, { query });
    const name = payFileName(organisation, { ...query, branchName, layout });
    await saveFile(name, payFileRoutes[layout ? 'csv' : 'xlsx'].produces, bytes);
  };
}
