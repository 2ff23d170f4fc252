import { deletionRoutes } from '@gig/core/deletion/routes';
import { saveFile } from '../device/saveFile';
import { call } from '../api/http';

export async function exportOwnData(): Promise<void> {
  const { exportOwnData: route } = deletionRoutes;
  await saveFile('gig-workforce-my-data.json', route.produces, await call(route, {}));
}
