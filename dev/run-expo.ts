import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { lanNetwork } from 'lan-network';
import qrCode from 'qrcode-terminal';

import { waitForShutdownSignal } from '@/server/run-command';

export const PREFERRED_METRO_PORT = 8081;

// With these, Expo CLI needs no network. The caller's environment can override each.
const EXPO_DEFAULTS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo CLI prints no QR code of its own in headless mode. */
async function printAppAddresses(port: number): Promise<void> {
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  const expoGoUrl = `exp://${host}:${port}`;
  console.log(`Web app: http://localhost:${port}`);
  console.log(`Phone:   ${expoGoUrl} in Expo Go, on the same network`);
  console.log('         An iPhone also needs an Expo sign-in: see docs/phones.md\n');
  qrCode.generate(expoGoUrl, { small: true });
}

/** Runs the Expo project in dev/ on this terminal, and resolves with its exit status. */
export async function runExpo(port: number, variables: Record<string, string>): Promise<number> {
  await printAppAddresses(port);
  const cliArguments = ['start', '--port', String(port), ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    // NativeWind gives phones no styles unless the working directory is the project's root.
    cwd: __dirname,
    stdio: 'inherit',
    env: { ...EXPO_DEFAULTS, ...process.env, ...variables },
  });
  void waitForShutdownSignal().then(() => expo.kill());
  const [status] = await once(expo, 'exit');
  return status ?? 0;
}
