import { notFound, Refusal } from '@gig/core/errors';
import { photoExportRoutes } from '@gig/core/photos/export';
import { photoRoutes, photoSettingsRoutes, seriesPhotoRoutes } from '@gig/core/photos/routes';
import type { PhotoSize } from '@gig/core/photos/schemas';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import { Lanes } from '../../platform/db/lanes.ts';
import type { Api } from '../../platform/http/api.ts';
import type { Asking } from '../../platform/http/context.ts';
import { addPhoto } from './adding.ts';
import { countExportParts, exportPhotos } from './export.ts';
import { readPhotoFile } from './files.ts';
import { Pictures } from './pictures.ts';
import {
  findPhoto,
  holds,
  listPhotos,
  managedSeriesHolder,
  visibleTaskHolder,
  type Holder,
} from './queries.ts';
import { removeFromSeries, removeFromTask } from './removing.ts';
import { changePhotoSettings, readPhotoSettings } from './store.ts';
import { onSeries, onTask } from './targets.ts';

/** More than one holds, so that a person has only a few under way. */
const BYTES_OF_AN_EXPORT = 2 ** 23;

export function servePhotos(api: Api): void {
  const { services, unsentAnswers } = api;
  const { settings } = services;
  const pictures = new Pictures();
  const fileReads = new Lanes(1);
  api.app.addHook('onClose', async () => pictures.close());

  async function download(asking: Asking, holder: Holder, id: string, size: PhotoSize): Promise<Buffer> {
    const photo = await findPhoto(asking.db, id);
    if (!photo || !holds(holder, photo)) throw notFound();
    asking.stepAside();
    const picture = await fileReads.run(photo.orgId, () => {
      // Answers may have piled up unsent while this waited.
      unsentAnswers.requireRoom(photo.orgId);
      return readPhotoFile(settings, photo, size);
    });
    if (picture) return picture;
    asking.reply.log.warn(
      { file: photo.file },
      'A photo’s file is missing. Servers must share one FILES_DIR.',
    );
    throw new Refusal('not_found', photosServerMessages.fileMissing);
  }

  api.read(photoRoutes.list, async (reading, { params }) =>
    listPhotos(reading, await visibleTaskHolder(reading, params.id)),
  );
  api.read(photoRoutes.read, async (asking, { params, query }) =>
    download(asking, await visibleTaskHolder(asking, params.id), params.photoId, query.size),
  );
  api.upload(photoRoutes.add, (uploading, { params, query }) =>
    addPhoto(uploading, {
      id: params.photoId,
      findTarget: (reading) => onTask(reading, params.id, query),
      settings,
      pictures,
    }),
  );
  api.write(photoRoutes.remove, (writing, { params }) => removeFromTask(writing, params.id, params.photoId));

  api.read(seriesPhotoRoutes.list, async (reading, { params }) =>
    listPhotos(reading, await managedSeriesHolder(reading, params.id)),
  );
  api.read(seriesPhotoRoutes.read, async (asking, { params, query }) =>
    download(asking, await managedSeriesHolder(asking, params.id), params.photoId, query.size),
  );
  api.upload(seriesPhotoRoutes.add, (uploading, { params }) =>
    addPhoto(uploading, {
      id: params.photoId,
      findTarget: (reading) => onSeries(reading, params.id),
      settings,
      pictures,
    }),
  );
  api.write(seriesPhotoRoutes.remove, (writing, { params }) =>
    removeFromSeries(writing, params.id, params.photoId),
  );

  api.read(photoSettingsRoutes.read, readPhotoSettings);
  api.write(photoSettingsRoutes.change, (writing, { body }) => changePhotoSettings(writing, body));

  api.signedIn(photoExportRoutes.count, async ({ session }) => ({
    parts: await countExportParts(services.store.db, session.userId),
  }));
  api.signedIn(photoExportRoutes.download, async ({ session, reply }, { query }) => {
    unsentAnswers.requireRoom(session.userId);
    unsentAnswers.holdUntilSent(session.userId, reply, BYTES_OF_AN_EXPORT);
    return exportPhotos(services, session.userId, query.part);
  });
}
