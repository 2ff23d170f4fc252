import { NO_BRANCH } from '@gig/core/branches/schemas';
import { notFound } from '@gig/core/errors';
import { payFileName } from '@gig/core/pay/fileName';
import { payFileRoutes } from '@gig/core/pay/fileRoutes';
import type { CsvLayout, PayCsvQuery, PayFileQuery } from '@gig/core/pay/fileSchemas';
import { requireModule } from '../../../platform/http/access.ts';
import type { Api } from '../../../platform/http/api.ts';
import { sendAs } from '../../../platform/http/attachment.ts';
import type { Asking, Reading } from '../../../platform/http/context.ts';
import type { FileRead } from '../../../platform/longReads/readers.ts';
import { readFigures } from '../figures.ts';
import { sheetToCsv } from './csv.ts';
import { sheetForAdp, sheetForGusto } from './providers.ts';
import { changeFileSettings, readFileSettings } from './settings.ts';
import { sheetOfDays, sheetOfPeople } from './sheets.ts';
import { toXlsx } from '../../../platform/xlsx.ts';

const FOR_PROVIDERS = { separator: 'comma', decimalMark: 'point', isForSpreadsheet: false } as const;

async function writeXlsx(reading: Reading, query: PayFileQuery): Promise<Uint8Array> {
  const { columns } = await readFileSettings(reading);
  const people = await readFigures(reading, query);
  const rows = people.map(({ row }) => row);
  return toXlsx({ People: sheetOfPeople(rows, query, columns), Days: sheetOfDays(people) });
}

async function writeCsv(reading: Reading, query: PayCsvQuery): Promise<string> {
  const settings = await readFileSettings(reading);
  const { layout, separator = settings.separator, decimalMark = settings.decimalMark } = query;
  const people = await readFigures(reading, query, { withDays: layout === 'days' });
  const rows = people.map(({ row }) => row);
  if (layout === 'gusto') return sheetToCsv(sheetForGusto(rows, query), FOR_PROVIDERS);
  if (layout === 'adp') return sheetToCsv(await sheetForAdp(reading, rows, query, settings), FOR_PROVIDERS);
  const sheet = layout === 'days' ? sheetOfDays(people) : sheetOfPeople(rows, query, settings.columns);
  return sheetToCsv(sheet, { separator, decimalMark, isForSpreadsheet: true });
}

export const fileReads = { payXlsx: writeXlsx, payCsv: writeCsv };

async function readBranchName({ db, caller }: Reading, branchId: string): Promise<string | null> {
  requireModule(caller, 'branches');
  if (branchId === NO_BRANCH) return null;
  const { name } = await db
    .selectFrom('branches')
    .select('name')
    .where('orgId', '=', caller.organisation.id)
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(notFound);
  return name;
}

export function servePayFiles(api: Api): void {
  async function download<Query extends PayFileQuery & { layout?: CsvLayout }>(
    read: FileRead<Query>,
    asking: Asking,
    query: Query,
  ): Promise<Uint8Array> {
    const branchName = query.branchId && (await readBranchName(asking, query.branchId));
    const file = await api.longReads.inThread(read, asking, query);
    sendAs(asking.reply, payFileName(asking.caller.organisation, { ...query, branchName }));
    return file;
  }

  api.read(payFileRoutes.xlsx, (asking, { query }) => download(writeXlsx, asking, query));
  api.read(payFileRoutes.csv, (asking, { query }) => download(writeCsv, asking, query));
  api.read(payFileRoutes.settings, (reading) => readFileSettings(reading));
  api.write(payFileRoutes.changeSettings, (writing, { body }) => changeFileSettings(writing, body));
}
