import { Refusal, type ErrorCode } from '@gig/core/errors';
import { commonMessages } from '@gig/core/messages';
import { isAlreadyDone } from '@gig/core/repeats';
import type { Answer, Route, Sent } from '@gig/core/route';
import { EventEmitter } from 'eventemitter3';
import { t } from '../../locales/i18n';
import { wordMessage } from '../../locales/messages';
import { useConnection } from '../../stores/connection';
import { currentMembership, useSession } from '../../stores/session';
import { reportError } from '../device/crashReports';
import { newId } from '../device/newId';
import { serverUrl } from '../device/serverUrl';
import { NotSaved } from '../queue/queuedWrite';
import { exchange, Unreachable, type Request } from './transport';

/** Tells the account service of each refusal of the present sign-in. */
export const refusals = new EventEmitter<Record<ErrorCode, []>>();

function noteAnswerFrom(path: string): void {
  const { trouble } = useConnection.getState();
  if (trouble && (trouble.kind === 'offline' || trouble.path === path))
    useConnection.setState({ trouble: null });
}

export async function send(request: Request): Promise<unknown> {
  const { token } = useSession.getState();
  const { path } = request.route;
  try {
    const params = { org: currentMembership()?.organisation.id, ...request.params };
    const answer = await exchange(serverUrl, token, { ...request, params });
    noteAnswerFrom(path);
    return answer;
  } catch (error) {
    if (error instanceof Unreachable) useConnection.setState({ trouble: { kind: error.kind, path } });
    if (error instanceof Refusal) {
      noteAnswerFrom(path);
      if (token && token === useSession.getState().token) refusals.emit(error.code);
    }
    throw error;
  }
}

/** Calls a route now, as the signed-in person in their present organisation. */
export function call<R extends Route>(route: R, input: Sent<R>): Promise<Answer<R>> {
  return send({ route, ...(input as object) }) as Promise<Answer<R>>;
}

/** As `call`, for a file that must arrive byte for byte. */
export async function callForBytes<R extends Route & { produces: string }>(
  route: R,
  input: Sent<R>,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array((await send({ route, ...(input as object), asBytes: true })) as ArrayBuffer);
}

/** The latest write, if it failed. Any other write ends it, as the same words may then be meant anew. */
let failedWrite: { wording: string; key: string } | undefined;

/** As `call`, for a write. One that failed may have been carried out, so pressing Save again repeats its key. */
export async function callOnce<R extends Route>(route: R, input: Sent<R>): Promise<Answer<R>> {
  const wording = JSON.stringify([route.method, route.path, input]);
  const key = failedWrite?.wording === wording ? failedWrite.key : newId();
  failedWrite = undefined;
  try {
    const answer = await send({ route, ...(input as object), headers: { 'Idempotency-Key': key } });
    // The caller may need the record, which the server no longer has an answer for.
    if (isAlreadyDone(answer)) throw new Refusal('bad_transition', commonMessages.alreadySaved);
    return answer as Answer<R>;
  } catch (error) {
    failedWrite = { wording, key };
    throw error;
  }
}

/** Any failure, in words for the person. */
export function explain(error: unknown): string {
  if (error instanceof Unreachable) return t(`common.errors.${error.kind}`);
  if (error instanceof NotSaved) return t('common.errors.notSaved');
  if (!(error instanceof Refusal)) {
    reportError(error);
    return t('common.errors.unknown');
  }
  const [atField] = error.code === 'invalid' ? error.fieldMessages() : [];
  return wordMessage(atField?.[1] ?? error);
}
