import type { Member } from '@gig/core/people/schemas';
import type { PhotoPlace } from '@gig/core/photos/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { toByteArray } from 'base64-js';
import { t } from '../../locales/i18n';
import { useConnection } from '../../stores/connection';
import { now } from '../clock';
import { newId } from '../device/newId';
import { pictureStore } from '../device/pictureStore';
import { queueOf, queueWrite, readFilesWith } from '../queue/writes';
import { routesOf, type Album, type ShownPhoto } from './album';
import { orderOfUpload, proofOf, type Bearing } from './order';
import { OwnPictures } from './ownPictures';

export interface Destination extends Album, Bearing {
  /** The task's, to tell the photo by among unsent items. */
  title: string;
  place?: PhotoPlace;
}

/** Picked for a form that has not been sent. */
export interface DraftPhoto {
  id: string;
  base64: string;
}

export interface StoredPicture {
  id: string;
  bytes: Uint8Array;
}

const ownPictures = new OwnPictures(pictureStore, AsyncStorage, now);

function tidy(): void {
  ownPictures.trim().catch(() => undefined);
}

/** Lets the queue send the photos that wait in it. */
export function startUploads(): void {
  readFilesWith((key) => ownPictures.read(key));
  tidy();
}

export async function dropPictures(pictures: readonly Pick<StoredPicture, 'id'>[]): Promise<void> {
  for (const { id } of pictures) await pictureStore.remove(id);
}

/** All of these JPEGs in base64, or on a full device none. */
export async function storePictures(pictures: readonly string[]): Promise<StoredPicture[]> {
  const stored: StoredPicture[] = [];
  try {
    for (const picture of pictures) {
      const [id, bytes] = [newId(), toByteArray(picture)];
      await ownPictures.save(id, bytes);
      stored.push({ id, bytes });
    }
  } catch (error) {
    await dropPictures(stored);
    throw error;
  }
  return stored;
}

export async function queueUploads(pictures: readonly StoredPicture[], to: Destination): Promise<void> {
  for (const { id, bytes } of pictures) {
    const input = { params: { id: to.id, photoId: id }, query: to.place ?? {}, body: bytes };
    const details = { label: t('photos.writes.added', { title: to.title }), ...orderOfUpload(id, to) };
    await queueWrite(routesOf(to).add, input, details, id);
  }
  if (pictures.length > 0) tidy();
}

/** `among` are the photos that show with it. */
export async function removePhoto(
  member: Member,
  from: Album & Pick<Destination, 'title'>,
  { id, stepId, write }: ShownPhoto,
  among: readonly ShownPhoto[],
): Promise<void> {
  const isRefused = write?.state === 'failed';
  const isWaiting = !!write && useConnection.getState().trouble?.kind === 'offline';
  // One that is waiting may have arrived, with its answer lost.
  if (!isRefused) {
    const label = t('photos.writes.removed', { title: from.title });
    const hasOthers = among.some((other) => other.id !== id && other.write?.state !== 'failed');
    const emptiedStepId = stepId && !hasOthers ? stepId : undefined;
    const details = { label, subject: id, after: [from.id, proofOf(from.id)], emptiedStepId };
    await queueWrite(routesOf(from).remove, { params: { id: from.id, photoId: id } }, details);
  }
  if (isRefused || isWaiting) {
    await queueOf(member).discard(id);
    await dropPictures([{ id }]);
  }
}
