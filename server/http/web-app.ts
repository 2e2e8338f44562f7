import { existsSync } from 'node:fs';
import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function isPageNavigation({ method, url, headers }: FastifyRequest): boolean {
  if (method !== 'GET' || !headers.accept?.includes('text/html')) return false;
  const [pathname] = url.split('?');
  return pathname !== '/health' && path.extname(pathname) === '';
}

function getCacheControl(filePath: string): string {
  const isImmutable = CONTENT_HASH.test(path.basename(filePath));
  return isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves the web build in `directory`, if there is one. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  const root = path.resolve(directory);
  if (!existsSync(path.join(root, 'index.html'))) return;

  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, filePath) => reply.header('Cache-Control', getCacheControl(filePath)),
  });

  // A hook, not a fallback route: paths such as /profiles are both pages and API paths.
  app.addHook('onRequest', async (request, reply) => {
    if (isPageNavigation(request)) return reply.header('Vary', 'Accept').sendFile('index.html');
  });
}
