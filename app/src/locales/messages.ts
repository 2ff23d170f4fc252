import { messageOfIssue } from '@gig/core/errors';
import type { ReceivedMessage } from '@gig/core/wording';
import i18next from 'i18next';
import type * as z from 'zod';

/**
 * A rule's or the server's message, in the person's language. A language words the codes in its `messages` namespace.
 * English has none, as each message brings its own, and that also serves for a code that is unknown or missing.
 */
export function wordMessage({ message, reason }: ReceivedMessage): string {
  if (!reason) return message;
  const { code, params } = reason;
  const count = typeof params?.count === 'number' ? params.count : undefined;
  // Under `replace`, no parameter is taken for an option. As `defaultValue`, a name in the English would be read as a template.
  const options = { ns: 'messages', count, replace: params } as const;
  return i18next.exists(code, options) ? i18next.t(code, options) : message;
}

export function wordFirstIssue({ issues: [first] }: z.ZodError): string {
  return first ? wordMessage(messageOfIssue(first)) : '';
}
