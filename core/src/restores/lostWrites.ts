import * as z from 'zod';
import { id } from '../fields.ts';
import { route, type Route } from '../route.ts';

// A restore takes writes from the server that phones still hold. A phone finds that out by naming them.

export const MAX_WRITES_ASKED = 200;
/** Between the names in a `Follows` header. */
export const NAME_SEPARATOR = ';';

/** A key counts within one route and the ids in its address. */
export function scopeOfKey(
  { method, path }: Pick<Route, 'method' | 'path'>,
  params: Record<string, string>,
): string {
  return `${method} ${path} ${(path.match(/:\w+/g) ?? []).map((name) => params[name.slice(1)])}`;
}

export function nameOfWrite(
  write: Pick<Route, 'method' | 'path'> & { params: Record<string, string>; key: string },
): string {
  return `${scopeOfKey(write, write.params)} ${write.key}`;
}

export const writeNames = z.object({
  memberId: id,
  names: z
    .array(z.string().max(500))
    .max(MAX_WRITES_ASKED)
    .describe('Each is “METHOD /declared/:path id,id key”, with the ids of its address in their order'),
});

export const lostWrites = z.object({
  lost: z.array(z.int()).describe('Places in `names`, from 0'),
  isMemberLost: z.boolean().describe('No such member exists, so nothing can be sent as them'),
});

export const findLostWrites = route({
  id: 'findLostWrites',
  method: 'POST',
  path: '/me/lost-writes',
  summary: 'Say which of the caller’s keyed writes the server does not hold, as after a restore',
  body: writeNames,
  response: lostWrites,
});
