const TEXT = ':matches(Literal[value=/\\w \\w/], TemplateLiteral)';
const SENTENCE = ':matches(Literal[value=/ .*[.?!]$/], TemplateElement[tail=true][value.raw=/[.?!]$/])';
const ZOD_CHECKS = 'min|max|length|regex|refine|multipleOf|int|number|string|guid|enum|literal|union|array';

/** Its own rule, since a second `no-restricted-syntax` for the same files would replace the first. */
const forbid = (selector, message) => ({
  create: (context) => ({ [selector]: (node) => context.report({ node, message }) }),
});

const rules = {
  'no-sentence': forbid(
    `${SENTENCE}:not(Property[key.name='summary'] *, CallExpression[callee.property.name=/^(describe|meta)$/] > .arguments, CallExpression[callee.property.name=/^(describe|meta)$/] > .arguments *)`,
    'Define this in the module’s messages.ts, so that it has a code.',
  ),
  'no-text-in-check': forbid(
    `CallExpression[callee.property.name=/^(${ZOD_CHECKS})$/] > ${TEXT}, Property[key.name='error'] > ${TEXT}`,
    'Give the check saying(message), with a message from the module’s messages.ts.',
  ),
  'no-server-messages': forbid(
    "ImportDeclaration[importKind!='type'][source.value=/(server|all)Messages/]",
    'The app would carry these. What core or the app says belongs in messages.ts.',
  ),
};

/** Types keep a bare sentence out of a refusal. Zod takes any text, so these keep it out of a schema. */
export const messageRules = [
  { plugins: { messages: { rules } } },
  { files: ['{core,app}/src/**', 'server/src/modules/**'], rules: { 'messages/no-text-in-check': 'error' } },
  {
    files: ['{core,app}/src/**'],
    ignores: ['core/src/allMessages.ts'],
    rules: { 'messages/no-server-messages': 'error' },
  },
  {
    files: ['core/src/**'],
    ignores: ['**/{messages,serverMessages,words}.ts'],
    rules: { 'messages/no-sentence': 'error' },
  },
];
