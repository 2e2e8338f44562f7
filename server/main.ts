import { createConfiguredProvider } from './chat/completions-provider';
import { readConfig } from './config';
import { runCommand, waitForShutdownSignal } from './run-command';
import { startServer } from './start-server';

runCommand(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config, createConfiguredProvider(config));
  await waitForShutdownSignal();
  await server.close();
});
