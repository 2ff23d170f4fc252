import { randomUUID } from 'node:crypto';
import { importKinds } from '@gig/core/imports/kinds';
import { importRoutes } from '@gig/core/imports/routes';
import { Lanes } from '../../platform/db/lanes.ts';
import { accessRemoved } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Asking } from '../../platform/http/context.ts';
import { findCaller } from '../people/index.ts';
import { acceptPlan, beginImport, readProgress } from './accepting.ts';
import { checkFile, toChecked, type Checked } from './checking.ts';
import { settleImport } from './storing.ts';

export const longReads = { checkFile };

export function serveImports(api: Api): void {
  const { services } = api;
  // So a second tap waits for the first, and then finds nothing to change.
  const turns = new Lanes(1);
  // One in the whole server, as reading a large workbook takes some 100 MB.
  const checks = new Lanes(1);

  api.read(importRoutes.progress, readProgress);
  for (const kind of importKinds) {
    api.upload(importRoutes[kind], async (uploading, { query }) => {
      const check = async (asking: Asking, bytes: Uint8Array): Promise<Checked> =>
        toChecked(
          await checks.run('', () => api.longReads.inThread(checkFile, asking, { ...query, kind, bytes })),
        );
      if (query.dryRun || query.preview)
        return (await uploading.receive((bytes) => check(uploading, bytes))).result;

      const { orgId, id: memberId } = uploading.caller.member;
      const id = randomUUID();
      const beginAndCheck = async (bytes: Uint8Array): Promise<Checked> => {
        // The caller's rights, and the time, are those of now: the file may have been long on its way.
        const begun = await services.store.write({ orgId }, async ({ db }) => {
          const [caller, now] = [await findCaller(db, orgId, memberId), services.now()];
          if (!caller) throw accessRemoved();
          await beginImport({ db, caller, now }, id, kind);
          return { caller, now };
        });
        return check({ ...uploading, ...begun }, bytes);
      };
      return turns.run(orgId, async () => {
        try {
          return await uploading.write(acceptPlan(id, await uploading.receive(beginAndCheck)));
        } finally {
          await settleImport(services, { orgId, id });
        }
      });
    });
  }
}
