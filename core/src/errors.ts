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
  too_large: 413,
  mail_failed: 424,
  rate_limited: 429,
  server_error: 500,
} as const;

export type ErrorCode = keyof typeof statusOfCode;

/** A message for each field at fault, keyed by the field's dotted path. */
export type FieldMessages = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldMessages;
  /** What somebody else has put in the fields that an edit also changes. */
  theirs?: Record<string, unknown>;
}

/** A rule saying no. Rules throw it on the server and in the app's previews, and the API answers with it. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly fields: FieldMessages | undefined;
  theirs: ErrorBody['theirs'];

  static from({ code, message, fields, theirs }: ErrorBody): Refusal {
    return Object.assign(new Refusal(code, message, fields), { theirs });
  }

  constructor(code: ErrorCode, message: string, fields?: FieldMessages) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = fields;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, theirs: this.theirs };
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { [field]: message });
}

export function notFound(): Refusal {
  return new Refusal('not_found', 'This does not exist, or you cannot see it.');
}

export function forbidden(message = 'Your role does not allow this.'): Refusal {
  return new Refusal('forbidden', message);
}
