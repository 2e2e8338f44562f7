import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export default async function startServers() {
  const server = Fastify();
  await server.register(fastifyStatic, { root: path.resolve('dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.E2E_BASE_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return () => server.close();
}
