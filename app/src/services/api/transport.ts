import { Refusal, statusOfCode, type ErrorBody } from '@gig/core/errors';
import { DONE_HEADER, fillPath, type Route } from '@gig/core/route';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

const TIMEOUT_MS = 15_000;
/** A large file may take any time, so long as it keeps coming. */
const FILE_SILENCE_MS = 120_000;
/** A crew's passwords are checked in turn, and whoever gives up goes to the back of the line. */
const PASSWORD_TIMEOUT_MS = 45_000;
const PASSWORD_PATHS = ['/auth/login', '/auth/signup'];

/** The request may or may not have been carried out, and is worth sending again. */
export class Unreachable extends Error {
  readonly kind: 'offline' | 'server';
  readonly retryAfterMs: number;

  constructor(kind: 'offline' | 'server', retryAfterMs = 0) {
    super(kind);
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

/** A refusal that the queue waits out, and that a form shows as it would any other. */
export class Throttled extends Refusal {
  retryAfterMs = 0;
}

export interface Request {
  route: Pick<Route, 'method' | 'path' | 'produces' | 'consumes'>;
  params?: Record<string, string | undefined>;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
  /** Asks for a file exactly as it is sent, and not as text. */
  asBytes?: boolean;
}

function hasType(response: AxiosResponse, mediaType: string): boolean {
  return String(response.headers['content-type']).startsWith(mediaType.split(';')[0] ?? mediaType);
}

function parseJson(body: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

/** Only an answer in the API's own form counts as one: a Wi-Fi login page or a proxy can send any status. */
function readAnswer(response: AxiosResponse<string | ArrayBuffer>, { produces }: Request['route']): unknown {
  const { status } = response;
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;
  if (status === 204 && response.headers[DONE_HEADER]) return undefined;
  if (status >= 500 || status === 408) throw new Unreachable('server', retryAfterMs);
  if (status < 300 && produces && hasType(response, produces)) return response.data;

  const body = hasType(response, 'application/json') ? parseJson(response.data) : undefined;
  if (!body) throw new Unreachable('offline', retryAfterMs);
  if (status < 300) return body;
  const refusal = body as ErrorBody;
  if (statusOfCode[refusal.code] !== status) throw new Unreachable('server', retryAfterMs);
  if (status === 429) throw Object.assign(Throttled.from(refusal), { retryAfterMs });
  throw Refusal.from(refusal);
}

/** When to give up. `timeout` is for the whole answer, so a file has a timer that each piece of it starts again. */
function patienceFor({ produces, consumes, path }: Request['route']): {
  config: AxiosRequestConfig;
  end?: () => void;
} {
  if (!produces && !consumes)
    return { config: { timeout: PASSWORD_PATHS.includes(path) ? PASSWORD_TIMEOUT_MS : TIMEOUT_MS } };
  const silence = new AbortController();
  const start = (): ReturnType<typeof setTimeout> => setTimeout(() => silence.abort(), FILE_SILENCE_MS);
  let timer: ReturnType<typeof start> | undefined = start();
  function onProgress(): void {
    clearTimeout(timer);
    // The last piece may be reported after the end.
    timer &&= start();
  }
  function end(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  const onUploadProgress = consumes && onProgress;
  return { config: { signal: silence.signal, onDownloadProgress: onProgress, onUploadProgress }, end };
}

function dataOf({ route, body }: Request): unknown {
  // Copied, as axios would send the whole of the buffer that the bytes lie in.
  if (route.consumes) return new Uint8Array(body as Uint8Array).buffer;
  return route.method === 'GET' ? undefined : (body ?? {});
}

/** Gives the answer, or throws a `Refusal` or `Unreachable`. */
export async function exchange(serverUrl: string, token: string | null, request: Request): Promise<unknown> {
  const { route, params = {}, query, headers, asBytes } = request;
  const patience = patienceFor(route);
  const response = await axios
    .request<string | ArrayBuffer>({
      baseURL: serverUrl,
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data: dataOf(request),
      headers: {
        ...headers,
        ...(route.consumes && { 'Content-Type': route.consumes.type }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      ...patience.config,
      responseType: asBytes ? 'arraybuffer' : 'text',
      validateStatus: null,
    })
    .catch((error: { code?: string }) => {
      throw new Unreachable(error.code === 'ECONNABORTED' || axios.isCancel(error) ? 'server' : 'offline');
    })
    .finally(patience.end);
  return readAnswer(response, route);
}
