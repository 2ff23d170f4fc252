import { Refusal } from '@gig/core/errors';
import { MAX_INSTRUCTION_PHOTOS } from '@gig/core/photos/limits';
import { photosMessages } from '@gig/core/photos/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { showToast } from '../../components/Toast';
import { t } from '../../locales/i18n';
import { explain } from '../../services/api/http';
import { isShrinking } from '../../services/device/camera';
import { newId } from '../../services/device/newId';
import { usePhotos, type Album } from '../../services/photos/album';
import { uriOf } from '../../services/photos/pictures';
import {
  dropPictures,
  queueUploads,
  storePictures,
  type Destination,
  type DraftPhoto,
} from '../../services/photos/uploads';
import { PhotoStrip, useViewed } from './PhotoStrip';
import type { Viewed } from './PhotoViewer';
import { MAX_PICKED, PhotoButtons } from './picking';

// Photos that are part of a form, and are stored only when it is sent.

export interface Drafts {
  photos: readonly DraftPhoto[];
  onChange: (photos: readonly DraftPhoto[]) => void;
}

export function withPicked(photos: readonly DraftPhoto[], pictures: string[]): DraftPhoto[] {
  return [...photos, ...pictures.map((base64) => ({ id: newId(), base64 }))];
}

export function viewDrafts({ photos, onChange }: Drafts): Viewed[] {
  return photos.map(({ id, base64 }) => ({
    id,
    uri: uriOf(base64),
    onRemove: async () => onChange(photos.filter((photo) => photo.id !== id)),
  }));
}

/** Stores the photos before `save`, so that a full device fails the form while it still holds everything. */
export async function saveWithPhotos(
  photos: readonly DraftPhoto[],
  save: () => Promise<Destination>,
): Promise<void> {
  if (isShrinking()) throw new Refusal('invalid', photosMessages.stillPreparing);
  const stored = await storePictures(photos.map(({ base64 }) => base64));
  const destination = await save().catch(async (error: unknown) => {
    await dropPictures(stored);
    throw error;
  });
  // What they belong to is saved, so the form must not be sent again.
  await queueUploads(stored, destination).catch((error: unknown) =>
    showToast({ tone: 'danger', title: t('photos.notAdded'), message: explain(error) }),
  );
}

export function PhotosField(drafts: Drafts): ReactElement {
  const { t } = useTranslation();
  const { photos, onChange } = drafts;
  return (
    <Field label={t('photos.heading')}>
      <PhotoStrip photos={viewDrafts(drafts)} />
      <PhotoButtons
        room={MAX_PICKED - photos.length}
        onPicked={(pictures) => onChange(withPicked(photos, pictures))}
      />
    </Field>
  );
}

/** `album` is the task or series that is being edited. */
export function InstructionPhotosField({
  album,
  ...drafts
}: Drafts & { album?: Album & { title: string } }): ReactElement {
  const { t } = useTranslation();
  const { photos, onChange } = drafts;
  const present = usePhotos(album).data.filter(
    ({ kind, seriesId }) => kind === 'instructions' && !!seriesId === !!album?.isSeries,
  );
  const view = useViewed(album, () => true);
  return (
    <Field label={t('photos.onInstructions')}>
      <PhotoStrip photos={[...view(present), ...viewDrafts(drafts)]} />
      <PhotoButtons
        room={MAX_INSTRUCTION_PHOTOS - present.length - photos.length}
        onPicked={(pictures) => onChange(withPicked(photos, pictures))}
      />
    </Field>
  );
}
