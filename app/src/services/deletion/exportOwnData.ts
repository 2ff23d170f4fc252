import { deletionRoutes } from '@gig/core/deletion/routes';
import { photoExportRoutes } from '@gig/core/photos/export';
import { saveFile } from '../device/saveFile';
import { call, callForBytes } from '../api/http';

export async function exportOwnData(): Promise<void> {
  const { exportOwnData: route } = deletionRoutes;
  await saveFile('gig-workforce-my-data.json', route.produces, await call(route, {}));
  const { count, download } = photoExportRoutes;
  const { parts } = await call(count, {});
  for (let part = 1; part <= parts; part += 1) {
    const zip = await callForBytes(download, { query: { part } });
    await saveFile(`gig-workforce-my-photos-${part}.zip`, download.produces, zip);
  }
}
