import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function probePort(port: number): Promise<number> {
  const listener = createServer().listen(port);
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

/** Returns `preferredPort` if it is free, or else a port chosen by the operating system. */
export function findFreePort(preferredPort: number): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(0));
}
