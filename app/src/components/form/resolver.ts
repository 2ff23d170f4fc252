import { messageOfIssue } from '@gig/core/errors';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';
import { wordMessage } from '../../locales/messages';

/** In place of `zodResolver`, which hands on an issue's English and drops its code. */
export function resolverFor<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
): Resolver<Typed, unknown, Checked> {
  return (typed, _context, options) => {
    const parsed = schema.safeParse(typed);
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of parsed.error.issues)
      errors[issue.path.join('.')] ??= { type: issue.code, message: wordMessage(messageOfIssue(issue)) };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
