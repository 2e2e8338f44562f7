import { runCommand } from '@/server/run-command';
import type { RunningServer } from '@/server/start-server';

import { findFreePort } from './find-free-port';
import { PREFERRED_METRO_PORT, runExpo } from './run-expo';
import { startDevServer } from './start-dev-server';

const PREFERRED_SERVER_PORT = 3000;

async function startServerOrWarn(port: number, metroPort: number): Promise<RunningServer | null> {
  try {
    const server = await startDevServer(port, metroPort);
    console.log(`Server:  http://localhost:${port}`);
    console.log(
      '         Its mail is printed here. On a new database, place search needs a minute or two.',
    );
    return server;
  } catch (error) {
    console.error(`\nThe server did not start. ${(error as Error).message}`);
    console.error(
      'The app starts without it: accounts, sync, place search and chat will not work.\n',
    );
    return null;
  }
}

runCommand(async () => {
  const metroPort = await findFreePort(PREFERRED_METRO_PORT);
  const serverPort = Number(process.env.PORT) || (await findFreePort(PREFERRED_SERVER_PORT));
  const server = await startServerOrWarn(serverPort, metroPort);

  const status = await runExpo(metroPort, { EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort) });
  await server?.close();
  process.exit(status);
});
