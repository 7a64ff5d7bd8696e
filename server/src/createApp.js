import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { HOUR_MS, MINUTE_MS } from './clock.js';
import { registerAuthentication } from './plugins/authentication.js';
import { handleError, handleNotFound } from './plugins/errorHandling.js';
import { registerOpenApi } from './plugins/openApi.js';
import { registerRateLimits } from './plugins/rateLimits.js';
import { registerAccountRoutes } from './routes/account.js';
import { registerAuthRoutes } from './routes/auth.js';
import { registerEvidenceExportRoutes } from './routes/evidenceExports.js';
import { registerLogoRoutes } from './routes/logos.js';
import { registerMemberRoutes } from './routes/members.js';
import { registerPageRoutes } from './routes/pages.js';
import { registerPhotoRoutes } from './routes/photos.js';
import { registerReportLinkRoutes } from './routes/reportLinks.js';
import { registerReportRoutes } from './routes/reports.js';
import { registerSyncRoutes } from './routes/sync.js';
import { registerSystemRoutes } from './routes/system.js';
import { registerWorkspaceRoutes } from './routes/workspaces.js';
import { createServices } from './services/createServices.js';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
// The largest PDF takes about an hour at 256 kbit/s.
const REQUEST_TIMEOUT_MS = 2 * HOUR_MS;

const ROUTE_PLUGINS = [
  registerAuthRoutes,
  registerAccountRoutes,
  registerWorkspaceRoutes,
  registerMemberRoutes,
  registerSyncRoutes,
  registerPhotoRoutes,
  registerReportRoutes,
  registerLogoRoutes,
  registerReportLinkRoutes,
  registerEvidenceExportRoutes,
  registerPageRoutes,
  registerSystemRoutes,
];

/** Builds the server without listening. The caller owns the dependencies, and closes them after the app. */
export async function createApp({ config, database, blobStore, mailer, clock }) {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: { req: serializeRequest } },
    genReqId: () => randomUUID(),
    trustProxy: config.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    routerOptions: { ignoreTrailingSlash: true },
  });
  const services = createServices({ config, database, blobStore, mailer, clock, logger: app.log });
  app.decorate('services', services);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  await app.register(helmet);
  // Devices keep their own copies. A copy in an HTTP cache would outlive a removal or a purge.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  registerAuthentication(app);
  await registerRateLimits(app, config);
  await registerOpenApi(app, config);
  for (const routePlugin of ROUTE_PLUGINS) app.register(routePlugin, { publicUrl: config.publicUrl });

  app.addHook('onListen', async () => services.maintenance.startSchedule());
  app.addHook('onClose', services.maintenance.stopSchedule);
  return app;
}

// Logs the route's pattern and not the URL, so that a secret in a path or query string never reaches a log.
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url, remoteAddress: request.ip };
}
