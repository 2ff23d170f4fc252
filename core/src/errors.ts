import type * as z from 'zod';
import { commonMessages } from './messages.ts';
import type { Message, Reason, ReceivedMessage } from './wording.ts';

export const statusOfCode = {
  invalid: 400,
  invite_invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  access_removed: 403,
  module_off: 403,
  not_found: 404,
  seat_limit: 409,
  limit_reached: 409,
  version_conflict: 409,
  bad_transition: 409,
  overlap: 409,
  already_checked_in: 409,
  locked: 409,
  branch_in_use: 409,
  last_owner: 409,
  restored: 409,
  unsettled: 409,
  too_large: 413,
  mail_failed: 424,
  rate_limited: 429,
  server_error: 500,
} as const;

export type ErrorCode = keyof typeof statusOfCode;

export interface ErrorBody extends ReceivedMessage {
  code: ErrorCode;
  /** The English for each field at fault, keyed by the field's dotted path. */
  fields?: Record<string, string>;
  fieldReasons?: Record<string, Reason>;
  /** What somebody else has put in the fields that an edit also changes. */
  theirs?: Record<string, unknown>;
}

/** A rule saying no. Rules throw it on the server and in the app's previews, and the API answers with it. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly reason: ErrorBody['reason'];
  readonly fields: ErrorBody['fields'];
  readonly fieldReasons: ErrorBody['fieldReasons'];
  theirs: ErrorBody['theirs'];

  /** One that has travelled as plain values: from the server, the phone's storage or another thread. */
  static from({ code, message, reason, fields, fieldReasons, theirs }: ErrorBody): Refusal {
    return Object.assign(new this(code, { message, reason } as Message), { fields, fieldReasons, theirs });
  }

  constructor(code: ErrorCode, { message, reason }: Message, fields?: Record<string, Message>) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.reason = reason;
    const faults = fields && Object.entries(fields);
    this.fields = faults && Object.fromEntries(faults.map(([name, fault]) => [name, fault.message]));
    this.fieldReasons = faults && Object.fromEntries(faults.map(([name, fault]) => [name, fault.reason]));
  }

  fieldMessages(): [field: string, message: ReceivedMessage][] {
    return Object.entries(this.fields ?? {}).map(([name, message]) => [
      name,
      { message, reason: this.fieldReasons?.[name] },
    ]);
  }

  toBody(): ErrorBody {
    const { code, message, reason, fields, fieldReasons, theirs } = this;
    return { code, message, reason, fields, fieldReasons, theirs };
  }
}

export function invalidField(field: string, message: Message): Refusal {
  return new Refusal('invalid', message, { [field]: message });
}

export function notFound(): Refusal {
  return new Refusal('not_found', commonMessages.notFound);
}

export function forbidden(message: Message = commonMessages.forbidden): Refusal {
  return new Refusal('forbidden', message);
}

/** An edit that met somebody else's. */
export function editClash(message: Message, theirs: ErrorBody['theirs']): Refusal {
  return Object.assign(new Refusal('version_conflict', message), { theirs });
}

/** A check that was given no message is one that only a faulty client can fail, and zod's own English says how. */
export function messageOfIssue(issue: z.core.$ZodIssue & { reason?: Reason }): Message {
  const { reason = commonMessages.malformed({ check: issue.code }).reason, message } = issue;
  return { message, reason };
}
