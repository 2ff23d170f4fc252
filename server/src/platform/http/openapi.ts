import swagger from '@fastify/swagger';
import { statusOfCode } from '@gig/core/errors';
import { id } from '@gig/core/fields';
import type { Route } from '@gig/core/route';
import { reason, receivedMessage } from '@gig/core/wording';
import * as coreSchemas from '@gig/core/schemas';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { writeHeaders } from './input.ts';
import { ReadTurns } from './readTurns.ts';
import { dropUnusedSchemas, nameSchemas } from './namedSchemas.ts';

const errorBody = z.object({
  code: z.enum(Object.keys(statusOfCode)),
  ...receivedMessage.shape,
  fields: z.record(z.string(), z.string()).optional(),
  fieldReasons: z.record(z.string(), reason).optional().describe('The reason for each of `fields`.'),
  theirs: z.record(z.string(), z.unknown()).optional(),
});

nameSchemas([...Object.values(coreSchemas), { error: errorBody }]);

export function describeRoute(route: Route, access: string, status: number): FastifySchema {
  const paramNames = route.path.match(/(?<=:)\w+/g) ?? [];
  const needs = [
    access === 'kiosk' && 'a kiosk’s token',
    route.role && `the ${route.role} role`,
    route.module && `the ${route.module} module`,
  ].filter(Boolean);
  const answer = route.produces
    ? { content: { [route.produces]: { schema: z.string() } } }
    : (route.response ?? z.null());
  return {
    operationId: route.id,
    summary: route.summary,
    tags: [route.module ?? (route.path.startsWith('/orgs') ? 'organisation' : 'general')],
    ...(needs.length > 0 && { description: `Needs ${needs.join(' and ')}.` }),
    security: access === 'public' ? [] : [{ bearer: [] }],
    params: z.object(Object.fromEntries(paramNames.map((name) => [name, id]))),
    // A copy has no name, so that its parameters are listed one by one.
    ...(route.query && { querystring: route.query.clone(route.query.def) }),
    ...(route.body && { body: route.body }),
    ...(route.consumes && {
      consumes: [route.consumes.type],
      body: z.file().describe(`At most ${route.consumes.maxBytes / 1e6} MB`),
    }),
    ...((access === 'member' || route.queued) && route.method !== 'GET' && { headers: writeHeaders }),
    response: { [status]: answer, default: errorBody },
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  // Fastify holds the schemas only to describe them: input is parsed after the access check.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gig Workforce Attendance', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: (document) => dropUnusedSchemas(jsonSchemaTransformObject(document)),
  });
  // Anybody may ask for it, and it is large, so it is written out once and sent to one at a time.
  let written: Buffer | undefined;
  const turns = new ReadTurns(true);
  app.get('/openapi.json', { schema: { hide: true } }, (_request, reply) => {
    reply.type('application/json; charset=utf-8');
    return turns.take('', async () => (written ??= Buffer.from(JSON.stringify(app.swagger()))));
  });
}
