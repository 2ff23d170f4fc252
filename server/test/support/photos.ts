import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

/** A plain picture, to be given a format. */
export const canvas = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const SMALL_JPEG = await canvas().jpeg().toBuffer();

/** `on` is a task, or a series. The rest goes in the query. */
export function addPhoto(person, on, { id = randomUUID(), file = SMALL_JPEG, headers, ...query } = {}) {
  const address = `${on.times ? 'task-series' : 'tasks'}/${on.id}/photos/${id}?${new URLSearchParams(query)}`;
  return person.put(address, file, { 'content-type': 'image/jpeg', ...headers });
}

/** A path with no leading slash is under the person's organisation. */
export async function download(server, { token, orgId }, address) {
  const url = server.url + (address.startsWith('/') ? address : `/orgs/${orgId}/${address}`);
  const response = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, type: response.headers.get('content-type'), bytes };
}

/** Every file under a folder. */
export function filesUnder(...parts) {
  const folder = path.join(...parts);
  if (!existsSync(folder)) return [];
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
}
