import { statementFileName } from '@gig/core/statements/fileName';
import { statementRoutes } from '@gig/core/statements/routes';
import type { Api } from '../../platform/http/api.ts';
import { sendAs } from '../../platform/http/attachment.ts';
import type { Reading } from '../../platform/http/context.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { asWritten } from '../../platform/longReads/threads.ts';
import { toPage } from './page.ts';
import { readChosen, type ChosenPhoto } from './photos.ts';
import { readSubject, type Subject } from './scope.ts';
import { toSpreadsheet } from './spreadsheet.ts';
import { readStatement, readSummary } from './statement.ts';

type FileQuery = Subject & { photos: ChosenPhoto[] };

export const longReads = {
  summary: asJson((reading: Reading, subject: Subject) => readSummary({ ...reading, ...subject })),
  html: async (reading: Reading, { photos, ...subject }: FileQuery) =>
    toPage(await readStatement({ ...reading, ...subject }, photos)),
  xlsx: async (reading: Reading, { photos, ...subject }: FileQuery) =>
    toSpreadsheet(await readStatement({ ...reading, ...subject }, photos)),
};

export function serveStatements(api: Api): void {
  api.read(statementRoutes.summary, async (asking, { params, query }) => {
    const subject = await readSubject(asking, params.id, query);
    return asWritten(asking, api.longReads.inThread(longReads.summary, asking, subject));
  });
  for (const ending of ['html', 'xlsx'] as const) {
    api.read(statementRoutes[ending], async (asking, { params, query }) => {
      const subject = await readSubject(asking, params.id, query);
      const photos = await readChosen(api.services.settings, { ...asking, ...subject }, query.photoIds);
      const file = await api.longReads.inThread(longReads[ending], asking, { ...subject, photos });
      sendAs(asking.reply, statementFileName(subject.branch.name, query, ending));
      return file;
    });
  }
}
