import path from 'node:path';
import Fastify from 'fastify';
import { identity } from './modules/people/index.ts';
import { Api } from './platform/http/api.ts';
import { answerError } from './platform/http/errors.ts';
import { guardAnswers } from './platform/http/headers.ts';
import { serveHealth } from './platform/http/health.ts';
import { serveOpenApi } from './platform/http/openapi.ts';
import { proxyTrust } from './platform/http/proxies.ts';
import { serveWebApp } from './platform/http/web.ts';
import { loadMailer } from './platform/mail.ts';
import type { Services } from './platform/services.ts';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_UPLOAD_MS = 120_000;

/** It lies beside this file in the sources, and beside its chunk in the bundle. */
const THREAD_ENTRY = path.join(import.meta.dirname, `readingWorker${path.extname(import.meta.filename)}`);

export async function buildApi(services: Services): Promise<Api> {
  const proxies = proxyTrust(services.settings);
  const app = Fastify({
    logger: { level: 'warn', stream: process.stderr },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    trustProxy: proxies.trusted,
    exposeHeadRoutes: false,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  proxies.watch?.(app);
  // Many clients name JSON as the type of every request, also of one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
  guardAnswers(app, services.settings);
  await serveOpenApi(app);
  await serveWebApp(app, services.settings);
  await loadMailer();

  const api = new Api(app, services, identity, THREAD_ENTRY);
  serveHealth(api);
  for (const module of services.modules) module.routes(api);
  return api;
}
