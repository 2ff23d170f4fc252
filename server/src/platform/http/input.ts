import { messageOfIssue, notFound, Refusal } from '@gig/core/errors';
import { id, instant } from '@gig/core/fields';
import { commonMessages } from '@gig/core/messages';
import { ANSWER_KEPT_HOURS } from '@gig/core/repeats';
import type { Received, Route } from '@gig/core/route';
import type { Message } from '@gig/core/wording';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

const MAX_FIELD_MESSAGES = 20;

export const writeHeaders = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe(
      `A repeat changes nothing. It gets the first answer for ${ANSWER_KEPT_HOURS} hours, or until somebody is erased, and then { alreadyDone: true, id? } with the same status.`,
    ),
  'made-at': instant.optional(),
  follows: z
    .string()
    .max(1000)
    .optional()
    .describe('Names up to four earlier writes. Without one of them, this gets 409 `restored`'),
});

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, Message> = {};
  const faults = parsed.error.issues.slice(0, MAX_FIELD_MESSAGES);
  for (const issue of faults) fields[issue.path.join('.') || 'body'] ??= messageOfIssue(issue);
  const summary = Object.entries(fields).map(([field, { message }]) => `${field}: ${message}`);
  const [first = commonMessages.required] = Object.values(fields);
  throw new Refusal('invalid', { ...first, message: summary.join(' ') }, fields);
}

export function readParams(request: FastifyRequest): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const parsed = id.safeParse(value);
    if (!parsed.success) throw notFound();
    params[name] = parsed.data;
  }
  return params;
}

export function readInput<R extends Route>(
  route: R,
  request: FastifyRequest,
  params: Record<string, string> = readParams(request),
): Received<R> {
  return {
    params,
    query: route.query && parse(route.query, request.query),
    body: route.body && parse(route.body, request.body ?? {}),
  } as Received<R>;
}
