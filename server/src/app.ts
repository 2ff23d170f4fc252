import Fastify from 'fastify';
import { serveAccounts } from './accounts/routes.ts';
import { serveAttendance } from './attendance/routes.ts';
import { serveBranches } from './branches/routes.ts';
import { serveDeletion } from './deletion/routes.ts';
import { serveEvents } from './events/routes.ts';
import { serveHome } from './home/routes.ts';
import { Api } from './http/api.ts';
import { answerError } from './http/errors.ts';
import { guardAnswers } from './http/headers.ts';
import { serveHealth } from './http/health.ts';
import { serveOpenApi } from './http/openapi.ts';
import { proxyTrust } from './http/proxies.ts';
import { serveWebApp } from './http/web.ts';
import { serveLeave } from './leave/routes.ts';
import { serveNotices } from './notices/routes.ts';
import { serveOrgs } from './orgs/routes.ts';
import { servePeople } from './people/routes.ts';
import { serveReports } from './reports/routes.ts';
import { serveLostWrites } from './restores/lostWrites.ts';
import type { Services } from './services.ts';
import { serveTasks } from './tasks/routes.ts';
import { serveTime } from './time/routes.ts';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_UPLOAD_MS = 120_000;

const resources = [
  serveHealth,
  serveAccounts,
  serveOrgs,
  servePeople,
  serveBranches,
  serveEvents,
  serveHome,
  serveNotices,
  serveAttendance,
  serveTasks,
  serveTime,
  serveLeave,
  serveReports,
  serveDeletion,
  serveLostWrites,
];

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

  const api = new Api(app, services);
  for (const serve of resources) serve(api);
  return api;
}
