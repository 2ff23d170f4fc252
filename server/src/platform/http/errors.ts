import { invalidField, Refusal, statusOfCode } from '@gig/core/errors';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { Message } from '@gig/core/wording';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Its answer carries `Retry-After`. */
export class RateLimited extends Refusal {
  readonly waitMs: number;

  constructor(message: Message, waitMs: number) {
    super('rate_limited', message);
    this.waitMs = waitMs;
  }
}

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', commonServerMessages.tooLarge);
  if (error.statusCode && error.statusCode < 500) {
    return invalidField('body', commonServerMessages.unreadable);
  }
  return undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = toRefusal(error);
  if (!refusal) {
    // Only the stack: a database error's other fields can hold a row's values.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'Request failed');
    refusal = new Refusal('server_error', commonServerMessages.serverFailed);
  }
  if (refusal instanceof RateLimited) reply.header('retry-after', Math.ceil(refusal.waitMs / 1000));
  void reply.code(statusOfCode[refusal.code]).type('application/json; charset=utf-8').send(refusal.toBody());
}
