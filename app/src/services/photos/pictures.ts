import type { PhotoSize } from '@gig/core/photos/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';
import { useMembership } from '../../stores/session';
import { callForBytes } from '../api/http';
import { pictureStore } from '../device/pictureStore';
import { saveFile } from '../device/saveFile';
import { routesOf, type Album } from './album';

const UNUSED_MS = 60_000;
const DATA_PREFIX = 'data:image/jpeg;base64,';

/** A browser has six connections to a server, and a punch must find one free. */
const downloads: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(downloads.shift()).then(work);
  downloads.push(result.catch(() => undefined));
  return result;
}

export function uriOf(base64: string): string {
  return DATA_PREFIX + base64;
}

/** A `data:` address, for an `Image` or a printed page. One that was taken on this device needs no connection. */
export async function fetchPicture(album: Album, photoId: string, size: PhotoSize): Promise<string> {
  const download = (): Promise<Uint8Array> =>
    callForBytes(routesOf(album).read, { params: { id: album.id, photoId }, query: { size } });
  const own = await pictureStore.read(photoId).catch(() => undefined);
  return uriOf(fromByteArray(own ?? (await (size === 'full' ? download() : inTurn(download)))));
}

export interface Picture {
  uri: string | undefined;
  error: Error | null;
  retry: () => void;
}

/** With no album, nothing is fetched. */
export function usePicture(album: Album | undefined, photoId: string, size: PhotoSize): Picture {
  const { data, error, refetch } = useQuery({
    queryKey: [useMembership().member.id, 'picture', photoId, size],
    queryFn: album ? () => fetchPicture(album, photoId, size) : skipToken,
    // A picture never changes, but one that did not come is asked for again with everything else.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: UNUSED_MS,
    meta: { events: [], offline: false },
  });
  return { uri: data, error, retry: () => void refetch() };
}

export function savePicture(photoId: string, uri: string): Promise<void> {
  const bytes = new Uint8Array(toByteArray(uri.slice(DATA_PREFIX.length)));
  return saveFile(`photo-${photoId}.jpg`, 'image/jpeg', bytes);
}
