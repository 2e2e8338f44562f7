import Fastify from 'fastify';

import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from '@/lib/contract/limits';

import { registerAccountRoutes } from './auth/account-routes';
import { registerAuthRoutes } from './auth/auth-routes';
import { registerReportRoute } from './chat/report-route';
import { registerStreamRoutes } from './chat/stream-routes';
import type { Api, ServerContext } from './context';
import { scheduleCleanup } from './db/cleanup';
import { registerHealthRoute } from './health-route';
import { handleError, handleNotFound } from './http/error-handler';
import { LOG_SERIALIZERS } from './http/log-serializers';
import { registerOpenApi } from './http/openapi';
import { limitRequests } from './http/request-limits';
import { RequestLogController } from './http/request-log';
import { registerSecurityHeaders } from './http/security-headers';
import { compileValidator, type ValibotTypeProvider } from './http/validation';
import { registerWebApp } from './http/web-app';
import { loadPlacesInBackground } from './places/background-load';
import { registerPlaceRoutes } from './places/place-routes';
import { registerSponsorRoutes } from './sponsors/sponsor-routes';
import { registerSyncRoutes } from './sync/sync-routes';

export async function buildApp(context: ServerContext): Promise<Api> {
  const { config } = context;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    logController: new RequestLogController(),
    frameworkErrors: handleError,
  }).withTypeProvider<ValibotTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  // Response schemas type the handlers and describe the API. The app validates what it receives.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  await registerSecurityHeaders(app, config.ALLOWED_ORIGINS);
  await registerWebApp(app, config.WEB_DIRECTORY);
  await registerOpenApi(app);
  registerHealthRoute(app, context);

  await app.register(async (api: Api) => {
    limitRequests(api, context);
    await registerAuthRoutes(api, context);
    registerAccountRoutes(api, context);
    registerSyncRoutes(api, context);
    registerPlaceRoutes(api, context);
    registerStreamRoutes(api, context);
    registerReportRoute(api, context);
    await registerSponsorRoutes(api, context);
  });

  scheduleCleanup(app, context.db);
  loadPlacesInBackground(app, context);
  return app;
}
