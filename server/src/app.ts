import Fastify from 'fastify';
import { serveAccounts } from './modules/accounts/routes.ts';
import { serveAttendance } from './modules/attendance/routes.ts';
import { serveBranches } from './modules/branches/routes.ts';
import { serveDeletion } from './modules/deletion/routes.ts';
import { serveEvents } from './modules/stream/routes.ts';
import { serveHome } from './modules/home/routes.ts';
import { Api } from './platform/http/api.ts';
import { answerError } from './platform/http/errors.ts';
import { guardAnswers } from './platform/http/headers.ts';
import { serveHealth } from './platform/http/health.ts';
import { serveOpenApi } from './platform/http/openapi.ts';
import { proxyTrust } from './platform/http/proxies.ts';
import { serveWebApp } from './platform/http/web.ts';
import { serveLeave } from './modules/leave/routes.ts';
import { serveNotices } from './modules/notices/routes.ts';
import { serveOrgs } from './modules/orgs/routes.ts';
import { servePeople } from './modules/people/routes.ts';
import { serveReports } from './modules/reports/routes.ts';
import { serveLostWrites } from './modules/restores/lostWrites.ts';
import type { Services } from './platform/services.ts';
import { serveTasks } from './modules/tasks/routes.ts';
import { serveTime } from './modules/time/routes.ts';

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
