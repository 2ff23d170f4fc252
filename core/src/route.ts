import type * as z from 'zod';
import type { EventType } from './events.ts';
import type { ModuleName } from './orgs/schemas.ts';

export interface FileBody {
  /** The media type that clients send. The server judges a file by its bytes. */
  type: string;
  /** A whole number of millions, as the refusal names it in MB. */
  maxBytes: number;
}

/** One API route, declared once. The server checks requests by it, and the app's calls take their types from it. */
export interface Route {
  /** Its name in `/openapi.json` and so in generated clients, such as `listTasks`. A released one stays. */
  id: string;
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** Every `:name` in it stands for a UUID. */
  path: string;
  summary: string;
  /** The least role that may call it. Any member may, if left out. */
  role?: 'manager' | 'owner';
  module?: ModuleName;
  /** A write that may wait in a phone's queue, and so is accepted if made before its module was switched off. */
  queued?: true;
  /** Its answer holds a secret, so it is not stored for a repeat, which gets `alreadyDone`. */
  secret?: true;
  /** For a read, the events that outdate its answer. For a write, the events that it causes. */
  events?: readonly EventType[];
  query?: z.ZodType;
  body?: z.ZodType;
  /** In place of `body`, for a route that takes a file. */
  consumes?: FileBody;
  /** Left out for an empty answer or a file. */
  response?: z.ZodType;
  /** The media type of a route that answers with a file or a stream. */
  produces?: string;
  /** 200 if left out, or 204 when there is no answer. */
  status?: 201 | 202;
}

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The header on the server's own 204, which has no body to tell it from a proxy's or a content blocker's. */
export const DONE_HEADER = 'carried-out';

export function route<const Declared extends Route>(declared: Declared): Declared {
  return declared;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** The path's parameters other than `org`, which comes from the caller's membership. */
type ParamsPart<R extends Route> = [Exclude<ParamNames<R['path']>, 'org'>] extends [never]
  ? unknown
  : { params: Record<Exclude<ParamNames<R['path']>, 'org'>, string> };

/** What a client sends. */
export type Sent<R extends Route> = ParamsPart<R> &
  (R extends { query: z.ZodType } ? { query: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown) &
  (R extends { consumes: FileBody } ? { body: Uint8Array } : unknown);

/** What a handler gets, checked and with defaults filled in. */
export type Received<R extends Route> = ParamsPart<R> &
  (R extends { query: z.ZodType } ? { query: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R['body']> } : unknown);

export type Answer<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : R extends { produces: string }
    ? string
    : void;

export function fillPath(path: string, params: Record<string, string | undefined>): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
