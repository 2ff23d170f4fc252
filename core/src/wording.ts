import * as z from 'zod';

/** Names a message, so that a client can word it in any language. */
export const reason = z.object({
  code: z.string().describe('Stable, such as `leave.overlapsDay`. For an unknown one, show `message`.'),
  params: z
    .record(z.string(), z.union([z.string(), z.number(), z.array(z.string()), z.null()]))
    .optional()
    .describe('The numbers, dates, names and codes in the sentence.'),
});
export type Reason = z.output<typeof reason>;

/** Values, and never words of ours. The number that decides a plural is named `count`. */
type Params = NonNullable<Reason['params']>;

/** A sentence in English, with the code and parameters that a translation needs. */
export interface Message {
  message: string;
  reason: Reason;
}

/** As a client may hold it: an earlier release sent and stored the English alone. */
export const receivedMessage = z.object({ message: z.string(), reason: reason.optional() });
export type ReceivedMessage = z.output<typeof receivedMessage>;

/** Parameters are sent to the client, so a whole record must not pass for the few fields that a sentence needs. */
type Only<Needed, Given> = Given & Record<Exclude<keyof Given, keyof Needed>, never>;

type Messages<Wordings> = {
  readonly [Name in keyof Wordings]: Wordings[Name] extends (params: infer Needed extends Params) => string
    ? <Given extends Needed>(params: Only<Needed, Given>) => Message
    : Wordings[Name] extends string
      ? Message
      : never;
};

/** Gives each sentence the code `module.name`. The API offers these codes, so a released one keeps its name and parameters. */
export function defineMessages<Wordings extends Record<string, string | ((params: never) => string)>>(
  module: string,
  wordings: Wordings,
): Messages<Wordings> {
  const messages = Object.entries(wordings).map(([name, wording]) => {
    const code = `${module}.${name}`;
    return typeof wording === 'string'
      ? [name, { message: wording, reason: { code } }]
      : [name, (params: never): Message => ({ message: wording(params), reason: { code, params } })];
  });
  return Object.fromEntries(messages) as Messages<Wordings>;
}

/** The options of a zod check that fails with this message. Zod takes the English, and keeps `reason` on the issue. */
export function saying(said: Message | ((input: unknown) => Message)): {
  error: (issue: z.core.$ZodRawIssue) => string;
} {
  return {
    error(issue) {
      const { message, reason } = typeof said === 'function' ? said(issue.input) : said;
      Object.assign(issue, { reason });
      return message;
    },
  };
}
