import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

/** A TCP proxy to PostgreSQL, which a test can stop without disturbing other clients. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };

  const sockets = new Set();
  const listener = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listen = (listenPort) => once(listener.listen(listenPort, '127.0.0.1'), 'listening');
  await listen(0);
  const proxyPort = listener.address().port;
  const credentials = new URLSearchParams({ user, password: password ?? '' });

  return {
    url: `postgresql://127.0.0.1:${proxyPort}/${database}?${credentials}`,
    resume: () => listen(proxyPort),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(listener.close(), 'close');
    },
  };
}
