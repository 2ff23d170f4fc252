import * as z from 'zod';
import { route } from '../route.ts';

// Apart from the other routes, as Home offers an export.

export const photoExport = z.object({ parts: z.int().describe('0 for somebody with no photo') });

export const photoExportQuery = z.object({ part: z.coerce.number().int().min(1).max(100_000).default(1) });

export const photoExportRoutes = {
  count: route({
    id: 'countOwnPhotoParts',
    method: 'GET',
    path: '/me/export/photos',
    summary: 'Say in how many parts the photos that the caller added can be downloaded',
    response: photoExport,
  }),
  download: route({
    id: 'exportOwnPhotos',
    method: 'GET',
    path: '/me/export/photos.zip',
    summary: 'Download a part of the photos that the caller added, in every organisation, named by their ids',
    query: photoExportQuery,
    produces: 'application/zip',
  }),
};
